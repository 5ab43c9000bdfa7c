import { checkSheetSize, recogniseColumns } from '@muster/domain/admin/staffColumns';
import { readStaffRows } from '@muster/domain/admin/staffRows';
import { parseEmail, parsePhone } from '@muster/domain/auth/contact';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { formatCount } from '@muster/domain/text';
import { readTable } from './readTable.js';

const NEEDED = [
  { fields: ['name', 'firstName', 'lastName'], what: 'names' },
  { fields: ['email', 'phone'], what: 'emails or phone numbers' },
];

function splitHeader(table, country) {
  const [{ cells }] = table;
  const isPerson = cells.some((text) => parseEmail(text) || parsePhone(text, country));
  return {
    headers: cells.map((text, column) => (!isPerson && text) || `Column ${column + 1}`),
    rows: isPerson ? table : table.slice(1),
  };
}

/**
 * Reads a CSV or XLSX file as `{ people, problems, columns }`. A problem is `{ row, message }`, and a
 * column `{ header, example, field }`. `mapping` overrides the fields that the headers suggest.
 * A file that cannot be read at all is refused.
 */
export async function readStaffSheet(bytes, { fileName, country, mapping: chosen }) {
  checkSheetSize(bytes.byteLength);
  const table = await readTable(bytes, fileName);
  const { headers, rows } = splitHeader(table, country);
  if (rows.length === 0) throw new Refusal('This file lists nobody below its header.');
  if (rows.length > LIMITS.staffSheetRows) {
    throw new Refusal(`A staff sheet can have at most ${formatCount(LIMITS.staffSheetRows)} rows.`);
  }

  const mapping = chosen ?? recogniseColumns(headers, rows);
  const columns = headers.map((header, column) => ({
    header,
    example: rows.find(({ cells }) => cells[column])?.cells[column] ?? '',
    field: mapping[column] ?? null,
  }));
  const problems = NEEDED.filter(
    ({ fields }) => !fields.some((each) => mapping.includes(each)),
  ).map(({ what }) => ({
    row: table[0].row,
    message: `No column of ${what} was recognised. Choose it under Columns.`,
  }));
  if (problems.length > 0) return { columns, people: [], problems };
  return { columns, ...readStaffRows(rows, { headers, mapping, country }) };
}
