import { latestHourRules } from '@muster/domain/attendance/hourRules';
import { addDays, datesWords, startOfMonth, startOfWeek } from '@muster/domain/calendar';
import { isFilledIn } from '@muster/domain/fields';
import { PAY_CYCLES, periodOn } from '@muster/domain/payroll/periods';
import { payCycleSchema } from '@muster/domain/payroll/schemas';
import { say, t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import Chips from '../../components/common/Chips';
import DateField from '../../components/common/form/DateField';
import Field from '../../components/common/form/Field';
import Form from '../../components/common/form/Form';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useCompany } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { savePayCycle } from '../../services/payroll/payroll';

const CYCLES = [
  { value: null, label: t('pay|None') },
  ...Object.entries(PAY_CYCLES).map(([value, { label }]) => ({ value, label: say(label) })),
];

function describeFirstPeriods(version) {
  if (!version.cycle || !isFilledIn(payCycleSchema, version)) return null;
  const company = { payCycles: [version] };
  const first = periodOn(version.since, company);
  const [one, two] = [first, periodOn(addDays(first.endDate, 1), company)].map(
    ({ startDate, endDate }) => datesWords(startDate, endDate),
  );
  return t('{one}, then {two}, and so on.', { one, two });
}

export default function PayPeriodsScreen() {
  const router = useRouter();
  const [company, today] = [useCompany(), useToday()];
  const latest = company.payCycles?.at(-1);
  const current = periodOn(latest?.since > today ? latest.since : today, company);
  const form = useSchemaForm({
    schema: payCycleSchema,
    defaults: { cycle: current.cycle, since: current.startDate },
    onSubmit: (values) => savePayCycle(values).then(router.back),
  });
  const version = useWatch({ control: form.control });

  function choose(cycle) {
    form.setValue('cycle', cycle);
    if (latest || form.getFieldState('since').isDirty) return;
    const isByWeeks = cycle === 'weekly' || cycle === 'fortnightly';
    form.resetField('since', {
      defaultValue: isByWeeks
        ? startOfWeek(today, latestHourRules(company).weekStartsOn)
        : startOfMonth(today),
    });
  }

  return (
    <Screen title={t('Pay periods')}>
      <Page>
        <Form form={form} submitLabel={t('Save')}>
          <Field
            label={t('Pay periods')}
            hint={t(
              'After each one, staff are asked to mend doubtful days, managers sign off, and Finance closes it.',
            )}
          >
            <Chips
              label={t('Pay periods')}
              options={CYCLES}
              value={version.cycle}
              onChange={choose}
            />
          </Field>
          <DateField
            form={form}
            name="since"
            label={t('First day')}
            hint={describeFirstPeriods(version)}
          />
        </Form>
      </Page>
    </Screen>
  );
}
