import { t } from '@muster/domain/words';
import SalesListScreen from '../../components/sales/SalesListScreen';

export default function LeadsScreen() {
  return <SalesListScreen title={t('Leads')} collection="leads" />;
}
