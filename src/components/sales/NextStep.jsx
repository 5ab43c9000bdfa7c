import { addDays } from '@muster/domain/calendar';
import { partyNameOf } from '@muster/domain/sales/kinds';
import { nextStepSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSend } from '../../hooks/useSend';
import { newActivity } from '../../services/sales/activities';
import Button from '../common/Button';
import Card from '../common/Card';
import DateField from '../common/form/DateField';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ListRow from '../common/ListRow';
import ScrollSheet from '../common/ScrollSheet';
import Section from '../common/Section';
import StatusPill from '../common/StatusPill';
import { stepPill } from './salesLook';

const NO_STEP = { nextStep: '', nextDate: '' };

function StepSheet({ lead: { id, nextStep, nextDate }, today, change, onClose }) {
  const save = (step) => change(step).then(onClose);
  const form = useSchemaForm({
    schema: nextStepSchema,
    defaults: { nextStep, nextDate: nextDate || addDays(today, 1) },
    draftKey: `next-step/${id}`,
    onSubmit: save,
  });

  return (
    <ScrollSheet title={t('Next step')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <TextField
          form={form}
          name="nextStep"
          label={t('What to do')}
          placeholder={t('Call about the quote')}
          autoFocus
        />
        <DateField form={form} name="nextDate" label={t('Date')} />
      </Form>
      {nextDate !== '' && (
        <Button variant="text" tone="red" label={t('Remove')} onPress={() => save(NO_STEP)} />
      )}
    </ScrollSheet>
  );
}

/** A lead's next step. With `change`, it can be planned, and one that is done asks for the next. */
export default function NextStep({ lead, change }) {
  const today = useToday();
  const send = useSend();
  const [isPlanning, setIsPlanning] = useState(false);
  const [finish] = useAction(async () => {
    await send(newActivity, {
      collection: 'leads',
      recordId: lead.id,
      name: partyNameOf(lead),
      kind: 'step',
      text: lead.nextStep,
    });
    await change(NO_STEP);
    setIsPlanning(true);
  });
  const hasStep = lead.nextDate !== '';
  const none = change ? t('Plan the next step') : t('No next step');

  return (
    <Section
      title={t('Next step')}
      trailing={
        Boolean(change) &&
        hasStep && <Button variant="text" label={t('step|Mark as done')} onPress={finish} />
      }
    >
      <Card>
        <ListRow
          title={hasStep ? lead.nextStep : none}
          trailing={hasStep ? <StatusPill {...stepPill(lead, today)} /> : undefined}
          onPress={change && (() => setIsPlanning(true))}
        />
      </Card>
      {isPlanning && (
        <StepSheet lead={lead} today={today} change={change} onClose={() => setIsPlanning(false)} />
      )}
    </Section>
  );
}
