import { awaitsReading, reachesMarker } from '@muster/domain/chat/reading';
import { useEffect, useRef } from 'react';
import { useMe } from '../directory/usePeople';
import { useIsInView } from '../useIsInView';

const SCREENFUL = 10;

/**
 * Keeps a reader's place when messages arrive unseen: in the background, or more than a screenful at
 * once. Returns `isPaused` while the list must not follow them, and `hasUnreadAbove` the `top` one on screen.
 */
export function useUnreadPlace(chat, { idsOnScreen, isAtEnd, top }) {
  const { messages, marker, status, showFirstUnread } = chat;
  const me = useMe();
  const isInView = useIsInView();
  const past = useRef({ wasFollowing: false, wasAway: false });
  const unread = messages.filter((message) => awaitsReading(message, me.id, marker));

  useEffect(() => {
    const { wasFollowing, wasAway } = past.current;
    const hasLostItsRows = idsOnScreen.size > 0 && !top;
    const hasFallenBehind = wasFollowing && (wasAway || unread.length > SCREENFUL);
    if (unread.length === 0) past.current = { wasFollowing: isAtEnd, wasAway: false };
    else if (!isInView) past.current.wasAway = true;
    else if (status === 'live' && (hasLostItsRows || hasFallenBehind)) showFirstUnread();
  });

  return {
    isPaused: !isInView && unread.length > 0,
    hasUnreadAbove:
      Boolean(top) && (!reachesMarker(chat, marker) || unread[0]?.sentAt < top.sentAt),
  };
}
