import { companyRef, fetchIds } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { rebuildSummary } from './summaries.js';

/** In another time zone, an order won near the end of a month belongs to the month beside it. */
export function followTimeZone(writer, company, { before, after }) {
  if (before.timeZone === after.timeZone) return;
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'retotalSales',
    key: 'all',
    dueAt: Date.now(),
  });
}

export default {
  async retotalSales({ companyId }) {
    const company = companyRef(companyId);
    for (const ownerId of await fetchIds(company.collection('salesSummaries')))
      await rebuildSummary(company, ownerId);
  },
};
