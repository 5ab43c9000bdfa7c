// Whoever proves a contact on an untaken record gets that record, with all that was sent to it. So
// when an admin gives such a record another contact, the person starts afresh under a new id.
import { chunk } from '@muster/domain/lists';
import { fetchRows } from '../platform/database.js';
import { retire } from './removal.js';

const IDS_PER_QUERY = 30;

/** What a member can read and an admin cannot, as `[collection, field, operator]`. */
const PRIVATE_ITEMS = [
  ['conversations', 'memberIds', 'array-contains-any'],
  ['reports', 'recipientId', 'in'],
  ['tasks', 'assigneeIds', 'array-contains-any'],
];

export async function fetchIdsWithPrivateItems(company, memberIds, transaction) {
  const addressed = new Set();
  for (const ids of chunk(memberIds, IDS_PER_QUERY)) {
    const lookUps = PRIVATE_ITEMS.map(async ([collection, field, operator]) => {
      const query = company.collection(collection).where(field, operator, ids).select(field);
      const rows = await fetchRows(query, transaction);
      rows.flatMap((row) => row[field]).forEach((id) => addressed.add(id));
    });
    await Promise.all(lookUps);
  }
  return memberIds.filter((id) => addressed.has(id));
}

export const retireReissued = (writer, company, memberId, replacedById) =>
  retire(writer, company, memberId, { replacedById });
