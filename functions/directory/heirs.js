// A former member's record keeps the `heirIds` that were chosen, by kind. Every step of a handover
// looks them up in its own transaction, so steps agree in any order, even if an heir leaves too.
import { fetchMember, peopleAbove } from './members.js';

/** The member while they are in the company, then whoever was chosen to take over `kind`, or null. */
export async function fetchSuccessor(company, member, kind, transaction) {
  if (member.active) return member;
  const heirId = member.heirIds?.[kind];
  if (!heirId) return null;
  return fetchSuccessor(
    company,
    await fetchMember(company, heirId, transaction),
    kind,
    transaction,
  );
}

/** The nearest manager who has signed in, else an admin. Only a closed company has neither. */
export async function fetchDefaultHeir(company, member, transaction) {
  for await (const person of peopleAbove(company, member, transaction)) {
    if (person.userId) return person;
  }
  return null;
}

/** For what must always have an owner. */
export const fetchHeir = async (company, member, kind, transaction) =>
  (await fetchSuccessor(company, member, kind, transaction)) ??
  fetchDefaultHeir(company, member, transaction);
