import { isUtf8 } from 'node:buffer';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { findTable, HEADER_SEARCH_ROWS } from '@muster/domain/sheets/columns';
import { cleanCell } from '@muster/domain/sheets/rows';
import { LONGEST_CELL } from '@muster/domain/sheets/schemas';
import { t } from '@muster/domain/words';

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_UNPACKED_BYTES = 10 * LIMITS.sheetBytes;
const MOST_COLUMNS = 500;
// One more than a sheet may have, so that the caller can tell it has too many.
const MOST_ROWS_READ = HEADER_SEARCH_ROWS + LIMITS.sheetRows + 1;

// A ruled line counts as an empty row.
const HAS_WORDS = /[\p{L}\p{N}]/u;

const unreadable = (problem, cause) =>
  Object.assign(
    new Refusal(
      t('{problem} Save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”, and choose it again.', {
        problem,
      }),
    ),
    { cause },
  );

function addRow(rows, row, texts, extra) {
  const cells = texts.slice(0, MOST_COLUMNS).map((text) => cleanCell(text.slice(0, LONGEST_CELL)));
  if (cells.some((text) => HAS_WORDS.test(text))) rows.push({ row, cells, ...extra });
}

async function readCsv(bytes, layout, chosen) {
  const [{ default: Papa }, { getBOMEncoding, legacyHookDecode }] = await Promise.all([
    import('papaparse'),
    import('@exodus/bytes/encoding.js'),
  ]);
  const encoding = getBOMEncoding(bytes) || isUtf8(bytes) ? null : chosen;
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8').replace(/\r+\n?/g, '\n');

  function parse(delimiter, most) {
    const rows = [];
    let row = 0;
    Papa.parse(text, {
      delimiter,
      step({ data, errors }, parser) {
        row += 1;
        addRow(rows, row, data, { isBroken: errors.length > 0 });
        if (rows.length >= most) parser.abort();
      },
    });
    return { delimiter, rows };
  }

  // Papa's own guess at the separator is misled by a title above the header.
  const found = findTable(
    layout,
    SEPARATORS.map((each) => parse(each, HEADER_SEARCH_ROWS)),
  );
  if (!found) return null;
  const { rows } = parse(found.table.delimiter, MOST_ROWS_READ);
  const broken = rows.find(({ isBroken }) => isBroken);
  if (broken)
    throw new Refusal(
      t('Row {row} has a quotation mark that is not closed properly.', { row: broken.row }),
    );
  return { rows, headerIndex: found.headerIndex, otherSheets: [], encoding };
}

/** A workbook is a zip file, and a small one can unpack to more than the server can hold. */
async function checkUnpackedSize(bytes) {
  const { default: Zip } = await import('jszip');
  let total = 0;
  for (const entry of (await Zip.loadAsync(bytes)).file(/./)) {
    await new Promise((resolve, reject) => {
      const stream = entry.nodeStream().on('end', resolve).on('error', reject);
      stream.on('data', ({ length }) => {
        total += length;
        if (total <= MOST_UNPACKED_BYTES) return;
        stream.pause();
        reject(new Refusal(t('This workbook holds too much. Copy the list to a new one.')));
      });
    });
  }
}

async function openWorkbook(bytes) {
  const { default: Excel } = await import('exceljs');
  try {
    await checkUnpackedSize(bytes);
    // A drop-down on a whole column would be unfolded into a million cells.
    return await new Excel.Workbook().xlsx.load(bytes, { ignoreNodes: ['dataValidations'] });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(t('This workbook is damaged, or has a password.'), error);
  }
}

/** A value can be plain, styled text, a link, a formula with its result, or an error. */
function textOf(value) {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return value.richText?.map(textOf).join('') ?? textOf(value.text ?? value.result ?? value.error);
}

function readWorksheet(sheet) {
  const rows = [];
  const length = Math.min(sheet.columnCount, MOST_COLUMNS);
  sheet.eachRow(({ values }, row) => {
    if (rows.length >= MOST_ROWS_READ) return;
    const texts = Array.from({ length }, (_, column) => textOf(values[column + 1]));
    addRow(rows, row, texts);
  });
  return { name: sheet.name, rows };
}

async function readXlsx(bytes, layout) {
  const { worksheets } = await openWorkbook(bytes);
  const shown = worksheets.filter(({ state }) => !/hidden/i.test(state));
  const tables = shown.map(readWorksheet).filter(({ rows }) => rows.length > 0);
  const found = findTable(layout, tables);
  if (!found) return null;
  const otherSheets = tables.filter((table) => table !== found.table).map(({ name }) => name);
  return { rows: found.table.rows, headerIndex: found.headerIndex, otherSheets, encoding: null };
}

/**
 * A file's list: its `rows` as `{ row, cells }` without the empty ones, the `headerIndex` among them,
 * and the names of a workbook's `otherSheets`. It has the given `encoding` only if that was needed.
 */
export async function readTable(bytes, layout, { fileName, isPasted, encoding }) {
  if (!isPasted && !/\.(xlsx|csv|tsv|txt)$/i.test(fileName))
    throw unreadable(t('This kind of file cannot be read.'));
  const table = await (/\.xlsx$/i.test(fileName) ? readXlsx : readCsv)(bytes, layout, encoding);
  if (!table) throw new Refusal(t('This file is empty.'));
  return table;
}
