import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * `identity` is `{ uid, companyId, memberId, role }`, with nulls before joining a company, and null
 * when signed out. `notice` says why a session ended by itself.
 */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isReady: false, identity: null, notice: null },
  reducers: {
    sessionChanged: (state, { payload: { identity = null, notice = null } }) => ({
      isReady: true,
      identity,
      notice,
    }),
  },
});

export const { sessionChanged } = sessionSlice.actions;

export const selectSession = (state) => state.session;

export const selectIdentity = (state) => state.session.identity;

/** What every query and outbox item is given. */
export const selectScope = createSelector(
  [(state) => selectIdentity(state)?.companyId, (state) => selectIdentity(state)?.memberId],
  (companyId, memberId) => ({ companyId, memberId }),
);
