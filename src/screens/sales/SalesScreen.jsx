import { t } from '@muster/domain/words';
import SalesListScreen from '../../components/sales/SalesListScreen';
import SalesOverview from '../../components/sales/SalesOverview';

export default function SalesScreen() {
  return <SalesListScreen title={t('Sales')} collection="orders" Overview={SalesOverview} />;
}
