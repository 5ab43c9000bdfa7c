import { recordTerms } from '@muster/domain/search/records';
import { recountLeads, totalWonOrders } from '../../functions/sales/summaries.js';
import { storeAll } from './company.js';
import { firstRevision, recordOf } from './office.js';

const CONTACT = { name: 'Nadia Frost', company: '', phone: '', note: '' };

const builderOf =
  (collection, defaults) =>
  (company, { owner, createdAt, ...given }) => {
    const fields = { ...defaults, ...firstRevision(createdAt), ownerId: owner.id, ...given };
    return recordOf(company, collection, { ...fields, terms: recordTerms(collection, fields) });
  };

export const leadOf = builderOf('leads', { ...CONTACT, stage: 'new' });

export const customerOf = builderOf('customers', { ...CONTACT, address: '', fromLeadId: null });

/** `customer` comes from `customerOf`. An order with a `closedAt` is won unless it says otherwise. */
export function orderOf(
  company,
  { customer: [ref, { name, ownerId }], closedAt = null, ...given },
) {
  const defaults = {
    customerId: ref.id,
    customerName: name,
    title: '',
    currency: 'USD',
    status: closedAt ? 'won' : 'draft',
    closedAt,
  };
  return builderOf('orders', defaults)(company, {
    owner: { id: ownerId },
    createdAt: closedAt ?? Date.now(),
    ...given,
  });
}

/** Stores records with their summaries, for seeding while triggers are off. */
export async function storeSales(company, records) {
  const fieldsIn = (collection) =>
    records.filter(([ref]) => ref.parent.id === collection).map(([, fields]) => fields);
  await storeAll(records);
  await recountLeads(company.ref, fieldsIn('leads'));
  await totalWonOrders(company.ref, fieldsIn('orders'));
}
