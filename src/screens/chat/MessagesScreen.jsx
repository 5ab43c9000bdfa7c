import { mdiChatOutline, mdiPlus } from '@mdi/js';
import { use, useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import ConversationMenu from '../../components/chat/ConversationMenu';
import ConversationRow, { CONVERSATION_ROW_HEIGHT } from '../../components/chat/ConversationRow';
import EmptyState from '../../components/common/EmptyState';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import { useLive } from '../../hooks/useLive';
import { OpenRouteContext, useRouter } from '../../hooks/useRouter';
import { selectInbox } from '../../redux/chat/inbox';
import { conversationsQuery } from '../../redux/chat/queries';

export default function MessagesScreen() {
  const router = useRouter();
  const live = useLive(conversationsQuery);
  const inbox = useSelector(selectInbox);
  const openId = use(OpenRouteContext)?.params?.conversationId;
  const [menuFor, setMenuFor] = useState(null);
  const openChat = useCallback(
    (conversationId) => router.open('Chat', { conversationId }),
    [router],
  );

  return (
    <Screen
      title="Messages"
      background="card"
      mainAction={{ icon: mdiPlus, label: 'New chat', onPress: () => router.open('NewChat') }}
    >
      <LiveList
        live={live}
        rows={inbox}
        rowHeight={CONVERSATION_ROW_HEIGHT}
        renderRow={(row) => (
          <ConversationRow
            conversation={row}
            isOpen={row.id === openId}
            onOpen={openChat}
            onMenu={setMenuFor}
          />
        )}
        empty={
          <EmptyState
            icon={mdiChatOutline}
            title="Say hello"
            message="No conversations yet — start one from the Directory."
            action={{ label: 'Open the Directory', onPress: () => router.openTab('Directory') }}
          />
        }
      />
      {menuFor !== null && (
        <ConversationMenu conversation={menuFor} onClose={() => setMenuFor(null)} />
      )}
    </Screen>
  );
}
