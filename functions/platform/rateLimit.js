import { Refusal } from '@muster/domain/refusal';
import { HOUR, MINUTE, SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { database, fetchRowsById, stored } from './database.js';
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

const counters = () => database().collection('rateLimits');

const counterRef = (limit, subject) => counters().doc(`${limit.name}-${digest(subject)}`);

/**
 * For each `[limit, subject]`, `{ isUsedUp(), count(), expiresAt }`. `count` takes one use, and comes
 * after the transaction's last read.
 */
export async function fetchCounters(transaction, pairs) {
  const now = Date.now();
  const refs = pairs.map(([limit, subject]) => counterRef(limit, subject));
  const rows = await fetchRowsById(
    counters(),
    refs.map(({ id }) => id),
    transaction,
  );

  return pairs.map(([{ most, window }], index) => {
    const saved = rows[index]?.expiresAt > now ? rows[index] : { uses: 0, expiresAt: now + window };
    const { expiresAt } = saved;
    let { uses } = saved;
    function count() {
      uses += 1;
      transaction.set(refs[index], stored({ uses, expiresAt }));
    }
    return { isUsedUp: () => uses >= most, count, expiresAt };
  });
}

/**
 * Refuses if `subject` has used up `limit`, which is `{ name, most, window, message }`, or in
 * place of that message has `messageSince(firstUsedAt)`.
 * Otherwise returns a function that counts one use: call it after the transaction's last read.
 */
export async function checkLimit(transaction, limit, subject) {
  const [{ isUsedUp, count, expiresAt }] = await fetchCounters(transaction, [[limit, subject]]);
  if (!isUsedUp()) return count;

  const wait = formatDuration(expiresAt - Date.now(), Math.ceil);
  const message = limit.messageSince?.(expiresAt - limit.window) ?? limit.message;
  throw new Refusal(t('{message} Try again in {wait}.', { message, wait }), {
    code: 'resource-exhausted',
  });
}

/** Takes back a use that was counted and came to nothing. */
export const refundUse = (batch, limit, subject) =>
  batch.update(counterRef(limit, subject), { uses: FieldValue.increment(-1) });
