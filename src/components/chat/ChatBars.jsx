import {
  mdiChevronDown,
  mdiChevronUp,
  mdiClose,
  mdiFormatListBulleted,
  mdiForumOutline,
  mdiMagnify,
  mdiPin,
} from '@mdi/js';
import { previewOf } from '@muster/domain/chat/preview';
import { pinsOpenTo } from '@muster/domain/chat/rights';
import { say, t } from '@muster/domain/words';
import { useSelector } from 'react-redux';
import { useMessage } from '../../hooks/chat/useMessage';
import { useMe } from '../../hooks/directory/usePeople';
import { selectUnreadReplies } from '../../redux/chat/threads';
import IconButton from '../common/IconButton';
import ChatBar from './ChatBar';

/** The message that was pinned last, and the way to all of them. */
export function PinBar({ conversation, showMessage, onShowAll }) {
  const pins = pinsOpenTo(conversation, useMe().id);
  const { row: message } = useMessage(conversation.id, pins[0]?.id);
  if (pins.length === 0) return null;

  return (
    <ChatBar
      icon={mdiPin}
      title={t('{count, plural, =1 {Pinned} other {# pinned}}', { count: pins.length })}
      detail={message && say(previewOf(message).text)}
      onPress={() => (message ? showMessage(message) : onShowAll())}
    >
      <IconButton
        icon={mdiFormatListBulleted}
        size={20}
        label={t('Pinned messages')}
        onPress={onShowAll}
      />
    </ChatBar>
  );
}

/** It opens the thread that has waited longest, whose first message may be far up the chat. */
export function NewRepliesBar({ conversationId, openId, openThread }) {
  const replies = useSelector((state) => selectUnreadReplies(state, conversationId));
  const waiting = replies.filter(({ threadId }) => threadId !== openId);
  if (waiting.length === 0) return null;

  return (
    <ChatBar
      icon={mdiForumOutline}
      tone="red"
      title={t('{count, plural, one {# new reply} other {# new replies}}', {
        count: waiting.length,
      })}
      detail={t('Open the thread')}
      onPress={() => openThread(waiting.at(-1).threadId)}
    />
  );
}

/** Steps through the hits of a search whose panel is out of the way. */
export function HitBar({ finder: { criteria, hits, hasMore, place, show, end }, onShowAll }) {
  const step = (icon, label, hit) => (
    <IconButton repeatable icon={icon} label={label} disabled={!hit} onPress={() => show(hit)} />
  );
  return (
    <ChatBar
      icon={mdiMagnify}
      title={`${place + 1}/${hits.length}${hasMore ? '+' : ''}`}
      detail={criteria.text}
      onPress={onShowAll}
    >
      {step(mdiChevronUp, t('Older hit'), hits[place + 1])}
      {step(mdiChevronDown, t('Newer hit'), hits[place - 1])}
      <IconButton icon={mdiClose} size={20} label={t('End the search')} onPress={end} />
    </ChatBar>
  );
}
