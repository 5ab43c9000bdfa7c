import isEqual from 'fast-deep-equal';
import { dateWords } from '../calendar.js';
import { DUTIES } from '../duties.js';
import { LANGUAGES, msg } from '../words.js';
import { newMember } from './records.js';
import { MAIN_WORKPLACE } from './workplaces.js';

export const MEMBER_FIELDS = {
  name: msg('name'),
  title: msg('title'),
  staffNumber: msg('staff number'),
  role: msg('role'),
  duties: msg('duties'),
  rotaWorkplaceIds: msg('plans the rota of'),
  departmentId: msg('department'),
  workplaceId: msg('workplace'),
  managerId: msg('manager'),
  email: msg('email'),
  phone: msg('phone'),
  startDate: msg('start date'),
  language: msg('language'),
};

const ROLE_NAMES = { employee: msg('employee'), manager: msg('manager'), admin: msg('admin') };

export const editableFields = (member) =>
  Object.fromEntries(Object.keys(MEMBER_FIELDS).map((field) => [field, member[field]]));

/** What an admin's edit changes. `before` is null for a new member. */
export function changedFields(before, after) {
  const start = before ?? newMember();
  const changed = Object.keys(MEMBER_FIELDS).filter(
    (field) => !isEqual(after[field], start[field]),
  );
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

function shown(field, value, namesById) {
  if (field === 'role') return ROLE_NAMES[value];
  if (field === 'workplaceId') return namesById.get(value ?? MAIN_WORKPLACE);
  if (field === 'startDate' && value) return dateWords(value);
  if (field === 'language' && value) return LANGUAGES[value];
  if (Array.isArray(value)) {
    const names = value.map((id) => (field === 'duties' ? DUTIES[id].label : namesById.get(id)));
    return names.length > 0 ? names : msg('none');
  }
  return (field.endsWith('Id') ? namesById.get(value) : value) || msg('none');
}

/**
 * Words for "title: Packer, manager: Tom Becker" or, given the member as they were, "title: Driver → Packer".
 * `namesById` names departments, workplaces and managers.
 */
export const describeFields = (fields, namesById, before) =>
  Object.entries(fields).map(([field, value]) => {
    const [name, text] = [MEMBER_FIELDS[field], shown(field, value, namesById)];
    return before
      ? msg('{name}: {before} → {text}', {
          name,
          before: shown(field, before[field], namesById),
          text,
        })
      : msg('{name}: {text}', { name, text });
  });

/** Two departments can share a name, so an outlined one goes by its path. */
export const namesOf = (rows) =>
  new Map(rows.map(({ id, officeName, name = officeName, path = name }) => [id, path]));
