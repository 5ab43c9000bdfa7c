import { randomUUID } from 'node:crypto';
import { openRowOf } from '@muster/domain/rota/rows';
import { expect, test } from '@playwright/test';
import { EARLY } from '../../dev/data/rota.js';
import { deliveriesTo } from '../../dev/drive/backend.js';
import { fetchRows } from '../../functions/platform/database.js';
import { requestsOf } from '../../functions/requests/records.js';
import { lettersOf } from '../support/depot.js';
import { addDawn, linkSentTo, press, willing } from '../support/frontLine.js';
import { expectNotices } from '../support/office.js';
import { withSettings } from '../support/server.js';
import { repeatFrom } from '../support/tasks.js';

const stepsOf = ({ history }) =>
  history.map(
    ({ event, memberId, problem }) => `${problem ? 'no ' : ''}${event} ${memberId.split('-')[0]}`,
  );

const todayOf = ({ company, today }, ...members) =>
  Promise.all(
    [...members, openRowOf('main')].map((member) => lettersOf(company, member, today, 1)),
  );

test('only the free, rested and willing of the department are asked: by push, text and call, and then the lead is alerted', async () => {
  const dawn = await addDawn(
    {
      kim: willing(),
      tired: willing(),
      busy: willing(),
      clerk: willing({ departmentId: 'office' }),
    },
    { tired: 'L', busy: '-L' },
    { departments: [{ id: 'office', name: 'Office' }] },
  );
  const { company, kim, max, callInSick, fetchCover, after } = dawn;
  await callInSick();
  await callInSick();
  expect(await todayOf(dawn)).toEqual(['E']);
  for (const minutes of [4, 8, 12, 25]) await after(minutes);
  expect(stepsOf(await fetchCover())).toEqual(['reported eve', 'asked kim', 'sms kim', 'call kim']);
  const told = [
    await deliveriesTo(kim.phone),
    await fetchRows(company.ref.collection('shiftOffers')),
  ];
  expect(JSON.stringify(told)).not.toMatch(/\beve\b|sick/i);
  expect(await fetchRows(company.ref.collection('alertUsage'))).toEqual([]);

  await after(61);
  expect(await deliveriesTo(max.phone)).toMatchObject([
    { text: expect.stringContaining('Nobody has agreed to cover') },
  ]);
  await press(await linkSentTo(kim.phone), 'yes');
  expect(await todayOf(dawn, kim)).toEqual(['E', '-']);
  expect(await fetchRows(company.ref.collection('alerts'))).toMatchObject([
    { awaitsConfirmation: false },
  ]);
});

test('two yeses at once give one shift, whose checklist goes with it, and the others are told', async () => {
  const dawn = await addDawn({ joe: willing(), kim: willing(), lou: willing() });
  const { company, max, joe, kim, lou, today, as, callInSick, fetchCover, after } = dawn;
  await repeatFrom(today, max);
  await callInSick();
  const yes = { coverId: (await fetchCover()).id, isYes: true };
  const outcomes = await Promise.allSettled(
    [joe, kim].map((member) => as(member, 'cover.answerOffer', yes)),
  );
  const [winner, loser] = outcomes[0].status === 'fulfilled' ? [joe, kim] : [kim, joe];
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('has been taken'),
  ]);
  expect(await todayOf(dawn, winner, loser)).toEqual(['E', '-', '-']);
  await expectNotices(company, lou).toContain('The shift that you were offered has gone');

  await after(1);
  expect(await fetchRows(company.ref.collection('tasks'))).toMatchObject([
    { status: 'open', assigneeIds: [winner.id] },
  ]);
});

