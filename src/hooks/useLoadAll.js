import { useEffect } from 'react';

/** While `isWanted`, loads page after page of a live list until it is whole. */
export function useLoadAll({ rows, hasMore, loadMore }, isWanted) {
  useEffect(() => {
    if (isWanted && hasMore) loadMore();
  }, [isWanted, hasMore, loadMore, rows]);
}
