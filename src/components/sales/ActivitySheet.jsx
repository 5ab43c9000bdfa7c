import { activityTextSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

/** The words of an entry in a history. */
export default function ActivitySheet({
  title,
  kind,
  text = '',
  draftKey,
  onSave,
  onClose,
  children,
}) {
  const form = useSchemaForm({
    schema: activityTextSchema,
    defaults: { kind, text },
    draftKey: `activity/${draftKey}`,
    onSubmit: (values) => onSave(values.text).then(onClose),
  });

  return (
    <ScrollSheet title={title} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <TextField form={form} name="text" label={t('Note')} multiline autoFocus />
      </Form>
      {children}
    </ScrollSheet>
  );
}
