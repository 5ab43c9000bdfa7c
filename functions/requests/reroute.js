import { withStep } from '@muster/domain/history';
import { fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';
import { pickApprover } from './approver.js';
import { askApprover } from './notices.js';

/** Gives a pending request the approver fields of `pick`, and tells its new approver. */
export function passRequest(writer, company, request, requester, pick) {
  const history = withStep(request, { event: 'passed', memberId: pick.approverId });
  writer.update(company.collection('requests').doc(request.id), stored({ ...pick, history }));
  askApprover(writer, company, { ...request, ...pick, history }, requester);
}

const reroute = (company, ref, now) =>
  inTransaction(async (transaction) => {
    const request = await fetchRow(ref, transaction);
    if (request.status !== 'pending') return;

    const requester = await fetchRow(
      company.collection('members').doc(request.memberId),
      transaction,
    );
    if (!requester.active) {
      const history = withStep(request, { event: 'withdrawn', memberId: requester.id });
      transaction.update(ref, stored({ status: 'withdrawn', decidedAt: serverTime(), history }));
      return;
    }

    const pick = await pickApprover(company, requester, transaction, now);
    if (pick.approverId === request.approverId) transaction.update(ref, pick);
    else passRequest(transaction, company, request, requester, pick);
  });

/** Passes each pending request that a change to this member bears on to whoever should now decide it. */
export async function rerouteRequests(company, memberId, now) {
  const pending = company.collection('requests').where('status', '==', 'pending').select();
  const ties = [
    ['memberId', '==', memberId],
    ['approverId', '==', memberId],
    ['coveredIds', 'array-contains', memberId],
    ['isOwnApprover', '==', true],
  ];
  for (const tie of ties) {
    const { docs } = await pending.where(...tie).get();
    for (const { ref } of docs) await reroute(company, ref, now);
  }
}
