import { useWorkplace } from '../../hooks/attendance/useWorkplace';
import { useMember } from '../../hooks/directory/usePeople';
import PersonRow from '../common/PersonRow';
import StatusPill from '../common/StatusPill';
import { describeAvailability } from './availabilityLook';
import { punchRemarks, punchTitle, STANDINGS } from './punchLook';

export default function TeamMemberRow({ id, standing, punches, availability }) {
  const workplace = useWorkplace(useMember(id));
  const lines = punches.flatMap((punch) => [
    punchTitle(punch, workplace),
    ...punchRemarks(punch, workplace),
  ]);
  const excuse =
    availability?.kind === 'working'
      ? `Due at ${workplace.workStart}`
      : availability && describeAvailability(availability).text;

  return (
    <PersonRow
      memberId={id}
      subtitle={lines.join('\n') || excuse}
      subtitleLines={0}
      trailing={<StatusPill {...STANDINGS[standing]} />}
    />
  );
}
