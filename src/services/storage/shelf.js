import AsyncStorage from '@react-native-async-storage/async-storage';
import { logError } from '../../utils/log';
import { listFiles, removeFiles } from './files';
import { KEY_PREFIX, listEntries, upgradeDevice } from './upgrade';

let upgrading = null;

// Here and not at the app's start, because a track also goes on with no screen.
const upgraded =
  (work) =>
  async (...args) => {
    await (upgrading ??= upgradeDevice());
    return work(...args);
  };

/** JSON values under one prefix of AsyncStorage. */
const openShelf = (prefix) => ({
  read: upgraded(async (key) => JSON.parse(await AsyncStorage.getItem(prefix + key))),

  write: upgraded((key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value))),

  remove: upgraded((key) => AsyncStorage.removeItem(prefix + key)),

  /** Resolves to `[key, value]` pairs. */
  readAll: upgraded(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await AsyncStorage.multiGet(keys))
      .filter(([, text]) => text !== null)
      .map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
  }),
});

/** What belongs to the device, whoever is signed in. */
export const deviceShelf = openShelf(`${KEY_PREFIX}device/`);

/** What belongs to one member, and leaves the device with them. */
export const memberShelf = (memberId, name) =>
  openShelf(`${KEY_PREFIX}member/${memberId}/${name}/`);

/** Removes every member's shelves and files, but those for which `keep(memberId, name)` is true. */
export async function wipeMemberShelves(keep = () => false) {
  const isUnwanted = (key) => !keep(...key.split('/'));
  // Every start wipes, and must not wait for the files. One that is cut short ends at the next start.
  listFiles()
    .then((files) => removeFiles(files.map(({ key }) => key).filter(isUnwanted)))
    .catch(logError);

  const unwanted = (await listEntries()).filter(
    ({ memberId, shelf }) => memberId && !keep(memberId, shelf),
  );
  await AsyncStorage.multiRemove(unwanted.map(({ storedKey }) => storedKey));
}
