import { encodeTimes, toRow } from '@muster/domain/storedTimes';
import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

initializeApp();

// A function, because the CLI imports this code to list it, where no service may be touched.
export const database = () => getFirestore();

export const companyRef = (companyId) => database().collection('companies').doc(companyId);

const namesByWriter = new WeakMap();

// A read can be refused in these words once its transaction has lost a lock. The SDK would give up.
const LOST_ITS_LOCK = /Transaction is invalid or closed/;

export const inTransaction = (work) =>
  database().runTransaction(
    async (transaction) => {
      // A retry is given the same object, emptied of its writes.
      namesByWriter.delete(transaction);
      try {
        return await work(transaction);
      } catch (error) {
        if (LOST_ITS_LOCK.test(error.message)) error.code = GrpcStatus.ABORTED;
        throw error;
      }
    },
    { maxAttempts: 10 },
  );

/** Calls `write` unless this transaction or batch already holds the write of that `name`. */
export function writeOnce(writer, name, write) {
  const names = namesByWriter.get(writer) ?? new Set();
  if (!names.has(name)) write();
  namesByWriter.set(writer, names.add(name));
}

/** Commits all that `write(batch)` adds, or none of it. */
export async function inBatch(write) {
  const batch = database().batch();
  write(batch);
  await batch.commit();
}

export const serverTime = () => FieldValue.serverTimestamp();

/** Fields as Firestore stores them: times in milliseconds become timestamps. */
export const stored = (fields) => encodeTimes(fields, Timestamp);

/** One time, for a query's bound. */
export const timestamp = (time) => encodeTimes(time, Timestamp, 'at');

const read = (target, transaction) => (transaction ? transaction.get(target) : target.get());

const rowOrNull = (snapshot) => (snapshot.exists ? toRow(snapshot) : null);

export const fetchRow = async (ref, transaction) => rowOrNull(await read(ref, transaction));

export const fetchRows = async (query, transaction) =>
  (await read(query, transaction)).docs.map(toRow);

/** For thousands of rows. A snapshot takes several times its row's memory, so none is kept. */
export const fetchManyRows = (query) => query.stream().map(toRow).toArray();

export const fetchIds = async (query, transaction) =>
  (await fetchRows(query.select(), transaction)).map(({ id }) => id);

export const fetchCount = async (query, transaction) =>
  (await read(query.count(), transaction)).data().count;

/** One row for each id, in order, with null where there is none. */
export async function fetchRowsById(collection, ids, transaction) {
  if (ids.length === 0) return [];
  const refs = ids.map((id) => collection.doc(id));
  return (await (transaction ?? database()).getAll(...refs)).map(rowOrNull);
}
