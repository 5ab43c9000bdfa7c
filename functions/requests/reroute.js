import { withStep } from '@muster/domain/history';
import { withDecider } from '@muster/domain/requests/request';
import { stepFor } from '@muster/domain/requests/routes';
import { obstacleTo } from '@muster/domain/requests/statuses';
import { fetchSuccessor } from '../directory/heirs.js';
import { settleNotices, withdrawNotices } from '../notifications/settle.js';
import { fetchRow, fetchRowsById, inTransaction, timestamp } from '../platform/database.js';
import { pickApprover } from './approver.js';
import { askApprover, requestPath } from './notices.js';
import { changeRequest, pendingRequestsOf, requestsOf } from './records.js';

/** Resolves to `{ isWithdrawn }` or `{ formerApproverId }` if the request left its approver. */
const reroute = (company, ref, now) =>
  inTransaction(async (transaction) => {
    const request = await fetchRow(ref, transaction);
    const partyIds = [request.memberId, request.approverId];
    const [requester, approver] = await fetchRowsById(
      company.collection('members'),
      partyIds,
      transaction,
    );
    const isPending = request.status === 'pending';
    // Only its approver can cancel an absence that is still ahead, so that needs one too.
    const isOrphaned = !approver.active && !obstacleTo('cancelled', request, approver.id, now);

    if (isPending && !requester.active) {
      const history = withStep(request, { event: 'withdrawn', memberId: requester.id });
      changeRequest(transaction, company, request, {
        status: 'withdrawn',
        decidedAt: Date.now(),
        history,
      });
      return { isWithdrawn: true };
    }
    if (!isPending && !isOrphaned) return;

    const heir = approver.active
      ? null
      : await fetchSuccessor(company, approver, 'approvals', transaction);
    const heirId = heir?.id ?? request.heirId;
    const steps = isPending ? request.steps : [stepFor('manager')];
    const pick = await pickApprover(company, { steps, heirId }, requester, transaction, now);
    if (pick.approverId === approver.id) {
      transaction.update(ref, pick);
      return;
    }

    const history = withStep(request, { event: 'passed', memberId: pick.approverId });
    const listed = !isPending && withDecider(request, pick.approverId);
    changeRequest(transaction, company, request, { ...pick, ...listed, history });
    if (isPending) askApprover(transaction, company, { ...request, ...pick, history }, requester);
    return { formerApproverId: approver.id };
  });

async function rerouteAll(company, query, now) {
  const { docs } = await query.select().get();
  for (const { ref } of docs) {
    const { isWithdrawn, formerApproverId } = (await reroute(company, ref, now)) ?? {};
    if (isWithdrawn) await settleNotices(company, requestPath(ref), { isClosed: true });
    if (formerApproverId) await withdrawNotices(company, requestPath(ref), [formerApproverId]);
  }
}

/** Passes each pending request that a change to this member bears on to whoever should now decide it. */
export async function rerouteRequests(company, memberId, now = Date.now(), duties = []) {
  const ties = [
    ['memberId', '==', memberId],
    ['approverId', '==', memberId],
    ['coveredIds', 'array-contains', memberId],
    ['deciderIds', 'array-contains', memberId],
    ['isOwnApprover', '==', true],
    ...duties.map((duty) => ['waitsFor', '==', duty]),
  ];
  for (const tie of ties) await rerouteAll(company, pendingRequestsOf(company).where(...tie), now);
}

/** Approvals move when a request puts its requester on leave now, or brings them back. */
export async function followCover(company, { kind, status, startAt, memberId }) {
  const isInForce = ['approved', 'cancelled'].includes(status) && startAt <= Date.now();
  if (isInForce && ['leave', 'shorterLeave'].includes(kind))
    await rerouteRequests(company, memberId);
}

export async function handOverRequests(company, member) {
  const now = Date.now();
  const approvedAhead = requestsOf(company)
    .where('approverId', '==', member.id)
    .where('status', '==', 'approved')
    .where('startAt', '>', timestamp(now));
  await rerouteRequests(company, member.id, now);
  await rerouteAll(company, approvedAhead, now);
}
