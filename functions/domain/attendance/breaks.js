import { groupBy } from '../groupBy.js';
import { sumOf } from '../lists.js';
import { breakDue } from './hourRules.js';
import { joinAdjoining, nearestShift } from './shifts.js';
import { minutesBetween } from './stays.js';

export const lengthOf = ({ startAt, endAt }) => minutesBetween(startAt, endAt);

/** A shift's minutes without its unpaid break. */
export const paidLengthOf = (shift, rules) =>
  lengthOf(shift) - breakDue(lengthOf(shift), shift.breakMinutes, rules);

function unpunchedIn(shift, stays, rules) {
  const worked = sumOf(stays, ({ minutes }) => minutes);
  const punched = minutesBetween(stays[0].start.at, stays.at(-1).end.at) - worked;
  // Someone who goes home before the middle of a shift has not had its break.
  const ownBreak = shift && worked > lengthOf(shift) / 2 ? shift.breakMinutes : 0;
  return Math.max(breakDue(worked, ownBreak, rules) - punched, 0);
}

/** The minutes of unpaid break that a day's stays call for, beyond those that were punched. */
export function unpunchedBreak(stays, shifts, rules) {
  const runs = joinAdjoining(shifts);
  const byShift = groupBy(
    stays.filter(({ minutes }) => minutes > 0),
    ({ start }) => (runs.length > 0 ? nearestShift(start, runs) : null),
  );
  return sumOf([...byShift], ([shift, own]) => unpunchedIn(shift, own, rules));
}
