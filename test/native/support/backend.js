// Firebase in memory, for drawing screens under the phone presets. It has no rules and no
// functions: the other suites test those against the emulators.

const OPERATORS = {
  '==': (a, b) => a === b,
  '!=': (a, b) => a !== b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
  in: (a, b) => b.includes(a),
  'array-contains': (a, b) => a?.includes(b),
  'array-contains-any': (a, b) => b.some((item) => a?.includes(item)),
};

const documents = new Map();
const watchers = new Set();
const notify = () => [...watchers].forEach((watcher) => watcher());

function watch(watcher) {
  watchers.add(watcher);
  watcher();
  return () => watchers.delete(watcher);
}

function runQuery({ path, where = [], orderBy = [], after, limit }) {
  const rows = [...documents]
    .filter(([key, row]) => key === `${path}/${row.id}`)
    .map(([, row]) => row)
    .filter((row) =>
      where.every(([name, operator, value]) => OPERATORS[operator](row[name], value)),
    );
  for (const [name, direction] of [...orderBy].reverse()) {
    rows.sort(
      (a, b) => ((a[name] > b[name]) - (a[name] < b[name])) * (direction === 'desc' ? -1 : 1),
    );
  }
  const isPastStart = (row) => {
    const index = orderBy.findIndex(([name], place) => row[name] !== after[place]);
    return index >= 0 && row[orderBy[index][0]] > after[index];
  };
  return (after ? rows.filter(isPastStart) : rows).slice(0, limit);
}

export const backend = {
  claims: null,
  /** Answers to calls, by name, such as `'chat.createGroup': jest.fn()`. */
  functions: {},
  list: (path) => runQuery({ path }),

  put(path, fields) {
    documents.set(path, { updatedAt: Date.now(), ...fields, id: path.split('/').at(-1) });
    notify();
  },

  reset() {
    documents.clear();
    watchers.clear();
    Object.assign(backend, { claims: null, functions: {} });
  },
};

let reportUser;

/** A token here is its claims. */
async function signIn(claims) {
  backend.claims = claims;
  reportUser();
}

export const client = {
  watchQuery: (query, { onRows }) => watch(() => onRows(runQuery(query))),
  watchDocument: (path, { onRows }) => watch(() => onRows([documents.get(path)].filter(Boolean))),
  fetchQuery: async (query) => runQuery(query),
  fetchCount: async (query) => runQuery(query).length,
  fetchDocument: async (path) => documents.get(path) ?? null,
  fetchClaims: async () => backend.claims,
  reconnect: async () => notify(),
  signIn,
  signOut: () => signIn(null),

  watchUser(onUid) {
    reportUser = () => onUid(backend.claims?.sub ?? null);
    reportUser();
  },

  async writeDocument({ path, fields, serverTimes = [], merge }) {
    const times = Object.fromEntries(serverTimes.map((name) => [name, Date.now()]));
    const row = documents.get(path) ?? null;
    const given = typeof fields === 'function' ? await fields(row) : fields;
    if (given) backend.put(path, { ...(merge && row), ...given, ...times });
  },

  callFunction: async (name, data) =>
    data.action
      ? backend.functions[`${name}.${data.action}`](data.input)
      : backend.functions[name](data),
};
