// The real SDK, noting what it last told each listener. That shows whose fault a stale list is.
import { toRow } from '@muster/domain/storedTimes';
import { onSnapshot as listen } from 'firebase/firestore';

export * from 'firebase/firestore';

const snapshots = new Map();

export function onSnapshot(target, options, observer) {
  const next = (snapshot) => {
    if (!snapshot.metadata.fromCache) snapshots.set(observer, snapshot);
    observer.next(snapshot);
  };
  const stop = listen(target, options, { ...observer, next });
  return () => {
    snapshots.delete(observer);
    stop();
  };
}

/** The rows of a collection that its open listeners were last given. */
export const rowsHeardIn = (path) =>
  [...snapshots.values()]
    .flatMap(({ docs = [] }) => docs)
    .filter(({ ref }) => ref.parent.path === path)
    .map(toRow);
