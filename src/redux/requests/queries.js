import { kindsListedWith } from '@muster/domain/requests/kinds';
import {
  requestsPath,
  watchAllRequests,
  watchApprovals,
  watchMyRequests,
} from '../../services/requests/requests';
import { liveQuery } from '../liveQuery';

export const myRequestsQuery = liveQuery('requestsOfMine', watchMyRequests, {
  pageSize: 30,
  pendingIn: requestsPath,
  belongs: ({ fields }, { kind }) => kindsListedWith(kind).includes(fields.kind),
});

export const approvalsQuery = liveQuery('requestsToDecide', watchApprovals, {
  pageSize: 30,
  isCounted: ({ isDecided }) => !isDecided,
});

export const allRequestsQuery = liveQuery('requestsOfAll', watchAllRequests, { pageSize: 30 });
