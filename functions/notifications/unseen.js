import { askAreas } from '../platform/areas.js';
import { fetchRow } from '../platform/database.js';

/**
 * A queued `{ messagePath }` or notice's `{ id }` as the notification that it is now, or null if it
 * has been seen, settled or recalled, or is no longer the member's to read.
 */
export async function describeUnseen(company, memberId, { id, messagePath }) {
  if (messagePath)
    return (await askAreas('describeUnseen', company, memberId, messagePath)).find(Boolean);
  const notice = await fetchRow(company.collection(`members/${memberId}/notices`).doc(id));
  return notice?.readAt === null ? notice : null;
}
