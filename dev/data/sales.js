import { dateAt } from '@muster/domain/calendar';
import { BLANK_RECORDS, partyNameOf } from '@muster/domain/sales/kinds';
import { recordTerms } from '@muster/domain/search/records';
import { recountLeads, totalWonOrders } from '../../functions/sales/summaries.js';
import { storeAll } from './company.js';
import { firstRevision, recordOf } from './office.js';

const builderOf =
  (collection, defaults) =>
  (company, { owner, createdAt, ...given }) => {
    const fields = {
      ...BLANK_RECORDS[collection],
      ...defaults,
      ...firstRevision(createdAt),
      ownerId: owner.id,
      ...given,
    };
    return recordOf(company, collection, { ...fields, terms: recordTerms(collection, fields) });
  };

export const leadOf = builderOf('leads', { name: 'Nadia Frost' });

export const customerOf = builderOf('customers', { name: 'Nadia Frost' });

/** `customer` comes from `customerOf`. An order with a `closedAt` is won unless it says otherwise. */
export function orderOf(
  company,
  { customer: [ref, { name, ownerId }], closedAt = null, ...given },
) {
  const defaults = {
    customerId: ref.id,
    customerName: name,
    number: 1,
    date: dateAt(Math.max(closedAt ?? Date.now(), Date.UTC(2001, 0)), 'UTC'),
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

/** `record` comes from `leadOf` or `customerOf`. */
export const activityOf = (company, { record: [ref, record], by, kind = 'note', ...given }) =>
  recordOf(company, 'activities', {
    collection: ref.parent.id,
    recordId: ref.id,
    name: partyNameOf(record),
    authorId: by.id,
    clientId: 'typed',
    kind,
    isContact: kind !== 'note',
    at: Date.now(),
    text: '',
    mediaUrls: [],
    ...given,
  });

/** Stores records with their summaries, for seeding while triggers are off. */
export async function storeSales(company, records) {
  const fieldsIn = (collection) =>
    records.filter(([ref]) => ref.parent.id === collection).map(([, fields]) => fields);
  await storeAll(records);
  await recountLeads(company.ref, fieldsIn('leads'));
  await totalWonOrders(company.ref, fieldsIn('orders'));
}
