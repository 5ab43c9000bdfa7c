import { isAbsence } from '../attendance/absences.js';
import { msg, say, t } from '../words.js';

/** `by` names the field of the one person who can move a request to that status, `from` another. */
export const REQUEST_STATUSES = {
  pending: { label: msg('Pending') },
  approved: { label: msg('Approved'), from: 'pending', by: 'approverId' },
  rejected: { label: msg('Rejected'), from: 'pending', by: 'approverId' },
  withdrawn: { label: msg('Withdrawn'), from: 'pending', by: 'memberId' },
  cancelled: { label: msg('Cancelled'), from: 'approved', by: 'approverId' },
};

const STANDS_AS = {
  pending: msg('This request is still pending.'),
  approved: msg('This request was already approved.'),
  rejected: msg('This request was already rejected.'),
  withdrawn: msg('This request was already withdrawn.'),
  cancelled: msg('This request was already cancelled.'),
};

const NOT_YOURS = {
  approverId: msg('This request is not yours to decide.'),
  memberId: msg('Only its requester can withdraw a request.'),
};

/** Why a member cannot move a request to `status`, or null if they can. */
export function obstacleTo(status, request, memberId, now) {
  const { from, by } = REQUEST_STATUSES[status];
  if (request[by] !== memberId) return say(NOT_YOURS[by]);
  if (request.status !== from) return say(STANDS_AS[request.status]);
  if (status !== 'cancelled' || request.kind === 'correction') return null;
  if (!isAbsence(request)) return t('This approval cannot be cancelled.');
  return request.startAt > now
    ? null
    : t('This has begun, so only its requester can ask to shorten or cancel it.');
}
