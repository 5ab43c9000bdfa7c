import { mdiPlus } from '@mdi/js';
import { t } from '@muster/domain/words';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ListRow from '../../components/common/ListRow';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Section from '../../components/common/Section';
import CallButton from '../../components/sales/CallButton';
import CustomerOrders from '../../components/sales/CustomerOrders';
import { contactFacts } from '../../components/sales/salesLook';
import { APP_LOOKS } from '../../components/sales/appLooks';
import { useSalesRecord } from '../../hooks/sales/useSalesRecord';
import { useRouter } from '../../hooks/useRouter';

export default function CustomerScreen({ id }) {
  const router = useRouter();
  const { live, actions, mayChange, ownerName } = useSalesRecord('customers', id, 'CustomerForm');
  const addOrder = (
    <Button
      variant="text"
      icon={mdiPlus}
      label={t('New order')}
      onPress={() => router.open('OrderForm', { customerId: id })}
    />
  );

  return (
    <RecordScreen title={t('Customer')} live={live} actions={actions}>
      {(customer) => (
        <Columns
          second={
            <Section title={t('Orders')} trailing={mayChange && addOrder}>
              <CustomerOrders customer={customer} />
            </Section>
          }
        >
          <RecordCard
            record={customer}
            title={customer.name}
            subtitle={customer.company}
            facts={{ ...contactFacts(customer), [t('Owner')]: ownerName }}
          >
            <CallButton phone={customer.phone} />
          </RecordCard>
          {customer.fromLeadId !== null && (
            <Card>
              <ListRow
                {...APP_LOOKS.leads}
                title={t('Began as a lead')}
                onPress={() => router.open('Lead', { id: customer.fromLeadId })}
              />
            </Card>
          )}
        </Columns>
      )}
    </RecordScreen>
  );
}
