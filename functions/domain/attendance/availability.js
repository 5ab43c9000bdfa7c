// `away/{date}` is `{ people: { [memberId]: [entry] } }`. Every member reads it, so an entry says only
// whether it is leave or a trip, and when. It is text, so that 10,000 people fit in one document.
import { currentAccount } from './today.js';

export const awayEntryOf = ({
  kind,
  fields: { startDate, startHalf = 'am', endDate, endHalf = 'pm' },
}) => [kind, startDate, startHalf, endDate, endHalf].join(' ');

/** A member's absences in some days' documents, each as its `kind` with its span. */
export const absencesIn = (days, memberId) =>
  [...new Set(days.flatMap(({ people }) => people[memberId] ?? []))].map((entry) => {
    const [kind, startDate, startHalf, endDate, endHalf] = entry.split(' ');
    return { kind, startDate, startHalf, endDate, endHalf };
  });

/**
 * From the documents of the `currentDates`, a function that gives any member's availability at a time.
 * It never goes by punches, which are private.
 */
export const availabilityAt = (now, company, days) => (member) => {
  if (!member?.active) return null;
  const absences = absencesIn(days, member.id);
  return currentAccount({ member, company, punches: [], corrections: [], absences, now })
    .availability;
};
