import { Refusal } from '@muster/domain/refusal';
import { idField } from '@muster/domain/schema';
import { toRow } from '@muster/domain/storedTimes';
import { msg, t } from '@muster/domain/words';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import Joi from 'joi';
import { declared } from '../platform/areas.js';
import { action } from '../platform/callable.js';
import { database } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';
import { auditNow } from '../directory/audit.js';

// A page ends one read past its length at most, far below the 32 MB that a call can answer with.
const PAGE_LENGTH = 1_000_000;
const ROWS_PER_READ = 250;

/**
 * The areas' tables, by collection. They hold only what the rules let an admin read, and list their
 * `fields`, so that no new one leaves by accident. One with a `parent` lies under each document of that.
 * `fetchDerived(company, rows)` gives each row the fields that are worked out, not read. It has less
 * to read if the rows come in the order of the id that they are `groupedBy`.
 */
const loadTables = async () => Object.assign({}, ...(await declared('tables')));

/** `after` holds the ids on the path of the last row given, so a cursor cannot leave its table. */
const schema = Joi.object({
  cursor: Joi.object({
    table: idField.required(),
    after: Joi.object({ id: idField.required(), parentId: idField.required(), groupId: idField }),
  }).allow(null),
});

function queryFrom(company, { table, after }, { parent, groupedBy }) {
  const id = FieldPath.documentId();
  if (table === 'companies') return company.parent.where(id, '==', company.id);

  if (groupedBy) {
    const rows = company.collection(table).orderBy(groupedBy).orderBy(id);
    return after ? rows.startAfter(after.groupId ?? '', after.id) : rows;
  }
  if (!parent) {
    const rows = company.collection(table).orderBy(id);
    return after ? rows.startAfter(after.id) : rows;
  }
  // A collection group spans all companies. These bounds lie on either side of every id of this one's.
  const under = (path) => company.collection(parent).doc(path);
  return database()
    .collectionGroup(table)
    .orderBy(id)
    .startAfter(under(after ? `${after.parentId}/${table}/${after.id}` : '!'))
    .endBefore(under('~'));
}

const withIsoTime = (value) => (value instanceof Timestamp ? value.toDate().toISOString() : value);

function cellOf(stored) {
  const value = withIsoTime(stored) ?? '';
  return typeof value === 'object' ? JSON.stringify(value, (_, part) => withIsoTime(part)) : value;
}

/** Resolves to `{ rows, after }`, with no `after` at the table's end. */
async function fetchPage(company, { table, after: start }, layout) {
  const { fields, parent, groupedBy, fetchDerived, rowsPerRead = ROWS_PER_READ } = layout;
  const rows = [];
  let after = start;

  for (let length = 0; length < PAGE_LENGTH;) {
    const query = queryFrom(company, { table, after }, layout);
    const { docs } = await query
      .select(...fields)
      .limit(rowsPerRead)
      .get();
    const derived = docs.length > 0 ? await fetchDerived?.(company, docs.map(toRow)) : [];
    const read = docs.map((doc, index) => [
      doc.id,
      ...(parent ? [doc.ref.parent.parent.id] : []),
      ...fields.map((field) => cellOf(derived?.[index][field] ?? doc.get(field))),
    ]);
    rows.push(...read);
    if (docs.length < rowsPerRead) return { rows };

    const last = docs.at(-1);
    after = { id: last.id, parentId: last.ref.parent.parent.id };
    if (groupedBy) after.groupId = last.get(groupedBy);
    length += JSON.stringify(read).length;
  }
  return { rows, after };
}

/** One page of one table, as `{ file, next, progress }`. Call again with `next` until it is null. */
export const exportRecords = action(
  { who: 'admin', schema },
  async ({ input, caller, company }) => {
    if (!input.cursor) await auditNow(company, caller, msg('Exported the company’s records'));

    const tables = await loadTables();
    const names = Object.keys(tables);
    const cursor = input.cursor ?? { table: names[0] };
    const { table } = cursor;
    if (!names.includes(table))
      throw new Refusal(t('There is no such table.'), { code: 'invalid-argument' });

    const { file: name = table, parent, fields } = tables[table];
    const { rows, after } = await fetchPage(company, cursor, tables[table]);
    const columns = ['id', ...(parent ? ['parentId'] : []), ...fields];
    const done = names.indexOf(table) + (after ? 0 : 1);

    return {
      file: await tableFile({ name, format: 'csv', columns, rows }),
      next: done < names.length ? { table: names[done], ...(after && { after }) } : null,
      progress: done / names.length,
    };
  },
);
