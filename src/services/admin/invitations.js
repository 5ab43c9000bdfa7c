import { INVITATIONS_AT_ONCE } from '@muster/domain/auth/schemas';
import { chunk } from '@muster/domain/lists';
import { MINUTE } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchChanges, watchQuery } from '../backend/watch';

export const watchInvitations = ({ companyId }, listener) =>
  watchChanges(companyPath(companyId, 'invitations'), listener);

/** Resolves to `{ sent, problems }`, and tells `onProgress` the share that is done. */
export async function sendInvitations(allIds, onProgress) {
  const outcome = { sent: 0, problems: [] };
  const parts = chunk(allIds, INVITATIONS_AT_ONCE);
  for (const [index, memberIds] of parts.entries()) {
    onProgress?.(index / parts.length);
    const { sent, problems } = await call(
      'auth.sendInvitations',
      { memberIds },
      { timeLimit: 3 * MINUTE },
    );
    outcome.sent += sent;
    outcome.problems.push(...problems);
  }
  return outcome;
}

export const watchJoinRequests = ({ companyId }, listener) =>
  watchQuery(
    { path: companyPath(companyId, 'joinRequests'), orderBy: [['createdAt', 'asc']] },
    listener,
  );

export const decideJoinRequest = (input) => call('auth.decideJoinRequest', input);

export const setApproval = (requiresApproval) => call('admin.setApproval', { requiresApproval });
