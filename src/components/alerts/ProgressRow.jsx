import { CHANNELS } from '@muster/domain/alerts/content';
import { MINUTES_PER_STEP, otherChannel } from '@muster/domain/alerts/escalation';
import { triesOf } from '@muster/domain/alerts/records';
import { nameOf } from '@muster/domain/directory/names';
import { MINUTE } from '@muster/domain/time';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useNow } from '../../hooks/useNow';
import PersonRow from '../common/PersonRow';

function describeTry({ channel, status, reason, isWithheld }) {
  const outcome = `${CHANNELS[channel].label} ${status}`;
  if (reason) return `${outcome}: ${reason}`;
  return isWithheld ? `${outcome}, without the text` : outcome;
}

function describeNextStep({ channel, nextStep, nextStepAt, nextObstacle }, now) {
  const { label } = CHANNELS[otherChannel(channel)];
  if (nextObstacle) return `${label} cannot follow: ${nextObstacle}`;

  const minutes = Math.min(Math.ceil((nextStepAt - now) / MINUTE), MINUTES_PER_STEP);
  const what = nextStep === 'manager' ? 'Manager is told' : `${label} follows`;
  return `${what} ${minutes > 0 ? `in ${minutes} min` : 'shortly'}`;
}

/** A recipient, with what has been tried to reach them and what comes next. */
export default function ProgressRow({ alert, ...row }) {
  const { formatMoment } = useDates();
  const now = useNow();
  const told = useMember(alert.toldId);
  const lines = [
    ...triesOf(alert).map(describeTry),
    alert.nextStep && describeNextStep(alert, now),
    alert.toldId && `${nameOf(told)} was told`,
    alert.confirmedAt && formatMoment(alert.confirmedAt),
  ];
  return (
    <PersonRow
      testID="alert-recipient"
      memberId={alert.recipientId}
      subtitle={lines.filter(Boolean).join('\n')}
      subtitleLines={10}
      {...row}
    />
  );
}
