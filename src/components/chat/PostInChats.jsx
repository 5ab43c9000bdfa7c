import { useSend } from '../../hooks/useSend';
import { outgoingMessage } from '../../services/chat/outgoing';
import ChatPicker from './ChatPicker';

/** Posts in the chats that are picked. `makeContent()` runs for each, since media belongs to one message. */
export default function PostInChats({ makeContent, ...picker }) {
  const send = useSend();
  const sendTo = async (conversationId) =>
    send(outgoingMessage, { conversationId, content: await makeContent() });
  return <ChatPicker sendTo={sendTo} {...picker} />;
}
