// Stands in for every module through which the app reaches its device.
import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { workerData } from 'node:worker_threads';
import { asker } from '../support/messages.js';

const { settings, storagePort } = workerData;
const askStorage = asker(storagePort);
const changes = new EventEmitter();
let { isOnline } = workerData;
let storageCalls = 0;

const storageCall =
  (name) =>
  (...args) => {
    storageCalls += 1;
    return askStorage(name, ...args).finally(() => (storageCalls -= 1));
  };

const STORAGE_CALLS = ['getItem', 'setItem', 'removeItem', 'getAllKeys', 'multiGet', 'multiRemove'];

export default Object.fromEntries(STORAGE_CALLS.map((name) => [name, storageCall(name)]));

function watch(name, onChange) {
  changes.on(name, onChange);
  return () => changes.off(name, onChange);
}

export function watchNetwork(onChange) {
  onChange(isOnline);
  return watch('network', onChange);
}

export function setOnline(value) {
  isOnline = value;
  changes.emit('network', isOnline);
}

export const watchForeground = (onChange) => watch('foreground', onChange);

/** Resolves once the app has read what it wants from storage, which is faster than any person. */
export async function bringToFront() {
  changes.emit('foreground', true);
  do await nextTurn();
  while (storageCalls > 0);
}

export const fetchSettings = async () => settings;

export const randomUUID = () => crypto.randomUUID();

export const getRandomValues = (bytes) => crypto.getRandomValues(bytes);

export const setPushOwner = () => {};

// Files are kept as text in the same storage, so they too survive a restart and run out of room.
const FILES = 'file:';

export const listFiles = async () =>
  (await askStorage('getAllKeys'))
    .filter((key) => key.startsWith(FILES))
    .map((key) => ({ key: key.slice(FILES.length), size: 0, savedAt: 0 }));

export const findFile = async (key) =>
  (await askStorage('getItem', FILES + key)) === null ? null : FILES + key;

export const readBytes = async (uri) =>
  new Uint8Array(Buffer.from(await askStorage('getItem', uri), 'base64'));

export async function readText(key) {
  const saved = await askStorage('getItem', FILES + key);
  return saved && Buffer.from(saved, 'base64').toString();
}

export const writeFile = (key, bytes) =>
  askStorage('setItem', FILES + key, Buffer.from(bytes).toString('base64'));

export const removeFiles = (keys) =>
  askStorage(
    'multiRemove',
    keys.map((key) => FILES + key),
  );

export const leaveBackups = async () => {};
