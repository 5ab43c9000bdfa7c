import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';

/** The records that have a search `term` and, with a `side`, name the user in that field. */
export function watchFound({ companyId, memberId, collection, side, term }, listener) {
  const where = [['terms', 'array-contains', term]];
  const orderBy = [[collection === 'announcements' ? 'publishedAt' : 'createdAt', 'desc']];
  const query = { path: companyPath(companyId, collection), without: 'terms' };

  // An order would take an index for each member's key in the map.
  if (side === 'assigned')
    return watchQuery(
      { ...query, where: [[`assigned.${memberId}`, '==', true], ...where] },
      listener,
    );
  if (side) where.unshift([side, '==', memberId]);
  return watchQuery({ ...query, where, orderBy }, listener);
}
