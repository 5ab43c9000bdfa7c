import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { logWarning } from '../../utils/log';
import { fileForOtherApps, saveFile } from '../device/saveFile';

const GRANT_READ_PERMISSION = 1;

/** The share sheet of iOS holds the apps that open a file. Android's holds only those that send it on. */
export async function openFile(content) {
  if (Platform.OS !== 'android') return saveFile(content);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: fileForOtherApps(content).contentUri,
      type: content.mimeType,
      flags: GRANT_READ_PERMISSION,
    });
  } catch (error) {
    // No app opens this type.
    logWarning(error);
    await saveFile(content);
  }
}
