// `away/{date}` is `{ people: { [memberId]: [entry] } }`. Every member reads it, so an entry says only
// whether it is leave or a trip, and when. It is text, so that 10,000 people fit in one document.
import { halvesOn } from '../requests/absence.js';
import { isOnShift, shiftAt } from './shifts.js';

export const awayEntryOf = ({
  kind,
  fields: { startDate, startHalf = 'am', endDate, endHalf = 'pm' },
}) => [kind, startDate, startHalf, endDate, endHalf].join(' ');

/** A member's absences in a day's document, each as `{ kind, …span, halves }`. */
export const absencesIn = (day, memberId) =>
  (day?.people[memberId] ?? []).map((entry) => {
    const [kind, startDate, startHalf, endDate, endHalf] = entry.split(' ');
    const span = { startDate, startHalf, endDate, endHalf };
    return { kind, ...span, halves: halvesOn(day.id, span) };
  });

/** What `availabilityAt` needs to know of a moment. It is the same for everyone at a workplace. */
export function momentAt(at, workplace) {
  const { date, middleAt } = shiftAt({ at }, workplace);
  return { date, half: at < middleAt ? 'am' : 'pm', isOnShift: isOnShift(at, workplace) };
}

/** `{ kind }`: 'working' or 'off' by the schedule, or a 'leave' or 'trip' with its span. Never by punches. */
export const availabilityAt = (moment, day, memberId) =>
  absencesIn(day, memberId).find(({ halves }) => halves.includes(moment.half)) ?? {
    kind: moment.isOnShift ? 'working' : 'off',
  };
