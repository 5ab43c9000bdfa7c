import { createApi, defaultSerializeQueryArgs, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { logWarning } from '../utils/log';

export const liveApi = createApi({
  reducerPath: 'live',
  baseQuery: fakeBaseQuery(),
  endpoints: () => ({}),
});

/** `status` is 'loading', 'cached', 'live', 'reconnecting' or 'denied'. */
const NOTHING_YET = { rows: [], hasMore: false, isLoaded: false, status: 'loading' };

/**
 * Follows one list until it is stopped. It is always a single listener, whose limit doubles for more:
 * so it can have no hole, and reads stay proportional to what was asked for.
 */
function follow({ watch, params, pageSize, knownRows, show, save }) {
  let limit = pageSize;
  let hasMore = false;
  let stop;

  function onRows(rows) {
    hasMore = rows.length >= limit;
    show({ rows, hasMore, isLoaded: true, status: 'live' });
    save({ rows: rows.slice(0, pageSize), hasMore: rows.length >= pageSize });
  }

  const onStale = () => show({ status: 'reconnecting' });

  function onError(error) {
    logWarning(error);
    if (error.code !== 'permission-denied') return onStale();
    show({ ...NOTHING_YET, status: 'denied' });
    save(null);
  }

  function listen() {
    stop?.();
    stop = watch(params, { limit, knownRows, onRows, onStale, onError });
  }

  function loadMore() {
    if (!hasMore) return;
    hasMore = false;
    limit *= 2;
    listen();
  }

  listen();
  return { loadMore, stop: () => stop() };
}

/**
 * Turns a service's `watch…(params, listener)` into a cache-first live list for `useLive`.
 *
 * - `pageSize`: how many rows to begin with. Leave it out only for what cannot grow large.
 * - `pendingIn(params)`: the collection, or the one document, whose outbox items show in the list.
 * - `belongs(item, params)`: whether an item for a row that is not listed adds one.
 * - `oldestFirst`: such rows go at the end.
 * - `onDisk`: false for what is not worth a place in the cache.
 * - `lingerSeconds`: how long the listener outlives its last screen.
 */
export function liveQuery(name, watch, options = {}) {
  const { pageSize, onDisk = true, lingerSeconds = 30, ...pending } = options;
  const followers = new Map();
  const keyOf = (params) => defaultSerializeQueryArgs({ endpointName: name, queryArgs: params });

  async function queryFn(params, { extra }) {
    const saved = onDisk && (await extra.cache.read(keyOf(params)).catch(logWarning));
    return { data: saved ? { ...saved, isLoaded: true, status: 'cached' } : NOTHING_YET };
  }

  async function onCacheEntryAdded(params, lifecycle) {
    const { cache, outbox } = lifecycle.extra;
    const key = keyOf(params);
    let { data: shown } = await lifecycle.cacheDataLoaded;

    function show(change) {
      shown = { ...shown, ...change };
      lifecycle.updateCachedData(() => shown);
      if (change.rows) outbox.confirm(change.rows);
    }
    const save = (list) => onDisk && cache.write(key, list);

    const follower = follow({ watch, params, pageSize, knownRows: shown.rows, show, save });
    followers.set(key, follower);
    await lifecycle.cacheEntryRemoved;
    follower.stop();
    followers.delete(key);
  }

  const { endpoints } = liveApi.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query({ queryFn, onCacheEntryAdded, keepUnusedDataFor: lingerSeconds }),
    }),
  });
  const endpoint = endpoints[name];

  return {
    belongs: (item) => !item.merge,
    ...pending,
    endpoint,
    keyOf,
    loadMore: (params) => followers.get(keyOf(params))?.loadMore(),
    /** Reads a list that some screen keeps live, without subscribing to it. */
    select: (state, params) => state.live.queries[keyOf(params)]?.data ?? NOTHING_YET,
  };
}
