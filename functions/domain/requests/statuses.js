import { isAbsence } from '../attendance/absences.js';

/** `by` names the field of the one person who can move a request to that status, `from` another. */
export const REQUEST_STATUSES = {
  pending: { label: 'Pending' },
  approved: { label: 'Approved', from: 'pending', by: 'approverId', past: 'approved' },
  rejected: { label: 'Rejected', from: 'pending', by: 'approverId', past: 'rejected' },
  withdrawn: { label: 'Withdrawn', from: 'pending', by: 'memberId', past: 'withdrew' },
  cancelled: { label: 'Cancelled', from: 'approved', by: 'approverId', past: 'cancelled' },
};

const NOT_YOURS = {
  approverId: 'This request is not yours to decide.',
  memberId: 'Only its requester can withdraw a request.',
};

/** Why a member cannot move a request to `status`, or null if they can. */
export function obstacleTo(status, request, memberId, now) {
  const { from, by } = REQUEST_STATUSES[status];
  if (request[by] !== memberId) return NOT_YOURS[by];
  if (request.status !== from) {
    return request.status === 'pending'
      ? 'This request is still pending.'
      : `This request was already ${request.status}.`;
  }
  if (status !== 'cancelled' || request.kind === 'correction') return null;
  if (!isAbsence(request)) return 'This approval cannot be cancelled.';
  return request.startAt > now
    ? null
    : 'This has begun, so only its requester can ask to shorten or cancel it.';
}
