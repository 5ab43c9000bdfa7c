import { createSlice, prepareAutoBatched } from '@reduxjs/toolkit';
import { selectIsConnected } from './connection';
import { selectScope } from './session';

/** A mirror of the outbox's items, for screens to read. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    // Batched, so that an item's changes of status are drawn together.
    outboxChanged: { reducer: (state, { payload }) => payload, prepare: prepareAutoBatched() },
  },
});

export const { outboxChanged } = outboxSlice.actions;

export const selectOutbox = (state) => state.outbox;

/** What a person made and the server does not have. Compare the result shallowly. */
export const selectUnsent = (state) =>
  state.outbox.filter((item) => !item.quiet && item.status !== 'sent');

export const selectUnsentCount = (state) => selectUnsent(state).length;

/** The same, once anything is held up. A send that is simply under way needs nobody. */
export function selectHeldUp(state) {
  const unsent = selectUnsent(state);
  const hasTrouble = unsent.some(({ status, tries }) => status === 'failed' || tries > 0);
  return hasTrouble || !selectIsConnected(state) ? unsent : [];
}

/** Queues the item that `describe({ companyId, memberId, ...input })` returns, and resolves to it. */
export const send =
  (describe, input) =>
  async (dispatch, getState, { outbox }) => {
    const item = describe({ ...selectScope(getState()), ...input });
    await outbox.add(item);
    return item;
  };

/** Like `send`, for a change to what the item `id` creates, which may itself be still on its way. */
export const amend =
  (id, describe, input) =>
  (dispatch, getState, { outbox }) =>
    outbox.amend(id, describe({ ...selectScope(getState()), ...input }));

export const resend =
  (id) =>
  (dispatch, getState, { outbox }) =>
    outbox.resend(id);

export const discard =
  (id) =>
  (dispatch, getState, { outbox }) =>
    outbox.discard(id);
