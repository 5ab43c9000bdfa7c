import { randomUUID } from 'node:crypto';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRows } from '../../functions/platform/database.js';

export const sellAs = async (member, action, input) =>
  (await callerFor(member))(`sales.${action}`, input);

export const rowsIn = (company, collection) => fetchRows(company.ref.collection(collection));

/** What `sales.addActivity` takes. */
export const entryFor = (collection, recordId, kind, fields) => ({
  activityId: randomUUID(),
  writeId: randomUUID(),
  collection,
  recordId,
  kind,
  at: Date.now(),
  text: '',
  ...fields,
});
