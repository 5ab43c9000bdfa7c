import { nameOf } from '@muster/domain/directory/names';
import { useMember } from '../../hooks/directory/usePeople';
import Avatar from './Avatar';
import ListRow from './ListRow';

export default function PersonRow({ memberId, ...props }) {
  const member = useMember(memberId);
  const title = member?.active ? member.title : null;
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={nameOf(member)}
      subtitle={title}
      {...props}
    />
  );
}
