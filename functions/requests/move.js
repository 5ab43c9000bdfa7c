import { withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { moveRequestSchema } from '@muster/domain/requests/schemas';
import { obstacleTo, REQUEST_STATUSES } from '@muster/domain/requests/statuses';
import { msg, t } from '@muster/domain/words';
import { settleNotices } from '../notifications/settle.js';
import { askAreas } from '../platform/areas.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';
import { prepareEffects } from './effects.js';
import { requestPath, tellOfRequest } from './notices.js';
import { rerouteRequests } from './reroute.js';

/** Whether it puts its requester on leave now, or brings them back. */
const changesWhoDecides = ({ kind, status, startAt }) =>
  ['leave', 'shorterLeave'].includes(kind) && status === 'approved' && startAt <= Date.now();

async function applyMove(transaction, { input, caller, company }) {
  const { requestId, status, comment } = input;
  const { by } = REQUEST_STATUSES[status];
  const ref = company.collection('requests').doc(requestId);
  const request = await fetchRow(ref, transaction);
  if (!request) throw new Refusal(t('This request does not exist.'), { code: 'not-found' });
  if (request.status === status && request[by] === caller.id) return request;

  const obstacle = obstacleTo(status, request, caller.id, Date.now());
  if (obstacle) throw new Refusal(obstacle);

  const history = withStep(request, { event: status, memberId: caller.id, comment });
  const moved = { ...request, status, history };
  const takeEffect = await prepareEffects(company, moved, transaction);
  transaction.update(ref, stored({ status, history, decidedAt: serverTime() }));
  takeEffect();

  const otherId = by === 'memberId' ? request.approverId : request.memberId;
  if (otherId !== caller.id)
    tellOfRequest(
      transaction,
      company,
      moved,
      otherId,
      msg(
        '{status, select, approved {{name} approved your request} rejected {{name} rejected your request} cancelled {{name} cancelled your request} other {{name} withdrew a request}}',
        { status, name: caller.name },
      ),
    );
  return moved;
}

/** Approves, rejects, withdraws or cancels. Of two at the same moment one wins, and the other is told. */
export const move = action({ schema: moveRequestSchema }, async (call) => {
  const request = await inTransaction((transaction) => applyMove(transaction, call));
  const { company, caller } = call;
  await settleNotices(company, requestPath(request), { actorId: caller.id, isClosed: true });
  if (request.kind === 'correction') await askAreas('onArrival', company, request.memberId);
  if (changesWhoDecides(request)) await rerouteRequests(company, request.memberId);
});
