import { MINUTES_PER_STEP, otherChannel } from '@muster/domain/alerts/escalation';
import { triesOf } from '@muster/domain/alerts/records';
import { reasonWords } from '@muster/domain/dialStatus';
import { nameOf } from '@muster/domain/directory/names';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useNow } from '../../hooks/useNow';
import PersonRow from '../common/PersonRow';

function describeTry({ channel, status, reason, isWithheld }) {
  const outcome =
    channel === 'sms'
      ? t(
          '{status, select, queued {SMS queued} delivered {SMS delivered} answered {SMS answered} other {SMS failed}}',
          { status },
        )
      : t(
          '{status, select, queued {Call queued} delivered {Call delivered} answered {Call answered} other {Call failed}}',
          { status },
        );
  if (reason) return t('{name}: {text}', { name: outcome, text: reasonWords(reason) });
  return isWithheld ? t('{outcome}, without the text', { outcome }) : outcome;
}

function describeNextStep({ channel, nextStep, nextStepAt, nextObstacle }, now) {
  const next = otherChannel(channel);
  if (nextObstacle)
    return t(
      '{next, select, sms {SMS cannot follow: {reason}} other {Call cannot follow: {reason}}}',
      { next, reason: reasonWords(nextObstacle) },
    );

  const minutes = Math.min(Math.ceil((nextStepAt - now) / MINUTE), MINUTES_PER_STEP);
  if (nextStep === 'manager')
    return minutes > 0
      ? t('Manager is told in {minutes} min', { minutes })
      : t('Manager is told shortly');
  if (next === 'sms')
    return minutes > 0 ? t('SMS follows in {minutes} min', { minutes }) : t('SMS follows shortly');
  return minutes > 0 ? t('Call follows in {minutes} min', { minutes }) : t('Call follows shortly');
}

/** A recipient, with what has been tried to reach them and what comes next. */
export default function AlertProgressRow({ alert, ...row }) {
  const { formatMoment } = useDates();
  const now = useNow();
  const told = useMember(alert.toldId);
  const witness = useMember(alert.seenById);
  const lines = [
    ...triesOf(alert).map(describeTry),
    alert.nextStep && describeNextStep(alert, now),
    alert.toldId && t('{name} was told', { name: nameOf(told) }),
    alert.confirmedAt && formatMoment(alert.confirmedAt),
    alert.seenById
      ? t('Seen safe by {name}', { name: nameOf(witness) })
      : alert.byLink && t('Given by link'),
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
