import { hasDuty } from '@muster/domain/duties';
import { leaveTypesOf, policyIn } from '@muster/domain/requests/leaveTypes';
import {
  daysByYear,
  daysTakenBy,
  entriesIn,
  totalDays,
  yearOf,
} from '@muster/domain/requests/ledger';
import { say, t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useMySchedule } from '../../hooks/attendance/useSchedule';
import { useColleagues, useCompany, useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useDaysTaken } from '../../hooks/requests/useDaysTaken';
import { useLedger } from '../../hooks/requests/useLedger';
import { useLive } from '../../hooks/useLive';
import { myRequestsQuery } from '../../redux/requests/queries';
import ChoiceField from '../common/form/ChoiceField';
import Field from '../common/form/Field';
import PeopleField from '../common/form/PeopleField';
import TextField from '../common/form/TextField';
import Text from '../common/Text';
import DateRangeFields from './DateRangeFields';
import { describeLapse } from './LeaveOverview';

function LeftAfter({ type, span, requestId }) {
  const me = useMe();
  const taken = useDaysTaken(me, span) ?? [];
  const { live, lapsing, leftIn } = useLedger(me);
  const { schedule } = useMySchedule();
  const waiting = useLive(myRequestsQuery, { kind: 'leave' })
    .rows.filter(
      ({ id, status, fields }) =>
        id !== requestId && status === 'pending' && fields.leaveType === type.id,
    )
    .flatMap(({ fields }) => daysTakenBy(fields, schedule));
  const years = daysByYear(taken).filter(({ year }) => live.isLoaded && policyIn(year, type));

  return years.map(({ year, days }) => {
    const pending = totalDays(waiting.filter(({ date }) => yearOf(date) === year));
    const values = { left: leftIn(year, type) - pending - days, pending, year: String(year) };
    // Carried days cannot be spent on leave that starts after they lapse.
    const lost = entriesIn(year, type.id, lapsing).find(
      ({ lastDate }) => lastDate < span.startDate,
    );
    const isShort = values.left < (lost?.days ?? 0);
    return (
      <Field key={year} hint={lost && describeLapse(lost)}>
        <Text role="status" variant="label" color={isShort ? 'red' : 'brand'}>
          {pending > 0
            ? t(
                '{left, plural, one {# day} other {# days}} left for {year} after this and the {pending, number} that you have asked for',
                values,
              )
            : t('{left, plural, one {# day} other {# days}} left for {year} after this', values)}
        </Text>
      </Field>
    );
  });
}

function useIsApprover() {
  const me = useMe();
  const steps = Object.values(useCompany().approvalRoutes ?? {}).flatMap((route) => route.steps);
  const isInRoute = steps.some(({ who, memberId }) => memberId === me.id || hasDuty(me, who));
  return useSubordinates().length > 0 || me.role === 'admin' || isInRoute;
}

export default function LeaveFields({ form, requestId }) {
  const colleagues = useColleagues();
  const isApprover = useIsApprover();
  const types = leaveTypesOf(useCompany()).filter(({ isOn }) => isOn);
  const fields = useWatch({ control: form.control, name: 'fields' });
  const type = types.find(({ id }) => id === fields.leaveType);

  return (
    <>
      <ChoiceField
        form={form}
        name="fields.leaveType"
        label={t('Type')}
        options={types.map(({ id, label }) => ({ value: id, label: say(label) }))}
      />
      <DateRangeFields hasHalves form={form} />
      {Object.values(type?.policies ?? {}).some(Boolean) && (
        <LeftAfter type={type} span={fields} requestId={requestId} />
      )}
      {isApprover && (
        <PeopleField
          form={form}
          name="fields.deputyId"
          label={t('Deputy')}
          hint={t('Decides requests in your place while you are away.')}
          noneLabel={t('The next manager up')}
          people={colleagues}
        />
      )}
      <TextField
        form={form}
        name="fields.reason"
        label={t('Reason')}
        hint={t('Optional. Colleagues who have no part in the request see only that you are away.')}
        multiline
      />
    </>
  );
}
