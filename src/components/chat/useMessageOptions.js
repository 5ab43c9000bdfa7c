import {
  mdiAlarm,
  mdiBookmarkOffOutline,
  mdiBookmarkOutline,
  mdiClose,
  mdiContentCopy,
  mdiDeleteOutline,
  mdiEmoticonOutline,
  mdiForumOutline,
  mdiPencilOutline,
  mdiPinOffOutline,
  mdiPinOutline,
  mdiReplyOutline,
  mdiShareOutline,
  mdiUndoVariant,
} from '@mdi/js';
import { isEditable } from '@muster/domain/chat/conversation';
import { mayChange, mayModerate } from '@muster/domain/chat/rights';
import { t } from '@muster/domain/words';
import { useDispatch } from 'react-redux';
import { useReactions } from '../../hooks/chat/useAnswers';
import { useMessageOffers } from '../../hooks/chat/useMessageOffers';
import { useSave } from '../../hooks/chat/useSave';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { savedMessageQuery } from '../../redux/chat/laterQueries';
import { amend } from '../../redux/outbox';
import { setPinned } from '../../services/chat/messages';
import { messageRecall } from '../../services/chat/outgoing';
import { copyText } from '../../services/device/clipboard';
import { isStored } from '../../services/outbox/pendingRows';
import { useChat, useChatActions } from './chatContexts';

function useKeepingOptions(message) {
  const conversation = useChat();
  const me = useMe();
  const save = useSave(message);
  const isSaved = useLive(savedMessageQuery, { messageId: message.id }).row?.isSaved;
  const isPinned = conversation.pins.some(({ id }) => id === message.id);
  const [togglePin] = useAction(() => setPinned(message, !isPinned));

  return [
    {
      icon: isSaved ? mdiBookmarkOffOutline : mdiBookmarkOutline,
      title: isSaved ? t('Remove from saved') : t('Save for later'),
      run: () => save({ isSaved: !isSaved }),
    },
    { icon: mdiAlarm, title: t('Remind me'), step: 'remind' },
    mayChange(conversation, me) && {
      icon: isPinned ? mdiPinOffOutline : mdiPinOutline,
      title: isPinned ? t('Unpin') : t('Pin for everyone'),
      run: togglePin,
    },
  ];
}

/**
 * What the user can do with a message: the `usual` things, and the `others`. Each is `{ icon, title, tone }`
 * with a function to `run`, or the menu's next `step`.
 */
export function useMessageOptions(message) {
  const dispatch = useDispatch();
  const conversation = useChat();
  const me = useMe();
  const { reply, replyInThread, edit } = useChatActions();
  const { groups } = useReactions(message);
  const offers = useMessageOffers(message).map(({ open, ...offer }) => ({ ...offer, run: open }));
  const keeping = useKeepingOptions(message);
  const [copy] = useAction(() => copyText(message.body), { success: t('Copied') });
  const [cancel] = useAction(() => dispatch(amend(message.id, messageRecall, { message })));

  const isOwn = message.senderId === me.id;
  const isSettled = isStored(message);
  const isUnsent = !isSettled && message.outbox.id === message.id;
  const doing = (work, icon, title) => work && { icon, title, run: () => work(message) };

  const usual = [
    isSettled && doing(reply, mdiReplyOutline, t('Reply')),
    isSettled && doing(replyInThread, mdiForumOutline, t('Reply in thread')),
    message.body !== '' && doing(copy, mdiContentCopy, t('Copy')),
    { icon: mdiShareOutline, title: t('Forward'), step: 'forward' },
  ];
  const others = [
    isOwn &&
      isEditable(message) &&
      (isSettled || isUnsent) &&
      doing(edit, mdiPencilOutline, t('Edit')),
    groups.length > 0 && { icon: mdiEmoticonOutline, title: t('Who reacted'), step: 'reactors' },
    ...(isSettled ? keeping : []),
    ...offers,
    isOwn && isSettled && { icon: mdiUndoVariant, title: t('Recall'), tone: 'red', step: 'recall' },
    !isOwn &&
      mayModerate(conversation, me) && {
        icon: mdiDeleteOutline,
        title: t('Remove'),
        tone: 'red',
        step: 'remove',
      },
    isUnsent &&
      message.outbox.status === 'sending' && {
        icon: mdiClose,
        title: t('Cancel sending'),
        tone: 'red',
        run: cancel,
      },
  ];
  return { usual: usual.filter(Boolean), others: others.filter(Boolean) };
}
