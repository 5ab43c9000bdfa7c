import { parseRecordSearch } from '@muster/domain/search/records';
import { useEffect, useMemo } from 'react';
import { salesQueries } from '../../redux/sales/queries';
import { useLive } from '../useLive';

const SCREENFUL = 15;

/** A live list of leads, customers or orders. Until the server answers a search, the loaded rows do. */
export function useSalesRecords({ search = '', ...params }) {
  const { collection } = params;
  const { term, matches } = useMemo(
    () => parseRecordSearch(collection, search),
    [collection, search],
  );
  const listed = useLive(salesQueries[collection].listed, params);
  const found = useLive(salesQueries[collection].found, term && { ...params, term });
  const live = found.isLoaded ? found : listed;
  const rows = useMemo(() => live.rows.filter(matches), [live.rows, matches]);

  // The server matches one term, so a page of its answer may hold few true matches.
  useEffect(() => {
    if (rows.length < SCREENFUL) found.loadMore();
  }, [rows, found]);

  const isAwaited = term !== null && !found.isLoaded && rows.length === 0;
  return { ...(isAwaited ? found : live), rows };
}
