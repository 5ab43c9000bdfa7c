import { findLocally, keepLocally } from './local';
import { download } from './remote';

const loading = new Map();

async function findOrDownload(part, onProgress) {
  const uri = await findLocally(part);
  if (uri) return uri;
  await keepLocally(part, 'cache', await download(part, onProgress));
  return findLocally(part);
}

/** Resolves to a local URI for `{ companyId, memberId, url, isThumbnail }`, downloading it only once. */
export function loadMedia(part, onProgress) {
  const key = [part.memberId, part.url, Boolean(part.isThumbnail)].join();
  if (!loading.has(key))
    loading.set(
      key,
      findOrDownload(part, onProgress).finally(() => loading.delete(key)),
    );
  return loading.get(key);
}
