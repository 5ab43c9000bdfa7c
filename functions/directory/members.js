import { Refusal } from '@muster/domain/refusal';
import { fetchRowsById } from '../platform/database.js';

/** The members with these ids. Refuses, beside `field`, if one is not in the company today. */
export async function fetchActiveMembers(company, ids, { field, transaction } = {}) {
  const members = await fetchRowsById(company.collection('members'), ids, transaction);
  if (members.every((member) => member?.active)) return members;
  throw new Refusal('Someone you chose is no longer in the company.', { field });
}
