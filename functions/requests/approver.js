import { DUTIES } from '@muster/domain/duties';
import { indexById } from '@muster/domain/lists';
import {
  approverIdsOf,
  candidatesFor,
  firstChoiceFor,
  openStepOf,
} from '@muster/domain/requests/routes';
import { fetchSuccessor } from '../directory/heirs.js';
import {
  fetchAdmins,
  fetchDutyHolders,
  fetchManagersAbove,
  fetchMember,
} from '../directory/members.js';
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

async function fetchInPlaceOf(company, memberId, transaction) {
  const member = memberId && (await fetchMember(company, memberId, transaction));
  return member && ((await fetchSuccessor(company, member, 'approvals', transaction)) ?? member);
}

async function fetchCandidates(company, step, requester, transaction) {
  const named = await fetchInPlaceOf(company, step.memberId, transaction);
  const known = await Promise.all([
    fetchManagersAbove(company, requester, transaction, { withFormer: true }),
    fetchAdmins(company, transaction),
    step.who in DUTIES ? fetchDutyHolders(company, step.who, transaction) : [],
    named ? fetchManagersAbove(company, named, transaction, { withFormer: true }) : [],
  ]);
  const membersById = indexById([...known.flat(), named ?? requester]);
  return candidatesFor({ ...step, memberId: named?.id }, requester, membersById);
}

/**
 * Who has approved an earlier step and is also the one for the open step, so need not be asked again.
 * Someone who only covered for a colleague leaves it to another, if there is one.
 */
export async function fetchAskedOnce(company, request, requester, transaction) {
  const step = openStepOf(request);
  const candidates = await fetchCandidates(company, step, requester, transaction);
  const earlierIds = approverIdsOf(request);
  const choice = firstChoiceFor(step, candidates, earlierIds) ?? requester;
  const isAnyoneLeft = candidates.some(({ id }) => !earlierIds.includes(id));
  const counts = ({ approvedById, isCover }) =>
    approvedById === choice.id && !(isCover && isAnyoneLeft);
  return request.steps.some(counts) ? choice : null;
}

/**
 * The fields that say who decides a request's open step. Someone on leave is covered by their deputy or the
 * next candidate, and listed in `coveredIds`. The requester decides only if there is nobody else at all.
 * The request's `heirId` is who it was handed or passed to, and comes before the candidates.
 */
export async function pickApprover(company, request, requester, transaction, now = Date.now()) {
  const step = openStepOf(request);
  const { heirId = null } = request;
  const heir = await fetchInPlaceOf(company, heirId, transaction);
  const candidates = await fetchCandidates(company, step, requester, transaction);
  const barredIds = [requester.id, ...approverIdsOf(request)];
  const mayDecide = (member) => member?.active && !barredIds.includes(member.id);

  const leaveOf = (memberId) => fetchLeaveAt(now, company, memberId, transaction);
  const coveredIds = [];
  const picked = (approverId) => ({
    approverId,
    waitsFor: step.who,
    coveredIds,
    heirId,
    isOwnApprover: approverId === requester.id,
  });

  for (const { id } of [heir, ...candidates].filter(mayDecide)) {
    const leave = await leaveOf(id);
    if (!leave) return picked(id);
    coveredIds.push(id);

    const { deputyId } = leave.fields;
    if (!mayDecide(deputyId && (await fetchMember(company, deputyId, transaction)))) continue;
    if (!(await leaveOf(deputyId))) return picked(deputyId);
    coveredIds.push(deputyId);
  }
  return picked(coveredIds[0] ?? (candidates[0] ?? requester).id);
}
