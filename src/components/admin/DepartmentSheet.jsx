import { departmentSchema } from '@muster/domain/admin/schemas';
import { ancestorsOf } from '@muster/domain/directory/tree';
import { editInput } from '@muster/domain/edits';
import { t } from '@muster/domain/words';
import { departmentOptions, useDepartments } from '../../hooks/directory/useDepartments';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveDepartment } from '../../services/admin/organisation';
import { newClientId } from '../../services/outbox/items';
import Form from '../common/form/Form';
import SelectField from '../common/form/SelectField';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

/** Adds a department or, if `department` has an id, renames or moves it. */
export default function DepartmentSheet({ department, onClose }) {
  const { rows, byId } = useDepartments();
  const { id, name = '', parentId } = byId.get(department.id) ?? department;
  const stored = id && { departmentId: id, name, parentId };
  const inputOf = (values) => (id ? { departmentId: id, ...editInput(stored, values) } : values);
  const form = useSchemaForm({
    schema: departmentSchema,
    defaults: { name, parentId },
    stored,
    newIds: () => ({ departmentId: id ?? newClientId() }),
    onSubmit: (values) => saveDepartment(inputOf(values)).then(onClose),
  });
  const parentOf = (childId) => byId.get(childId).parentId;
  const parents = rows.filter(
    (row) => row.id !== id && !ancestorsOf(row.id, parentOf).includes(id),
  );

  return (
    <ScrollSheet title={id ? t('Rename or move') : t('New department')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <TextField
          form={form}
          name="name"
          label={t('thing|Name')}
          autoFocus
          onSubmitEditing={form.submit}
        />
        <SelectField
          form={form}
          name="parentId"
          label={t('Part of')}
          options={departmentOptions(parents, t('The top level'))}
        />
      </Form>
    </ScrollSheet>
  );
}
