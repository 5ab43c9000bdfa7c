import { LAST_DAY, weekdayName } from '@muster/domain/repeat';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import ChoiceField from './ChoiceField';
import SelectField from './SelectField';

const upTo = (length, labelOf) =>
  Array.from({ length }, (_, index) => ({ value: index + 1, label: labelOf(index + 1) }));

const WEEKDAYS = upTo(7, (weekday) => weekdayName(weekday));
const DAYS = upTo(LAST_DAY, (day) => (day === LAST_DAY ? t('month|Last day') : String(day)));

/** The days of the week or month, if the form's `repeat` needs any. */
export default function RepeatDayField({ form }) {
  const every = useWatch({ control: form.control, name: 'repeat.every' });
  if (every === 'week')
    return <ChoiceField form={form} name="repeat.weekdays" label={t('Days')} options={WEEKDAYS} />;
  return (
    every === 'month' && (
      <SelectField form={form} name="repeat.day" label={t('Day of the month')} options={DAYS} />
    )
  );
}
