import { useChatName } from '../../hooks/chat/useConversation';
import ListRow from '../common/ListRow';
import ChatAvatar from './ChatAvatar';

/** A chat in a list of things to choose from. */
export default function ChatRow({ conversation, ...props }) {
  const { title, subtitle, partner } = useChatName(conversation);
  return (
    <ListRow
      leading={<ChatAvatar conversation={conversation} partner={partner} size={40} />}
      title={title}
      subtitle={subtitle}
      {...props}
    />
  );
}
