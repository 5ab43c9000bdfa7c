// The contacts that a member had earlier are their `past`, and those that were `trusted` are so again
// if they come back. Every colleague reads a member's record, so these are kept apart, for the server.
import { indexById } from '@muster/domain/lists';
import { fetchRow, fetchRows } from '../platform/database.js';

const historiesOf = (company) => company.collection('contactHistories');

const withHistory = (member, row) => ({
  ...member,
  history: { past: row?.past ?? [], trusted: row?.trusted ?? [] },
});

export const writeHistory = (writer, company, memberId, history) =>
  writer.set(historiesOf(company).doc(memberId), history, { merge: true });

export const fetchWithHistory = async (company, member, transaction) =>
  withHistory(member, await fetchRow(historiesOf(company).doc(member.id), transaction));

/** Everyone who is or was in the company. */
export async function fetchEveryoneWithHistory(company) {
  const [members, histories] = await Promise.all([
    fetchRows(company.collection('members')),
    fetchRows(historiesOf(company)).then(indexById),
  ]);
  return members.map((member) => withHistory(member, histories.get(member.id)));
}
