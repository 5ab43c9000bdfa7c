import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { leaveOn, requestOf } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { noticesOf } from '../support/notices.js';
import { addOffice, expectNotices, MONDAY } from '../support/office.js';

const requestIn = (company, id) => fetchRow(company.ref.collection('requests').doc(id));

async function submit(company, member, details) {
  const input = { requestId: randomUUID(), writeId: randomUUID(), ...details };
  await (
    await callerFor(member)
  )('requests.submit', input);
  return requestIn(company, input.requestId);
}

const move = async (member, { id: requestId }, status) =>
  (await callerFor(member))('requests.move', { requestId, status });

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
    days: 0.5,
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
  const expense = (amount) => ({
    kind: 'expense',
    amount,
    fields: { category: 'meals', date: MONDAY },
  });
  for (const [details, cause] of [
    [leaveOn(MONDAY, { startHalf: 'pm', endHalf: 'am' }), 'cannot end before it starts'],
    [leaveOn(MONDAY, { endDate: '2101-01-01' }), 'at most 366 days'],
    [leaveOn('2099-02-30'), 'First day is not valid'],
    [leaveOn('2099-01-04'), 'no working day'],
    [expense(1.005), '2 decimals at most'],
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
  await expect(move(max, begun, 'cancelled')).rejects.toThrow('has not begun');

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

test('the payroll export holds a month’s requests, with only that month’s days', async () => {
  const { company, ada, eve } = await addOffice();
  const spans = [
    leaveOn('2027-01-28', { endDate: '2027-02-02' }),
    leaveOn('2027-02-01'),
    leaveOn('2026-12-31'),
  ];
  await storeAll(spans.map((span) => requestOf(company, { from: eve, ...span })));

  const { base64 } = await (
    await callerFor(ada)
  )('requests.exportMonth', { month: '2027-01-01', format: 'csv' });
  const [, ...lines] = Buffer.from(base64, 'base64').toString().trim().split(/\r?\n/);
  expect(lines).toEqual([
    `Eve Tester,${eve.email},Leave request,annual,2027-01-28,2027-02-02,2,,,pending,Max Tester,`,
  ]);
});
