import { expect, test } from '@playwright/test';
import { callerFor } from '../../dev/drive/backend.js';
import { withdrawAlerts } from '../../functions/alerts/endAlerts.js';
import { fetchReach } from '../../functions/directory/reach.js';
import { fetchDevices } from '../../functions/notifications/devices.js';
import { fetchRows } from '../../functions/platform/database.js';
import { noticesOf } from '../support/notices.js';
import { loadFixture, migrate } from './support/fixture.js';

test('a released alert can still be recalled, and a released roll-call ended, with their notices', async () => {
  const fixture = await loadFixture();
  const { company, ada, eve } = fixture;
  await migrate(fixture);
  const rowsOf = (name) => fetchRows(company.ref.collection(name));
  expect(await rowsOf('alerts')).toMatchObject(Array(2).fill({ endedAt: null }));

  const [[send], [rollCall]] = [await rowsOf('urgentSends'), await rowsOf('rollCalls')];
  await withdrawAlerts(company.ref, { ...send, id: send.messageId });
  await (
    await callerFor(ada)
  )('alerts.endRollCall', { sendId: rollCall.id });
  const notices = await noticesOf(company, eve);
  expect(notices.filter(({ kind }) => ['alerts', 'rollCalls'].includes(kind))).toMatchObject([
    { kind: 'rollCalls', readAt: expect.any(Number) },
  ]);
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
    { apnsEnvironment: 'production' },
  ]);
});
