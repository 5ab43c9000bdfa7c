import { dateAt, formatDate } from '@muster/domain/calendar';
import { formatMoney } from '@muster/domain/money';
import { t } from '@muster/domain/words';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Stack from '../../components/common/Stack';
import { salesPill } from '../../components/sales/salesLook';
import { APP_LOOKS } from '../../components/sales/appLooks';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesRecord } from '../../hooks/sales/useSalesRecord';
import { useRouter } from '../../hooks/useRouter';

const closing = (status) => ({ status, closedAt: Date.now() });

export default function OrderScreen({ id }) {
  const router = useRouter();
  const { timeZone } = useCompany();
  const { live, actions, mayChange, change, ownerName } = useSalesRecord('orders', id, 'OrderForm');

  return (
    <RecordScreen title={t('Order')} live={live} actions={actions}>
      {(order) => (
        <>
          <RecordCard
            record={order}
            title={formatMoney(order.amount, order.currency)}
            subtitle={order.title}
            status={salesPill(order.status)}
            facts={{
              [t('Closed')]: order.closedAt && formatDate(dateAt(order.closedAt, timeZone)),
              [t('Owner')]: ownerName,
            }}
          />
          <Card>
            <ListRow
              {...APP_LOOKS.customers}
              title={order.customerName}
              subtitle={t('Customer')}
              onPress={() => router.open('Customer', { id: order.customerId })}
            />
          </Card>
          {mayChange && order.status === 'draft' && (
            <Stack row>
              <Button
                grow
                variant="outlined"
                tone="slate"
                label={t('Mark as lost')}
                onPress={() => change(closing('lost'))}
              />
              <Button grow label={t('Mark as won')} onPress={() => change(closing('won'))} />
            </Stack>
          )}
        </>
      )}
    </RecordScreen>
  );
}
