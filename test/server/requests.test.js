import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { claimFor, leaveOn, requestOf } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRows } from '../../functions/platform/database.js';
import { noticesOf } from '../support/notices.js';
import { addOffice, expectNotices, MONDAY } from '../support/office.js';
import { move, requestIn, submit } from '../support/requests.js';

test('a morning and an afternoon fit in one day, a third half does not, and a repeat adds nothing', async () => {
  const { company, eve, max } = await addOffice();
  const details = {
    ...leaveOn(MONDAY, { endHalf: 'am', leaveType: 'sick' }),
    requestId: randomUUID(),
    writeId: randomUUID(),
  };
  const morning = await submit(company, eve, details);
  expect(morning).toMatchObject({
    approverId: max.id,
    status: 'pending',
    startAt: Date.parse(`${MONDAY}T05:00Z`),
  });
  await submit(company, eve, details);
  await submit(company, eve, leaveOn(MONDAY, { startHalf: 'pm' }));

  const third = leaveOn(MONDAY, { endHalf: 'am' });
  await expect(submit(company, eve, third)).rejects.toThrow(
    'This overlaps your pending leave of 5 Jan 2099, until midday.',
  );
  expect(await fetchRows(company.ref.collection('requests'))).toHaveLength(2);
  await expectNotices(company, max).toHaveLength(2);
  expect(JSON.stringify(await noticesOf(company, max))).not.toMatch(/sick/i);

  await move(eve, morning, 'withdrawn');
  expect(await submit(company, eve, third)).toMatchObject({ status: 'pending' });
});

test('bad dates and amounts are refused with their cause', async () => {
  const { company, eve } = await addOffice();
  const expense = (amount) => claimFor({ amount, date: MONDAY });
  for (const [details, cause] of [
    [leaveOn(MONDAY, { startHalf: 'pm', endHalf: 'am' }), 'cannot end before it starts'],
    [leaveOn(MONDAY, { endDate: '2101-01-01' }), 'at most 366 days'],
    [leaveOn('2099-02-30'), 'First day is not valid'],
    [leaveOn('2099-01-04'), 'no working day'],
    [expense(1.005), '2 decimals at most'],
    [expense(5), 'still to come'],
    [{ ...expense(1000.55), currency: 'JPY' }, 'in JPY has no decimals'],
    [{ ...expense(5), currency: 'UDS' }, 'no currency’s code'],
    [leaveOn(MONDAY, { deputyId: 'nobody' }), 'no longer in the company'],
    [expense(0), 'greater than 0'],
    [expense(undefined), 'Amount is required'],
  ]) {
    await expect(submit(company, eve, details)).rejects.toThrow(cause);
  }
});

test('nobody decides a request that is not theirs, and of approve and withdraw at once one wins', async () => {
  const { company, ada, max, pat, eve, joe } = await addOffice();
  const request = await submit(company, eve, leaveOn(MONDAY));
  for (const other of [eve, joe, pat, ada])
    await expect(move(other, request, 'approved')).rejects.toThrow('not yours to decide');
  await expect(move(max, request, 'withdrawn')).rejects.toThrow('Only its requester');

  const outcomes = await Promise.allSettled([
    move(max, request, 'approved'),
    move(eve, request, 'withdrawn'),
  ]);
  const { status, history } = await requestIn(company, request.id);
  expect(history).toHaveLength(2);
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    `This request was already ${status}.`,
  ]);
});

test('approved leave can be cancelled by its approver only until it begins', async () => {
  const { company, max, eve } = await addOffice();
  const [ahead, begun] = [
    await submit(company, eve, leaveOn(MONDAY)),
    await submit(company, eve, leaveOn('2026-01-05')),
  ];
  for (const request of [ahead, ahead, begun]) await move(max, request, 'approved');
  await expect(move(eve, ahead, 'withdrawn')).rejects.toThrow('already approved');
  await expect(move(max, begun, 'cancelled')).rejects.toThrow('has begun');

  await move(max, ahead, 'cancelled');
  const { history } = await requestIn(company, ahead.id);
  expect(history.map(({ event }) => event)).toEqual(['created', 'approved', 'cancelled']);
});

test('pending requests follow a new manager, and leave a lone admin once there is a second', async () => {
  const { company, ada, pat, eve } = await addOffice();
  const [ofAdmin, ofEve] = [
    await submit(company, ada, leaveOn(MONDAY)),
    await submit(company, eve, leaveOn(MONDAY)),
  ];
  expect(ofAdmin).toMatchObject({ approverId: ada.id, isOwnApprover: true });

  await company.ref.collection('members').doc(eve.id).update({ managerId: pat.id });
  await company.ref.collection('members').doc(pat.id).update({ role: 'admin' });
  for (const { id } of [ofAdmin, ofEve]) {
    await expect
      .poll(() => requestIn(company, id))
      .toMatchObject({ approverId: pat.id, isOwnApprover: false });
  }
  expect(await submit(company, ada, leaveOn('2099-01-06'))).toMatchObject({ approverId: pat.id });
});

