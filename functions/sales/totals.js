// Firestore adds these up itself, for one read per 1,000 records.
import { toCents } from '@muster/domain/money';
import { AggregateField } from 'firebase-admin/firestore';
import { fetchRows } from '../platform/database.js';

/** The different texts that a field has, for one read each. */
export async function fetchDistinct(query, field, after = '') {
  const [row] = await fetchRows(
    query.where(field, '>', after).orderBy(field).select(field).limit(1),
  );
  return row ? [row[field], ...(await fetchDistinct(query, field, row[field]))] : [];
}

/** The cents of a query's records, by those of the `currencies` that have any. */
export async function fetchCents(query, currencies) {
  const sums = currencies.map(async (currency) => {
    const sum = query
      .where('currency', '==', currency)
      .aggregate({ total: AggregateField.sum('amount') });
    return [currency, toCents((await sum.get()).data().total)];
  });
  return Object.fromEntries((await Promise.all(sums)).filter(([, cents]) => cents > 0));
}
