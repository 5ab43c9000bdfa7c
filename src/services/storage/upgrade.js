import AsyncStorage from '@react-native-async-storage/async-storage';
import { logError } from '../../utils/log';
import { DEVICE_FORMAT, DEVICE_MIGRATIONS } from './migrations';

const STORED_KEY = /^muster\.(\d+)\/((?:member\/([^/]+)\/)?([^/]+)\/(.*))$/;

export const KEY_PREFIX = `muster.${DEVICE_FORMAT}/`;

/** Muster's keys in AsyncStorage, of every format. `place` is a key without its format. */
export async function listEntries() {
  const matches = (await AsyncStorage.getAllKeys()).map((key) => STORED_KEY.exec(key));
  return matches.filter(Boolean).map(([storedKey, format, place, memberId, shelf, key]) => ({
    storedKey,
    format: Number(format),
    place,
    memberId,
    shelf,
    key,
  }));
}

// The old copy goes last, so a start that is cut short loses nothing.
async function moveUp({ storedKey, format, place, shelf, key }) {
  const value = DEVICE_MIGRATIONS.filter(
    (migration) => migration.shelf === shelf && migration.format > format,
  ).reduce(
    (older, { change }) => (older === null ? null : change(older, key)),
    JSON.parse(await AsyncStorage.getItem(storedKey)),
  );
  if (value !== null) await AsyncStorage.setItem(KEY_PREFIX + place, JSON.stringify(value));
  await AsyncStorage.removeItem(storedKey);
}

/**
 * Brings whatever an earlier release stored up to this format, but for its cache, which is dropped.
 * It runs at every start, since a tab with that release may have stored more meanwhile.
 */
export async function upgradeDevice() {
  const older = (await listEntries()).filter(({ format }) => format < DEVICE_FORMAT);
  if (older.length === 0) return;

  const isCache = ({ shelf }) => shelf === 'cache';
  await AsyncStorage.multiRemove(older.filter(isCache).map(({ storedKey }) => storedKey));
  for (const entry of older) if (!isCache(entry)) await moveUp(entry).catch(logError);
}
