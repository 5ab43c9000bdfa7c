import ChatRow from '../../components/chat/ChatRow';
import MessageSearch from '../../components/chat/MessageSearch';
import Screen from '../../components/common/Screen';
import { useChatSearch } from '../../hooks/chat/useChatSearch';
import { useRouter } from '../../hooks/useRouter';

const MOST_CHATS = 3;

function ChatsNamed({ text }) {
  const router = useRouter();
  return useChatSearch(text)
    .slice(0, MOST_CHATS)
    .map((chat) => (
      <ChatRow
        key={chat.id}
        conversation={chat}
        onPress={() => router.open('Chat', { conversationId: chat.id })}
      />
    ));
}

export default function MessageSearchScreen() {
  const router = useRouter();
  return (
    <Screen title="Search messages" background="card">
      <MessageSearch
        renderHeader={(text) => <ChatsNamed text={text} />}
        onPick={({ conversationId, id }) => router.open('Chat', { conversationId, messageId: id })}
      />
    </Screen>
  );
}
