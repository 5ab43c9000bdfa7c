import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { searchOnDevice } from '../../redux/chat/deviceSearch';
import { selectConversation } from '../../redux/chat/inbox';
import { conversationsQuery } from '../../redux/chat/queries';
import { selectScope } from '../../redux/session';
import { searchMessages } from '../../services/chat/search';
import { logWarning } from '../../utils/log';
import { explain } from '../../utils/feedback';
import { useAction } from '../useAction';

export const TYPING_PAUSE = 250;

/** Null where the device does not know them all. */
function selectSearchedChats(state, onlyId) {
  if (onlyId) return [selectConversation(state, onlyId)];
  const { rows, hasMore, status } = conversationsQuery.select(state, selectScope(state));
  return status === 'live' && !hasMore ? rows : null;
}

/**
 * Searches by `criteria` once typing pauses: in one chat, or with no `conversationId` in all the user's.
 * Returns `{ hits, dropHit, isBlank, isSearching, failure, retry, hasMore, loadMore, isLoadingMore }`.
 * With a `failure`, the hits are those among the messages on this device.
 */
export function useMessageSearch(criteria, conversationId) {
  const store = useStore();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});
  const asked = { ...criteria, text: criteria.text?.trim() };
  const key = Object.values(asked).some(Boolean)
    ? JSON.stringify([conversationId, attempt, asked])
    : '';
  const pause = asked.text ? TYPING_PAUSE : 0;

  const search = useEffectEvent(() =>
    searchMessages({
      ...selectScope(store.getState()),
      criteria,
      conversations: selectSearchedChats(store.getState(), conversationId),
    }).catch(async (error) => ({
      failure: explain(error),
      hits: await store.dispatch(searchOnDevice(criteria, conversationId)).catch(logWarning),
    })),
  );

  useEffect(() => {
    if (!key) return;
    let isWanted = true;
    const timer = setTimeout(async () => {
      const page = await search();
      if (isWanted) setOutcome({ key, ...page });
    }, pause);
    return () => {
      isWanted = false;
      clearTimeout(timer);
      // Typing the same words again must not bring back a hit that was recalled meanwhile.
      setOutcome({});
    };
  }, [key, pause]);

  const {
    hits = [],
    goneIds = [],
    fetchMore = null,
    failure = null,
  } = outcome.key === key ? outcome : {};
  const [loadMore, isLoadingMore] = useAction(async () => {
    const page = await fetchMore();
    setOutcome((current) => (current.key === key ? { ...current, ...page } : current));
  });
  const dropHit = useCallback(
    (id) => setOutcome((current) => ({ ...current, goneIds: [...(current.goneIds ?? []), id] })),
    [],
  );

  return {
    hits: hits.filter(({ id }) => !goneIds.includes(id)),
    dropHit,
    isBlank: key === '',
    isSearching: key !== '' && outcome.key !== key,
    failure,
    retry: () => setAttempt(attempt + 1),
    hasMore: fetchMore !== null,
    loadMore,
    isLoadingMore,
  };
}
