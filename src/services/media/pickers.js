import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

export const cameraPermission = {
  check: () => Camera.getCameraPermissionsAsync(),
  request: () => Camera.requestCameraPermissionsAsync(),
};

/** The system's picker needs no permission. A browser's ignores `most`. */
export async function pickPhotos(most) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? undefined }));
}

export const pickFiles = async () =>
  (await getDocumentAsync({ multiple: true, base64: false })).assets ?? [];
