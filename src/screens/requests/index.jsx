import { searchedIn } from '@muster/domain/forms/kinds';
import { titleOf } from '@muster/domain/requests/kinds';
import { formatSpan, spanOf } from '@muster/domain/spans';
import { t } from '@muster/domain/words';
import { APP_LOOKS } from '../../components/requests/appLooks';
import AwayThisWeek from '../../components/requests/AwayThisWeek';
import { editRouteOf } from '../../components/requests/RequestMoves';
import RequestRow from '../../components/requests/RequestRow';
import { useApprovalNeeds } from '../../hooks/requests/useApprovalNeeds';
import { approvalsQuery, myRequestsQuery } from '../../redux/requests/queries';
import ApprovalRouteScreen from './ApprovalRouteScreen';
import ApprovalsScreen from './ApprovalsScreen';
import EditRequestFormScreen from './EditRequestFormScreen';
import ExpenseRulesScreen from './ExpenseRulesScreen';
import ExportRequestsScreen from './ExportRequestsScreen';
import ImportBalancesScreen from './ImportBalancesScreen';
import LeaveBalanceScreen from './LeaveBalanceScreen';
import LeaveBalancesScreen from './LeaveBalancesScreen';
import LeaveCalendarScreen from './LeaveCalendarScreen';
import LeaveTypeScreen from './LeaveTypeScreen';
import RequestFormScreen from './RequestFormScreen';
import RequestScreen from './RequestScreen';
import RequestSettingsScreen from './RequestSettingsScreen';
import RequestsScreen from './RequestsScreen';

const tileOf = (kind, name, order) => ({
  id: kind,
  name,
  ...APP_LOOKS[kind],
  route: ['Requests', { kind }],
  group: 'time',
  order,
});

function describeUnsent({ fields: request, status }, id) {
  const { kind, fields } = request;
  return {
    ...APP_LOOKS[kind],
    title: titleOf(request),
    subject: formatSpan(spanOf(request)),
    texts: [
      fields.purpose,
      fields.reason,
      ...(fields.lines ?? []).map(({ note }) => note),
      ...searchedIn(fields.questions ?? [], fields.answers),
    ],
    // One that is on its way cannot be changed.
    form: status === 'failed' && editRouteOf({ ...request, id }),
  };
}

export default {
  order: 10,
  screens: {
    Approvals: ApprovalsScreen,
    ExportRequests: ExportRequestsScreen,
    RequestForm: RequestFormScreen,
    Request: RequestScreen,
    Requests: RequestsScreen,
    ApprovalRoute: ApprovalRouteScreen,
    EditRequestForm: EditRequestFormScreen,
    ExpenseRules: ExpenseRulesScreen,
    ImportBalances: ImportBalancesScreen,
    LeaveBalance: LeaveBalanceScreen,
    LeaveBalances: LeaveBalancesScreen,
    LeaveCalendar: LeaveCalendarScreen,
    LeaveType: LeaveTypeScreen,
    RequestSettings: RequestSettingsScreen,
  },
  tiles: [
    {
      ...tileOf('leave', t('Leave'), 50),
      innerRoutes: ['LeaveCalendar', 'LeaveBalances', 'LeaveBalance', 'ImportBalances'],
    },
    tileOf('expense', t('Expenses'), 60),
    tileOf('trip', t('Trips'), 70),
    { ...tileOf('form', t('Forms'), 75), isFor: (me, company) => Boolean(company.hasRequestForms) },
    {
      id: 'approvals',
      name: t('Approvals'),
      ...APP_LOOKS.approvals,
      route: ['Approvals'],
      isEssential: true,
      order: 120,
    },
  ],
  useNeeds: useApprovalNeeds,
  TodaySideCard: AwayThisWeek,
  records: {
    requests: {
      label: t('Requests'),
      render: (request, { me }) => (
        <RequestRow request={request} showsRequester={Boolean(me) && request.memberId !== me.id} />
      ),
      useSources: () => ({
        asked: [{ side: 'memberId' }, { side: 'approverId' }, { sideMap: 'involved' }],
        kept: [
          { query: approvalsQuery, stage: 'waiting', isAlwaysLive: true },
          { query: approvalsQuery, stage: 'decided' },
          ...['leave', 'expense', 'trip', 'form'].map((kind) => ({ query: myRequestsQuery, kind })),
        ],
      }),
    },
  },
  unsent: { requests: describeUnsent },
  noticeKinds: { requests: { ...APP_LOOKS.approvals, title: t('Requests') } },
};
