// Metro bundles a library whole, and Expo's tree shaking adds minutes to each build. So esbuild cuts
// the largest ones down to the names that the app imports. A new name needs a restart of Metro.
const {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const ROOT = join(__dirname, '..');
const OUTPUT = join(ROOT, 'node_modules', '.trimmed');

const LIBRARIES = [
  '@internationalized/date',
  'fflate/browser',
  'firebase/firestore',
  'firebase/firestore/lite',
  'libphonenumber-js',
];

// Only ES modules can be cut, and Auth is not one on a phone.
const LIBRARIES_OF = { web: [...LIBRARIES, 'firebase/auth'], phone: LIBRARIES };

// The parts of Firebase find each other through these, so there must be one of each.
const SHARED = ['@firebase/app', '@firebase/component', '@firebase/logger', '@firebase/util'];

// Its React Native build overflows the stack on bytes of 128 KiB or more, so phones get the browser's.
const FOR_BROWSERS_ONLY = 'firebase/firestore/lite';

const IS_PART_OF = {
  web: (file) => !existsSync(file.replace(/\.jsx?$/, '.web$&')),
  phone: (file) => !/\.web\.jsx?$/.test(file),
};

const sourceFiles = () =>
  ['src', 'functions/domain'].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((name) => /\.jsx?$/.test(name) && !name.includes('node_modules'))
      .map((name) => join(ROOT, folder, name)),
  );

function namesImported(library, code) {
  const imports = code.matchAll(new RegExp(`(?:\\{([^{}]*)\\}|\\S+) from '${library}'`, 'g'));
  const names = [...imports].flatMap(([statement, list]) => {
    if (!list) throw new Error(`Name what is used, in braces, in place of: ${statement}`);
    return list.split(',').flatMap((name) => name.match(/\w+/) ?? []);
  });
  return [...new Set(names)].sort();
}

function store(name, text) {
  const file = join(OUTPUT, name);
  // Another build may be reading it.
  if (existsSync(file) && readFileSync(file, 'utf8') === text) return file;
  mkdirSync(dirname(file), { recursive: true });
  const unfinished = `${file}.${process.pid}`;
  writeFileSync(unfinished, text);
  renameSync(unfinished, file);
  return file;
}

function trimCode(library, platform, code) {
  const isNative = platform === 'phone' && library !== FOR_BROWSERS_ONLY;
  const { outputFiles } = buildSync({
    stdin: {
      contents: `export { ${namesImported(library, code)} } from '${library}';`,
      resolveDir: ROOT,
    },
    absWorkingDir: ROOT,
    bundle: true,
    format: 'esm',
    conditions: isNative ? ['react-native'] : [],
    external: SHARED,
    write: false,
  });
  return store(join(platform, `${library}.js`), outputFiles[0].text);
}

// A third of the data describes each skin tone, of which the picker needs only the emoji itself.
function trimEmojis(name) {
  const withBareSkins = (row) => ({
    ...row,
    skins: row.skins?.map(({ unicode }) => ({ unicode })),
  });
  return store(name, JSON.stringify(require(name).map(withBareSkins)));
}

/** Returns `{ web, phone }`, each with the trimmed file of every library by its name. */
module.exports = function trimLibraries() {
  const files = sourceFiles();
  const filesFor = ([platform, isPart]) => {
    const code = files
      .filter(isPart)
      .map((file) => readFileSync(file, 'utf8'))
      .join('\n');
    const libraries = LIBRARIES_OF[platform].map((name) => [name, trimCode(name, platform, code)]);
    const emojiData = code.match(/emojibase-data\/\w+\/compact\.json/g);
    return [
      platform,
      new Map([...libraries, ...emojiData.map((name) => [name, trimEmojis(name)])]),
    ];
  };
  return Object.fromEntries(Object.entries(IS_PART_OF).map(filesFor));
};
