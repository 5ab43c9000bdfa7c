import { selectInbox } from './inbox';
import { selectIsMentioned, selectUnreadCount } from './unread';

const PASSES = {
  all: () => true,
  unread: (state, { id }) => selectUnreadCount(state, id) > 0,
  mentions: (state, { id }) => selectIsMentioned(state, id),
  teams: (state, { type }) => type === 'team',
};

/** The chat `keptId` stays, so that reading it does not pull it from the list. Compare shallowly. */
export const selectFilteredInbox = (state, filter, keptId) =>
  selectInbox(state).filter((row) => row.id === keptId || PASSES[filter](state, row));
