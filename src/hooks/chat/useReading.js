import { READ_AFTER, wasMemberAt } from '@muster/domain/chat/receipts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { readOn, setMarkedUnread } from '../../redux/chat/marker';
import { sendReceipt } from '../../redux/chat/receipts';
import { logWarning } from '../../utils/log';
import { useMe } from '../directory/usePeople';
import { useIsInView } from '../useIsInView';

// So that a screenful costs one write.
const MOVE_MARKER_AFTER = 200;

const isOnServer = ({ id, outbox }) => outbox?.id !== id;

/** A message that stays on screen is read: it gets a receipt, and the marker may pass it. */
export function useReading(conversation, chat, messagesOnScreen) {
  const { room, messages, hasEarlier, markerAtOpening, readIds } = chat;
  const dispatch = useDispatch();
  const me = useMe();
  const isInView = useIsInView();
  const [timers] = useState(() => new Map());
  const seen = isInView ? messagesOnScreen.filter(isOnServer) : [];

  const moveMarker = useDebouncedCallback(
    () => {
      const run = { messages: messages.filter(isOnServer), hasEarlier };
      dispatch(readOn(room, run, readIds)).catch(logWarning);
    },
    MOVE_MARKER_AFTER,
    { maxWait: READ_AFTER, flushOnExit: true },
  );

  const confirmRead = useEffectEvent((message) => {
    const { id: messageId, senderId, kind, sentAt, inChat, threadId } = message;
    readIds.add(messageId);
    moveMarker();
    if (senderId === me.id || kind === 'system' || !wasMemberAt(conversation, me.id, sentAt))
      return;
    const showsInTwoRooms = inChat && Boolean(threadId ?? room.threadId);
    const mayExist = showsInTwoRooms || sentAt <= markerAtOpening;
    dispatch(sendReceipt({ conversationId: conversation.id, messageId, mayExist })).catch(
      logWarning,
    );
  });

  useEffect(() => {
    for (const [id, timer] of timers) {
      if (seen.some((message) => message.id === id)) continue;
      clearTimeout(timer);
      timers.delete(id);
    }
    for (const message of seen) {
      if (!timers.has(message.id))
        timers.set(
          message.id,
          setTimeout(() => confirmRead(message), READ_AFTER),
        );
    }
  });

  useEffect(() => () => timers.forEach((timer) => clearTimeout(timer)), [timers]);

  // The user's own messages need no reading, and a page may have closed a gap.
  useEffect(() => {
    if (isInView) moveMarker();
  }, [isInView, messages, chat.marker, moveMarker]);

  useEffect(() => {
    if (!isInView || room.threadId) return;
    const unmark = () => dispatch(setMarkedUnread(room.conversationId, false)).catch(logWarning);
    const timer = setTimeout(unmark, READ_AFTER);
    return () => clearTimeout(timer);
  }, [dispatch, room, isInView]);
}
