import { DAY, MINUTE } from '@muster/domain/time';
import { ownVisitsQuery } from '../../redux/sales/queries';
import { useLive } from '../useLive';

// A route gains no point while its owner stands still, as between parking and arriving.
const STANDING_STILL = 15 * MINUTE;

// A route that is being recorded keeps growing, and its query should not.
const wholeDaysAround = ({ start, end }) => ({
  start: start - DAY,
  end: (Math.floor(end / DAY) + 2) * DAY,
});

export function useVisitStops(span) {
  const { rows } = useLive(ownVisitsQuery, span && wholeDaysAround(span));
  return rows
    .filter(({ at, leftAt }) => leftAt >= span.start && at <= span.end + STANDING_STILL)
    .map((visit) => ({
      ...visit,
      position: visit.arrival ?? visit.departure,
      route: [visit.collection === 'leads' ? 'Lead' : 'Customer', { id: visit.recordId }],
    }));
}
