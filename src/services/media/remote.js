// The only module of the app that knows where bytes are stored: as chunks in Firestore.
import {
  CHUNK_BYTES,
  chunkAt,
  chunkIndexesOf,
  describeMedia,
} from '@muster/domain/media/reference';
import { chunk as inGroups } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { companyPath } from '../backend/paths';
import { fetchCount, fetchDocument, isDenial, writeDocument } from '../backend/requests';

const PATIENTLY = { timeLimit: 2 * MINUTE };
const DOWNLOADS_AT_ONCE = 4;

const headerPath = (companyId, url) => companyPath(companyId, 'media', describeMedia(url).id);

const gone = () => new Refusal(t('This attachment is no longer available.'));

async function fetchBytes(path, field) {
  const row = await fetchDocument(path, PATIENTLY).catch((error) => {
    throw isDenial(error) ? gone() : error;
  });
  if (!row?.[field]) throw gone();
  return row[field];
}

export async function download({ companyId, url, isThumbnail }, onProgress) {
  const path = headerPath(companyId, url);
  if (isThumbnail) return fetchBytes(path, 'thumbnail');

  const { size } = describeMedia(url);
  const whole = new Uint8Array(size);
  let received = 0;

  async function fetchChunk(index) {
    const bytes = await fetchBytes(`${path}/chunks/${index}`, 'bytes');
    if (bytes.length !== chunkAt(whole, index).length) throw gone();
    whole.set(bytes, index * CHUNK_BYTES);
    received += bytes.length;
    onProgress?.(received / size);
  }
  for (const group of inGroups(chunkIndexesOf({ size }), DOWNLOADS_AT_ONCE))
    await Promise.all(group.map(fetchChunk));
  return whole;
}

/** Resolves to false if the rules refuse it, as they do when an earlier try stored it. */
async function create(write) {
  try {
    await writeDocument(write, PATIENTLY);
    return true;
  } catch (error) {
    if (isDenial(error)) return false;
    throw error;
  }
}

async function countStoredChunks(path, parent) {
  const header = await fetchDocument(path);
  if (header?.parent !== parent)
    throw new Refusal(t('An attachment cannot be sent with this. Remove it, and add it again.'));
  return fetchCount({ path: `${path}/chunks` });
}

/**
 * Stores whatever of an item the server still lacks. Chunks go in order, so their count says where to
 * resume. `bytes` is null on a device that has no copy. `onStored` gets the bytes stored so far.
 */
export async function upload({ companyId, memberId, url, parentPath, bytes, thumbnail }, onStored) {
  const { id: writeId, size } = describeMedia(url);
  const path = headerPath(companyId, url);
  const parent = parentPath.replace(`${companyPath(companyId)}/`, '');
  const fields = { uploaderId: memberId, parent, url, thumbnail, writeId };

  const isNew = bytes && (await create({ path, fields, serverTimes: ['createdAt'] }));
  const storedCount = isNew ? 0 : await countStoredChunks(path, parent);

  for (const index of chunkIndexesOf({ size }).slice(storedCount)) {
    if (!bytes) throw new Refusal(t('An attachment is no longer on this device.'));
    const isStored =
      (await create({
        path: `${path}/chunks/${index}`,
        fields: { bytes: chunkAt(bytes, index), writeId },
      })) || (await countStoredChunks(path, parent)) > index;
    if (!isStored) throw new Refusal(t('The server cannot store this attachment.'));
    onStored(Math.min((index + 1) * CHUNK_BYTES, size));
  }
}
