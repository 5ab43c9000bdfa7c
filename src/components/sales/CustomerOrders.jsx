import { t } from '@muster/domain/words';
import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import NotLoaded from '../common/NotLoaded';
import RowBoundary from '../common/RowBoundary';
import SalesRow from './SalesRow';

const renderOrder = (order) => <SalesRow collection="orders" record={order} />;

export default function CustomerOrders({ customer }) {
  const live = useSalesRecords({
    collection: 'orders',
    ownerIds: [customer.ownerId],
    having: { customerId: customer.id },
  });
  if (live.rows.length === 0 && !live.isLoaded) return <NotLoaded live={live} />;

  return (
    <Card>
      {live.rows.length === 0 && <ListRow title={t('No orders yet')} />}
      {live.rows.map((order) => (
        <RowBoundary key={order.id} row={order} render={renderOrder} />
      ))}
      {live.hasMore && <Button variant="text" label={t('Show more')} onPress={live.loadMore} />}
    </Card>
  );
}
