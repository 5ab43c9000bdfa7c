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

/** `shiftDays/{date}` is `{ people: { [memberId]: entry } }`: the published hours, in the same way. */
export const shiftEntryOf = (slots) =>
  slots
    .map(({ start, end, breakMinutes, workplaceId }) =>
      [start, end, breakMinutes, workplaceId].join(' '),
    )
    .join();

function slotIn(text) {
  const [start, end, breakMinutes, workplaceId] = text.split(' ');
  return { start, end, breakMinutes: Number(breakMinutes), workplaceId: workplaceId || null };
}

/** A member's rota in some days' documents. */
export const rotaIn = (shiftDays, memberId) =>
  Object.fromEntries(
    shiftDays
      .filter(({ people }) => memberId in people)
      .map(({ id, people }) => [id, people[memberId].split(',').filter(Boolean).map(slotIn)]),
  );

/**
 * From the documents of the `currentDates`, a function that gives any member's availability at a time.
 * It never goes by punches, which are private.
 */
export const availabilityAt = (now, company, days, shiftDays) => (member) => {
  if (!member?.active) return null;
  const [absences, rota] = [absencesIn(days, member.id), rotaIn(shiftDays, member.id)];
  return currentAccount({ member, company, rota, punches: [], corrections: [], absences, now })
    .availability;
};
