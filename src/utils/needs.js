import { say } from '@muster/domain/words';

/** One row of "Needs you" for a list of waiting items. It opens the item if there is only one, and else their list. */
export function needFor(
  { rows, unlisted },
  { titleOf, describe, one: [route, param] = [], many, ...row },
) {
  const count = rows.length + unlisted;
  return (
    count > 0 && {
      count,
      title: titleOf(count),
      subtitle: say([...new Set(rows.map(describe))]),
      route: route && count === 1 && unlisted === 0 ? [route, { [param]: rows[0].id }] : many,
      listRoute: many,
      ...row,
    }
  );
}
