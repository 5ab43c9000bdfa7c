import { totalDays } from '@muster/domain/requests/ledger';
import { formatSpan } from '@muster/domain/spans';
import { t } from '@muster/domain/words';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '../../hooks/directory/usePeople';
import { useDaysTaken } from '../../hooks/requests/useDaysTaken';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import Field from '../common/form/Field';
import FieldPair from '../common/form/FieldPair';
import Text from '../common/Text';

const START_HALVES = [
  { value: 'am', label: t('Morning') },
  { value: 'pm', label: t('Midday') },
];
const END_HALVES = [
  { value: 'am', label: t('Midday') },
  { value: 'pm', label: t('Evening') },
];

/** The last day follows the first, but for a later one that the person picked themselves. */
export default function DateRangeFields({ form, hasHalves = false }) {
  const span = useWatch({ control: form.control, name: 'fields' });
  const pickedEnd = useRef(span.endDate > span.startDate ? span.endDate : '');
  const taken = useDaysTaken(useMe(), span);
  const days = taken && totalDays(taken);

  function pickStart(startDate) {
    const endDate = pickedEnd.current > startDate ? pickedEnd.current : startDate;
    form.setValue('fields.endDate', endDate, { shouldDirty: true });
  }
  function pickEnd(endDate) {
    pickedEnd.current = endDate;
  }

  return (
    <>
      <FieldPair>
        <DateField form={form} name="fields.startDate" label={t('First day')} onPick={pickStart} />
        <DateField form={form} name="fields.endDate" label={t('Last day')} onPick={pickEnd} />
      </FieldPair>
      {hasHalves && (
        <FieldPair atOwnWidth>
          <ChoiceField
            form={form}
            name="fields.startHalf"
            label={t('From')}
            options={START_HALVES}
          />
          <ChoiceField form={form} name="fields.endHalf" label={t('Until')} options={END_HALVES} />
        </FieldPair>
      )}
      {days !== null && (
        <Field>
          <Text role="status" variant="label" color={days > 0 ? 'brand' : 'amber'}>
            {t('{days, plural, one {# working day} other {# working days}}: {dates}', {
              days,
              dates: formatSpan(span),
            })}
          </Text>
        </Field>
      )}
    </>
  );
}
