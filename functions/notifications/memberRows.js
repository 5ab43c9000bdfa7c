import { fetchRowsById } from '../platform/database.js';

/** The row at `path` below each of these members, in order, with null where there is none. */
export const fetchBelowMembers = (company, memberIds, path, transaction) =>
  fetchRowsById(
    company.collection('members'),
    memberIds.map((id) => `${id}/${path}`),
    transaction,
  );

export async function onlyActive(company, memberIds) {
  const members = await fetchRowsById(company.collection('members'), memberIds);
  return memberIds.filter((id, index) => members[index]?.active);
}
