import { DOUBTS } from '@muster/domain/attendance/account';
import { clockAt, formatTime } from '@muster/domain/calendar';
import { say, t } from '@muster/domain/words';
import PersonRow from '../common/PersonRow';
import StatusPill from '../common/StatusPill';
import { PersonCell } from '../common/table/TableCells';
import { describeAvailability } from './availabilityLook';
import { punchRemarks, punchTitle, STANDINGS } from './punchLook';

// A punch's own remarks tell of these.
const TOLD_BY_PUNCHES = ['outOfRange', 'delayed', 'mocked'];

function describePlan({ standing, availability, punches, absent, duty, workplace }) {
  if (standing === 'away') return describeAvailability(availability).text;
  if (punches.length > 0 && standing !== 'missing') return null;
  if (absent > 0) return t('Did not clock in');
  return duty
    ? t('Due at {time}', { time: formatTime(clockAt(duty.startAt, workplace.timeZone)) })
    : t('No shift today');
}

function describeDay(account) {
  const { punches, doubts, workplace } = account;
  const lines = [
    describePlan(account),
    ...punches.flatMap((punch) => [
      say(
        [
          punchTitle(punch, workplace),
          punch.late && t('late'),
          punch.isCorrection && t('corrected'),
        ].filter(Boolean),
      ),
      ...punchRemarks(punch, workplace),
    ]),
    ...doubts.map(
      (doubt) =>
        !TOLD_BY_PUNCHES.includes(doubt) && t('To check: {doubt}', { doubt: DOUBTS[doubt] }),
    ),
  ];
  return lines.filter(Boolean).join('\n');
}

export const teamColumns = (membersById) => [
  {
    title: t('Name'),
    flex: 1.4,
    valueIn: ({ id }) => membersById.get(id).name,
    render: ({ id }) => <PersonCell member={membersById.get(id)} />,
  },
  { title: t('Job title'), flex: 1.5, valueIn: ({ id }) => membersById.get(id).title },
  { title: t('Workplace'), valueIn: ({ workplace }) => workplace.officeName },
  {
    title: t('Status'),
    valueIn: ({ standing }) => STANDINGS[standing].label,
    render: ({ standing }) => <StatusPill {...STANDINGS[standing]} />,
  },
  { title: t('Today'), flex: 2, lines: 0, valueIn: describeDay },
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
