import { Refusal } from '@muster/domain/refusal';
import { msg, say, t } from '@muster/domain/words';

/**
 * A request that may work later, or may even have worked. `summary` stands beside an outbox item that
 * has run out of retries.
 */
class Setback extends Error {
  constructor({ message, summary }, cause) {
    super(say(message), { cause });
    this.name = 'Setback';
    this.summary = say(summary);
  }
}

const NO_ANSWER = {
  message: msg('Muster could not be reached. This needs a connection. Try again.'),
  summary: msg('The server did not answer.'),
};
const SERVER_FAULT = {
  message: msg('Muster’s server ran into a problem. Try again in a while.'),
  summary: msg('The server ran into a problem.'),
};
const BUSY = {
  message: msg('Muster’s server is busy. Try again in a moment.'),
  summary: msg('The server was busy.'),
};

const UNANSWERED_CODES = ['deadline-exceeded', 'cancelled', 'auth/network-request-failed'];

// The SDKs give HTTP 500 and a broken connection one code, and every HTTP 400 another. Only their
// messages tell these apart.
const BROKEN_CONNECTION = /\[0\]$|fetch|network|connection|load failed|terminated/i;
const OVERTAKEN_TRANSACTION = /required base version/;
const MISSING_INDEX = /requires an index/;

const codeOf = (error) => String(error.code).replace('functions/', '');

function isUnanswered(error) {
  const code = codeOf(error);
  if (code === 'unknown' || code === 'internal') return BROKEN_CONNECTION.test(error.message);
  return typeof error.code !== 'string' || UNANSWERED_CODES.includes(code);
}

/** Whether a listener ended through the server's own trouble, which no better connection would mend. */
export const isServerFault = (error) =>
  [SERVER_FAULT.summary, BUSY.summary].map(say).includes(classify(error).summary);

/** Any failure of a request as a Refusal or a Setback, in words that name its cause. */
export function classify(error) {
  if (error instanceof Refusal || error instanceof Setback) return error;
  const code = codeOf(error);
  // When a token cannot be renewed for now, the Functions SDK sends the call without one.
  if (code === 'unauthenticated') return new Setback(NO_ANSWER, error);
  if (error.details?.reason)
    return new Refusal(error.details.reason, { code, field: error.details.field });
  if (code === 'permission-denied')
    return new Refusal(t('You are not allowed to do this.'), { code });

  if (isUnanswered(error)) return new Setback(NO_ANSWER, error);
  if (['aborted', 'resource-exhausted'].includes(code) || OVERTAKEN_TRANSACTION.test(error.message))
    return new Setback(BUSY, error);
  if (
    ['invalid-argument', 'failed-precondition'].includes(code) &&
    !MISSING_INDEX.test(error.message)
  )
    return new Refusal(t('The server cannot store this.'), { code });
  return new Setback(SERVER_FAULT, error);
}
