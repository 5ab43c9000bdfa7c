import { dateAt, formatDate } from '@muster/domain/calendar';
import { formatPhone } from '@muster/domain/directory/contact';
import { nameOf } from '@muster/domain/directory/names';
import { formatMoney, formatTotals } from '@muster/domain/money';
import { isOpenLead } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import { useMemo } from 'react';
import { useCompany, useMembersById } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import RecordPill from '../common/RecordPill';
import Table from '../common/table/Table';
import Text from '../common/Text';
import { SALES_LOOKS, salesPill } from './salesLook';

const textColumn = (title, field, flex) => ({ title, flex, valueIn: (record) => record[field] });

const pillColumn = (title, field) => ({
  title,
  valueIn: (record) => record[field] && salesPill(record[field]).label,
  render: (record) => (
    <RecordPill record={record} status={record[field] && salesPill(record[field])} />
  ),
});

const moneyColumn = (title) => ({
  ...textColumn(title, 'amount', 1.3),
  isNumeric: true,
  render: ({ amount, currency }) => (amount ? formatMoney(amount, currency) : ''),
  totalOf: (records) => formatTotals(records).join('\n'),
});

const dayColumn = (title, dateIn) => ({
  title,
  valueIn: dateIn,
  render: (record) => dateIn(record) && formatDate(dateIn(record)),
});

const CONTACT = [
  textColumn(t('Company'), 'company', 1.5),
  { title: t('Phone'), flex: 1.2, valueIn: ({ phone }) => phone && formatPhone(phone) },
];

function columnsFor(collection, { membersById, timeZone, open }) {
  const dateColumn = (title, field) => ({
    ...textColumn(title, field),
    render: (record) => (record[field] ? formatDate(dateAt(record[field], timeZone)) : ''),
  });
  const firstColumn = (title, field) => ({
    ...textColumn(title, field, 1.5),
    render: (record) => (
      <Text variant="label" numberOfLines={1}>
        {record[field]}
      </Text>
    ),
    controlOf: ({ id }) => ({ onPress: () => open(id) }),
  });
  const owner = { title: t('Owner'), valueIn: ({ ownerId }) => nameOf(membersById.get(ownerId)) };
  const added = dateColumn(t('Added'), 'createdAt');

  return {
    leads: [
      firstColumn(t('Name'), 'name'),
      ...CONTACT,
      owner,
      textColumn(t('Source'), 'source'),
      dayColumn(t('Next step'), (lead) => (isOpenLead(lead) ? lead.nextDate : '')),
      pillColumn(t('Stage'), 'stage'),
      moneyColumn(t('lead|Value')),
    ],
    customers: [
      firstColumn(t('Name'), 'name'),
      ...CONTACT,
      textColumn(t('Address'), 'address', 2),
      owner,
      dateColumn(t('Last contact'), 'contactedAt'),
      {
        ...added,
        render: (record) => (record.outbox ? <RecordPill record={record} /> : added.render(record)),
      },
    ],
    orders: [
      firstColumn(t('Customer'), 'customerName'),
      textColumn(t('order|Number'), 'number', 0.8),
      textColumn(t('Description'), 'title', 1.5),
      owner,
      dayColumn(t('Date'), ({ date }) => date),
      dateColumn(t('Closed'), 'closedAt'),
      pillColumn(t('Status'), 'status'),
      moneyColumn(t('Amount')),
    ],
  }[collection];
}

export default function SalesTable({ collection, live, ...table }) {
  const router = useRouter();
  const membersById = useMembersById();
  const { timeZone } = useCompany();
  const columns = useMemo(() => {
    const open = (id) => router.open(SALES_LOOKS[collection].route, { id });
    return columnsFor(collection, { membersById, timeZone, open });
  }, [collection, membersById, timeZone, router]);

  return <Table rows={live.rows} columns={columns} live={live} {...table} />;
}
