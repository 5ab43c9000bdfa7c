import { useMemo } from 'react';
import {
  latestMessagesQuery,
  messagesAfterQuery,
  messagesUntilQuery,
} from '../../redux/chat/queries';
import { useLive } from '../useLive';

/**
 * An unbroken run of a chat's messages, oldest first: the latest ones or, with `anchorAt`, those on
 * both sides of that time. So opening far back costs two pages, however much has been said since.
 */
export function useTimeline(conversationId, anchorAt) {
  const isAnchored = anchorAt !== null;
  const latest = useLive(latestMessagesQuery, { conversationId });
  const until = useLive(
    messagesUntilQuery,
    isAnchored ? { conversationId, until: anchorAt } : null,
  );
  const after = useLive(
    messagesAfterQuery,
    isAnchored ? { conversationId, after: anchorAt } : null,
  );
  const earlier = isAnchored ? until : latest;

  const messages = useMemo(
    () => [...earlier.rows].reverse().concat(after.rows),
    [earlier.rows, after.rows],
  );
  const { status, isLoaded } = isAnchored && earlier.isLoaded ? after : earlier;

  return {
    messages,
    status,
    isLoaded,
    hasEarlier: earlier.hasMore,
    hasLater: after.hasMore,
    loadEarlier: earlier.loadMore,
    loadLater: after.loadMore,
  };
}
