import {
  mdiBellOffOutline,
  mdiBellOutline,
  mdiCheckAll,
  mdiMessageBadgeOutline,
  mdiPinOffOutline,
  mdiPinOutline,
} from '@mdi/js';
import { t } from '@muster/domain/words';
import { useDispatch, useSelector } from 'react-redux';
import { useChatName } from '../../hooks/chat/useConversation';
import { useSend } from '../../hooks/useSend';
import { selectChatStates } from '../../redux/chat/inbox';
import { markAsRead, setMarkedUnread } from '../../redux/chat/marker';
import { selectIsUnread } from '../../redux/chat/unread';
import { chatStateChange } from '../../services/chat/conversations';
import { tellFailure } from '../../utils/feedback';
import ActionSheet from '../common/ActionSheet';

export default function ConversationMenu({ conversation, firstAction, onMarkedUnread, onClose }) {
  const dispatch = useDispatch();
  const send = useSend();
  const { title } = useChatName(conversation);
  const { pinned, muted } = useSelector(selectChatStates).get(conversation.id) ?? {};
  const isUnread = useSelector((state) => selectIsUnread(state, conversation.id));

  const changeState = (change) =>
    send(chatStateChange, { conversationId: conversation.id, change }).catch(tellFailure);

  const actions = [
    firstAction,
    isUnread && {
      icon: mdiCheckAll,
      label: t('Mark as read'),
      onPress: () => dispatch(markAsRead(conversation)).catch(tellFailure),
    },
    !isUnread &&
      conversation.lastMessage && {
        icon: mdiMessageBadgeOutline,
        label: t('Mark as unread'),
        onPress: () =>
          dispatch(setMarkedUnread(conversation.id, true)).then(onMarkedUnread, tellFailure),
      },
    {
      icon: pinned ? mdiPinOffOutline : mdiPinOutline,
      label: pinned ? t('Unpin') : t('Pin to top'),
      onPress: () => changeState({ pinned: !pinned }),
    },
    {
      icon: muted ? mdiBellOutline : mdiBellOffOutline,
      label: muted ? t('Unmute') : t('Mute'),
      onPress: () => changeState({ muted: !muted }),
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
