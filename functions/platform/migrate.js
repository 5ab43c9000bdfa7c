import { toRow } from '@muster/domain/storedTimes';
import { FieldPath } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { database, fetchRow, inTransaction, serverTime, stored } from './database.js';

const PAGE_SIZE = 200;
const DOCUMENTS_AT_ONCE = 20;

// A transaction for each document: people keep writing meanwhile, and one can hold 10 MiB of terms.
const migrateDocument = ({ name, change }, ref) =>
  inTransaction(async (transaction) => {
    const snapshot = await transaction.get(ref);
    if (!snapshot.exists || snapshot.get('migratedBy') === name) return;
    const fields = await change(toRow(snapshot), { ref, transaction });
    if (fields) transaction.update(ref, stored({ ...fields, migratedBy: name }));
  });

async function runMigration(migration, { pageSize = PAGE_SIZE, onPage }) {
  const progressRef = database().collection('migrations').doc(migration.name);
  const progress = await fetchRow(progressRef);
  if (progress?.finishedAt) return;

  const all = database().collectionGroup(migration.collection).orderBy(FieldPath.documentId());
  let { lastPath = null, count = 0 } = progress ?? {};
  let page;
  do {
    const rest = lastPath ? all.startAfter(database().doc(lastPath)) : all;
    page = await rest.limit(pageSize).select().get();
    await pLimit(DOCUMENTS_AT_ONCE).map(page.docs, ({ ref }) => migrateDocument(migration, ref));

    lastPath = page.docs.at(-1)?.ref.path ?? lastPath;
    count += page.size;
    const finishedAt = page.size < pageSize ? serverTime() : null;
    await progressRef.set({ lastPath, count, finishedAt });
    onPage?.(migration.name, count);
  } while (page.size === pageSize);
}

/**
 * Runs, in order, the migrations that have not finished, each from where it stopped. One is
 * `{ name, collection, change }`, over a collection group. `change(row, { ref, transaction })` gives
 * the fields to update or, for a document that is already as it should be, null.
 */
export async function runMigrations(migrations, options = {}) {
  for (const migration of migrations) await runMigration(migration, options);
}
