import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands bytes to the person: the share sheet on a phone, a download in a browser. */
export async function saveFile({ name, mimeType, bytes }) {
  // The app that receives a file reads it after the sheet has closed, so it stays until the next one.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name.replace(/[\\/:*?"<>|%#]|^\./g, '_'));
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
