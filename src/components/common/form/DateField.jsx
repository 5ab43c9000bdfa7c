import { useController } from 'react-hook-form';
import DateInput from './DateInput';
import Field from './Field';

/** The value is `YYYY-MM-DD` or, when `mode` is 'time', `HH:mm`. So it belongs to no time zone. */
export default function DateField({ form, name, label, hint, mode = 'date', onPick }) {
  const { field, fieldState } = useController({ control: form.control, name });

  function pick(value) {
    field.onChange(value);
    onPick?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <DateInput
        label={label}
        mode={mode}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={pick}
      />
    </Field>
  );
}
