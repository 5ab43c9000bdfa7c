import { groupBy } from '../groupBy.js';
import { descendantsOf } from './tree.js';

const activeReports = (members) =>
  groupBy(
    members.filter((member) => member.active),
    (member) => member.managerId,
  );

/** The ids of the active members who report to a manager, directly or through others. */
export const everyoneUnder = (managerId, members) =>
  descendantsOf(managerId, activeReports(members));

/** Maps each manager's id to the sorted ids of everyone under them. */
export function chainsOf(members) {
  const reports = activeReports(members);
  const managerIds = [...reports.keys()].filter(Boolean);
  return new Map(managerIds.map((id) => [id, descendantsOf(id, reports).sort()]));
}

/** A member's managers who are in the company today, nearest first. */
export function managersAbove(member, membersById) {
  const above = new Set();
  let manager = membersById.get(member?.managerId);
  while (manager && !above.has(manager)) {
    above.add(manager);
    manager = membersById.get(manager.managerId);
  }
  return [...above].filter(({ active }) => active);
}
