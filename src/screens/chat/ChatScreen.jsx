import ChatRoom from '../../components/chat/ChatRoom';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import { useConversation } from '../../hooks/chat/useConversation';

export default function ChatScreen({ conversationId }) {
  const live = useConversation(conversationId);
  if (live.row) return <ChatRoom conversation={live.row} />;
  return (
    <Screen title="Chat">
      <NotLoaded live={live} />
    </Screen>
  );
}
