// A deploy uploads only functions/, and npm keeps one lock file for all workspaces, above that folder.
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path/posix';
import { fromRoot } from './paths.js';

const fromFunctions = (path) => path.replace(/^functions\/?/, '');

const needsOf = ({
  dependencies,
  optionalDependencies,
  peerDependencies,
  peerDependenciesMeta,
}) => [
  ...Object.keys({ ...dependencies, ...optionalDependencies }),
  ...Object.keys({ ...peerDependencies }).filter((name) => !peerDependenciesMeta?.[name]?.optional),
];

/** The part of the repository's lock file that the server needs, as a lock file for its folder. */
export function functionsLock() {
  const { packages, ...header } = JSON.parse(readFileSync(fromRoot('package-lock.json'), 'utf8'));
  const locked = {};

  function find(name, from) {
    const path = join(from, 'node_modules', name);
    if (packages[path]) return path;
    return from === '.' ? null : find(name, dirname(from));
  }

  function copy(source, target) {
    if (locked[target]) return;
    const entry = packages[source];
    if (entry.link) {
      locked[target] = { ...entry, resolved: fromFunctions(entry.resolved) };
      return copy(entry.resolved, fromFunctions(entry.resolved));
    }

    locked[target] = entry;
    for (const name of needsOf(entry)) {
      const path = find(name, source);
      if (!path) continue;
      // Where functions/ has a version of its own, the repository's moves below each package that needs it.
      const isNested = path.startsWith(`${source}/`) || packages[`functions/${path}`];
      copy(path, isNested ? join(target, 'node_modules', name) : fromFunctions(path));
    }
  }

  copy('functions', '');
  return { ...header, name: locked[''].name, packages: locked };
}
