import { termFilter } from '@muster/domain/search/records';
import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';

// Tasks come in no order, which would take an index for every term.
const ORDERS = {
  reports: [['createdAt', 'desc']],
  requests: [['createdAt', 'desc']],
  announcements: [['publishedAt', 'desc']],
};

/** The records that have a search `term` and, with a `side`, name the user in that field. */
export function watchFound({ companyId, memberId, collection, side, term }, listener) {
  const where = [termFilter(collection, term)];
  if (side) where.unshift([side, side === 'assigneeIds' ? 'array-contains' : '==', memberId]);
  const path = companyPath(companyId, collection);
  return watchQuery({ path, where, orderBy: ORDERS[collection], without: 'terms' }, listener);
}
