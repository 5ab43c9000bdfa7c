import { mdiBellOffOutline, mdiBellOutline, mdiPinOffOutline, mdiPinOutline } from '@mdi/js';
import { useSelector } from 'react-redux';
import { useChatName } from '../../hooks/chat/useConversation';
import { useSend } from '../../hooks/useSend';
import { selectChatStates } from '../../redux/chat/inbox';
import { chatStateChange } from '../../services/chat/conversations';
import { showError } from '../../utils/toast';
import ActionSheet from '../common/ActionSheet';

export default function ConversationMenu({ conversation, firstAction, onClose }) {
  const send = useSend();
  const { title } = useChatName(conversation);
  const { pinned, muted } = useSelector(selectChatStates).get(conversation.id) ?? {};

  const changeState = (change) =>
    send(chatStateChange, { conversationId: conversation.id, change }).catch(showError);

  const actions = [
    firstAction,
    {
      icon: pinned ? mdiPinOffOutline : mdiPinOutline,
      label: pinned ? 'Unpin' : 'Pin to top',
      onPress: () => changeState({ pinned: !pinned }),
    },
    {
      icon: muted ? mdiBellOutline : mdiBellOffOutline,
      label: muted ? 'Unmute' : 'Mute',
      onPress: () => changeState({ muted: !muted }),
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
