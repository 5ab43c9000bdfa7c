import { isWithColleague } from '@muster/domain/chat/conversation';
import { SECOND } from '@muster/domain/time';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useThrottledCallback } from 'use-debounce';
import { typingQuery } from '../../redux/chat/laterQueries';
import { selectIsConnected } from '../../redux/connection';
import { selectScope } from '../../redux/session';
import { markTyping } from '../../services/chat/typing';
import { logWarning } from '../../utils/log';
import { useArrivals } from '../notifications/useArrivals';
import { useLive } from '../useLive';

// Each mark is one write, and one read for a partner who has the chat open.
const MARK_EVERY = 5 * SECOND;
const SHOWN_FOR = MARK_EVERY + 2 * SECOND;

/** Returns the function to call at each key. Its `cancel()` lets the next message begin afresh. */
export function useTellTyping(conversation) {
  const store = useStore();
  function tell() {
    const state = store.getState();
    if (isWithColleague(conversation) && selectIsConnected(state))
      markTyping({ ...selectScope(state), conversationId: conversation.id }).catch(logWarning);
  }
  return useThrottledCallback(tell, MARK_EVERY, { trailing: false });
}

/** It goes by when a mark is heard, so neither device's clock matters. */
export function useIsTyping({ id: conversationId, lastMessage, lastMessageAt }, typistId) {
  const [typedAt, setTypedAt] = useState(null);
  useArrivals(useLive(typingQuery, { conversationId, typistId }), 'typedAt', (mark) =>
    setTypedAt(mark.typedAt),
  );

  useEffect(() => {
    if (typedAt === null) return;
    const timer = setTimeout(() => setTypedAt(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [typedAt]);

  const hasSentSince = lastMessage?.senderId === typistId && lastMessageAt > typedAt;
  return typedAt !== null && !hasSentSince;
}
