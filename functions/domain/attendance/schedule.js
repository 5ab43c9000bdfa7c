// A member's `schedule` is `{ member, company, rota }`, where `rota` maps each date that is published
// for them to its slots. A slot is `{ name, start, end, breakMinutes, workplaceId }`, with clock times,
// and with a workplace only if that is not their own.
import { addDays, dateAt, datesBetween, isWorkingDay, weekdayOf } from '../calendar.js';
import { halvesOn } from '../spans.js';
import { HOUR } from '../time.js';
import { versionOn } from './hourRules.js';
import { workplaceAt, workplaceOn } from './pastWorkplaces.js';
import { datesNear, gapTo, nearestShift, shiftAt, shiftOn } from './shifts.js';

// Further from any planned shift than this, a moment belongs to its own date.
const NEAR = 4 * HOUR;
const DAYS_AHEAD = 35;

/** False until a rota is set up, so that no other company pays for reading one. */
export const mayHaveRota = (company) => Boolean(company.shiftTypes);

/** A member's `rota`, from their documents for some weeks. */
export const rotaOf = (weeks) => Object.assign({}, ...weeks.map((week) => week?.days));

/** The slots of a member's own weekly pattern, or undefined if they have none. */
export function patternOn(date, { member, company }) {
  const days = versionOn(date, member.patterns)?.days;
  if (!days) return undefined;
  return workplaceOn(date, member, company).holidays.includes(date) ? [] : days[weekdayOf(date)];
}

/** Undefined where the workplace's usual hours hold. */
export const slotsOn = (date, schedule) => schedule.rota?.[date] ?? patternOn(date, schedule);

/** Who to look up the workplace of: the member, or a stand-in for them where a shift is elsewhere. */
export const placedBy = (shift, member) =>
  shift?.workplaceId ? { workplaceId: shift.workplaceId, pastStays: [] } : member;

export function shiftFrom(slot, date, { member, company }) {
  const { timeZone } = workplaceOn(date, placedBy(slot, member), company);
  return { ...slot, ...shiftOn(date, { workStart: slot.start, workEnd: slot.end, timeZone }) };
}

/** Whether a shift comes from the rota or a pattern. */
export const isPlanned = (shift) => 'start' in shift;

function usualShiftsOn(date, { member, company }) {
  const workplace = workplaceOn(date, member, company);
  return isWorkingDay(date, workplace) ? [shiftOn(date, workplace)] : [];
}

/**
 * A member's shifts on a date, in order: by the published rota, else their own pattern, else their
 * workplace's usual hours. Each is `{ date, startAt, endAt }`, with its slot's fields if it has one.
 * There are none before joining or starting, or after leaving. Nothing else says when someone is due at work.
 */
export function shiftsOn(date, schedule) {
  const { joinedAt, leftAt, startDate } = schedule.member;
  if (date < startDate) return [];
  const shifts =
    slotsOn(date, schedule)?.map((slot) => shiftFrom(slot, date, schedule)) ??
    usualShiftsOn(date, schedule);
  return shifts.filter(({ startAt, endAt }) => joinedAt < endAt && startAt < (leftAt ?? Infinity));
}

/** The shift that a moment `{ at, kind }` belongs to. On a day off it has the usual hours. */
export function shiftAround(moment, schedule, workplace) {
  const dates = datesNear(moment.at, workplace.timeZone);
  if (!dates.some((date) => slotsOn(date, schedule))) return shiftAt(moment, workplace);

  const near = dates
    .flatMap((date) => shiftsOn(date, schedule))
    .filter((shift) => shift.date === dates[0] || gapTo(shift, moment) <= NEAR);
  return near.length > 0 ? nearestShift(moment, near) : shiftOn(dates[0], workplace);
}

/** The dates in which to look for a member's next shift. */
export function spanAhead(now, { member, company }, days = DAYS_AHEAD) {
  const today = dateAt(now, workplaceAt(now, member, company).timeZone);
  return { startDate: addDays(today, -1), endDate: addDays(today, days) };
}

/** The working days that leave or a trip takes from a member: in all, or among `dates`. */
export const workingDaysIn = (span, schedule, dates = datesBetween(span.startDate, span.endDate)) =>
  dates
    .filter((date) => shiftsOn(date, schedule).length > 0)
    .reduce((days, date) => days + halvesOn(date, span).length / 2, 0);
