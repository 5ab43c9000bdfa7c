import { DAY } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { claimFor, leaveOn, routeThrough } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice, expectNotices, MONDAY } from '../support/office.js';
import { callAs, move, requestIn, submit } from '../support/requests.js';
import { grantLeave, midWorkday } from '../support/workday.js';

const FAY = { fay: { duties: ['finance'], manager: 'pat' } };

const claim = (amount) => claimFor({ amount, date: '2026-01-05' });

async function addRouted(steps, others = FAY, fields = {}) {
  const office = await addOffice(others, {
    ...fields,
    approvalRoutes: { expense: routeThrough(steps) },
  });
  const { company } = office;
  const keyOf = (id) => Object.keys(company.people).find((key) => company.people[key].id === id);
  const waitsFor = async ({ id }) => keyOf((await requestIn(company, id)).approverId);

  /** Has each approver approve in turn, and resolves to who was asked. */
  async function walk(member, details) {
    const asked = [];
    let request = await submit(company, member, details);
    while (request.status === 'pending') {
      asked.push(keyOf(request.approverId));
      await move(office[asked.at(-1)], request, 'approved');
      request = await requestIn(company, request.id);
    }
    return asked;
  }
  return { ...office, walk, waitsFor };
}

test('a step is asked only above its amount or days, and always for another currency', async () => {
  const { ada, eve, walk } = await addRouted(['manager', { who: 'finance', aboveAmount: 500 }]);
  expect(await walk(eve, claim(500))).toEqual(['max']);
  expect(await walk(eve, claim(500.01))).toEqual(['max', 'fay']);
  expect(await walk(eve, { ...claim(400), currency: 'KWD' })).toEqual(['max', 'fay']);

  await callAs(ada, 'saveRoute', { key: 'leave', steps: [{ who: 'nextManager', aboveDays: 2 }] });
  expect(await walk(eve, leaveOn('2099-01-09', { endDate: '2099-01-12' }))).toEqual(['max']);
  expect(await walk(eve, leaveOn(MONDAY, { endDate: '2099-01-07' }))).toEqual(['ada']);
  await expect(
    callAs(eve, 'saveRoute', { key: 'leave', steps: [{ who: 'manager' }] }),
  ).rejects.toThrow('Only admins');
});

for (const [title, others, requester, asked] of [
  [
    'the requester holds Finance: another holder',
    { ...FAY, gus: { duties: ['finance'] } },
    'fay',
    ['pat', 'gus'],
  ],
  ['the requester alone holds Finance: an admin', FAY, 'fay', ['pat', 'ada']],
  ['nobody holds Finance: an admin', {}, 'eve', ['max', 'ada']],
  [
    'one person is both steps: asked once',
    { max: { role: 'manager', manager: 'ada', duties: ['finance'] } },
    'eve',
    ['max'],
  ],
]) {
  test(`manager and then Finance, where ${title}`, async () => {
    const office = await addRouted(['manager', 'finance'], others);
    expect(await office.walk(office[requester], claim(20))).toEqual(asked);
  });
}

test('a request keeps its route, a later approver cannot decide early, and a repeat approves no next step', async () => {
  const { company, ada, max, eve, fay, joe, waitsFor } = await addRouted(['manager']);
  await callAs(ada, 'saveRoute', {
    key: 'expense',
    ...routeThrough(['manager', 'finance'], [joe]),
  });
  const request = await submit(company, eve, claim(20));
  await callAs(ada, 'saveRoute', { key: 'expense', ...routeThrough(['manager']) });

  await expect(move(fay, request, 'approved')).rejects.toThrow('not yours to decide');
  await move(max, request, 'approved');
  await move(max, request, 'approved');
  expect([(await requestIn(company, request.id)).status, await waitsFor(request)]).toEqual([
    'pending',
    'fay',
  ]);
  await move(fay, request, 'approved');
  await expectNotices(company, joe).toEqual(['A request by Eve Tester was approved']);
  await expectNotices(company, eve).toEqual(['Fay Tester approved your request']);
});

