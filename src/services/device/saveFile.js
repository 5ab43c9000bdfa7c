import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const MOST_NAME_BYTES = 255;

function nameOnDisk(name) {
  const characters = Array.from(name.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_'));
  while (new TextEncoder().encode(characters.join('')).length > MOST_NAME_BYTES) characters.shift();
  return characters.join('').replace(/^\./, '_');
}

/** Another app reads the file after Muster has moved on, so it stays until the next one. */
export function fileForOtherApps({ name, bytes }) {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  // Given as a name, its brackets would stay bare in the URI, which Android refuses.
  const file = new File(`${folder.uri}/${encodeURIComponent(nameOnDisk(name))}`);
  file.write(bytes);
  return file;
}

/** Hands bytes to the person: the share sheet on a phone, a download in a browser. */
export async function saveFile({ name, mimeType, bytes }) {
  await shareAsync(fileForOtherApps({ name, bytes }).uri, { mimeType, dialogTitle: name });
}
