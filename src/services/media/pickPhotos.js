import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's picker needs no permission. */
export async function pickPhotos(most) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    // With any other, Android makes a still of a GIF.
    quality: 1,
  });
  return (assets ?? []).map(({ uri, mimeType, fileName }) => ({
    uri,
    mimeType,
    name: fileName ?? undefined,
  }));
}
