import { MAIN_WORKPLACE, workplacesOf } from '../directory/workplaces.js';
import { LIMITS } from '../limits.js';
import { hasRole } from '../roles.js';
import { fold } from '../text.js';
import { t } from '../words.js';

/**
 * Finds or invents the workplace of each person in a sheet: `{ idsByRow, added, problems }`.
 * A new one is like the main one, without its position.
 */
export function planWorkplaces(people, { company, importer, newId }) {
  const existing = workplacesOf(company);
  const known = new Map(existing.map((workplace) => [fold(workplace.officeName), workplace]));
  const plan = { idsByRow: new Map(), added: [], problems: [] };

  function obstacleToAdding(name) {
    if (!hasRole(importer, 'admin'))
      return t('There is no workplace called “{name}”, and only an admin can add one.', { name });
    return existing.length + plan.added.length >= LIMITS.workplaces
      ? t('A company can have {most} workplaces.', { most: LIMITS.workplaces })
      : null;
  }

  function add(officeName) {
    const workplace = { ...existing[0], id: newId(), officeName, officeLat: null, officeLng: null };
    known.set(fold(officeName), workplace);
    plan.added.push(workplace);
    return workplace;
  }

  for (const { row, workplace: name } of people.filter(({ workplace }) => workplace)) {
    const message = !known.has(fold(name)) && obstacleToAdding(name);
    if (message) {
      plan.problems.push({ row, field: 'workplace', message });
    } else {
      const { id } = known.get(fold(name)) ?? add(name);
      plan.idsByRow.set(row, id === MAIN_WORKPLACE ? null : id);
    }
  }
  return plan;
}
