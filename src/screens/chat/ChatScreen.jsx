import ChatRoom from '../../components/chat/ChatRoom';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import { useConversation } from '../../hooks/chat/useConversation';
import { useLive } from '../../hooks/useLive';
import { messageQuery } from '../../redux/chat/queries';

/** With `messageId`, it opens at that message. */
export default function ChatScreen({ conversationId, messageId }) {
  const live = useConversation(conversationId);
  const sought = useLive(messageQuery, messageId ? { conversationId, messageId } : null);
  const isSeeking = Boolean(messageId) && sought.status === 'loading';

  if (live.row && !isSeeking)
    return <ChatRoom key={sought.row?.id} conversation={live.row} sought={sought.row} />;
  return (
    <Screen title="Chat">
      <NotLoaded live={isSeeking ? sought : live} />
    </Screen>
  );
}
