import { STAFF_LAYOUT } from '@muster/domain/admin/staffLayout';
import { readStaffRows } from '@muster/domain/admin/staffRows';
import { byRow } from '@muster/domain/sheets/rows';
import { readSheet } from '../../functions/sheets/readSheet.js';

/** A file's `{ people, skipped, problems, columns, encoding }`, with no company to hold them against. */
export async function readStaffSheet(bytes, options) {
  const sheet = await readSheet(bytes, STAFF_LAYOUT, options);
  const { people, skipped, problems } = readStaffRows(sheet, options.country);
  return {
    people,
    skipped: byRow([...sheet.skipped, ...skipped]),
    problems: byRow([...sheet.problems, ...problems]),
    columns: sheet.columns,
    encoding: sheet.encoding,
  };
}
