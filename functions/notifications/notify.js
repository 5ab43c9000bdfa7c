import { excerpt } from '@muster/domain/text';
import { DAY } from '@muster/domain/time';
import { companyRef, serverTime, stored } from '../platform/database.js';
import { digest } from '../platform/digest.js';

const KEPT_FOR = 365 * DAY;

const broadcastRef = (company, key) => company.collection('broadcasts').doc(digest(key));

export const noticeRef = (company, memberId, key) =>
  company.collection('members').doc(memberId).collection('notices').doc(digest(key));

/**
 * Tells members of something, with one write through a transaction or batch. `memberIds: null` is
 * everyone, and `path` is what a tap opens. Only the first write of a `key` creates its document,
 * and only creation is acted on, so a repeat is harmless.
 */
export function notify(writer, { companyId, key, memberIds, kind, title, body = '', path }) {
  writer.set(
    broadcastRef(companyRef(companyId), key),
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

/** Takes a notice out of these members' lists. Its key stays used. */
export function retractNotice(writer, company, { key, memberIds }) {
  writer.set(
    broadcastRef(company, key),
    stored({ memberIds: [], expiresAt: Date.now() + KEPT_FOR }),
  );
  for (const memberId of memberIds) writer.delete(noticeRef(company, memberId, key));
}
