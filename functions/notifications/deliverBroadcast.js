import { chunk } from '@muster/domain/lists';
import { companyRef, inTransaction, stored } from '../platform/database.js';
import { fetchBelowMembers, onlyActive } from './memberRows.js';
import { push } from './push.js';

const MEMBERS_PER_COMMIT = 300;

async function audienceOf(company, memberIds) {
  if (memberIds) return onlyActive(company, [...new Set(memberIds)]);
  const everyone = await company.collection('members').where('active', '==', true).select().get();
  return everyone.docs.map(({ id }) => id);
}

/** Resolves to those who did not have the notice yet: triggers repeat. */
const listOnce = (company, memberIds, { id, ...notice }) =>
  inTransaction(async (transaction) => {
    const path = `notices/${id}`;
    const listed = await fetchBelowMembers(company, memberIds, path, transaction);
    const newIds = memberIds.filter((memberId, index) => !listed[index]);
    for (const memberId of newIds) {
      const ref = company.collection('members').doc(`${memberId}/${path}`);
      transaction.create(ref, stored({ ...notice, readAt: null }));
    }
    return newIds;
  });

export async function deliverBroadcast(companyId, { memberIds, ...notice }) {
  const company = companyRef(companyId);
  const { id, kind, title, body, path } = notice;
  for (const part of chunk(await audienceOf(company, memberIds), MEMBERS_PER_COMMIT)) {
    await push(company, await listOnce(company, part, notice), { id, kind, title, body, path });
  }
}
