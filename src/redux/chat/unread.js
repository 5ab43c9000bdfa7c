import { markerOf } from '@muster/domain/chat/conversation';
import { READ_AFTER } from '@muster/domain/chat/receipts';
import { countTallied, tallyStartOf } from '@muster/domain/chat/tally';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { fetchUnread } from '../../services/chat/messages';
import { selectScope, sessionChanged } from '../session';
import {
  selectAreChatStatesLoaded,
  selectChatStates,
  selectListedConversations,
  selectRoom,
} from './inbox';
import { conversationsQuery, latestMessagesQuery } from './queries';
import { selectUnreadReplies, selectUnreadRepliesByChat } from './threads';

const CACHE_KEY = 'unread';

/**
 * By chat, `{ id, count, isMentioned, marker, updatedAt, basis, earlier }`. A badge is counted afresh when
 * its basis changes. `earlier` is the part of it that the chat's tally did not reach.
 */
export const unreadSlice = createSlice({
  name: 'unread',
  initialState: {},
  reducers: {
    counted(state, { payload: row }) {
      state[row.id] = row;
    },
    passed(state, { payload: { id, from, marker, count } }) {
      const row = state[id];
      if (row?.marker === from)
        Object.assign(row, { marker, count: Math.max(row.count - count, 0) });
    },
    restored(state, { payload: rows }) {
      for (const row of rows) state[row.id] ??= row;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (state, { payload }) => (payload.identity ? state : {})),
});

const { counted, passed, restored } = unreadSlice.actions;

/** The chats that have something past the read marker, by id. No other chat costs a read. */
export const selectChatsBehind = createSelector(
  [selectAreChatStatesLoaded, selectListedConversations, selectChatStates, selectScope],
  (isLoaded, conversations, states, { memberId }) => {
    const behind = new Map();
    for (const [id, conversation] of isLoaded ? conversations : []) {
      const marker = markerOf(conversation, states.get(id), memberId);
      if (conversation.lastMessageAt > marker)
        behind.set(id, {
          marker,
          conversation,
          basis: `${marker}/${conversation.updatedAt}`,
        });
    }
    return behind;
  },
);

/** A count from before the marker last moved holds messages that have been read since. */
export function selectUnreadCount(state, id) {
  const last = state.unread[id];
  return last && last.marker === selectChatsBehind(state).get(id)?.marker ? last.count : 0;
}

/** What is new in a chat, and in those of its threads that concern the member. */
export const selectBadge = (state, id) =>
  selectUnreadCount(state, id) + selectUnreadReplies(state, id).length;

const selectIsMentionedInChat = (state, id) =>
  selectUnreadCount(state, id) > 0 && state.unread[id].isMentioned;

export const selectIsMentioned = (state, id) =>
  selectIsMentionedInChat(state, id) ||
  selectUnreadReplies(state, id).some(({ isMention }) => isMention);

export const selectIsMarkedUnread = (state, id) =>
  selectChatStates(state).get(id)?.markedUnread === true;

export const selectIsUnread = (state, id) =>
  selectBadge(state, id) > 0 || selectIsMarkedUnread(state, id);

/**
 * A muted chat counts only while it mentions the member, though its threads always do. One that is
 * marked as unread counts at least once.
 */
export function selectShareOfTotal(state, id) {
  if (selectChatStates(state).get(id)?.muted && !selectIsMentionedInChat(state, id))
    return selectUnreadReplies(state, id).length;
  return selectBadge(state, id) || Number(selectIsMarkedUnread(state, id));
}

const selectIdsToTotal = createSelector(
  [selectListedConversations, selectChatsBehind, selectChatStates, selectUnreadRepliesByChat],
  (listed, behind, states, replies) =>
    [...listed.keys()].filter(
      (id) => behind.has(id) || replies.has(id) || states.get(id)?.markedUnread,
    ),
);

export const selectUnreadTotal = (state) =>
  selectIdsToTotal(state).reduce((sum, id) => sum + selectShareOfTotal(state, id), 0);

/** Whether the total is the server's, and not one from the cache or still being counted. */
export const selectIsUnreadCurrent = (state) =>
  conversationsQuery.select(state, selectScope(state)).status === 'live' &&
  selectAreChatStatesLoaded(state) &&
  [...selectChatsBehind(state)].every(([id, { basis }]) => state.unread[id]?.basis === basis);

export const restoreUnreadCounts =
  () =>
  async (dispatch, getState, { cache }) => {
    const saved = await cache.read(CACHE_KEY);
    if (saved) dispatch(restored(saved.rows));
  };

const saveCounts =
  () =>
  (dispatch, getState, { cache }) =>
    cache.write(CACHE_KEY, { rows: Object.values(getState().unread) });

/** The marker has moved `from` a time over `count` unread messages. The badge follows, offline too. */
export const countAsRead = (move) => (dispatch) => {
  dispatch(passed(move));
  dispatch(saveCounts());
};

/** What lies between the marker and a time from which the tally goes on. The `last` holds while it can. */
async function findEarlier(room, conversation, marker, last) {
  const { type, lastMessageAt: until, revisedAt = 0 } = conversation;
  const start = tallyStartOf(conversation);
  if (marker >= start) return null;
  if (last?.marker === marker && last.revisedAt === revisedAt && last.until >= start) return last;
  const unread = await fetchUnread({ ...room, marker, until, isDirect: type === 'direct' });
  return { ...unread, marker, until, revisedAt };
}

/** `inFlight` is a set that the caller keeps, so that no count is asked for twice. */
export const recountUnread = (inFlight) => (dispatch, getState) => {
  async function recount(id, { marker, conversation, basis }) {
    const { updatedAt } = conversation;
    const params = selectRoom(getState(), id);
    const isWanted = () =>
      selectChatsBehind(getState()).get(id)?.marker === marker &&
      !(getState().unread[id]?.updatedAt > updatedAt);

    // An open chat is about to move its marker, and then needs no count.
    if (latestMessagesQuery.select(getState(), params).status === 'live')
      await new Promise((resolve) => setTimeout(resolve, READ_AFTER));
    if (!isWanted()) return;

    const earlier = await findEarlier(params, conversation, marker, getState().unread[id]?.earlier);
    if (!isWanted()) return;
    const later = countTallied(conversation, params.memberId, earlier?.until ?? marker);
    const count = later.count + (earlier?.count ?? 0);
    const isMentioned = later.isMentioned || Boolean(earlier?.isMentioned);
    dispatch(counted({ id, basis, marker, updatedAt, earlier, count, isMentioned }));
    dispatch(saveCounts());
  }

  async function recountOnce([id, behind]) {
    const request = `${id}/${behind.basis}`;
    if (getState().unread[id]?.basis === behind.basis || inFlight.has(request)) return;
    inFlight.add(request);
    await recount(id, behind).finally(() => inFlight.delete(request));
  }
  return Promise.all([...selectChatsBehind(getState())].map(recountOnce));
};
