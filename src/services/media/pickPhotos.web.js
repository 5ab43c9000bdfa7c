import { getDocumentAsync } from 'expo-document-picker';

// Windows and Linux count no HEIC file among `image/*`, and expo-image-picker would refuse one there.
const TYPES = ['image/*', '.heic', '.heif'];

/** A browser lets a person pick one or any number. */
export const pickPhotos = async (most) =>
  (await getDocumentAsync({ type: TYPES, multiple: most > 1, base64: false })).assets ?? [];
