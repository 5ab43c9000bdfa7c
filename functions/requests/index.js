import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { fetchCount } from '../platform/database.js';
import { exportMonth } from './exportMonth.js';
import jobs from './jobs.js';
import { move } from './move.js';
import { handOverRequests, pendingRequestsOf, rerouteRequests } from './reroute.js';
import { submit } from './submit.js';
import tables from './tables.js';

export const requests = areaCallable({ submit, move, exportMonth }, { timeoutSeconds: 300 });

declareArea({
  jobs,
  tables,
  handover: {
    count: async (company, memberId) => ({
      approvals: await fetchCount(pendingRequestsOf(company).where('approverId', '==', memberId)),
    }),
    pass: handOverRequests,
  },
  onMemberChange: (company, { id }, { hasChanged }) =>
    ['managerId', 'role', 'active'].some(hasChanged) && rerouteRequests(company, id),
});
