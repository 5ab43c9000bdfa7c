// What assignees do with a task: answer its checklist, and start, finish or reopen it.
import { hasStep, withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { validate } from '@muster/domain/schema';
import { photosIn, refuseUnanswered } from '@muster/domain/tasks/checklist';
import {
  answerPointSchema,
  pointSchemaOf,
  setTaskStatusSchema,
} from '@muster/domain/tasks/schemas';
import {
  isWork,
  movesPart,
  nextStatuses,
  statusFor,
  statusOfParts,
  TASK_STATUSES,
  UNFINISHED,
} from '@muster/domain/tasks/task';
import { msg, say, t } from '@muster/domain/words';
import { notify } from '../notifications/notify.js';
import { settleNotices } from '../notifications/settle.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { replaceFormerParties } from './handover.js';
import { taskNotice, taskPath } from './notices.js';
import {
  changeTask,
  countedFrom,
  fetchPart,
  fetchParts,
  partAs,
  tasksOf,
  writePart,
} from './parts.js';

async function fetchOwnTask({ input, caller, company }, transaction) {
  const task = await fetchRow(tasksOf(company).doc(input.taskId), transaction);
  if (task && [task.creatorId, ...task.assigneeIds].includes(caller.id)) return task;
  throw denied(t('This task is not yours.'));
}

/** Other assignees learn only how many are done, so the task's history names nobody. */
async function movePart(transaction, { input: { writeId }, company }, task, part, status) {
  const counts = { ...task.counts };
  if (part.status in counts) counts[part.status] -= 1;
  if (status in counts) counts[status] += 1;
  const whole = statusOfParts({ ...task, counts });
  const changes = { counts, status: task.hasLapsed && whole !== 'done' ? 'cancelled' : whole };
  const isEnding = [task.status, whole].includes('done');

  const parts = isEnding ? await fetchParts(company, task, transaction) : [];
  changeTask(transaction, company, task, changes, parts);
  writePart(transaction, company, { ...task, ...changes }, partAs(status, part, task), writeId);
  if (whole !== 'done') return changes.status;
  const title = msg('Everyone has finished a task');
  notify(
    transaction,
    taskNotice(company.id, task, {
      key: `task-status-${writeId}`,
      memberIds: [task.creatorId],
      title,
    }),
  );
  return whole;
}

async function moveWhole(transaction, { input: { writeId }, caller, company }, task, part, status) {
  const before = await fetchParts(company, task, transaction);
  const history = withStep(task, { event: status, memberId: caller.id, writeId });
  // A handover leaves finished tasks as they were.
  const reopened =
    status === 'open' && (await replaceFormerParties(transaction, company, { ...task, history }));

  const own = task.assigneeIds.includes(caller.id) ? [part] : [];
  const moving = status === 'open' ? before : own;
  const moved = isWork(status, task) ? moving.map((one) => partAs(status, one, task)) : [];
  const others = before.filter(({ id }) => !moved.some((one) => one.id === id));
  const changes = {
    history,
    ...reopened,
    ...countedFrom([...moved, ...others], { ...task, ...reopened, status }),
    hasLapsed: false,
    writeId,
    doneAt: status === 'done' ? Date.now() : null,
  };
  changeTask(transaction, company, task, changes, others);
  for (const one of moved) writePart(transaction, company, changes, one, writeId);
  notify(
    transaction,
    taskNotice(company.id, task, {
      key: `task-status-${writeId}`,
      memberIds: [task.creatorId, ...task.assigneeIds].filter((id) => id !== caller.id),
      title: msg(
        '{status, select, open {{name} reopened a task} in_progress {{name} started a task} done {{name} finished a task} other {{name} cancelled a task}}',
        { status, name: caller.name },
      ),
    }),
  );
  return changes.status;
}

function refuseMove(task, part, status, caller) {
  if (!nextStatuses(task, part.memberId, part).includes(status)) {
    const [from, to] = [statusFor(task, part), status].map((key) =>
      say(TASK_STATUSES[key].label).toLowerCase(),
    );
    throw new Refusal(t('This task is {from}, and you cannot mark it {to}.', { from, to }));
  }
  if (status === 'done') refuseUnanswered(task, part, caller.id);
}

/** Resolves to the task's status afterwards. */
async function applyStatus(transaction, call) {
  const { input, caller, company } = call;
  const { writeId, status, assigneeId = caller.id } = input;
  const task = await fetchOwnTask(call, transaction);
  const isSentBack = assigneeId !== caller.id;
  if (isSentBack && (task.creatorId !== caller.id || status !== 'open'))
    throw denied(t('This task is not yours.'));
  const part = await fetchPart(company, task, assigneeId, transaction);
  const isPartMove = movesPart(status, task);
  if (hasStep(task, writeId) || part.writeIds.includes(writeId) || statusFor(task, part) === status)
    return task.status;
  refuseMove(task, part, status, caller);

  const after = await (isPartMove ? movePart : moveWhole)(transaction, call, task, part, status);
  if (isSentBack && isPartMove) {
    const title = msg('{name} sent your part of a task back', { name: caller.name });
    notify(
      transaction,
      taskNotice(company.id, task, {
        key: `task-back-${writeId}`,
        memberIds: [assigneeId],
        title,
        asksToAct: true,
      }),
    );
  }
  return after;
}

export const setStatus = action({ schema: setTaskStatusSchema }, async (call) => {
  const { input, caller, company } = call;
  const status = await inTransaction((transaction) => applyStatus(transaction, call));
  const isClosed = !UNFINISHED.includes(status);
  await settleNotices(company, taskPath(input.taskId), { actorId: caller.id, isClosed });
});

/** It writes only the caller's part, so a whole shift can tick at once. */
export const answerPoint = action({ schema: answerPointSchema }, async (call) => {
  const { input, caller, company } = call;
  const task = await fetchOwnTask(call);
  const point = task.checklist.find(({ id }) => id === input.pointId);
  if (!task.assigneeIds.includes(caller.id)) throw denied(t('This task is not yours.'));
  if (!point) throw new Refusal(t('That point is no longer on the checklist.'));
  const answer = validate(pointSchemaOf(point), input.answer);

  await inTransaction(async (transaction) => {
    const part = await fetchPart(company, task, caller.id, transaction);
    if (part.writeIds.includes(input.writeId)) return;
    if (part.status === 'done') throw new Refusal(t('Reopen your part to change an answer.'));
    const answers = { ...part.answers, [point.id]: answer };
    writePart(
      transaction,
      company,
      task,
      { ...part, answers, mediaUrls: photosIn(task.checklist, answers) },
      input.writeId,
    );

    if (!answer.problem || answer.problem === part.answers[point.id]?.problem) return;
    notify(
      transaction,
      taskNotice(company.id, task, {
        key: `task-problem-${input.writeId}`,
        memberIds: [task.creatorId],
        title: msg('{name} reports a problem', { name: caller.name }),
        body: `${point.label}: ${answer.problem}`,
      }),
    );
  });
});
