import { nameOf } from '@muster/domain/directory/names';
import { describeMessage, kindsOfMessage } from '@muster/domain/notifications/messages';
import { wordingFor } from '@muster/domain/notifications/settings';
import { useSelector } from 'react-redux';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useArrivals } from '../../hooks/notifications/useArrivals';
import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';
import { useUnreadNotices } from '../../hooks/notifications/useUnreadNotices';
import { useLive } from '../../hooks/useLive';
import { selectChatStates } from '../../redux/chat/inbox';
import { conversationsQuery } from '../../redux/chat/queries';
import { selectScope } from '../../redux/session';
import { fetchDocument } from '../../services/backend/requests';
import { messagePath } from '../../services/chat/messages';
import { showInTray } from '../../services/notifications/tray';
import { logWarning } from '../../utils/log';

/** Notifies from the live lists, by the rules that the server pushes by. */
export default function PageNotifications() {
  const scope = useSelector(selectScope);
  const chatStates = useSelector(selectChatStates);
  const membersById = useMembersById();
  const { settings, isLoaded } = useNotificationSettings();

  async function show(notification) {
    const wording = isLoaded && wordingFor(notification, settings, Date.now());
    if (wording) showInTray({ ...notification, ...wording });
  }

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
  useArrivals(useUnreadNotices(), 'createdAt', (row) => show(row).catch(logWarning));
  return null;
}
