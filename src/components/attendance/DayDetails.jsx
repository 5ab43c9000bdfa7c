import { mdiCoffeeOutline } from '@mdi/js';
import { DOUBTS } from '@muster/domain/attendance/account';
import { formatMinutes } from '@muster/domain/attendance/days';
import { inOrder } from '@muster/domain/attendance/punches';
import { formatDateTitle } from '@muster/domain/calendar';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { Fragment } from 'react';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useDeclaredMap } from '../../hooks/useDeclared';
import { useRouter } from '../../hooks/useRouter';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Text from '../common/Text';
import { APP_LOOKS } from './appLooks';
import PunchRow from './PunchRow';

function describeHours({ open, worked, workedSoFar, scheduled }) {
  if (open) return t('{duration} so far', { duration: formatMinutes(workedSoFar) });
  return scheduled > 0
    ? t('{part} of {whole}', { part: formatMinutes(worked), whole: formatMinutes(scheduled) })
    : t('{duration}, no shift', { duration: formatMinutes(worked) });
}

/**
 * The punches and approvals behind the account of a `day`. `unsent` punches are listed with them, and
 * `renderUndo` gives a button for a manager's correction.
 */
export default function DayDetails({ day, title, unsent = [], mayCorrect, renderUndo }) {
  const router = useRouter();
  const membersById = useMembersById();
  const records = useDeclaredMap('records');
  const requests = day.absences.flatMap(({ request }) => request ?? []);
  const punches = inOrder([
    ...day.struck.map((punch) => ({ ...punch, isStruck: true })),
    ...day.punches,
    ...unsent,
  ]);
  const hours = (
    <Text variant="small" color="muted">
      {describeHours(day)}
    </Text>
  );

  return (
    <Section title={title ?? formatDateTitle(day.date, 'MMMEd')} trailing={hours}>
      <Banner
        tone="amber"
        message={day.doubts
          .map((doubt) => t('To check: {doubt}', { doubt: DOUBTS[doubt] }))
          .join('\n')}
      />
      <Card>
        {requests.map((request) => (
          <Fragment key={request.id}>{records.requests.render(request, {})}</Fragment>
        ))}
        {punches.map((punch) => (
          <PunchRow key={punch.id} punch={punch} workplace={day.workplace} />
        ))}
        {punches.length + requests.length === 0 && <ListRow title={t('No punches')} />}
        {day.deducted > 0 && (
          <ListRow
            icon={mdiCoffeeOutline}
            tone="slate"
            title={t('{duration} of unpaid break', { duration: formatMinutes(day.deducted) })}
            subtitle={t('Deducted automatically')}
          />
        )}
        {day.entered.map((correction) => (
          <ListRow
            key={`entered ${correction.id}`}
            {...APP_LOOKS.correction}
            title={t('Corrected by {name}', {
              name: nameOf(membersById.get(correction.enteredBy)),
            })}
            subtitle={correction.reason}
            subtitleLines={0}
            buttons={renderUndo?.(correction)}
          />
        ))}
        {mayCorrect && (
          <Button
            fullWidth
            variant="text"
            label={t('Ask for a correction')}
            onPress={() => router.open('RequestForm', { kind: 'correction', date: day.date })}
          />
        )}
      </Card>
    </Section>
  );
}
