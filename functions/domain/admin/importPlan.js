import { CONTACT_KINDS } from '../directory/contact.js';
import { needsReissue, withContactsChanged } from '../directory/contactChanges.js';
import { changedFields } from '../directory/memberChanges.js';
import { createPersonFinder } from '../directory/personFinder.js';
import { canRunCompany, newMember, staffNumberKey } from '../directory/records.js';
import { idsInLoops } from '../directory/tree.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { hasRole } from '../roles.js';
import { withoutRowsOf } from '../sheets/rows.js';
import { t } from '../words.js';
import { planDepartments } from './departmentPlan.js';
import { holdToDuty } from './importByDuty.js';
import { managerLoop, unclearManager } from './managerProblems.js';
import { planWorkplaces } from './workplacePlan.js';

const withoutBlanks = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

const staleContactsOf = ({ member, ...person }) =>
  CONTACT_KINDS.filter((kind) => member?.userId && member.history.past.includes(person[kind]));

/** What a row sets. HR's sheet may lag behind a member, and does not bring back an earlier contact. */
function fieldsOf(person) {
  const { name, title, staffNumber, email, phone, role, startDate, language, member } = person;
  const fields = { name, title, staffNumber, email, phone, role, startDate, language };
  for (const kind of staleContactsOf(person)) fields[kind] = '';
  if (member && staffNumberKey(member.staffNumber) === staffNumberKey(staffNumber))
    fields.staffNumber = '';
  return withoutBlanks(fields);
}

const staleContacts = (people) =>
  people.flatMap((person) =>
    staleContactsOf(person).map((kind) => ({
      row: person.row,
      message: t(
        '{kind, select, email {Only the email {contact} is skipped: it has been changed in Muster since.} other {Only the phone {contact} is skipped: it has been changed in Muster since.}}',
        { kind, contact: person[kind] },
      ),
    })),
  );

/**
 * One `{ before, after, person }` for everyone who is in the company or the sheet. A member's
 * `contactFields` change along with their contacts.
 */
function draftEntries({ people, members, departmentIds, workplaceIds, addressedIds, newId }) {
  const addressed = new Set(addressedIds);
  const newIds = new Map();
  const listed = people.map((person) => {
    const { row, member: before } = person;
    const placed = withoutBlanks({ departmentId: departmentIds.get(row) });
    if (workplaceIds.has(row)) placed.workplaceId = workplaceIds.get(row);
    const after = { ...(before ?? newMember({ id: newId() })), ...fieldsOf(person), ...placed };
    if (!before) return { person, before, after };

    const change = [before, after, addressed.has(before.id)];
    if (needsReissue(...change)) newIds.set(before.id, newId());
    return { person, before, after, contactFields: withContactsChanged(...change) };
  });

  const matched = new Set(listed.map(({ before }) => before));
  const others = members.filter((member) => !matched.has(member));
  const entries = [
    ...listed,
    ...others.map((before) => ({ person: null, before, after: { ...before } })),
  ];
  const givenNumbers = new Set(people.map(({ staffNumber }) => staffNumberKey(staffNumber)));
  for (const { person, after } of entries) {
    for (const field of ['id', 'managerId'])
      after[field] = newIds.get(after[field]) ?? after[field];
    if (!person?.staffNumber && givenNumbers.has(staffNumberKey(after.staffNumber)))
      after.staffNumber = '';
  }
  return entries;
}

/** Sets managers on the drafts, and returns `{ problems, notes }`. */
function assignManagers(entries, members, country) {
  const findMember = createPersonFinder(members, country);
  const onRow = new Map(entries.map((entry) => [entry.person?.row, entry]));
  const ofMember = new Map(entries.map((entry) => [entry.before, entry]));
  const managed = entries.filter(({ person }) => person?.manager);
  const [problems, notes] = [[], []];

  for (const { person, after } of managed) {
    const matches = onRow.has(person.managerRow)
      ? [onRow.get(person.managerRow)]
      : findMember(person.manager).map((member) => ofMember.get(member));
    const [manager] = matches;
    if (matches.length === 0 && person.managerRow) {
      const message = t('Only the manager “{manager}” is skipped, as their own row is.', {
        manager: person.manager,
      });
      notes.push({ row: person.row, message });
    } else if (matches.length !== 1) {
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
  return {
    problems: [...problems, ...loops.map(({ person }) => managerLoop(person))],
    notes,
  };
}

function lostAdmins(entries) {
  if (entries.some(({ after }) => canRunCompany(after))) return [];
  return entries
    .filter(({ before }) => before && canRunCompany(before))
    .map(({ person }) => ({
      row: person.row,
      message: t('{name} must stay an admin, or the company would have none.', {
        name: person.name,
      }),
    }));
}

function planRows({ people, members, departments, addressedIds, ...context }) {
  const { company, importer, newId } = context;
  const placed = planDepartments(people, departments, newId);
  const sited = planWorkplaces(people, context);
  const [departmentIds, workplaceIds] = [placed.idsByRow, sited.idsByRow];
  const entries = draftEntries({
    people,
    members,
    departmentIds,
    workplaceIds,
    addressedIds,
    newId,
  });
  if (entries.length > LIMITS.companyMembers) {
    throw new Refusal(
      t('This would make {count, number} members. A company can have {most, number}.', {
        count: entries.length,
        most: LIMITS.companyMembers,
      }),
    );
  }

  const checks = [placed, sited, assignManagers(entries, members, company.country)];
  if (!hasRole(importer, 'admin')) checks.push(holdToDuty(entries, members, importer));
  const isChanged = ({ before, after }) => Object.keys(changedFields(before, after)).length > 0;
  return {
    people,
    problems: [...checks.flatMap(({ problems }) => problems), ...lostAdmins(entries)],
    notes: [...staleContacts(people), ...checks.flatMap(({ notes = [] }) => notes)],
    entries: entries.filter(isChanged),
    membersAfter: entries.map(({ after }) => after),
    newDepartments: placed.added,
    newWorkplaces: sited.added,
  };
}

/**
 * Works out what a sheet would do to today's `members` and `departments`. An empty cell changes
 * nothing, and nor does a row with a problem. `people` come from `matchMembers`, and `addressedIds`
 * have been sent something private. Its `entries` are the members that change.
 */
export function planImport(given) {
  const { problems, ...plan } = planRows(given);
  if (problems.length === 0) return { problems, ...plan };
  const rest = planImport({ ...given, people: withoutRowsOf(problems, given.people) });
  return { ...rest, problems: [...problems, ...rest.problems] };
}
