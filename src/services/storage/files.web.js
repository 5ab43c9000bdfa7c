import { createStore, delMany, entries, get, set } from 'idb-keyval';

const store = createStore('muster.1', 'files');
const uris = new Map();

export const listFiles = async () =>
  (await entries(store)).map(([key, file]) => ({
    key,
    size: file.size,
    savedAt: file.lastModified,
  }));

export async function findFile(key) {
  const file = uris.has(key) ? null : await get(key, store);
  if (file && !uris.has(key)) uris.set(key, URL.createObjectURL(file));
  return uris.get(key) ?? null;
}

export const readBytes = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const readText = async (key) => (await get(key, store))?.text() ?? null;

export const dropTemporary = (uri) => URL.revokeObjectURL(uri);

export const writeFile = (key, content, type) =>
  set(key, new File([content], key, { type }), store);

export async function removeFiles(keys) {
  for (const key of keys) {
    URL.revokeObjectURL(uris.get(key));
    uris.delete(key);
  }
  if (keys.length > 0) await delMany(keys, store);
}

/** A browser has one place for all of them. */
export const leaveBackups = async () => {};
