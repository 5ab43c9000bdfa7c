import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { watchQuery } from './watch';

/**
 * A query over the documents whose `field` names one of `memberIds` or, for an admin, with null,
 * anyone. Firestore takes only so many ids at once, so a large team is several listeners, merged.
 */
export function watchForMembers({ field, memberIds, where = [], ...query }, listener) {
  if (memberIds === null) return watchQuery({ ...query, where }, listener);

  const groups = chunk(memberIds, LIMITS.idsPerQuery);
  const answers = groups.map(() => null);
  const [orderField = 'id', direction] = query.orderBy?.[0] ?? [];
  const sign = direction === 'desc' ? -1 : 1;

  function report() {
    if (answers.includes(null)) return;
    const rows = answers
      .flat()
      .sort((a, b) => sign * ((a[orderField] > b[orderField]) - (a[orderField] < b[orderField])));
    listener.onRows(rows.slice(0, listener.limit));
  }

  const stops = groups.map((ids, index) => {
    const onRows = (rows) => {
      answers[index] = rows;
      report();
    };
    return watchQuery({ ...query, where: [[field, 'in', ids], ...where] }, { ...listener, onRows });
  });
  report();
  return () => stops.forEach((stop) => stop());
}
