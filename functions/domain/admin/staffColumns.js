import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { ROLES } from '../roles.js';
import { fold } from '../text.js';

/** How far down a sheet its header may stand, not counting empty rows. */
export const HEADER_SEARCH_ROWS = 30;

const MANAGER = '((line|direct|reporting)?(manager|supervisor)s?|reportsto|superior|boss)';
const OWN = '(work|business|company|office|employee|primary|contact)?';
const NUMBER = '(number|no|nr)?';

/** What a column can hold, with the patterns of its usual names, the most telling first. */
export const STAFF_FIELDS = {
  name: {
    label: 'Name',
    names: [
      '(full|employee|employeefull|staff|display|legal|member)?name',
      'employee|person|worker|staffmember|nomcomplet|nombrecompleto|姓名',
    ],
  },
  firstName: {
    label: 'First name',
    names: ['(legal|employee)?(first|given|fore)names?|first|vorname|prenom'],
  },
  lastName: {
    label: 'Last name',
    names: ['(legal|employee)?(last|family|sur)name|last|nachname|nom'],
  },
  email: { label: 'Email', names: [`${OWN}e?mail(address|adresse|id|work)?|courriel|correo|邮箱`] },
  phone: {
    label: 'Phone',
    names: [
      `${OWN}(mobile|cell)(phone)?${NUMBER}|handy|portable|movil|手机号?`,
      `${OWN}(phone|telephone|tel)${NUMBER}|contact(number|no)|telefono?|电话`,
    ],
  },
  role: { label: 'Role in Muster', names: ['(muster|user|access)role|accesslevel', 'role'] },
  title: {
    label: 'Job title',
    names: [
      '(job|business|position)title|jobrole',
      'position|designation|job|poste|职位',
      'title',
      'role',
    ],
  },
  department: {
    label: 'Department',
    names: [
      '(department|dept)(name|path)?|abteilung|departement|departamento|部门',
      'team|division|(org|business)?unit',
    ],
  },
  manager: {
    label: 'Manager',
    names: [
      `${MANAGER}e?mail(address)?`,
      `${MANAGER}(name)?|vorgesetzter|上级`,
      `${MANAGER}(employee)?(id|number|no)`,
    ],
  },
  staffNumber: {
    label: 'Staff number',
    names: ['(employee|staff|emp|personnel)(id|number|no)', 'id'],
  },
};

const PATTERNS = Object.entries(STAFF_FIELDS).flatMap(([field, { names }]) =>
  names.map((name) => [field, new RegExp(`^(${name})$`)]),
);

export const readRole = (text) =>
  ROLES.find((role) => role === fold(text).replace('administrator', 'admin'));

// In many HR sheets, "Role" is the job title.
function holdsRoles(column, rows) {
  const values = rows.map(({ cells }) => cells[column]).filter(Boolean);
  return values.filter(readRole).length >= values.length * 0.75;
}

/** The field that each header names, or null. */
export function recogniseColumns(headers, rows = []) {
  const keys = headers.map((header) => fold(header).replace(/\([^()]*\)|\P{L}/gu, ''));
  const mapping = headers.map(() => null);
  for (const [field, pattern] of PATTERNS) {
    const column = keys.findIndex((key, index) => !mapping[index] && pattern.test(key));
    if (column < 0 || mapping.includes(field)) continue;
    if (field !== 'role' || keys[column] !== 'role' || holdsRoles(column, rows))
      mapping[column] = field;
  }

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
  throw new Refusal(`A staff sheet can be at most ${most} MB. Remove the columns you do not need.`);
}
