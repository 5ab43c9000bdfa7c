import { Refusal } from '@muster/domain/refusal';
import { call, fetchDocument, writeDocument } from '../backend/requests';
import { isStoredIn } from './pendingRows';

const isDenial = (error) => error.code === 'permission-denied';

async function hasLanded(item) {
  try {
    const row = await fetchDocument(item.path);
    return row !== null && isStoredIn(row, item);
  } catch (error) {
    if (isDenial(error)) return false;
    throw error;
  }
}

async function write(item) {
  if (item.onlyIfMissing && (await fetchDocument(item.path))) return;
  try {
    await writeDocument({ ...item, fields: { ...item.fields, writeId: item.id } });
  } catch (error) {
    if (!isDenial(error)) throw error;
    // The rules also refuse the repeat of a write whose acknowledgement was lost.
    if (!(await hasLanded(item))) throw new Refusal(item.whenDenied ?? error.message);
  }
}

/** One try at an outbox item. It resolves only if that very item is stored. */
export const deliver = (item) => (item.call ? call(item.call.name, item.call.input) : write(item));
