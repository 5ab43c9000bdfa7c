import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { rowsWithPending, selectIsHeldBack, selectPendingItems } from '../redux/pendingRows';
import { selectScope } from '../redux/session';

const isOutdone = ({ status, rows: [row] }, [standIn]) =>
  status !== 'live' && status !== 'denied' && (!row || standIn.updatedAt > row.updatedAt);

/**
 * Keeps a live query going while the component is mounted. Null `params` hold it back.
 * Returns `{ rows, row, status, isLoaded, hasMore, loadMore }`, where `row` is the first row.
 * `storedRows` are the rows without the outbox's `pendingItems`. `standInRows` serve until the server
 * answers, unless the device has newer ones.
 */
export function useLive(query, params = {}, standInRows = null) {
  const scope = useSelector(selectScope);
  const paramsText = JSON.stringify(params);
  const scoped = useMemo(() => {
    const given = JSON.parse(paramsText);
    return given && scope.memberId ? { ...scope, ...given } : null;
  }, [scope, paramsText]);

  const list = useSelector((state) => query.select(state, scoped));
  const pending = useSelector((state) => selectPendingItems(state, query, scoped), shallowEqual);
  const isHeldBack = useSelector((state) => !scoped || selectIsHeldBack(state, query, scoped));
  query.endpoint.useQuerySubscription(isHeldBack ? skipToken : scoped);

  const storedRows = standInRows && isOutdone(list, standInRows) ? standInRows : list.rows;
  const rows = useMemo(
    () => rowsWithPending(query, scoped, storedRows, pending),
    [query, scoped, storedRows, pending],
  );
  const loadMore = useCallback(() => query.loadMore(scoped), [query, scoped]);

  return useMemo(
    () => ({ ...list, rows, storedRows, pendingItems: pending, row: rows[0], loadMore }),
    [list, rows, storedRows, pending, loadMore],
  );
}
