import { describeMedia, mediaUrlOf } from '@muster/domain/media/reference';
import { logWarning } from '../../utils/log';
import { newClientId } from '../outbox/items';
import { isCachedList } from '../storage/cache';
import { findFile, leaveBackups, listFiles, removeFiles, writeFile } from '../storage/files';
import { refuseAsFull } from '../storage/memberStorage';
import { memberShelf } from '../storage/shelf';

// A `part` is `{ memberId, url, isThumbnail }`. What the member made lies on their 'media' shelf,
// and what they downloaded on their 'cache' shelf.

const BUDGET_BYTES = 300_000_000;
const TRIM_EVERY_BYTES = BUDGET_BYTES / 10;

// iOS plays a file by its extension. No other type is kept, since a browser would run an SVG or a page.
const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['audio/mp4', 'm4a'],
  ['audio/wav', 'wav'],
]);

let bytesUntilTrim = 0;

function keyOf({ memberId, url, isThumbnail }, shelf) {
  const { id, size, mimeType } = describeMedia(url);
  const extension = EXTENSIONS.get(mimeType) ?? 'bin';
  return `${memberId}/${shelf}/${id}.${isThumbnail ? 'small' : size}.${extension}`;
}

const mediaIdIn = (key) => key.split('/').at(-1).split('.')[0];

/** The files that no draft or unsent item names, and that can therefore be downloaded again. */
async function listSpareFiles(memberId) {
  const files = (await listFiles()).filter(({ key }) => !isCachedList(key));
  // In this order, since an item passes from a draft to the outbox.
  const drafts = await memberShelf(memberId, 'drafts').readAll();
  const unsent = JSON.stringify([drafts, await memberShelf(memberId, 'outbox').readAll()]);
  return files.filter(({ key }) => !unsent.includes(mediaIdIn(key)));
}

/** Past the budget, drops the oldest. */
async function trim(memberId) {
  let total = 0;
  const excess = (await listSpareFiles(memberId))
    .sort((a, b) => b.savedAt - a.savedAt)
    .filter(({ size }) => (total += size) > BUDGET_BYTES);
  await removeFiles(excess.map(({ key }) => key));
}

/** What a member has sent is the company's, and has no place in their phone's backup. */
export const shelveSentMedia = (memberId) => leaveBackups(() => listSpareFiles(memberId));

export async function keepLocally(part, shelf, bytes) {
  const { mimeType } = describeMedia(part.url);
  const safeType = EXTENSIONS.has(mimeType) ? mimeType : 'application/octet-stream';
  await writeFile(keyOf(part, shelf), bytes, safeType).catch(refuseAsFull);

  bytesUntilTrim -= bytes.length;
  if (bytesUntilTrim > 0) return;
  bytesUntilTrim = TRIM_EVERY_BYTES;
  trim(part.memberId).catch(logWarning);
}

export const findLocally = async (part) =>
  (await findFile(keyOf(part, 'cache'))) ?? findFile(keyOf(part, 'media'));

/** Keeps a new item on this device, and resolves to its URL. An outbox item uploads it. */
export async function createMedia({ memberId }, { bytes, thumbnail, ...facts }) {
  const url = mediaUrlOf(newClientId(), { ...facts, size: bytes.length });
  await Promise.all([
    keepLocally({ memberId, url }, 'media', bytes),
    thumbnail && keepLocally({ memberId, url, isThumbnail: true }, 'media', thumbnail),
  ]);
  return url;
}

export async function forgetMedia(...ids) {
  const keys = (await listFiles()).map(({ key }) => key);
  await removeFiles(keys.filter((key) => ids.includes(mediaIdIn(key))));
}
