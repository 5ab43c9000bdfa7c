import { markerOf } from '@muster/domain/chat/conversation';
import { createSlice } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { fetchConversationsBetween } from '../../services/chat/conversations';
import { selectScope, sessionChanged } from '../session';

const CACHE_KEY = 'olderChats';

/**
 * The chats beyond the Messages list's pages, as `{ id, lastMessageAt }`, so that an unread one keeps
 * its badge. They need no listener, since a new message brings a chat back into the first page.
 */
export const olderChatsSlice = createSlice({
  name: 'olderChats',
  initialState: [],
  reducers: { noted: (state, { payload }) => payload },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (state, { payload }) => (payload.identity ? state : [])),
});

// Each run reads and then rewrites the saved rows, so they take turns.
const inTurn = pLimit(1);

/** Reads each chat that was last active by `until` once on this device, and forgets those in `leftIds`. */
export const noteOlderChats =
  (until, leftIds) =>
  (dispatch, getState, { cache }) => {
    const scope = selectScope(getState());
    const note = (rows) =>
      selectScope(getState()) === scope && dispatch(olderChatsSlice.actions.noted(rows));

    const mayBeUnread = (chat) =>
      chat.lastMessage && chat.lastMessageAt > markerOf(chat, null, scope.memberId);

    async function catchUp() {
      const { rows = [], checkedUntil: after = 0 } = (await cache.read(CACHE_KEY)) ?? {};
      const kept = rows.filter(({ id }) => !leftIds.includes(id));
      note(kept);

      const fetched =
        until > after ? await fetchConversationsBetween({ ...scope, after, until }) : [];
      const latest = new Map(
        [...kept, ...fetched.filter(mayBeUnread)].map(({ id, lastMessageAt }) => [
          id,
          { id, lastMessageAt },
        ]),
      );
      cache.write(CACHE_KEY, { rows: [...latest.values()], checkedUntil: Math.max(after, until) });
      note([...latest.values()]);
    }
    return inTurn(catchUp);
  };
