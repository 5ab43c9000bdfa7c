import { randomUUID } from 'node:crypto';
import { LIMITS } from '@muster/domain/limits';
import { DAY, HOUR } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { callerFor } from '../../dev/drive/backend.js';
import { chaseOf } from '../../functions/attendance/chaseAtWork.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice } from '../support/office.js';
import { linesOf } from '../support/requests.js';
import { grantLeave, midWorkday } from '../support/workday.js';

const IN_YARD = { manager: 'max', departmentId: 'yard' };

async function addNotice(fields, authorKey = 'ada', settings) {
  const { fields: workday, inDays } = midWorkday();
  const office = await addOffice(
    { eve: IN_YARD, joe: IN_YARD },
    { ...workday, ...settings, departments: [{ id: 'yard', name: 'Yard' }] },
  );
  const { company } = office;
  const announcementId = randomUUID();
  const as = async (member, name, input) =>
    (await callerFor(member))(`announcements.${name}`, { announcementId, ...input });
  const save = (input, member = office[authorKey]) =>
    as(member, 'save', { writeId: randomUUID(), ...input });
  await save({
    title: 'Exits',
    body: 'Use the north door',
    chosen: ['department:yard'],
    ...fields,
  });

  const ref = company.ref.collection('announcements').doc(announcementId);
  const toldSoFar = async () =>
    (await fetchRows(company.ref.collection('broadcasts').orderBy('createdAt')))
      .filter(({ kind }) => kind === 'announcements')
      .map(({ memberIds }) =>
        memberIds
          .map((id) => id.split('-')[0])
          .sort()
          .join(),
      );
  const foundBy = async (member) =>
    (await (await callerFor(member))('announcements.find', { term: 'door', limit: 20 })).length;
  return { ...office, inDays, as, save, ref, toldSoFar, foundBy };
}

test('a scheduled announcement is open to its audience alone, from its time to its last day', async () => {
  const { inDays } = midWorkday();
  const { company, ada, eve, pat, as, toldSoFar, foundBy } = await addNotice({
    publishAt: Date.now() + HOUR,
    lastDate: inDays(1),
  });
  expect([await foundBy(eve), await toldSoFar()]).toEqual([0, []]);
  await runJobsOf(company, Date.now() + 2 * HOUR);
  expect([await foundBy(eve), await foundBy(pat), await toldSoFar()]).toEqual([1, 0, ['eve,joe']]);
  await expect(as(pat, 'markRead')).rejects.toThrow('not for you');

  await as(eve, 'markRead');
  await expect(as(eve, 'remind')).rejects.toThrow('Only its author or an admin');
  await as(ada, 'remind');
  await expect(as(ada, 'remind')).rejects.toThrow(/last reminded \d+ seconds? ago/);
  expect(await toldSoFar()).toEqual(['eve,joe', 'joe']);
  await runJobsOf(company, Date.now() + 2 * DAY);
  expect([await foundBy(eve), await foundBy(ada)]).toEqual([0, 1]);
});

test('a manager announces only once allowed, and only to the people under them', async () => {
  await expect(addNotice({}, 'max')).rejects.toThrow('Only admins can publish');
  const { pat, save, toldSoFar, foundBy } = await addNotice({ chosen: ['everyone'] }, 'max', {
    managersAnnounce: true,
  });
  expect([await toldSoFar(), await foundBy(pat)]).toEqual([['eve,joe'], 0]);
  await expect(save({ title: 'Mine', seen: {} }, pat)).rejects.toThrow(
    'Only its author or an admin',
  );
});

test('those who have not confirmed are chased once a day, and only while at work', async () => {
  const { company, max, eve, joe, inDays, as, toldSoFar } = await addNotice({ mustConfirm: true });
  await grantLeave(max, joe, inDays(1));
  for (const hours of [2, 20.5, 24, 26]) await runJobsOf(company, Date.now() + hours * HOUR);
  expect(await toldSoFar()).toEqual(['eve,joe', 'eve']);
  await as(eve, 'confirm', { version: 1 });
  await runJobsOf(company, Date.now() + 2 * DAY);
  expect(await toldSoFar()).toEqual(['eve,joe', 'eve', 'joe']);
});

test('after a change the author chooses whether to ask again, and the record says who confirmed which version', async () => {
  const { ada, eve, joe, as, save, toldSoFar } = await addNotice({ mustConfirm: true });
  await as(eve, 'confirm', { version: 1 });
  await expect(as(joe, 'confirm', { version: 2 })).rejects.toThrow('not for you');
  await save({ body: 'Use the north door.', seen: {} });
  expect(await toldSoFar()).toHaveLength(1);
  await save({ body: 'Use the south door.', asksAgain: true, seen: {} });
  expect(await toldSoFar()).toEqual(['eve,joe', 'eve,joe']);

  await as(eve, 'confirm', { version: 3 });
  await as(joe, 'confirm', { version: 1 });
  const [, ...lines] = linesOf(await as(ada, 'exportReaders', { format: 'csv' }));
  expect(lines.map((line) => [line.slice(0, 3), ...line.split(',').slice(8)])).toEqual([
    ['Eve', '1', '"Exits\nUse the north door"'],
    ['Eve', '3', '"Exits\nUse the south door."'],
    ['Joe', '1', ''],
  ]);
});

test('a notice that must be confirmed reaches someone who joins its audience later, apart from the first total', async () => {
  const { company, ada, pat, eve, joe, ref, toldSoFar } = await addNotice({ mustConfirm: true });
  await (
    await callerFor(ada)
  )('admin.moveMembers', { memberIds: [pat.id], departmentId: 'yard' });
  await runJobsOf(company);
  expect(await toldSoFar()).toEqual(['eve,joe', 'pat']);
  expect(await fetchRow(ref.collection('rolls').doc('all'))).toMatchObject({
    askedIds: [eve.id, joe.id],
    laterIds: [pat.id],
  });
});

test('narrowing the audience takes those left out off the total, but keeps a confirmation', async () => {
  const { max, eve, joe, as, save, ref } = await addNotice({
    mustConfirm: true,
    chosen: ['everyone'],
  });
  await as(max, 'confirm', { version: 1 });
  await save({ chosen: ['department:yard'], seen: {} });
  const { askedIds } = await fetchRow(ref.collection('rolls').doc('all'));
  expect(askedIds.toSorted()).toEqual([eve.id, joe.id, max.id]);
});

test('a notice that has ended and gets a later last day is chased again', async () => {
  const { company, inDays, save, toldSoFar } = await addNotice({
    mustConfirm: true,
    lastDate: midWorkday().today,
  });
  for (const hours of [18, 24]) await runJobsOf(company, Date.now() + hours * HOUR);
  await save({ lastDate: inDays(5), seen: {} });
  expect(await toldSoFar()).toEqual([]);
  await runJobsOf(company, Date.now() + 2 * DAY);
  expect(await toldSoFar()).toEqual(['eve,joe']);
});

test('the roll of the largest company fits in a document', () => {
  const ids = Array.from({ length: LIMITS.companyMembers }, () => randomUUID());
  const chase = chaseOf([], { reachedIds: ids, askIds: ids }, Date.now());
  expect(JSON.stringify({ askedIds: ids, chase }).length).toBeLessThan(2 ** 20);
});
