import { indexById } from '@muster/domain/lists';
import { parseRecordSearch } from '@muster/domain/search/records';
import { useDebounce } from 'use-debounce';
import { salesQueries } from '../../redux/sales/queries';
import { foundQuery } from '../../redux/search/queries';
import { TYPING_PAUSE } from '../chat/useMessageSearch';
import { useOwners } from '../sales/useOwners';
import { useLive } from '../useLive';
import { useSavedRecords } from './useSavedRecords';

function useAnswer(liveQuery, { term, ...params }) {
  const live = useLive(liveQuery, term && { ...params, term });
  return { ...live, isAwaited: term !== null && !live.isLoaded && live.status !== 'denied' };
}

function useFound(query, collection, side) {
  const { term } = parseRecordSearch(collection, query);
  return useAnswer(foundQuery, { collection, side, term });
}

function useFoundSales(query, collection, ownerIds) {
  const { term } = parseRecordSearch(collection, query);
  return useAnswer(salesQueries[collection].found, { collection, ownerIds, term });
}

function matcherOf(collection, text) {
  const { term, matches } = parseRecordSearch(collection, text);
  return (record) => term !== null && matches(record);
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
    tasks: [useFound(query, 'tasks', 'assigned'), useFound(query, 'tasks', 'creatorId')],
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
