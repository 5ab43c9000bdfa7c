import { newMember } from './records.js';

const LABELS = {
  name: 'name',
  title: 'title',
  staffNumber: 'staff number',
  role: 'role',
  departmentId: 'department',
  managerId: 'manager',
  email: 'email',
  phone: 'phone',
};

export const editableFields = (member) =>
  Object.fromEntries(Object.keys(LABELS).map((field) => [field, member[field]]));

/** What an admin's edit changes. `before` is null for a new member. */
export function changedFields(before, after) {
  const start = before ?? newMember();
  const changed = Object.keys(LABELS).filter((field) => after[field] !== start[field]);
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

const shown = (field, value, namesById) =>
  (field.endsWith('Id') ? namesById.get(value) : value) || 'none';

/**
 * "title: Packer, manager: Tom Becker" or, given the member as they were, "title: Driver → Packer".
 * `namesById` names departments and managers.
 */
export const describeFields = (fields, namesById, before) =>
  Object.entries(fields)
    .map(([field, value]) => {
      const values = before ? [before[field], value] : [value];
      return `${LABELS[field]}: ${values.map((each) => shown(field, each, namesById)).join(' → ')}`;
    })
    .join(', ');

/** Two departments can share a name, so an outlined one goes by its path. */
export const namesOf = (rows) => new Map(rows.map(({ id, name, path = name }) => [id, path]));
