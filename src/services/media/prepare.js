import { LIMITS } from '@muster/domain/limits';
import { formatBytes } from '@muster/domain/media/format';
import { describeMedia } from '@muster/domain/media/reference';
import { mayMove, movingTypeOf } from '@muster/domain/media/pictures';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { format } from 'date-fns/format';
import { logWarning } from '../../utils/log';
import { dropTemporary, readBytes } from '../storage/files';
import { loadMedia } from './load';
import { createMedia } from './local';
import { scalePhoto } from './scalePhoto';

// Each function keeps a new item on the device and resolves to its URL.
// A `source` is `{ uri, name, mimeType, size }`, of which a photo needs only `uri`.

const PHOTO = { longestSide: 2048, quality: 0.8 };
const THUMBNAIL = { longestSide: 520, quality: 0.7 };
const NAME_LENGTH = 150;

const scale = ({ uri, name }, targets) =>
  scalePhoto(uri, targets).catch((error) => {
    logWarning(error);
    throw error instanceof Refusal
      ? error
      : new Refusal(t('{name} cannot be read as a picture. Use a JPEG or PNG.', { name }));
  });

async function encodePhoto(source) {
  const original = mayMove(source.mimeType) && (await readBytes(source.uri));
  const mimeType = original && movingTypeOf(original);
  if (!mimeType) {
    const [photo, thumbnail] = await scale(source, [PHOTO, THUMBNAIL]);
    return { ...photo, mimeType: 'image/jpeg', thumbnail: thumbnail.bytes };
  }
  checkSize(source.name, original.length);
  const [{ bytes: thumbnail, ...size }] = await scale(source, [THUMBNAIL]);
  return { ...size, mimeType, isMoving: true, bytes: original, thumbnail };
}

export async function preparePhoto(scope, { uri, mimeType, name = t('That photo') }) {
  const photo = await encodePhoto({ uri, mimeType, name });
  dropTemporary(uri);
  const extension = photo.mimeType.replace('image/', '').replace('jpeg', 'jpg');
  const today = format(Date.now(), 'yyyy-MM-dd');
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
