import { dateAt } from '@muster/domain/calendar';
import { chunk, indexById } from '@muster/domain/lists';
import { LIMITS } from '@muster/domain/limits';
import { formatBytes } from '@muster/domain/media/format';
import { Refusal } from '@muster/domain/refusal';
import { SALES_KINDS } from '@muster/domain/sales/kinds';
import { exportSalesSchema } from '@muster/domain/sales/schemas';
import { parseRecordSearch } from '@muster/domain/search/records';
import { toRow } from '@muster/domain/storedTimes';
import { t } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRowsById } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';
import { fetchOwnerIds } from './records.js';

const CONTACT_COLUMNS = { name: 'Name', company: 'Company', phone: 'Phone' };
const OWNED_COLUMNS = { owner: 'Owner', createdOn: 'Created' };
const COLUMNS = {
  leads: {
    ...CONTACT_COLUMNS,
    stage: 'Stage',
    note: 'Note',
    ...OWNED_COLUMNS,
    email: 'Email',
    source: 'Source',
    amount: 'Value',
    currency: 'Currency',
    nextStep: 'Next step',
    nextDate: 'Next date',
    lostReason: 'Lost reason',
  },
  customers: {
    ...CONTACT_COLUMNS,
    address: 'Address',
    note: 'Note',
    ...OWNED_COLUMNS,
    email: 'Email',
    contactedOn: 'Last contacted',
  },
  orders: {
    customerName: 'Customer',
    title: 'Description',
    amount: 'Amount',
    currency: 'Currency',
    status: 'Status',
    closedOn: 'Closed',
    ...OWNED_COLUMNS,
    number: 'Number',
    date: 'Date',
  },
};

async function queriesFor(call) {
  const records = call.company.collection(call.input.collection);
  const ownerIds = await fetchOwnerIds(call);
  if (!ownerIds) return [records];
  return chunk(ownerIds, LIMITS.idsPerQuery).map((ids) => records.where('ownerId', 'in', ids));
}

const tooLarge = () =>
  new Refusal(
    t('An export can have {most, number} rows and {size}. Narrow the list first.', {
      most: LIMITS.exportRows,
      size: formatBytes(LIMITS.fileBytes),
    }),
  );

async function fetchListed(call) {
  const { collection, filter, search } = call.input;
  const { term, matches } = parseRecordSearch(collection, search);
  const records = [];
  let bytes = 0;
  for (let query of await queriesFor(call)) {
    if (filter && SALES_KINDS[collection].filterField)
      query = query.where(SALES_KINDS[collection].filterField, '==', filter);
    if (term) query = query.where('terms', 'array-contains', term);
    const fields = [
      ...Object.keys(COLUMNS[collection]),
      'ownerId',
      'createdAt',
      'closedAt',
      'contactedAt',
      'contacts',
    ];
    for await (const snapshot of query
      .select(...fields)
      .limit(LIMITS.exportRows + 1)
      .stream()) {
      records.push(toRow(snapshot));
      bytes += Buffer.byteLength(JSON.stringify(records.at(-1)));
      if (records.length > LIMITS.exportRows || bytes > LIMITS.fileBytes) throw tooLarge();
    }
  }
  return records.filter(matches).sort((a, b) => a.createdAt - b.createdAt);
}

/** The whole of a list as the caller has filtered it. */
export const exportList = action({ schema: exportSalesSchema }, async (call) => {
  const {
    company,
    input: { collection },
  } = call;
  const [{ timeZone }, records] = await Promise.all([fetchRow(company), fetchListed(call)]);
  const owners = indexById(
    await fetchRowsById(company.collection('members'), [
      ...new Set(records.map(({ ownerId }) => ownerId)),
    ]),
  );

  const columns = COLUMNS[collection];
  const dateOf = (time) => (time ? dateAt(time, timeZone) : '');
  const rows = records.map((record) => {
    const cells = {
      ...record,
      owner: owners.get(record.ownerId).name,
      createdOn: dateOf(record.createdAt),
      closedOn: dateOf(record.closedAt),
      contactedOn: dateOf(record.contactedAt),
    };
    return Object.keys(columns).map((field) => cells[field]);
  });
  return tableFile({
    name: `Muster ${collection}`,
    format: 'csv',
    columns: Object.values(columns),
    rows,
  });
});
