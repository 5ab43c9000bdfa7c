import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { fetchRow, fetchRows, fetchRowsById, serverTime } from '../platform/database.js';

// Devices sync departments by `updatedAt`, so a deleted one stays, marked `deleted`.

export const fetchDepartments = async (company, transaction) =>
  (await fetchRows(company.collection('departments'), transaction)).filter((row) => !row.deleted);

/** With its `path`, or null for no id. Refuses, beside `field`, if the department is gone. */
export async function fetchDepartment(company, id, { field, transaction }) {
  if (!id) return null;
  const department = await fetchRow(company.collection('departments').doc(id), transaction);
  if (!department || department.deleted)
    throw new Refusal(t('That department no longer exists.'), { field });
  const parent = await fetchDepartment(company, department.parentId, { field, transaction });
  return { ...department, path: parent ? `${parent.path} > ${department.name}` : department.name };
}

/** These departments and all above them, by id. Some ids may be null. */
export async function fetchWithAncestors(company, ids, transaction, known = new Map()) {
  const missing = [...new Set(ids)].filter((id) => id && !known.has(id));
  if (missing.length === 0) return known;
  const rows = await fetchRowsById(company.collection('departments'), missing, transaction);
  missing.forEach((id, index) => known.set(id, rows[index]));
  const parentIds = rows.map((row) => row?.parentId);
  return fetchWithAncestors(company, parentIds, transaction, known);
}

export function writeDepartment(writer, company, id, fields) {
  const ref = company.collection('departments').doc(id);
  writer.set(ref, { ...fields, companyId: company.id, updatedAt: serverTime() }, { merge: true });
}
