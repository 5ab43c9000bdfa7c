import { indexById } from '@muster/domain/lists';
import { SALES_KINDS } from '@muster/domain/sales/kinds';
import { parseSearch as parseSalesSearch } from '@muster/domain/sales/terms';
import { recordText } from '@muster/domain/search/records';
import { parseSearch } from '@muster/domain/search/textTerms';
import { useDebounce } from 'use-debounce';
import { salesQueries } from '../../redux/sales/queries';
import { foundQuery } from '../../redux/search/queries';
import { TYPING_PAUSE } from '../chat/useMessageSearch';
import { useOwners } from '../sales/useOwners';
import { useLive } from '../useLive';
import { useSavedRecords } from './useSavedRecords';

function useAnswer(liveQuery, { term = null, ...params }) {
  const live = useLive(liveQuery, term && { ...params, term });
  return { ...live, isAwaited: term !== null && !live.isLoaded && live.status !== 'denied' };
}

function useFound(query, collection, side) {
  const [term] = parseSearch(query).terms;
  return useAnswer(foundQuery, { collection, side, term });
}

function useFoundSales(query, collection, ownerIds) {
  const { term } = parseSalesSearch(collection, query);
  return useAnswer(salesQueries[collection].found, { collection, ownerIds, term });
}

function matcherOf(collection, text) {
  const sales = SALES_KINDS[collection] && parseSalesSearch(collection, text);
  if (sales) return (record) => sales.term !== null && sales.matches(record);
  const { terms, matches } = parseSearch(text);
  return (record) => terms.length > 0 && matches(recordText(collection, record));
}

const timeOf = (record) => record.updatedAt ?? record.createdAt ?? record.publishedAt ?? 0;

/**
 * `{ hits, isSearching, hasMore, loadMore }` for each mini app's collection. The server gives a page of
 * the records that have one term, under the usual rules, and the whole text is checked here.
 */
export function useRecordSearch(text, isOffline) {
  const [query] = useDebounce(text, TYPING_PAUSE);
  const { ownerIds } = useOwners().picker.options.at(-1);
  const saved = useSavedRecords(isOffline);
  const found = {
    tasks: [useFound(query, 'tasks', 'assigneeIds'), useFound(query, 'tasks', 'creatorId')],
    reports: [useFound(query, 'reports', 'authorId'), useFound(query, 'reports', 'recipientId')],
    announcements: [useFound(query, 'announcements')],
    requests: [useFound(query, 'requests', 'memberId'), useFound(query, 'requests', 'approverId')],
    leads: [useFoundSales(query, 'leads', ownerIds)],
    customers: [useFoundSales(query, 'customers', ownerIds)],
    orders: [useFoundSales(query, 'orders', ownerIds)],
  };

  function resultOf(collection) {
    const answers = found[collection];
    const records = indexById([...answers, ...saved[collection]].flatMap(({ rows }) => rows));
    return {
      hits: [...records.values()]
        .filter(matcherOf(collection, text))
        .sort((a, b) => timeOf(b) - timeOf(a)),
      isSearching: !isOffline && (query !== text || answers.some(({ isAwaited }) => isAwaited)),
      hasMore: answers.some(({ hasMore }) => hasMore),
      loadMore: () => answers.forEach(({ loadMore }) => loadMore()),
    };
  }
  return Object.fromEntries(
    Object.keys(found).map((collection) => [collection, resultOf(collection)]),
  );
}
