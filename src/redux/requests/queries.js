import { kindsListedWith } from '@muster/domain/requests/kinds';
import { watchLedgers } from '../../services/requests/leave';
import { requestsPath, watchApprovals, watchMyRequests } from '../../services/requests/requests';
import { watchRequestForms } from '../../services/requests/settings';
import { liveQuery } from '../liveQuery';

export const myRequestsQuery = liveQuery('requestsOfMine', watchMyRequests, {
  pageSize: 30,
  pendingIn: requestsPath,
  belongs: ({ fields }, { kind }) => kindsListedWith(kind).includes(fields.kind),
});

export const approvalsQuery = liveQuery('requestsToDecide', watchApprovals, {
  pageSize: 30,
  isCounted: ({ stage }) => ['waiting', 'returned', 'toPay'].includes(stage),
});

export const requestFormsQuery = liveQuery('requestForms', watchRequestForms);

export const ledgersQuery = liveQuery('leaveLedgers', watchLedgers);
