import { LAST_DAY } from '@muster/domain/repeat';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { WEEKDAY_OPTIONS } from '../../../utils/options';
import ChoiceField from './ChoiceField';
import SelectField from './SelectField';

const DAYS = Array.from({ length: LAST_DAY }, (_, index) => ({
  value: index + 1,
  label: index + 1 === LAST_DAY ? t('month|Last day') : String(index + 1),
}));

/** The days of the week or month, if the form's `repeat` needs any. */
export default function RepeatDayField({ form }) {
  const every = useWatch({ control: form.control, name: 'repeat.every' });
  if (every === 'week')
    return (
      <ChoiceField form={form} name="repeat.weekdays" label={t('Days')} options={WEEKDAY_OPTIONS} />
    );
  return (
    every === 'month' && (
      <SelectField form={form} name="repeat.day" label={t('Day of the month')} options={DAYS} />
    )
  );
}
