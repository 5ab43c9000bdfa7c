// A date is `YYYY-MM-DD` and a clock time `HH:mm`. Both sort as text, and belong to no time zone.
// Zones go through @internationalized/date, which needs only the parts of Intl that Hermes has.
import { fromAbsolute, getDayOfWeek, parseDate, parseDateTime } from '@internationalized/date';

import { remembered } from './remembered.js';
import { capitalised } from './text.js';
import { msg, say } from './words.js';

const wallClock = (time, timeZone) => fromAbsolute(Math.floor(time), timeZone).toString();

export const dateAt = (time, timeZone) => wallClock(time, timeZone).slice(0, 10);

export const clockAt = (time, timeZone) => wallClock(time, timeZone).slice(11, 16);

/** For an export: `2027-01-08 14:30`. */
export const momentAt = (time, timeZone) =>
  wallClock(time, timeZone).slice(0, 16).replace('T', ' ');

export const instantOf = (date, clock, timeZone) =>
  parseDateTime(`${date}T${clock}`).toDate(timeZone).getTime();

/** `duration` is such as `{ days: -1 }` or `{ months: 1 }`. */
export const shiftDate = (date, duration) => parseDate(date).add(duration).toString();

export const addDays = remembered((date, days) => shiftDate(date, { days }));

/** From 1 for Monday to 7 for Sunday. */
export const weekdayOf = remembered((date) => getDayOfWeek(parseDate(date), 'en', 'mon') + 1);

export const startOfWeek = (date, weekStartsOn = 1) =>
  addDays(date, -((weekdayOf(date) - weekStartsOn + 7) % 7));

export const dayOfMonth = (date) => Number(date.slice(8));

export const startOfMonth = (date) => `${date.slice(0, 7)}-01`;

export const endOfMonth = (date) => addDays(shiftDate(startOfMonth(date), { months: 1 }), -1);

function stepsBetween(first, last, step) {
  const dates = [];
  for (let date = first; date <= last; date = shiftDate(date, step)) dates.push(date);
  return dates;
}

/** Both ends included. */
export const datesBetween = (first, last) => stepsBetween(first, last, { days: 1 });

/** The first day of each month that these dates touch. */
export const monthsBetween = (first, last) =>
  stepsBetween(startOfMonth(first), last, { months: 1 });

/** The Monday of each week that these dates touch. */
export const weeksBetween = remembered((first, last) =>
  stepsBetween(startOfWeek(first), last, { weeks: 1 }),
);

export const isWorkingDay = (date, { workdays, holidays }) =>
  workdays.includes(weekdayOf(date)) && !holidays.includes(date);

/** `style` is one of the date formats in words.js. It throws for 31 February, which `Date` would move to March. */
export const dateWords = (date, style = 'yMMMd') => ({
  id: `{date, date, ${style}}`,
  values: { date: parseDate(date).toString() },
});

export const formatDate = (date, style) => say(dateWords(date, style));

/** A date that starts a line. */
export const formatDateTitle = (date, style) => capitalised(formatDate(date, style));

export const timeWords = (clock) => ({
  id: '{time, time, clock}',
  values: { time: `2000-01-01T${clock}:00Z` },
});

export const formatTime = (clock) => say(timeWords(clock));

/** Names the year once. Chinese has it on the first date. */
export const shortDatesWords = (first, last) =>
  msg('{first, date, MMMd} to {last, date, yMMMd}', {
    first: parseDate(first).toString(),
    last: parseDate(last).toString(),
  });

export function datesWords(first, last) {
  if (first === last) return dateWords(first);
  if (first.slice(0, 4) === last.slice(0, 4)) return shortDatesWords(first, last);
  return msg('{start} to {end}', { start: dateWords(first), end: dateWords(last) });
}
