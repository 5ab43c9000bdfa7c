import { t } from '@muster/domain/words';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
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

const ORIGINS = { leads: { stage: 'new' }, customers: { fromLeadId: null } };

export const savedSalesRecord = ({ id, content, edit, ...params }) =>
  recordItem({
    path: `${salesPath(params)}/${id}`,
    // An order must not arrive before its customer.
    lane: 'sales',
    origin: { ...ORIGINS[params.collection], ownerId: params.memberId },
    content,
    edit,
    whenDenied: t('It was converted or passed to someone else before this arrived.'),
  });

export const convertLead = (leadId) => call('sales.convertLead', { leadId });
