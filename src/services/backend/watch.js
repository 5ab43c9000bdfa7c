import { indexById } from '@muster/domain/lists';
import { backoff, SECOND } from '@muster/domain/time';
import { connect } from './connect';

// A listener is `{ onRows, onStale, onError, limit, knownRows }`.
// Each watch function returns the function that stops it.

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

/** A query's `without` names a large field that its rows are spared. */
export const watchQuery = (query, listener) =>
  keepWatching(
    (client, events) => client.watchQuery({ limit: listener.limit, ...query }, events),
    listener,
  );

/** Gives one row, or none while the document does not exist. */
export const watchDocument = (path, listener) =>
  keepWatching((client, events) => client.watchDocument(path, events), listener);

/**
 * A whole collection, reading only what changed since the rows that the device already has.
 * Its documents carry the server's `updatedAt`, and are never deleted.
 */
export function watchChanges(path, listener) {
  let rows = listener.knownRows;
  const rowsById = indexById(rows);
  const since = rows.reduce((latest, row) => Math.max(latest, row.updatedAt), 0);

  function onRows(changed) {
    for (const row of changed) rowsById.set(row.id, row);
    if (changed.length > 0) rows = [...rowsById.values()];
    listener.onRows(rows);
  }
  return watchQuery({ path, where: [['updatedAt', '>', since]] }, { ...listener, onRows });
}
