import { splitPath, withPendingRows } from '../services/outbox/pendingRows';
import { selectOutbox } from './outbox';

/** The outbox items that show in a live query. Compare the result shallowly. */
export function selectPendingItems(state, query, params) {
  const collection = params && query.pendingIn?.(params);
  return selectOutbox(state).filter((item) => splitPath(item.path).collection === collection);
}

export const rowsWithPending = ({ belongs, oldestFirst }, params, rows, items) =>
  withPendingRows(rows, items, { oldestFirst, belongs: (item) => belongs(item, params) });
