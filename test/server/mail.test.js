import { readFileSync } from 'node:fs';
import { DAY, HOUR } from '@muster/domain/time';
import { say } from '@muster/domain/words';
import { expect, test } from '@playwright/test';
import { addCompany } from '../../dev/data/company.js';
import { callerFor, deliveriesTo } from '../../dev/drive/backend.js';
import { MAILBOX_PASSWORD, startSilentServer } from '../../dev/fakes/imap.js';
import { fromState } from '../../scripts/paths.js';
import { linkMailboxOf, mailAccountRef, unlinkMailboxOf } from '../../functions/mail/accounts.js';
import { pollMailboxes } from '../../functions/mail/index.js';
import { secretRefOf } from '../../functions/mail/secrets.js';
import { syncAccount } from '../../functions/mail/sync.js';
import { database, fetchRow, fetchRows } from '../../functions/platform/database.js';
import { expectLogs } from '../support/logs.js';
import { IMAP_SERVERS, openMailbox, startImapKit } from '../support/mail.js';
import { noticesOf } from '../support/notices.js';
import { withSettings } from '../support/server.js';

// A poll visits every linked mailbox, so these tests take turns and each unlinks its own.
test.describe.configure({ mode: 'default' });

const cleanUps = [];
test.afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});

const poll = () => pollMailboxes.run();

async function prepare(server, mails = []) {
  const company = await addCompany({
    boss: { email: 'boss@corp.example', userId: null },
    ann: { manager: 'boss' },
  });
  const { ann } = company.people;
  const mailbox = openMailbox(server, ann.email);
  const ref = mailAccountRef(company.ref, ann.id);
  const items = ref
    .collection('mailItems')
    .orderBy('flagged', 'desc')
    .orderBy('receivedAt', 'desc');
  const link = (fields) => linkMailboxOf(company.ref, ann, { ...mailbox.login, ...fields });
  await mailbox.receive(...mails);
  await link();
  cleanUps.push(() => unlinkMailboxOf(company.ref, ann.id));

  return {
    ...mailbox,
    company,
    ann,
    link,
    items,
    account: () => fetchRow(ref),
    listed: async () =>
      (await fetchRows(items)).map(({ subject, flagged }) => (flagged ? `⚑ ${subject}` : subject)),
    reminders: async () =>
      (await fetchRows(company.ref.collection('broadcasts'))).map(({ body }) => say(body)).sort(),
  };
}

const lastHours = (...subjects) =>
  subjects.map((subject, index) => ({
    subject,
    at: Date.now() - (subjects.length - index) * HOUR,
  }));

