import { Refusal } from '@muster/domain/refusal';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { FieldValue } from 'firebase-admin/firestore';
import { database, fetchRow, stored } from './database.js';
import { digest } from './digest.js';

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
    const wait = formatDistanceStrict(expiresAt, now, { roundingMethod: 'ceil' });
    const message = limit.messageSince?.(expiresAt - limit.window) ?? limit.message;
    throw new Refusal(`${message} Try again in ${wait}.`, { code: 'resource-exhausted' });
  }
  return () => transaction.set(ref, stored({ uses: uses + 1, expiresAt }));
}

/** Takes back a use that was counted and came to nothing. */
export const refundUse = (batch, limit, subject) =>
  batch.update(counterRef(limit, subject), { uses: FieldValue.increment(-1) });
