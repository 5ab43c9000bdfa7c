import { fitWithin } from '@muster/domain/media/fit';
import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { dropTemporary, readBytes } from '../storage/files';
import { onWhiteGround } from './whiteGround';

const decode = (uri) => ImageManipulator.manipulate(uri).renderAsync();

async function encode(source, size, options) {
  const image = await ImageManipulator.manipulate(source).resize(size).renderAsync();
  const saved = await image.saveAsync(options);
  image.release();

  const bytes = await readBytes(saved.uri);
  dropTemporary(saved.uri);
  return bytes;
}

/** As a JPEG, what is transparent turns white on iOS and black on Android. The smallest size is probed. */
async function withoutTransparency(image, sizes) {
  const whiten = async (size) =>
    onWhiteGround(await encode(image, size, { format: SaveFormat.PNG }));
  const png = (await whiten(sizes.at(-1))) && (await whiten(sizes[0]));
  if (!png) return image;
  image.release();
  return decode(`data:image/png;base64,${fromByteArray(png)}`);
}

/**
 * Resolves to a photo's own `size` and its `copies`: a JPEG, as `{ bytes, width, height }`, for each of
 * `targets`, the largest first. Decoding turns it upright, and encoding it afresh leaves out all EXIF data.
 */
export async function scalePhoto(uri, targets) {
  const upright = await decode(uri);
  const size = { width: upright.width, height: upright.height };
  const sizes = targets.map(({ longestSide }) => fitWithin(size, longestSide));
  const mayTurnBlack = Platform.OS === 'android' && !/\.jpe?g$/i.test(uri);
  const photo = mayTurnBlack ? await withoutTransparency(upright, sizes) : upright;

  const scale = async ({ quality }, index) => ({
    bytes: await encode(photo, sizes[index], { format: SaveFormat.JPEG, compress: quality }),
    ...sizes[index],
  });
  return { size, copies: await Promise.all(targets.map(scale)).finally(() => photo.release()) };
}
