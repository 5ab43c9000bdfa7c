import { Refusal } from '@muster/domain/refusal';
import { HOUR, MINUTE, SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { database, fetchRow, stored } from './database.js';
import { digest } from './digest.js';

/** In the largest unit that fits. */
export function formatDuration(length, round = Math.round) {
  if (length < MINUTE)
    return t('{count, plural, one {# second} other {# seconds}}', {
      count: round(length / SECOND),
    });
  if (length < HOUR)
    return t('{count, plural, one {# minute} other {# minutes}}', {
      count: round(length / MINUTE),
    });
  return t('{count, plural, one {# hour} other {# hours}}', { count: round(length / HOUR) });
}

const counterRef = (limit, subject) =>
  database()
    .collection('rateLimits')
    .doc(`${limit.name}-${digest(subject)}`);

/**
 * Refuses if `subject` has used up `limit`, which is `{ name, most, window, message }`, or in
 * place of that message has `messageSince(firstUsedAt)`.
 * Otherwise returns a function that counts one use: call it after the transaction's last read.
 */
export async function checkLimit(transaction, limit, subject) {
  const ref = counterRef(limit, subject);
  const now = Date.now();
  const saved = await fetchRow(ref, transaction);
  const { uses, expiresAt } =
    saved?.expiresAt > now ? saved : { uses: 0, expiresAt: now + limit.window };

  if (uses >= limit.most) {
    const wait = formatDuration(expiresAt - now, Math.ceil);
    const message = limit.messageSince?.(expiresAt - limit.window) ?? limit.message;
    throw new Refusal(t('{message} Try again in {wait}.', { message, wait }), {
      code: 'resource-exhausted',
    });
  }
  return () => transaction.set(ref, stored({ uses: uses + 1, expiresAt }));
}

/** Takes back a use that was counted and came to nothing. */
export const refundUse = (batch, limit, subject) =>
  batch.update(counterRef(limit, subject), { uses: FieldValue.increment(-1) });
