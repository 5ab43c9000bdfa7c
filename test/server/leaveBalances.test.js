import { randomUUID } from 'node:crypto';
import { addDays, datesBetween, weekdayOf } from '@muster/domain/calendar';
import { validate } from '@muster/domain/schema';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { unsignedStaff } from '../../dev/data/company.js';
import { allowanceSince, leaveOn } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { countFetches } from '../../dev/drive/serverWork.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { balanceImport } from '../../functions/requests/importBalances.js';
import { recountMembers } from '../../functions/requests/recount.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice, expectNotices } from '../support/office.js';
import { callAs, inJune, leftIn, move, requestIn, submit, THIS_YEAR } from '../support/requests.js';

const NEXT_YEAR = THIS_YEAR + 1;

const addWithAllowance = (type, others) =>
  addOffice(others, { leaveTypes: { annual: allowanceSince(THIS_YEAR, type) } });

const days = (first, last, year = NEXT_YEAR) =>
  leaveOn(inJune(year, first), { endDate: inJune(year, last) });

const givingBack = ({ id, fields }, startDate) => ({
  kind: 'shorterLeave',
  fields: { absenceId: id, startDate, startHalf: 'am', endDate: fields.endDate, endHalf: 'pm' },
});

test('of two pending requests that exceed the balance together, the second is refused or marked', async () => {
  const { company, ada, max, eve } = await addWithAllowance({ allowance: 7 });
  const outcomes = await Promise.allSettled([
    submit(company, eve, days(0, 4)),
    submit(company, eve, days(7, 11)),
  ]);
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    `This is 3 days more than is left for ${NEXT_YEAR}, counting other requests.`,
  ]);

  await callAs(ada, 'saveLeaveType', { leaveType: 'annual', allowance: 7, mayGoBelowZero: true });
  const over = await submit(company, eve, days(14, 18));
  for (const request of [outcomes.find(({ value }) => value).value, over])
    await move(max, request, 'approved');
  expect([over.isOverBalance, await leftIn(NEXT_YEAR, company, eve)]).toEqual([true, -3]);
});

test('a new holiday and coming back early return days, and the approver sees the balance and who is away', async () => {
  const { company, max, eve, joe, pat } = await addWithAllowance();
  const leave = await submit(company, eve, days(0, 4));
  await move(max, leave, 'approved');
  expect(await leftIn(NEXT_YEAR, company, eve)).toBe(19);
  await company.ref.update({ holidays: [inJune(NEXT_YEAR, 1)] });
  await expect.poll(() => leftIn(NEXT_YEAR, company, eve)).toBe(20);
  await move(max, await submit(company, eve, givingBack(leave, inJune(NEXT_YEAR, 3))), 'approved');
  expect(await leftIn(NEXT_YEAR, company, eve)).toBe(22);

  const { id: requestId } = await submit(company, joe, days(1, 3));
  expect(await callAs(max, 'background', { requestId })).toMatchObject({
    days: 2,
    balances: [{ year: NEXT_YEAR, left: 22 }],
    alsoAway: [{ memberId: eve.id, endDate: inJune(NEXT_YEAR, 2) }],
  });
  await expect(callAs(pat, 'background', { requestId })).rejects.toThrow('not yours to see');
});

test('days are carried over when the year turns, and lapse on their date, with nobody doing anything', async () => {
  const { company, ada, eve } = await addOffice();
  await callAs(ada, 'saveLeaveType', {
    leaveType: 'annual',
    allowance: 24,
    carryOver: 5,
    lapsesOn: '03-31',
  });
  await expect.poll(() => leftIn(NEXT_YEAR, company, eve)).toBe(24);

  const leftOn = async (day) => {
    await runJobsOf(company, Date.parse(`${NEXT_YEAR}-${day}T12:00Z`));
    return leftIn(NEXT_YEAR, company, eve);
  };
  await expect.poll(() => leftOn('01-01')).toBe(29);
  expect([await leftOn('03-31'), await leftOn('04-01')]).toEqual([29, 24]);
});

