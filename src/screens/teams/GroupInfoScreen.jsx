import { mdiAccountRemoveOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconButton from '../../components/common/IconButton';
import List from '../../components/common/List';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import StatusPill from '../../components/common/StatusPill';
import ProfileRow from '../../components/directory/ProfileRow';
import GroupSummary from '../../components/teams/GroupSummary';
import { useConversation } from '../../hooks/chat/useConversation';
import { useActiveMembers, useMe } from '../../hooks/directory/usePeople';
import { removeFromGroup } from '../../services/teams/teams';

function Roster({ group }) {
  const me = useMe();
  const everyone = useActiveMembers();
  const [removing, setRemoving] = useState(null);
  const members = useMemo(() => {
    const inside = new Set(group.memberIds);
    return everyone.filter(({ id }) => inside.has(id));
  }, [everyone, group.memberIds]);

  function renderRow(member) {
    if (member.id === group.creatorId) {
      return (
        <ProfileRow
          memberId={member.id}
          trailing={<StatusPill label={t('chat|Owner')} tone="brand" />}
        />
      );
    }
    const remove = group.creatorId === me.id && (
      <IconButton
        icon={mdiAccountRemoveOutline}
        label={t('Remove {name}', { name: member.name })}
        onPress={() => setRemoving(member)}
      />
    );
    return <ProfileRow memberId={member.id} buttons={remove} />;
  }

  return (
    <>
      <List inCard rows={members} header={<GroupSummary group={group} />} renderRow={renderRow} />
      {removing !== null && (
        <ConfirmSheet
          title={t('Remove {name}?', { name: removing.name })}
          message={
            group.type === 'team'
              ? t('They will no longer see this chat, and the team gets a new invite code.')
              : t('They will no longer see this chat.')
          }
          confirmLabel={t('Remove')}
          onConfirm={() => removeFromGroup({ conversationId: group.id, memberId: removing.id })}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}

export default function GroupInfoScreen({ conversationId }) {
  const live = useConversation(conversationId);
  const group = live.row?.type === 'direct' ? null : live.row;
  return (
    <Screen title={group?.type === 'team' ? t('Team info') : t('Group info')}>
      {group ? <Roster group={group} /> : <NotLoaded live={live} />}
    </Screen>
  );
}
