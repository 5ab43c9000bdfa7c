import { partyNameOf } from '@muster/domain/sales/kinds';
import { lostSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { convertLead } from '../../services/sales/sales';
import Chips from '../common/Chips';
import ConfirmSheet from '../common/ConfirmSheet';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

const USUAL_REASONS = [
  t('Too expensive'),
  t('Chose a competitor'),
  t('Stopped answering'),
  t('Not the right time'),
].map((label) => ({ value: label, label }));

function LostSheet({ lead, change, onClose }) {
  const form = useSchemaForm({
    schema: lostSchema,
    defaults: { lostReason: lead.lostReason },
    onSubmit: (values) => change({ stage: 'lost', ...values }).then(onClose),
  });
  const reason = useWatch({ control: form.control, name: 'lostReason' });
  return (
    <ScrollSheet title={partyNameOf(lead)} onClose={onClose}>
      <Form form={form} submitLabel={t('Mark as lost')}>
        <TextField form={form} name="lostReason" label={t('Why it was lost')} />
        <Chips
          label={t('Reason')}
          options={USUAL_REASONS}
          value={reason}
          onChange={(usual) => form.setValue('lostReason', usual)}
        />
      </Form>
    </ScrollSheet>
  );
}

/** Asks before a lead takes one of its last stages, 'lost' or 'converted'. */
export default function CloseLeadSheet({ lead, stage, change, onConverted, onClose }) {
  if (stage === 'lost') return <LostSheet lead={lead} change={change} onClose={onClose} />;
  return (
    <ConfirmSheet
      tone="brand"
      title={t('Make {name} a customer?', { name: partyNameOf(lead) })}
      message={[
        t('The lead is closed, and the customer gets its details and history.'),
        lead.nextStep && t('Its next step will no longer come up: {step}', { step: lead.nextStep }),
      ]
        .filter(Boolean)
        .join('\n')}
      confirmLabel={t('Convert')}
      onConfirm={() => convertLead(lead.id).then(onConverted)}
      onClose={onClose}
    />
  );
}