test('sick leave can count at once, and a company’s own type keeps its name on the request', async () => {
  const { company, ada, max, eve } = await addOffice();
  await callAs(ada, 'saveLeaveType', { leaveType: 'sick', countsAtOnce: true });
  const sick = await submit(company, eve, leaveOn('2026-01-05', { leaveType: 'sick' }));
  expect([sick.status, (await fetchRows(company.ref.collection('away'))).length]).toEqual([
    'approved',
    1,
  ]);
  await expectNotices(company, max).toEqual(['Eve Tester has reported an absence']);
  await move(max, sick, 'cancelled');

  const leaveType = randomUUID();
  await expect(callAs(ada, 'saveLeaveType', { leaveType, name: 'SICK' })).rejects.toThrow(
    'no other type has',
  );
  await callAs(ada, 'saveLeaveType', { leaveType, name: 'Study', isPaid: false });
  const study = await submit(company, eve, leaveOn('2026-01-05', { leaveType }));
  await callAs(ada, 'saveLeaveType', { leaveType, name: 'Exams', isOn: false });
  await move(max, study, 'approved');
  expect((await requestIn(company, study.id)).fields.leaveName).toBe('Study');
  await expect(submit(company, eve, leaveOn('2026-01-06', { leaveType }))).rejects.toThrow(
    'no longer offered',
  );
});

test('People adjusts a balance once and with a reason, but never their own', async () => {
  const { company, max, eve, hal } = await addWithAllowance({}, { hal: { duties: ['people'] } });
  const input = {
    adjustmentId: randomUUID(),
    memberId: eve.id,
    leaveType: 'annual',
    year: THIS_YEAR,
    days: -1.5,
    reason: 'Sold back',
  };
  await expect(callAs(max, 'adjustBalance', input)).rejects.toThrow('this duty');
  await expect(callAs(hal, 'adjustBalance', { ...input, reason: ' ' })).rejects.toThrow(
    'Reason is required',
  );
  await expect(callAs(hal, 'adjustBalance', { ...input, memberId: hal.id })).rejects.toThrow(
    'Someone else must',
  );
  await callAs(hal, 'adjustBalance', input);
  await callAs(hal, 'adjustBalance', input);
  expect(await leftIn(THIS_YEAR, company, eve)).toBe(22.5);
});

test('a leaver’s allowance ends with them', async () => {
  const { company, ada, max, eve } = await addWithAllowance();
  await move(max, await submit(company, eve, days(0, 0, THIS_YEAR)), 'approved');
  expect(await leftIn(NEXT_YEAR, company, eve)).toBe(24);
  const asAdmin = await callerFor(ada);
  await asAdmin('admin.removeMember', { memberId: eve.id });
  await expect.poll(() => leftIn(NEXT_YEAR, company, eve)).toBe(0);
});

test('opening balances are imported as people type them, once, and a bad row holds up no other', async () => {
  const { company, max, eve, joe, hal } = await addWithAllowance(
    {},
    { hal: { duties: ['people'] }, twin: { name: 'Pat Tester' } },
  );
  const rows = [
    'Leave on 1 January;;',
    'Employee;E-mail;Days remaining',
    `;${eve.email.toUpperCase()};12,5`,
    '"tester, joe";;-2 days',
    'Max Tester;;',
    'Hal Tester;;30',
    'Pat Tester;;3',
    'Nobody Known;;3',
    'Ada Tester;;a week',
    'Eve Tester;;9',
  ];
  const sheet = {
    fileName: 'leave.csv',
    base64: Buffer.from(rows.join('\r\n')).toString('base64'),
  };
  const { problems } = await callAs(hal, 'previewBalances', sheet);
  expect(problems.map(({ row, message }) => [row, message.slice(0, 22)])).toEqual([
    [6, 'Someone else must chan'],
    [7, 'This row fits several '],
    [8, 'Nobody in the company '],
    [9, '“a week” is not a numb'],
    [10, 'Row 3 has this balance'],
  ]);

  expect(await callAs(hal, 'importBalances', sheet)).toMatchObject({
    updated: 2,
    skipped: 2,
    toMend: 5,
  });
  expect(await callAs(hal, 'importBalances', sheet)).toMatchObject({ updated: 0 });
  await move(max, await submit(company, eve, days(0, 0, THIS_YEAR)), 'approved');
  expect([await leftIn(THIS_YEAR, company, eve), await leftIn(THIS_YEAR, company, joe)]).toEqual([
    11.5, -2,
  ]);
});

