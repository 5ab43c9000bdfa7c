// `away/{date}` is `{ people: { [memberId]: [entry] } }`. Every member reads it, so an entry says only
// whether it is leave or a trip, and when. It is text, so that 10,000 people fit in one document.
import { halvesOn } from '../requests/absence.js';
import { isOnShift, shiftAt } from './shifts.js';
import { MAIN_WORKPLACE, workplacesOf } from './workplaces.js';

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

function momentAt(at, workplace) {
  const { date, middleAt } = shiftAt({ at }, workplace);
  return {
    date,
    half: at < middleAt ? 'am' : 'pm',
    kind: isOnShift(at, workplace) ? 'working' : 'off',
  };
}

/**
 * The `dates` whose documents tell who is available at a time. `readFrom(days)` then returns a function
 * from a member to `{ kind }`: 'working' or 'off' by the schedule, or a 'leave' or 'trip' with its span.
 * It never goes by punches, which are private.
 */
export function availabilityAt(at, company) {
  const moments = new Map(
    workplacesOf(company).map((workplace) => [workplace.id, momentAt(at, workplace)]),
  );
  const dates = [...new Set([...moments.values()].map(({ date }) => date))].sort();

  const readFrom = (days) => (member) => {
    if (!member?.active) return null;
    const { date, half, kind } = moments.get(member.workplaceId) ?? moments.get(MAIN_WORKPLACE);
    const absences = absencesIn(
      days.find(({ id }) => id === date),
      member.id,
    );
    return absences.find(({ halves }) => halves.includes(half)) ?? { kind };
  };
  return { dates, readFrom };
}
