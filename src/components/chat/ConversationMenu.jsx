import {
  mdiArchiveArrowDownOutline,
  mdiArchiveArrowUpOutline,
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
import { selectIsArchived } from '../../redux/chat/filters';
import { selectChatStates } from '../../redux/chat/inbox';
import { changeState, markAsRead, setArchived, setMarkedUnread } from '../../redux/chat/marker';
import { selectIsUnread } from '../../redux/chat/unread';
import { tellFailure } from '../../utils/feedback';
import ActionSheet from '../common/ActionSheet';

/** `onPutAway` follows a choice that makes no sense while the chat stays open. */
export default function ConversationMenu({ conversation, firstActions = [], onPutAway, onClose }) {
  const dispatch = useDispatch();
  const { title } = useChatName(conversation);
  const { pinned, muted } = useSelector(selectChatStates).get(conversation.id) ?? {};
  const isUnread = useSelector((state) => selectIsUnread(state, conversation.id));
  const isArchived = useSelector((state) => selectIsArchived(state, conversation));
  const change = (fields) =>
    dispatch(changeState({ conversationId: conversation.id }, fields)).catch(tellFailure);

  const actions = [
    ...firstActions,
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
          dispatch(setMarkedUnread(conversation.id, true)).then(onPutAway, tellFailure),
      },
    {
      icon: pinned ? mdiPinOffOutline : mdiPinOutline,
      label: pinned ? t('Unpin') : t('Pin to top'),
      onPress: () => change({ pinned: !pinned }),
    },
    {
      icon: muted ? mdiBellOutline : mdiBellOffOutline,
      label: muted ? t('Unmute') : t('Mute'),
      onPress: () => change({ muted: !muted }),
    },
    conversation.lastMessageAt && {
      icon: isArchived ? mdiArchiveArrowUpOutline : mdiArchiveArrowDownOutline,
      label: isArchived ? t('Unarchive') : t('verb|Archive'),
      onPress: () =>
        dispatch(setArchived(conversation, !isArchived)).then(
          isArchived ? null : onPutAway,
          tellFailure,
        ),
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
