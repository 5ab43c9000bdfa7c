import { matchMembers, planImport } from '@muster/domain/admin/importPlan';
import { changedFields, describeFields, namesOf } from '@muster/domain/admin/memberChanges';
import { invitesAnotherContact } from '@muster/domain/directory/records';
import { fetchDepartments } from '../../directory/departments.js';
import { fetchRow, fetchRows } from '../../platform/database.js';
import { fetchIdsWithPrivateItems } from '../reissue.js';
import { readStaffSheet } from './readStaffSheet.js';

/** Reads an uploaded sheet against the company as it stands. With any problem, nothing is planned. */
export async function fetchPlan(company, { base64, fileName, mapping }) {
  const { country } = await fetchRow(company);
  const sheet = await readStaffSheet(Buffer.from(base64, 'base64'), { fileName, country, mapping });
  const nothing = {
    ...sheet,
    changes: [],
    newDepartments: [],
    membersAfter: [],
    former: [],
    departments: [],
  };
  if (sheet.problems.length > 0) return nothing;

  const [everyone, departments] = await Promise.all([
    fetchRows(company.collection('members')),
    fetchDepartments(company),
  ]);
  const members = everyone.filter(({ active }) => active);
  const people = matchMembers(sheet.people, members);
  const reinvitedIds = people
    .filter((person) => person.matches[0] && invitesAnotherContact(person.matches[0], person))
    .map(({ matches }) => matches[0].id);

  const plan = planImport({
    people,
    members,
    departments,
    country,
    reissuedIds: await fetchIdsWithPrivateItems(company, reinvitedIds),
    newId: () => company.collection('members').doc().id,
  });
  if (plan.problems.length > 0) return { ...nothing, problems: plan.problems };
  return { ...sheet, ...plan, departments, former: everyone.filter(({ active }) => !active) };
}

export function countChanges({ people, changes, newDepartments }) {
  const added = changes.filter(({ before }) => !before).length;
  return {
    added,
    updated: changes.length - added,
    unchanged: people.length - changes.filter(({ person }) => person).length,
    departments: newDepartments.length,
  };
}

/** Each change in words. Its `kind` is 'added', 'returning', 'updated' or 'reissued'. */
export function describeChanges({ changes, membersAfter, departments, newDepartments, former }) {
  const membersBefore = changes.flatMap(({ before }) => before ?? []);
  const names = namesOf([...membersBefore, ...membersAfter, ...departments, ...newDepartments]);
  const formerContacts = new Set(
    former.flatMap(({ email, phone }) => [email, phone]).filter(Boolean),
  );

  function kindOf(before, { id, email, phone }) {
    if (before) return before.id === id ? 'updated' : 'reissued';
    return formerContacts.has(email) || formerContacts.has(phone) ? 'returning' : 'added';
  }

  return changes.map(({ before, after }) => {
    const fields = changedFields(before, after);
    const { name, ...details } = fields;
    return {
      kind: kindOf(before, after),
      name: before?.name ?? name,
      details: describeFields(before ? fields : details, names, before),
    };
  });
}
