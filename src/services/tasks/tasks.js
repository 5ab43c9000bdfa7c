import { FINISHED, UNFINISHED } from '@muster/domain/tasks/task';
import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';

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

function taskCall(name, { taskId, companyId }, change, shown) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${tasksPath({ companyId })}/${taskId}`,
    fields: { ...shown, ...change },
    merge: !shown,
    call: { name, input: { ...change, taskId, writeId: id } },
  });
}

export const savedTask = ({ details, status = 'open', ...params }) =>
  taskCall('tasks.save', params, details, { creatorId: params.memberId, status });

export const taskStatusChange = ({ status, ...params }) =>
  taskCall('tasks.setStatus', params, { status });
