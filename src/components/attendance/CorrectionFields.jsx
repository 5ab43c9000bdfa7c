import { accountOn, compareAccounts } from '@muster/domain/attendance/account';
import {
  correctionOf,
  isSamePunch,
  obstacleToCorrection,
} from '@muster/domain/attendance/corrections';
import { inOrder } from '@muster/domain/attendance/punches';
import { clockAt, formatTime, startOfMonth } from '@muster/domain/calendar';
import { clockField, dateField, isFilledIn } from '@muster/domain/fields';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useMonthFacts } from '../../hooks/attendance/useFacts';
import { useMe } from '../../hooks/directory/usePeople';
import Banner from '../common/Banner';
import Chips from '../common/Chips';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import Field from '../common/form/Field';
import TextField from '../common/form/TextField';
import DayComparison from './DayComparison';

const PUNCH_KINDS = [
  { value: 'in', label: t('Clock-in') },
  { value: 'out', label: t('Clock-out') },
];
const NO_PUNCH = { value: null, label: t('No punch') };

/** The day's punches as a request names one. The one that is `chosen` stays, even if it has gone. */
function choicesIn(day, chosen) {
  const punches = (day?.punches ?? [])
    .filter((punch) => !punch.outbox && !(chosen && isSamePunch(punch, chosen)))
    .map(({ kind, at }) => ({ kind, at, clock: clockAt(at, day.workplace.timeZone) }));
  return [
    { value: null, label: t('A missing punch') },
    ...inOrder(chosen ? [...punches, chosen] : punches).map((value) => ({
      value,
      label:
        value.kind === 'in'
          ? t('In at {time}', { time: formatTime(value.clock) })
          : t('Out at {time}', { time: formatTime(value.clock) }),
    })),
  ];
}

/** For the user's own day, or another `member`'s. */
export default function CorrectionFields({ form, member }) {
  const me = useMe();
  const fields = useWatch({ control: form.control, name: 'fields' });
  const { date, struck = null, punchKind, clock } = fields;
  const month = isFilledIn(dateField, date) ? startOfMonth(date) : null;
  const { facts, awaited } = useMonthFacts(member ?? me, month);
  const day = awaited ? null : accountOn(date, facts);
  const isComplete = day !== null && (punchKind === null || isFilledIn(clockField, clock));
  const correction = isComplete ? correctionOf(fields, facts) : null;
  const obstacle = correction && obstacleToCorrection(correction, day.punches, facts.now);

  function choose(punch) {
    const changed = { struck: punch, punchKind: punch?.kind ?? punchKind ?? 'out' };
    for (const [name, value] of Object.entries(changed))
      form.setValue(`fields.${name}`, value, { shouldDirty: true });
  }

  return (
    <>
      <DateField
        form={form}
        name="fields.date"
        label={t('Shift date')}
        hint={t('The day on which the shift began.')}
        onPick={() => choose(null)}
      />
      <Field label={t('What is wrong')}>
        <Chips
          label={t('What is wrong')}
          options={choicesIn(day, struck)}
          value={struck}
          onChange={choose}
        />
      </Field>
      <ChoiceField
        form={form}
        name="fields.punchKind"
        label={struck ? t('It should be') : t('Missing punch')}
        options={struck ? [...PUNCH_KINDS, NO_PUNCH] : PUNCH_KINDS}
      />
      {punchKind !== null && (
        <DateField form={form} name="fields.clock" label={t('Time')} mode="time" />
      )}
      <Banner message={obstacle} />
      {correction !== null && !obstacle && (
        <DayComparison {...compareAccounts(correction, facts)} />
      )}
      <TextField form={form} name="fields.reason" label={t('Reason')} multiline />
    </>
  );
}
