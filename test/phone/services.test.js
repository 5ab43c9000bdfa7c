import { createHash, randomBytes } from 'node:crypto';
import { LIMITS } from '@muster/domain/limits';
import { waveformOf } from '@muster/domain/media/waveform';
import { MINUTE } from '@muster/domain/time';
import { expect } from '@playwright/test';
import { addChat } from '../../dev/data/chat.js';
import { addCompany } from '../../dev/data/company.js';
import { database, fetchRow, fetchRows } from '../../functions/platform/database.js';
import { test } from './support/fixtures.js';

const OFFICE = { officeLat: 40.7, officeLng: -74 };

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

async function openLive(app, chat) {
  const opened = app.openChat(chat.id);
  await expect.poll(opened.status).toBe('live');
  return opened;
}

const bodiesOf =
  ({ messages }) =>
  () =>
    Array.from(messages(), ({ body }) => body);

async function addPair() {
  const company = await addCompany({ ann: {}, ben: {} }, OFFICE);
  const chat = await addChat(company, { members: Object.values(company.people) });
  return { company, chat, ...company.people };
}

for (const platform of ['android', 'ios']) {
  test.describe(platform, () => {
    // In one worker, which makes the bundle once.
    test.describe.configure({ mode: 'default' });

    test('text goes both ways, and what was written offline outlives a restart and arrives once', async ({
      signIn,
    }) => {
      const { chat, ann, ben } = await addPair();
      const [{ phone, app }, other] = [await signIn(platform, ann), await signIn(platform, ben)];
      const seenByBen = bodiesOf(await openLive(other.app, chat));
      const seenAtFirst = bodiesOf(await openLive(app, chat));
      await other.app.say(chat.id, { body: '码头 2 🚚' });
      await expect.poll(seenAtFirst).toEqual(['码头 2 🚚']);
      await expect.poll(() => phone.hasStored('码头')).toBe(true);

      phone.setOnline(false);
      await app.say(chat.id, { body: 'Até já' });
      const restarted = phone.start();
      await expect.poll(restarted.memberId).toBe(ann.id);
      const seenByAnn = bodiesOf(restarted.openChat(chat.id));
      await expect.poll(seenByAnn).toEqual(['码头 2 🚚', 'Até já']);
      expect(seenByBen()).toEqual(['码头 2 🚚']);

      phone.setOnline(true);
      await expect.poll(seenByBen).toEqual(['码头 2 🚚', 'Até já']);
      await other.app.say(chat.id, { body: 'Good' });
      await expect.poll(seenByAnn).toEqual(['码头 2 🚚', 'Até já', 'Good']);
    });

    test('a photo, a 60 s clip and a 20 MB file arrive byte for byte', async ({ signIn }) => {
      const { chat, ann, ben } = await addPair();
      const [{ app }, { app: other }] = [await signIn(platform, ann), await signIn(platform, ben)];
      const { messages: received } = await openLive(other, chat);

      async function expectToArrive(prepare, content) {
        const mediaUrl = await prepare(content);
        await app.say(chat.id, { mediaUrl });
        await expect.poll(() => received().at(-1)?.mediaUrl, { timeout: 120_000 }).toBe(mediaUrl);
        expect(hashOf(await other.open(mediaUrl))).toBe(hashOf(content.bytes));
        return mediaUrl;
      }

      const thumbnail = randomBytes(40_000);
      const photoUrl = await expectToArrive(app.capture, {
        kind: 'image',
        name: 'Photo.jpg',
        mimeType: 'image/jpeg',
        width: 2048,
        height: 1536,
        bytes: randomBytes(1_200_000),
        thumbnail,
      });
      expect(hashOf(await other.open(photoUrl, { isThumbnail: true }))).toBe(hashOf(thumbnail));
      await expectToArrive(app.capture, {
        kind: 'voice',
        mimeType: 'audio/mp4',
        durationS: 60,
        waveform: waveformOf([1, 5, 9]),
        bytes: randomBytes(360_000),
      });
      await expectToArrive(app.pickFile, {
        name: 'invoice[1].pdf',
        mimeType: 'application/pdf',
        bytes: randomBytes(LIMITS.fileBytes),
      });
    });

    test('a punch is judged by the server, and a walk is stored as a route', async ({ signIn }) => {
      const { company, ann } = await addPair();
      const { app } = await signIn(platform, ann);
      const stored = (name) => () => fetchRows(company.ref.collection(name));

      await app.moveTo({ lat: 40.7, lng: -74 });
      await app.punch('in', { member: ann, company: await fetchRow(company.ref) });
      await expect
        .poll(stored('attendance'))
        .toMatchObject([{ memberId: ann.id, kind: 'in', inRange: true, accuracyM: 5 }]);

      await app.tracker.startTracking();
      for (const step of [0, 1, 2, 3]) {
        await app.moveTo({ lat: 40.7 + step * 0.0009, lng: -74, at: Date.now() + step * MINUTE });
      }
      await app.tracker.stopTracking();
      await app.sendTrack();
      await expect.poll(stored('trackPoints')).toHaveLength(4);
      await expect.poll(stored('routes')).toMatchObject([{ distanceM: expect.closeTo(300, -1) }]);
    });

    test('it registers for pushes, with the APNs environment of an iPhone', async ({ signIn }) => {
      const { ann } = await addPair();
      const { app } = await signIn(platform, ann);
      app.keepRegistered();
      await expect
        .poll(() => fetchRows(database().collection('pushDevices').where('memberId', '==', ann.id)))
        .toMatchObject([{ platform, apnsEnvironment: platform === 'ios' ? 'sandbox' : null }]);
    });

    test('its language and emoji are read from its assets, offline', async ({ signIn }) => {
      const { phone, app } = await signIn(platform, (await addPair()).ann);
      phone.setOnline(false);
      await app.loadLanguage();

      expect(app.t('Resend code in {secondsLeft} s', { secondsLeft: 5 })).toBe(
        'Reenviar código en 5 s',
      );
      const emojis = await app.fetchEmojis();
      expect(emojis.find(({ shades }) => shades[0] === '🐕').label).toBe('perro');
    });

    test('dates, time zones and money need no more of Intl than Hermes has', async ({ signIn }) => {
      const { app } = await signIn(platform, (await addPair()).ann);
      const { calendar, dates, money } = app;
      const time = Date.UTC(2026, 2, 8, 20, 30);

      expect(calendar.dateAt(time, 'Asia/Tokyo')).toBe('2026-03-09');
      expect(calendar.clockAt(time, 'Asia/Kathmandu')).toBe('02:15');
      expect(calendar.instantOf('2026-03-08', '16:30', 'America/New_York')).toBe(time);
      expect(calendar.startOfWeek('2026-03-08')).toBe('2026-03-02');
      expect(calendar.formatDate('2026-03-08')).toBe('8 Mar 2026');
      expect(dates.formatClock(new Date(2026, 2, 8, 9, 5).getTime())).toBe('09:05');

      expect(money.parseAmount('1.234,50', 'de-DE')).toBe(1234.5);
      expect(money.parseAmount('$1,234.50', 'en-US', 'USD')).toBe(1234.5);
      expect(money.formatMoney(1234.5, 'EUR')).toMatch(/^€1,234\.50$|^1\D?234,50\s€$/);
      expect(money.formatMoney(8000, 'JPY')).toMatch(/8\D?000(\s|$)/);
    });
  });
}
