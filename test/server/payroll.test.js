import { randomUUID } from 'node:crypto';
import { startOfMonth } from '@muster/domain/calendar';
import { say } from '@muster/domain/words';
import { expect, test } from '@playwright/test';
import Papa from 'papaparse';
import { punchInput } from '../../dev/data/attendance.js';
import { callerFor } from '../../dev/drive/backend.js';
import { endPayPeriod } from '../../functions/payroll/notices.js';
import { fetchRows } from '../../functions/platform/database.js';
import { jobKindsOf, runJobsOf } from '../support/jobs.js';
import { noticesOf } from '../support/notices.js';
import { addPayroll } from '../support/payroll.js';
import { ask, grantLeave } from '../support/workday.js';

const readCsv = ({ base64 }) =>
  Papa.parse(String(Buffer.from(base64, 'base64')), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;

const lineOf = async (call, date, { id }) =>
  (await call('payroll.timesheet', { date })).lines.find((line) => line.id === id);

const titlesOf = async (company, member) =>
  (await noticesOf(company, member)).map(({ title }) => title);

test('a week that spans two periods has its overtime on the days past the threshold, and leave is no work', async () => {
  const { company, max, eve, joe, fay, day, date, work } = await addPayroll({
    eve: { manager: 'max', staffNumber: 'E-7' },
  });
  await work(eve, Array(5).fill('19:00'));
  await work(joe, Array(4).fill('18:00'));
  await company.ref.update({ leaveTypes: { study: { name: 'Study' } } });
  await grantLeave(max, joe, day(4));
  await grantLeave(max, joe, day(7), { leaveType: 'study', endHalf: 'am' });

  const asFay = await callerFor(fay);
  const rowsOf = async ({ name }, input) =>
    readCsv(await asFay('payroll.exportPeriod', { date, format: 'csv', ...input })).filter(
      ({ Name }) => Name === name,
    );
  expect((await rowsOf(eve)).slice(0, 2)).toMatchObject([
    { 'Staff number': 'E-7', Date: day(3), 'Regular hours': 10, 'Overtime hours': 0 },
    {
      Date: day(4),
      'First in': '09:00',
      'Last out': '19:00',
      'Regular hours': 0,
      'Overtime hours': 10,
    },
  ]);
  expect(await rowsOf(eve, { date: day(0), rows: 'people' })).toMatchObject([
    { 'Regular hours': 30, 'Overtime hours': 0 },
  ]);
  expect((await rowsOf(joe)).slice(0, 3)).toMatchObject([
    { 'Regular hours': 9, 'Overtime hours': 0, 'Leave: annual': 0 },
    { 'Overtime hours': 0, 'Leave hours': 8.5, 'Leave: annual': 1 },
    { Date: day(7), 'Leave: Study': 0.5, 'Leave: annual': 0 },
  ]);
});

test('People and Finance see everyone, a manager their own people, and only Finance closes and exports', async () => {
  const { ada, max, eve, fay, pat, date } = await addPayroll({ pat: { duties: ['people'] } });
  const callers = await Promise.all([eve, max, pat, fay, ada].map(callerFor));
  const seen = await Promise.all(callers.map((call) => call('payroll.timesheet', { date })));
  expect(seen.map(({ lines }) => lines.length)).toEqual([0, 2, 6, 6, 6]);
  expect(seen.map(({ lines }) => lines.filter(({ maySign }) => maySign).length)).toEqual([
    0, 2, 5, 0, 5,
  ]);

  // One at a time: the emulator can end a contended transaction with an error that is not retried.
  async function allowed(name, input) {
    const outcomes = [];
    for (const call of callers) outcomes.push(...(await Promise.allSettled([call(name, input)])));
    return outcomes.map(({ reason }) => Number(!reason)).join('');
  }
  const month = startOfMonth(date);
  expect(await allowed('attendance.timesheet', { month, memberIds: [eve.id] })).toBe('00111');
  expect(await allowed('attendance.exportTimesheet', { month, format: 'csv' })).toBe('00111');
  expect(await allowed('payroll.signOff', { date, digests: { [max.id]: 'seen' } })).toBe('00101');
  expect(await allowed('payroll.exportPeriod', { date, format: 'csv' })).toBe('00011');
  expect(await allowed('payroll.close', { date })).toBe('00011');
  expect(await allowed('payroll.reopen', { date, reason: 'A slip' })).toBe('00011');
  expect(await allowed('payroll.savePayCycle', { since: date, cycle: null })).toBe('00001');
});

test('a manager’s correction mends a day, ends its sign-off, is told to the member, and can be taken back', async () => {
  const { company, max, eve, joe, day, date, work } = await addPayroll();
  await company.ref.update({ holidays: [4, 7, 8, 9].map(day) });
  await work(eve, [null, null, null, '']);
  await work(max, [null, null, null, '17:30']);
  await endPayPeriod({ companyId: company.id, date: day(9), now: Date.now() });
  const [asMax, asEve] = await Promise.all([max, eve].map(callerFor));
  const line = () => lineOf(asMax, date, eve);
  await asMax('payroll.signOff', { date, digests: { [eve.id]: (await line()).digest } });
  expect(await line()).toMatchObject({ signedBy: max.id, flagged: 1, regular: 0 });

  // Joe made no punch at all.
  expect(await lineOf(asMax, date, joe)).toMatchObject({ flagged: 1 });
  await expect
    .poll(() => noticesOf(company, joe))
    .toMatchObject([{ path: expect.stringContaining('figure=absent') }]);

  const correctionId = randomUUID();
  const fields = { date, punchKind: 'out', clock: '17:00', reason: 'Seen at the gate' };
  const enter = (call) =>
    call('attendance.enterCorrection', { correctionId, memberId: eve.id, fields });
  await expect(enter(asEve)).rejects.toThrow('ask for a correction');
  await enter(asMax);
  await enter(asMax);
  expect(await line()).toMatchObject({ signedBy: null, flagged: 0, regular: 480 });
  await expect
    .poll(() => titlesOf(company, eve))
    .toEqual([
      'Check your hours before payroll closes',
      expect.stringContaining('Max Tester corrected'),
    ]);
  await expect.poll(() => titlesOf(company, max)).toEqual(['Sign off your people’s hours']);

  await asMax('attendance.removeCorrection', { correctionId });
  expect(await line()).toMatchObject({ flagged: 1, regular: 0 });
});

test('a punch that arrives after its period closed is kept and listed, and moves nothing until it is reopened', async () => {
  const { company, ada, eve, fay, today, date, at, work } = await addPayroll();
  await work(eve, [null, null, null, '']);
  const [asAda, asEve, asFay] = await Promise.all([ada, eve, fay].map(callerFor));
  await expect(asFay('payroll.close', { date: today })).rejects.toThrow('can be closed after');
  await asFay('payroll.close', { date });
  const files = () =>
    Promise.all(['csv', 'xlsx'].map((format) => asFay('payroll.exportPeriod', { date, format })));
  const closed = await files();

  await asEve('attendance.punch', punchInput({ kind: 'out', at: at(3, '17:00') }));
  await company.ref.collection('members').doc(eve.id).update({ name: 'Eve Wed' });
  await runJobsOf(company);
  await expect
    .poll(() => titlesOf(company, fay))
    .toEqual(['Hours arrived for a closed pay period']);
  expect(await files()).toEqual(closed);
  expect(await lineOf(asFay, date, eve)).toMatchObject({ regular: 0 });
  expect((await asFay('payroll.timesheet', { date })).late).toMatchObject([
    { memberId: eve.id, date, before: { regular: 0 }, after: { regular: 480 } },
  ]);
  await expect(
    asAda('payroll.savePayCycle', { since: date, cycle: 'fortnightly' }),
  ).rejects.toThrow('closed until');

  await expect(asFay('payroll.reopen', { date, reason: ' ' })).rejects.toThrow(
    'Reason is required',
  );
  await asFay('payroll.reopen', { date, reason: 'Eve’s punch' });
  expect(await lineOf(asFay, date, eve)).toMatchObject({ regular: 480 });
  const log = await fetchRows(company.ref.collection('auditLog').orderBy('at'));
  expect(log.map(({ summary }) => say(summary))).toEqual([
    expect.stringMatching(/^Closed the pay period/),
    expect.stringMatching(/^Reopened the pay period .*: Eve’s punch$/),
  ]);
});

test('Finance is told of leave that is approved for a closed period, and not of days given back after it', async () => {
  const { company, max, eve, joe, fay, day, date } = await addPayroll();
  const absenceId = await grantLeave(max, joe, day(9), { endDate: day(11) });
  const [asMax, asFay] = await Promise.all([max, fay].map(callerFor));
  await asFay('payroll.close', { date });

  const fields = {
    absenceId,
    startDate: day(11),
    startHalf: 'am',
    endDate: day(11),
    endHalf: 'pm',
  };
  const requestId = await ask(joe, { kind: 'shorterLeave', fields });
  await asMax('requests.move', { requestId, status: 'approved' });
  expect(await jobKindsOf(company)).not.toContain('tellOfLateHours');

  await grantLeave(max, eve, day(1), { endDate: date });
  await runJobsOf(company);
  await expect
    .poll(() => titlesOf(company, fay))
    .toEqual(['Hours arrived for a closed pay period']);
  expect((await asFay('payroll.timesheet', { date })).late).toMatchObject([
    { memberId: eve.id, date, before: { leave: 0 }, after: { leave: 1 } },
  ]);
});

test('a position that the phone reports as mocked leaves its day to check', async () => {
  const { max, eve, today } = await addPayroll();
  await (
    await callerFor(eve)
  )('attendance.punch', punchInput({ isMocked: true }));
  expect((await lineOf(await callerFor(max), today, eve)).days[today]).toEqual([0, 0, 'mocked']);
});
