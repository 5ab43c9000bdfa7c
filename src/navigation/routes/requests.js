import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { recordQuery } from '../../redux/recordQuery';
import { selectScope } from '../../redux/session';

const LISTED_KINDS = 'leave|expense|trip|correction|form';

const ownList = ({ kind }) => ({
  name: 'Requests',
  params: { kind: REQUEST_KINDS[kind].shortens ?? kind },
});

function selectListOf({ requestId: id }, state) {
  const scope = selectScope(state);
  const [request] = recordQuery.select(state, { ...scope, collection: 'requests', id }).rows;
  const isOwn = request?.memberId === scope.memberId && request.kind in REQUEST_KINDS;
  return isOwn ? ownList(request) : { name: 'Approvals' };
}

const setting = (name, path) => ({ name, path: `admin/${path}`, tab: 'Admin', role: 'admin' });

export default [
  { name: 'Requests', path: `my-requests/:kind(${LISTED_KINDS})`, isList: true },
  {
    name: 'RequestForm',
    path: `my-requests/:kind(${LISTED_KINDS}|shorterLeave|shorterTrip)/new`,
    list: ownList,
  },
  { name: 'Request', path: 'requests/:requestId', list: selectListOf },
  { name: 'Approvals', path: 'approvals', isList: true },
  { name: 'ExportRequests', path: 'approvals/export', role: 'finance', list: 'Approvals' },
  { name: 'LeaveCalendar', path: 'leave-calendar' },
  { name: 'LeaveBalances', path: 'leave-balances' },
  { name: 'LeaveBalance', path: 'leave-balances/:memberId' },
  { name: 'ImportBalances', path: 'import-balances', role: 'people' },
  setting('RequestSettings', 'requests'),
  setting('ApprovalRoute', 'requests/routes/:routeKey'),
  setting('EditRequestForm', 'requests/form/:formId?'),
  setting('LeaveType', 'requests/leave-type/:leaveType?'),
  setting('ExpenseRules', 'requests/expenses'),
];
