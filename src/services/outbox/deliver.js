import { Refusal } from '@muster/domain/refusal';
import { call, fetchDocument, isDenial, writeDocument } from '../backend/requests';
import { uploadMedia } from '../media/upload';
import { isStoredIn } from './pendingRows';

const explained = (error, item) =>
  isDenial(error) ? new Refusal(item.whenDenied ?? error.message) : error;

async function hasLanded(item) {
  try {
    const row = await fetchDocument(item.path);
    return row !== null && isStoredIn(row, item);
  } catch (error) {
    if (isDenial(error)) return false;
    throw error;
  }
}

async function write(item, checkWanted) {
  if (item.onlyIfMissing && (await fetchDocument(item.path))) return;
  // Such a document has no revision, by which the rules could refuse a write that lands late.
  const guard = item.slot && !item.onlyRises ? checkWanted : null;
  try {
    await writeDocument({ ...item, guard, fields: { ...item.fields, writeId: item.id } });
  } catch (error) {
    // The rules also refuse the repeat of a write whose acknowledgement was lost.
    if (!isDenial(error) || !(await hasLanded(item))) throw explained(error, item);
  }
}

/**
 * One try at an outbox item. It resolves only if that very item is stored. `checkWanted()` rejects
 * once the item has been settled in another way.
 */
export async function deliver(item, onProgress, checkWanted) {
  if (item.media) await uploadMedia(item.media, item.path, onProgress).then(checkWanted);
  return item.call ? call(item.call.name, item.call.input) : write(item, checkWanted);
}
