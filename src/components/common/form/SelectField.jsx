import { useController } from 'react-hook-form';
import Field from './Field';
import Select from './Select';

export default function SelectField({ form, name, label, hint, placeholder, options }) {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Select
        label={label}
        options={options}
        value={field.value}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </Field>
  );
}
