import { CONTACT_KINDS } from '../auth/contact.js';
import { canRunCompany, newMember } from '../directory/records.js';
import { idsInLoops } from '../directory/tree.js';
import { groupBy } from '../groupBy.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { formatCount } from '../text.js';
import { planDepartments } from './departmentPlan.js';
import { changedFields } from './memberChanges.js';
import { createPersonFinder, managerLoop, unclearManager } from './personFinder.js';
import { byRow } from './staffRows.js';

/** Gives each person of a sheet their `matches`: the members who have their email or phone. */
export function matchMembers(people, members) {
  const holders = new Map(
    members.flatMap((member) => CONTACT_KINDS.map((kind) => [member[kind], member])),
  );
  holders.delete('');
  return people.map((person) => {
    const found = CONTACT_KINDS.map((kind) => holders.get(person[kind]));
    return { ...person, matches: [...new Set(found.filter(Boolean))] };
  });
}

function unclearMatches(people) {
  const rowsByMember = groupBy(people, ({ matches }) => matches[0]);
  return people.flatMap(({ row, matches: [member, other] }) => {
    if (other) {
      return { row, message: `The email is ${member.name}’s, but the phone is ${other.name}’s.` };
    }
    const twin = member && rowsByMember.get(member).find((person) => person.row !== row);
    return twin ? { row, message: `This row and row ${twin.row} are both ${member.name}.` } : [];
  });
}

const withoutBlanks = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

/** One `{ before, after, person }` for everyone who is in the company or the sheet. */
function draftEntries({ people, members, departmentIds, reissuedIds, newId }) {
  const newIds = new Map(reissuedIds.map((id) => [id, newId()]));
  const current = (id) => newIds.get(id) ?? id;
  const carry = (member) => ({
    ...member,
    id: current(member.id),
    managerId: current(member.managerId),
  });

  const listed = people.map((person) => {
    const { row, name, title, email, phone, role, matches } = person;
    const [before = null] = matches;
    const cells = { name, title, email, phone, role, departmentId: departmentIds.get(row) };
    const start = before ? carry(before) : newMember({ id: newId() });
    return { person, before, after: { ...start, ...withoutBlanks(cells) } };
  });
  const matched = new Set(listed.map(({ before }) => before));
  const others = members.filter((member) => !matched.has(member));
  return [...listed, ...others.map((before) => ({ person: null, before, after: carry(before) }))];
}

/** Sets managers on the drafts, and returns the problems. */
function assignManagers(entries, members, country) {
  const findMember = createPersonFinder(members, country);
  const onRow = new Map(entries.map((entry) => [entry.person?.row, entry]));
  const ofMember = new Map(entries.map((entry) => [entry.before, entry]));
  const managed = entries.filter(({ person }) => person?.manager);
  const problems = [];

  for (const { person, after } of managed) {
    const matches = person.managerRow
      ? [onRow.get(person.managerRow)]
      : findMember(person.manager).map((member) => ofMember.get(member));
    const [manager] = matches;
    if (matches.length !== 1) {
      problems.push(unclearManager(person, matches));
    } else if (after.managerId !== manager.after.id) {
      after.managerId = manager.after.id;
      if (!manager.person?.role && manager.after.role === 'employee')
        manager.after.role = 'manager';
    }
  }

  const managerIds = new Map(entries.map(({ after }) => [after.id, after.managerId]));
  const looping = idsInLoops(managerIds.keys(), (id) => managerIds.get(id));
  const loops = managed.filter(({ after }) => looping.has(after.id));
  return [...problems, ...loops.map(({ person }) => managerLoop(person))];
}

function lostAdmins(entries) {
  if (entries.some(({ after }) => canRunCompany(after))) return [];
  return entries
    .filter(({ before }) => before && canRunCompany(before))
    .map(({ person }) => ({
      row: person.row,
      message: `${person.name} must stay an admin, or the company would have none.`,
    }));
}

/**
 * Works out what a sheet would do to today's `members` and `departments`. An empty cell changes
 * nothing. `people` come from `matchMembers`, and the members in `reissuedIds` get a new record.
 * Returns `{ problems, changes, membersAfter, newDepartments }`.
 */
export function planImport({ people, members, departments, reissuedIds, country, newId }) {
  const placed = planDepartments(people, departments, newId);
  const departmentIds = placed.idsByRow;
  const entries = draftEntries({ people, members, departmentIds, reissuedIds, newId });
  if (entries.length > LIMITS.companyMembers) {
    throw new Refusal(
      `This would make ${formatCount(entries.length)} members. A company can have ${formatCount(LIMITS.companyMembers)}.`,
    );
  }

  const problems = byRow([
    ...unclearMatches(people),
    ...placed.problems,
    ...assignManagers(entries, members, country),
    ...lostAdmins(entries),
  ]);
  const isChanged = ({ before, after }) => Object.keys(changedFields(before, after)).length > 0;
  return {
    problems,
    changes: entries.filter(isChanged),
    membersAfter: entries.map(({ after }) => after),
    newDepartments: placed.added,
  };
}
