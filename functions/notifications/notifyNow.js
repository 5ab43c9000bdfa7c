import { HOUR } from '@muster/domain/time';
import { database } from '../platform/database.js';
import { notify } from './notify.js';

/** `notify` for a notice that goes with no other write. */
export async function notifyNow(notice) {
  const batch = database().batch();
  notify(batch, notice);
  await batch.commit();
}

/** A key for a reminder that a person can send: tapping again within the hour nags nobody. */
export const oncePerHour = (key) => `${key}-${Math.floor(Date.now() / HOUR)}`;
