import { selectChatStates, selectInbox } from './inbox';
import { selectIsMentioned, selectIsUnread, selectShareOfTotal } from './unread';

/** An archived chat comes back with its next message or, if it is muted, while something in it is for the member. */
export function selectIsArchived(state, { id, lastMessageAt, unsent }) {
  const { archivedAt, muted } = selectChatStates(state).get(id) ?? {};
  if (!archivedAt || unsent) return false;
  return (muted || lastMessageAt <= archivedAt) && selectShareOfTotal(state, id) === 0;
}

export const selectHasArchived = (state) =>
  selectInbox(state).some((row) => selectIsArchived(state, row));

const PASSES = {
  all: () => true,
  unread: (state, { id }) => selectIsUnread(state, id),
  mentions: (state, { id }) => selectIsMentioned(state, id),
  teams: (state, { type }) => type === 'team',
  archived: () => false,
};

const isListed = (state, row, filter) =>
  selectIsArchived(state, row) ? filter === 'archived' : PASSES[filter](state, row);

/** The chat `keptId` stays, so that reading it does not pull it from the list. Compare shallowly. */
export const selectFilteredInbox = (state, filter, keptId) =>
  selectInbox(state).filter((row) => row.id === keptId || isListed(state, row, filter));
