import { isAbsence } from '../attendance/absences.js';
import { msg, say, t } from '../words.js';

/** `by` names the field of the one person who can move a request to that status, `from` others. */
export const REQUEST_STATUSES = {
  pending: { label: msg('Pending') },
  approved: { label: msg('Approved'), from: ['pending'], by: 'approverId' },
  rejected: { label: msg('Rejected'), from: ['pending'], by: 'approverId' },
  returned: { label: msg('Returned'), from: ['pending'], by: 'approverId' },
  withdrawn: { label: msg('Withdrawn'), from: ['pending', 'returned'], by: 'memberId' },
  cancelled: { label: msg('Cancelled'), from: ['approved'], by: 'approverId' },
};

const STANDS_AS = {
  pending: msg('This request is still pending.'),
  approved: msg('This request was already approved.'),
  rejected: msg('This request was already rejected.'),
  returned: msg('This request was returned for changes.'),
  withdrawn: msg('This request was already withdrawn.'),
  cancelled: msg('This request was already cancelled.'),
};

const NOT_YOURS = {
  approverId: msg('This request is not yours to decide.'),
  memberId: msg('Only its requester can withdraw a request.'),
};

/** Leave of a type that counts at once, which nobody has approved. */
export const isOnlyReported = ({ steps }) => steps?.length === 0;

/** Why a member cannot move a request to `status`, or null if they can. */
export function obstacleTo(status, request, memberId, now) {
  const { from, by } = REQUEST_STATUSES[status];
  if (request[by] !== memberId) return say(NOT_YOURS[by]);
  if (!from.includes(request.status)) return say(STANDS_AS[request.status]);
  if (status !== 'cancelled') return null;
  if (request.payment === 'paid') return t('This claim has been paid.');
  return !isAbsence(request) || isOnlyReported(request) || request.startAt > now
    ? null
    : t('This has begun, so only its requester can ask to shorten or cancel it.');
}