test('a returned request is changed and starts afresh, and what was seen before cannot be approved', async () => {
  const { company, max, eve, joe, fay, waitsFor } = await addRouted(['manager', 'finance']);
  const request = await submit(company, eve, claim(20));
  await move(max, request, 'approved');
  await expect(move(fay, request, 'returned')).rejects.toThrow('Say what should be changed.');
  await move(fay, request, 'returned', { comment: 'Add the tip' });

  const changed = { ...claim(900), requestId: request.id };
  await expect(submit(company, joe, changed)).rejects.toThrow('already sent');
  const { history, amount, involved } = await submit(company, eve, changed);
  expect([amount, await waitsFor(request), involved]).toEqual([
    900,
    'max',
    { [max.id]: true, [fay.id]: true },
  ]);
  expect(history.map(({ event }) => event)).toEqual(['created', 'approved', 'returned', 'resent']);
  await expect(move(max, request, 'approved', { seenId: request.clientId })).rejects.toThrow(
    'changed since you looked',
  );
});

test('a step is passed on, but never to the requester or to someone who has approved', async () => {
  const { company, max, eve, joe, fay, waitsFor } = await addRouted(['manager', 'finance']);
  const request = await submit(company, eve, claim(20));
  const pass = (from, to) => callAs(from, 'passOn', { requestId: request.id, toId: to.id });
  await expect(pass(max, eve)).rejects.toThrow('Nobody decides their own');
  await expect(pass(joe, fay)).rejects.toThrow('not yours to decide');
  await pass(max, joe);
  await pass(max, joe);
  await move(joe, request, 'approved');
  expect(await waitsFor(request)).toBe('fay');
  await expect(pass(fay, joe)).rejects.toThrow('Joe Tester has approved it already.');
});

test('cover holds at a later step, and leave never lets one person stand for two', async () => {
  const { fields, today } = midWorkday();
  const { company, pat, max, eve, fay, walk, waitsFor, ada } = await addRouted(
    ['manager', 'finance'],
    FAY,
    fields,
  );
  await grantLeave(pat, fay, today, { deputyId: max.id });
  expect(await walk(pat, claim(20))).toEqual(['ada', 'max']);
  expect(await walk(eve, claim(20))).toEqual(['max', 'ada']);

  const request = await submit(company, max, claim(20));
  await move(ada, request, 'approved');
  expect(await waitsFor(request)).toBe('fay');
});

test('Finance, covering for a manager on leave, leaves its own step to someone else', async () => {
  const { fields, today } = midWorkday();
  const { ada, max, eve, fay, walk } = await addRouted(['manager', 'finance'], FAY, fields);
  await grantLeave(ada, max, today, { deputyId: fay.id });
  expect(await walk(eve, claim(2400))).toEqual(['fay', 'ada']);
});

test('a later step follows its duty to another holder, and a named person to their heir', async () => {
  const { company, ada, max, pat, eve, joe, fay, waitsFor } = await addRouted(['manager']);
  await callAs(ada, 'saveRoute', {
    key: 'expense',
    ...routeThrough(['manager', 'people', { who: 'person', memberId: fay.id }]),
  });
  const request = await submit(company, eve, claim(20));
  await move(max, request, 'approved');
  expect(await waitsFor(request)).toBe('ada');

  await company.ref
    .collection('members')
    .doc(joe.id)
    .update({ duties: ['people'] });
  await expect.poll(() => waitsFor(request)).toBe('joe');
  await (
    await callerFor(ada)
  )('admin.removeMember', { memberId: fay.id, approvals: pat.id });
  await move(joe, request, 'approved');
  expect(await waitsFor(request)).toBe('pat');
});

test('a waiting request is chased every second day, three times, and a decided one never', async () => {
  const { company, max, eve, joe } = await addRouted(['manager']);
  await submit(company, eve, claim(20));
  await move(max, await submit(company, joe, claim(20)), 'rejected');
  for (const days of [1, 3, 6, 9, 12]) await runJobsOf(company, Date.now() + days * DAY);
  await expectNotices(company, max).toHaveLength(5);
  await expectNotices(company, max).not.toContain('Joe Tester is still waiting for your approval');
});

test('several are approved at once, and one that was withdrawn meanwhile holds up no other', async () => {
  const { company, max, eve } = await addRouted(['manager']);
  const requests = [await submit(company, eve, claim(1)), await submit(company, eve, claim(2))];
  await move(eve, requests[0], 'withdrawn');
  expect(
    await callAs(max, 'approveMany', { requests: requests.map(({ id }) => ({ requestId: id })) }),
  ).toEqual({
    refusals: [{ requestId: requests[0].id, reason: 'This request was already withdrawn.' }],
  });
  expect((await requestIn(company, requests[1].id)).status).toBe('approved');
});
