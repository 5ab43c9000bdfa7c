import { readdirSync } from 'node:fs';
import { fromRoot } from './paths.js';

const LAYERS = [
  'src/screens',
  'src/components',
  'src/hooks',
  'src/redux',
  'src/services',
  'functions',
  'functions/domain',
];

// The kit, the platform and the directory. Every area may import them, and they import no area.
const BASE =
  'backend common delivery device directory firebase forms locales media node_modules outbox platform sheets storage'.split(
    ' ',
  );
const SEARCH_ENGINE = 'functions/domain/search';

// These serve every area, so a new one need not be named below.
const SERVICES = ['notifications', 'comments'];

/** What an area imports besides. Each may name only those above it, so imports run one way. */
const USES = {
  notifications: [],
  comments: ['notifications'],
  auth: [],
  attendance: [],
  chat: ['attendance'],
  admin: ['auth', 'attendance'],
  alerts: ['attendance', 'chat'],
  announcements: ['attendance'],
  me: ['auth', 'attendance'],
  reports: ['attendance'],
  requests: ['admin', 'attendance'],
  rota: ['attendance'],
  payroll: ['attendance'],
  sales: ['admin', 'attendance'],
  search: ['chat'],
  tasks: ['attendance', 'chat'],
  teams: ['auth', 'chat'],
  briefing: ['attendance', 'rota'],
  links: ['auth'],
  cover: ['alerts', 'attendance', 'links', 'requests', 'rota'],
};

Object.entries(USES).forEach(([area, used], index) => {
  const above = Object.keys(USES).slice(0, index);
  if (!used.every((other) => above.includes(other)))
    throw new Error(`${area} may use only the areas above it.`);
});

const nameOf = (folder) => folder.split('/').at(-1);

const folders = LAYERS.flatMap((layer) =>
  readdirSync(fromRoot(layer), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${layer}/${name}`),
).filter((folder) => !LAYERS.includes(folder));

const isBase = (folder) => BASE.includes(nameOf(folder)) || folder === SEARCH_ENGINE;

function mayImport(folder, other) {
  const area = nameOf(folder);
  const allowed = [area, ...(USES[area] ?? []), ...(SERVICES.includes(area) ? [] : SERVICES)];
  return isBase(other) || (!isBase(folder) && allowed.includes(nameOf(other)));
}

const message = 'Use what the area declares, or name the import in scripts/areaBorders.js.';

/** Zones for `import/no-restricted-paths`. The lists of areas and of migrations may import any. */
export const AREA_BORDERS = [
  ...folders.map((folder) => ({
    target: folder === 'src/services/storage' ? `${folder}/!(migrations).js` : folder,
    from: folders.filter((other) => !mayImport(folder, other)),
    message,
  })),
  {
    target: ['src/{hooks,utils}/*.js', 'functions/domain/!(areas).js'],
    from: folders.filter((folder) => !isBase(folder)),
    message,
  },
];
