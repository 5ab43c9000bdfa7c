import { SECOND } from '@muster/domain/time';
import pTimeout from 'p-timeout';
import { connect } from './connect';
import { classify } from './failures';

const TIME_LIMIT = 30 * SECOND;

export const isDenial = (error) => error.code === 'permission-denied';

/** Runs `work` with the Firebase client. It fails only with a Refusal or a Setback. */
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
// With `after`, a value for each order, it starts behind those.

export const fetchQuery = (query) => request((client) => client.fetchQuery(query));

export const fetchCount = (query) => request((client) => client.fetchCount(query));

export const fetchDocument = (path, { timeLimit } = {}) =>
  request((client) => client.fetchDocument(path), timeLimit);

export const writeDocument = (write, { timeLimit } = {}) =>
  request((client) => client.writeDocument(write), timeLimit);

export const reconnect = () => request((client) => client.reconnect());
