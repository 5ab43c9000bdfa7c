import { TRACKS_KEPT_FOR } from '@muster/domain/attendance/track';
import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';

export const TRACK_LANE = 'track';

export const routesPath = ({ companyId }) => companyPath(companyId, 'routes');

export const trackPointsPath = ({ companyId }) => companyPath(companyId, 'trackPoints');

/** Firestore can take a day to delete what has expired, so the list leaves it out. */
export function watchRoutes(params, listener) {
  const where = [
    ['memberId', '==', params.memberId],
    ['startedAt', '>', Date.now() - TRACKS_KEPT_FOR],
  ];
  return watchQuery(
    { path: routesPath(params), where, orderBy: [['startedAt', 'desc']] },
    listener,
  );
}

export function watchTrackPoints(params, listener) {
  const where = [
    ['memberId', '==', params.memberId],
    ['sessionId', '==', params.sessionId],
  ];
  return watchQuery({ path: trackPointsPath(params), where, orderBy: [['at', 'asc']] }, listener);
}

export const trackWrite = ({ companyId, memberId, collection, id, fields, ...rest }) =>
  outboxItem({
    ...rest,
    path: companyPath(companyId, collection, id),
    lane: TRACK_LANE,
    fields: { ...fields, memberId },
    quiet: true,
  });
