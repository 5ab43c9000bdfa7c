import { alertIdOf, noticeKeyOf } from '@muster/domain/alerts/records';
import { say } from '@muster/domain/words';
import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { callerFor, ports } from '../../dev/drive/backend.js';
import { withoutTriggers } from '../../dev/stack/emulators.js';
import { withdrawAlerts } from '../../functions/alerts/endAlerts.js';
import { fetchReach } from '../../functions/directory/reach.js';
import { fetchDevices } from '../../functions/notifications/devices.js';
import { broadcastRef, noticeRef } from '../../functions/notifications/notify.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { inLocale } from '../../functions/platform/languages.js';
import { noticesOf } from '../support/notices.js';
import { loadFixture, migrate } from './support/fixture.js';
import { FIXTURE_TOKEN } from './support/fixtureFile.js';

/** A roll-call's notice has a hash of its first member's id as its own, and each copy renames members. */
async function rehashRollCallNotice({ company, eve }, sendId) {
  const refsFor = (memberId) => {
    const key = noticeKeyOf(alertIdOf(sendId, memberId));
    return [broadcastRef(company.ref, key), noticeRef(company.ref, eve.id, key)];
  };
  for (const [index, ref] of refsFor(`eve-${FIXTURE_TOKEN}`).entries()) {
    await refsFor(eve.id)[index].set((await ref.get()).data());
    await ref.delete();
  }
}

test('a released alert can still be recalled, and a released roll-call ended, with their notices', async () => {
  const fixture = await loadFixture();
  const { company, ada, eve } = fixture;
  const rowsOf = (name) => fetchRows(company.ref.collection(name));
  const [[send], [rollCall]] = [await rowsOf('urgentSends'), await rowsOf('rollCalls')];
  await withoutTriggers(ports, () => rehashRollCallNotice(fixture, rollCall.id));
  await migrate(fixture);
  expect(await rowsOf('alerts')).toMatchObject(Array(2).fill({ endedAt: null }));

  await withdrawAlerts(company.ref, { ...send, id: send.messageId });
  const asAda = await callerFor(ada);
  await asAda('alerts.endRollCall', { sendId: rollCall.id });
  expect(await rowsOf('alerts')).toMatchObject(Array(2).fill({ endedAt: expect.any(Number) }));
  const notices = await noticesOf(company, eve);
  expect(notices.filter(({ kind }) => ['alerts', 'rollCalls'].includes(kind))).toMatchObject([
    { kind: 'rollCalls', readAt: expect.any(Number) },
  ]);
});

test('released reminders of a mailbox go at once if it was unlinked, and else when it is', async () => {
  const fixture = await loadFixture();
  const { company, documents, ada, eve } = fixture;
  // The fixture has no reminder, so a released notice takes a reminder's words. Only Ada has a mailbox.
  const released = (name) => documents.find(([path]) => path.includes(`/${name}/`))[1];
  const reminders = [ada, eve].flatMap(({ id }) => {
    const words = { kind: 'mail', title: `Mail from a bank to ${id}`, body: 'Debt', path: '/mail' };
    return [
      [broadcastRef(company.ref, id), { ...released('broadcasts'), ...words, memberIds: [id] }],
      [noticeRef(company.ref, id, id), { ...released('notices'), ...words }],
    ];
  });
  await withoutTriggers(ports, () => storeAll(reminders));
  async function wordsLeft() {
    const rows = await Promise.all(reminders.map(([ref]) => fetchRow(ref)));
    return new Set(rows.flatMap((row) => [row?.title, row?.body]).filter(Boolean));
  }

  await migrate(fixture);
  expect(await wordsLeft()).toEqual(new Set([`Mail from a bank to ${ada.id}`, 'Debt']));
  const asAda = await callerFor(ada);
  await asAda('mail.unlink', {});
  expect(await wordsLeft()).toEqual(new Set());
});

test('released members keep their addresses for mail, and their phones for pushes', async () => {
  const fixture = await loadFixture();
  const { company, eve } = fixture;
  await migrate(fixture);
  const members = await fetchRows(company.ref.collection('members'));
  expect(await fetchReach(members, 'email')).toEqual(
    members.map(({ email }) => ({ address: email, isTrusted: true })),
  );
  expect((await fetchDevices(company.ref, [eve.id]))(eve.id)).toMatchObject([
    { apnsEnvironment: 'production', channelSet: 0 },
  ]);
});

test('notices, system messages and audit entries that a release stored read as they did, in any language', async () => {
  const fixture = await loadFixture();
  const { company, documents } = fixture;
  await migrate(fixture);

  const kinds = [
    ['notices', 'title', 'title'],
    ['messages', 'body', 'words'],
    ['auditLog', 'summary', 'summary'],
  ];
  for (const [collection, before, after] of kinds) {
    const [path, released] = documents.find(
      ([place, { kind }]) =>
        place.split('/').at(-2) === collection && (collection !== 'messages' || kind === 'system'),
    );
    const row = await fetchRow(company.ref.firestore.doc(path));
    expect(inLocale('es-ES', () => say(row[after]))).toBe(released[before]);
  }
});
