import { fetchSuccessor } from '../directory/heirs.js';
import { fetchMember, peopleAbove } from '../directory/members.js';
import { fetchRows, timestamp } from '../platform/database.js';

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

async function* candidatesFor(company, requester, heirId, transaction) {
  const chosen = heirId && (await fetchMember(company, heirId, transaction));
  const heir = chosen && (await fetchSuccessor(company, chosen, 'approvals', transaction));
  if (heir && heir.id !== requester.id) yield heir;
  yield* peopleAbove(company, requester, transaction);
}

/**
 * The fields that say who decides a request. Someone on leave is covered by their deputy or the next
 * candidate, and listed in `coveredIds`. The requester decides only if there is nobody else at all.
 * `heirId` is who a handover gave the request to, and comes before the managers.
 */
export async function pickApprover(
  company,
  requester,
  transaction,
  { now = Date.now(), heirId = null } = {},
) {
  const leaveOf = (memberId) => fetchLeaveAt(now, company, memberId, transaction);
  const coveredIds = [];
  const picked = (approverId) => ({
    approverId,
    coveredIds,
    heirId,
    isOwnApprover: approverId === requester.id,
  });

  for await (const { id } of candidatesFor(company, requester, heirId, transaction)) {
    const leave = await leaveOf(id);
    if (!leave) return picked(id);
    coveredIds.push(id);

    const { deputyId } = leave.fields;
    const deputy =
      deputyId && deputyId !== requester.id && (await fetchMember(company, deputyId, transaction));
    if (!deputy?.active) continue;
    if (!(await leaveOf(deputyId))) return picked(deputyId);
    coveredIds.push(deputyId);
  }
  return picked(coveredIds[0] ?? requester.id);
}
