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
import { ask, askForLeave } from '../support/workday.js';

// It has 22 weekdays, one of them a holiday.
const month = '2026-06-01';
const PAST = { ...OFFICE, holidays: ['2026-06-19'] };
const WEEKENDS = { workStart: '06:00', workEnd: '10:00', workdays: [6, 7], timeZone: 'Asia/Tokyo' };

/** Eve was late on the 1st, mended a clock-out on the 2nd, had leave on the 3rd and forgot a clock-in on the 5th. */
async function addJune(others) {
  const company = await addCompany(
    { ada: { role: 'admin' }, eve: { manager: 'ada', staffNumber: 'E7' }, ...others },
    PAST,
  );
  const { ada, eve } = company.people;
  const workplace = workplaceWith(PAST);
  const punches = [
    ['in', '2026-06-01', '09:30'],
    ['out', '2026-06-01', '17:30'],
    ['in', '2026-06-02', '09:00'],
    ['out', '2026-06-05', '17:30'],
  ].map(([kind, date, clock]) => ({ kind, at: instantOf(date, clock, workplace.timeZone) }));
  const fields = { date: '2026-06-02', punchKind: 'out', clock: '17:00', reason: 'Forgot' };
  await storeAll([
    ...punchesOf(company, eve, judged(punches, workplace)),
    requestOf(company, { from: eve, status: 'approved', ...leaveOn('2026-06-03') }),
  ]);

  const call = await callerFor(ada);
  const requestId = await ask(eve, { kind: 'correction', fields });
  await call('requests.move', { requestId, status: 'approved' });

  async function linesOfEve(name) {
    const { base64 } = await call(name, { month, format: 'csv' });
    return String(Buffer.from(base64, 'base64')).match(/^Eve .*/gm);
  }
  return { eve, call, linesOfEve };
}

const juneOf = (eve) => [
  `Eve Tester,${eve.email},Head office,178.5,16,1,1,17,1,0,1,E7,2026-06-05: A clock-in is missing`,
];

test('no change to a workplace, or to who works there, alters a past month', async () => {
  const { eve, call, linesOfEve } = await addJune();
  const requestLines = await linesOfEve('requests.exportMonth');
  const save = (fields) => call('attendance.saveWorkplace', workplaceInput(fields));
  const depot = { workplaceId: 'depot', officeName: 'Depot', memberIds: [eve.id] };
  const region = { name: 'Acme', country: 'US', currency: 'USD', timeZone: 'Europe/Berlin' };

  await expect(save({ holidays: ['2026-06-01'] })).rejects.toThrow('1 Jun 2026 is over');

  // Each is a change, and the hours that it schedules in a later February of 28 days.
  for (const [change, hours] of [
    [() => call('admin.updateCompany', region), 20 * 8.5],
    [() => save(WEEKENDS), 8 * 4],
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

  await askForLeave(eve, '2026-06-04');
  expect((await linesOfEve('requests.exportMonth')).join()).toContain('2026-06-04,1,');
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
