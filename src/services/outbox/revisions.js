import { newClientId, outboxItem } from './items';

/** The revision that an edit of a `useRecord` result builds on. It is 0 if there is none. */
export const revisionOf = ({ row, storedRows }) =>
  (row?.outbox?.status === 'failed' ? storedRows[0] : row)?.revision ?? 0;

/** An item that creates a record with its `origin` and `content` or, after revision 0, edits its `content`. */
export function nextRevision({ revision, origin, content, ...item }) {
  const id = newClientId();
  const fields = { ...content, revision: revision + 1 };
  if (revision > 0)
    return outboxItem({ ...item, id, fields, serverTimes: ['updatedAt'], merge: true });
  return outboxItem({
    ...item,
    id,
    fields: { ...origin, ...fields, clientId: id },
    serverTimes: ['createdAt', 'updatedAt'],
  });
}
