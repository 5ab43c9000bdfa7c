import { withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { withDecider } from '@muster/domain/requests/request';
import { openStepOf, withStepApproved } from '@muster/domain/requests/routes';
import { approveManySchema, moveRequestSchema } from '@muster/domain/requests/schemas';
import { obstacleTo } from '@muster/domain/requests/statuses';
import { t } from '@muster/domain/words';
import { fetchMember } from '../directory/members.js';
import { settleNotices } from '../notifications/settle.js';
import { askAreas } from '../platform/areas.js';
import { action } from '../platform/callable.js';
import { inTransaction } from '../platform/database.js';
import { fetchAskedOnce, pickApprover } from './approver.js';
import { prepareEffects } from './effects.js';
import { askApprover, requestPath, tellOfOutcome } from './notices.js';
import { changeRequest, fetchRequest, hasJustDone } from './records.js';
import { followCover } from './reroute.js';

const closedAs = (status) => ({ status, decidedAt: Date.now() });

/** What approving the open step changes: the next approver, or else the status. */
async function approveStep(company, request, requester, transaction) {
  let next = withStepApproved({ ...request, heirId: null }, request.approverId, request.coveredIds);
  while (openStepOf(next)) {
    const asked = await fetchAskedOnce(company, next, requester, transaction);
    if (!asked)
      return { steps: next.steps, ...(await pickApprover(company, next, requester, transaction)) };
    next = withStepApproved(next, asked.id);
  }
  return { steps: next.steps, ...closedAs('approved') };
}

function refuseMove({ status, comment, seenId }, request, caller) {
  const obstacle = obstacleTo(status, request, caller.id, Date.now());
  if (obstacle) throw new Refusal(obstacle);
  if (seenId && seenId !== request.clientId)
    throw new Refusal(t('This request has been changed since you looked at it.'));
  if (status === 'returned' && !comment)
    throw new Refusal(t('Say what should be changed.'), { field: 'comment' });
}

async function applyMove(transaction, { input, caller, company }) {
  const { requestId, status, comment = '' } = input;
  const request = await fetchRequest(company, requestId, transaction);
  const mayMove = !obstacleTo(status, request, caller.id, Date.now());
  if (!mayMove && hasJustDone(caller, status, request)) return request;
  refuseMove(input, request, caller);

  const requester = await fetchMember(company, request.memberId, transaction);
  const outcome =
    status === 'approved'
      ? await approveStep(company, request, requester, transaction)
      : closedAs(status);
  const changes = {
    ...outcome,
    ...(status !== 'withdrawn' && withDecider(request, caller.id)),
    payment: request.kind === 'expense' && outcome.status === 'approved' ? 'due' : null,
    history: withStep(request, { event: status, memberId: caller.id, comment }),
  };
  const moved = { ...request, ...changes };
  const takeEffect = await prepareEffects(company, moved, transaction);
  changeRequest(transaction, company, request, changes);
  takeEffect();

  if (moved.status === 'pending') askApprover(transaction, company, moved, requester);
  else tellOfOutcome(transaction, company, moved, { actor: caller, requester });
  return moved;
}

async function moveOne(call) {
  const request = await inTransaction((transaction) => applyMove(transaction, call));
  const { company, caller } = call;
  const isClosed = request.status !== 'pending';
  await settleNotices(company, requestPath(request), { actorId: caller.id, isClosed });
  if (request.kind === 'correction') await askAreas('onArrival', company, request.memberId);
  if (request.status === 'cancelled') await askAreas('onRequestCut', company, request.id);
  if (request.kind === 'shorterLeave')
    await askAreas('onRequestCut', company, request.fields.absenceId);
  await followCover(company, request);
}

/** Approves, rejects, returns, withdraws or cancels. Of two at once one wins, and the other is told. */
export const move = action({ schema: moveRequestSchema }, moveOne);

/** Resolves to the `refusals`, each `{ requestId, reason }`. One holds up no other. */
export const approveMany = action({ schema: approveManySchema }, async (call) => {
  const refusals = [];
  for (const seen of call.input.requests) {
    try {
      await moveOne({ ...call, input: { ...seen, status: 'approved' } });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push({ requestId: seen.requestId, reason: error.message });
    }
  }
  return { refusals };
});
