import { departmentSchema } from '@muster/domain/admin/schemas';
import { ancestorsOf } from '@muster/domain/directory/tree';
import { departmentOptions, useDepartments } from '../../hooks/directory/useDepartments';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveDepartment } from '../../services/admin/organisation';
import { newClientId } from '../../services/outbox/items';
import SelectField from '../common/form/SelectField';
import SubmitButton from '../common/form/SubmitButton';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';

/** Adds a department or, if `department` has an id, renames or moves it. */
export default function DepartmentSheet({ department, onClose }) {
  const { id, name = '', parentId } = department;
  const { rows, byId } = useDepartments();
  const form = useSchemaForm({
    schema: departmentSchema,
    defaults: { departmentId: id ?? newClientId(), name, parentId },
    onSubmit: (input) => saveDepartment(input).then(onClose),
  });
  const parentOf = (childId) => byId.get(childId).parentId;
  const parents = rows.filter(
    (row) => row.id !== id && !ancestorsOf(row.id, parentOf).includes(id),
  );

  return (
    <ScrollSheet title={id ? 'Rename or move' : 'New department'} onClose={onClose}>
      <TextField form={form} name="name" label="Name" autoFocus onSubmitEditing={form.submit} />
      <SelectField
        form={form}
        name="parentId"
        label="Part of"
        options={departmentOptions(parents, 'The top level')}
      />
      <SubmitButton form={form} label="Save" />
    </ScrollSheet>
  );
}
