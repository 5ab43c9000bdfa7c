export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The wait before retry number `retry`, counted from 1: it doubles each time, up to `longest`. */
export const backoff = (retry, { first, longest }) => Math.min(first * 2 ** (retry - 1), longest);

/** Minutes as hours, to two decimals. */
export const inHours = (minutes) => Number((minutes / 60).toFixed(2));
