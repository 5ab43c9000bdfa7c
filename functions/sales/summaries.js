// Totals are worked out afresh from the records, never adjusted, so a repeated trigger changes nothing.
import { dateAt, instantOf, shiftDate, startOfMonth } from '@muster/domain/calendar';
import { LEAD_STAGES } from '@muster/domain/sales/kinds';
import { centsByCurrency } from '@muster/domain/sales/summary';
import { FieldPath } from 'firebase-admin/firestore';
import { fetchRow, fetchRows, inTransaction, timestamp } from '../platform/database.js';

/** Reading the summary first makes two recounts of it take turns. */
const rewrite = (company, ownerId, path, fetchFields) =>
  inTransaction(async (transaction) => {
    const ref = company.collection('salesSummaries').doc(ownerId);
    await transaction.get(ref);
    transaction.set(ref, { ownerId, ...(await fetchFields()) }, { mergeFields: ['ownerId', path] });
  });

export async function recountLeads(company, leads) {
  for (const ownerId of new Set(leads.map((lead) => lead.ownerId))) {
    const owned = company.collection('leads').where('ownerId', '==', ownerId);
    const count = async (stage) => [
      stage,
      (await owned.where('stage', '==', stage).count().get()).data().count,
    ];
    await rewrite(company, ownerId, 'stages', async () => ({
      stages: Object.fromEntries(await Promise.all(Object.keys(LEAD_STAGES).map(count))),
    }));
  }
}

export async function totalWonOrders(company, orders) {
  const { timeZone } = await fetchRow(company);
  const midnight = (date) => timestamp(instantOf(date, '00:00', timeZone));
  const touched = orders
    .filter(({ status }) => status === 'won')
    .map(({ ownerId, closedAt }) => `${ownerId} ${startOfMonth(dateAt(closedAt, timeZone))}`);

  for (const [ownerId, month] of [...new Set(touched)].map((pair) => pair.split(' '))) {
    const won = company
      .collection('orders')
      .where('ownerId', '==', ownerId)
      .where('status', '==', 'won')
      .where('closedAt', '>=', midnight(month))
      .where('closedAt', '<', midnight(shiftDate(month, { months: 1 })))
      .select('amount', 'currency');
    await rewrite(company, ownerId, new FieldPath('won', month), async () => ({
      won: { [month]: centsByCurrency(await fetchRows(won)) },
    }));
  }
}
