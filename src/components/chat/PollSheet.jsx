import { pollSchema } from '@muster/domain/chat/schemas';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import { useController, useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';
import SwitchRow from '../common/SwitchRow';

const BLANK = { question: '', options: Array(LIMITS.pollOptions).fill(''), allowsMany: false };

export default function PollSheet({ conversationId, sendContent, onClose }) {
  const form = useSchemaForm({
    schema: pollSchema,
    defaults: BLANK,
    draftKey: `poll/${conversationId}`,
    onSubmit: ({ question, ...poll }) =>
      sendContent({ kind: 'poll', body: question, poll }).then(onClose),
  });
  const { control } = form;
  const { field: allowsMany } = useController({ control, name: 'allowsMany' });
  const options = useWatch({ control, name: 'options' });
  // There is always a blank field after the last one that is filled in.
  const shown = options.slice(0, Math.max(options.findLastIndex(Boolean) + 2, 2));
  const { options: fault } = form.formState.errors;

  return (
    <ScrollSheet title={t('New poll')} onClose={onClose}>
      <Form form={form} submitLabel={t('Send the poll')}>
        <TextField form={form} name="question" label={t('Question')} autoFocus />
        {shown.map((text, index) => (
          <TextField
            key={index}
            form={form}
            name={`options.${index}`}
            label={t('Option {number}', { number: index + 1 })}
          />
        ))}
        <Banner message={(fault?.root ?? fault)?.message} />
        <Card>
          <SwitchRow
            title={t('Allow several choices')}
            subtitle={t('Everyone in the chat sees who chose what.')}
            value={allowsMany.value}
            onChange={allowsMany.onChange}
          />
        </Card>
      </Form>
    </ScrollSheet>
  );
}
