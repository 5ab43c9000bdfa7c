import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { chatStatesQuery, conversationQuery, conversationsQuery } from '../../redux/chat/queries';
import { selectFarPinnedIds } from '../../redux/chat/inbox';
import { recountUnread, restoreUnreadCounts, selectChatsBehind } from '../../redux/chat/unread';
import { selectScope } from '../../redux/session';
import { logWarning } from '../../utils/log';
import { useLive } from '../useLive';

// By then an open chat has moved its read marker, and needs no count.
const RECOUNT_AFTER = 400;

/** Keeps the conversations and their badges current, whichever tab is open. */
export function useInboxSync() {
  const dispatch = useDispatch();
  const scope = useSelector(selectScope);
  const lists = [useLive(conversationsQuery), useLive(chatStatesQuery)];
  const isLive = lists.every(({ status }) => status === 'live');
  const chatsBehind = useSelector(selectChatsBehind);
  const farPinnedIds = useSelector(selectFarPinnedIds);
  const [inFlight] = useState(() => new Set());
  const timer = useRef(null);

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

  useEffect(() => {
    const subscriptions = farPinnedIds.map((conversationId) =>
      dispatch(conversationQuery.endpoint.initiate({ ...scope, conversationId })),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, scope, farPinnedIds]);
}
