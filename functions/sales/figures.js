import { FIGURES, filtersOf } from '@muster/domain/sales/figures';
import { figuresSchema } from '@muster/domain/sales/schemas';
import pLimit from 'p-limit';
import { action } from '../platform/callable.js';
import { fetchCount, fetchRow, stored } from '../platform/database.js';
import { fetchOwnerIds, ownedBy } from './records.js';
import { fetchCents, fetchDistinct } from './totals.js';

const SELLERS_AT_ONCE = 10;

/** Most people sell nothing, so a large team is not asked one by one. */
async function fetchSellerIds(call) {
  const ownerIds = await fetchOwnerIds(call);
  if (ownerIds?.length === 1) return ownerIds;
  const sellerIds = await Promise.all(
    ['leads', 'customers'].map((name) => fetchDistinct(call.company.collection(name), 'ownerId')),
  );
  const wanted = new Set(ownerIds);
  return [...new Set(sellerIds.flat())].filter((id) => !ownerIds || wanted.has(id));
}

async function fetchFiguresOf({ company, input }, id, timeZone) {
  const [leads, orders] = await Promise.all(
    ['leads', 'orders'].map((name) => fetchDistinct(ownedBy(company, name, id), 'currency')),
  );
  const currencies = { leads, orders };

  const entries = Object.entries(FIGURES).map(async ([figure, { collection, isMoney }]) => {
    const query = filtersOf(figure, input, timeZone).reduce(
      (narrowed, [field, operator, value]) =>
        narrowed.where(field, operator, stored({ [field]: value })[field]),
      ownedBy(company, collection, id),
    );
    const count = await fetchCount(query);
    return [
      figure,
      { count, cents: isMoney && count > 0 ? await fetchCents(query, currencies[collection]) : {} },
    ];
  });
  return { id, ...Object.fromEntries(await Promise.all(entries)) };
}

/** A row for each seller, with `{ count, cents }` for each figure. */
export const figures = action({ schema: figuresSchema }, async (call) => {
  const [{ timeZone }, sellerIds] = await Promise.all([
    fetchRow(call.company),
    fetchSellerIds(call),
  ]);
  return pLimit(SELLERS_AT_ONCE).map(sellerIds, (id) => fetchFiguresOf(call, id, timeZone));
});
