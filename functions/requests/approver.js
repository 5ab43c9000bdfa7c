import { withStep } from '@muster/domain/history';
import { fetchManagersAbove } from '../directory/members.js';
import { fetchRow, fetchRows, inTransaction, serverTime, stored } from '../platform/database.js';
import { askApprover } from './notices.js';

/** The manager, else the next one up, else an admin, and the requester only if nobody else could. */
export async function pickApprover(company, requester, transaction) {
  const [manager] = await fetchManagersAbove(company, requester, transaction);
  if (manager) return manager;

  const admins = await fetchRows(
    company.collection('members').where('role', '==', 'admin').where('active', '==', true),
    transaction,
  );
  const others = admins.filter(({ id }) => id !== requester.id);
  return others.find(({ userId }) => userId) ?? others[0] ?? requester;
}

const reroute = (company, ref) =>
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

    const { id: approverId } = await pickApprover(company, requester, transaction);
    if (approverId === request.approverId) return;
    const history = withStep(request, { event: 'passed', memberId: approverId });
    const change = { approverId, isOwnApprover: approverId === requester.id, history };
    transaction.update(ref, stored(change));
    askApprover(transaction, company, { ...request, ...change }, requester);
  });

/** Passes each pending request that a change to this member bears on to whoever should now decide it. */
export async function rerouteRequests(company, memberId) {
  const pending = company.collection('requests').where('status', '==', 'pending').select();
  for (const [field, value] of Object.entries({
    memberId,
    approverId: memberId,
    isOwnApprover: true,
  })) {
    const { docs } = await pending.where(field, '==', value).get();
    for (const { ref } of docs) await reroute(company, ref);
  }
}
