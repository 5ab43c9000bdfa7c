import { t } from '@muster/domain/words';
import SalesListScreen from '../../components/sales/SalesListScreen';

export default function CustomersScreen() {
  return <SalesListScreen title={t('Customers')} collection="customers" />;
}
