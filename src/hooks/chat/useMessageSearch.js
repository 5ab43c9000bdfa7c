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

/** Null where the device may not know which are the latest. */
function selectSearchedChats(state, onlyId) {
  if (onlyId) return [selectConversation(state, onlyId)];
  const { rows, status } = conversationsQuery.select(state, selectScope(state));
  return status === 'live' ? rows : null;
}

/**
 * Searches by `criteria` once typing pauses: in one chat, or with no `conversationId` in the user's latest.
 * Returns `{ hits, dropHit, isBlank, isSearching, failure, retry, hasMore, loadMore, isLoadingMore }`.
 * While it `hasRest`, `loadRest` searches the `otherChats` too. With a `failure`, the hits are those among
 * the messages on this device. A screen that shows only a few hits says how many are `wanted`.
 */
export function useMessageSearch(criteria, conversationId, wanted) {
  const store = useStore();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});
  const asked = { ...criteria, text: criteria.text?.trim() };
  const key = Object.values(asked).some(Boolean)
    ? JSON.stringify([conversationId, attempt, asked])
    : '';
  const pause = asked.text ? TYPING_PAUSE : 0;

  const search = useEffectEvent((signal) =>
    searchMessages({
      ...selectScope(store.getState()),
      criteria,
      wanted,
      signal,
      conversations: selectSearchedChats(store.getState(), conversationId),
    }).catch(async (error) => ({
      failure: explain(error),
      hits: await store.dispatch(searchOnDevice(criteria, conversationId)).catch(logWarning),
    })),
  );

  useEffect(() => {
    if (!key) return;
    const abandon = new AbortController();
    const timer = setTimeout(async () => {
      const page = await search(abandon.signal);
      if (!abandon.signal.aborted) setOutcome({ key, signal: abandon.signal, ...page });
    }, pause);
    return () => {
      abandon.abort();
      clearTimeout(timer);
      // Typing the same words again must not bring back a hit that was recalled meanwhile.
      setOutcome({});
    };
  }, [key, pause]);

  const {
    hits = [],
    goneIds = [],
    fetchMore = null,
    fetchRest = null,
    otherChats,
    signal,
    failure = null,
  } = outcome.key === key ? outcome : {};
  const [goOn, isLoadingMore] = useAction(async (fetchPage) => {
    const page = await fetchPage();
    if (!signal.aborted) setOutcome((current) => ({ ...current, ...page }));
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
    loadMore: () => goOn(fetchMore),
    hasRest: fetchRest !== null,
    loadRest: () => goOn(fetchRest),
    otherChats,
    isLoadingMore,
  };
}
