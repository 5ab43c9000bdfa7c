import { renameGroupSchema } from '@muster/domain/teams/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { renameGroup } from '../../services/teams/teams';
import SubmitButton from '../common/form/SubmitButton';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

export default function RenameGroupSheet({ group, onClose }) {
  const form = useSchemaForm({
    schema: renameGroupSchema,
    defaults: { conversationId: group.id, name: group.name },
    onSubmit: (input) => renameGroup(input).then(onClose),
  });
  return (
    <ScrollSheet title={`Rename ${group.type}`} onClose={onClose}>
      <TextField form={form} name="name" label="Name" autoFocus onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Save" />
    </ScrollSheet>
  );
}
