import { useController } from 'react-hook-form';
import Chips from '../Chips';
import Field from './Field';

export default function ChoiceField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Chips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
