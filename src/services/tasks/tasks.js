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

function taskCall(name, { taskId, companyId }, change, item) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${tasksPath({ companyId })}/${taskId}`,
    fields: change,
    call: { name, input: { ...change, taskId, writeId: id } },
    ...item,
  });
}

export function savedTask({ content, edit, ...params }) {
  if (edit) return taskCall('tasks.save', params, edit.changes, { merge: true, seen: edit.seen });
  const fields = { ...content, creatorId: params.memberId, status: 'open' };
  return taskCall('tasks.save', params, content, { fields });
}

export const taskStatusChange = ({ status, ...params }) =>
  taskCall('tasks.setStatus', params, { status }, { merge: true });
