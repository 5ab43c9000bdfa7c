import { withStep } from '@muster/domain/history';
import { assignedTo, UNFINISHED } from '@muster/domain/tasks/task';
import { msg } from '@muster/domain/words';
import pLimit from 'p-limit';
import { fetchHeir, fetchSuccessor } from '../directory/heirs.js';
import { notify } from '../notifications/notify.js';
import { fetchIds, fetchRow, fetchRowsById, inTransaction } from '../platform/database.js';
import { taskNotice } from './notices.js';
import { changeTask, countedFrom, fetchParts, tasksOf } from './parts.js';

const TASKS_AT_ONCE = 10;

/** The unfinished tasks that a member gave or was given. */
export async function fetchOpenTaskIds(company, memberId) {
  const open = tasksOf(company).where('status', 'in', UNFINISHED);
  const sides = await Promise.all([
    fetchIds(open.where('creatorId', '==', memberId)),
    fetchIds(open.where('assigneeIds', 'array-contains', memberId)),
  ]);
  return [...new Set(sides.flat())];
}

/**
 * Resolves to the fields that put heirs in the place of a task's former members, and tells those
 * heirs. A task with no assignee left goes back to its creator. Call it after the other reads.
 */
export async function replaceFormerParties(transaction, company, task) {
  const partyIds = [task.creatorId, ...task.assigneeIds];
  const [creator, ...assignees] = await fetchRowsById(
    company.collection('members'),
    partyIds,
    transaction,
  );
  const { id: creatorId } = (await fetchHeir(company, creator, 'tasks', transaction)) ?? creator;
  const successors = await Promise.all(
    assignees.map((assignee) => fetchSuccessor(company, assignee, 'tasks', transaction)),
  );
  const remainingIds = [...new Set(successors.filter(Boolean).map(({ id }) => id))];
  const assigneeIds = remainingIds.length > 0 ? remainingIds : [creatorId];

  const heirIds = new Set(assigneeIds.filter((id) => !task.assigneeIds.includes(id)));
  if (creatorId !== task.creatorId) heirIds.add(creatorId);

  let { history } = task;
  for (const memberId of heirIds) {
    history = withStep({ history }, { event: 'passed', memberId });
    const key = `task-passed-${task.id}-${partyIds.join()}-${memberId}`;
    const title = msg('A task was passed to you');
    notify(
      transaction,
      taskNotice(company.id, task, { key, memberIds: [memberId], title, asksToAct: true }),
    );
  }
  return { creatorId, ...assignedTo(assigneeIds), history };
}

const passTask = (company, taskId) =>
  inTransaction(async (transaction) => {
    const task = await fetchRow(tasksOf(company).doc(taskId), transaction);
    const parts = await fetchParts(company, task, transaction);
    const fields = await replaceFormerParties(transaction, company, task);
    changeTask(
      transaction,
      company,
      task,
      { ...fields, ...countedFrom(parts, { ...task, ...fields }) },
      parts,
    );
  });

export async function handOverTasks(company, member) {
  const taskIds = await fetchOpenTaskIds(company, member.id);
  await pLimit(TASKS_AT_ONCE).map(taskIds, (taskId) => passTask(company, taskId));
}
