import { endsWork } from '@muster/domain/attendance/punches';
import { endRouteSchema } from '@muster/domain/attendance/schemas';
import { trackDistance } from '@muster/domain/attendance/track';
import { chunk } from '@muster/domain/lists';
import { action } from '../platform/callable.js';
import {
  fetchManyRows,
  fetchRow,
  fetchRows,
  inBatch,
  stored,
  timestamp,
} from '../platform/database.js';

const DELETED_AT_ONCE = 500;

export const fetchTrackPoints = (company, { id, memberId }) =>
  fetchManyRows(
    company
      .collection('trackPoints')
      .where('memberId', '==', memberId)
      .where('sessionId', '==', id)
      .orderBy('at')
      .select('at', 'lat', 'lng'),
  );

/** A device may learn late of a clock-out made elsewhere. What it sent from after that is taken back. */
export const endRoute = action({ schema: endRouteSchema }, async ({ input, caller, company }) => {
  const ref = company.collection('routes').doc(input.sessionId);
  const route = await fetchRow(ref);
  if (route?.memberId !== caller.id) return;

  const meanwhile = company
    .collection('attendance')
    .where('memberId', '==', caller.id)
    .where('at', '>', timestamp(route.startedAt))
    .where('at', '<', timestamp(route.endedAt))
    .orderBy('at');
  const clockOut = (await fetchRows(meanwhile)).find(endsWork);
  if (!clockOut) return;

  const points = await fetchTrackPoints(company, route);
  const kept = points.filter(({ at }) => at <= clockOut.at);
  for (const part of chunk(points.slice(kept.length), DELETED_AT_ONCE)) {
    await inBatch((batch) => {
      for (const { id } of part) batch.delete(company.collection('trackPoints').doc(id));
    });
  }
  await ref.update(stored({ endedAt: clockOut.at, distanceM: trackDistance(kept) }));
});
