import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { call, fetchDocument, isDenial, writeDocument } from '../backend/requests';
import { uploadMedia } from '../media/upload';
import { isStoredIn } from './pendingRows';
import { fieldsOver } from './records';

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

/** The fields to write, or a function that gives them from the document as it is stored. */
function fieldsOf(item, checkWanted) {
  const stamped = (fields) => ({ ...fields, writeId: item.id });
  if (item.seen) {
    return (row) => {
      if (!row && item.isSearched) throw new Refusal(t('What it changes has not been stored.'));
      return row && isStoredIn(row, item) ? null : stamped(fieldsOver(row ?? {}, item));
    };
  }
  // Such a document has no revision, by which the rules could refuse a write that lands late.
  if (item.slot && !item.onlyRises) return () => checkWanted().then(() => stamped(item.fields));
  return stamped(item.fields);
}

async function write(item, checkWanted) {
  if (item.onlyIfMissing && (await fetchDocument(item.path))) return;
  if (item.amends && !(await fetchDocument(item.path))) return;
  try {
    await writeDocument({ ...item, fields: fieldsOf(item, checkWanted) });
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
  if (!item.call) return write(item, checkWanted);
  return call(item.call.name, { ...item.call.input, ...(item.seen && { seen: item.seen }) });
}
