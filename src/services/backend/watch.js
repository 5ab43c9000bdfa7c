import { indexById } from '@muster/domain/lists';
import { backoff, SECOND } from '@muster/domain/time';
import { logWarning } from '../../utils/log';
import { connect } from './connect';
import { watchByPolling } from './poll';
import { fetchCount } from './requests';

// A listener is `{ onRows, onStale, onError, limit, knownRows }`, and may have `onUnlisted`.
// Each watch function returns the function that stops it.

const RECOUNT_EVERY = 30 * SECOND;
const CHANGES_PER_PAGE = 1000;

/** Keeps a subscription going: Firestore ends a listener for good at its first error. */
export function keepWatching(subscribe, listener) {
  let isStopped = false;
  let failures = 0;
  let unsubscribe;
  let timer;

  function onRows(rows) {
    failures = 0;
    listener.onRows(rows);
  }

  function onError(error) {
    if (isStopped) return;
    listener.onError(error);
    failures += 1;
    timer = setTimeout(start, backoff(failures, { first: SECOND / 2, longest: 8 * SECOND }));
  }

  function start() {
    connect()
      .then((client) => {
        if (!isStopped) unsubscribe = subscribe(client, { ...listener, onRows, onError });
      })
      .catch(onError);
  }

  start();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe?.();
  };
}

const listenTo = (query, listener) =>
  keepWatching(
    (client, events) => client.watchQuery({ limit: listener.limit, ...query }, events),
    listener,
  );

/** No listener hears what happens beyond its page, so while that is full the rest is counted. */
function listenAndCount(query, listener) {
  let stopCounting;

  function onRows(rows) {
    stopCounting?.();
    listener.onRows(rows);
    if (rows.length < listener.limit) return;
    stopCounting = watchByPolling(() => fetchCount(query), RECOUNT_EVERY, {
      onRows: (total) => listener.onUnlisted(Math.max(total - rows.length, 0)),
      onError: logWarning,
    });
  }

  const stop = listenTo(query, { ...listener, onRows });
  return () => {
    stop();
    stopCounting?.();
  };
}

/** A query's `without` names a large field that its rows are spared. */
export const watchQuery = (query, listener) =>
  (listener.onUnlisted ? listenAndCount : listenTo)(query, listener);

/** Gives one row, or none while the document does not exist. */
export const watchDocument = (path, listener) =>
  keepWatching((client, events) => client.watchDocument(path, events), listener);

const CHANGE_ORDER = [
  ['updatedAt', 'asc'],
  ['id', 'asc'],
];

const laterOf = (a, b) =>
  b.updatedAt > a.updatedAt || (b.updatedAt === a.updatedAt && b.id > a.id) ? b : a;

/**
 * A whole collection, reading only what changed since the rows that the device already has.
 * Its documents carry the server's `updatedAt`, and are never deleted. Thousands in one answer stall
 * every listener, so each full page gives way to a listener for what follows it. `narrowing` holds
 * any `where` and `without`.
 */
export function watchChanges(path, listener, narrowing = {}) {
  const rowsById = indexById(listener.knownRows);
  let rows = listener.knownRows;
  let stop;

  function onRows(changed) {
    for (const row of changed) rowsById.set(row.id, row);
    if (changed.length > 0) rows = [...rowsById.values()];
    if (changed.length === CHANGES_PER_PAGE) listenAfter(changed.at(-1));
    else listener.onRows(rows);
  }

  function listenAfter(row) {
    const after = row && [row.updatedAt, row.id];
    stop?.();
    stop = listenTo(
      { path, ...narrowing, orderBy: CHANGE_ORDER, after, limit: CHANGES_PER_PAGE },
      { ...listener, onRows },
    );
  }

  listenAfter(rows.reduce(laterOf, rows[0]));
  return () => stop();
}
