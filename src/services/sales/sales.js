import { recordTerms } from '@muster/domain/search/records';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchForMembers } from '../backend/watchForMembers';
import { nextRevision } from '../outbox/revisions';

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

/** Stores `content` in a new record, or over `record`. */
export const savedSalesRecord = ({ id, record, revision, content, ...params }) =>
  nextRevision({
    path: `${salesPath(params)}/${id}`,
    // An order must not arrive before its customer.
    lane: 'sales',
    revision,
    origin: { ...ORIGINS[params.collection], ownerId: params.memberId },
    content: { ...content, terms: recordTerms(params.collection, { ...record, ...content }) },
    whenDenied: 'It was changed elsewhere before this arrived, or is no longer yours.',
  });

export const convertLead = (leadId) => call('sales.convertLead', { leadId });