test('leave that has begun is shortened or cancelled by request, and only by its own member', async () => {
  const { company, max, eve, joe } = await addOffice();
  const leave = await submit(company, eve, leaveOn('2026-01-05', { endDate: '2026-01-09' }));
  await move(max, leave, 'approved');
  const giveBack = (member, first, last) =>
    submit(company, member, {
      kind: 'shorterLeave',
      fields: {
        absenceId: leave.id,
        startDate: `2026-01-0${first}`,
        startHalf: 'am',
        endDate: `2026-01-0${last}`,
        endHalf: 'pm',
      },
    });
  const shownAway = async () =>
    (await fetchRows(company.ref.collection('away'))).flatMap(({ people }) => people[eve.id]);

  await expect(giveBack(joe, 7, 9)).rejects.toThrow('no such leave');
  await expect(giveBack(eve, 7, 7)).rejects.toThrow('the first days or the last');
  const [first, second] = [await giveBack(eve, 7, 9), await giveBack(eve, 8, 9)];
  expect(await shownAway()).toHaveLength(5);

  await move(max, first, 'approved');
  expect(await requestIn(company, leave.id)).toMatchObject({
    status: 'approved',
    fields: { endDate: '2026-01-06' },
    endAt: Date.parse('2026-01-07T05:00Z'),
  });
  expect(await shownAway()).toEqual(Array(2).fill('leave 2026-01-05 am 2026-01-06 pm'));
  await expect(move(max, second, 'approved')).rejects.toThrow('Only days within 5 Jan to 6 Jan');

  await move(max, await giveBack(eve, 5, 6), 'approved');
  expect([(await requestIn(company, leave.id)).status, await shownAway()]).toEqual([
    'cancelled',
    [],
  ]);
});

test('the payroll export has only a month’s own days, and a trip’s estimate once, apart from claims', async () => {
  const { company, ada, eve } = await addOffice({}, { holidays: ['2027-02-01'] });
  const span = { startDate: '2027-01-28', endDate: '2027-02-02' };
  const requests = [
    leaveOn(span.startDate, span),
    leaveOn('2026-12-31'),
    { kind: 'trip', amount: 900, fields: { ...span, destination: 'Albany', purpose: 'A fair' } },
  ];
  await storeAll(requests.map((request) => requestOf(company, { from: eve, ...request })));
  const call = await callerFor(ada);
  async function linesOf(month) {
    const { base64 } = await call('requests.exportMonth', { month, format: 'csv' });
    return String(Buffer.from(base64, 'base64'))
      .match(/(?<=acme\.test,).*/g)
      .sort();
  }

  expect(await linesOf('2027-01-01')).toEqual([
    'Business trip,Albany,2027-01-28,2027-02-02,2,,USD,pending,Max Tester,,900,,,',
    'Leave request,annual,2027-01-28,2027-02-02,2,,,pending,Max Tester,,,,yes,',
  ]);
  expect(await linesOf('2027-02-01')).toEqual([
    'Business trip,Albany,2027-01-28,2027-02-02,1,,,pending,Max Tester,,,,,',
    'Leave request,annual,2027-01-28,2027-02-02,1,,,pending,Max Tester,,,,yes,',
  ]);
});

test('a claim keeps the currency that it was typed in, if the company’s has changed since', async () => {
  const { company, eve } = await addOffice({}, { currency: 'EUR' });
  const claim = { ...claimFor({ amount: 50, date: '2026-01-05' }), currency: 'USD' };
  expect(await submit(company, eve, claim)).toMatchObject(claim);
});

test('a trip gives back its first days, keeps its estimate, and is not shortened as leave', async () => {
  const { company, max, eve } = await addOffice();
  const fields = {
    startDate: '2026-01-05',
    endDate: '2026-01-08',
    destination: 'Albany',
    purpose: 'A fair',
  };
  const trip = await submit(company, eve, { kind: 'trip', amount: 900, currency: 'USD', fields });
  await move(max, trip, 'approved');
  const days = {
    absenceId: trip.id,
    startDate: '2026-01-05',
    startHalf: 'am',
    endDate: '2026-01-06',
    endHalf: 'pm',
  };

  await expect(submit(company, eve, { kind: 'shorterLeave', fields: days })).rejects.toThrow(
    'no such leave',
  );
  await move(max, await submit(company, eve, { kind: 'shorterTrip', fields: days }), 'approved');
  expect(await requestIn(company, trip.id)).toMatchObject({
    status: 'approved',
    amount: 900,
    fields: { ...fields, startDate: '2026-01-07' },
  });
  const away = await fetchRows(company.ref.collection('away'));
  expect(away.filter(({ people }) => people[eve.id].length > 0).map(({ id }) => id)).toEqual([
    '2026-01-07',
    '2026-01-08',
  ]);
});
