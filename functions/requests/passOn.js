import { withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { withDecider } from '@muster/domain/requests/request';
import { approverIdsOf } from '@muster/domain/requests/routes';
import { passOnSchema } from '@muster/domain/requests/schemas';
import { obstacleTo } from '@muster/domain/requests/statuses';
import { t } from '@muster/domain/words';
import { fetchActiveMembers, fetchMember } from '../directory/members.js';
import { settleNotices } from '../notifications/settle.js';
import { action } from '../platform/callable.js';
import { inTransaction } from '../platform/database.js';
import { pickApprover } from './approver.js';
import { askApprover, requestPath } from './notices.js';
import { changeRequest, fetchRequest, hasJustDone } from './records.js';

function obstacleToPassing(request, { id, name }, caller) {
  if (id === request.memberId) return t('Nobody decides their own request.');
  if (id === caller.id) return t('It is with you already.');
  if (approverIdsOf(request).includes(id)) return t('{name} has approved it already.', { name });
  return null;
}

/** Gives the open step to a colleague of the approver's choice. */
export const passOn = action({ schema: passOnSchema }, async ({ input, caller, company }) => {
  const { requestId, toId, comment } = input;
  await inTransaction(async (transaction) => {
    const request = await fetchRequest(company, requestId, transaction);
    if (request.heirId === toId && hasJustDone(caller, 'passedOn', request)) return;
    const [heir] = await fetchActiveMembers(company, [toId], { transaction });
    const obstacle =
      obstacleTo('approved', request, caller.id) ?? obstacleToPassing(request, heir, caller);
    if (obstacle) throw new Refusal(obstacle);

    const requester = await fetchMember(company, request.memberId, transaction);
    const pick = await pickApprover(company, { ...request, heirId: toId }, requester, transaction);
    if (pick.coveredIds.includes(toId))
      throw new Refusal(t('{name} is away. Choose someone else.', { name: heir.name }));

    const history = withStep(request, { event: 'passedOn', memberId: caller.id, toId, comment });
    const changes = { ...pick, ...withDecider(request, caller.id), history };
    changeRequest(transaction, company, request, changes);
    askApprover(transaction, company, { ...request, ...changes }, requester);
  });
  await settleNotices(company, requestPath({ id: requestId }), { actorId: caller.id });
});
