import { mdiAccountMultiplePlusOutline } from '@mdi/js';
import { directConversationId } from '@muster/domain/chat/conversation';
import ListRow from '../../components/common/ListRow';
import PeopleList from '../../components/common/PeopleList';
import Screen from '../../components/common/Screen';
import { useColleagues, useMe } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';

export default function NewChatScreen() {
  const router = useRouter();
  const me = useMe();
  const colleagues = useColleagues();

  return (
    <Screen title="New chat" background="card">
      <PeopleList
        people={colleagues}
        header={
          <ListRow
            icon={mdiAccountMultiplePlusOutline}
            title="New group"
            onPress={() => router.open('NewGroup')}
          />
        }
        emptyMessage="Colleagues show here once they have joined."
        onPick={(id) =>
          router.switchTo('Chat', { conversationId: directConversationId(me.id, id) })
        }
      />
    </Screen>
  );
}
