import { selectInbox } from './inbox';
import { selectIsMentioned, selectIsUnread } from './unread';

const PASSES = {
  all: () => true,
  unread: (state, { id }) => selectIsUnread(state, id),
  mentions: (state, { id }) => selectIsMentioned(state, id),
  teams: (state, { type }) => type === 'team',
};

/** The chat `keptId` stays, so that reading it does not pull it from the list. Compare shallowly. */
export const selectFilteredInbox = (state, filter, keptId) =>
  selectInbox(state).filter((row) => row.id === keptId || PASSES[filter](state, row));
