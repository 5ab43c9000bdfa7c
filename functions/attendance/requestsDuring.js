import { instantsOf, overlaps, spanOf } from '@muster/domain/spans';
import { DAY } from '@muster/domain/time';
import { fetchManyRows, timestamp } from '../platform/database.js';

const WHEN = ['startDate', 'startHalf', 'endDate', 'endHalf', 'date'].map(
  (name) => `fields.${name}`,
);

/**
 * The requests among `query` that touch a span of dates, whatever their requesters' time zones. Their texts
 * can be long, so each has only its member, kind and dates, and the fields at `paths`.
 */
export async function fetchRequestsDuring(query, span, paths = []) {
  const { startAt, endAt } = instantsOf(span, 'UTC');
  const near = query
    .where('endAt', '>', timestamp(startAt - DAY))
    .where('startAt', '<', timestamp(endAt + DAY))
    .select('memberId', 'kind', ...WHEN, ...paths);
  return (await fetchManyRows(near)).filter((request) => overlaps(spanOf(request), span));
}
