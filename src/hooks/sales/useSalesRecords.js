import { parseRecordSearch, recordText } from '@muster/domain/search/records';
import { createSearch } from '@muster/domain/search/textTerms';
import { useEffect, useMemo } from 'react';
import { salesQueries } from '../../redux/sales/queries';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';

const SCREENFUL = 15;

// The columns of the board all search the same rows.
const searches = new WeakMap();

function searchIn(collection, rows, text) {
  if (!searches.has(rows))
    searches.set(
      rows,
      createSearch(rows, (row) => recordText(collection, row)),
    );
  return searches.get(rows)(text);
}

function useKeptRecords({ collection, search, having: { stage } = {} }, isWanted) {
  const live = useLive(salesQueries[collection].own, isWanted ? { collection } : null);
  const rows = useMemo(
    () => searchIn(collection, live.rows, search).filter((row) => !stage || row.stage === stage),
    [collection, live.rows, search, stage],
  );
  return { ...live, rows };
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
