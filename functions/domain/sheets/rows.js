// A row is `{ row, cells, cell }`: its number in the file, its texts, and a function that gives the text
// in a field's column. A problem is `{ row, message }`, with the `field` that is at fault if one is.
import { Refusal } from '../refusal.js';

const MEANS_EMPTY = /^([-–—?]+|#?n\/a|#[\w/]+[!?]|none|null)$/i;
const TOTAL_LINE = /^((grand |sub)?totals?|summe|gesamt)\b|^[合总]计/i;
const NAME_OR_CONTACT = /^(?!\d).*\p{L}|@|^(\D*\d){7}/u;

/** A cell's text, without what spreadsheets add to keep it from being read as a number or formula. */
export const cleanCell = (text) =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '');

// Null is a real surname.
export const withoutPlaceholder = (field, text) =>
  field === 'lastName' && text === 'Null' ? text : text.replace(MEANS_EMPTY, '');

/** A department can be called "Total Rewards", so a row that says more in its `fields` is no total. */
export function isTotal({ cells, cell }, fields) {
  const label = cells.find(Boolean) ?? '';
  const saysMore = (text) => text !== label && NAME_OR_CONTACT.test(text);
  return TOTAL_LINE.test(label) && !fields.map(cell).some(saysMore);
}

/** Lays any refusal of `read` at the door of one field's cell. */
export function inField(field, read) {
  try {
    return read();
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(error.message, { field }) : error;
  }
}

/** `{ records, problems }`: what `read` makes of each row, with its `row`, or why it refuses to. */
export function readRows(rows, read) {
  const [records, problems] = [[], []];
  for (const line of rows) {
    try {
      records.push({ row: line.row, ...read(line) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push({ row: line.row, field: error.field, message: error.message });
    }
  }
  return { records, problems };
}

export function withoutRowsOf(problems, rows) {
  const leftOut = new Set(problems.map(({ row }) => row));
  return rows.filter(({ row }) => !leftOut.has(row));
}

export const byRow = (lines) => lines.sort((a, b) => a.row - b.row);
