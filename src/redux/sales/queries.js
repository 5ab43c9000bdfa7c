import { SALES_KINDS } from '@muster/domain/sales/kinds';
import { salesPath, watchSalesRecords, watchSalesSummaries } from '../../services/sales/sales';
import { liveQuery } from '../liveQuery';

const list = {
  pageSize: 30,
  lingerSeconds: 5,
  pendingIn: salesPath,
  belongs: ({ merge, fields }, { having = {} }) =>
    !merge && Object.entries(having).every(([field, value]) => fields[field] === value),
};

/** By collection. Searches are kept off the disk, where they would crowd out what is opened daily. */
export const salesQueries = Object.fromEntries(
  Object.keys(SALES_KINDS).map((collection) => [
    collection,
    {
      listed: liveQuery(collection, watchSalesRecords, list),
      found: liveQuery(`${collection}Found`, watchSalesRecords, { ...list, onDisk: false }),
    },
  ]),
);

export const salesSummariesQuery = liveQuery('salesSummaries', watchSalesSummaries);
