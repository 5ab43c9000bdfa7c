import { mdiDotsVertical } from '@mdi/js';
import { isOwnerOf, mayModerate } from '@muster/domain/chat/rights';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { useActiveMembers, useMe } from '../../hooks/directory/usePeople';
import ConfirmSheet from '../common/ConfirmSheet';
import IconButton from '../common/IconButton';
import List from '../common/List';
import StatusPill from '../common/StatusPill';
import ProfileRow from '../directory/ProfileRow';
import GroupSummary from './GroupSummary';
import MemberMenu from './MemberMenu';

/** A group's settings above its members, the owners first. */
export default function GroupDetails({ group }) {
  const me = useMe();
  const everyone = useActiveMembers();
  const [chosen, setChosen] = useState(null);
  const [question, setQuestion] = useState(null);
  const members = useMemo(() => {
    const inside = new Set(group.memberIds);
    return everyone
      .filter(({ id }) => inside.has(id))
      .sort((a, b) => isOwnerOf(group, b) - isOwnerOf(group, a));
  }, [everyone, group]);
  const runsIt = isOwnerOf(group, me) && !group.isClosed;

  const renderRow = (member) => (
    <ProfileRow
      memberId={member.id}
      trailing={
        isOwnerOf(group, member) ? <StatusPill label={t('chat|Owner')} tone="brand" /> : undefined
      }
      buttons={
        runsIt &&
        !mayModerate(group, member) && (
          <IconButton
            icon={mdiDotsVertical}
            label={t('Options for {name}', { name: member.name })}
            onPress={() => setChosen(member)}
          />
        )
      }
    />
  );

  return (
    <>
      <List inCard rows={members} header={<GroupSummary group={group} />} renderRow={renderRow} />
      {chosen !== null && (
        <MemberMenu
          group={group}
          member={chosen}
          onAsk={setQuestion}
          onClose={() => setChosen(null)}
        />
      )}
      {question !== null && <ConfirmSheet {...question} onClose={() => setQuestion(null)} />}
    </>
  );
}
