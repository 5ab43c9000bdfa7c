import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { dropTemporary, readBytes } from '../storage/files';

export const microphonePermission = {
  check: () => getRecordingPermissionsAsync(),
  request: () => requestRecordingPermissionsAsync(),
};

/** Takes a finished recording, as `{ bytes, mimeType }` in a format that every platform plays. */
export async function takeRecording(uri) {
  const bytes = await readBytes(uri);
  dropTemporary(uri);
  return { bytes, mimeType: 'audio/mp4' };
}
