import { fold, textOrder } from '@muster/domain/text';

/** Each row with the folded text of its cells, worked out once so that a key costs only a scan. */
export const indexRows = (rows, columns) =>
  rows.map((row) => ({
    row,
    text: fold(
      columns
        .map(({ valueIn }) => valueIn(row))
        .filter((value) => typeof value === 'string')
        .join(' '),
    ),
  }));

export function filterRows(indexed, filter) {
  const words = fold(filter).split(/\s+/);
  return indexed
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ row }) => row);
}

/** Empty cells come last either way. */
export function sortRows(rows, { valueIn }, isDescending) {
  const compareTexts = textOrder({ numeric: true });
  const compare = (a, b) => (typeof a === 'string' ? compareTexts(a, b) : a - b);
  const isEmpty = (value) => Number((value ?? '') === '');
  return rows
    .map((row) => [valueIn(row), row])
    .sort(([a], [b]) =>
      isEmpty(a) || isEmpty(b)
        ? isEmpty(a) - isEmpty(b)
        : isDescending
          ? compare(b, a)
          : compare(a, b),
    )
    .map(([, row]) => row);
}
