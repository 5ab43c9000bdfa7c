import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';
import { editItem } from '../outbox/records';

export const todosPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'todos');

export const watchTodos = ({ state, ...scope }, listener) =>
  watchQuery(
    { path: todosPath(scope), where: [['state', '==', state]], orderBy: [['updatedAt', 'desc']] },
    listener,
  );

export function newTodo({ text, ...scope }) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${todosPath(scope)}/${id}`,
    fields: { text, state: 'open', clientId: id },
    serverTimes: ['updatedAt'],
  });
}

export const todoEdit = ({ todoId, edit, ...scope }) =>
  editItem(edit, { path: `${todosPath(scope)}/${todoId}`, serverTimes: ['updatedAt'] });
