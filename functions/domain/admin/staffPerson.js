// One row of a staff sheet. `cell(field)` gives the text in that field's column.
import { parseEmail, parsePhone } from '../directory/contact.js';
import { DEEPEST_DEPARTMENT, PATH_SEPARATOR } from '../directory/departments.js';
import { plainStaffNumber } from '../directory/records.js';
import { Refusal } from '../refusal.js';
import { nameField, validate } from '../schema.js';
import { inField } from '../sheets/rows.js';
import { fold } from '../text.js';
import { t } from '../words.js';
import { checkHasContact, readContact, staffNumberField, startDateField } from './schemas.js';
import { readRole } from './staffFields.js';

const WITH_EXPONENT = /^\d[.,]\d+e\+?\d+$|^\de\+\d+$/i;

const LANGUAGE_NAMES = {
  en: /^(eng?\b|engl|ingles|anglais|英)/,
  es: /^(es\b|spa|espa|castellano|西班牙)/,
  zh: /^(zh|cn\b|chin|mandarin|simplified chinese)|中文|汉语|普通话/,
};

const NAME = nameField.label('The name');
const TITLE = nameField.allow('').label('The job title');
const STAFF_NUMBER = staffNumberField.label('The staff number');
const WORKPLACE = nameField.allow('').label('Workplace');
const DEPARTMENT = nameField.label('A department’s name');

export function nameIn(cell) {
  const parts = ['firstName', 'lastName', 'secondLastName'].map(cell);
  return (
    cell('name') ||
    cell('reversedName').replace(/^(.*),(.*)$/, '$2 $1') ||
    parts.join(' ')
  ).trim();
}

function unrounded(text, field) {
  if (!WITH_EXPONENT.test(text)) return text;
  const [digits, exponent] = text.split(/e/i).map((part) => part.replace(/\D/g, ''));
  if (digits.length === Number(exponent) + 1 && text.includes('+')) return digits;
  throw new Refusal(
    t(
      '{field, select, phone {The spreadsheet rounded the phone number to {text}.} other {The spreadsheet rounded the staff number to {text}.}} Format the column as text and type it again.',
      { field, text },
    ),
  );
}

/** A private address or number shows in the Directory, so it serves only someone who has no other. */
function contactFieldsIn(cell) {
  const usual = ['email', cell('phone') ? 'phone' : 'secondPhone'];
  return usual.some(cell) ? usual : ['spareEmail', 'sparePhone'];
}

/** A phone number as it was typed, before a spreadsheet took it for a figure. */
export const phoneAsTyped = (text) => unrounded(text, 'phone').replace(/^(\d+)[.,]0+$/, '$1');

function readDepartment(text) {
  const names = text.split(PATH_SEPARATOR).filter((name) => name.trim());
  if (names.length <= DEEPEST_DEPARTMENT) return names.map((name) => validate(DEPARTMENT, name));
  throw new Refusal(
    t('A department can have at most {most} levels.', { most: DEEPEST_DEPARTMENT }),
  );
}

function readName(cell) {
  const name = validate(NAME, nameIn(cell));
  if (!/^\d+$/.test(name)) return name;
  throw new Refusal(t('The name “{name}” is a number. Check the columns.', { name }));
}

function readGivenRole(role) {
  if (!role || readRole(role)) return role && readRole(role);
  throw new Refusal(t('The role “{role}” is not employee, manager or admin.', { role }));
}

/** Null for one that Muster does not speak. */
export const readLanguage = (text) =>
  Object.keys(LANGUAGE_NAMES).find((code) =>
    LANGUAGE_NAMES[code].test(fold(text).replace('_', '-')),
  ) ?? null;

export function readPerson(cell, { country, readStartDate }) {
  const read = (field, readText) => inField(field, () => readText(cell(field)));
  const name = read('name', () => readName(cell));
  const [emailField, phoneField] = contactFieldsIn(cell);
  checkHasContact({ email: cell(emailField), phone: cell(phoneField) });

  return {
    name,
    email: read(emailField, (text) => readContact('email', text)),
    phone: read(phoneField, (text) => readContact('phone', phoneAsTyped(text), country)),
    title: read('title', (text) => validate(TITLE, text)),
    department: read('department', readDepartment),
    workplace: read('workplace', (text) => validate(WORKPLACE, text)),
    manager: cell('manager'),
    staffNumber: read('staffNumber', (text) =>
      validate(STAFF_NUMBER, plainStaffNumber(unrounded(text, 'staffNumber'))),
    ),
    role: read('role', readGivenRole),
    startDate: read('startDate', (text) => text && validate(startDateField, readStartDate(text))),
    language: readLanguage(cell('language')),
    sourceOf: { email: emailField, phone: phoneField, staffNumber: 'staffNumber' },
  };
}

/** Enough to recognise someone whose row is left out. */
export const readIdentity = (cell, country) => ({
  name: nameIn(cell),
  email: parseEmail(cell('email')) ?? '',
  phone: parsePhone(cell('phone'), country) ?? '',
  staffNumber: cell('staffNumber'),
});
