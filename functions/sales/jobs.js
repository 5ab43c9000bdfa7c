import { companyRef, fetchIds } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { rebuildSummary } from './summaries.js';

/** Makes the summaries of `ownerIds` anew or, with none, everyone's. */
export const retotalJob = (company, key, ownerIds = null) => ({
  companyId: company.id,
  kind: 'retotalSales',
  key,
  dueAt: Date.now(),
  data: { ownerIds },
});

export async function retotalSales({ companyId, ownerIds }) {
  const company = companyRef(companyId);
  for (const ownerId of ownerIds ?? (await fetchIds(company.collection('salesSummaries'))))
    await rebuildSummary(company, ownerId);
}

/** In another time zone, an order won near the end of a month belongs to the month beside it. */
export function followTimeZone(writer, company, { before, after }) {
  if (before.timeZone !== after.timeZone) scheduleJob(writer, retotalJob(company, 'all'));
}
