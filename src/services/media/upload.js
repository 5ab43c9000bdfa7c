import { describeMedia } from '@muster/domain/media/reference';
import { readBytes } from '../storage/files';
import { findLocally } from './local';
import { upload } from './remote';

async function readLocally(part) {
  const uri = await findLocally(part);
  return uri && readBytes(uri);
}

/** Uploads an outbox item's media for the document at `parentPath`. Progress runs from 0 to 1. */
export async function uploadMedia({ urls, ...scope }, parentPath, onProgress) {
  const total = urls.reduce((sum, url) => sum + describeMedia(url).size, 0);
  let done = 0;

  for (const url of urls) {
    const [bytes, thumbnail] = await Promise.all([
      readLocally({ ...scope, url }),
      readLocally({ ...scope, url, isThumbnail: true }),
    ]);
    await upload({ ...scope, url, parentPath, bytes, thumbnail }, (stored) =>
      onProgress((done + stored) / total),
    );
    done += describeMedia(url).size;
    onProgress(done / total);
  }
}
