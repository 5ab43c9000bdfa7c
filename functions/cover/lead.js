import { fetchAvailability } from '../attendance/availability.js';
import { peopleAbove } from '../directory/members.js';

/** The nearest manager or admin who can act: one who has signed in, and is not on leave. */
export async function pickLead(company, member, now) {
  const availabilityOf = await fetchAvailability(company, now);
  let nearest = null;
  for await (const person of peopleAbove(company, member)) {
    if (person.userId && availabilityOf(person).kind !== 'leave') return person;
    nearest ??= person;
  }
  return nearest ?? member;
}
