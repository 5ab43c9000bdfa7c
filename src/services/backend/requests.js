import { SECOND } from '@muster/domain/time';
import pTimeout from 'p-timeout';
import { connect, connectAsGuest } from './connect';
import { classify } from './failures';

const TIME_LIMIT = 30 * SECOND;

export const isDenial = (error) => error.code === 'permission-denied';

async function settle(answer, timeLimit) {
  try {
    return await pTimeout(answer, { milliseconds: timeLimit });
  } catch (error) {
    throw classify(error);
  }
}

/** Runs `work` with the Firebase client. It fails only with a Refusal or a Setback. */
export const request = (work, timeLimit = TIME_LIMIT) => settle(connect().then(work), timeLimit);

function callThrough(opening, name, input, { timeLimit = TIME_LIMIT } = {}) {
  const [functionName, action] = name.split('.');
  const data = action ? { action, input } : input;
  const ask = (client) => client.callFunction(functionName, data, { timeout: timeLimit });
  return settle(opening.then(ask), timeLimit);
}

/** Calls a function by name, or one of an area's actions as `area.action`. */
export const call = (name, input, options) => callThrough(connect(), name, input, options);

/** For what anyone may call. It does not wait for Auth and Firestore to download. */
export const callAsGuest = (name, input) => callThrough(connectAsGuest(), name, input);

// A query is `{ path, where: [[field, operator, value]], orderBy: [[field, direction]], limit }`.
// With `after`, a value for each order, it starts behind those.

export const fetchQuery = (query) => request((client) => client.fetchQuery(query));

export const fetchCount = (query) => request((client) => client.fetchCount(query));

export const fetchDocument = (path, { timeLimit } = {}) =>
  request((client) => client.fetchDocument(path), timeLimit);

export const writeDocument = (write, { timeLimit } = {}) =>
  request((client) => client.writeDocument(write), timeLimit);

export const reconnect = () => request((client) => client.reconnect());
