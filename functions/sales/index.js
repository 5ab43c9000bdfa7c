import { formatMoney } from '@muster/domain/money';
import { toRow } from '@muster/domain/storedTimes';
import { msg } from '@muster/domain/words';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { companyRef } from '../platform/database.js';
import { onDocumentWritten } from '../platform/triggers.js';
import { convertLead, renameInOrders } from './customers.js';
import { exportList } from './exportList.js';
import { countSales, handOverSales } from './handover.js';
import jobs, { followTimeZone } from './jobs.js';
import { recountLeads, totalWonOrders, ownedBy } from './summaries.js';
import tables from './tables.js';

/** Calls `update(company, versions)` with a record as it was and is, when one of `fields` changes. */
const onChangeOf = (collection, fields, update) =>
  onDocumentWritten(
    { document: `companies/{companyId}/${collection}/{id}` },
    async ({ params, data }) => {
      const versions = [data.before, data.after].filter(({ exists }) => exists).map(toRow);
      if (fields.some((field) => versions[0][field] !== versions[1]?.[field]))
        await update(companyRef(params.companyId), versions);
    },
  );

export const sales = areaCallable({ convertLead, exportList }, { timeoutSeconds: 300 });

// Only a handover changes an owner, and it sees to the summaries itself.
export const onLeadWritten = onChangeOf('leads', ['stage'], recountLeads);

export const onCustomerWritten = onChangeOf('customers', ['name'], renameInOrders);

export const onOrderWritten = onChangeOf(
  'orders',
  ['status', 'amount', 'currency', 'closedAt'],
  totalWonOrders,
);

declareArea({
  jobs,
  tables,
  handover: { count: countSales, pass: handOverSales },
  onCompanyChange: followTimeZone,
  achievements: [
    {
      heading: msg('New leads:'),
      queryOf: (company, memberId) => ownedBy(company, 'leads', memberId),
      timeField: 'createdAt',
      lineOf: ({ name, company }) => [name, company].filter(Boolean).join(', '),
    },
    {
      heading: msg('Won:'),
      queryOf: (company, memberId) =>
        ownedBy(company, 'orders', memberId).where('status', '==', 'won'),
      timeField: 'closedAt',
      lineOf: ({ customerName, amount, currency }) =>
        `${customerName}, ${formatMoney(amount, currency)}`,
    },
  ],
});
