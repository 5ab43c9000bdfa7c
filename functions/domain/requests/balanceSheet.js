import { STAFF_FIELDS } from '../admin/staffFields.js';
import { nameKey } from '../directory/personFinder.js';
import { staffNumberKey } from '../directory/records.js';
import { pick } from '../edits.js';
import { groupBy } from '../groupBy.js';
import { Refusal } from '../refusal.js';
import { validate } from '../schema.js';
import { inField, readRows, withoutRowsOf } from '../sheets/rows.js';
import { msg, t } from '../words.js';
import { isCalled } from './leaveTypes.js';
import { balanceField } from './settingSchemas.js';

const LEAVE = '(annual|closing|current)?(leave|holiday|vacation|pto)?';
const IN_HOURS = /\b(h|hrs?|hours?|horas?)\b|小时/i;
const NAMING = ['name', 'reversedName', 'firstName', 'lastName', 'email', 'staffNumber'];

export const BALANCE_LAYOUT = {
  fields: {
    ...pick(STAFF_FIELDS, NAMING),
    leaveType: {
      label: msg('Type'),
      names: ['(leave|absence|timeoff)?(type|policy)|typeofleave|tipo(depermiso)?|(假期)?类型'],
    },
    days: {
      label: msg('Days left'),
      names: [
        `${LEAVE}(days)?(left|remaining)(days|balance)?`,
        `${LEAVE}(days)?balance(days)?`,
        // Beside those above, these are what the year began with.
        `${LEAVE}(days)?available(days|balance)?`,
        `opening${LEAVE}(days)?(balance|days)`,
        'saldo|dias(restantes|pendientes|disponibles)|剩余(天数)?|余额',
        `${LEAVE}days|dias|天数`,
      ],
    },
  },
  needs: [
    { fields: NAMING, problem: msg('No column names the person.') },
    { fields: ['days'], problem: msg('No column holds the days that are left.') },
  ],
};

const KEYS = {
  staffNumber: staffNumberKey,
  email: (text) => text.toLowerCase(),
  name: nameKey,
};

function createMemberFinder(members) {
  const lookups = Object.entries(KEYS).map(([field, keyOf]) => {
    const byKey = groupBy(members, (member) => keyOf(member[field]));
    return (texts) => (texts[field] && byKey.get(keyOf(texts[field]))) || [];
  });

  return (cell) => {
    const name =
      ['name', 'reversedName'].map(cell).find(Boolean) ??
      `${cell('firstName')} ${cell('lastName')}`.trim();
    const texts = { staffNumber: cell('staffNumber'), email: cell('email'), name };
    const [byNumber, byEmail, byName] = lookups.map((lookUp) => lookUp(texts));
    const isOtherPerson = (member) => texts.staffNumber && member.staffNumber;
    const exact = [...new Set([...byNumber, ...byEmail])];
    const found = exact.length > 0 ? exact : byName.filter((member) => !isOtherPerson(member));
    if (found.length === 0) throw new Refusal(t('Nobody in the company fits this row.'));
    if (found.length > 1)
      throw new Refusal(
        t('This row fits several people. Give one person’s email or staff number.'),
      );
    return found[0];
  };
}

function readType(text, types) {
  const fitting = text ? types.filter((type) => isCalled(text, type)) : types;
  if (fitting.length === 1) return fitting[0];
  throw new Refusal(
    t('Name the type of leave in a column of its own: {types}.', {
      types: types.map(({ label }) => label),
    }),
  );
}

// No balance has thousands, so a comma is a decimal mark. Accounts write a debt as (2) or 2-.
function readDays(text) {
  const signed = text.normalize('NFKC').replace(/^\((.+)\)$|^(.*\d)-$/, '-$1$2');
  const number = /^([-−+]?\d*[.,]?\d+)\s*(d|days?|d[ií]as?|天)?$/i.exec(signed)?.[1];
  if (!number) throw new Refusal(t('“{text}” is not a number of days.', { text }));
  const days = Number(number.replace(',', '.').replace('−', '-'));
  return validate(balanceField, Math.round(days * 100) / 100);
}

/**
 * `{ records, problems, skipped }`, where a record is `{ row, member, type, days }`.
 * A row is skipped if its days are empty or a spreadsheet's error.
 */
export function readBalances({ rows, columns }, members, types) {
  const { header = '' } = columns.find(({ field }) => field === 'days') ?? {};
  const findMember = createMemberFinder(members);
  const firstRows = new Map();
  const skipped = rows
    .filter(({ cell }) => !cell('days'))
    .map(({ row }) => ({ row, message: t('It gives no number of days, so the balance stays.') }));

  const read = readRows(withoutRowsOf(skipped, rows), ({ row, cell }) => {
    if (IN_HOURS.test(header))
      throw new Refusal(t('“{header}” is in hours, and balances are in days.', { header }));
    const member = findMember(cell);
    const type = inField('leaveType', () => readType(cell('leaveType'), types));
    const key = `${member.id} ${type.id}`;
    if (firstRows.has(key))
      throw new Refusal(t('Row {row} has this balance too.', { row: firstRows.get(key) }));
    firstRows.set(key, row);
    return { member, type, days: inField('days', () => readDays(cell('days'))) };
  });
  return { ...read, skipped };
}
