import { datesBetween, isWorkingDay } from '../calendar.js';
import { halvesOn } from '../spans.js';
import { workplaceOn } from './pastWorkplaces.js';
import { shiftOn } from './shifts.js';

/**
 * A member's shifts on a date, in order, each `{ date, startAt, endAt }`. There are none on a day off,
 * before joining or after leaving. Nothing else says when someone is due at work.
 */
export function shiftsOn(date, member, company) {
  const workplace = workplaceOn(date, member, company);
  const planned = isWorkingDay(date, workplace) ? [shiftOn(date, workplace)] : [];
  return planned.filter(
    ({ startAt, endAt }) => member.joinedAt < endAt && startAt < (member.leftAt ?? Infinity),
  );
}

/** The working days that leave or a trip takes from a member: in all, or among `dates`. */
export const workingDaysIn = (
  span,
  { member, company },
  dates = datesBetween(span.startDate, span.endDate),
) =>
  dates
    .filter((date) => shiftsOn(date, member, company).length > 0)
    .reduce((days, date) => days + halvesOn(date, span).length / 2, 0);
