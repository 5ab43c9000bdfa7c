import { adjustBalanceSchema } from '@muster/domain/requests/settingSchemas';
import { say, t } from '@muster/domain/words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newClientId } from '../../services/outbox/items';
import { adjustBalance } from '../../services/requests/leave';
import { SIGNED_KEYPAD } from '../../services/device/typedNumbers';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

export default function AdjustBalanceSheet({ memberId, type, year, onClose }) {
  const form = useSchemaForm({
    schema: adjustBalanceSchema,
    defaults: { memberId, leaveType: type.id, year, days: '', reason: '' },
    draftKey: `balance/${memberId}/${type.id}/${year}`,
    newIds: () => ({ adjustmentId: newClientId() }),
    onSubmit: (values) => adjustBalance(values).then(onClose),
  });
  return (
    <ScrollSheet title={say([type.title, String(year)])} onClose={onClose}>
      <Form form={form} submitLabel={t('Adjust the balance')}>
        <TextField
          form={form}
          name="days"
          label={t('Days')}
          hint={t('Enter days to add, or with a minus to take.')}
          {...SIGNED_KEYPAD}
        />
        <TextField
          form={form}
          name="reason"
          label={t('Reason')}
          hint={t('They and their managers see it.')}
        />
      </Form>
    </ScrollSheet>
  );
}
