import { mentionFields, mentionsIn, mentionsOf } from '@muster/domain/chat/mentions';
import { textField } from '@muster/domain/schema';
import { t } from '@muster/domain/words';
import { useMentionable } from '../../hooks/chat/useComposer';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { comingMomentSchema, momentFields, momentOf } from '../../utils/moments';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';
import { MomentFields } from './MomentPicker';

const bodyField = textField.required().label('Text');

export default function EditScheduledSheet({ message, conversation, onSave, onClose }) {
  const now = useNow();
  const mentionable = useMentionable(conversation);

  function save({ body, ...moment }) {
    const words = { body, ...mentionFields(mentionsIn(body, mentionable, mentionsOf(message))) };
    return onSave({ words, dueAt: momentOf(moment) }).then(onClose);
  }
  const form = useSchemaForm({
    schema: comingMomentSchema.keys({ body: message.mediaUrl ? bodyField.allow('') : bodyField }),
    stored: { body: message.body, ...momentFields(Math.max(message.dueAt, now)) },
    onSubmit: save,
  });

  return (
    <ScrollSheet title={t('Scheduled message')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <TextField form={form} name="body" label={t('Text')} multiline />
        <MomentFields form={form} />
      </Form>
    </ScrollSheet>
  );
}
