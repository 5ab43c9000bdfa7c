import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';

export const cameraPermission = {
  check: () => Camera.getCameraPermissionsAsync(),
  request: () => Camera.requestCameraPermissionsAsync(),
};

export const pickFiles = async () =>
  (await getDocumentAsync({ multiple: true, base64: false })).assets ?? [];
