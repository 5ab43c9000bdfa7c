import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { rowsWithPending, selectPendingItems } from '../redux/pendingRows';
import { selectScope } from '../redux/session';

/**
 * Keeps a live query going while the component is mounted. Null `params` hold it back.
 * Returns `{ rows, row, status, isLoaded, hasMore, loadMore }`, where `row` is the first row.
 * `storedRows` are the rows without the outbox's. `standInRows` serve until any have loaded.
 */
export function useLive(query, params = {}, standInRows = null) {
  const scope = useSelector(selectScope);
  const paramsText = JSON.stringify(params);
  const scoped = useMemo(() => {
    const given = JSON.parse(paramsText);
    return given && scope.memberId ? { ...scope, ...given } : null;
  }, [scope, paramsText]);

  query.endpoint.useQuerySubscription(scoped ?? skipToken);
  const list = useSelector((state) => query.select(state, scoped));
  const pending = useSelector((state) => selectPendingItems(state, query, scoped), shallowEqual);

  const storedRows =
    standInRows && !list.isLoaded && list.status !== 'denied' ? standInRows : list.rows;
  const rows = useMemo(
    () => rowsWithPending(query, scoped, storedRows, pending),
    [query, scoped, storedRows, pending],
  );
  const loadMore = useCallback(() => query.loadMore(scoped), [query, scoped]);

  return useMemo(
    () => ({ ...list, rows, storedRows, row: rows[0], loadMore }),
    [list, rows, storedRows, loadMore],
  );
}
