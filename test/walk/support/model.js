// What must be true, worked out without any of the app's code. A record has the `stored` values of its
// fields, and all the `versions` that were ever stored. A device has a `queue` of writes, those that
// have `failed`, and `drafts`. A write and a draft are both `{ changes, seen }`.

export const newRecord = (kind, owner, index) => ({
  kind,
  owner,
  index,
  token: `${kind.name}-${owner}${index}-`,
  stored: null,
  versions: [],
});

export const newDevice = (fields) => ({
  isOnline: true,
  queue: [],
  failed: [],
  drafts: new Map(),
  ...fields,
});

/** A field that the write would change, and that is no longer as its author saw it. */
export const findClash = (current, { seen }) =>
  Object.keys(seen).find((name) => current[name] !== seen[name]);

/** Returns false for a write that is refused. Its author is then told, so that field stops it no more. */
export function store(write) {
  const { record, changes, seen } = write;
  const clash = findClash(record.stored, write);
  if (clash) return !delete seen[clash];

  record.stored = { ...record.stored, ...changes };
  record.versions.push(record.stored);
  return true;
}

export function flush(device) {
  device.failed.push(...device.queue.splice(0).filter((write) => !store(write)));
}

export const queuedFor = (device, record) =>
  device.queue.filter((write) => write.record === record);

export const mayKnow = (device, record) =>
  record.stored !== null || queuedFor(device, record).length > 0;

/** Offline, a device need only have what has not left it yet. */
export const mustKnow = (device, record) => device.isOnline || record.stored === null;

/** What each field may show: the device's own change, else what is stored or, offline, once was. */
export function allowedValues(device, record) {
  const own = Object.assign({}, ...queuedFor(device, record).map(({ changes }) => changes));
  const versions = device.isOnline ? [record.stored] : record.versions;
  return Object.fromEntries(
    Object.keys(record.kind.fields).map((name) => [
      name,
      name in own ? [own[name]] : versions.map((version) => version[name]),
    ]),
  );
}
