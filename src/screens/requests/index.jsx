import { titleOf } from '@muster/domain/requests/kinds';
import { formatSpan, spanOf } from '@muster/domain/spans';
import { t } from '@muster/domain/words';
import { APP_LOOKS } from '../../components/requests/appLooks';
import RequestRow from '../../components/requests/RequestRow';
import { useApprovalNeeds } from '../../hooks/requests/useApprovalNeeds';
import { approvalsQuery, myRequestsQuery } from '../../redux/requests/queries';
import ApprovalsScreen from './ApprovalsScreen';
import ExportRequestsScreen from './ExportRequestsScreen';
import RequestFormScreen from './RequestFormScreen';
import RequestScreen from './RequestScreen';
import RequestsScreen from './RequestsScreen';

const tileOf = (kind, name, order) => ({
  id: kind,
  name,
  ...APP_LOOKS[kind],
  route: ['Requests', { kind }],
  group: 'time',
  order,
});

function describeUnsent({ fields: request, status }, requestId) {
  const { kind, fields } = request;
  return {
    ...APP_LOOKS[kind],
    title: titleOf(request),
    subject: formatSpan(spanOf(request)),
    texts: [fields.purpose, fields.reason, fields.note],
    // One that is on its way cannot be changed.
    form: status === 'failed' && ['RequestForm', { kind, requestId }],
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
  },
  tiles: [
    tileOf('leave', t('Leave'), 50),
    tileOf('expense', t('Expenses'), 60),
    tileOf('trip', t('Trips'), 70),
    {
      id: 'approvals',
      name: t('Approvals'),
      ...APP_LOOKS.approvals,
      route: ['Approvals'],
      order: 120,
    },
  ],
  useNeeds: useApprovalNeeds,
  records: {
    requests: {
      label: t('Requests'),
      render: (request, { me }) => (
        <RequestRow request={request} showsRequester={Boolean(me) && request.memberId !== me.id} />
      ),
      useSources: () => ({
        asked: [{ side: 'memberId' }, { side: 'approverId' }],
        kept: [
          { query: approvalsQuery, isDecided: false, isAlwaysLive: true },
          { query: approvalsQuery, isDecided: true },
          ...['leave', 'expense', 'trip'].map((kind) => ({ query: myRequestsQuery, kind })),
        ],
      }),
    },
  },
  unsent: { requests: describeUnsent },
  noticeKinds: { requests: { ...APP_LOOKS.approvals, title: t('Requests') } },
};
