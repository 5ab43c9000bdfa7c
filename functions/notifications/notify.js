import { isUrgent, itemOf } from '@muster/domain/notifications/kinds';
import { excerpt } from '@muster/domain/text';
import { DAY } from '@muster/domain/time';
import { companyRef, serverTime, stored } from '../platform/database.js';
import { digest } from '../platform/digest.js';

const KEPT_FOR = 365 * DAY;

const shortened = (words, length) => (typeof words === 'string' ? excerpt(words, length) : words);

export const broadcastRef = (company, key) => company.collection('broadcasts').doc(digest(key));

export const noticeRef = (company, memberId, key) =>
  company.collection('members').doc(memberId).collection('notices').doc(digest(key));

/**
 * Tells members of something, with one write through a transaction or batch. `memberIds: null` is
 * everyone, and `path` is what a tap opens. Only the first write of a `key` creates its document,
 * and only creation is acted on, so a repeat is harmless.
 *
 * Notices are settled and withdrawn by their `topic`, which is their item unless one is given. One that
 * `asksToAct` is settled for everyone when that is closed. `messagePath` is a message that it quotes.
 * With a `link`, those who have never signed in can answer it. See links/send.js.
 */
export function notify(writer, { companyId, key, title, body = '', ...notice }) {
  writer.set(
    broadcastRef(companyRef(companyId), key),
    stored({
      topic: itemOf(notice.path),
      asksToAct: false,
      ...notice,
      title: shortened(title, 120),
      body: isUrgent(notice.kind) ? body : shortened(body, 240),
      createdAt: serverTime(),
      expiresAt: Date.now() + KEPT_FOR,
    }),
  );
}
