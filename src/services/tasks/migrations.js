import { NEW_TASK } from '@muster/domain/tasks/task';

/** It held the whole task, and so may replace only the revision that it was made from. */
function asTaskEdit({ call, fields: { revision, ...shown }, ...item }) {
  const { revision: sent, ...input } = call.input;
  const { creatorId, status, ...changes } = shown;
  const kind =
    revision > 1
      ? { fields: changes, merge: true, seen: { revision: revision - 1 } }
      : { fields: { ...NEW_TASK, ...shown } };
  return { ...item, ...kind, call: { ...call, input: { ...input, mode: 'any' } } };
}

export const taskEditMigration = {
  format: 2,
  shelf: 'outbox',
  change: (item) => (item.call?.name === 'tasks.save' ? asTaskEdit(item) : item),
};
