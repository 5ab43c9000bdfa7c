import { indexById } from '@muster/domain/lists';
import { parseRecordSearch } from '@muster/domain/search/records';
import { useDebounce } from 'use-debounce';
import { foundQuery } from '../../redux/foundQuery';
import { TYPING_PAUSE } from '../chat/useMessageSearch';
import { useDeclaredMap } from '../useDeclared';
import { useLive } from '../useLive';

/** Declarations never change, so their hooks always run in the same order. */
const useEach = (declared, hook) => declared.map((item) => hook(item));

const timeOf = (record) => record.updatedAt ?? record.createdAt ?? record.publishedAt ?? 0;

/** The server gives a page of the records that have one term, and the whole text is checked here. */
function useHits(collection, kind, { text, query, isOffline }) {
  const { asked, kept } = kind.useSources();
  const { term } = parseRecordSearch(collection, query);
  const answers = useEach(asked, function useAnswer({ query: found = foundQuery, ...params }) {
    return useLive(found, term && { ...params, collection, term });
  });
  // Offline, a list comes from the disk and costs no reads.
  const lists = useEach(kept, function useList({ query: list, isAlwaysLive, ...params }) {
    return useLive(list, isOffline || isAlwaysLive ? params : null);
  });

  const typed = parseRecordSearch(collection, text);
  const records = indexById([...answers, ...lists].flatMap(({ rows }) => rows));
  const isAwaited = ({ isLoaded, status }) => term !== null && !isLoaded && status !== 'denied';
  return {
    hits: [...records.values()]
      .filter((record) => typed.term !== null && typed.matches(record))
      .sort((a, b) => timeOf(b) - timeOf(a)),
    isSearching: !isOffline && (query !== text || answers.some(isAwaited)),
    hasMore: answers.some(({ hasMore }) => hasMore),
    loadMore: () => answers.forEach(({ loadMore }) => loadMore()),
  };
}

/** `{ hits, isSearching, hasMore, loadMore }` for each collection that an area declares. */
export function useRecordSearch(text, isOffline) {
  const [query] = useDebounce(text, TYPING_PAUSE);
  const kinds = Object.entries(useDeclaredMap('records'));
  return Object.fromEntries(
    useEach(kinds, function useEntry([collection, kind]) {
      return [collection, useHits(collection, kind, { text, query, isOffline })];
    }),
  );
}
