import { useState } from 'react';
import { useController } from 'react-hook-form';
import OptionSheet from '../OptionSheet';
import Field from './Field';
import PickerButton from './PickerButton';

/** One of `options`, each `{ value, label }`, chosen in a sheet. A value may be null. */
export default function SelectField({ form, name, label, hint, placeholder, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  const close = () => setIsOpen(false);
  function choose(value) {
    field.onChange(value);
    close();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <PickerButton
        label={label}
        value={options.find(({ value }) => value === field.value)?.label}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onPick={choose}
          onClose={close}
        />
      )}
    </Field>
  );
}
