import { indexById } from '@muster/domain/lists';
import { fetchRowsById } from '../platform/database.js';

// An approved absence gets another approver when the one who approved it leaves.
export const deciderIdOf = ({ steps, approverId }) => steps.at(-1)?.approvedById ?? approverId;

/** The requesters and deciders of some requests, and any `otherIds`, by id. */
export async function fetchParties(company, requests, otherIds = []) {
  const ids = requests.flatMap((request) => [request.memberId, deciderIdOf(request)]);
  const members = await fetchRowsById(company.collection('members'), [
    ...new Set([...ids, ...otherIds]),
  ]);
  return indexById(members);
}
