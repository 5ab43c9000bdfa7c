import { formatPhone } from '@muster/domain/directory/contact';
import { nameOf } from '@muster/domain/directory/names';
import { say, t } from '@muster/domain/words';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import { Fact } from '../../components/common/Facts';
import ListRow from '../../components/common/ListRow';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import RowBoundary from '../../components/common/RowBoundary';
import Section from '../../components/common/Section';
import { APP_LOOKS } from '../../components/sales/appLooks';
import { contactFacts } from '../../components/sales/contactFacts';
import History from '../../components/sales/History';
import OrderTotals from '../../components/sales/OrderTotals';
import ReachButtons from '../../components/sales/ReachButtons';
import RecordMenu from '../../components/sales/RecordMenu';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useSalesRecord } from '../../hooks/sales/useSalesRecord';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { customerOrdersQuery } from '../../redux/sales/queries';

const renderContact = ({ name, title, phone, email }) => (
  <Fact
    label={title || t('Contact')}
    value={[name, phone && formatPhone(phone), email].filter(Boolean).join('\n')}
  />
);

export default function CustomerScreen({ id }) {
  const router = useRouter();
  const { formatMoment } = useDates();
  const membersById = useMembersById();
  const { live, actions, menu, mayChange, ownerName } = useSalesRecord(
    'customers',
    id,
    'CustomerForm',
  );
  const orders = useLive(customerOrdersQuery, { collection: 'customers', id });

  return (
    <RecordScreen title={t('Customer')} live={live} actions={actions}>
      {(customer) => (
        <Columns
          second={
            <>
              <OrderTotals
                orders={orders}
                onAdd={mayChange && (() => router.open('OrderForm', { customerId: id }))}
              />
              <History collection="customers" record={customer} orders={orders} />
            </>
          }
        >
          <RecordCard
            record={customer}
            title={customer.name}
            subtitle={customer.company}
            facts={{
              ...contactFacts(customer),
              [t('Last contact')]: customer.contactedAt && formatMoment(customer.contactedAt),
              [t('Owner')]: ownerName,
              [t('Shared with')]: say(
                customer.sharedIds.map((memberId) => nameOf(membersById.get(memberId))),
              ),
            }}
          >
            <ReachButtons collection="customers" record={customer} />
          </RecordCard>
          {customer.contacts.length > 0 && (
            <Section title={t('Further contacts')}>
              <Card padded>
                {customer.contacts.map((contact, index) => (
                  <RowBoundary key={index} row={contact} render={renderContact} />
                ))}
              </Card>
            </Section>
          )}
          {customer.fromLeadId !== null && menu.mayPass && (
            <Card>
              <ListRow
                {...APP_LOOKS.leads}
                title={t('Began as a lead')}
                onPress={() => router.open('Lead', { id: customer.fromLeadId })}
              />
            </Card>
          )}
          <RecordMenu {...menu} />
        </Columns>
      )}
    </RecordScreen>
  );
}
