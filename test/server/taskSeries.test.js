import { expect, test } from '@playwright/test';
import { workplaceWith } from '../../dev/data/attendance.js';
import { pointsOf } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { issueTasks } from '../../functions/tasks/occurrences.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice } from '../support/office.js';
import { linesOf } from '../support/requests.js';
import { repeatFrom, writeAs } from '../support/tasks.js';
import { grantLeave } from '../support/workday.js';

const EVERY_DAY = { workdays: [1, 2, 3, 4, 5, 6, 7] };

const tasksIn = (company) => fetchRows(company.ref.collection('tasks').orderBy('dueAt'));

const summaryOf = async (company) =>
  (await tasksIn(company)).map(({ dueAt, assigneeIds }) =>
    [
      new Date(dueAt).toISOString().slice(5, 16),
      ...assigneeIds.map((id) => id.split('-')[0]).sort(),
    ].join(' '),
  );

test('a daily task keeps 06:30 across a change of clocks, and comes once if its job runs twice or a day late', async () => {
  const { company, max } = await addOffice({}, EVERY_DAY);
  const seriesId = await repeatFrom('2099-03-07', max);
  const now = Date.parse('2099-03-07T05:00Z');
  await Promise.all([1, 2].map(() => issueTasks({ companyId: company.id, seriesId, now })));
  await runJobsOf(company, Date.parse('2099-03-09T04:30Z'));
  expect(await summaryOf(company)).toEqual([
    '03-07T11:30 eve joe',
    '03-08T10:30 eve joe',
    '03-09T10:30 eve joe',
  ]);
});

test('each workplace has it by its own clock, and a night shift has the one that falls within it', async () => {
  const workplaces = {
    tokyo: workplaceWith({ timeZone: 'Asia/Tokyo' }),
    nights: workplaceWith({ workStart: '22:00', workEnd: '07:00' }),
  };
  const { company, max } = await addOffice(
    {
      joe: { manager: 'max', workplaceId: 'tokyo' },
      kim: { manager: 'max', workplaceId: 'nights' },
    },
    { workplaces },
  );
  await repeatFrom('2099-01-04', max);
  for (const day of ['05', '06']) await runJobsOf(company, Date.parse(`2099-01-${day}T06:00Z`));
  expect(await summaryOf(company)).toEqual([
    '01-04T21:30 joe',
    '01-05T11:30 eve',
    '01-05T21:30 joe',
    '01-06T11:30 eve kim',
  ]);
});

test('someone on leave gets none and has missed none, also if the leave comes after midnight', async () => {
  const { company, max, eve, joe } = await addOffice({ kim: { manager: 'max' } }, EVERY_DAY);
  const seriesId = await repeatFrom('2099-01-05', max);
  await grantLeave(max, joe, '2099-01-06');
  await runJobsOf(company, Date.parse('2099-01-05T05:00Z'));
  await grantLeave(max, eve, '2099-01-05');
  for (const time of ['05T10:30', '06T05:00'])
    await runJobsOf(company, Date.parse(`2099-01-${time}Z`));
  expect(await summaryOf(company)).toEqual(['01-05T11:30 joe kim', '01-06T11:30 eve kim']);

  const [first] = await tasksIn(company);
  expect(first).toMatchObject({ status: 'cancelled', hasLapsed: true });
  await writeAs(joe, 'setStatus', { taskId: first.id, status: 'done' });
  const exportAs = async (member) =>
    (await callerFor(member))('tasks.exportMonth', {
      seriesId,
      month: '2099-01-01',
      format: 'csv',
    });
  expect(
    linesOf(await exportAs(max))
      .slice(1)
      .map((line) => line.split(',').slice(0, 4).join()),
  ).toEqual([
    'Eve Tester,,2099-01-06,open',
    'Joe Tester,,2099-01-05,done',
    'Kim Tester,,2099-01-05,open',
    'Kim Tester,,2099-01-06,open',
  ]);
  await expect(exportAs(eve)).rejects.toThrow('not yours');
});

test('a series reaches only its creator’s people, and gives nothing once it is stopped or handed over', async () => {
  const { company, ada, max, pat } = await addOffice({}, EVERY_DAY);
  await expect(repeatFrom('2099-01-05', pat)).rejects.toThrow(
    'None of these people reports to you.',
  );
  const [stoppedId, passedId] = [
    await repeatFrom('2099-01-05', max),
    await repeatFrom('2099-01-05', max),
  ];
  await expect(
    writeAs(ada, 'saveSeries', { seriesId: stoppedId, isOn: false, seen: {} }),
  ).rejects.toThrow('Only its creator');
  await writeAs(max, 'saveSeries', { seriesId: stoppedId, isOn: false, seen: {} });
  await (
    await callerFor(ada)
  )('admin.removeMember', { memberId: max.id });
  await expect
    .poll(() => fetchRow(company.ref.collection('taskSeries').doc(passedId)))
    .toMatchObject({ creatorId: ada.id, isOn: false });
  await runJobsOf(company, Date.parse('2099-01-05T05:00Z'));
  expect(await tasksIn(company)).toEqual([]);
});

test('a change of audience after the due time neither makes up a miss nor wipes one out', async () => {
  const { company, max, eve, joe } = await addOffice({}, EVERY_DAY);
  const only = ({ id }) => ({ audience: [`member:${id}`] });
  await grantLeave(max, joe, '2099-01-05');
  const swaps = [
    [await repeatFrom('2099-01-05', max, only(eve)), only(joe)],
    [await repeatFrom('2099-01-05', max, { ...only(joe), dueTime: '07:00' }), only(eve)],
  ];
  for (const [seriesId, change] of swaps) {
    const runAt = (time) =>
      issueTasks({ companyId: company.id, seriesId, now: Date.parse(`2099-01-05T${time}Z`) });
    for (const time of ['05:00', '12:00']) await runAt(time);
    await company.ref.collection('taskSeries').doc(seriesId).update(change);
    await runAt('15:00');
  }
  expect(await summaryOf(company)).toEqual(['01-05T11:30 eve']);
});

test('the export keeps an answer whose point was later taken off that day’s task', async () => {
  const { company, max, eve } = await addOffice({}, EVERY_DAY);
  const seriesId = await repeatFrom('2099-01-05', max, {
    checklist: pointsOf({ Meter: 'number' }),
  });
  await runJobsOf(company, Date.parse('2099-01-05T05:00Z'));
  const [{ id: taskId }] = await tasksIn(company);
  await writeAs(eve, 'answerPoint', { taskId, pointId: 'f0', answer: { value: 1204 } });
  await writeAs(eve, 'setStatus', { taskId, status: 'done' });
  await writeAs(max, 'save', { taskId, checklist: [], seen: {} });
  const asMax = await callerFor(max);
  const file = await asMax('tasks.exportMonth', { seriesId, month: '2099-01-01', format: 'csv' });
  expect(linesOf(file).map((line) => line.split(',').at(-1))).toEqual(['Meter', '1204', '']);
});
