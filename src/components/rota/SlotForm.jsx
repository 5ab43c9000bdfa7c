import { workplacesOf } from '@muster/domain/directory/workplaces';
import { slotSchema } from '@muster/domain/rota/schemas';
import { shiftTypesOf } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Chips from '../common/Chips';
import Form from '../common/form/Form';
import SelectField from '../common/form/SelectField';
import HoursFields from './HoursFields';

/** Any hours, at `workplace` or another. They take the name of a shift that has the same. */
export default function SlotForm({ slot, workplace, onSave }) {
  const company = useCompany();
  const types = shiftTypesOf(company);
  const typeWith = ({ start, end }) =>
    types.find((type) => type.start === start && type.end === end);
  const form = useSchemaForm({
    schema: slotSchema,
    defaults: slot,
    onSubmit: (values) => onSave({ ...values, name: typeWith(values)?.name ?? '' }),
  });
  const places = workplacesOf(company).map(({ id, officeName }) => ({
    value: id === workplace.id ? null : id,
    label: officeName,
  }));

  return (
    <Form form={form} submitLabel={t('Save')}>
      <Chips
        label={t('Named shifts')}
        options={types.map((type) => ({ value: type, label: type.name }))}
        value={typeWith(useWatch({ control: form.control }))}
        onChange={(type) => Object.entries(type).forEach((entry) => form.setValue(...entry))}
      />
      <HoursFields form={form} />
      {places.length > 1 && (
        <SelectField form={form} name="workplaceId" label={t('Workplace')} options={places} />
      )}
    </Form>
  );
}
