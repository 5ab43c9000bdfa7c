import { checkSheetSize, recogniseColumns } from '@muster/domain/admin/staffColumns';
import { holdsContact, NAME_FIELDS, readStaffRows } from '@muster/domain/admin/staffRows';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { excerpt } from '@muster/domain/text';
import { msg, say, t } from '@muster/domain/words';
import { readTable } from './readTable.js';

const NEEDED = [
  {
    fields: NAME_FIELDS,
    problem: msg('No column of names was recognised. Choose it under Columns.'),
  },
  {
    fields: ['email', 'phone', 'secondPhone', 'spareEmail', 'sparePhone'],
    problem: msg('No column of emails or phone numbers was recognised. Choose it under Columns.'),
  },
];

function splitHeader({ rows, headerIndex }, country) {
  const { row, cells } = rows[headerIndex];
  const isPerson = holdsContact(cells, country);
  const start = isPerson
    ? rows.findIndex((line) => holdsContact(line.cells, country))
    : headerIndex;
  return {
    headerRow: row,
    headers: cells.map(
      (text, column) => (!isPerson && text) || t('Column {number}', { number: column + 1 }),
    ),
    above: rows.slice(0, start),
    rows: rows.slice(isPerson ? start : start + 1),
  };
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

/**
 * Reads a CSV or XLSX file as `{ people, skipped, problems, columns }`. A skipped row and a problem
 * have a `row` and a `message`, and a column is `{ header, example, field }`. `mapping` overrides the
 * fields that the headers suggest. A file that cannot be read at all is refused.
 */
export async function readStaffSheet(bytes, { fileName, country, mapping: chosen }) {
  checkSheetSize(bytes.byteLength);
  const table = await readTable(bytes, fileName);
  const { headerRow, headers, above, rows } = splitHeader(table, country);
  if (rows.length === 0) throw new Refusal(t('This file lists nobody below its header.'));
  if (rows.length > LIMITS.staffSheetRows) {
    throw new Refusal(
      t('A staff sheet can have at most {most, number} rows.', { most: LIMITS.staffSheetRows }),
    );
  }

  const mapping = chosen ?? recogniseColumns(headers, rows);
  const columns = headers.map((header, column) => ({
    header,
    example: rows.find(({ cells }) => cells[column])?.cells[column] ?? '',
    field: mapping[column] ?? null,
  }));
  const problems = NEEDED.filter(
    ({ fields }) => !fields.some((each) => mapping.includes(each)),
  ).map(({ problem }) => ({
    row: headerRow,
    message: say(problem),
  }));
  if (problems.length > 0) return { columns, people: [], skipped: [], problems };

  const read = readStaffRows(rows, { headers, mapping, country });
  return { columns, ...read, skipped: [...leftUnread(table.otherSheets, above), ...read.skipped] };
}
