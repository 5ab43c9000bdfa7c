import { Refusal } from '@muster/domain/refusal';
import { SECOND } from '@muster/domain/time';
import pTimeout from 'p-timeout';
import { connect } from './connect';

const TIME_LIMIT = 30 * SECOND;

/** The server gave no answer, so the same request may work later, or may even have worked. */
class Unreachable extends Error {
  constructor(cause) {
    super('Muster could not be reached. This needs a connection. Try again.', { cause });
    this.name = 'Unreachable';
  }
}

export const isDenial = (error) => error.code === 'permission-denied';

function classify(error) {
  if (error instanceof Refusal) return error;
  const code = String(error.code).replace('functions/', '');
  // When a token cannot be renewed for now, the Functions SDK sends the call without one.
  if (code === 'unauthenticated') return new Unreachable(error);
  if (error.details?.reason)
    return new Refusal(error.details.reason, { code, field: error.details.field });
  if (code === 'permission-denied') return new Refusal('You are not allowed to do this.', { code });
  if (code === 'invalid-argument') return new Refusal('The server cannot store this.', { code });
  return new Unreachable(error);
}

/** Runs `work` with the Firebase client. It fails only with a Refusal or as Unreachable. */
export async function request(work, timeLimit = TIME_LIMIT) {
  try {
    return await pTimeout(connect().then(work), { milliseconds: timeLimit });
  } catch (error) {
    throw classify(error);
  }
}

/** Calls a function by name, or one of an area's actions as `area.action`. */
export function call(name, input, { timeLimit = TIME_LIMIT } = {}) {
  const [functionName, action] = name.split('.');
  const data = action ? { action, input } : input;
  return request(
    (client) => client.callFunction(functionName, data, { timeout: timeLimit }),
    timeLimit,
  );
}

// A query is `{ path, where: [[field, operator, value]], orderBy: [[field, direction]], limit }`.

export const fetchQuery = (query) => request((client) => client.fetchQuery(query));

export const fetchCount = (query) => request((client) => client.fetchCount(query));

export const fetchDocument = (path, { timeLimit } = {}) =>
  request((client) => client.fetchDocument(path), timeLimit);

export const writeDocument = (write, { timeLimit } = {}) =>
  request((client) => client.writeDocument(write), timeLimit);

export const reconnect = () => request((client) => client.reconnect());
