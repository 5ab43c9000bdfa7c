import { groupBy } from '../groupBy.js';

export const MOST_DEPARTMENTS = 2_000;
export const DEEPEST_DEPARTMENT = 10;

/** Stands between the levels of a path, as in `Operations > Warehouse` or `Operations / Warehouse`. */
export const PATH_SEPARATOR = /[>›]| \/ /;

/**
 * The departments in reading order, each followed by those under it. Each gains `depth`, `path`,
 * its own `members`, and `count`, which includes the members of its sub-departments.
 */
export function outlineDepartments(departments, members = []) {
  const inOrder = [...departments].sort((a, b) => a.order - b.order);
  const children = groupBy(inOrder, ({ parentId }) => parentId);
  const staff = groupBy(members, ({ departmentId }) => departmentId);
  const outline = [];

  function addUnder(parentId, above) {
    let total = 0;
    for (const department of children.get(parentId) ?? []) {
      const names = [...above, department.name];
      const entry = {
        ...department,
        depth: above.length,
        path: names.join(' > '),
        members: staff.get(department.id) ?? [],
      };
      outline.push(entry);
      entry.count = entry.members.length + addUnder(department.id, names);
      total += entry.count;
    }
    return total;
  }
  addUnder(null, []);
  return outline;
}

/** The tree as it shows with `openIds` unfolded: rows of `{ id, depth }` and a `department` or not. */
export function unfoldDirectory(outline, members, openIds) {
  const children = groupBy(outline, ({ parentId }) => parentId);
  const rowsUnder = (parentId, people, depth) => [
    ...(children.get(parentId) ?? []).flatMap((department) => [
      { id: department.id, depth, department },
      ...(openIds.includes(department.id)
        ? rowsUnder(department.id, department.members, depth + 1)
        : []),
    ]),
    ...people.map(({ id }) => ({ id, depth })),
  ];

  const known = new Set(outline.map(({ id }) => id));
  const unplaced = members.filter(({ departmentId }) => !known.has(departmentId));
  return rowsUnder(null, unplaced, 0);
}

/** The `order` that puts a department after all others. */
export const nextOrder = (departments) =>
  Math.max(-1, ...departments.map(({ order }) => order)) + 1;
