import { CONTACT_KINDS, parseEmail, parsePhone } from '../directory/contact.js';
import { MEMBER_FIELDS } from '../directory/memberChanges.js';
import { staffNumberKey } from '../directory/records.js';
import { idsInLoops } from '../directory/tree.js';
import { groupBy } from '../groupBy.js';
import { Refusal } from '../refusal.js';
import { t } from '../words.js';
import { signOfLeaving } from './leavers.js';
import { createPersonFinder, managerLoop, unclearManager } from './personFinder.js';
import { readIdentity, readPerson } from './staffPerson.js';

const MEANS_EMPTY = /^([-–—?]+|#?n\/a|#[\w/]+[!?]|none|null)$/i;
const TOTAL_LINE = /^((grand |sub)?totals?|summe|gesamt)\b|^[合总]计/i;

export const NAME_FIELDS = ['name', 'reversedName', 'firstName', 'lastName'];

/** A cell's text, without what spreadsheets add to keep it from being read as a number or formula. */
export const cleanCell = (text) =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '');

// Null is a real surname.
const withoutPlaceholder = (field, text) =>
  field === 'lastName' && text === 'Null' ? text : text.replace(MEANS_EMPTY, '');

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
          message: t('The {field} {value} is also on row {row}. Each person needs their own.', {
            field: MEMBER_FIELDS[field],
            value: person[field],
            row: holders[index === 0 ? 1 : 0].row,
          }),
        })),
      ),
  );

/** Gives each person the `managerRow` of a manager who is in the sheet. Others may be in the company. */
function linkManagers(unlinked, leavers, country) {
  const [find, findLeaver] = [unlinked, leavers].map((some) => createPersonFinder(some, country));
  const problems = [];
  const people = unlinked.map((person) => {
    if (!person.manager) return { ...person, managerRow: null };
    const matches = find(person.manager);
    if (matches.length > 1) problems.push(unclearManager(person, matches));
    const [manager, other] = matches.length > 0 ? matches : findLeaver(person.manager);
    return { ...person, managerRow: manager && !other ? manager.row : null };
  });

  const managerRows = new Map(people.map(({ row, managerRow }) => [row, managerRow]));
  const looping = idsInLoops(managerRows.keys(), (row) => managerRows.get(row));
  const loops = people.filter(({ row }) => looping.has(row)).map(managerLoop);
  return { people, problems: [...problems, ...loops] };
}

export const holdsContact = (cells, country) =>
  cells.some((text) => parseEmail(text) || parsePhone(text, country));

/** A department can be called "Total Rewards", so a row with a name or a contact is never a total. */
function isTotal(cells, cell, country) {
  const label = cells.find(Boolean);
  const isName = (text) => text !== label && /\p{L}/u.test(text) && !/^\d/.test(text);
  return (
    TOTAL_LINE.test(label) &&
    !NAME_FIELDS.map(cell).some(isName) &&
    !holdsContact(CONTACT_KINDS.map(cell), country)
  );
}

/** A second phone column often holds a switchboard or an extension, which is nobody's own number. */
function createOwnNumberTest(rows, column, country) {
  const uses = groupBy(rows, ({ cells }) => cells[column]);
  return (text) => uses.get(text)?.length === 1 && parsePhone(text, country) !== null;
}

/**
 * Reads `{ row, cells }` rows as `{ people, skipped, problems }`, and each row is in one of them.
 * `mapping` gives each column's field. A leaver's skipped row has their `person`.
 */
export function readStaffRows(rows, { headers, mapping, country }) {
  const isOwnNumber = createOwnNumberTest(rows, mapping.indexOf('secondPhone'), country);
  const [people, skipped, problems] = [[], [], []];

  function readRow({ row, cells }) {
    function cell(field) {
      const text = withoutPlaceholder(field, cells[mapping.indexOf(field)] ?? '');
      return field !== 'secondPhone' || isOwnNumber(text) ? text : '';
    }
    if (cells.join() === headers.join())
      return skipped.push({ row, message: t('It repeats the header.') });
    if (isTotal(cells, cell, country)) return skipped.push({ row, message: t('It is a total.') });
    if (cells.slice(headers.length).some(Boolean)) {
      throw new Refusal(
        t(
          'This row has more cells than the header. Put quotes around text that holds the separator.',
        ),
      );
    }

    const message = signOfLeaving(cell);
    if (!message) return people.push({ row, ...readPerson(cell, country) });
    const person = { row, ...readIdentity(cell, country) };
    skipped.push({ row, name: person.name, message, person });
  }

  for (const line of rows) {
    try {
      readRow(line);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push({ row: line.row, message: error.message });
    }
  }

  const linked = linkManagers(
    people,
    skipped.flatMap(({ person }) => person ?? []),
    country,
  );
  return {
    people: linked.people,
    skipped,
    problems: byRow([...problems, ...sharedValues(people), ...linked.problems]),
  };
}

export const byRow = (problems) => problems.sort((a, b) => a.row - b.row);
