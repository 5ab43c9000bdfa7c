import { requestsPath, watchApprovals, watchMyRequests } from '../../services/requests/requests';
import { liveQuery } from '../liveQuery';

export const myRequestsQuery = liveQuery('requestsOfMine', watchMyRequests, {
  pageSize: 30,
  pendingIn: requestsPath,
  belongs: ({ fields }, { kind }) => fields.kind === kind,
});

export const approvalsQuery = liveQuery('requestsToDecide', watchApprovals, { pageSize: 30 });
