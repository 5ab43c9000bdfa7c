import { splitPath, withPendingRows } from '../services/outbox/pendingRows';
import { selectOutbox } from './outbox';

/** The outbox items that show in a live query. Compare the result shallowly. */
export function selectPendingItems(state, query, params) {
  const place = params && query.pendingIn?.(params);
  return selectOutbox(state).filter(
    ({ path }) => path === place || splitPath(path).collection === place,
  );
}

export const rowsWithPending = ({ belongs, oldestFirst }, params, rows, items) =>
  withPendingRows(rows, items, { oldestFirst, belongs: (item) => belongs(item, params) });

export function selectIsHeldBack(state, query, params) {
  const awaited = query.waitsFor(params);
  return selectOutbox(state).some(
    ({ path, merge, status }) => path === awaited && !merge && status === 'sending',
  );
}
