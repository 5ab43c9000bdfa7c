import { MOST_DEPARTMENTS, nextOrder } from '../directory/departments.js';
import { groupBy } from '../groupBy.js';
import { Refusal } from '../refusal.js';
import { fold } from '../text.js';
import { t } from '../words.js';

const keyOf = (parentId, name) => `${parentId}/${fold(name)}`;

/** Finds or invents the department of each person in a sheet: `{ idsByRow, added, problems }`. */
export function planDepartments(people, existing, newId) {
  const known = new Map(existing.map((row) => [keyOf(row.parentId, row.name), row]));
  const firstOrder = nextOrder(existing);
  const plan = { idsByRow: new Map(), added: [], problems: [] };

  function childId(parentId, name) {
    const key = keyOf(parentId, name);
    if (known.has(key)) return known.get(key).id;
    if (known.size >= MOST_DEPARTMENTS) {
      throw new Refusal(
        t('A company can have at most {most, number} departments.', { most: MOST_DEPARTMENTS }),
      );
    }
    const department = { id: newId(), parentId, name, order: firstOrder + plan.added.length };
    known.set(key, department);
    plan.added.push(department);
    return department.id;
  }

  // Whole paths come first, so that "Warehouse" finds "Operations > Warehouse" on any row.
  for (const { row, department } of people) {
    if (department.length > 1) plan.idsByRow.set(row, department.reduce(childId, null));
  }

  const byName = groupBy(known.values(), ({ name }) => fold(name));
  for (const { row, department } of people.filter((person) => person.department.length === 1)) {
    const [name] = department;
    const nested = known.has(keyOf(null, name)) ? [] : (byName.get(fold(name)) ?? []);
    if (nested.length > 1) {
      const message = t(
        '{count} departments are called “{name}”. Write its path, like “Sales > {name}”.',
        { count: nested.length, name },
      );
      plan.problems.push({ row, field: 'department', message });
    }
    plan.idsByRow.set(row, nested[0]?.id ?? childId(null, name));
  }
  return plan;
}
