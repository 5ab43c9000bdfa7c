import { t } from '@muster/domain/words';
import RecordFormScreen from '../../components/common/RecordFormScreen';
import RecordScreen from '../../components/common/RecordScreen';
import OrderForm from '../../components/sales/OrderForm';
import { useRecord } from '../../hooks/useRecord';

export default function OrderFormScreen({ id, customerId }) {
  const title = id ? t('Edit order') : t('New order');
  const live = useRecord('customers', customerId);
  if (customerId && !live.row) return <RecordScreen title={title} live={live} />;

  const customer = live.row && { id: customerId, name: live.row.name };
  return (
    <RecordFormScreen
      title={title}
      collection="orders"
      id={id}
      Form={OrderForm}
      customer={customer}
    />
  );
}
