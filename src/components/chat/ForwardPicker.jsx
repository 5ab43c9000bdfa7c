import { useSelector } from 'react-redux';
import { useSend } from '../../hooks/useSend';
import { selectScope } from '../../redux/session';
import { outgoingMessage } from '../../services/chat/outgoing';
import { copyMedia } from '../../services/media/prepare';
import ChatPicker from './ChatPicker';

export default function ForwardPicker({ message, onDone }) {
  const scope = useSelector(selectScope);
  const send = useSend();

  async function forwardTo(conversationId) {
    const mediaUrl = message.mediaUrl && (await copyMedia(scope, message.mediaUrl));
    const content = { body: message.body, mediaUrl, forwarded: true };
    await send(outgoingMessage, { conversationId, content });
  }
  return <ChatPicker success="Forwarded" sendTo={forwardTo} onDone={onDone} />;
}
