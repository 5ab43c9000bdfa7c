import { useMemo } from 'react';
import {
  latestMessagesQuery,
  messagesAfterQuery,
  messagesUntilQuery,
} from '../../redux/chat/queries';
import { useLive } from '../useLive';

/**
 * An unbroken run of a room's messages, oldest first: the latest ones or, with `anchorAt`, those on
 * both sides of that time. So opening far back costs two pages, however much has been said since.
 */
export function useTimeline(room, anchorAt) {
  const isAnchored = anchorAt !== null;
  const latest = useLive(latestMessagesQuery, room);
  const until = useLive(messagesUntilQuery, isAnchored ? { ...room, until: anchorAt } : null);
  const after = useLive(messagesAfterQuery, isAnchored ? { ...room, after: anchorAt } : null);
  const earlier = isAnchored ? until : latest;

  const { status, isLoaded } = isAnchored && earlier.isLoaded ? after : earlier;

  // One side alone would open the list at the wrong place.
  const isHalf = isAnchored && !isLoaded;
  const messages = useMemo(
    () => (isHalf ? [] : [...earlier.rows].reverse().concat(after.rows)),
    [isHalf, earlier.rows, after.rows],
  );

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
