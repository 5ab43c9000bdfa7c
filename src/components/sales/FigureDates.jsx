import { addDays, endOfMonth, shiftDate, startOfMonth } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import Chips from '../common/Chips';
import DateInput from '../common/form/DateInput';
import Field from '../common/form/Field';
import FieldPair from '../common/form/FieldPair';
import Stack from '../common/Stack';

const QUIET_DAYS = [30, 60, 90];

const monthsFrom = (startDate, months) => ({
  startDate,
  endDate: endOfMonth(shiftDate(startDate, { months: months - 1 })),
});

function periodsAround(today) {
  const month = startOfMonth(today);
  const monthsGone = Number(today.slice(5, 7)) - 1;
  const back = (months) => shiftDate(month, { months: -months });
  return [
    { label: t('This month'), value: monthsFrom(month, 1) },
    { label: t('Last month'), value: monthsFrom(back(1), 1) },
    { label: t('This quarter'), value: monthsFrom(back(monthsGone % 3), 3) },
    { label: t('This year'), value: monthsFrom(back(monthsGone), 12) },
  ];
}

export const firstDates = (today) => ({
  ...periodsAround(today)[0].value,
  quietDate: addDays(today, -QUIET_DAYS[0]),
});

/** Chooses the period of the figures, and since when a customer counts as not contacted. */
export default function FigureDates({ today, dates, onChange }) {
  const change = (part) => onChange({ ...dates, ...part });
  const periods = periodsAround(today);
  const chosen = periods.find(
    ({ value }) => value.startDate === dates.startDate && value.endDate === dates.endDate,
  );
  const dateField = (name, label) => (
    <Field label={label}>
      <DateInput
        label={label}
        mode="date"
        value={dates[name]}
        onChange={(date) => change({ [name]: date })}
      />
    </Field>
  );

  return (
    <Stack gap="sm">
      <Chips label={t('Period')} options={periods} value={chosen?.value} onChange={change} />
      <FieldPair>
        {dateField('startDate', t('First day'))}
        {dateField('endDate', t('Last day'))}
        <Field label={t('Customers not contacted for')}>
          <Chips
            label={t('Customers not contacted for')}
            options={QUIET_DAYS.map((count) => ({
              value: addDays(today, -count),
              label: t('{count, plural, one {# day} other {# days}}', { count }),
            }))}
            value={dates.quietDate}
            onChange={(quietDate) => change({ quietDate })}
          />
        </Field>
      </FieldPair>
    </Stack>
  );
}
