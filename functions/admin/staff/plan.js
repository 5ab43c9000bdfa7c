import { planImport } from '@muster/domain/admin/importPlan';
import { matchMembers } from '@muster/domain/admin/memberMatches';
import { readStaffRows } from '@muster/domain/admin/staffRows';
import { invitesAnotherContact } from '@muster/domain/directory/contactChanges';
import { outlineDepartments } from '@muster/domain/directory/departments';
import { changedFields, describeFields, namesOf } from '@muster/domain/directory/memberChanges';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { withoutRowsOf } from '@muster/domain/sheets/rows';
import { say, t } from '@muster/domain/words';
import { fetchEveryoneWithHistory } from '../../directory/contactHistory.js';
import { fetchDepartments } from '../../directory/departments.js';
import { fetchIdsWithPrivateItems } from '../../directory/reissue.js';

function describeChanges(
  { entries, membersAfter, newDepartments, newWorkplaces },
  departments,
  company,
) {
  const membersBefore = entries.flatMap(({ before }) => before ?? []);
  const outline = outlineDepartments([...departments, ...newDepartments]);
  const names = namesOf(
    [membersBefore, membersAfter, outline, workplacesOf(company), newWorkplaces].flat(),
  );

  function describe({ person, before, after }) {
    const fields = changedFields(before, after);
    const { name, ...details } = fields;
    return {
      row: person?.row,
      kind: before ? 'updated' : 'added',
      name: before?.name ?? name,
      details: say(describeFields(before ? fields : details, names, before)),
    };
  }
  const likeMain = t(
    'It gets the hours and time zone of {name}. Give it a location under Workplaces.',
    {
      name: company.officeName,
    },
  );
  return [
    ...newWorkplaces.map(({ id }) => ({
      kind: 'workplace',
      name: names.get(id),
      details: likeMain,
    })),
    ...newDepartments.map(({ id }) => ({ kind: 'department', name: names.get(id) })),
    ...entries.map(describe),
  ];
}

const noteReissues = (entries) =>
  entries
    .filter(({ before, after }) => before && before.id !== after.id)
    .map(({ person }) => ({
      row: person.row,
      message: t('What was sent so far does not pass to the new contact.'),
    }));

/** Holds a staff sheet against the company as it stands. */
export async function fetchPlan(sheet, { input, caller, company, settings }) {
  const [everyone, departments] = await Promise.all([
    fetchEveryoneWithHistory(company),
    fetchDepartments(company),
  ]);
  const read = readStaffRows(sheet, settings.country);
  const matched = matchMembers(read, everyone, input.answers);
  const people = withoutRowsOf(matched.problems, matched.people);
  const reinvitedIds = people
    .filter((person) => person.member && invitesAnotherContact(person.member, person))
    .map(({ member }) => member.id);

  const plan = planImport({
    people,
    members: everyone.filter(({ active }) => active),
    departments,
    company: settings,
    importer: caller,
    addressedIds: await fetchIdsWithPrivateItems(company, reinvitedIds),
    newId: () => company.collection('members').doc().id,
  });
  return {
    ...matched,
    ...plan,
    changes: describeChanges(plan, departments, settings),
    problems: [read, matched, plan].flatMap(({ problems }) => problems),
    notes: [...read.notes, ...plan.notes, ...noteReissues(plan.entries)],
  };
}
