// Code holds times as epoch milliseconds, and Firestore holds them as timestamps.
// A field named `at`, or ending in `At`, is a time or a map of times.

const isTimeField = (name) => name === 'at' || /At(\.|$)/.test(name);

const isPlainObject = (value) =>
  value !== null && typeof value === 'object' && Object.getPrototypeOf(value) === Object.prototype;

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convert(value, name)]));

/** Microseconds stay as a fraction: a read marker must equal its message's time exactly. */
export function decodeTimes(value) {
  if (typeof value?.toMillis === 'function') return value.seconds * 1000 + value.nanoseconds / 1e6;
  if (Array.isArray(value)) return value.map(decodeTimes);
  return isPlainObject(value) ? mapValues(value, decodeTimes) : value;
}

/** Each Firestore SDK accepts only its own `Timestamp` class, so the caller passes it in. */
export function encodeTimes(value, Timestamp, field = '') {
  if (typeof value === 'number' && isTimeField(field)) {
    const seconds = Math.floor(value / 1000);
    const microseconds = Math.min(Math.round((value - seconds * 1000) * 1000), 999_999);
    return new Timestamp(seconds, microseconds * 1000);
  }
  if (Array.isArray(value)) return value.map((item) => encodeTimes(item, Timestamp, field));
  if (!isPlainObject(value)) return value;
  return mapValues(value, (item, name) =>
    encodeTimes(item, Timestamp, isTimeField(field) ? field : name),
  );
}

/** A document snapshot from any Firestore SDK, as plain data with its id. */
export const toRow = (snapshot) => ({ ...decodeTimes(snapshot.data()), id: snapshot.id });
