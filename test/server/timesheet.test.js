import { randomUUID } from 'node:crypto';
import { instantOf } from '@muster/domain/calendar';
import { HOUR } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import {
  fromOffice,
  judged,
  OFFICE,
  punchesOf,
  punchInput,
  workplaceInput,
  workplaceWith,
} from '../../dev/data/attendance.js';
import { addCompany, storeAll, unsignedStaff } from '../../dev/data/company.js';
import { leaveOn, requestOf } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRows } from '../../functions/platform/database.js';

// It has 22 weekdays, one of them a holiday.
const month = '2026-06-01';
const PAST = { ...OFFICE, holidays: ['2026-06-19'] };
const WEEKENDS = { workStart: '06:00', workEnd: '10:00', workdays: [6, 7], timeZone: 'Asia/Tokyo' };

/** Eve was late on the 1st, mended a clock-out on the 2nd and had leave on the 3rd. */
async function addJune(others) {
  const company = await addCompany(
    { ada: { role: 'admin' }, eve: { manager: 'ada' }, ...others },
    PAST,
  );
  const { ada, eve } = company.people;
  const workplace = workplaceWith(PAST);
  const punches = [
    ['in', '2026-06-01', '09:30'],
    ['out', '2026-06-01', '17:30'],
    ['in', '2026-06-02', '09:00'],
  ].map(([kind, date, clock]) => ({ kind, at: instantOf(date, clock, workplace.timeZone) }));
  const fields = { date: '2026-06-02', punchKind: 'out', clock: '17:00', reason: 'Forgot' };
  await storeAll([
    ...punchesOf(company, eve, judged(punches, workplace)),
    ...[leaveOn('2026-06-03'), { kind: 'correction', fields }].map((request) =>
      requestOf(company, { from: eve, status: 'approved', ...request }),
    ),
  ]);

  const call = await callerFor(ada);
  async function linesOfEve(name) {
    const { base64 } = await call(name, { month, format: 'csv' });
    return String(Buffer.from(base64, 'base64')).match(/^Eve .*/gm);
  }
  return { company, eve, call, linesOfEve };
}

const juneOf = (eve) => [`Eve Tester,${eve.email},Head office,178.5,16,1,1,18,1,0,0`];

test('no change to a workplace, or to who works there, alters a past month', async () => {
  const { company, eve, call, linesOfEve } = await addJune();
  const requestLines = await linesOfEve('requests.exportMonth');
  const save = (fields) => call('attendance.saveWorkplace', workplaceInput(fields));
  const depot = { workplaceId: 'depot', officeName: 'Depot', memberIds: [eve.id] };
  const region = { name: 'Acme', country: 'US', currency: 'USD', timeZone: 'Europe/Berlin' };

  // Each is a change, and the hours that it schedules in a later February of 28 days.
  for (const [change, hours] of [
    [() => call('admin.updateCompany', region), 20 * 8.5],
    [() => save({ ...WEEKENDS, holidays: ['2026-06-01'] }), 8 * 4],
    [() => save({ ...depot, workdays: [1] }), 4 * 8.5],
    [() => call('attendance.deleteWorkplace', { workplaceId: 'depot' }), 8 * 4],
  ]) {
    await change();
    expect(await linesOfEve('attendance.exportTimesheet')).toEqual(juneOf(eve));
    const [ahead] = await call('attendance.timesheet', {
      month: '2099-02-01',
      memberIds: [eve.id],
    });
    expect(ahead.scheduled / 60).toBe(hours);
  }
  expect(await linesOfEve('requests.exportMonth')).toEqual(requestLines);

  const requestId = randomUUID();
  const asEve = await callerFor(eve);
  await asEve('requests.submit', { ...leaveOn('2026-06-04'), requestId, writeId: requestId });
  expect((await company.ref.collection('requests').doc(requestId).get()).get('days')).toBe(1);
});

test('a large company’s export has the same figures', async () => {
  const { eve, linesOfEve } = await addJune(unsignedStaff(120, () => ({ name: 'Abe Early' })));
  expect(await linesOfEve('attendance.exportTimesheet')).toEqual(juneOf(eve));
});

test('a punch that waited offline while the office moved is judged by the old office', async () => {
  const company = await addCompany({ ada: { role: 'admin' } }, OFFICE);
  const call = await callerFor(company.people.ada);
  await call('attendance.saveWorkplace', workplaceInput({ officeLat: fromOffice(5000).lat }));

  await expect(call('attendance.punch', punchInput())).rejects.toThrow('needs a note');
  await call('attendance.punch', punchInput({ at: Date.now() - HOUR }));
  expect(await fetchRows(company.ref.collection('attendance'))).toMatchObject([{ inRange: true }]);
});
