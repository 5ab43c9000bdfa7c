import { FieldValue } from 'firebase-admin/firestore';
import { fetchRowsById } from '../platform/database.js';

export const chainRef = (company, managerId) => company.collection('chains').doc(managerId);

/** The ids of everyone under any of these members. */
export async function fetchIdsUnder(company, memberIds, transaction) {
  const chains = await fetchRowsById(company.collection('chains'), memberIds, transaction);
  return chains.flatMap((chain) => chain?.memberIds ?? []);
}

const editChains = (operation) => (writer, company, managers, ids) => {
  if (ids.length === 0) return;
  const memberIds = FieldValue[operation](...new Set(ids));
  for (const { id } of managers) writer.set(chainRef(company, id), { memberIds }, { merge: true });
};

// Writes apply in order, so a manager who loses and gains the same people keeps them.
export const removeFromChains = editChains('arrayRemove');
export const addToChains = editChains('arrayUnion');
