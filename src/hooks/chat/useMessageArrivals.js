import { nameOf } from '@muster/domain/directory/names';
import { describeMessage, kindsOfMessage } from '@muster/domain/chat/notifications';
import { useSelector } from 'react-redux';
import { useMembersById } from '../directory/usePeople';
import { useArrivals } from '../notifications/useArrivals';
import { useLive } from '../useLive';
import { selectChatStates } from '../../redux/chat/inbox';
import { conversationsQuery } from '../../redux/chat/queries';
import { selectScope } from '../../redux/session';
import { fetchDocument } from '../../services/backend/requests';
import { messagePath } from '../../services/chat/messages';
import { logWarning } from '../../utils/log';

/** Passes each new message to `show` as a notification, by the rules that the server pushes by. */
export function useMessageArrivals(show) {
  const scope = useSelector(selectScope);
  const chatStates = useSelector(selectChatStates);
  const membersById = useMembersById();

  async function showLastMessage(conversation) {
    const { id: conversationId, lastMessage: preview } = conversation;
    if (!preview || preview.senderId === scope.memberId) return;

    const message = await fetchDocument(
      messagePath({ ...scope, conversationId, messageId: preview.id }),
    );
    const kinds = kindsOfMessage(message, scope.memberId, chatStates.get(conversationId));
    const senderName = nameOf(membersById.get(message.senderId));
    if (kinds.length > 0)
      await show({
        id: message.id,
        kind: kinds[0],
        kinds,
        ...describeMessage(conversation, senderName, preview.text),
      });
  }

  useArrivals(useLive(conversationsQuery), 'lastMessageAt', (row) =>
    showLastMessage(row).catch(logWarning),
  );
}
