import { createApi, defaultSerializeQueryArgs, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { isServerFault } from '../services/backend/failures';
import { logWarning } from '../utils/log';

export const liveApi = createApi({
  reducerPath: 'live',
  baseQuery: fakeBaseQuery(),
  endpoints: () => ({}),
});

/**
 * `status` is 'loading', 'cached', 'live', 'reconnecting' or 'denied'. While it is reconnecting,
 * `hasServerFault` says that the connection is not to blame.
 */
const NOTHING_YET = { rows: [], hasMore: false, unlisted: 0, isLoaded: false, status: 'loading' };

/**
 * Follows one list until it is stopped. It is always a single listener, whose limit doubles for more:
 * so it can have no hole, and reads stay proportional to what was asked for.
 */
function follow({ watch, params, pageSize, isCounted, known, show, save }) {
  let { rows, unlisted } = known;
  let limit = pageSize;
  let hasMore = false;
  let stop;

  function saveFirstPage() {
    const page = rows.slice(0, pageSize);
    const beyond = rows.length - page.length;
    save({
      rows: page,
      hasMore: rows.length >= pageSize,
      unlisted: isCounted ? unlisted + beyond : 0,
    });
  }

  function onRows(heard) {
    rows = heard;
    hasMore = rows.length >= limit;
    if (!hasMore) unlisted = 0;
    show({ rows, hasMore, unlisted, isLoaded: true, status: 'live' });
    if (rows !== known.rows || !known.isLoaded) saveFirstPage();
  }

  function onUnlisted(count) {
    if (count === unlisted) return;
    unlisted = count;
    show({ unlisted });
    saveFirstPage();
  }

  const onStale = () => show({ status: 'reconnecting' });

  function onError(error) {
    logWarning(error);
    if (error.code !== 'permission-denied')
      return show({ status: 'reconnecting', hasServerFault: isServerFault(error) });
    show({ ...NOTHING_YET, status: 'denied' });
    save(null);
  }

  function listen() {
    stop?.();
    const events = { onRows, onStale, onError, ...(isCounted && { onUnlisted }) };
    stop = watch(params, { limit, knownRows: rows, ...events });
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
 * - `isCounted(params)`: whether the list also has `unlisted`, the number of rows beyond its pages.
 * - `pendingIn(params)`: the collection, or the one document, whose outbox items show in the list.
 * - `belongs(item, params)`: whether an item for a row that is not listed adds one.
 * - `oldestFirst`: such rows go at the end.
 * - `waitsFor(params)`: the path of a document whose unsent creation holds the listener back.
 * - `onDisk`: false for what is not worth a place in the cache.
 * - `lingerSeconds`: how long the listener outlives its last screen.
 */
export function liveQuery(name, watch, options = {}) {
  const { pageSize, isCounted, onDisk = true, lingerSeconds = 30, ...pending } = options;
  const followers = new Map();
  const keyOf = (params) => defaultSerializeQueryArgs({ endpointName: name, queryArgs: params });

  async function queryFn(params, { extra }) {
    const saved = onDisk && (await extra.cache.read(keyOf(params)).catch(logWarning));
    return {
      data: saved ? { ...NOTHING_YET, ...saved, isLoaded: true, status: 'cached' } : NOTHING_YET,
    };
  }

  async function onCacheEntryAdded(params, lifecycle) {
    const { cache, outbox } = lifecycle.extra;
    const key = keyOf(params);
    const release = cache.hold(key);
    let { data: shown } = await lifecycle.cacheDataLoaded;

    function show(change) {
      shown = { ...shown, ...change };
      lifecycle.updateCachedData(() => shown);
      if (change.rows) outbox.confirm(change.rows);
    }
    const save = (list) => onDisk && cache.write(key, list);

    const follower = follow({
      watch,
      params,
      pageSize,
      isCounted: isCounted?.(params),
      known: shown,
      show,
      save,
    });
    followers.set(key, follower);
    await lifecycle.cacheEntryRemoved;
    follower.stop();
    followers.delete(key);
    release();
  }

  const { endpoints } = liveApi.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query({ queryFn, onCacheEntryAdded, keepUnusedDataFor: lingerSeconds }),
    }),
  });
  const endpoint = endpoints[name];

  return {
    belongs: (item) => !item.merge,
    waitsFor: () => null,
    ...pending,
    endpoint,
    keyOf,
    loadMore: (params) => followers.get(keyOf(params))?.loadMore(),
    /** A thunk that resolves once the list has what is on disk. It then lingers, for a screen to take over. */
    preload: (params) => async (dispatch) => {
      const subscription = dispatch(endpoint.initiate(params));
      await subscription;
      subscription.unsubscribe();
    },
    /** Reads a list that some screen keeps live, without subscribing to it. */
    select: (state, params) => (params && state.live.queries[keyOf(params)]?.data) ?? NOTHING_YET,
  };
}
