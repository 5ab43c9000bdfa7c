import { t } from '@muster/domain/words';
import { useColleagues } from '../../hooks/directory/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { shareCustomer } from '../../services/sales/sales';
import Form from '../common/form/Form';
import PeopleField from '../common/form/PeopleField';
import ScrollSheet from '../common/ScrollSheet';

export default function ShareSheet({ record: { id, sharedIds }, onClose }) {
  const people = useColleagues();
  const form = useSchemaForm({
    stored: { sharedIds },
    onSubmit: (values) => shareCustomer({ id, ...values, seen: { sharedIds } }).then(onClose),
  });

  return (
    <ScrollSheet title={t('Share with colleagues')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <PeopleField
          form={form}
          name="sharedIds"
          label={t('Shared with')}
          hint={t('They see this customer with its orders, and can add to its history.')}
          people={people}
        />
      </Form>
    </ScrollSheet>
  );
}
