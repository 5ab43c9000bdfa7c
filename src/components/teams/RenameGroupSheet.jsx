import { editInput } from '@muster/domain/edits';
import { renameGroupSchema } from '@muster/domain/teams/schemas';
import { t } from '@muster/domain/words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { renameGroup } from '../../services/teams/teams';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

export default function RenameGroupSheet({ group, onClose }) {
  const conversationId = group.id;
  const stored = { conversationId, name: group.name };
  const form = useSchemaForm({
    schema: renameGroupSchema,
    stored,
    onSubmit: (values) =>
      renameGroup({ conversationId, ...editInput(stored, values) }).then(onClose),
  });
  return (
    <ScrollSheet
      title={group.type === 'team' ? t('Rename team') : t('Rename group')}
      onClose={onClose}
    >
      <Form form={form} submitLabel={t('Save')}>
        <TextField
          form={form}
          name="name"
          label={t('thing|Name')}
          autoFocus
          onSubmitEditing={form.submit}
        />
      </Form>
    </ScrollSheet>
  );
}
