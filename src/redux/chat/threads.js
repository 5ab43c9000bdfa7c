import { groupBy } from '@muster/domain/groupBy';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { rowsWithPending, selectPendingItems } from '../pendingRows';
import { selectScope } from '../session';
import { threadStateQuery, unreadRepliesQuery } from './queries';

const NONE = [];

/** The member's `row` of state for a thread, unsent changes included, and whether it `isLoaded`. */
export function selectThreadState(state, { conversationId, threadId }) {
  const params = { ...selectScope(state), conversationId, threadId };
  const { rows, isLoaded } = threadStateQuery.select(state, params);
  const pending = selectPendingItems(state, threadStateQuery, params);
  return { isLoaded, row: rowsWithPending(threadStateQuery, params, rows, pending)[0] };
}

// The server takes a reply off its list a moment after the marker has passed it, and never offline.
const selectPastMarkers = lruMemoize(
  (state) =>
    unreadRepliesQuery
      .select(state, selectScope(state))
      .rows.filter((reply) => reply.sentAt > (selectThreadState(state, reply).row?.readAt ?? 0)),
  { resultEqualityCheck: shallowEqual },
);

export const selectUnreadRepliesByChat = createSelector([selectPastMarkers], (replies) =>
  groupBy(replies, ({ conversationId }) => conversationId),
);

/** The replies in a chat's threads that concern the member and that they have not read, newest first. */
export const selectUnreadReplies = (state, conversationId) =>
  selectUnreadRepliesByChat(state).get(conversationId) ?? NONE;
