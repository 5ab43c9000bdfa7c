import { READ_AFTER, wasMemberAt } from '@muster/domain/chat/receipts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { sendReceipt } from '../../redux/chat/receipts';
import { chatStateChange } from '../../services/chat/conversations';
import { logWarning } from '../../utils/log';
import { useMe } from '../directory/usePeople';
import { useIsInView } from '../useIsInView';
import { useSend } from '../useSend';

// The marker waits for scrolling to pause, so that a long scroll costs one write.
const MOVE_MARKER_AFTER = 200;

/** Writes a receipt for each message that stays on screen, and moves the read marker to the newest. */
export function useReading({ conversation, marker, markerAtOpening, messagesOnScreen }) {
  const dispatch = useDispatch();
  const send = useSend();
  const me = useMe();
  const isInView = useIsInView();
  const [timers] = useState(() => new Map());
  const seen = isInView ? messagesOnScreen.filter((message) => !message.outbox) : [];

  const confirmRead = useEffectEvent(({ id: messageId, senderId, kind, sentAt }) => {
    if (senderId === me.id || kind === 'system' || !wasMemberAt(conversation, me.id, sentAt))
      return;
    const mayExist = sentAt <= markerAtOpening;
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

  const readAt = Math.max(0, ...seen.map((message) => message.sentAt));
  const moveMarker = useEffectEvent(() => {
    if (readAt <= marker) return;
    send(chatStateChange, { conversationId: conversation.id, change: { readAt } }).catch(
      logWarning,
    );
  });

  useEffect(() => {
    const timer = setTimeout(() => moveMarker(), MOVE_MARKER_AFTER);
    return () => clearTimeout(timer);
  }, [readAt]);

  useEffect(() => () => moveMarker(), []);
}