for (const [name, start] of Object.entries(IMAP_SERVERS)) {
  test.describe(name, () => {
    let server;
    test.beforeAll(async () => {
      server = await start();
    });
    test.afterAll(() => server.stop());

    test('acceptance 12: a flagged mail is listed first and pushed, and later polls change nothing', async () => {
      const { ann, receive, inInbox, items, listed, reminders } = await prepare(
        server,
        lastHours('Old'),
      );
      await receive({ subject: 'Sign today', isFlagged: true }, { subject: 'Newsletter' });
      await poll();

      expect(pollMailboxes.everyMinutes).toBe(5);
      expect(await listed()).toEqual(['⚑ Sign today', 'Newsletter', 'Old']);
      await expect
        .poll(() => deliveriesTo(ann.id))
        .toMatchObject([{ type: 'push', text: 'Sign today' }]);

      const writeTimes = async () => (await items.get()).docs.map((doc) => doc.updateTime);
      const before = await writeTimes();
      for (let round = 0; round < 3; round += 1) await poll();
      expect([await writeTimes(), await reminders()]).toEqual([before, ['Sign today']]);
      expect(await deliveriesTo(ann.id)).toHaveLength(1);
      expect(await inInbox((client) => client.search({ seen: true }))).toEqual([]);
    });

    test('linking years of flagged mail lists the recent, with no push', async () => {
      const years = [1500, 700, 40, 3, 0].map((days) => ({
        subject: `${days} days`,
        at: Date.now() - days * DAY,
        isFlagged: true,
      }));
      const { listed, reminders } = await prepare(server, years);
      await poll();
      expect([await listed(), await reminders()]).toEqual([['⚑ 0 days', '⚑ 3 days'], []]);
    });

    test('a new UIDVALIDITY with one more flagged mail gives 4 items and 1 push', async () => {
      const { ann, receive, inInbox, listed, reminders } = await prepare(
        server,
        lastHours('Gone', 'A', 'B', 'C'),
      );
      await inInbox((client) => client.messageDelete('1'));
      await poll();
      const numbering = () =>
        inInbox(async (client) => [
          client.mailbox.uidValidity,
          await client.search({ all: true }, { uid: true }),
        ]);
      const [validity, uids] = await numbering();

      server.renumber(ann.email);
      const [newValidity, newUids] = await numbering();
      expect([newValidity === validity, uids, newUids]).toEqual([false, [2, 3, 4], [1, 2, 3]]);

      await receive({ subject: 'D', isFlagged: true });
      await poll();
      expect([await listed(), await reminders()]).toEqual([['⚑ D', 'C', 'B', 'A'], ['D']]);
    });

    test('the list follows flags and deletions made elsewhere', async () => {
      const { inInbox, listed, reminders } = await prepare(server, lastHours('A', 'B', 'C'));
      async function after(change) {
        await inInbox(change);
        await poll();
        return listed();
      }
      expect(await after((client) => client.messageFlagsAdd('1', ['\\Flagged']))).toEqual([
        '⚑ A',
        'C',
        'B',
      ]);
      expect(await after((client) => client.messageFlagsRemove('1', ['\\Flagged']))).toEqual([
        'C',
        'B',
        'A',
      ]);
      expect(await after((client) => client.messageFlagsAdd('2', ['\\Deleted']))).toEqual([
        'C',
        'A',
      ]);
      expect(await after((client) => client.messageDelete('1:*'))).toEqual([]);
      expect(await reminders()).toEqual(['A']);
    });

    test('subjects are decoded, and the manager counts by address, even under a flood', async () => {
      const { receive, listed, reminders } = await prepare(server);
      await receive(
        { subject: 'Real', from: 'The Boss <Boss@Corp.example>' },
        ...Array.from({ length: 50 }, () => ({ subject: 'Flood' })),
        { subject: 'Forged', from: '"boss@corp.example" <other@else.example>' },
        { subject: '=?koi8-r?B?8NLJ18XU?=' },
      );
      await poll();
      expect(await listed()).toEqual(expect.arrayContaining(['⚑ Real', 'Forged', 'Привет']));
      expect(await reminders()).toEqual(['Real']);
    });

    test('a failed login names its cause and saves nothing, and no password is stored or logged', async () => {
      expectLogs(/A mailbox could not be read/);
      const { ann, login, link, account } = await prepare(server);
      const call = await callerFor(ann);
      const first = await account();
      await expect(
        call('mail.link', { ...login, password: 'mistyped-secret' }),
      ).rejects.toMatchObject({
        field: 'password',
        message: expect.stringContaining('refused this address or password'),
      });
      await expect(withSettings({ IMAP_TRUSTED_CA: '' }, link)).rejects.toThrow('certificate');
      expect(await account()).toEqual(first);

      await call('mail.link', login);
      const second = await account();
      const { sealed } = await fetchRow(secretRefOf(second));
      const log = readFileSync(fromState('test-emulators.log'), 'utf8');
      for (const password of [MAILBOX_PASSWORD, 'mistyped-secret']) {
        expect([sealed, JSON.stringify(second), log].some((text) => text.includes(password))).toBe(
          false,
        );
      }

      await call('mail.unlink');
      const secrets = await Promise.all([first, second].map((row) => fetchRow(secretRefOf(row))));
      expect([await account(), ...secrets]).toEqual([null, null, null]);
    });
  });
}

