import { textOrder } from '@muster/domain/text';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

// CSV has no way to mark a cell as text, so one that could run as a formula gets an apostrophe.
const FORMULA_START = /^[=+\-@\t\r\n]/;
// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// A name may hold what a person typed.
const NOT_IN_FILE_NAMES = /[\\/:*?"<>|]|^\./g;
const LONGEST_NAME = 80;
const COLUMN_WIDTH = { least: 10, most: 50 };

async function csvBytes(columns, rows) {
  const { default: Papa } = await import('papaparse');
  const text = Papa.unparse([columns, ...rows], { escapeFormulae: FORMULA_START });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}

function widthOf(table, column) {
  const longest = table.reduce((most, row) => Math.max(most, String(row[column] ?? '').length), 0);
  return Math.min(Math.max(longest + 2, COLUMN_WIDTH.least), COLUMN_WIDTH.most);
}

/** A workbook is a zip file, whose entries would carry the time of writing. */
async function withEntriesDated(bytes, date) {
  const { default: Zip } = await import('jszip');
  const zip = await Zip.loadAsync(bytes);
  zip.forEach((path, entry) => Object.assign(entry, { date }));
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

/** Written a row at a time, since a whole workbook in memory takes over 1 kB for each cell. */
async function xlsxBytes(columns, rows, date) {
  const { default: Excel } = await import('exceljs');
  const stream = new PassThrough();
  const workbook = new Excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  if (date) Object.assign(workbook, { created: date, modified: date });
  const sheet = workbook.addWorksheet('Sheet1', { views: [{ state: 'frozen', ySplit: 1 }] });
  const table = [columns, ...rows];
  sheet.columns = columns.map((_, column) => ({ width: widthOf(table, column) }));
  sheet.addRow(columns).font = { bold: true };
  for (const row of rows) sheet.addRow(row).commit();

  const [bytes] = await Promise.all([buffer(stream), workbook.commit()]);
  return date ? withEntriesDated(bytes, date) : bytes;
}

const FORMATS = {
  csv: { mimeType: 'text/csv', bytesOf: csvBytes },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    bytesOf: xlsxBytes,
  },
};

/**
 * An export, as the app's `download` takes it. `name` has no extension, and `format` is 'csv' or
 * 'xlsx'. A cell is a number, null or text, and text is never a formula. With `madeAt`, the same table
 * always gives the same bytes.
 */
export async function tableFile({ name, format, columns, rows, madeAt }) {
  const { mimeType, bytesOf } = FORMATS[format];
  const bytes = await bytesOf(columns, rows, madeAt && new Date(madeAt));
  return {
    name: `${name.replace(NOT_IN_FILE_NAMES, ' ').slice(-LONGEST_NAME)}.${format}`,
    mimeType,
    base64: bytes.toString('base64'),
  };
}

/** Rows that start with a name, in its order. */
export function byName(rows) {
  const compare = textOrder();
  return rows.sort(([a], [b]) => compare(a, b));
}