test('balances are imported and recounted by the group, and each keeps its own leave', async () => {
  const { company, ada, max, eve, joe } = await addWithAllowance({}, unsignedStaff(55));
  await move(max, await submit(company, eve, days(0, 1, THIS_YEAR)), 'approved');
  await submit(company, joe, days(0, 1));
  const people = Object.values(company.people).filter(({ id }) => id !== joe.id);
  const lines = people.map(({ email }, index) => `${email}\t${index + 0.5}`);
  const input = { fileName: 'Pasted', text: ['Email\tDays left', ...lines].join('\n') };
  const { schema, run } = balanceImport.apply;
  const call = { input: validate(schema, input), caller: ada, company: company.ref };
  const ids = people.map(({ id }) => id);

  // Each takes about 10, and a few more when a transaction meets a trigger's and runs again.
  expect(await countFetches(() => run(call))).toBeLessThan(30);
  expect(await countFetches(() => recountMembers(company.ref, ids))).toBeLessThan(30);
  expect(await Promise.all(people.map((member) => leftIn(THIS_YEAR, company, member)))).toEqual(
    people.map((member, index) => index + 0.5),
  );
  const ledgers = await fetchRows(company.ref.collection('leaveLedgers'));
  const withLeave = ledgers.filter(({ entries }) => entries.some(({ kind }) => kind === 'taken'));
  expect(withLeave).toMatchObject([{ id: eve.id }]);
});

const dayNearNewYear = fc.nat(24).map((count) => addDays(`${NEXT_YEAR}-12-18`, count));
const anyStep = fc.record({
  does: fc.constantFrom(
    'ask',
    'ask',
    'ask',
    'approved',
    'approved',
    'approved',
    'rejected',
    'withdrawn',
    'cancelled',
    'shorten',
    'holiday',
    'holiday',
  ),
  date: dayNearNewYear,
  number: fc.nat(6),
});

test('after any order of requests, decisions and holidays, a balance equals a fresh count', async () => {
  let approvals = 0;
  async function check(steps) {
    const { company, max, eve } = await addWithAllowance({ allowance: 8 });
    const holidays = new Set();
    const leaveThatIs = async (status) =>
      (await fetchRows(company.ref.collection('requests')))
        .filter((request) => request.kind === 'leave' && request.status === status)
        .sort((a, b) => a.startAt - b.startAt);

    async function take({ does, date, number }) {
      if (does === 'ask')
        return submit(company, eve, leaveOn(date, { endDate: addDays(date, number) }));
      if (does === 'holiday') {
        if (!holidays.delete(date)) holidays.add(date);
        return company.ref.update({ holidays: [...holidays] });
      }
      const fitting = await leaveThatIs(
        ['cancelled', 'shorten'].includes(does) ? 'approved' : 'pending',
      );
      const leave = fitting[number % fitting.length];
      if (!leave) return;
      if (does === 'approved') approvals += 1;
      if (does !== 'shorten') return move(does === 'withdrawn' ? eve : max, leave, does);
      return move(
        max,
        await submit(company, eve, givingBack(leave, leave.fields.endDate)),
        'approved',
      );
    }
    for (const step of steps)
      await take(step).catch(({ message }) =>
        expect(message).toMatch(/overlaps|more than is left|no working day/),
      );

    const taken = (await leaveThatIs('approved'))
      .flatMap(({ fields }) => datesBetween(fields.startDate, fields.endDate))
      .filter((date) => weekdayOf(date) <= 5 && !holidays.has(date));
    const byLedger = async () => {
      const { entries = [] } =
        (await fetchRow(company.ref.collection('leaveLedgers').doc(eve.id))) ?? {};
      const years = [NEXT_YEAR, NEXT_YEAR + 1];
      return Promise.all(
        years.map((year) =>
          entries.some((entry) => entry.year === year) ? leftIn(year, company, eve) : 8,
        ),
      );
    };
    const counted = [NEXT_YEAR, NEXT_YEAR + 1].map(
      (year) => 8 - taken.filter((date) => date.startsWith(year)).length,
    );
    await expect.poll(byLedger).toEqual(counted);
  }

  const anySteps = fc.array(anyStep, { minLength: 20, maxLength: 20 });
  const seed = Number(process.env.PROPERTY_SEED ?? 1);
  await fc.assert(fc.asyncProperty(anySteps, check), { seed, numRuns: 3, endOnFailure: true });
  expect(approvals).toBeGreaterThan(3);
});
