import { mdiPhoneOffOutline } from '@mdi/js';
import { channelsFor } from '@muster/domain/alerts/content';
import { t } from '@muster/domain/words';
import UrgentForm from '../../components/alerts/UrgentForm';
import BlankSlate from '../../components/common/BlankSlate';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import { useConversation } from '../../hooks/chat/useConversation';
import { useReaders } from '../../hooks/chat/useReadState';
import { useMe } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { messageQuery } from '../../redux/chat/queries';

function FormForUnread({ conversation, message }) {
  const me = useMe();
  const readers = useReaders(message, conversation);
  if (!readers.isLoaded) return <NotLoaded live={readers} />;

  const unreadIds = readers.unreadIds.filter((id) => id !== me.id);
  return <UrgentForm conversation={conversation} message={message} unreadIds={unreadIds} />;
}

export default function UrgentSendScreen({ conversationId, messageId }) {
  const conversation = useConversation(conversationId);
  const message = useLive(messageQuery, { conversationId, messageId });

  function renderContent() {
    if (!conversation.row) return <NotLoaded live={conversation} />;
    if (!message.row) return <NotLoaded live={message} />;
    if (channelsFor(message.row).length === 0) {
      return (
        <BlankSlate
          icon={mdiPhoneOffOutline}
          tone="slate"
          title={t('This cannot go by call or SMS')}
          message={t('Choose a text or a voice message.')}
        />
      );
    }
    return <FormForUnread conversation={conversation.row} message={message.row} />;
  }

  return <Screen title={t('Urgent Send')}>{renderContent()}</Screen>;
}
