import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { partiesSchema } from '@muster/domain/sales/schemas';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRows, fetchRowsById, inTransaction } from '../platform/database.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { retotalJob, retotalSales } from './jobs.js';
import { markGone, refTo } from './records.js';

/** Holds, by collection, the ids of the records that a member's last import added. */
export const lastImportRef = (company, memberId) =>
  company.collection('salesImports').doc(memberId);

async function fetchUntouched(transaction, company, collection, ids) {
  const idsNamedIn = async (name, field) =>
    (
      await fetchRows(company.collection(name).where(field, 'in', ids).select(field), transaction)
    ).map((row) => row[field]);
  const [records, ...used] = await Promise.all([
    fetchRowsById(company.collection(collection), ids, transaction),
    idsNamedIn('activities', 'recordId'),
    idsNamedIn('orders', 'customerId'),
  ]);
  const usedIds = new Set(used.flat());
  return records.filter(
    (record) => record && record.updatedAt === record.createdAt && !usedIds.has(record.id),
  );
}

/** Deletes what the caller's last import added, but for what anyone has worked on since. */
export const undoImport = action(
  { schema: partiesSchema },
  async ({ input: { collection }, caller, company }) => {
    const addedIds = (await fetchRow(lastImportRef(company, caller.id)))?.[collection] ?? [];
    const ownerIds = [];
    const job = () => retotalJob(company, `import-${caller.id}`, [...new Set(ownerIds)]);

    let count = 0;
    for (const ids of chunk(addedIds, LIMITS.idsPerQuery)) {
      count += await inTransaction(async (transaction) => {
        const untouched = await fetchUntouched(transaction, company, collection, ids);
        for (const { id, ownerId } of untouched) {
          transaction.delete(refTo(company, { collection, id }));
          markGone(transaction, company, { collection, id }, [ownerId]);
          ownerIds.push(ownerId);
        }
        scheduleJob(transaction, job());
        return untouched.length;
      });
    }
    await runJobNow(job(), retotalSales);
    return { count };
  },
);
