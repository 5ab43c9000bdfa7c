import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { appearanceSlice } from './appearance';
import { olderChatsSlice } from './chat/olderChats';
import { unreadSlice } from './chat/unread';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { liveApi } from './liveQuery';
import { needsSlice } from './needs';
import { outboxSlice } from './outbox';
import { sessionSlice } from './session';

/** Changes to lists are drawn together, in the next turn or before the next frame if that is sooner. */
function queueNotification(notify) {
  const frame = requestAnimationFrame(notify);
  setTimeout(() => {
    cancelAnimationFrame(frame);
    notify();
  });
}

export function createStore() {
  // The signed-in member's `cache`, `draftShelf` and `outbox`, which thunks get as their third argument.
  const extraArgument = {};

  return configureStore({
    reducer: combineSlices(
      appearanceSlice,
      connectionSlice,
      draftsSlice,
      liveApi,
      needsSlice,
      olderChatsSlice,
      outboxSlice,
      sessionSlice,
      unreadSlice,
    ),
    // The two checks walk every row on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(liveApi.middleware),
    enhancers: (defaults) => defaults({ autoBatch: { type: 'callback', queueNotification } }),
  });
}
