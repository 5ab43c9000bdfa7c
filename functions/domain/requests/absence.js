// Leave and trips span `{ startDate, startHalf, endDate, endHalf }`, where a half is 'am' or 'pm'.
import { addDays, datesBetween, formatDates, instantOf, isWorkingDay } from '../calendar.js';

const firstHalfOf = ({ startDate, startHalf = 'am' }) => `${startDate} ${startHalf}`;
const lastHalfOf = ({ endDate, endHalf = 'pm' }) => `${endDate} ${endHalf}`;

export const endsBeforeItStarts = (span) => lastHalfOf(span) < firstHalfOf(span);

export const overlaps = (a, b) =>
  firstHalfOf(a) <= lastHalfOf(b) && firstHalfOf(b) <= lastHalfOf(a);

/** The halves of a date that a span covers: none, one or both. */
export const halvesOn = (date, span) =>
  ['am', 'pm'].filter((half) =>
    overlaps(span, { startDate: date, startHalf: half, endDate: date, endHalf: half }),
  );

/** `scheduleOn(date)` gives the workplace whose working days count on that date. */
export const workingDaysIn = (
  span,
  scheduleOn,
  dates = datesBetween(span.startDate, span.endDate),
) =>
  dates
    .filter((date) => isWorkingDay(date, scheduleOn(date)))
    .reduce((days, date) => days + halvesOn(date, span).length / 2, 0);

export const instantsOf = ({ startDate, startHalf, endDate, endHalf }, timeZone) => ({
  startAt: instantOf(startDate, startHalf === 'pm' ? '12:00' : '00:00', timeZone),
  endAt:
    endHalf === 'am'
      ? instantOf(endDate, '12:00', timeZone)
      : instantOf(addDays(endDate, 1), '00:00', timeZone),
});

export function formatSpan({ startDate, startHalf, endDate, endHalf }) {
  const halves = [startHalf === 'pm' && 'from midday', endHalf === 'am' && 'until midday'];
  return [formatDates(startDate, endDate), ...halves].filter(Boolean).join(', ');
}
