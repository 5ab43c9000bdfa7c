import { resolveEdit } from '@muster/domain/edits';
import { hasStep, withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { recordTerms } from '@muster/domain/search/records';
import { saveTaskSchema, setTaskStatusSchema } from '@muster/domain/tasks/schemas';
import {
  assignedTo,
  nextStatuses,
  reminderTimeOf,
  TASK_STATUSES,
  UNFINISHED,
} from '@muster/domain/tasks/task';
import { msg, say, t } from '@muster/domain/words';
import { fetchIdsUnder } from '../directory/chains.js';
import { notify } from '../notifications/notify.js';
import { settleNotices, withdrawNotices } from '../notifications/settle.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { scheduleJob } from '../platform/jobs.js';
import { replaceFormerParties } from './handover.js';
import { taskNotice, taskPath } from './notices.js';

function scheduleReminder(transaction, companyId, { id: taskId, dueAt }) {
  const now = Date.now();
  if (dueAt <= now) return;
  scheduleJob(transaction, {
    companyId,
    kind: 'remindOfTask',
    key: taskId,
    dueAt: reminderTimeOf(dueAt, now),
    data: { taskId },
  });
}

const saveSchema = wholeOrEdit(saveTaskSchema, ['taskId', 'writeId']);

/** Resolves to the ids of those who are no longer assigned. */
async function applySave(transaction, { input, caller, company }) {
  const { taskId, writeId, seen, ...changes } = input;
  const ref = company.collection('tasks').doc(taskId);
  const [before, idsUnder] = await Promise.all([
    fetchRow(ref, transaction),
    fetchIdsUnder(company, [caller.id], transaction),
  ]);
  if (before && before.creatorId !== caller.id)
    throw denied(t('Only its creator can edit a task.'));
  if (hasStep(before, writeId)) return;
  if (before && !seen) throw new Refusal(t('This task was already assigned. Edit it instead.'));
  if (!before && seen) throw new Refusal(t('This task has not been assigned yet.'));

  const details = resolveEdit(before ?? {}, { changes, seen });
  const task = { ...before, ...details, id: taskId };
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
  const origin = before
    ? {}
    : { creatorId: caller.id, clientId: writeId, status: 'open', createdAt: serverTime() };
  const terms = recordTerms('tasks', task);
  const revision = (before?.revision ?? 0) + 1;
  const fields = {
    ...origin,
    ...details,
    ...assignedTo(task.assigneeIds),
    terms,
    revision,
    history,
    writeId,
    updatedAt: serverTime(),
  };
  transaction.set(ref, stored(fields), { mergeFields: Object.keys(fields) });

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

async function applyStatus(transaction, { input, caller, company }) {
  const { taskId, writeId, status } = input;
  const ref = company.collection('tasks').doc(taskId);
  const task = await fetchRow(ref, transaction);
  const parties = task ? [task.creatorId, ...task.assigneeIds] : [];
  if (!parties.includes(caller.id)) throw denied(t('This task is not yours.'));
  if (hasStep(task, writeId) || task.status === status) return;
  if (!nextStatuses(task, caller.id).includes(status)) {
    const [from, to] = [task.status, status].map((key) =>
      say(TASK_STATUSES[key].label).toLowerCase(),
    );
    throw new Refusal(t('This task is {from}, and you cannot mark it {to}.', { from, to }));
  }

  const history = withStep(task, { event: status, memberId: caller.id, writeId });
  // A handover leaves finished tasks as they were.
  const reopened =
    status === 'open' && (await replaceFormerParties(transaction, company, { ...task, history }));
  transaction.update(
    ref,
    stored({
      status,
      history,
      ...reopened,
      writeId,
      doneAt: status === 'done' ? serverTime() : null,
      updatedAt: serverTime(),
    }),
  );
  notify(
    transaction,
    taskNotice(company.id, task, {
      key: `task-status-${writeId}`,
      memberIds: parties.filter((id) => id !== caller.id),
      title: msg(
        '{status, select, open {{name} reopened a task} in_progress {{name} started a task} done {{name} finished a task} other {{name} cancelled a task}}',
        { status, name: caller.name },
      ),
    }),
  );
}

export const setStatus = action({ schema: setTaskStatusSchema }, async (call) => {
  const { input, caller, company } = call;
  await inTransaction((transaction) => applyStatus(transaction, call));
  const isClosed = !UNFINISHED.includes(input.status);
  await settleNotices(company, taskPath(input.taskId), { actorId: caller.id, isClosed });
});
