import { nameOf } from '@muster/domain/directory/names';
import { describeMessage, kindsOfMessage } from '@muster/domain/chat/notifications';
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

  async function showMessage({ conversationId, messageId }) {
    const message = await fetchDocument(messagePath({ ...scope, conversationId, messageId }));
    const conversation = selectConversation(store.getState(), conversationId);
    const kinds = kindsOfMessage(message, scope.memberId, chatStates.get(conversationId));
    const senderName = nameOf(membersById.get(message.senderId));
    if (conversation && kinds.length > 0)
      await show({
        id: message.id,
        kind: kinds[0],
        kinds,
        ...describeMessage(conversation, senderName, message),
      });
  }

  useArrivals(useLive(conversationsQuery), 'lastMessageAt', ({ id, lastMessage }) => {
    if (lastMessage && lastMessage.senderId !== scope.memberId && lastMessage.kind !== 'system')
      showMessage({ conversationId: id, messageId: lastMessage.id }).catch(logWarning);
  });
  useArrivals(useLive(unreadRepliesQuery), 'sentAt', (reply) =>
    showMessage(reply).catch(logWarning),
  );
}
