import { expect, test } from '@playwright/test';
import { callerFor } from '../../dev/drive/backend.js';
import { withdrawAlerts } from '../../functions/alerts/endAlerts.js';
import { fetchReach } from '../../functions/directory/reach.js';
import { fetchDevices } from '../../functions/notifications/devices.js';
import { fetchRows } from '../../functions/platform/database.js';
import { noticesOf } from '../support/notices.js';
import { loadFixture, migrate } from './support/fixture.js';

test('a released alert can still be recalled with its notice, and a released roll-call ended', async () => {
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
  expect(await rowsOf('alerts')).toMatchObject(Array(2).fill({ endedAt: expect.any(Number) }));
  expect(JSON.stringify(await noticesOf(company, eve))).not.toContain(send.text);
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
