// One row of a staff sheet. `cell(field)` gives the text in that field's column.
import { parseEmail, parsePhone } from '../directory/contact.js';
import { DEEPEST_DEPARTMENT, PATH_SEPARATOR } from '../directory/departments.js';
import { plainStaffNumber } from '../directory/records.js';
import { Refusal } from '../refusal.js';
import { nameField, validate } from '../schema.js';
import { t } from '../words.js';
import { readContacts, staffNumberField } from './schemas.js';
import { readRole } from './staffColumns.js';

const ROUNDED_NUMBER = /^\d[.,]\d+e\+?\d+$|^\de\+\d+$/i;

const NAME = nameField.label('The name');
const TITLE = nameField.allow('').label('The job title');
const STAFF_NUMBER = staffNumberField.label('The staff number');
const DEPARTMENT = nameField.label('A department’s name');

function nameIn(cell) {
  const parts = ['firstName', 'lastName', 'secondLastName'].map(cell);
  return (
    cell('name') ||
    cell('reversedName').replace(/^(.*),(.*)$/, '$2 $1') ||
    parts.join(' ')
  ).trim();
}

function unrounded(text, field) {
  if (!ROUNDED_NUMBER.test(text)) return text;
  throw new Refusal(
    t(
      '{field, select, phone {The spreadsheet rounded the phone number to {text}.} other {The spreadsheet rounded the staff number to {text}.}} Format the column as text and type it again.',
      { field, text },
    ),
  );
}

/** A private address or number shows in the Directory, so it serves only someone who has no other. */
function contactsIn(cell) {
  const usual = { email: cell('email'), phone: cell('phone') || cell('secondPhone') };
  const { email, phone } =
    usual.email || usual.phone ? usual : { email: cell('spareEmail'), phone: cell('sparePhone') };
  return { email, phone: unrounded(phone, 'phone').replace(/^(\d+)[.,]0+$/, '$1') };
}

function readDepartment(text) {
  const names = text.split(PATH_SEPARATOR).filter((name) => name.trim());
  if (names.length <= DEEPEST_DEPARTMENT) return names.map((name) => validate(DEPARTMENT, name));
  throw new Refusal(
    t('A department can have at most {most} levels.', { most: DEEPEST_DEPARTMENT }),
  );
}

export function readPerson(cell, country) {
  const name = validate(NAME, nameIn(cell));
  if (/^\d+$/.test(name))
    throw new Refusal(t('The name “{name}” is a number. Check the columns.', { name }));
  const role = cell('role') && readRole(cell('role'));
  if (role === undefined) {
    throw new Refusal(
      t('The role “{role}” is not employee, manager or admin.', { role: cell('role') }),
    );
  }
  return {
    name,
    ...readContacts(contactsIn(cell), country),
    title: validate(TITLE, cell('title')),
    department: readDepartment(cell('department')),
    manager: cell('manager'),
    staffNumber: validate(
      STAFF_NUMBER,
      plainStaffNumber(unrounded(cell('staffNumber'), 'staffNumber')),
    ),
    role,
  };
}

/** Enough to recognise someone whose row is skipped. Nothing in such a row is a problem. */
export const readIdentity = (cell, country) => ({
  name: nameIn(cell),
  email: parseEmail(cell('email')) ?? '',
  phone: parsePhone(cell('phone'), country) ?? '',
  staffNumber: cell('staffNumber'),
});
