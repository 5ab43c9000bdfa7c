import { DOUBTS } from '@muster/domain/attendance/account';
import { clockAt } from '@muster/domain/calendar';
import PersonRow from '../common/PersonRow';
import StatusPill from '../common/StatusPill';
import { describeAvailability } from './availabilityLook';
import { punchRemarks, punchTitle, STANDINGS } from './punchLook';

// A punch's own remarks tell of these.
const TOLD_BY_PUNCHES = ['outOfRange', 'delayed'];

function describePlan({ standing, availability, punches, absent, scheduled, duties, workplace }) {
  if (standing === 'away') return describeAvailability(availability).text;
  if (punches.length > 0) return null;
  if (absent > 0) return 'Did not clock in';
  return scheduled > 0 && duties.length > 0
    ? `Due at ${clockAt(duties[0].startAt, workplace.timeZone)}`
    : 'No shift today';
}

export default function TeamMemberRow({ account }) {
  const { id, standing, punches, doubts, workplace } = account;
  const lines = [
    describePlan(account),
    ...punches.flatMap((punch) => [
      [punchTitle(punch, workplace), punch.late && 'late', punch.isCorrection && 'corrected']
        .filter(Boolean)
        .join(', '),
      ...punchRemarks(punch, workplace),
    ]),
    ...doubts.map((doubt) => !TOLD_BY_PUNCHES.includes(doubt) && `To check: ${DOUBTS[doubt]}`),
  ];

  return (
    <PersonRow
      memberId={id}
      subtitle={lines.filter(Boolean).join('\n')}
      subtitleLines={0}
      trailing={<StatusPill {...STANDINGS[standing]} />}
    />
  );
}
