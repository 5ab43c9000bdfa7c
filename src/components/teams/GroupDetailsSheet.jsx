import { editInput } from '@muster/domain/edits';
import { groupDetailsSchema } from '@muster/domain/teams/schemas';
import { t } from '@muster/domain/words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { editGroupDetails } from '../../services/teams/teams';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

export default function GroupDetailsSheet({
  group: { id: conversationId, name, description },
  onClose,
}) {
  const stored = { conversationId, name, description };
  const form = useSchemaForm({
    schema: groupDetailsSchema,
    stored,
    onSubmit: (values) =>
      editGroupDetails({ conversationId, ...editInput(stored, values) }).then(onClose),
  });
  return (
    <ScrollSheet title={t('Name and description')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <TextField
          form={form}
          name="name"
          label={t('thing|Name')}
          autoFocus
          onSubmitEditing={form.submit}
        />
        <TextField form={form} name="description" label={t('Description')} multiline />
      </Form>
    </ScrollSheet>
  );
}
