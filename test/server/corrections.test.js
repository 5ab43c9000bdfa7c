import { instantOf, startOfMonth } from '@muster/domain/calendar';
import { expect, test } from '@playwright/test';
import { clockIn, rollCallInput } from '../../dev/data/alerts.js';
import { judged, punchesOf, punchInput, workplaceWith } from '../../dev/data/attendance.js';
import { storeAll } from '../../dev/data/company.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchClockedIn } from '../../functions/alerts/clockedIn.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { addOffice } from '../support/office.js';
import { ask, midWorkday } from '../support/workday.js';

const correction = (date, fields) => ({
  kind: 'correction',
  fields: { date, reason: 'A slip', ...fields },
});

test('a wrong clock-out is replaced, and a mistyped correction is corrected or cancelled', async () => {
  const { fields, inDays } = midWorkday();
  const { company, ada, max, eve, joe } = await addOffice({}, fields);
  const [asAda, asMax, asJoe] = await Promise.all([ada, max, joe].map(callerFor));
  const date = inDays(-1);
  const punchAt = (kind, clock) => ({ kind, at: instantOf(date, clock, fields.timeZone) });
  const made = judged([punchAt('in', '09:00'), punchAt('out', '22:00')], workplaceWith(fields));
  await storeAll(punchesOf(company, eve, made));

  const replace = (wrong, clock) =>
    ask(
      eve,
      correction(date, {
        struck: { ...punchAt('out', wrong), clock: wrong },
        punchKind: 'out',
        clock,
      }),
    );
  async function hoursAfter(requestId, status) {
    await asMax('requests.move', { requestId, status });
    const input = { month: startOfMonth(date), memberIds: [eve.id] };
    return (await asAda('attendance.timesheet', input))[0].worked / 60;
  }

  const [mistyped, rival] = [await replace('22:00', '15:30'), await replace('22:00', '18:00')];
  expect(await asMax('attendance.previewCorrection', { requestId: mistyped })).toMatchObject({
    before: { worked: 780, early: 0 },
    after: { worked: 390, early: 1, punches: [punchAt('in', '09:00'), punchAt('out', '15:30')] },
  });
  await expect(asJoe('attendance.previewCorrection', { requestId: mistyped })).rejects.toThrow(
    'not yours',
  );
  expect(await hoursAfter(mistyped, 'approved')).toBe(6.5);
  await expect(hoursAfter(rival, 'approved')).rejects.toThrow('corrected already');

  const mended = await replace('15:30', '17:30');
  expect(await hoursAfter(mended, 'approved')).toBe(8.5);
  await expect(hoursAfter(mistyped, 'cancelled')).rejects.toThrow('Cancel that one first');
  expect(await hoursAfter(mended, 'cancelled')).toBe(6.5);
  expect(await hoursAfter(mistyped, 'cancelled')).toBe(13);
});

test('a clock-in that is approved during a roll-call joins it, and one that is rejected does not', async () => {
  const { fields, today } = midWorkday();
  const { company, ada, max, eve, joe } = await addOffice({}, fields);
  const [asAda, asMax] = await Promise.all([ada, max].map(callerFor));
  await clockIn(company, [joe]);
  await asAda('alerts.startRollCall', rollCallInput());

  async function askedAfter(status) {
    const requestId = await ask(eve, correction(today, { punchKind: 'in', clock: '09:00' }));
    await asMax('requests.move', { requestId, status, comment: 'Checked at the gate' });
    const alerts = await fetchRows(company.ref.collection('alerts'));
    return new Set(alerts.map(({ recipientId }) => recipientId));
  }
  expect(await askedAfter('rejected')).toEqual(new Set([joe.id]));
  expect(await askedAfter('approved')).toEqual(new Set([joe.id, eve.id]));
});

test('a corrected clock-in puts its member on the roll until they clock out, and none lies ahead', async () => {
  const { fields, today } = midWorkday();
  const { company, max, eve } = await addOffice({}, fields);
  const [asMax, asEve] = await Promise.all([max, eve].map(callerFor));
  const roll = async () =>
    fetchClockedIn(company.ref, await fetchRow(company.ref), 'main', Date.now());

  const requestId = await ask(eve, correction(today, { punchKind: 'in', clock: '09:00' }));
  expect(await roll()).toEqual([]);
  await asMax('requests.move', { requestId, status: 'approved' });
  expect(await roll()).toMatchObject([{ id: eve.id }]);
  await asEve('attendance.punch', punchInput({ kind: 'out' }));
  expect(await roll()).toEqual([]);

  for (const [asked, cause] of [
    [{ punchKind: 'out', clock: '17:30' }, 'still to come'],
    [{ punchKind: 'in', clock: '09:00' }, 'already has a punch at that time'],
    [{ punchKind: null }, 'Choose clock-in or clock-out'],
  ]) {
    await expect(ask(eve, correction(today, asked))).rejects.toThrow(cause);
  }
});
