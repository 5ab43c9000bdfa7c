import { nameOf } from '@muster/domain/directory/names';
import {
  describeLastMessage,
  describeMessage,
  kindsOfMessage,
} from '@muster/domain/chat/notifications';
import { useSelector, useStore } from 'react-redux';
import { useMembersById } from '../directory/usePeople';
import { useArrivals } from '../notifications/useArrivals';
import { useLive } from '../useLive';
import { selectChatStates, selectConversation } from '../../redux/chat/inbox';
import { conversationsQuery, unreadRepliesQuery } from '../../redux/chat/queries';
import { selectScope } from '../../redux/session';
import { fetchDocument } from '../../services/backend/requests';
import { messagePath } from '../../services/chat/messages';
import { logWarning } from '../../utils/log';

/** Passes each new message to `show` as a notification, by the rules that the server pushes by. */
export function useMessageArrivals(show) {
  const store = useStore();
  const scope = useSelector(selectScope);
  const chatStates = useSelector(selectChatStates);
  const membersById = useMembersById();

  const senderOf = ({ senderId }) => nameOf(membersById.get(senderId));

  async function showAs(id, { kinds, ...words }) {
    if (kinds.length > 0) await show({ id, kind: kinds[0], kinds, ...words });
  }

  async function showMessage({ conversationId, messageId }) {
    const message = await fetchDocument(messagePath({ ...scope, conversationId, messageId }));
    const conversation = selectConversation(store.getState(), conversationId);
    if (!conversation) return;
    await showAs(message.id, {
      kinds: kindsOfMessage(message, scope.memberId, chatStates.get(conversationId)),
      ...describeMessage(conversation, senderOf(message), message),
    });
  }

  function showLast(conversation) {
    const { id, lastMessage } = conversation;
    const sender = senderOf(lastMessage);
    const known = describeLastMessage(conversation, sender, scope.memberId, chatStates.get(id));
    if (known) return showAs(lastMessage.id, known);
    return showMessage({ conversationId: id, messageId: lastMessage.id });
  }

  useArrivals(useLive(conversationsQuery), 'lastMessageAt', (conversation) => {
    const { lastMessage } = conversation;
    if (lastMessage && lastMessage.senderId !== scope.memberId && lastMessage.kind !== 'system')
      showLast(conversation).catch(logWarning);
  });
  useArrivals(useLive(unreadRepliesQuery), 'sentAt', (reply) =>
    showMessage(reply).catch(logWarning),
  );
}
