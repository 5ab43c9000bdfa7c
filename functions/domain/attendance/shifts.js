// A workplace's usual hours. `schedule.js` says which shifts are a member's.
import { addDays, dateAt, instantOf } from '../calendar.js';
import { remembered } from '../remembered.js';

// Time zone look-ups are slow, and a timesheet or a team asks the same once for each person.
const hoursOn = remembered((date, workStart, workEnd, timeZone) => ({
  date,
  startAt: instantOf(date, workStart, timeZone),
  endAt: instantOf(workEnd > workStart ? date : addDays(date, 1), workEnd, timeZone),
}));

export const datesAround = remembered((date) => [0, -1, 1].map((days) => addDays(date, days)));

export const datesNear = remembered((at, timeZone) => datesAround(dateAt(at, timeZone)));

/** The shift that starts on a date. One that ends no later than it starts runs into the next day. */
export const shiftOn = (date, { workStart, workEnd, timeZone }) =>
  hoursOn(date, workStart, workEnd, timeZone);

// People stay late more than they come early, so a clock-out leans to the shift before it.
export const gapTo = (shift, { kind, at }) =>
  Math.max(shift.startAt - at, (at - shift.endAt) / (kind === 'out' ? 3 : 1));

const nearest = (choices, gapOf) =>
  choices.reduce((best, choice) => (gapOf(choice) < gapOf(best) ? choice : best));

/** The one of `shifts` that a moment `{ at, kind }` belongs to. */
export const nearestShift = (moment, shifts) => nearest(shifts, (shift) => gapTo(shift, moment));

/** The workplace's shift that a moment belongs to, on a working day or not. */
export const shiftAt = (moment, workplace) =>
  nearestShift(
    moment,
    datesNear(moment.at, workplace.timeZone).map((date) => shiftOn(date, workplace)),
  );

/** The instant that a clock time means for a date's shifts: 06:05 ends a night shift a day later. */
export const instantInShifts = ({ date, clock, kind }, shifts, timeZone) =>
  nearest(
    datesAround(date).map((day) => instantOf(day, clock, timeZone)),
    (at) => gapTo(nearestShift({ kind, at }, shifts), { kind, at }),
  );

/** Where a day of these shifts is halved, for leave that starts or ends at "midday". */
export const middleOf = (shifts) => (shifts[0].startAt + shifts.at(-1).endAt) / 2;

/** What a punch keeps of its shift. */
export const hoursOf = ({ date, startAt, endAt }) => ({ date, startAt, endAt });

/** A double shift is worked in one go, so shifts that follow at once become one, with both their breaks. */
export function joinAdjoining(shifts) {
  const runs = [];
  for (const shift of shifts) {
    const before = runs.at(-1)?.endAt === shift.startAt && runs.pop();
    runs.push(
      before
        ? { ...before, endAt: shift.endAt, breakMinutes: before.breakMinutes + shift.breakMinutes }
        : shift,
    );
  }
  return runs;
}
