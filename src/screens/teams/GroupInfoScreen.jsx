import { t } from '@muster/domain/words';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import GroupDetails from '../../components/teams/GroupDetails';
import { useConversation } from '../../hooks/chat/useConversation';

export default function GroupInfoScreen({ conversationId }) {
  const live = useConversation(conversationId);
  const group = live.row?.type === 'direct' ? null : live.row;
  return (
    <Screen title={group?.type === 'team' ? t('Team info') : t('Group info')}>
      {group ? <GroupDetails group={group} /> : <NotLoaded live={live} />}
    </Screen>
  );
}
