import { directConversation, previewAsTyped } from '@muster/domain/chat/conversation';
import { historyStartOf } from '@muster/domain/chat/rights';
import { indexById } from '@muster/domain/lists';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectOutbox } from '../outbox';
import { rowsWithPending, selectPendingItems } from '../pendingRows';
import { selectScope } from '../session';
import { chatStatesQuery, conversationQuery, conversationsQuery } from './queries';
import { selectUnreadRepliesByChat } from './threads';

/** For a selector that builds a list: it returns the same list while the items are the same. */
const stableList = (select) => lruMemoize(select, { resultEqualityCheck: shallowEqual });

const selectStoredStates = (state) => chatStatesQuery.select(state, selectScope(state));

export const selectAreChatStatesLoaded = (state) => selectStoredStates(state).isLoaded;

/** The member's pin and read marker for each chat, unsent changes included. */
export const selectChatStates = createSelector(
  [
    selectScope,
    (state) => selectStoredStates(state).rows,
    stableList((state) => selectPendingItems(state, chatStatesQuery, selectScope(state))),
  ],
  (scope, rows, items) => indexById(rowsWithPending(chatStatesQuery, scope, rows, items)),
);

export const selectRecentConversations = createSelector(
  [(state) => conversationsQuery.select(state, selectScope(state)).rows],
  indexById,
);

/** Pinned or unread chats that have been quiet for so long that the list's pages have not reached them. */
export const selectFarIds = stableList(
  createSelector(
    [
      (state) =>
        conversationsQuery.select(state, selectScope(state)).hasMore &&
        selectAreChatStatesLoaded(state),
      selectRecentConversations,
      selectChatStates,
      (state) => state.olderChats,
      selectUnreadRepliesByChat,
    ],
    (hasMore, recent, states, olderChats, replies) => {
      if (!hasMore) return [];
      const flagged = [...states.values()].filter((state) => state.pinned || state.markedUnread);
      const behind = olderChats.filter(
        ({ id, lastMessageAt }) => lastMessageAt > (states.get(id)?.readAt ?? 0),
      );
      const ids = [...[...flagged, ...behind].map(({ id }) => id), ...replies.keys()];
      return [...new Set(ids)].filter((id) => !recent.has(id));
    },
  ),
);

const selectFarList = (state, conversationId) =>
  conversationQuery.select(state, { ...selectScope(state), conversationId });

/** One that the Messages list or an open screen has. */
export const selectConversation = (state, id) =>
  selectRecentConversations(state).get(id) ??
  selectFarList(state, id).rows[0] ??
  directConversation(id);

/** What the queries for the messages of a chat, or of one of its threads, take. Compare it shallowly. */
export function selectRoom(state, conversationId, threadId) {
  const scope = selectScope(state);
  const since = historyStartOf(selectConversation(state, conversationId) ?? {}, scope.memberId);
  return { ...scope, conversationId, threadId, since };
}

export const selectLeftFarIds = stableList((state) =>
  selectFarIds(state).filter((id) => selectFarList(state, id).status === 'denied'),
);

export const selectListedConversations = createSelector(
  [
    selectRecentConversations,
    stableList((state) => selectFarIds(state).flatMap((id) => selectFarList(state, id).rows)),
  ],
  (recent, far) => new Map([...recent, ...indexById(far)]),
);

const selectUnsentMessages = stableList((state) =>
  selectOutbox(state).filter((item) => item.lane.endsWith('/messages') && !item.merge),
);

const selectConversations = createSelector(
  [selectListedConversations, selectUnsentMessages, selectUnreadRepliesByChat],
  (listed, unsent, replies) => {
    const byId = new Map(listed);
    for (const [id, [{ sentAt }]] of replies) {
      if (byId.has(id)) byId.set(id, { ...byId.get(id), unreadReplyAt: sentAt });
    }
    for (const { id, fields, status, queuedAt } of unsent) {
      const conversation =
        byId.get(fields.conversationId) ?? directConversation(fields.conversationId);
      if (!conversation) continue;
      byId.set(conversation.id, {
        ...conversation,
        unsent: { preview: previewAsTyped({ id, ...fields }), status, queuedAt },
      });
    }
    return [...byId.values()];
  },
);

export const activityTimeOf = ({ unsent, unreadReplyAt = 0, lastMessageAt }) =>
  Math.max(unsent?.queuedAt ?? 0, unreadReplyAt, lastMessageAt);

/** The Messages list: pinned chats, then the rest, each with the latest first. */
export const selectInbox = createSelector(
  [selectConversations, selectChatStates],
  (conversations, states) => {
    const pinRank = ({ id }) => (states.get(id)?.pinned ? 1 : 0);
    return [...conversations].sort(
      (a, b) => pinRank(b) - pinRank(a) || activityTimeOf(b) - activityTimeOf(a),
    );
  },
);
