import { fetchRows } from '../../functions/platform/database.js';

/** A member's in-app notices, oldest first. A trigger writes them, so poll for a new one. */
export const noticesOf = (company, member) =>
  fetchRows(company.ref.collection(`members/${member.id}/notices`).orderBy('createdAt'));
