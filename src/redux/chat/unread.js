import { markerOf } from '@muster/domain/chat/conversation';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { fetchUnread } from '../../services/chat/messages';
import { selectScope, sessionChanged } from '../session';
import { selectAreChatStatesLoaded, selectChatStates, selectRecentConversations } from './inbox';
import { conversationsQuery } from './queries';

const CACHE_KEY = 'unread';

/** By chat, `{ id, count, isMentioned, marker, basis }`. A badge is counted afresh when its basis changes. */
export const unreadSlice = createSlice({
  name: 'unread',
  initialState: {},
  reducers: {
    counted(state, { payload: row }) {
      state[row.id] = row;
    },
    restored(state, { payload: rows }) {
      for (const row of rows) state[row.id] ??= row;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (state, { payload }) => (payload.identity ? state : {})),
});

const { counted, restored } = unreadSlice.actions;

/** The chats that have something past the read marker, by id. No other chat costs a read. */
export const selectChatsBehind = createSelector(
  [selectAreChatStatesLoaded, selectRecentConversations, selectChatStates, selectScope],
  (isLoaded, conversations, states, { memberId }) => {
    const behind = new Map();
    for (const [id, conversation] of isLoaded ? conversations : []) {
      const marker = markerOf(conversation, states.get(id), memberId);
      if (conversation.lastMessageAt > marker)
        behind.set(id, {
          marker,
          isDirect: conversation.type === 'direct',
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

export const selectIsMentioned = (state, id) =>
  selectUnreadCount(state, id) > 0 && state.unread[id].isMentioned;

/** A muted chat counts only while it mentions the member. */
export const selectUnreadTotal = (state) =>
  [...selectChatsBehind(state).keys()]
    .filter((id) => !selectChatStates(state).get(id)?.muted || selectIsMentioned(state, id))
    .reduce((sum, id) => sum + selectUnreadCount(state, id), 0);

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

/** `inFlight` is a set that the caller keeps, so that no count is asked for twice. */
export const recountUnread =
  (inFlight) =>
  (dispatch, getState, { cache }) => {
    async function recount([id, { basis, ...behind }]) {
      const request = `${id}/${basis}`;
      if (getState().unread[id]?.basis === basis || inFlight.has(request)) return;

      inFlight.add(request);
      const unread = await fetchUnread({
        ...selectScope(getState()),
        conversationId: id,
        ...behind,
      }).finally(() => inFlight.delete(request));
      if (selectChatsBehind(getState()).get(id)?.basis !== basis) return;

      dispatch(counted({ id, basis, marker: behind.marker, ...unread }));
      cache.write(CACHE_KEY, { rows: Object.values(getState().unread) });
    }
    return Promise.all([...selectChatsBehind(getState())].map(recount));
  };
