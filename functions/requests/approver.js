import { fetchManagersAbove } from '../directory/members.js';
import { fetchRow, fetchRows, timestamp } from '../platform/database.js';

async function fetchLeaveAt(now, company, memberId, transaction) {
  const ahead = company
    .collection('requests')
    .where('memberId', '==', memberId)
    .where('status', '==', 'approved')
    .where('endAt', '>', timestamp(now));
  return (await fetchRows(ahead, transaction)).find(
    ({ kind, startAt }) => kind === 'leave' && startAt <= now,
  );
}

/** The managers, nearest first, and then the admins, those who have signed in first. */
async function* candidatesFor(company, requester, transaction) {
  yield* await fetchManagersAbove(company, requester, transaction);
  const admins = await fetchRows(
    company.collection('members').where('role', '==', 'admin').where('active', '==', true),
    transaction,
  );
  yield* admins.filter(({ id }) => id !== requester.id).sort((a, b) => !a.userId - !b.userId);
}

/**
 * The fields that say who decides a request. Someone on leave is covered by their deputy or the next
 * candidate, and listed in `coveredIds`. The requester decides only if there is nobody else at all.
 */
export async function pickApprover(company, requester, transaction, now = Date.now()) {
  const leaveOf = (memberId) => fetchLeaveAt(now, company, memberId, transaction);
  const coveredIds = [];
  const picked = (approverId) => ({
    approverId,
    coveredIds,
    isOwnApprover: approverId === requester.id,
  });

  for await (const { id } of candidatesFor(company, requester, transaction)) {
    const leave = await leaveOf(id);
    if (!leave) return picked(id);
    coveredIds.push(id);

    const { deputyId } = leave.fields;
    const deputy =
      deputyId &&
      deputyId !== requester.id &&
      (await fetchRow(company.collection('members').doc(deputyId), transaction));
    if (deputy?.active && !(await leaveOf(deputyId))) return picked(deputyId);
  }
  return picked(coveredIds[0] ?? requester.id);
}
