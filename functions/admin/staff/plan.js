import { planImport } from '@muster/domain/admin/importPlan';
import { changedFields, describeFields, namesOf } from '@muster/domain/directory/memberChanges';
import { matchMembers } from '@muster/domain/admin/memberMatches';
import { byRow } from '@muster/domain/admin/staffRows';
import { invitesAnotherContact } from '@muster/domain/directory/contactChanges';
import { outlineDepartments } from '@muster/domain/directory/departments';
import { say } from '@muster/domain/words';
import { fetchEveryoneWithHistory } from '../../directory/contactHistory.js';
import { fetchDepartments } from '../../directory/departments.js';
import { fetchRow } from '../../platform/database.js';
import { fetchIdsWithPrivateItems } from '../../directory/reissue.js';
import { readStaffSheet } from './readStaffSheet.js';

const NOTHING = {
  people: [],
  questions: [],
  skipped: [],
  skippedCells: [],
  changes: [],
  newDepartments: [],
  membersAfter: [],
  departments: [],
};

/** Reads an uploaded sheet against the company as it stands. With any problem, nothing is planned. */
export async function fetchPlan(company, { base64, fileName, mapping, answers }) {
  const { country } = await fetchRow(company);
  const sheet = await readStaffSheet(Buffer.from(base64, 'base64'), { fileName, country, mapping });
  const { columns } = sheet;
  if (sheet.problems.length > 0) return { ...NOTHING, columns, problems: sheet.problems };

  const [everyone, departments] = await Promise.all([
    fetchEveryoneWithHistory(company),
    fetchDepartments(company),
  ]);
  const matched = matchMembers(sheet, everyone, answers);
  const reinvitedIds = matched.people
    .filter((person) => person.member && invitesAnotherContact(person.member, person))
    .map(({ member }) => member.id);

  const plan = planImport({
    people: matched.people,
    members: everyone.filter(({ active }) => active),
    departments,
    country,
    addressedIds: await fetchIdsWithPrivateItems(company, reinvitedIds),
    newId: () => company.collection('members').doc().id,
  });
  const problems = byRow([...matched.problems, ...plan.problems]);
  // Two answers can clash, so the questions stay open to change.
  if (problems.length > 0) return { ...NOTHING, columns, problems, questions: matched.questions };
  return { ...matched, ...plan, departments, columns };
}

export function countChanges({ people, changes, newDepartments, skipped, questions }) {
  const added = changes.filter(({ before }) => !before).length;
  return {
    added,
    updated: changes.length - added,
    unchanged: people.length - changes.filter(({ person }) => person).length,
    skipped: skipped.length + questions.filter(({ answer }) => answer === 'skip').length,
    departments: newDepartments.length,
  };
}

function kindOf(before, after) {
  if (!before) return 'added';
  return before.id === after.id ? 'updated' : 'reissued';
}

/** Each change in words. Its `kind` is 'department', 'added', 'updated' or 'reissued'. */
export function describeChanges({ changes, membersAfter, departments, newDepartments }) {
  const membersBefore = changes.flatMap(({ before }) => before ?? []);
  const outline = outlineDepartments([...departments, ...newDepartments]);
  const names = namesOf([...membersBefore, ...membersAfter, ...outline]);

  function describe({ before, after }) {
    const fields = changedFields(before, after);
    const { name, ...details } = fields;
    return {
      kind: kindOf(before, after),
      name: before?.name ?? name,
      details: say(describeFields(before ? fields : details, names, before)),
    };
  }
  return [
    ...newDepartments.map(({ id }) => ({ kind: 'department', name: names.get(id), details: '' })),
    ...changes.map(describe),
  ];
}
