import { withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { moveRequestSchema } from '@muster/domain/requests/schemas';
import { obstacleTo, REQUEST_STATUSES } from '@muster/domain/requests/statuses';
import { publishAbsence } from '../attendance/away.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';
import { scheduleCover } from './jobs.js';
import { tellOfRequest } from './notices.js';
import { rerouteRequests } from './reroute.js';

const isApprovedLeave = ({ kind, status }) => kind === 'leave' && status === 'approved';

async function applyMove(transaction, { input, caller, company }) {
  const { requestId, status, comment } = input;
  const { by, past } = REQUEST_STATUSES[status];
  const ref = company.collection('requests').doc(requestId);
  const request = await fetchRow(ref, transaction);
  if (!request) throw new Refusal('This request does not exist.', { code: 'not-found' });
  if (request.status === status && request[by] === caller.id) return request;

  const obstacle = obstacleTo(status, request, caller.id, Date.now());
  if (obstacle) throw new Refusal(obstacle);

  const history = withStep(request, { event: status, memberId: caller.id, comment });
  const moved = { ...request, status, history };
  transaction.update(ref, stored({ status, history, decidedAt: serverTime() }));
  publishAbsence(transaction, company, moved);
  if (isApprovedLeave(moved)) scheduleCover(transaction, company, moved);

  const [otherId, whose] =
    by === 'memberId' ? [request.approverId, 'a'] : [request.memberId, 'your'];
  if (otherId !== caller.id)
    tellOfRequest(transaction, company, moved, otherId, `${caller.name} ${past} ${whose} request`);
  return moved;
}

/** Approves, rejects, withdraws or cancels. Of two at the same moment one wins, and the other is told. */
export const move = action({ schema: moveRequestSchema }, async (call) => {
  const request = await inTransaction((transaction) => applyMove(transaction, call));
  if (isApprovedLeave(request) && request.startAt <= Date.now())
    await rerouteRequests(call.company, request.memberId);
});
