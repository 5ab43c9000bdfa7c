import { CONTACT_KINDS } from '@muster/domain/directory/contact';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import {
  database,
  fetchCount,
  fetchRow,
  fetchRows,
  fetchRowsById,
  serverTime,
  stored,
} from '../platform/database.js';
import { writeHistory } from './contactHistory.js';
import { markMoved } from './placements.js';

const MOST_PER_CONTACT = 50;
const PLACING_FIELDS = ['active', 'departmentId', 'workplaceId'];

export const activeMembersOf = (company) =>
  company.collection('members').where('active', '==', true);

/** Devices sync by `updatedAt`, and audiences follow moves, so every change to a member goes through here. */
export function writeMember(writer, company, memberId, { history, ...fields }) {
  const ref = company.collection('members').doc(memberId);
  writer.set(ref, stored({ ...fields, updatedAt: serverTime() }), { merge: true });
  if (history) writeHistory(writer, company, memberId, history);
  if (PLACING_FIELDS.some((field) => field in fields)) markMoved(writer, company, memberId);
}

export const fetchMember = (company, memberId, transaction) =>
  fetchRow(company.collection('members').doc(memberId), transaction);

/** The members with these ids. Refuses, beside `field`, if one is not in the company today. */
export async function fetchActiveMembers(company, ids, { field, transaction } = {}) {
  const members = await fetchRowsById(company.collection('members'), ids, transaction);
  if (members.every((member) => member?.active)) return members;
  throw new Refusal(t('Someone you chose is no longer in the company.'), { field });
}

/** A member's managers as rows, nearest first. */
export async function fetchManagersAbove(company, member, transaction, { withFormer } = {}) {
  const above = new Map();
  let { managerId } = member;
  while (managerId && !above.has(managerId)) {
    const manager = await fetchMember(company, managerId, transaction);
    // While an import runs, a manager's row may be still to come.
    if (!manager) break;
    above.set(managerId, manager);
    ({ managerId } = manager);
  }
  return [...above.values()].filter((manager) => withFormer || manager.active);
}

/** A member's managers, nearest first, and then the other admins, those who have signed in first. */
export async function* peopleAbove(company, member, transaction) {
  yield* await fetchManagersAbove(company, member, transaction);
  const admins = await fetchAdmins(company, transaction);
  yield* admins.filter(({ id }) => id !== member.id).sort((a, b) => !a.userId - !b.userId);
}

export const fetchAdmins = (company, transaction) =>
  fetchRows(activeMembersOf(company).where('role', '==', 'admin'), transaction);

export const fetchDutyHolders = (company, duty, transaction) =>
  fetchRows(activeMembersOf(company).where('duties', 'array-contains', duty), transaction);

/** Today's members whose record has this `email` or `phone`, each with the `kind` that matched. */
export async function fetchContactHolders(company, contacts, transaction) {
  const holders = CONTACT_KINDS.filter((kind) => contacts[kind]).map(async (kind) => {
    const query = activeMembersOf(company).where(kind, '==', contacts[kind]);
    return (await fetchRows(query, transaction)).map((member) => ({ ...member, kind }));
  });
  return (await Promise.all(holders)).flat();
}

/** The records, in any company, that have this contact of a `kind`. */
export const fetchRecordsWith = (kind, contact) =>
  fetchRows(
    database()
      .collectionGroup('members')
      .where('active', '==', true)
      .where(kind, '==', contact)
      .limit(MOST_PER_CONTACT),
  );

export async function checkRoomForOneMore(company) {
  if ((await fetchCount(activeMembersOf(company))) < LIMITS.companyMembers) return;
  throw new Refusal(
    t('This company has reached {most, number} members.', { most: LIMITS.companyMembers }),
  );
}

export const directReportsOf = (company, managerId) =>
  activeMembersOf(company).where('managerId', '==', managerId);

export const fetchDirectReports = (company, managerId, transaction) =>
  fetchRows(directReportsOf(company, managerId), transaction);

export function checkMovedCount(count) {
  if (count <= LIMITS.movedAtOnce) return;
  throw new Refusal(
    t(
      'This would move {count, number} people, and one change can move {most, number}. Move some of them first.',
      { count, most: LIMITS.movedAtOnce },
    ),
  );
}
