import { stampOf } from '@muster/domain/format';
import { indexById } from '@muster/domain/lists';
import { encodeTimes, toRow } from '@muster/domain/storedTimes';
import isEqual from 'fast-deep-equal';
import * as full from './fullSdk';
import * as lite from './liteSdk';

function buildQuery(sdk, store, { path, where = [], orderBy = [], after, limit }) {
  const pathOf = (field) => (field === 'id' ? sdk.documentId() : field);
  const encode = (value, field) => encodeTimes(value, sdk.Timestamp, field);
  const filters = where.map(([field, operator, value]) =>
    sdk.where(pathOf(field), operator, encode(value, field)),
  );
  const orders = orderBy.map(([field, direction]) => sdk.orderBy(pathOf(field), direction));
  const starts = after
    ? [sdk.startAfter(...orderBy.map(([field], index) => encode(after[index], field)))]
    : [];
  const limits = limit ? [sdk.limit(limit)] : [];
  return sdk.query(sdk.collection(store, path), ...filters, ...orders, ...starts, ...limits);
}

const mapFields = (fields, convert) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, convert(value)]));

const encodeBytes = (value) =>
  value instanceof Uint8Array ? lite.Bytes.fromUint8Array(value) : value;

const decodeBytes = (value) => (value instanceof lite.Bytes ? value.toUint8Array() : value);

const encodeWrite = (fields, serverTimes = []) => ({
  ...mapFields(encodeTimes(fields, lite.Timestamp), encodeBytes),
  ...Object.fromEntries(serverTimes.map((name) => [name, lite.serverTimestamp()])),
  writeId: stampOf(fields.writeId),
});

function rowWithout(field, doc) {
  const { [field]: unwanted, ...row } = toRow(doc);
  return row;
}

// Offline, the SDK reports no error, only an empty snapshot "from cache" that must not be believed.
const listen = (target, rowsOf, { onRows, onStale, onError }) =>
  full.onSnapshot(
    target,
    { includeMetadataChanges: true },
    {
      next(snapshot) {
        const rows = rowsOf(snapshot);
        if (snapshot.metadata.fromCache) onStale();
        else onRows(rows);
      },
      error: onError,
    },
  );

/**
 * Listens through the full SDK and does all else through the lite one. Offline, lite fails at once,
 * where the full SDK would keep a hidden queue of writes beside the outbox.
 */
export function openDocuments(app, emulators) {
  // By default the SDK holds on to every document that it has heard, up to 40 MB.
  const liveStore = full.initializeFirestore(app, {
    localCache: full.memoryLocalCache({ garbageCollector: full.memoryEagerGarbageCollector() }),
  });
  const liteStore = lite.getFirestore(app);
  if (emulators) {
    full.connectFirestoreEmulator(liveStore, emulators.host, emulators.firestore);
    lite.connectFirestoreEmulator(liteStore, emulators.host, emulators.firestore);
  }

  return {
    watchQuery(description, listener) {
      // A row that did not change keeps its identity, so nothing redraws it.
      const rowsById = indexById(listener.knownRows ?? []);
      const rowsOf = (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          const row = type !== 'removed' && rowWithout(description.without, doc);
          if (!row) rowsById.delete(doc.id);
          else if (!isEqual(row, rowsById.get(doc.id))) rowsById.set(doc.id, row);
        }
        return snapshot.docs.map(({ id }) => rowsById.get(id));
      };
      return listen(buildQuery(full, liveStore, description), rowsOf, listener);
    },

    watchDocument: (path, listener) =>
      listen(full.doc(liveStore, path), (doc) => (doc.exists() ? [toRow(doc)] : []), listener),

    async fetchQuery(description) {
      const snapshot = await lite.getDocs(buildQuery(lite, liteStore, description));
      return snapshot.docs.map(toRow);
    },

    async fetchCount(description) {
      const snapshot = await lite.getCount(buildQuery(lite, liteStore, description));
      return snapshot.data().count;
    },

    async fetchDocument(path) {
      const doc = await lite.getDoc(lite.doc(liteStore, path));
      return doc.exists() ? mapFields(toRow(doc), decodeBytes) : null;
    },

    /**
     * `fields` may be a function of the stored row, or of null. What it gives is then stored only if
     * the document is still the same, and null stores nothing.
     */
    writeDocument({ path, fields, serverTimes, merge = false }) {
      const doc = lite.doc(liteStore, path);
      if (typeof fields !== 'function')
        return lite.setDoc(doc, encodeWrite(fields, serverTimes), { merge });

      async function setIfUnchanged(transaction) {
        const snapshot = await transaction.get(doc);
        const given = await fields(snapshot.exists() ? toRow(snapshot) : null);
        if (given) transaction.set(doc, encodeWrite(given, serverTimes), { merge });
      }
      return lite.runTransaction(liteStore, setIfUnchanged, { maxAttempts: 1 });
    },

    /** Skips the SDK's own backoff, which can last many seconds after the network returns. */
    async reconnect() {
      await full.disableNetwork(liveStore);
      await full.enableNetwork(liveStore);
    },
  };
}
