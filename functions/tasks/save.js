import { resolveEdit } from '@muster/domain/edits';
import { hasStep, withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { clientIdField, validate } from '@muster/domain/schema';
import { recordTerms } from '@muster/domain/search/records';
import { saveTaskSchema } from '@muster/domain/tasks/schemas';
import { assignedTo } from '@muster/domain/tasks/task';
import { msg, t } from '@muster/domain/words';
import { fetchIdsUnder } from '../directory/chains.js';
import { notify } from '../notifications/notify.js';
import { withdrawNotices } from '../notifications/settle.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { taskNotice, taskPath } from './notices.js';
import { changeTask, countedFrom, fetchParts, tasksOf } from './parts.js';
import { scheduleReminder } from './reminders.js';

const saveSchema = wholeOrEdit(saveTaskSchema, ['taskId', 'writeId']);

/** Whether this very write was stored before. Refuses one that does not fit the task or series as it is. */
export function isSavedAlready(before, { writeId, seen }, caller) {
  if (before && before.creatorId !== caller.id)
    throw denied(t('Only its creator can edit a task.'));
  if (hasStep(before, writeId)) return true;
  if (before && !seen) throw new Refusal(t('This task was already assigned. Edit it instead.'));
  if (!before && seen) throw new Refusal(t('This task has not been assigned yet.'));
  return false;
}

/** Resolves to the ids of those who are no longer assigned. */
async function applySave(transaction, { input, caller, company }) {
  const { taskId, writeId, seen, ...changes } = input;
  const [before, parts, idsUnder] = await Promise.all([
    fetchRow(tasksOf(company).doc(taskId), transaction),
    seen ? fetchParts(company, { id: taskId }, transaction) : [],
    fetchIdsUnder(company, [caller.id], transaction),
  ]);
  if (isSavedAlready(before, input, caller)) return;
  if (!before) validate(clientIdField, taskId);

  const details = resolveEdit(before ?? {}, { changes, seen });
  const task = { status: 'open', ...before, ...details, id: taskId };
  const keptIds = task.assigneeIds.filter((id) => before?.assigneeIds.includes(id));
  const addedIds = task.assigneeIds.filter((id) => !keptIds.includes(id));
  if (!addedIds.every((id) => idsUnder.includes(id))) {
    throw denied(t('You can assign tasks only to people who report to you.'), 'assigneeIds');
  }

  const history = withStep(before, {
    event: before ? 'edited' : 'created',
    memberId: caller.id,
    writeId,
  });
  const origin = before ? {} : { creatorId: caller.id, clientId: writeId, createdAt: serverTime() };
  const terms = recordTerms('tasks', task);
  const revision = (before?.revision ?? 0) + 1;
  const fields = {
    ...origin,
    ...details,
    ...assignedTo(task.assigneeIds),
    ...countedFrom(parts, task),
    terms,
    revision,
    history,
    writeId,
  };
  changeTask(transaction, company, task, fields, parts);

  const tell = (key, memberIds, title) =>
    notify(transaction, taskNotice(company.id, task, { key, memberIds, title, asksToAct: true }));
  tell(`task-given-${writeId}`, addedIds, msg('{name} assigned you a task', { name: caller.name }));
  tell(`task-edited-${writeId}`, keptIds, msg('{name} changed a task', { name: caller.name }));
  scheduleReminder(transaction, company.id, task);
  return before?.assigneeIds.filter((id) => id !== caller.id && !keptIds.includes(id));
}

/** Creates a task, or edits the caller's own. */
export const save = action({ schema: saveSchema }, async (call) => {
  const formerIds = await inTransaction((transaction) => applySave(transaction, call));
  await withdrawNotices(call.company, taskPath(call.input.taskId), formerIds ?? []);
});
