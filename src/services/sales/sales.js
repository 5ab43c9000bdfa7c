import { FIGURES, filtersOf } from '@muster/domain/sales/figures';
import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { companyPath } from '../backend/paths';
import { watchByPolling } from '../backend/poll';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { watchForMembers } from '../backend/watchForMembers';
import { recordItem } from '../outbox/records';

export const salesPath = ({ companyId, collection }) => companyPath(companyId, collection);

const ownedBy = (params) => ({
  path: salesPath(params),
  field: 'ownerId',
  memberIds: params.ownerIds,
});

/** The records of `ownerIds` whose fields equal those of `having`, and that have the search `term`. */
export function watchSalesRecords({ having = {}, term, ...params }, listener) {
  const where = Object.entries(having).map(([field, value]) => [field, '==', value]);
  if (term) where.push(['terms', 'array-contains', term]);
  return watchForMembers({ ...ownedBy(params), where, orderBy: [['updatedAt', 'desc']] }, listener);
}

export const watchSalesSummaries = (params, listener) =>
  watchForMembers(ownedBy({ ...params, collection: 'salesSummaries' }), listener);

export const watchCustomerOrders = ({ companyId, id }, listener) =>
  watchQuery(
    {
      path: companyPath(companyId, 'orders'),
      where: [['customerId', '==', id]],
      orderBy: [['createdAt', 'desc']],
    },
    listener,
  );

export const watchFigures = ({ whose, dates }, listener) =>
  watchByPolling(() => call('sales.figures', { whose, ...dates }), 5 * MINUTE, listener);

export function watchFigureRecords({ companyId, figure, ownerId, dates, timeZone }, listener) {
  const { collection, by } = FIGURES[figure];
  const where = [['ownerId', '==', ownerId], ...filtersOf(figure, dates, timeZone)];
  return watchQuery(
    { path: companyPath(companyId, collection), where, orderBy: [[by, 'asc']] },
    listener,
  );
}

export const watchBin = ({ companyId, memberId, collection }, listener) =>
  watchQuery(
    {
      path: companyPath(companyId, 'salesBin'),
      where: [
        ['ownerId', '==', memberId],
        ['collection', '==', collection],
      ],
      orderBy: [['deletedAt', 'desc']],
    },
    listener,
  );

// An order or a visit must not arrive before its customer.
export const SALES_LANE = 'sales';

export const savedSalesRecord = ({ id, content, edit, ...params }) =>
  recordItem({
    path: `${salesPath(params)}/${id}`,
    lane: SALES_LANE,
    origin: { ...BLANK_RECORDS[params.collection], ownerId: params.memberId },
    content,
    edit,
    whenDenied: t('It was converted, merged or passed to someone else before this arrived.'),
  });

export const convertLead = (leadId) => call('sales.convertLead', { leadId });

export const removeRecord = (place) => call('sales.remove', place);

export const restoreRecord = (place) => call('sales.restore', place);

export const mergeRecords = (input) => call('sales.merge', input);

export const passRecordOn = (input) => call('sales.passOn', input);

export const shareCustomer = (input) => call('sales.share', input);

export const undoLastImport = (collection) =>
  call('sales.undoImport', { collection }, { timeLimit: 5 * MINUTE });
