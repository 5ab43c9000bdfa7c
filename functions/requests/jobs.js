import { fetchMember } from '../directory/members.js';
import { companyRef, fetchRow, inTransaction } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { askApprover } from './notices.js';
import { requestsOf } from './records.js';
import { rerouteRequests } from './reroute.js';

/** A member's approvals move on when their leave begins, and come back when it ends. */
export function scheduleCover(writer, company, leave) {
  for (const edge of ['startAt', 'endAt']) {
    scheduleJob(writer, {
      companyId: company.id,
      kind: 'coverLeave',
      key: `${leave.id}-${edge}`,
      dueAt: leave[edge],
      data: { memberId: leave.memberId },
    });
  }
}

const chaseRequest = ({ companyId, requestId, approverId, reminders, now }) =>
  inTransaction(async (transaction) => {
    const company = companyRef(companyId);
    const request = await fetchRow(requestsOf(company).doc(requestId), transaction);
    if (request?.status !== 'pending' || request.approverId !== approverId) return;
    const requester = await fetchMember(company, request.memberId, transaction);
    askApprover(transaction, company, request, requester, { reminders, now });
  });

export default {
  chaseRequest,
  coverLeave: ({ companyId, memberId, now }) =>
    rerouteRequests(companyRef(companyId), memberId, now),
};
