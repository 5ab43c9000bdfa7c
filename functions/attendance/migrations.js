import { correctionOf } from '@muster/domain/attendance/corrections';
import { trackDistance } from '@muster/domain/attendance/track';
import { fetchMember } from '../directory/members.js';
import { fetchRow, stored } from '../platform/database.js';
import { fetchTrackPoints } from './routes.js';

/** In format 1 an approved correction was only in its request, and could only add a punch. */
export const publishCorrections = {
  name: 'requests-publish-corrections',
  collection: 'requests',
  async change({ id, kind, status, memberId, fields }, { ref, transaction }) {
    if (kind !== 'correction' || 'struck' in fields) return null;
    if (status === 'approved') {
      const company = ref.parent.parent;
      const correction = correctionOf(fields, {
        member: await fetchMember(company, memberId),
        company: await fetchRow(company),
      });
      transaction.set(company.collection('corrections').doc(id), stored(correction));
    }
    return { 'fields.struck': null };
  },
};

/** In format 1 a route's distance counted any leap, and could lag far behind its points. */
export const remeasureRoutes = {
  name: 'routes-remeasure',
  collection: 'routes',
  async change(route, { ref }) {
    const points = await fetchTrackPoints(ref.parent.parent, route);
    const distanceM = trackDistance(points);
    return points.length > 0 && Math.abs(distanceM - route.distanceM) >= 1 ? { distanceM } : null;
  },
};
