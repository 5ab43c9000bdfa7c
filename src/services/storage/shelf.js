import AsyncStorage from '@react-native-async-storage/async-storage';
import { logError } from '../../utils/log';
import { listFiles, removeFiles } from './files';

// The version of what is stored on a device. Changing a stored shape means a new one, and a migration.
const FORMAT = 'muster.1';
const MEMBERS = `${FORMAT}/member/`;

const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** JSON values under one prefix of AsyncStorage. */
const openShelf = (prefix) => ({
  read: async (key) => JSON.parse(await AsyncStorage.getItem(prefix + key)),

  write: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),

  remove: (key) => AsyncStorage.removeItem(prefix + key),

  /** Resolves to `[key, value]` pairs. */
  async readAll() {
    const pairs = await AsyncStorage.multiGet(await keysUnder(prefix));
    return pairs
      .filter(([, text]) => text !== null)
      .map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
  },
});

/** What belongs to the device, whoever is signed in. */
export const deviceShelf = openShelf(`${FORMAT}/device/`);

/** What belongs to one member, and leaves the device with them. */
export const memberShelf = (memberId, name) => openShelf(`${MEMBERS}${memberId}/${name}/`);

/** Removes every member's shelves and files, but those for which `keep(memberId, name)` is true. */
export async function wipeMemberShelves(keep = () => false) {
  const isUnwanted = (key) => !keep(...key.split('/'));
  // Every start wipes, and must not wait for the files. One that is cut short ends at the next start.
  listFiles()
    .then((files) => removeFiles(files.map(({ key }) => key).filter(isUnwanted)))
    .catch(logError);

  const keys = await keysUnder(MEMBERS);
  await AsyncStorage.multiRemove(keys.filter((key) => isUnwanted(key.slice(MEMBERS.length))));
}
