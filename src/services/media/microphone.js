import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { File } from 'expo-file-system';

export const microphonePermission = {
  check: () => getRecordingPermissionsAsync(),
  request: () => requestRecordingPermissionsAsync(),
};

/** Takes a finished recording, as `{ bytes, mimeType }` in a format that every platform plays. */
export async function takeRecording(uri) {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, mimeType: 'audio/mp4' };
}

export const dropRecording = (uri) => new File(uri).delete();
