import { database, fetchRow, fetchRowsById } from '../platform/database.js';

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

/** Those who can still read a message: nobody once it is recalled, and none who has left its chat. */
export async function onlyReaders(memberIds, messagePath) {
  const ref = database().doc(messagePath);
  const [message, chat] = await Promise.all([fetchRow(ref), fetchRow(ref.parent.parent)]);
  // A direct chat, which nobody can leave, gets its document a moment after its first message.
  return message.recalled ? [] : memberIds.filter((id) => chat?.memberIds.includes(id) ?? true);
}
