// One document shows an import's progress, and keeps other changes out while it runs: they could
// form a loop of managers with the rows that are still to come.
import { Refusal } from '@muster/domain/refusal';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { fetchRow, inTransaction, stored } from '../platform/database.js';

// Longer than the function that plans an import can live.
const PLANNING_TIME = 10 * MINUTE;

export const importRef = (company) => company.collection('imports').doc('staff');

export async function checkNoImportRuns(company, transaction) {
  const state = await fetchRow(importRef(company), transaction);
  if (state && (state.done < state.total || state.planningEndsAt > Date.now())) {
    throw new Refusal(t('A staff import is running. Try again when it has finished.'));
  }
}

export const beginImport = (company) =>
  inTransaction(async (transaction) => {
    await checkNoImportRuns(company, transaction);
    const planningEndsAt = Date.now() + PLANNING_TIME;
    transaction.set(importRef(company), stored({ done: 0, total: 0, planningEndsAt }));
  });
