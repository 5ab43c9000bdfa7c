// Managers and departments both form trees, in which each row names its parent.

/** Ids from the parent upwards. Where the parents form a loop, each comes once. */
export function ancestorsOf(id, parentOf) {
  const above = new Set();
  for (let next = parentOf(id); next && !above.has(next); next = parentOf(next)) above.add(next);
  return [...above];
}

/** `children` maps a parent's id to its rows. */
export function descendantsOf(id, children) {
  const reached = new Set([id]);
  for (const parentId of reached) children.get(parentId)?.forEach((row) => reached.add(row.id));
  return [...reached].slice(1);
}

/** The ids that are their own ancestors. Each id is visited once, however long the chains. */
export function idsInLoops(ids, parentOf) {
  const visited = new Set();
  const looping = new Set();
  for (const start of ids) {
    const path = [];
    let id = start;
    for (; id && !visited.has(id); id = parentOf(id)) {
      visited.add(id);
      path.push(id);
    }
    if (path.includes(id)) path.slice(path.indexOf(id)).forEach((each) => looping.add(each));
  }
  return looping;
}
