import { parseRecordSearch } from '@muster/domain/search/records';
import { useEffect, useMemo } from 'react';
import { salesQueries } from '../../redux/sales/queries';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useKeptSearch } from './useKeptSearch';

const SCREENFUL = 15;

function useKeptRecords({ collection, search, having: { stage } = {} }, isWanted) {
  const live = useLive(salesQueries[collection].own, isWanted ? { collection } : null);
  const rows = useMemo(
    () => (stage ? live.rows.filter((row) => row.stage === stage) : live.rows),
    [live.rows, stage],
  );
  return { ...live, rows: useKeptSearch(collection, rows, search) };
}

/** Until the server answers a search, the loaded rows do. */
function usePagedRecords({ search, ...params }, isWanted) {
  const { collection } = params;
  const { term, matches } = useMemo(
    () => parseRecordSearch(collection, search),
    [collection, search],
  );
  const listed = useLive(salesQueries[collection].listed, isWanted ? params : null);
  const found = useLive(
    salesQueries[collection].found,
    isWanted && term ? { ...params, term } : null,
  );
  const live = found.isLoaded ? found : listed;
  const rows = useMemo(() => live.rows.filter(matches), [live.rows, matches]);

  // The server matches one term, so a page of its answer may hold few true matches.
  useEffect(() => {
    if (rows.length < SCREENFUL) found.loadMore();
  }, [rows, found]);

  const isAwaited = term !== null && !found.isLoaded && rows.length === 0;
  return { ...(isAwaited ? found : live), rows };
}

/** A live list of leads, customers or orders. The user's own leads and customers are all on the device. */
export function useSalesRecords({ search = '', ...params }) {
  const { id } = useMe();
  const isKept = params.collection !== 'orders' && String(params.ownerIds) === id;
  const kept = useKeptRecords({ search, ...params }, isKept);
  const paged = usePagedRecords({ search, ...params }, !isKept);
  return isKept ? kept : paged;
}
