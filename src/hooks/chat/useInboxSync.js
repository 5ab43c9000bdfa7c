import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  chatStatesQuery,
  conversationQuery,
  conversationsQuery,
  unreadRepliesQuery,
} from '../../redux/chat/queries';
import { selectFarIds, selectLeftFarIds } from '../../redux/chat/inbox';
import { noteOlderChats } from '../../redux/chat/olderChats';
import { followRecalls } from '../../redux/chat/recalls';
import { recountUnread, restoreUnreadCounts, selectChatsBehind } from '../../redux/chat/unread';
import { selectScope } from '../../redux/session';
import { logWarning } from '../../utils/log';
import { useLive } from '../useLive';

// A burst of messages is counted once.
const RECOUNT_AFTER = 400;

// Past this many listeners, one longer list is cheaper.
const MOST_WATCHED_ALONE = 30;

function useFarChats({ rows, hasMore, status, loadMore }) {
  const dispatch = useDispatch();
  const scope = useSelector(selectScope);
  const farIds = useSelector(selectFarIds);
  const leftIds = useSelector(selectLeftFarIds);
  const until = hasMore ? rows.at(-1).lastMessageAt : null;

  useEffect(() => {
    if (until !== null)
      dispatch(noteOlderChats(status === 'live' ? until : 0, leftIds)).catch(logWarning);
  }, [dispatch, until, status, leftIds]);

  const areTooMany = farIds.length > MOST_WATCHED_ALONE;
  useEffect(() => {
    if (areTooMany) loadMore();
  }, [areTooMany, loadMore, rows]);

  useEffect(() => {
    if (areTooMany) return;
    const subscriptions = farIds.map((conversationId) =>
      dispatch(conversationQuery.endpoint.initiate({ ...scope, conversationId })),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, scope, farIds, areTooMany]);
}

function useRecalls({ rows }) {
  const dispatch = useDispatch();
  const withRecalls = rows.filter(({ recalledIds }) => recalledIds);
  const latestIds = withRecalls
    .map(({ recalledIds }) => recalledIds.at(-1))
    .sort()
    .join();
  const follow = useEffectEvent(() => dispatch(followRecalls(withRecalls)).catch(logWarning));

  useEffect(() => {
    if (latestIds) follow();
  }, [latestIds]);
}

/** Keeps the conversations and their badges current, whichever tab is open. */
export function useInboxSync() {
  const dispatch = useDispatch();
  const conversations = useLive(conversationsQuery);
  const isLive = [conversations, useLive(chatStatesQuery)].every(({ status }) => status === 'live');
  const chatsBehind = useSelector(selectChatsBehind);
  const [inFlight] = useState(() => new Set());
  const timer = useRef(null);
  useLive(unreadRepliesQuery);
  useFarChats(conversations);
  useRecalls(conversations);

  const recountSoon = useCallback(() => {
    timer.current ??= setTimeout(() => {
      timer.current = null;
      dispatch(recountUnread(inFlight)).catch(logWarning);
    }, RECOUNT_AFTER);
  }, [dispatch, inFlight]);

  useEffect(() => {
    dispatch(restoreUnreadCounts()).catch(logWarning);
  }, [dispatch]);

  useEffect(() => {
    if (isLive) recountSoon();
  }, [isLive, chatsBehind, recountSoon]);
}
