import { excerpt } from '@muster/domain/text';
import { DAY } from '@muster/domain/time';
import { companyRef, serverTime, stored } from '../platform/database.js';
import { digest } from './digest.js';

const KEPT_FOR = 365 * DAY;

/**
 * Tells members of something, with one write through a transaction or batch. `memberIds: null` is
 * everyone, and `path` is what a tap opens. Only the first write of a `key` creates its document,
 * and only creation is acted on, so a repeat is harmless.
 */
export function notify(writer, { companyId, key, memberIds, kind, title, body = '', path }) {
  writer.set(
    companyRef(companyId).collection('broadcasts').doc(digest(key)),
    stored({
      memberIds,
      kind,
      title: excerpt(title, 120),
      body: excerpt(body, 240),
      path,
      createdAt: serverTime(),
      expiresAt: Date.now() + KEPT_FOR,
    }),
  );
}
