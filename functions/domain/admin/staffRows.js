import { CONTACT_KINDS, parsePhone } from '../directory/contact.js';
import { MEMBER_FIELDS } from '../directory/memberChanges.js';
import { createPersonFinder } from '../directory/personFinder.js';
import { staffNumberKey } from '../directory/records.js';
import { idsInLoops } from '../directory/tree.js';
import { groupBy } from '../groupBy.js';
import { createDateReader } from '../sheets/dates.js';
import { readRows, withoutRowsOf } from '../sheets/rows.js';
import { t } from '../words.js';
import { signOfLeaving } from './leavers.js';
import { managerLoop, unclearManager } from './managerProblems.js';
import { readIdentity, readLanguage, readPerson } from './staffPerson.js';

const UNIQUE = [
  ...CONTACT_KINDS.map((kind) => ({ field: kind, keyOf: String })),
  { field: 'staffNumber', keyOf: staffNumberKey },
];

const sharedValues = (people) =>
  UNIQUE.flatMap(({ field, keyOf }) =>
    [...groupBy(people, (person) => keyOf(person[field]))]
      .filter(([value, holders]) => value && holders.length > 1)
      .flatMap(([, holders]) =>
        holders.map((person, index) => ({
          row: person.row,
          field: person.sourceOf[field],
          message: t('The {field} {value} is also on row {row}. Each person needs their own.', {
            field: MEMBER_FIELDS[field],
            value: person[field],
            row: holders[index === 0 ? 1 : 0].row,
          }),
        })),
      ),
  );

/** Gives each person the `managerRow` of a manager who is in the sheet. Others may be in the company. */
function linkManagers(unlinked, { unread, absent }, country) {
  const find = createPersonFinder([...unlinked, ...unread], country);
  const findAbsent = createPersonFinder(absent, country);
  const problems = [];
  const people = unlinked.map((person) => {
    if (!person.manager) return { ...person, managerRow: null };
    const matches = find(person.manager);
    if (matches.length > 1) problems.push(unclearManager(person, matches));
    const [manager, other] = matches.length > 0 ? matches : findAbsent(person.manager);
    return { ...person, managerRow: manager && !other ? manager.row : null };
  });

  const managerRows = new Map(people.map(({ row, managerRow }) => [row, managerRow]));
  const looping = idsInLoops(managerRows.keys(), (row) => managerRows.get(row));
  const loops = people.filter(({ row }) => looping.has(row)).map(managerLoop);
  return { people, problems: [...problems, ...loops] };
}

/** A second phone column often holds a switchboard or an extension, which is nobody's own number. */
function withOwnNumbersOnly(rows, country) {
  const uses = groupBy(rows, ({ cell }) => cell('secondPhone'));
  const isOwn = (text) => uses.get(text).length === 1 && parsePhone(text, country) !== null;
  return rows.map(({ row, cell }) => ({
    row,
    cell: (field) => (field !== 'secondPhone' || isOwn(cell(field)) ? cell(field) : ''),
  }));
}

const unspokenLanguages = (rows) =>
  rows
    .filter(({ cell }) => cell('language') && !readLanguage(cell('language')))
    .map(({ row, cell }) => ({
      row,
      message: t('Only the language “{language}” is skipped: Muster does not speak it.', {
        language: cell('language'),
      }),
    }));

/**
 * Reads a sheet as `{ people, skipped, problems, notes }`, and each of its `rows` is in one of the first
 * three. A leaver's skipped row has their `person`.
 */
export function readStaffRows({ rows, unusedRows }, country) {
  const readStartDate = createDateReader(rows.map(({ cell }) => cell('startDate')));
  const identify = ({ row, cell }) => ({ row, ...readIdentity(cell, country) });
  const read = readRows(withOwnNumbersOnly(rows, country), (line) => {
    const message = signOfLeaving(line.cell);
    if (!message) return readPerson(line.cell, { country, readStartDate });
    return { name: identify(line).name, message, person: identify(line) };
  });

  const skipped = read.records.filter(({ person }) => person);
  const people = withoutRowsOf(skipped, read.records);
  const unread = withoutRowsOf(read.records, rows).map(identify);
  const absent = [...skipped.map(({ person }) => person), ...unusedRows.map(identify)];
  const linked = linkManagers(people, { unread, absent }, country);
  const problems = [...read.problems, ...sharedValues(people), ...linked.problems];
  return {
    people: withoutRowsOf(problems, linked.people),
    skipped,
    problems,
    notes: unspokenLanguages(withoutRowsOf(skipped, rows)),
  };
}
