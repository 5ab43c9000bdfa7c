import { MINUTE, SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { isSameDay } from 'date-fns/isSameDay';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useReading } from '../../hooks/chat/useReading';
import { useUnreadPlace } from '../../hooks/chat/useUnreadPlace';
import { useMe } from '../../hooks/directory/usePeople';
import { useHeldFor } from '../../hooks/useHeldFor';
import { useIsWide } from '../../hooks/useIsWide';
import { RestingIdsContext } from './chatContexts';
import MessageScroller from './MessageScroller';
import ToLatestButton from './ToLatestButton';
import UnreadAbove from './UnreadAbove';

const RUN_GAP = 5 * MINUTE;
const HIGHLIGHT_FOR = 3 * SECOND;
const RESTS_AFTER = 200;

const isSameRun = (earlier, later) =>
  earlier?.senderId === later?.senderId &&
  earlier.kind !== 'system' &&
  later.kind !== 'system' &&
  !earlier.thread &&
  later.threadId !== earlier.id &&
  later.sentAt - earlier.sentAt < RUN_GAP;

/** The row above those on screen may still show its foot. */
function withRowAbove(ids, messages) {
  const isNear = ({ id }, index) => ids.has(id) || ids.has(messages[index + 1]?.id);
  return new Set(messages.filter(isNear).map(({ id }) => id));
}

/**
 * Draws `messages`: those of `chat`, which comes from `useOpenChat`, and above them a thread's first one.
 * Nothing is read while the list `isCovered`. The ref has `showLatest()`.
 */
export default function MessageList({ ref, conversation, chat, messages, isCovered }) {
  const { room, firstUnreadId, place, hasLater, loadEarlier, loadLater } = chat;
  const scroller = useRef(null);
  const me = useMe();
  const isDense = useIsWide();
  const isGroup = conversation.type !== 'direct';
  const [idsOnScreen, setIdsOnScreen] = useState(() => new Set());
  const [idsAtRest] = useDebounce(idsOnScreen, RESTS_AFTER);
  const restingIds = useMemo(() => withRowAbove(idsAtRest, messages), [idsAtRest, messages]);
  const hasFaded = useHeldFor(place.isSought, HIGHLIGHT_FOR);
  const highlightedId = place.isSought && !hasFaded ? place.messageId : null;

  const rows = useMemo(
    () =>
      messages.map((message, index) => ({
        message,
        isOwn: message.senderId === me.id,
        isDense,
        isRoot: message.id === room.threadId,
        showsSender: isGroup && message.senderId !== me.id,
        startsDay: index === 0 || !isSameDay(message.sentAt, messages[index - 1].sentAt),
        startsRun: !isSameRun(messages[index - 1], message),
        endsRun: !isSameRun(message, messages[index + 1]),
        isFirstUnread:
          message.id === firstUnreadId && !(index === 1 && messages[0].id === room.threadId),
        isHighlighted: message.id === highlightedId,
      })),
    [messages, me.id, isDense, room.threadId, isGroup, firstUnreadId, highlightedId],
  );

  const messagesOnScreen = isCovered ? [] : messages.filter(({ id }) => idsOnScreen.has(id));
  useReading(conversation, chat, messagesOnScreen);

  // Asked again whenever the rows change, since an end may be reached before the server has answered.
  const isNear = (some) => some.some(({ id }) => idsOnScreen.has(id));
  const [isNearStart, isNearEnd] = [isNear(messages.slice(0, 12)), isNear(messages.slice(-6))];
  useEffect(() => {
    if (isNearStart) loadEarlier();
    if (isNearEnd) loadLater();
  }, [messages, isNearStart, isNearEnd, loadEarlier, loadLater]);

  const top = messages.find(({ id }) => idsOnScreen.has(id));
  const isAtEnd = isNearEnd && !hasLater;
  const { isPaused, hasUnreadAbove } = useUnreadPlace(chat, { idsOnScreen, isAtEnd, top });

  const leaveAnchor = chat.isAnchored && chat.showLatest;
  const showLatest = useCallback(() => {
    if (leaveAnchor) leaveAnchor();
    else scroller.current.showEnd();
  }, [leaveAnchor]);
  useImperativeHandle(ref, () => ({ showLatest }));

  // The list follows new arrivals, but must not jump to the end of a later page, the last included.
  const isPaging = useDeferredValue(hasLater) || hasLater;
  const [startIndex] = useState(() => messages.findIndex(({ id }) => id === place.messageId));

  return (
    <View
      role="log"
      aria-label={room.threadId ? t('Replies') : t('Chat history')}
      aria-live="off"
      style={styles.fill}
    >
      <RestingIdsContext value={restingIds}>
        <MessageScroller
          ref={scroller}
          rows={rows}
          rowHeight={isDense ? 56 : 96}
          startIndex={startIndex}
          fillsFromTop={Boolean(room.threadId)}
          followsEnd={!isPaging && !isPaused}
          isScrolling={idsAtRest !== idsOnScreen}
          idsOnScreen={idsOnScreen}
          onIdsOnScreen={setIdsOnScreen}
        />
      </RestingIdsContext>
      {hasUnreadAbove && <UnreadAbove room={room} onShow={chat.showFirstUnread} />}
      {idsOnScreen.size > 0 && !isAtEnd && <ToLatestButton room={room} onPress={showLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A window that narrows squeezes this pane for a moment, and at no width a browser scrolls to the top.
  fill: { flex: 1, minWidth: 200 },
});
