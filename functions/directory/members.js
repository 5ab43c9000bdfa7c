import { Refusal } from '@muster/domain/refusal';
import { fetchRow, fetchRowsById } from '../platform/database.js';

/** The members with these ids. Refuses, beside `field`, if one is not in the company today. */
export async function fetchActiveMembers(company, ids, { field, transaction } = {}) {
  const members = await fetchRowsById(company.collection('members'), ids, transaction);
  if (members.every((member) => member?.active)) return members;
  throw new Refusal('Someone you chose is no longer in the company.', { field });
}

/** A member's managers as rows, nearest first. */
export async function fetchManagersAbove(company, member, transaction) {
  const above = new Map();
  let { managerId } = member;
  while (managerId && !above.has(managerId)) {
    const manager = await fetchRow(company.collection('members').doc(managerId), transaction);
    above.set(managerId, manager);
    ({ managerId } = manager);
  }
  return [...above.values()].filter((manager) => manager.active);
}
