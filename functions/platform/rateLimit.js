import { indexById } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { HOUR, MINUTE, SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { database, fetchRowsById, inTransaction, stored } from './database.js';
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

const idOf = ([limit, subject]) => `${limit.name}-${digest(subject)}`;

const isUsedUp = ({ uses, limit }) => uses >= limit.most;

const store = (transaction, { id, uses, expiresAt }) =>
  transaction.set(counters().doc(id), stored({ uses, expiresAt }));

/** The counter of each `[limit, subject]`, by id. */
async function fetchCounters(transaction, pairs) {
  const now = Date.now();
  const limits = new Map(pairs.map((pair) => [idOf(pair), pair[0]]));
  const rows = await fetchRowsById(counters(), [...limits.keys()], transaction);
  return indexById(
    [...limits].map(([id, limit], index) => ({
      ...(rows[index]?.expiresAt > now ? rows[index] : { uses: 0, expiresAt: now + limit.window }),
      id,
      limit,
    })),
  );
}

function refusalOf({ limit, expiresAt }) {
  const wait = formatDuration(expiresAt - Date.now(), Math.ceil);
  const message = limit.messageSince?.(expiresAt - limit.window) ?? limit.message;
  return new Refusal(t('{message} Try again in {wait}.', { message, wait }), {
    code: 'resource-exhausted',
  });
}

/**
 * Refuses if any `[limit, subject]` is used up. A limit is `{ name, most, window, message }`, or in
 * place of that message has `messageSince(firstUsedAt)`.
 * Otherwise returns a function that counts one use of each: call it after the transaction's last read.
 */
export async function checkLimits(transaction, pairs) {
  const found = [...(await fetchCounters(transaction, pairs)).values()];
  const reached = found.find(isUsedUp);
  if (reached) throw refusalOf(reached);
  return () => found.forEach((one) => store(transaction, { ...one, uses: one.uses + 1 }));
}

export const checkLimit = (transaction, limit, subject) =>
  checkLimits(transaction, [[limit, subject]]);

/** Counts one use, or refuses. */
export const spend = (limit, subject) =>
  inTransaction(async (transaction) => (await checkLimit(transaction, limit, subject))());

/**
 * Each ask is a list of `[limit, subject]`, and in its turn counts against all of them or none.
 * Resolves to the limit that held each back, or null.
 */
export const admitEach = (asks) =>
  inTransaction(async (transaction) => {
    const byId = await fetchCounters(transaction, asks.flat());
    const counted = new Set();
    const reachedLimits = asks.map((pairs) => {
      const own = pairs.map((pair) => byId.get(idOf(pair)));
      const reached = own.find(isUsedUp);
      if (reached) return reached.limit;
      for (const counter of own) {
        counter.uses += 1;
        counted.add(counter);
      }
      return null;
    });
    for (const counter of counted) store(transaction, counter);
    return reachedLimits;
  });

/**
 * Takes back what a failed send was counted against. One that `mayHaveGone` may be charged for, so it
 * still counts against each limit that `capsCost`.
 */
export function refundSend(batch, pairs, { mayHaveGone }) {
  for (const pair of pairs.filter(([limit]) => !(mayHaveGone && limit.capsCost)))
    batch.update(counters().doc(idOf(pair)), { uses: FieldValue.increment(-1) });
}
