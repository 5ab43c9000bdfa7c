import { companyPath } from '../services/backend/paths';
import { watchRecord } from '../services/backend/records';
import { liveQuery } from './liveQuery';

export const recordPath = ({ companyId, collection, id }) => companyPath(companyId, collection, id);

/** One document of any of the company's collections: `{ collection, id }`. */
export const recordQuery = liveQuery('record', watchRecord, {
  pendingIn: recordPath,
  // Nothing is there to hear yet, and a listener that races the write can be told last that it is missing.
  waitsFor: recordPath,
});

/** The record as some open list shows it. A list's name starts with that of its collection. */
export function selectListedRecord(state, collection, id) {
  for (const { endpointName, data } of Object.values(state.live.queries)) {
    const row =
      endpointName.startsWith(collection) && data?.rows.find((listed) => listed.id === id);
    if (row) return row;
  }
}
