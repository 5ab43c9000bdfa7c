import { LIMITS } from '@muster/domain/limits';
import { formatBytes } from '@muster/domain/media/format';
import { withoutMetadata } from '@muster/domain/media/metadata';
import { describeMedia } from '@muster/domain/media/reference';
import { mayMove, movingTypeOf } from '@muster/domain/media/pictures';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { lightFormat } from 'date-fns/lightFormat';
import { logWarning } from '../../utils/log';
import { dropTemporary, readBytes } from '../storage/files';
import { loadMedia } from './load';
import { createMedia } from './local';
import { scalePhoto } from './scalePhoto';

// Each function keeps a new item on the device and resolves to its URL.
// A `source` is `{ uri, name, mimeType, size }`, of which a photo needs only `uri`.

const PHOTO = { longestSide: 2048, quality: 0.8 };
const IN_FULL = { longestSide: 16_384, quality: 0.95 };
const THUMBNAIL = { longestSide: 520, quality: 0.7 };
const NAME_LENGTH = 150;

const scale = ({ uri, name }, targets) =>
  scalePhoto(uri, targets).catch((error) => {
    logWarning(error);
    throw error instanceof Refusal
      ? error
      : new Refusal(t('{name} cannot be read as a picture. Use a JPEG or PNG.', { name }));
  });

async function scaledTo(target, source) {
  const { copies } = await scale(source, [target, THUMBNAIL]);
  return { ...copies[0], mimeType: 'image/jpeg', thumbnail: copies[1].bytes };
}

async function withOwnBytes(picture, source) {
  checkSize(source.name, picture.bytes.length);
  const { size, copies } = await scale(source, [THUMBNAIL]);
  return { ...size, ...picture, thumbnail: copies[0].bytes };
}

async function encodePhoto(source, isOriginal) {
  const bytes = (isOriginal || mayMove(source.mimeType)) && (await readBytes(source.uri));
  const mimeType = bytes && movingTypeOf(bytes);
  if (mimeType) return withOwnBytes({ mimeType, isMoving: true, bytes }, source);
  if (!isOriginal) return scaledTo(PHOTO, source);

  const bare = withoutMetadata(bytes);
  return bare ? withOwnBytes(bare, source) : scaledTo(IN_FULL, source);
}

/** One that `isOriginal` keeps its size and, as a JPEG or PNG, every pixel. Neither keeps its location. */
export async function preparePhoto(
  scope,
  { uri, mimeType, name = t('That photo') },
  { isOriginal } = {},
) {
  const photo = await encodePhoto({ uri, mimeType, name }, isOriginal);
  checkSize(name, photo.bytes.length);
  dropTemporary(uri);
  const extension = photo.mimeType.replace('image/', '').replace('jpeg', 'jpg');
  const today = lightFormat(Date.now(), 'yyyy-MM-dd');
  return createMedia(scope, {
    kind: 'image',
    name: `${t('Photo')} ${today}.${extension}`,
    ...photo,
  });
}

function checkSize(name, size) {
  if (size === 0) throw new Refusal(t('{name} is empty.', { name }));
  if (size > LIMITS.fileBytes)
    throw new Refusal(
      t('A file can be {most}, and {name} is {size}.', {
        most: formatBytes(LIMITS.fileBytes),
        name,
        size: formatBytes(size),
      }),
    );
}

export async function prepareFile(scope, { uri, name, mimeType, size }) {
  // Before reading, to refuse at once, and after it, since not every picker knows the size.
  checkSize(name, size);
  const bytes = await readBytes(uri);
  dropTemporary(uri);
  checkSize(name, bytes.length);

  return createMedia(scope, {
    kind: 'file',
    mimeType: mimeType || 'application/octet-stream',
    name: Array.from(name).slice(-NAME_LENGTH).join(''),
    bytes,
  });
}

// Windows and Linux give a HEIC file no type.
const isPicture = ({ mimeType, name }) =>
  /^image\/(jpeg|png|webp|gif|avif)$/.test(mimeType) || /\.hei[cf]$/i.test(name);

/** For what is pasted or dropped, where nobody said which of the two it is. */
export const preparePhotoOrFile = (scope, source) =>
  (isPicture(source) ? preparePhoto : prepareFile)(scope, source);

/** An item belongs to one document, so another document needs a copy. */
export async function copyMedia(scope, url) {
  const { id, ...facts } = describeMedia(url);
  const read = (isThumbnail) => loadMedia({ ...scope, url, isThumbnail }).then(readBytes);
  const [bytes, thumbnail] = await Promise.all([read(false), facts.kind === 'image' && read(true)]);
  return createMedia(scope, { ...facts, bytes, thumbnail });
}
