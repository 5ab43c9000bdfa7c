import { t } from '@muster/domain/words';
import RecordFormScreen from '../../components/common/RecordFormScreen';
import SalesContactForm from '../../components/sales/SalesContactForm';

export default function CustomerFormScreen({ id }) {
  return (
    <RecordFormScreen
      title={id ? t('Edit customer') : t('New customer')}
      collection="customers"
      id={id}
      Form={SalesContactForm}
    />
  );
}
