import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { pointsOf } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow } from '../../functions/platform/database.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice, expectNotices } from '../support/office.js';
import { assign, writeAs } from '../support/tasks.js';

async function addTask(fields) {
  const office = await addOffice({ kim: { manager: 'max' } });
  const { company, max, eve, joe } = office;
  const taskId = await assign(max, [eve, joe], fields);
  const stored = () => fetchRow(company.ref.collection('tasks').doc(taskId));
  return {
    ...office,
    taskId,
    stored,
    standing: () => stored().then(({ status, counts }) => [status, counts.done]),
    move: (member, status, more) => writeAs(member, 'setStatus', { taskId, status, ...more }),
    answer: (member, pointId, answer, more) =>
      writeAs(member, 'answerPoint', { taskId, pointId, answer, ...more }),
  };
}

test('each assignee has their own status, the task’s follows from them, and it names nobody', async () => {
  const { company, max, eve, joe, move, standing, stored } = await addTask();
  await expect(move(max, 'done')).rejects.toThrow('you cannot mark it done');
  await Promise.all([move(eve, 'done'), move(eve, 'done')]);
  expect(await standing()).toEqual(['in_progress', 1]);
  expect((await stored()).history).toHaveLength(1);
  await expect(move(joe, 'open', { assigneeId: eve.id })).rejects.toThrow('not yours');

  await move(joe, 'done');
  expect(await standing()).toEqual(['done', 2]);
  await expectNotices(company, max).toEqual(['Everyone has finished a task']);
  await move(max, 'open', { assigneeId: eve.id });
  await move(max, 'cancelled');
  await expect(move(eve, 'done')).rejects.toThrow('is cancelled');
  await move(max, 'open');
  expect(await standing()).toEqual(['in_progress', 1]);
});

test('with “any one” the first to finish finishes it for all, and reopening undoes that', async () => {
  const { eve, joe, move, standing } = await addTask({ mode: 'any' });
  await move(eve, 'done');
  expect(await standing()).toEqual(['done', 1]);
  await move(joe, 'open');
  expect(await standing()).toEqual(['open', 0]);
});

test('the count follows assignees who are added, taken off or leave the company', async () => {
  const { ada, max, eve, joe, kim, taskId, move, standing } = await addTask();
  const assignTo = (...people) =>
    writeAs(max, 'save', { taskId, assigneeIds: people.map(({ id }) => id), seen: {} });
  await move(eve, 'done');
  await assignTo(eve);
  expect(await standing()).toEqual(['done', 1]);
  await assignTo(eve, joe, kim);
  await move(kim, 'done');
  expect(await standing()).toEqual(['in_progress', 2]);
  await (
    await callerFor(ada)
  )('admin.removeMember', { memberId: joe.id });
  await expect.poll(standing).toEqual(['done', 2]);
});

test('a checklist is finished only when each point has an answer or a problem, which is told at once', async () => {
  const { company, max, eve, kim, move, answer, standing } = await addTask({
    checklist: pointsOf({ Brakes: 'tick', 'Hour meter': 'number' }),
  });
  const writeId = randomUUID();
  await answer(eve, 'f1', { value: null }, { writeId });
  await answer(eve, 'f1', { value: 0 });
  await answer(eve, 'f1', { value: null }, { writeId });
  await expect(move(eve, 'done')).rejects.toThrow('“Brakes” has no answer yet.');
  await expect(answer(eve, 'f1', { value: 'many' })).rejects.toThrow('not a clear number');
  await expect(answer(eve, 'f9', { value: true })).rejects.toThrow('no longer on the checklist');
  await expect(answer(kim, 'f0', { value: true })).rejects.toThrow('not yours');

  for (const value of [true, false]) await answer(eve, 'f0', { value, problem: 'Soft' });
  await expectNotices(company, max).toEqual(['Eve Tester reports a problem']);
  await move(eve, 'done');
  await expect(answer(eve, 'f0', { value: true })).rejects.toThrow('Reopen your part');
  expect(await standing()).toEqual(['in_progress', 1]);
});

test('only those who are missing are reminded, and the creator hears when it is overdue', async () => {
  const { company, max, eve, joe, taskId, move } = await addTask();
  await move(eve, 'done');
  await (
    await callerFor(max)
  )('tasks.remind', { taskId });
  for (const time of [DAY - HOUR / 2, DAY + HOUR]) await runJobsOf(company, Date.now() + time);
  await expectNotices(company, max).toEqual(['A task is overdue, with 1 of 2 done']);
  await expectNotices(company, joe).toHaveLength(3);
  await expectNotices(company, eve).toEqual(['Max Tester assigned you a task']);
});
