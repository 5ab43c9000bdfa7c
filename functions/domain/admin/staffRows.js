import { CONTACT_KINDS } from '../auth/contact.js';
import { DEEPEST_DEPARTMENT, PATH_SEPARATOR } from '../directory/departments.js';
import { idsInLoops } from '../directory/tree.js';
import { groupBy } from '../groupBy.js';
import { Refusal } from '../refusal.js';
import { nameField, validate } from '../schema.js';
import { createPersonFinder, managerLoop, unclearManager } from './personFinder.js';
import { readContacts } from './schemas.js';
import { readRole } from './staffColumns.js';

const MEANS_EMPTY = /^([-–—?]+|#?n\/a|none|null)$/i;
const TOTAL_LINE = /^(grand |sub)?totals?\b/i;
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+?\d+$/i;

const NAME = nameField.label('The name');
const TITLE = nameField.allow('').label('The job title');
const DEPARTMENT = nameField.label('A department’s name');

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

function readDepartment(text) {
  const names = text.split(PATH_SEPARATOR).filter((name) => name.trim());
  if (names.length <= DEEPEST_DEPARTMENT) return names.map((name) => validate(DEPARTMENT, name));
  throw new Refusal(`A department can have at most ${DEEPEST_DEPARTMENT} levels.`);
}

function readPerson(cell, country) {
  const name = validate(NAME, cell('name') || `${cell('firstName')} ${cell('lastName')}`);
  const phone = cell('phone').replace(/^(\d+)[.,]0+$/, '$1');
  if (ROUNDED_NUMBER.test(phone)) {
    throw new Refusal(
      `The spreadsheet rounded the phone number to ${phone}. Format the column as text and type it again.`,
    );
  }
  const role = cell('role') && readRole(cell('role'));
  if (role === undefined) {
    throw new Refusal(`The role “${cell('role')}” is not employee, manager or admin.`);
  }
  return {
    name,
    ...readContacts({ email: cell('email'), phone }, country),
    title: validate(TITLE, cell('title')),
    department: readDepartment(cell('department')),
    manager: cell('manager'),
    staffNumber: cell('staffNumber'),
    role,
  };
}

const sharedContacts = (people) =>
  CONTACT_KINDS.flatMap((kind) =>
    [...groupBy(people, (person) => person[kind])]
      .filter(([value, holders]) => value && holders.length > 1)
      .flatMap(([value, holders]) =>
        holders.map(({ row }, index) => ({
          row,
          message: `The ${kind} ${value} is also on row ${holders[index === 0 ? 1 : 0].row}. Each person needs their own.`,
        })),
      ),
  );

/** Gives each person the `managerRow` of a manager who is in the sheet. Others may be in the company. */
function linkManagers(unlinked, country) {
  const find = createPersonFinder(unlinked, country);
  const problems = [];
  const people = unlinked.map((person) => {
    const matches = person.manager ? find(person.manager) : [];
    if (matches.length > 1) problems.push(unclearManager(person, matches));
    return { ...person, managerRow: matches.length === 1 ? matches[0].row : null };
  });

  const managerRows = new Map(people.map(({ row, managerRow }) => [row, managerRow]));
  const looping = idsInLoops(managerRows.keys(), (row) => managerRows.get(row));
  const loops = people.filter(({ row }) => looping.has(row)).map(managerLoop);
  return { people, problems: [...problems, ...loops] };
}

function isFurniture({ cells }, headers) {
  const filled = cells.filter(Boolean);
  const isTotal = TOTAL_LINE.test(filled[0]) && !/@|\d{3}\D?\d{4}/.test(filled.join('; '));
  return isTotal || cells.join() === headers.join();
}

/** Reads `{ row, cells }` rows as `{ people, problems }`. `mapping` gives each column's field. */
export function readStaffRows(rows, { headers, mapping, country }) {
  const people = [];
  const problems = [];
  for (const { row, cells } of rows.filter((line) => !isFurniture(line, headers))) {
    const cell = (field) => withoutPlaceholder(field, cells[mapping.indexOf(field)] ?? '');
    try {
      if (cells.slice(headers.length).some(Boolean)) {
        throw new Refusal(
          'This row has more cells than the header. Put quotes around text that holds the separator.',
        );
      }
      people.push({ row, ...readPerson(cell, country) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push({ row, message: error.message });
    }
  }

  const linked = linkManagers(people, country);
  return {
    people: linked.people,
    problems: byRow([...problems, ...sharedContacts(people), ...linked.problems]),
  };
}

export const byRow = (problems) => problems.sort((a, b) => a.row - b.row);
