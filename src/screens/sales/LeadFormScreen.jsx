import { t } from '@muster/domain/words';
import RecordFormScreen from '../../components/common/RecordFormScreen';
import SalesContactForm from '../../components/sales/SalesContactForm';

export default function LeadFormScreen({ id }) {
  return (
    <RecordFormScreen
      title={id ? t('Edit lead') : t('New lead')}
      collection="leads"
      id={id}
      Form={SalesContactForm}
    />
  );
}
