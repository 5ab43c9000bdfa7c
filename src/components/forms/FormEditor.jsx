import {
  mdiAccountOutline,
  mdiCalendarOutline,
  mdiCameraOutline,
  mdiCash,
  mdiCheckboxMarkedOutline,
  mdiDraw,
  mdiFormatListBulleted,
  mdiFormatText,
  mdiNumeric,
  mdiPaperclip,
} from '@mdi/js';
import { FIELD_KINDS } from '@muster/domain/forms/kinds';
import { LIMITS } from '@muster/domain/limits';
import { say, t } from '@muster/domain/words';
import { useController } from 'react-hook-form';
import { newClientId } from '../../services/outbox/items';
import Button from '../common/Button';
import Field from '../common/form/Field';
import RowsField from '../common/form/RowsField';
import TextField from '../common/form/TextField';
import TickField from '../common/form/TickField';
import Input from '../common/Input';
import Stack from '../common/Stack';

const ICONS = {
  text: mdiFormatText,
  number: mdiNumeric,
  amount: mdiCash,
  date: mdiCalendarOutline,
  choice: mdiFormatListBulleted,
  tick: mdiCheckboxMarkedOutline,
  person: mdiAccountOutline,
  photo: mdiCameraOutline,
  file: mdiPaperclip,
  signature: mdiDraw,
};

const newField = (kind, isRequired) => ({
  id: `f${newClientId().slice(0, 8)}`,
  kind,
  label: '',
  isRequired,
  ...(kind === 'choice' && { options: [] }),
});

/** A definition's fields as the editor takes them. A ready example's words become the editor's text. */
export const editableFields = (fields) =>
  fields.map((field) => ({ ...field, label: say(field.label) }));

function OptionsField({ form, name }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = [fieldState.error].flat().find(Boolean);
  return (
    <Field label={t('Choices')} hint={t('One on each line.')} error={error}>
      <Input
        multiline
        label={t('Choices')}
        value={field.value.join('\n')}
        isInvalid={fieldState.invalid}
        onChangeText={(text) => field.onChange(text.split('\n'))}
      />
    </Field>
  );
}

/** Edits the list of fields that is the form's value `name`. `kinds` narrows what can be added. */
export default function FormEditor({
  form,
  name,
  kinds = Object.keys(FIELD_KINDS),
  isChecklist = false,
}) {
  const renderAdding = (append) => (
    <Stack grow>
      <Field label={isChecklist ? t('Add a checklist point') : t('Add a question')}>
        <Stack row wrap gap="sm">
          {kinds.map((kind) => (
            <Button
              key={kind}
              variant="outlined"
              icon={ICONS[kind]}
              label={say(FIELD_KINDS[kind].label)}
              onPress={() => append(newField(kind, isChecklist || kind !== 'tick'))}
            />
          ))}
        </Stack>
      </Field>
    </Stack>
  );

  return (
    <RowsField
      isOrdered
      form={form}
      name={name}
      least={0}
      most={LIMITS.formFields}
      titleOf={(number, { kind }) => `${number}. ${say(FIELD_KINDS[kind].label)}`}
      renderAdding={renderAdding}
    >
      {(path, { kind }) => (
        <>
          <TextField
            form={form}
            name={`${path}.label`}
            label={isChecklist ? t('What to check') : t('Question')}
          />
          {kind === 'choice' && <OptionsField form={form} name={`${path}.options`} />}
          <TickField form={form} name={`${path}.isRequired`} label={t('Required')} />
        </>
      )}
    </RowsField>
  );
}