test('a changed password, a changed key and a silent server each show', async () => {
  expectLogs(/A mailbox could not be read/);
  const server = await startImapKit();
  const { company, ann, account, listed } = await prepare(server, lastHours('Kept'));
  async function syncWith(settings) {
    await withSettings(settings, async () => syncAccount(company.ref, await account()));
    return account();
  }

  server.changePassword(ann.email);
  expect(await syncWith({})).toMatchObject({ syncState: 'auth_error', problem: 'password' });
  expect(await syncWith({ MAILBOX_KEY: 'another' })).toMatchObject({ problem: 'keyChanged' });

  await server.stop();
  const silent = await startSilentServer(server.port);
  cleanUps.push(() => silent.close());
  const last = await syncWith({ IMAP_TIME_LIMIT_SECONDS: '1' });
  expect([last.syncState, await listed()]).toEqual(['unreachable', ['Kept']]);
});

test('a changed password is told once, what came meanwhile is pushed after the mend, and unlinking leaves nothing', async () => {
  expectLogs(/A mailbox could not be read/);
  const server = await startImapKit();
  cleanUps.push(server.stop);
  const { company, ann, account, link, receive } = await prepare(server);
  const pushed = async () => (await deliveriesTo(ann.id)).map(({ title }) => title);

  await receive({ subject: 'Sign today', from: 'Port <port@corp.example>', isFlagged: true });
  server.changePassword(ann.email);
  for (let round = 0; round < 2; round += 1) await syncAccount(company.ref, await account());
  await expect.poll(pushed).toEqual(['Mail reminders have stopped']);

  await link({ password: 'another' });
  await expect.poll(pushed).toEqual(['Mail reminders have stopped', 'Important mail from Port']);
  expect(await noticesOf(company, ann)).toMatchObject([
    { readAt: expect.any(Number) },
    { body: 'Sign today', readAt: null },
  ]);

  await unlinkMailboxOf(company.ref, ann.id);
  expect(await noticesOf(company, ann)).toEqual([]);
  const kept = JSON.stringify(await fetchRows(company.ref.collection('broadcasts')));
  expect(kept).not.toMatch(/Sign today|Port/);
});

test('a server that is away is told of after an hour, and not before', async () => {
  expectLogs(/A mailbox could not be read/);
  const server = await startImapKit();
  const { company, ann, account, reminders } = await prepare(server);
  await server.stop();
  await syncAccount(company.ref, await account());
  expect(await reminders()).toEqual([]);

  const earlier = new Date(Date.now() - 2 * HOUR);
  await mailAccountRef(company.ref, ann.id).update({ lastSyncAt: earlier, lastTryAt: earlier });
  await syncAccount(company.ref, await account());
  expect(await reminders()).toEqual([expect.stringContaining('could not be reached')]);
});

test('removing a member deletes their mailbox and forgets their devices, with no poll', async () => {
  const server = await startImapKit();
  cleanUps.push(server.stop);
  const { company, ann, account, listed } = await prepare(server, lastHours('Kept'));
  const call = await callerFor(ann);
  await call('notifications.registerDevice', { platform: 'ios', token: `token-of-${ann.id}` });
  const secretRef = secretRefOf(await account());
  const devices = database().collection('pushDevices').where('memberId', '==', ann.id);
  const kept = async () =>
    (await Promise.all([account(), fetchRow(secretRef), listed(), fetchRows(devices)]))
      .flat()
      .filter(Boolean);
  expect(await kept()).toHaveLength(4);

  await company.ref.collection('members').doc(ann.id).update({ active: false });
  await expect.poll(kept).toEqual([]);
});

test('a port that starts plain must turn to TLS, with a trusted certificate', async () => {
  expectLogs(/A mailbox could not be read/);
  const company = await addCompany({ ann: {} });
  const { ann } = company.people;
  cleanUps.push(() => unlinkMailboxOf(company.ref, ann.id));
  async function linkTo(plugins, settings) {
    const server = await startImapKit({ secureConnection: false, plugins });
    cleanUps.push(server.stop);
    return withSettings({ IMAP_STARTTLS_PORTS: String(server.port), ...settings }, () =>
      linkMailboxOf(company.ref, ann, openMailbox(server, ann.email).login),
    );
  }

  await expect(linkTo([])).rejects.toThrow('no encrypted connection');
  await expect(linkTo(['STARTTLS'], { IMAP_TRUSTED_CA: '' })).rejects.toThrow('cannot be trusted');
  await linkTo(['STARTTLS']);
  expect(await fetchRow(mailAccountRef(company.ref, ann.id))).toMatchObject({ syncState: 'ok' });
});
