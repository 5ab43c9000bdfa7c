import { companyRef } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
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

export default {
  coverLeave: ({ companyId, memberId, now }) =>
    rerouteRequests(companyRef(companyId), memberId, now),
};
