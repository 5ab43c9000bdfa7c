import { fitWithin } from '@muster/domain/media/fit';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { dropTemporary, readBytes } from '../storage/files';

/**
 * One JPEG, as `{ bytes, width, height }`, for each of `targets`. Decoding turns a photo upright, and
 * encoding it afresh leaves out its location and all other EXIF data.
 */
export async function scalePhoto(uri, targets) {
  const upright = await ImageManipulator.manipulate(uri).renderAsync();

  async function encode({ longestSide, quality }) {
    const size = fitWithin(upright, longestSide);
    const image = await ImageManipulator.manipulate(upright).resize(size).renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    image.release();

    const bytes = await readBytes(saved.uri);
    dropTemporary(saved.uri);
    return { bytes, ...size };
  }
  return Promise.all(targets.map(encode)).finally(() => upright.release());
}