test('someone without the app is told that their offer has gone', async () => {
  const { joe, kim, today, as, callInSick } = await addDawn({ kim: willing({ userId: null }) });
  await callInSick();
  await as(joe, 'rota.takeShift', { date: today, slot: EARLY });
  const page = await (await fetch(await linkSentTo(kim.email))).text();
  expect(page).toContain('This shift has been taken');
  expect(page).not.toContain('Can you cover');
  expect(page.match(/<path d="M/g), 'an icon on top, and one in each row').toHaveLength(4);
});

test('a lead who approves cover holds each yes, also one from the open shifts', async () => {
  const dawn = await addDawn({ kim: willing() });
  const { max, joe, kim, today, as, callInSick, fetchCover } = dawn;
  await as(max, 'cover.saveWishes', { approvesCover: true });
  await callInSick();
  const coverId = (await fetchCover()).id;
  const takeAsJoe = () => as(joe, 'rota.takeShift', { date: today, slot: EARLY });
  await as(kim, 'cover.answerOffer', { coverId, isYes: true });
  await expect(takeAsJoe()).rejects.toThrow('has been taken');
  await expect(
    as(kim, 'cover.decide', { coverId, takerId: kim.id, isApproved: true }),
  ).rejects.toThrow('Only its lead');

  await as(max, 'cover.decide', { coverId, takerId: kim.id, isApproved: false });
  expect(await takeAsJoe()).toEqual({ isWaiting: true });
  expect(await todayOf(dawn, joe, kim)).toEqual(['-', '-', 'E']);
  await as(max, 'cover.decide', { coverId, takerId: joe.id, isApproved: true });
  expect(await todayOf(dawn, joe, kim)).toEqual(['E', '-', '-']);
});

test('three are asked at a time, and texts stop at the cap for offers', async () => {
  const { callInSick, fetchCover, after } = await addDawn({
    joe: willing(),
    kim: willing(),
    lou: willing(),
    ned: willing(),
  });
  await callInSick();
  await withSettings({ OFFER_ALLOWANCE: '2' }, async () => {
    for (const minutes of [4, 8, 12]) await after(minutes);
  });
  const events = stepsOf(await fetchCover()).map((step) => step.replace(/ \w+$/, ''));
  expect([events.slice(1, 4), events.slice(4, -1).sort(), events.at(-1)]).toEqual([
    Array(3).fill('asked'),
    ['mail', 'no call', 'no call', 'no call', 'no sms', 'sms', 'sms'],
    'asked',
  ]);
});

for (const [name, stop, left] of [
  ['the lead takes over', ({ id }) => ['cover.takeOver', { coverId: id }], 'E'],
  [
    'the sick leave is cancelled',
    ({ requestId }) => ['requests.move', { requestId, status: 'cancelled' }],
    '-',
  ],
]) {
  test(`nobody is asked or alerted once ${name}`, async () => {
    const dawn = await addDawn({ kim: willing() });
    const { max, kim, as, callInSick, fetchCover, after } = dawn;
    await callInSick();
    const cover = await fetchCover();
    await as(max, ...stop(cover));
    await after(61);
    expect([
      await deliveriesTo(kim.phone),
      await deliveriesTo(max.phone),
      await todayOf(dawn),
    ]).toEqual([[], [], [left]]);
    await expect(as(kim, 'cover.answerOffer', { coverId: cover.id, isYes: true })).rejects.toThrow(
      'no longer open',
    );
  });
}

test('the alert goes to the next in line once the lead has left', async () => {
  const { company, ada, max, callInSick, fetchCover, after } = await addDawn({ kim: willing() });
  await callInSick();
  await company.ref.collection('members').doc(max.id).update({ active: false });
  await after(61);
  expect(await fetchRows(company.ref.collection('alerts'))).toMatchObject([
    { recipientId: ada.id },
  ]);
  expect((await fetchCover()).leadId).toBe(ada.id);
});

test('a cancelled sick call takes no more yeses, and a new one counts, but covers no shift twice', async () => {
  const dawn = await addDawn({ kim: willing() });
  const { company, max, kim, today, as, callInSick } = dawn;
  const take = () => as(kim, 'rota.takeShift', { date: today, slot: EARLY });
  async function cancel() {
    const [{ clientId }] = await fetchRows(company.ref.collection('sickCalls'));
    await as(max, 'requests.move', { requestId: clientId, status: 'cancelled' });
  }

  await callInSick();
  await cancel();
  await expect(take()).rejects.toThrow('no longer open');
  expect(await fetchRows(company.ref.collection('sickCalls'))).toMatchObject([
    { isCancelled: true },
  ]);

  await callInSick();
  await take();
  await cancel();
  await callInSick();
  const leaves = await fetchRows(requestsOf(company.ref));
  expect(leaves.map(({ status }) => status).sort()).toEqual(['approved', 'cancelled', 'cancelled']);
  expect(await todayOf(dawn, kim)).toEqual(['E', '-']);
});

test('someone who takes one of two like shifts is not left with the offer of the other', async () => {
  const dawn = await addDawn({ kim: willing() }, { joe: '-E' });
  const { company, joe, kim, today, as, callInSick } = dawn;
  const fetchOffers = () => fetchRows(company.ref.collection('shiftOffers'));
  await callInSick();
  await as(joe, 'cover.callInSick', { date: today, writeId: randomUUID() });
  for (const { coverId } of await fetchOffers())
    await as(kim, 'cover.answerOffer', { coverId, isYes: true });
  expect(await fetchOffers()).toMatchObject([{ status: 'taken' }, { status: 'declined' }]);
  expect(await todayOf(dawn, kim)).toEqual(['E', 'E']);
});
