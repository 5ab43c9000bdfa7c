import { createSlice, prepareAutoBatched } from '@reduxjs/toolkit';
import { selectScope } from './session';

/** A mirror of the outbox's items, for screens to read. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    // Batched, so that a new item's request leaves before the item is drawn.
    outboxChanged: { reducer: (state, { payload }) => payload, prepare: prepareAutoBatched() },
  },
});

export const { outboxChanged } = outboxSlice.actions;

export const selectOutbox = (state) => state.outbox;

export const selectUnsentCount = (state) =>
  state.outbox.filter((item) => !item.quiet && item.status !== 'sent').length;

/** Queues the item that `describe({ companyId, memberId, ...input })` returns, and resolves to it. */
export const send =
  (describe, input) =>
  async (dispatch, getState, { outbox }) => {
    const item = describe({ ...selectScope(getState()), ...input });
    await outbox.add(item);
    return item;
  };

export const resend =
  (id) =>
  (dispatch, getState, { outbox }) =>
    outbox.resend(id);

export const discard =
  (id) =>
  (dispatch, getState, { outbox }) =>
    outbox.discard(id);
