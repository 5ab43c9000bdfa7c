import { formatMoney } from '@muster/domain/money';
import { msg } from '@muster/domain/words';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { addActivity, editActivity, removeActivity } from './activities.js';
import { emptySalesBin, remove, restore } from './bin.js';
import { passOn, share } from './colleagues.js';
import { convertLead } from './convert.js';
import { exportList } from './exportList.js';
import { figures } from './figures.js';
import { countSales, handOverSales } from './handover.js';
import { importCustomers, importLeads, previewCustomers, previewLeads } from './importRecords.js';
import { followTimeZone, retotalSales } from './jobs.js';
import { merge } from './merge.js';
import { ownedBy } from './records.js';
import tables from './tables.js';
import { undoImport } from './undoImport.js';

export * from './triggers.js';

export const sales = areaCallable(
  {
    convertLead,
    remove,
    restore,
    merge,
    passOn,
    share,
    addActivity,
    editActivity,
    removeActivity,
    figures,
    previewLeads,
    importLeads,
    previewCustomers,
    importCustomers,
    undoImport,
    exportList,
  },
  { memory: '2GiB', timeoutSeconds: 300 },
);

declareArea({
  jobs: { retotalSales, emptySalesBin },
  tables,
  handover: { count: countSales, pass: handOverSales },
  onCompanyChange: followTimeZone,
  achievements: [
    {
      heading: msg('Visited:'),
      queryOf: (company, memberId) =>
        company
          .collection('activities')
          .where('authorId', '==', memberId)
          .where('kind', '==', 'visit'),
      timeField: 'at',
      lineOf: ({ name }) => name,
    },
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
