import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { recogniseColumns } from '@muster/domain/sheets/columns';
import { usualEncodingIn } from '@muster/domain/sheets/encodings';
import { cleanCell, isTotal, withoutPlaceholder, withoutRowsOf } from '@muster/domain/sheets/rows';
import { checkSheetSize } from '@muster/domain/sheets/schemas';
import { excerpt } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { readTable } from './readTable.js';

function splitHeader({ rows, headerIndex }, isRecord) {
  const { row, cells } = rows[headerIndex];
  const hasHeader = !isRecord(cells);
  const start = hasHeader ? headerIndex : rows.findIndex((line) => isRecord(line.cells));
  return {
    headerRow: row,
    headers: cells.map(
      (text, column) => (hasHeader && text) || t('Column {number}', { number: column + 1 }),
    ),
    above: rows.slice(0, start),
    below: rows.slice(hasHeader ? start + 1 : start),
  };
}

function checkRowCount({ length }) {
  if (length === 0) throw new Refusal(t('This file lists nothing below its header.'));
  if (length > LIMITS.sheetRows)
    throw new Refusal(
      t('A sheet can have at most {most, number} rows.', { most: LIMITS.sheetRows }),
    );
}

const leftUnread = (otherSheets, above) => [
  ...otherSheets.map((name) => ({
    row: null,
    name: t('Worksheet “{name}”', { name }),
    message: t('Only one worksheet is read.'),
  })),
  ...above.map(({ row, cells }) => ({
    row,
    name: excerpt(cells.join(' '), LIMITS.nameLength),
    message: t('It stands above the header.'),
  })),
];

/** A row that has been mended also loses any cells beyond the header's. */
function mendedRow({ row, cells: given }, { headers, mapping, edits }) {
  const cells = edits[row]
    ? headers.map((_, column) => cleanCell(edits[row][column] ?? given[column] ?? ''))
    : given;
  const cell = (field) => withoutPlaceholder(field, cells[mapping.indexOf(field)] ?? '');
  return { row, cells, cell };
}

const explained = (rows, causeOf) =>
  rows.map((line) => ({ row: line.row, message: causeOf(line) })).filter(({ message }) => message);

/**
 * Reads a file by its `layout` (see domain/sheets/columns.js) and the choices of `sheetSchema`.
 * Of `allRows`, the `rows` are to be imported. The `unusedRows` are `skipped` or have `problems`, each
 * `{ row, message }`. A column is `{ header, example, field }`. A file that cannot be read is refused.
 */
export async function readSheet(bytes, layout, { country, edits = {}, skippedRows, ...options }) {
  checkSheetSize(bytes.byteLength);
  const encoding = options.encoding ?? usualEncodingIn(country);
  const table = await readTable(bytes, layout, { ...options, encoding });
  const { headerRow, headers, above, below } = splitHeader(table, (cells) =>
    layout.isRecord?.(cells, country),
  );
  checkRowCount(below);

  const mapping = options.mapping ?? recogniseColumns(layout, headers, below);
  const columns = headers.map((header, column) => ({
    header,
    example: below.find(({ cells }) => cells[column])?.cells[column] ?? '',
    field: mapping[column] ?? null,
  }));
  const sheet = {
    encoding: table.encoding,
    columns,
    allRows: [],
    rows: [],
    unusedRows: [],
    skipped: [],
  };
  const missing = layout.needs.filter(
    ({ fields }) => !fields.some((each) => mapping.includes(each)),
  );
  if (missing.length > 0)
    return {
      ...sheet,
      problems: missing.map(({ problem }) => ({ row: headerRow, message: say(problem) })),
    };

  const allRows = below.map((line) => mendedRow(line, { headers, mapping, edits }));
  const unwanted = new Set(skippedRows);
  const neededFields = layout.needs.flatMap(({ fields }) => fields);
  const skipped = explained(allRows, (line) => {
    if (unwanted.has(line.row)) return t('You chose to skip it.');
    if (line.cells.join() === headers.join()) return t('It repeats the header.');
    return isTotal(line, neededFields) && t('It is a total.');
  });
  const problems = explained(
    withoutRowsOf(skipped, allRows),
    ({ cells }) =>
      cells.slice(headers.length).some(Boolean) &&
      t(
        'This row has more cells than the header. Put quotes around text that holds the separator.',
      ),
  );

  const rows = withoutRowsOf([...skipped, ...problems], allRows);
  return {
    ...sheet,
    allRows,
    rows,
    unusedRows: withoutRowsOf(rows, allRows),
    skipped: [...leftUnread(table.otherSheets, above), ...skipped],
    problems,
  };
}
