import { DOUBTS } from '@muster/domain/attendance/account';
import { clockAt } from '@muster/domain/calendar';
import PersonRow from '../common/PersonRow';
import StatusPill from '../common/StatusPill';
import { PersonCell } from '../common/table/TableCells';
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

function describeDay(account) {
  const { punches, doubts, workplace } = account;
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
  return lines.filter(Boolean).join('\n');
}

export const teamColumns = (membersById) => [
  {
    title: 'Name',
    flex: 1.4,
    valueIn: ({ id }) => membersById.get(id).name,
    render: ({ id }) => <PersonCell member={membersById.get(id)} />,
  },
  { title: 'Job title', flex: 1.5, valueIn: ({ id }) => membersById.get(id).title },
  { title: 'Workplace', valueIn: ({ workplace }) => workplace.officeName },
  {
    title: 'Status',
    flex: 0.7,
    valueIn: ({ standing }) => STANDINGS[standing].label,
    render: ({ standing }) => <StatusPill {...STANDINGS[standing]} />,
  },
  { title: 'Today', flex: 2, lines: 0, valueIn: describeDay },
];

export default function TeamMemberRow({ account }) {
  const { id, standing } = account;
  return (
    <PersonRow
      memberId={id}
      subtitle={describeDay(account)}
      subtitleLines={0}
      trailing={<StatusPill {...STANDINGS[standing]} />}
    />
  );
}
