import { latestHourRules } from '@muster/domain/attendance/hourRules';
import { hourRulesFormSchema, MOST_HOURS } from '@muster/domain/attendance/schemas';
import { t } from '@muster/domain/words';
import { clockLength } from '../../components/attendance/dayLook';
import Banner from '../../components/common/Banner';
import ChoiceField from '../../components/common/form/ChoiceField';
import DateField from '../../components/common/form/DateField';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useCompany } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveHourRules } from '../../services/attendance/attendance';
import { WEEKDAY_OPTIONS } from '../../utils/options';

const EXAMPLE = { graceMinutes: 5, hasBreakButton: true, breakAfter: 6 * 60, weeklyAfter: 40 * 60 };
const BREAK_BUTTON = [
  { value: true, label: t('button|Shown') },
  { value: false, label: t('button|Hidden') },
];

const toValues = (rules) => ({
  ...rules,
  ...Object.fromEntries(
    Object.keys(MOST_HOURS).map((name) => [name, rules[name] ? clockLength(rules[name]) : '']),
  ),
});

export default function HourRulesScreen() {
  const router = useRouter();
  const [company, today] = [useCompany(), useToday()];
  const rules = { ...latestHourRules(company), ...(!company.hourRules && EXAMPLE) };
  const form = useSchemaForm({
    schema: hourRulesFormSchema,
    defaults: { ...toValues(rules), since: rules.since > today ? rules.since : today },
    draftKey: 'hour-rules',
    onSubmit: (values) => saveHourRules(values).then(router.back),
  });
  const minutes = { form, inputMode: 'numeric' };
  const hours = { form, inputMode: 'decimal', placeholder: t('Never') };

  return (
    <Screen title={t('Breaks and overtime')} subtitle={t('Muster counts hours, not wages')}>
      <Page>
        <Banner
          tone="blue"
          message={
            !company.hourRules && t('These values are an example. Nothing holds until you save.')
          }
        />
        <Form form={form} submitLabel={t('Save')}>
          <TextField
            {...minutes}
            name="graceMinutes"
            label={t('Minutes of grace')}
            hint={t('A clock-in within these is not late.')}
          />
          <ChoiceField
            form={form}
            name="hasBreakButton"
            label={t('Break button')}
            options={BREAK_BUTTON}
          />
          <TextField {...hours} name="breakAfter" label={t('Automatic break after, in hours')} />
          <TextField
            {...minutes}
            name="breakMinutes"
            label={t('Unpaid break, in minutes')}
            hint={t('Breaks that were punched count towards it.')}
          />
          <TextField {...hours} name="dailyAfter" label={t('Daily overtime after, in hours')} />
          <TextField {...hours} name="weeklyAfter" label={t('Weekly overtime after, in hours')} />
          <ChoiceField
            form={form}
            name="weekStartsOn"
            label={t('The week starts on')}
            options={WEEKDAY_OPTIONS}
          />
          <TextField {...hours} name="leastRest" label={t('Warn of rest under, in hours')} />
          <DateField
            form={form}
            name="since"
            label={t('First day')}
            hint={t('Earlier days keep the rules that they had.')}
          />
        </Form>
      </Page>
    </Screen>
  );
}
