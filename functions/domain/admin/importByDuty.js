import { everyoneUnder } from '../directory/chain.js';
import { staffNumberKey } from '../directory/records.js';
import { t } from '../words.js';
import { obstacleToChange, ownChainObstacle } from './peopleDuty.js';

/** Undoes any change of role on the drafts, and returns `{ problems, notes }` for the People duty's limits. */
export function holdToDuty(entries, members, importer) {
  const notes = [];
  for (const { person, before, after } of entries) {
    const role = before?.role ?? 'employee';
    if (person?.role && person.role !== role)
      notes.push({ row: person.row, message: t('Only the role is skipped: an admin sets that.') });
    after.role = role;
  }

  const wereUnder = new Set(everyoneUnder(importer.id, members));
  const areUnder = new Set(
    everyoneUnder(
      importer.id,
      entries.map(({ after }) => after),
    ),
  );
  const listed = entries.filter(({ person }) => person);
  const rowsByNumber = new Map(
    listed.map(({ person }) => [staffNumberKey(person.staffNumber), person.row]),
  );

  function problemWith({ person, before, after }) {
    const isNewlyUnder =
      areUnder.has(after.id) && !wereUnder.has(before?.id) && after.managerId !== before?.managerId;
    if (person && isNewlyUnder) return { row: person.row, ...ownChainObstacle(), field: 'manager' };
    // Someone who is not in the sheet can still lose their staff number to a row.
    const row =
      person?.row ?? (before.staffNumber && rowsByNumber.get(staffNumberKey(before.staffNumber)));
    const obstacle = row && obstacleToChange(importer, before, after);
    return obstacle ? { row, ...obstacle } : [];
  }
  return { problems: entries.flatMap(problemWith), notes };
}
