import { punchNoteSchema } from '@muster/domain/attendance/schemas';
import { t } from '@muster/domain/words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

export default function PunchNoteSheet({ onSave, onClose }) {
  const form = useSchemaForm({
    schema: punchNoteSchema,
    defaults: { note: '' },
    draftKey: 'punch-note',
    onSubmit: ({ note }) => onSave(note),
  });
  return (
    <ScrollSheet title={t('You are outside your workplace')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save the record')}>
        <TextField
          form={form}
          name="note"
          label={t('Note')}
          hint={t('Say why. Your managers see it with the record.')}
          autoFocus
          onSubmitEditing={form.submit}
        />
      </Form>
    </ScrollSheet>
  );
}
