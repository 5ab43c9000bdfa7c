import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import NotLoaded from '../common/NotLoaded';
import SalesRow from './SalesRow';

export default function CustomerOrders({ customer }) {
  const live = useSalesRecords({
    collection: 'orders',
    ownerIds: [customer.ownerId],
    having: { customerId: customer.id },
  });
  if (live.rows.length === 0 && !live.isLoaded) return <NotLoaded live={live} />;

  return (
    <Card>
      {live.rows.length === 0 && <ListRow title="No orders yet" />}
      {live.rows.map((order) => (
        <SalesRow key={order.id} collection="orders" record={order} />
      ))}
      {live.hasMore && <Button variant="text" label="Show more" onPress={live.loadMore} />}
    </Card>
  );
}
