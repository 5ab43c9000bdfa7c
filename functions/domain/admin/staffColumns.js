import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { ROLES } from '../roles.js';
import { fold } from '../text.js';
import { t } from '../words.js';
import { isStatus, saysLeft } from './leavers.js';
import { STAFF_FIELDS } from './staffFields.js';

/** How far down a sheet its header may stand, not counting empty rows. */
export const HEADER_SEARCH_ROWS = 30;

const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir|sra?|srta|m|mme|mlle|herr|frau)\.?$/i;
const LAST_NAME_FIRST = /^[^,]+, ?(?!(Jr|Sr|I+|IV|PhD|MD|MBA|CPA|RN|Esq)\b)\p{Lu}[^,]*$/u;

const PATTERNS = Object.entries(STAFF_FIELDS).flatMap(([field, { names }]) =>
  names.map((name) => [field, new RegExp(`^(${name})$`)]),
);

export const readRole = (text) =>
  ROLES.find((role) => role === fold(text).replace('administrator', 'admin'));

const keyOf = (header) =>
  fold(header)
    .replaceAll('#', 'no')
    .replace(/\((?!last)[^()]*\)|(?<=.)\[[^[\]]*\]|\P{L}/gu, '');

const mostly = (values, test) => values.filter(test).length >= values.length * 0.75;

const isCode = (text) => /^\S*\d\S*$/.test(text);

// Some headers mean one thing in one HR system and another in the next, so the values decide.
const FITS = {
  role: (values, key) => !/^role?$/.test(key) || mostly(values, readRole),
  name: (values, key) => key.includes('name') || !mostly(values, isCode),
  staffNumber: (values, key) => !/^(employee|empleado)$/.test(key) || mostly(values, isCode),
  title: (values, key) => key !== 'title' || !mostly(values, (text) => HONORIFIC.test(text)),
  status: (values) => values.some(isStatus),
  secondStatus: (values) => values.some(saysLeft),
};

/** The field that each header names, or null. */
export function recogniseColumns(headers, rows = []) {
  const keys = headers.map(keyOf);
  const valuesIn = (column) => rows.map(({ cells }) => cells[column]).filter(Boolean);
  function fits(field, column) {
    const values = FITS[field] ? valuesIn(column) : [];
    return values.length === 0 || FITS[field](values, keys[column]);
  }

  const mapping = headers.map(() => null);
  for (const [field, pattern] of PATTERNS) {
    if (mapping.includes(field)) continue;
    const column = keys.findIndex(
      (key, index) => !mapping[index] && pattern.test(key) && fits(field, index),
    );
    if (column >= 0) mapping[column] = field;
  }

  const names = valuesIn(mapping.indexOf('name'));
  if (names.length > 0 && mostly(names, (text) => LAST_NAME_FIRST.test(text)))
    mapping[mapping.indexOf('name')] = 'reversedName';

  // Beside one half of a name, "Name" is the other half.
  const missing = ['firstName', 'lastName'].filter((field) => !mapping.includes(field));
  const isHalf = (field, column) =>
    field === 'name' && keys[column] === 'name' && missing.length === 1;
  return mapping.map((field, column) => (isHalf(field, column) ? missing[0] : field));
}

/**
 * Finds the staff list among the ways to read a file: its worksheets, or its possible separators.
 * Its header is the row that names the most fields or, failing that, the widest.
 */
export function findStaffTable(tables) {
  const candidates = tables.flatMap((table) =>
    table.rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, headerIndex) => ({
      table,
      headerIndex,
      known: recogniseColumns(cells).filter(Boolean).length,
      width: cells.filter(Boolean).length,
    })),
  );
  // One known word proves nothing: a person's title can be "Manager".
  const score = ({ known }) => (known > 1 ? known : 0);
  return candidates.sort((a, b) => score(b) - score(a) || b.width - a.width)[0] ?? null;
}

export function checkSheetSize(byteCount) {
  if (byteCount <= LIMITS.staffSheetBytes) return;
  const most = LIMITS.staffSheetBytes / 1024 ** 2;
  throw new Refusal(
    t('A staff sheet can be at most {most} MB. Remove the columns you do not need.', { most }),
  );
}
