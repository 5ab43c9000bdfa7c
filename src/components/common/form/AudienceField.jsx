import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useAudience } from '../../../hooks/directory/useAudience';
import AudienceSheet from '../AudienceSheet';
import Field from './Field';
import PickerButton from './PickerButton';

export default function AudienceField({ form, name = 'audience', label, hint }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const audience = useAudience(field.value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <PickerButton
        label={label}
        value={field.value.length > 0 && audience.name}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AudienceSheet
          title={label}
          audience={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
