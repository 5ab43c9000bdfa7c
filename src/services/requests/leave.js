import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchChanges } from '../backend/watch';
import { watchForMembers } from '../backend/watchForMembers';

/** With null for `memberIds`, everyone's: once, and from then on only those that change. */
export function watchLedgers({ companyId, memberIds }, listener) {
  const path = companyPath(companyId, 'leaveLedgers');
  if (memberIds === null) return watchChanges(path, listener);
  return watchForMembers({ path, field: 'memberId', memberIds }, listener);
}

export const adjustBalance = (input) => call('requests.adjustBalance', input);
