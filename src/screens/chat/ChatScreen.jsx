import { t } from '@muster/domain/words';
import ChatRoom from '../../components/chat/ChatRoom';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import { useConversation } from '../../hooks/chat/useConversation';
import { useSought } from '../../hooks/chat/useSought';

/** With `messageId`, it opens at that message. */
export default function ChatScreen({ conversationId, messageId }) {
  const live = useConversation(conversationId);
  const { isSeeking, sought } = useSought(conversationId, messageId);

  if (live.row && !isSeeking) return <ChatRoom conversation={live.row} sought={sought} />;
  return (
    <Screen title={t('Chat')}>
      <NotLoaded live={isSeeking ? { status: 'loading' } : live} />
    </Screen>
  );
}
