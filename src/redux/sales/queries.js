import { SALES_KINDS } from '@muster/domain/sales/kinds';
import { activitiesPath, watchActivities, watchOwnVisits } from '../../services/sales/activities';
import { watchOwnRecords } from '../../services/sales/ownRecords';
import {
  salesPath,
  watchBin,
  watchCustomerOrders,
  watchFigureRecords,
  watchFigures,
  watchSalesRecords,
  watchSalesSummaries,
} from '../../services/sales/sales';
import { liveQuery } from '../liveQuery';
import { recordPath } from '../recordQuery';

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
      own: liveQuery(`${collection}Own`, watchOwnRecords, { pendingIn: salesPath }),
      listed: liveQuery(collection, watchSalesRecords, list),
      found: liveQuery(`${collection}Found`, watchSalesRecords, { ...list, onDisk: false }),
    },
  ]),
);

export const salesSummariesQuery = liveQuery('salesSummaries', watchSalesSummaries);

// The rules open these through their lead or customer.
const ofRecord = { ...list, waitsFor: recordPath };

export const customerOrdersQuery = liveQuery('ordersOfCustomer', watchCustomerOrders, {
  ...ofRecord,
  pendingIn: (params) => salesPath({ ...params, collection: 'orders' }),
  belongs: ({ merge, fields }, { id }) => !merge && fields.customerId === id,
});

export const activitiesQuery = liveQuery('activities', watchActivities, {
  ...ofRecord,
  pendingIn: activitiesPath,
  belongs: ({ fields }, { id }) => fields.recordId === id,
});

export const ownVisitsQuery = liveQuery('ownVisits', watchOwnVisits, {
  pendingIn: activitiesPath,
  belongs: ({ fields }) => fields.kind === 'visit',
  oldestFirst: true,
});

const fleeting = { onDisk: false, lingerSeconds: 0 };

export const figuresQuery = liveQuery('salesFigures', watchFigures, fleeting);

export const figureRecordsQuery = liveQuery('figureRecords', watchFigureRecords, {
  ...fleeting,
  pageSize: 30,
});

export const binQuery = liveQuery('salesBin', watchBin, { ...fleeting, pageSize: 30 });
