import { partIdOf, photosIn } from '@muster/domain/tasks/checklist';
import { FINISHED, NEW_TASK, UNFINISHED } from '@muster/domain/tasks/task';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { callItem, savedItem } from '../outbox/calls';

export const tasksPath = ({ companyId }) => companyPath(companyId, 'tasks');

/** `side` is 'assigned' or 'created'. Unfinished tasks come by due time, finished ones latest first. */
export function watchTasks({ side, isFinished, ...scope }, listener) {
  const mine = side === 'assigned' ? ['assigneeIds', 'array-contains'] : ['creatorId', '=='];
  const where = [
    [...mine, scope.memberId],
    ['status', 'in', isFinished ? FINISHED : UNFINISHED],
  ];
  const order = isFinished ? ['updatedAt', 'desc'] : ['dueAt', 'asc'];
  return watchQuery(
    { path: tasksPath(scope), where, orderBy: [order], without: 'terms' },
    listener,
  );
}

const taskPath = ({ taskId, ...scope }) => `${tasksPath(scope)}/${taskId}`;

export const savedTask = (params) =>
  savedItem(
    'tasks.save',
    taskPath(params),
    { taskId: params.taskId },
    { ...NEW_TASK, status: 'open', creatorId: params.memberId },
    params,
  );

export const taskStatusChange = ({ status, ...params }) =>
  callItem(
    'tasks.setStatus',
    taskPath(params),
    { taskId: params.taskId },
    { status },
    { merge: true },
  );

export const partsPath = ({ companyId }) => companyPath(companyId, 'taskParts');

/** All the parts of a task for its creator, or else the user's own: of one task, or of all that are unfinished. */
export function watchParts({ taskId, isCreator, ...scope }, listener) {
  const where = [
    taskId ? ['taskId', '==', taskId] : ['isLive', '==', true],
    ...(isCreator ? [] : [['memberId', '==', scope.memberId]]),
  ];
  return watchQuery({ path: partsPath(scope), where }, listener);
}

function partItem(name, params, change, item) {
  const { taskId, memberId, assigneeId = memberId } = params;
  return callItem(
    name,
    `${partsPath(params)}/${partIdOf(taskId, assigneeId)}`,
    { taskId },
    change,
    {
      ...item,
      merge: true,
      lane: taskPath(params),
      fields: { taskId, memberId: assigneeId, ...item.fields },
    },
  );
}

export const partStatusChange = ({ status, ...params }) =>
  partItem(
    'tasks.setStatus',
    params,
    { status, assigneeId: params.assigneeId ?? params.memberId },
    { fields: { status } },
  );

/** `answers` are the part's others, which show beside this one until it is stored. */
export function pointAnswer({ point, answer, answers, ...params }) {
  const { companyId, memberId } = params;
  return partItem(
    'tasks.answerPoint',
    params,
    { pointId: point.id, answer },
    {
      fields: { answers: { ...answers, [point.id]: answer } },
      media: { companyId, memberId, urls: photosIn([point], { [point.id]: answer }) },
    },
  );
}

export const remindOfTask = (taskId) => call('tasks.remind', { taskId });
