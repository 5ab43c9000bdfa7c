import { RECORD_KINDS } from '@muster/domain/recordKinds';
import { companyPath } from './paths';
import { watchQuery } from './watch';

/**
 * The records that have a search `term` and name the user in the field `side`. A query can look in only
 * one list, so where several are named, they are the keys of the map `sideMap`.
 */
export function watchFound({ companyId, memberId, collection, side, sideMap, term }, listener) {
  const where = [
    side && [side, '==', memberId],
    sideMap && [`${sideMap}.${memberId}`, '==', true],
    ['terms', 'array-contains', term],
  ].filter(Boolean);
  // An order would take an index for each member's key in the map.
  const orderBy = sideMap ? [] : [[RECORD_KINDS[collection].timeField ?? 'createdAt', 'desc']];
  return watchQuery(
    { path: companyPath(companyId, collection), where, orderBy, without: 'terms' },
    listener,
  );
}
