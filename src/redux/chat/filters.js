import { createSelector } from '@reduxjs/toolkit';
import { selectChatStates, selectInbox } from './inbox';
import { selectIsMentioned, selectIsUnread, selectShareOfTotal } from './unread';

/** An archived chat comes back with its next message or, if it is muted, while something in it is for the member. */
export function selectIsArchived(state, { id, lastMessageAt, unsent }) {
  const { archivedAt, muted } = selectChatStates(state).get(id) ?? {};
  if (!archivedAt || unsent) return false;
  return (muted || lastMessageAt <= archivedAt) && selectShareOfTotal(state, id) === 0;
}

// The selectors below run at every change to the store, and so ask only about these.
const selectEverArchived = createSelector([selectInbox, selectChatStates], (inbox, states) =>
  inbox.filter(({ id }) => states.get(id)?.archivedAt),
);

const selectArchived = (state) =>
  selectEverArchived(state).filter((row) => selectIsArchived(state, row));

export const selectHasArchived = (state) => selectArchived(state).length > 0;

const PASSES = {
  all: () => true,
  unread: (state, { id }) => selectIsUnread(state, id),
  mentions: (state, { id }) => selectIsMentioned(state, id),
  teams: (state, { type }) => type === 'team',
  archived: () => false,
};

/** The chat `keptId` stays, so that reading it does not pull it from the list. Compare shallowly. */
export function selectFilteredInbox(state, filter, keptId) {
  const archived = new Set(selectArchived(state));
  const isListed = (row) =>
    archived.has(row) ? filter === 'archived' : PASSES[filter](state, row);
  return selectInbox(state).filter((row) => row.id === keptId || isListed(row));
}
