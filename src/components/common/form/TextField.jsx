import { useController } from 'react-hook-form';
import Input from '../Input';
import Field from './Field';

export default function TextField({ form, name, label, hint, isLabelInside = false, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Field label={isLabelInside ? undefined : label} hint={hint} error={fieldState.error}>
      <Input
        ref={ref}
        label={label}
        placeholder={isLabelInside ? label : undefined}
        value={String(value ?? '')}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
    </Field>
  );
}
