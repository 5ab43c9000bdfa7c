import { randomUUID } from 'node:crypto';
import { createPersonFinder } from '@muster/domain/directory/personFinder';
import { pick } from '@muster/domain/edits';
import { groupBy } from '@muster/domain/groupBy';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { hasRole } from '@muster/domain/roles';
import { planImport } from '@muster/domain/sales/importPlan';
import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { SHEET_LAYOUTS } from '@muster/domain/sales/sheetLayouts';
import { createRecordReader } from '@muster/domain/sales/sheetRecords';
import { recordTerms } from '@muster/domain/search/records';
import { readRows } from '@muster/domain/sheets/rows';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { fetchIdsUnder } from '../directory/chains.js';
import { activeMembersOf } from '../directory/members.js';
import { fetchManyRows, fetchRow, inBatch, inTransaction, stored } from '../platform/database.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { importActions } from '../sheets/importActions.js';
import { retotalJob, retotalSales } from './jobs.js';
import { changeRecord, createRecord, ownedBy } from './records.js';
import { lastImportRef } from './undoImport.js';

// A commit may change 10 MiB, which counts the index entries of each record's terms.
const RECORDS_PER_COMMIT = 25;
const COMMITS_AT_ONCE = 4;
const LONGEST_RUN = 5 * MINUTE;

/** Returns a function that gives the id of whom a cell names: the caller, or someone whose records they see. */
async function fetchOwnerReader(rows, { company, caller, settings }) {
  if (!rows.some(({ cell }) => cell('owner'))) return () => caller.id;
  const teamIds = new Set([caller.id, ...(await fetchIdsUnder(company, [caller.id]))]);
  const members = await fetchManyRows(activeMembersOf(company));
  const find = createPersonFinder(
    members.filter(({ id }) => hasRole(caller, 'admin') || teamIds.has(id)),
    settings.country,
  );
  return (text) => {
    const found = text ? find(text) : [caller];
    if (found.length === 1) return found[0].id;
    throw new Refusal(
      t('“{text}” does not name you or one person in your team. Give their email.', { text }),
      { field: 'owner' },
    );
  };
}

async function plan(collection, { rows }, request) {
  const { company, input, settings } = request;
  const readRecord = createRecordReader(collection, rows, settings);
  const readOwner = await fetchOwnerReader(rows, request);
  const read = readRows(rows, ({ cell }) => ({
    fields: { ...readRecord(cell), ownerId: readOwner(cell('owner')) },
  }));
  const known = ['name', 'ownerId', ...Object.keys(BLANK_RECORDS[collection])];

  const plans = [];
  for (const [ownerId, lines] of groupBy(read.records, ({ fields }) => fields.ownerId)) {
    const records = await fetchManyRows(ownedBy(company, collection, ownerId).select(...known));
    const own = planImport(collection, lines, records, input.answers);
    const added = own.changes.filter(({ kind }) => kind === 'added').length;
    if (added > 0 && records.length + added > LIMITS.ownSalesRecords)
      throw new Refusal(
        t('One person can have {most, number} of these. Share them out in an Owner column.', {
          most: LIMITS.ownSalesRecords,
        }),
      );
    plans.push(own);
  }
  const all = (part) => plans.flatMap((own) => own[part]);
  return {
    problems: [...read.problems, ...all('problems')],
    changes: all('changes'),
    skipped: all('skipped'),
    questions: all('questions'),
  };
}

/** Triggers pass over a write that sets `importedAt`, and the owners' totals are made once. */
async function apply(collection, { changes }, { company, caller }) {
  const importedAt = Date.now();
  const newIds = new Map(
    changes.filter(({ fields }) => !fields).map(({ row }) => [row, randomUUID()]),
  );
  const job = retotalJob(company, `import-${caller.id}`, [
    ...new Set(changes.map(({ record }) => record.ownerId)),
  ]);
  await inBatch((batch) => {
    batch.set(
      lastImportRef(company, caller.id),
      { [collection]: [...newIds.values()] },
      { merge: true },
    );
    scheduleJob(batch, { ...job, dueAt: importedAt + LONGEST_RUN });
  });

  function write(batch, { fields, record: { id, row, ...record } }) {
    if (!fields)
      return createRecord(
        batch,
        company,
        { collection, id: newIds.get(row) },
        { ...BLANK_RECORDS[collection], ...record, importedAt },
      );
    const terms = recordTerms(collection, record);
    // Several rows may change one record, in commits that land in any order.
    const latest = pick(record, Object.keys(fields));
    return changeRecord(batch, company, { collection, id }, { ...latest, terms, importedAt });
  }
  await pLimit(COMMITS_AT_ONCE).map(chunk(changes, RECORDS_PER_COMMIT), (some) =>
    inBatch((batch) => some.forEach((change) => write(batch, change))),
  );
  await inBatch((batch) => scheduleJob(batch, job));
  await runJobNow(job, retotalSales);
}

/** Two runs of one sheet at once would each find all of its rows new. */
async function alone(work, { company, caller }) {
  const ref = lastImportRef(company, caller.id);
  await inTransaction(async (transaction) => {
    if ((await fetchRow(ref, transaction))?.startedAt > Date.now() - LONGEST_RUN)
      throw new Refusal(t('Your last import is still running. Try again in a few minutes.'));
    transaction.set(ref, stored({ startedAt: Date.now() }), { merge: true });
  });
  try {
    return await work();
  } finally {
    await ref.update({ startedAt: FieldValue.delete() });
  }
}

const importOf = (collection) =>
  importActions({
    layout: SHEET_LAYOUTS[collection],
    plan: (...args) => plan(collection, ...args),
    apply: (...args) => apply(collection, ...args),
    around: alone,
  });

export const { preview: previewLeads, apply: importLeads } = importOf('leads');

export const { preview: previewCustomers, apply: importCustomers } = importOf('customers');
