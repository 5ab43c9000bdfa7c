import { dateAt, formatDate } from '@muster/domain/calendar';
import { formatMoney } from '@muster/domain/money';
import { lineTotal } from '@muster/domain/sales/orders';
import { formatCount } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import RowBoundary from '../../components/common/RowBoundary';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import RecordMenu from '../../components/sales/RecordMenu';
import { salesPill } from '../../components/sales/salesLook';
import { APP_LOOKS } from '../../components/sales/appLooks';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesRecord } from '../../hooks/sales/useSalesRecord';
import { useRouter } from '../../hooks/useRouter';

const closing = (status) => ({ status, closedAt: Date.now() });

function Line({ line, currency }) {
  return (
    <ListRow
      title={line.item}
      subtitle={`${formatCount(line.quantity)} × ${formatMoney(line.price, currency)}`}
      subtitleLines={0}
      trailing={<Text variant="label">{formatMoney(lineTotal(line, currency), currency)}</Text>}
    />
  );
}

export default function OrderScreen({ id }) {
  const router = useRouter();
  const { timeZone } = useCompany();
  const { live, actions, menu, mayChange, change, ownerName } = useSalesRecord(
    'orders',
    id,
    'OrderForm',
  );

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
              [t('order|Number')]: order.number && `#${order.number}`,
              [t('Date')]: formatDate(order.date),
              [t('Closed')]: order.closedAt && formatDate(dateAt(order.closedAt, timeZone)),
              [t('Owner')]: ownerName,
            }}
          />
          {order.lines.length > 0 && (
            <Card>
              {order.lines.map((line, index) => (
                <RowBoundary
                  key={index}
                  row={line}
                  render={() => <Line line={line} currency={order.currency} />}
                />
              ))}
            </Card>
          )}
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
          <RecordMenu {...menu} />
        </>
      )}
    </RecordScreen>
  );
}
