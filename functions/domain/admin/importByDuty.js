import { everyoneUnder } from '../directory/chain.js';
import { staffNumberKey } from '../directory/records.js';
import { t } from '../words.js';
import { obstacleToChange, ownChainObstacle } from './peopleDuty.js';

/** Undoes any change of role on the drafts, and returns a note for each row that asked for one. */
function keepRoles(entries) {
  const notes = [];
  for (const { person, before, after } of entries) {
    after.role = before?.role ?? 'employee';
    if (person?.role && person.role !== after.role)
      notes.push({ row: person.row, message: t('Only the role is skipped: an admin sets that.') });
  }
  return notes;
}

/** The rows that hang someone new from the importer's chain, and with them all below. */
function chainProblems(entries, members, importer) {
  const chain = new Set([importer.id, ...everyoneUnder(importer.id, members)]);
  const isInChain = ({ before }) => chain.has(before?.id);
  const managerIds = new Set(entries.filter(isInChain).map(({ after }) => after.id));
  return entries
    .filter((entry) => managerIds.has(entry.after.managerId) && !isInChain(entry))
    .map(({ person }) => ({ ...ownChainObstacle(), row: person.row, field: 'manager' }));
}

function editProblems(entries, importer) {
  const people = entries.flatMap(({ person }) => (person?.staffNumber ? person : []));
  const byNumber = new Map(people.map((person) => [staffNumberKey(person.staffNumber), person]));
  return entries.flatMap(({ person, before, after }) => {
    // Someone who is not in the sheet can still lose their staff number to a row.
    const cause = person ?? byNumber.get(staffNumberKey(before.staffNumber));
    const obstacle = cause && obstacleToChange(importer, before, after);
    return obstacle ? { row: cause.row, ...obstacle } : [];
  });
}

/** Holds the drafts of an import to what the People duty may do: `{ notes, problems }`. */
export const holdToDuty = (entries, members, importer) => ({
  notes: keepRoles(entries),
  problems: [...chainProblems(entries, members, importer), ...editProblems(entries, importer)],
});
