import { punchNoteSchema } from '@muster/domain/attendance/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import SubmitButton from '../common/form/SubmitButton';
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
    <ScrollSheet title="You are outside your workplace" onClose={onClose}>
      <TextField
        form={form}
        name="note"
        label="Note"
        hint="Say why. Your managers see it with the record."
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save the record" />
    </ScrollSheet>
  );
}
