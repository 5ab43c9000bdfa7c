// Managers and departments both form trees, in which each row names its parent.

/** Maps a parent's id, or null, to the rows whose `parentField` names it. */
export function childrenByParent(rows, parentField) {
  const children = new Map();
  for (const row of rows) {
    const parentId = row[parentField];
    if (!children.has(parentId)) children.set(parentId, []);
    children.get(parentId).push(row);
  }
  return children;
}

/** Ids from the parent upwards. Where the parents form a loop, each comes once. */
export function ancestorsOf(id, parentOf) {
  const above = new Set();
  for (let next = parentOf(id); next && !above.has(next); next = parentOf(next)) above.add(next);
  return [...above];
}

export function descendantsOf(id, children) {
  const reached = new Set([id]);
  for (const parentId of reached) children.get(parentId)?.forEach((row) => reached.add(row.id));
  return [...reached].slice(1);
}
