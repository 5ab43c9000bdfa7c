import { Directory, File, Paths } from 'expo-file-system';

// What is too large for AsyncStorage. A key is `<member id>/<shelf>/<name>`.

const rootIn = (folder) => new Directory(folder, 'muster.1');

// iOS backs the document folder up to iCloud, so it gets no downloads.
function fileAt(key) {
  const parts = key.split('/');
  return new File(rootIn(parts[1] === 'cache' ? Paths.cache : Paths.document), ...parts);
}

const listFolder = (folder, prefix) =>
  folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listFolder(entry, `${prefix}${entry.name}/`)
        : { key: prefix + entry.name, size: entry.size, savedAt: entry.lastModified },
    );

export const listFiles = async () =>
  [Paths.document, Paths.cache]
    .map(rootIn)
    .flatMap((root) => (root.exists ? listFolder(root, '') : []));

/** Resolves to a URI that images and players can load, or to null if there is no such file. */
export async function findFile(key) {
  const file = fileAt(key);
  return file.exists ? file.uri : null;
}

export const readBytes = (uri) => new File(uri).bytes();

/** Resolves to null if there is no such file. */
export async function readText(key) {
  const file = fileAt(key);
  return file.exists ? file.text() : null;
}

/** Drops the copy that a picker, the camera or the recorder left in the app's cache. */
export function dropTemporary(uri) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

/** `content` is bytes or a text. */
export async function writeFile(key, content) {
  // Written aside, so that half a file is never taken for a whole one.
  const unfinished = fileAt(`${key}.part`);
  unfinished.create({ intermediates: true, overwrite: true });
  unfinished.write(content);
  unfinished.moveSync(fileAt(key), { overwrite: true });
}

export async function removeFiles(keys) {
  for (const file of keys.map(fileAt)) if (file.exists) file.delete();
}

/** Moves the files that `listThem()` resolves to onto their member's 'cache' shelf. */
export async function leaveBackups(listThem) {
  for (const { key } of await listThem()) {
    const [memberId, shelf, name] = key.split('/');
    if (shelf === 'cache') continue;
    const target = fileAt(`${memberId}/cache/${name}`);
    target.create({ intermediates: true, overwrite: true });
    fileAt(key).moveSync(target, { overwrite: true });
  }
}
