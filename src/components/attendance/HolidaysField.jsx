import { formatDate } from '@muster/domain/calendar';
import { dateField } from '@muster/domain/fields';
import { t } from '@muster/domain/words';
import { useController } from 'react-hook-form';
import Button from '../common/Button';
import Chips from '../common/Chips';
import DateInput from '../common/form/DateInput';
import Field from '../common/form/Field';
import Stack from '../common/Stack';
import SuggestHolidays from '../directory/SuggestHolidays';

export const withHoliday = (holidays, date) =>
  date ? [...new Set([...holidays, date])].sort() : holidays;

/** The date in the picker is the form's `pickedHoliday`, so that Save takes it without Add. */
export default function HolidaysField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'holidays' });
  const picked = useController({ control: form.control, name: 'pickedHoliday' });
  const { value: date, onChange: setDate } = picked.field;

  function add() {
    field.onChange(withHoliday(field.value, date));
    setDate('');
  }

  return (
    <Field
      label={t('Holidays')}
      hint={field.value.length > 0 && t('Tap one to remove it.')}
      error={fieldState.error ?? picked.fieldState.error}
    >
      <Stack row>
        <Stack grow>
          <DateInput label={t('Holiday')} mode="date" value={date} onChange={setDate} />
        </Stack>
        <Button
          variant="outlined"
          label={t('Add')}
          disabled={Boolean(dateField.validate(date).error)}
          onPress={add}
        />
      </Stack>
      <SuggestHolidays onAdd={(dates) => field.onChange(dates.reduce(withHoliday, field.value))} />
      <Chips
        label={t('Days off')}
        options={field.value.map((value) => ({ value, label: formatDate(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
