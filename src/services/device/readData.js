import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** For the import of a language's catalogue or emoji, which a phone's build keeps as an asset. */
export async function readData({ default: asset }) {
  const [{ localUri }] = await Asset.loadAsync(asset);
  return JSON.parse(await new File(localUri).text());
}
