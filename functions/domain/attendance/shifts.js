import { addDays, dateAt, instantOf, isWorkingDay } from '../calendar.js';

const MOST_REMEMBERED = 2000;

// Time zone look-ups are slow, and a timesheet asks for the same shift once for each person.
const remembered = new Map();

/** The shift that starts on a date. One that ends no later than it starts runs into the next day. */
export function shiftOn(date, { workStart, workEnd, timeZone }) {
  const key = [date, workStart, workEnd, timeZone].join();
  if (!remembered.has(key)) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    const startAt = instantOf(date, workStart, timeZone);
    const endAt = instantOf(workEnd > workStart ? date : addDays(date, 1), workEnd, timeZone);
    remembered.set(key, { date, startAt, middleAt: (startAt + endAt) / 2, endAt });
  }
  return remembered.get(key);
}

// People stay late more than they come early, so a clock-out leans to the shift before it.
const gapTo = (shift, { kind, at }) =>
  Math.max(shift.startAt - at, (at - shift.endAt) / (kind === 'out' ? 3 : 1));

const around = (date) => [0, -1, 1].map((days) => addDays(date, days));

const nearest = (choices, gapOf) =>
  choices.reduce((best, choice) => (gapOf(choice) < gapOf(best) ? choice : best));

/** The shift that a moment `{ at, kind }` belongs to, on a working day or not. */
export const shiftAt = (moment, workplace) =>
  nearest(
    around(dateAt(moment.at, workplace.timeZone)).map((date) => shiftOn(date, workplace)),
    (shift) => gapTo(shift, moment),
  );

/** The instant that a clock time means for a date's shift: 06:05 ends a night shift a day later. */
export const instantInShift = ({ date, clock, kind }, workplace) =>
  nearest(
    around(date).map((day) => instantOf(day, clock, workplace.timeZone)),
    (at) => gapTo(shiftOn(date, workplace), { kind, at }),
  );

export function isOnShift(at, workplace) {
  const { date, startAt, endAt } = shiftAt({ at }, workplace);
  return isWorkingDay(date, workplace) && at >= startAt && at < endAt;
}
