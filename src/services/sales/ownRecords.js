import { indexById } from '@muster/domain/lists';
import { DAY } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { watchChanges, watchQuery } from '../backend/watch';

const latestFirst = (a, b) => b.updatedAt - a.updatedAt;

/**
 * All of the user's leads or customers, and those shared with them, the latest first. It reads only
 * what has changed since the rows on the device, and the server's marks of what has gone since.
 */
export function watchOwnRecords({ companyId, memberId, collection }, listener) {
  const { knownRows } = listener;
  const changesOf = (filter, isOwn) => (onRows) =>
    watchChanges(
      companyPath(companyId, collection),
      {
        ...listener,
        onRows,
        knownRows: knownRows.filter(({ ownerId }) => (ownerId === memberId) === isOwn),
      },
      { where: [filter], without: 'terms' },
    );
  const gone = (onRows) =>
    watchQuery(
      {
        path: companyPath(companyId, 'members', memberId, 'salesGone'),
        where: [
          ['collection', '==', collection],
          ['updatedAt', '>=', knownRows[0]?.updatedAt ?? Date.now() - DAY],
        ],
      },
      {
        ...listener,
        onRows: (marks) =>
          onRows(marks.map(({ recordId, updatedAt }) => ({ id: recordId, updatedAt }))),
      },
    );
  const sources = [
    changesOf(['ownerId', '==', memberId], true),
    collection === 'customers' && changesOf(['sharedIds', 'array-contains', memberId], false),
    gone,
  ].filter(Boolean);

  const answers = sources.map(() => null);
  let shown = knownRows;
  function report() {
    if (answers.includes(null)) return;
    const latest = indexById(answers.flat().sort(latestFirst).reverse());
    const rows = [...latest.values()].filter(({ ownerId }) => ownerId);
    const isSame = rows.length === shown.length && shown.every((row) => latest.get(row.id) === row);
    if (!isSame) shown = rows.sort(latestFirst);
    listener.onRows(shown);
  }

  const stops = sources.map((watch, index) =>
    watch((rows) => {
      answers[index] = rows;
      report();
    }),
  );
  return () => stops.forEach((stop) => stop());
}
