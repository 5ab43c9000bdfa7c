// Whoever proves a contact on an untaken record gets that record, with all that was sent to it. So
// when an admin gives such a record another contact, the person starts afresh under a new id.
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { fetchRows } from '../platform/database.js';
import { retire } from './removal.js';

/** What a member can read and an admin cannot, as `[collection, field, operator]`. */
const PRIVATE_ITEMS = [
  ['conversations', 'memberIds', 'array-contains-any'],
  ['reports', 'recipientId', 'in'],
  ['tasks', 'assigneeIds', 'array-contains-any'],
  ['tasks', 'creatorId', 'in'],
  ['alerts', 'recipientId', 'in'],
];

// Any other notice may quote a chat or task, and outlives the member's part in it.
const NOTICES_OPEN_TO_ADMINS = ['announcements', 'requests'];

async function hasPrivateNotice(company, memberId, transaction) {
  const notices = company.collection('members').doc(memberId).collection('notices');
  const query = notices.where('kind', 'not-in', NOTICES_OPEN_TO_ADMINS).select().limit(1);
  return (await fetchRows(query, transaction)).length > 0;
}

export async function fetchIdsWithPrivateItems(company, memberIds, transaction) {
  const addressed = new Set();
  for (const ids of chunk(memberIds, LIMITS.idsPerQuery)) {
    const lookUps = PRIVATE_ITEMS.map(async ([collection, field, operator]) => {
      const query = company.collection(collection).where(field, operator, ids).select(field);
      const rows = await fetchRows(query, transaction);
      rows.flatMap((row) => row[field]).forEach((id) => addressed.add(id));
    });
    const noticeLookUps = ids.map(async (id) => {
      if (await hasPrivateNotice(company, id, transaction)) addressed.add(id);
    });
    await Promise.all([...lookUps, ...noticeLookUps]);
  }
  return memberIds.filter((id) => addressed.has(id));
}

/** The new record inherits only what an admin can read anyway. */
export const retireReissued = (writer, company, memberId, replacedById) =>
  retire(writer, company, memberId, {
    replacedById,
    heirIds: { approvals: replacedById, leads: replacedById, customers: replacedById },
  });
