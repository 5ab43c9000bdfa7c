// A layout says what a kind of sheet holds:
//
// - `fields`: by name, `{ label, names, fits(values, key) }`. `names` are patterns of its usual headers,
//   the most telling first, in lower case and with letters alone. `fits` lets the values overrule one.
// - `needs`: each `{ fields, problem }`. A row needs one of these fields, and the first of them name it.
// - `refine(mapping, { keys, valuesIn })` and `isRecord(cells, country)`, both optional: a last word on
//   the columns, and a test by which a sheet with no header loses no row.
import { fold } from '../text.js';

/** How far down a sheet its header may stand, not counting empty rows. */
export const HEADER_SEARCH_ROWS = 30;

const keyOf = (header) =>
  fold(header)
    .replaceAll('#', 'no')
    .replace(/\((?!last)[^()]*\)|(?<=.)\[[^[\]]*\]|\P{L}/gu, '');

export const mostly = (values, test) => values.filter(test).length >= values.length * 0.75;

/** The field that each header names, or null. */
export function recogniseColumns({ fields, refine }, headers, rows = []) {
  const keys = headers.map(keyOf);
  const valuesIn = (column) => rows.map(({ cells }) => cells[column]).filter(Boolean);
  const mapping = headers.map(() => null);

  for (const [field, { names, fits }] of Object.entries(fields)) {
    const suits = (column, values = fits ? valuesIn(column) : []) =>
      values.length === 0 || fits(values, keys[column]);
    const columnNamed = (pattern) =>
      keys.findIndex((key, column) => !mapping[column] && pattern.test(key) && suits(column));
    const column = names
      .map((name) => columnNamed(new RegExp(`^(${name})$`)))
      .find((at) => at >= 0);
    if (column !== undefined) mapping[column] = field;
  }
  return refine?.(mapping, { keys, valuesIn }) ?? mapping;
}

/**
 * Finds the list among the ways to read a file: its worksheets, or its possible separators.
 * Its header is the row that names the most fields or, failing that, the widest.
 */
export function findTable(layout, tables) {
  const candidates = tables.flatMap((table) =>
    table.rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, headerIndex) => ({
      table,
      headerIndex,
      known: recogniseColumns(layout, cells).filter(Boolean).length,
      width: cells.filter(Boolean).length,
    })),
  );
  // One known word proves nothing: a person's title can be "Manager".
  const score = ({ known }) => (known > 1 ? known : 0);
  return candidates.sort((a, b) => score(b) - score(a) || b.width - a.width)[0] ?? null;
}
