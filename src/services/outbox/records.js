import { resolveEdit } from '@muster/domain/edits';
import { recordTerms } from '@muster/domain/search/records';
import { newClientId, outboxItem } from './items';
import { splitPath } from './pendingRows';

const WRITE_IDS_KEPT = 10;

const termsAt = (path, record) => recordTerms(splitPath(splitPath(path).collection).id, record);

/** An item that stores an edit over its document, whatever else has changed there. */
export const editItem = ({ changes, seen }, { fields, ...item }) =>
  outboxItem({ ...item, fields: { ...changes, ...fields }, seen, merge: true });

/** An item that stores a record's `edit` or, with none, creates the record from its `origin` and `content`. */
export function recordItem({ origin, content, edit, ...item }) {
  if (edit) return editItem(edit, { ...item, serverTimes: ['updatedAt'], isSearched: true });

  const id = newClientId();
  const record = { ...origin, ...content };
  return outboxItem({
    ...item,
    id,
    fields: { ...record, terms: termsAt(item.path, record), revision: 1, clientId: id },
    serverTimes: ['createdAt', 'updatedAt'],
  });
}

/** What an edit's item writes, given its document as it is stored in that instant. */
export function fieldsOver(row, { id, path, fields, seen, isSearched }) {
  const changes = resolveEdit(row, { changes: fields, seen });
  return {
    ...changes,
    ...(isSearched && { terms: termsAt(path, { ...row, ...changes }) }),
    ...('revision' in row && { revision: row.revision + 1 }),
    // A retry must know that it has landed, also after another device has written since.
    writeIds: [...(row.writeIds ?? []), id].slice(-WRITE_IDS_KEPT),
  };
}
