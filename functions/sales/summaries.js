// Totals are worked out afresh from the records, never adjusted, so a repeated trigger changes nothing.
import { dateAt, instantOf, shiftDate, startOfMonth } from '@muster/domain/calendar';
import { groupBy } from '@muster/domain/groupBy';
import { LEAD_STAGES } from '@muster/domain/sales/kinds';
import { centsByCurrency } from '@muster/domain/sales/summary';
import { FieldPath } from 'firebase-admin/firestore';
import {
  fetchCount,
  fetchManyRows,
  fetchRow,
  inTransaction,
  timestamp,
} from '../platform/database.js';
import { ownedBy } from './records.js';
import { fetchCents, fetchDistinct } from './totals.js';

export const summaryRef = (company, ownerId) => company.collection('salesSummaries').doc(ownerId);

const wonBy = (company, ownerId) =>
  ownedBy(company, 'orders', ownerId)
    .where('status', '==', 'won')
    .select('amount', 'currency', 'closedAt');

const monthOf = ({ closedAt }, timeZone) => startOfMonth(dateAt(closedAt, timeZone));

// The first and last months that Firestore can hold have bounds that it cannot.
const hasQueryableMonth = (time) => time >= 0 && time < Date.parse('9999-01-01');

/** Reading the summary first makes two recounts of it take turns. */
const rewrite = (company, ownerId, paths, fetchFields) =>
  inTransaction(async (transaction) => {
    const ref = summaryRef(company, ownerId);
    await transaction.get(ref);
    transaction.set(
      ref,
      { ownerId, ...(await fetchFields()) },
      { mergeFields: ['ownerId', ...paths] },
    );
  });

async function fetchFunnel(leads) {
  const currencies = await fetchDistinct(leads, 'currency');
  async function byStage(fetchOne) {
    const entries = Object.keys(LEAD_STAGES).map(async (stage) => [
      stage,
      await fetchOne(leads.where('stage', '==', stage)),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  }
  return {
    stages: await byStage(fetchCount),
    values: await byStage((query) => fetchCents(query, currencies)),
  };
}

export async function recountLeads(company, leads) {
  for (const ownerId of new Set(leads.map((lead) => lead.ownerId)))
    await rewrite(company, ownerId, ['stages', 'values'], () =>
      fetchFunnel(ownedBy(company, 'leads', ownerId)),
    );
}

export async function totalWonOrders(company, orders) {
  const { timeZone } = await fetchRow(company);
  const midnight = (date) => timestamp(instantOf(date, '00:00', timeZone));
  const touched = orders
    .filter(({ status, closedAt }) => status === 'won' && hasQueryableMonth(closedAt))
    .map((order) => `${order.ownerId} ${monthOf(order, timeZone)}`);

  for (const [ownerId, month] of [...new Set(touched)].map((pair) => pair.split(' '))) {
    const won = wonBy(company, ownerId)
      .where('closedAt', '>=', midnight(month))
      .where('closedAt', '<', midnight(shiftDate(month, { months: 1 })));
    await rewrite(company, ownerId, [new FieldPath('won', month)], async () => ({
      won: { [month]: centsByCurrency(await fetchManyRows(won)) },
    }));
  }
}

/** An owner's whole summary, with one read of each order that they have won. */
export async function rebuildSummary(company, ownerId) {
  const { timeZone } = await fetchRow(company);
  await recountLeads(company, [{ ownerId }]);
  await rewrite(company, ownerId, ['won'], async () => {
    const won = await fetchManyRows(wonBy(company, ownerId));
    const months = [...groupBy(won, (order) => monthOf(order, timeZone))];
    return {
      won: Object.fromEntries(months.map(([month, orders]) => [month, centsByCurrency(orders)])),
    };
  });
}
