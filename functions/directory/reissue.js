// What was sent to an untaken record must not reach a contact that an admin gave it later. Someone who
// can only come in by such a contact starts afresh, under a new id.
import { keptOnReissue } from '@muster/domain/directory/contactChanges';
import { newMember } from '@muster/domain/directory/records';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { RECORD_KINDS } from '@muster/domain/recordKinds';
import { addToChains, fetchIdsUnder, removeFromChains } from './chains.js';
import { fetchDirectReports, writeMember } from './members.js';
import { fetchRows } from '../platform/database.js';
import { retire } from './removal.js';

/** What a member can read and an admin cannot, as `[collection, field, operator]`. */
const PRIVATE_ITEMS = Object.entries(RECORD_KINDS)
  .filter(([, { isPrivate }]) => isPrivate)
  .flatMap(([collection, { parties }]) =>
    Object.entries(parties).map(([field, count]) => [
      collection,
      field,
      count === 'many' ? 'array-contains-any' : 'in',
    ]),
  );

// Any other notice may quote something private, and outlives the member's part in it.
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

/** Puts a new record in the place of `before`, read with its history, and resolves to its id. */
export async function reissue({ company, transaction }, before, { after, managers, updateChains }) {
  const reports = await fetchDirectReports(company, before.id, transaction);
  const idsUnder = await fetchIdsUnder(company, [before.id], transaction);
  const { id } = company.collection('members').doc();

  updateChains();
  removeFromChains(transaction, company, managers, [before.id]);
  addToChains(transaction, company, managers, [id]);
  addToChains(transaction, company, [{ id }], idsUnder);
  retireReissued(transaction, company, before.id, id);
  writeMember(
    transaction,
    company,
    id,
    newMember({ companyId: company.id, ...keptOnReissue(before, after), ...after }),
  );
  for (const report of reports) writeMember(transaction, company, report.id, { managerId: id });
  return id;
}
