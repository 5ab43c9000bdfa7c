import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { conversationsQuery } from '../../redux/chat/queries';
import { searchSavedMessages } from '../../redux/chat/savedMessages';
import { selectScope } from '../../redux/session';
import { searchMessages } from '../../services/chat/search';
import { logWarning } from '../../utils/log';
import { explain } from '../../utils/feedback';
import { useAction } from '../useAction';

export const TYPING_PAUSE = 250;

function listedChatIds(state) {
  const { rows, hasMore, status } = conversationsQuery.select(state, selectScope(state));
  return status === 'live' && !hasMore ? rows.map(({ id }) => id) : null;
}

/**
 * Searches for `text` once typing pauses: in one chat, or with no `conversationId` in all the user's.
 * Returns `{ hits, dropHit, isSearching, failure, retry, hasMore, loadMore, isLoadingMore }`.
 * With a `failure`, the hits are those among the messages on this device.
 */
export function useMessageSearch(text, conversationId) {
  const store = useStore();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});
  const query = text.trim();
  const key = query && [conversationId, attempt, query].join();

  const search = useEffectEvent(() =>
    searchMessages({
      ...selectScope(store.getState()),
      text: query,
      conversationIds: conversationId ? [conversationId] : listedChatIds(store.getState()),
    }).catch(async (error) => ({
      failure: explain(error),
      hits: await store.dispatch(searchSavedMessages(query, conversationId)).catch(logWarning),
    })),
  );

  useEffect(() => {
    if (!key) return;
    let isWanted = true;
    const timer = setTimeout(async () => {
      const page = await search();
      if (isWanted) setOutcome({ key, ...page });
    }, TYPING_PAUSE);
    return () => {
      isWanted = false;
      clearTimeout(timer);
      // Typing the same words again must not bring back a hit that was recalled meanwhile.
      setOutcome({});
    };
  }, [key]);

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
    isSearching: key !== '' && outcome.key !== key,
    failure,
    retry: () => setAttempt(attempt + 1),
    hasMore: fetchMore !== null,
    loadMore,
    isLoadingMore,
  };
}
