import { pick } from '@muster/domain/edits';
import { writeIdIn } from '@muster/domain/format';
import { hasStep } from '@muster/domain/history';
import isEqual from 'fast-deep-equal';

const holds = (row, fields) => isEqual(row, { ...row, ...pick(fields, Object.keys(row)) });

export const isStoredIn = (row, { id, amends, fields }) =>
  (amends !== undefined && amends === row.id && holds(row, fields)) ||
  writeIdIn(row.writeId) === id ||
  row.clientId === id ||
  row.writeIds?.includes(id) ||
  hasStep(row, id);

/** Whether the server holds a row as it is shown. */
export const isStored = ({ outbox }) => !outbox || outbox.status === 'sent';

export function splitPath(path) {
  const cut = path.lastIndexOf('/');
  return { collection: path.slice(0, cut), id: path.slice(cut + 1) };
}

function applyItem(row, item) {
  const { id, status, reason, progress } = item;
  const times = (item.serverTimes ?? []).map((name) => [name, item.queuedAt]);
  return {
    ...row,
    ...item.fields,
    ...Object.fromEntries(times),
    // A later item must not hide that an earlier one has failed.
    outbox: row.outbox?.status === 'failed' ? row.outbox : { id, status, reason, progress },
  };
}

/**
 * Lays outbox items over the server's rows. A row that is not stored as shown has
 * `outbox: { id, status, reason, progress }`. New rows go first, or last if `oldestFirst`.
 */
export function withPendingRows(rows, items, { belongs, oldestFirst }) {
  if (items.length === 0) return rows;

  const stored = new Map(rows.map((row) => [row.id, row]));
  const added = new Map();
  for (const item of items) {
    const { id } = splitPath(item.path);
    const home = stored.has(id) ? stored : added;
    const row = home.get(id);
    if ((row && isStoredIn(row, item)) || (item.amends && home === added)) continue;
    if (row || belongs(item)) home.set(id, applyItem(row ?? { id }, item));
  }

  const fresh = [...added.values()];
  return oldestFirst ? [...stored.values(), ...fresh] : [...fresh.reverse(), ...stored.values()];
}
