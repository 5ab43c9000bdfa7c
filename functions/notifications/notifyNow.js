import { HOUR } from '@muster/domain/time';
import { inBatch } from '../platform/database.js';
import { notify } from './notify.js';

/** `notify` for a notice that goes with no other write. */
export async function notifyNow(notice) {
  await inBatch((batch) => notify(batch, notice));
}

/** A key for a reminder that a person can send: tapping again within the hour nags nobody. */
export const oncePerHour = (key) => `${key}-${Math.floor(Date.now() / HOUR)}`;
