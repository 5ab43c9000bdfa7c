import { inBatch } from '../platform/database.js';
import { notify } from './notify.js';

/** `notify` for a notice that goes with no other write. */
export async function notifyNow(notice) {
  await inBatch((batch) => notify(batch, notice));
}
