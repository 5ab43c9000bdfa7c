// Calls, SMS and mail carry chat text, which an admin must not reach by editing someone's record.
import { indexById } from '@muster/domain/lists';
import { database, fetchRowsById } from '../platform/database.js';

function reachOf(member, account, kind) {
  if (account?.[kind]) return { address: account[kind], isTrusted: true };
  return {
    address: member[kind],
    isTrusted: member.trustedContacts?.includes(member[kind]) === true,
  };
}

/**
 * For each member, the `address` of this `kind` to use: the one that they have proved with a code, or
 * else that on their record, which may be empty. It gets their text only if it `isTrusted`.
 */
export async function fetchReach(members, kind) {
  const uids = members.map(({ userId }) => userId).filter(Boolean);
  const accounts = await fetchRowsById(database().collection('accounts'), uids);
  const byUid = indexById(accounts.filter(Boolean));
  return members.map((member) => reachOf(member, byUid.get(member.userId), kind));
}
