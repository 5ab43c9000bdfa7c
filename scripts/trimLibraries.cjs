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
const PO = require('pofile');

const ROOT = join(__dirname, '..');
const OUTPUT = join(ROOT, 'node_modules', '.trimmed');

// Each line becomes one file.
const LIBRARIES = [
  ['@internationalized/date'],
  ['@reduxjs/toolkit', '@reduxjs/toolkit/query', '@reduxjs/toolkit/query/react'],
  ['fflate/browser'],
  ['firebase/firestore'],
  ['firebase/firestore/lite'],
  ['libphonenumber-js'],
];

// Only ES modules can be cut, and Auth is not one on a phone.
const LIBRARIES_OF = { web: [...LIBRARIES, ['firebase/auth']], phone: LIBRARIES };

// Libraries find each other through these, so there must be one of each.
const SHARED = [
  'react',
  'react-redux',
  '@firebase/app',
  '@firebase/component',
  '@firebase/logger',
  '@firebase/util',
];

// Firestore's engine for regular expressions. It stays an import, which Metro leaves empty.
const FOR_PIPELINES = 're2js';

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

function trimCode(entries, platform, code) {
  const [library] = entries;
  const exportOf = (entry) => `export { ${namesImported(entry, code)} } from '${entry}';`;
  const isNative = platform === 'phone' && library !== FOR_BROWSERS_ONLY;
  const { outputFiles } = buildSync({
    stdin: {
      contents: entries.map(exportOf).join('\n'),
      resolveDir: ROOT,
    },
    absWorkingDir: ROOT,
    bundle: true,
    format: 'esm',
    conditions: isNative ? ['react-native'] : [],
    external: [...SHARED, FOR_PIPELINES],
    // Metro settles this, for each kind of build.
    define: { 'process.env.NODE_ENV': 'process.env.NODE_ENV' },
    write: false,
  });
  return store(join(platform, `${library}.js`), outputFiles[0].text);
}

// A third of the data describes each skin tone, of which the picker needs only the emoji itself.
const withBareSkins = (row) => ({ ...row, skins: row.skins?.map(({ unicode }) => ({ unicode })) });

/** What an import of that emoji file or catalogue gives. */
function exportsOf(name) {
  if (name.endsWith('.po')) {
    const { items } = PO.parse(
      readFileSync(join(ROOT, name.replace('@muster', 'functions')), 'utf8'),
    );
    return { messages: Object.fromEntries(items.map(({ msgid, msgstr }) => [msgid, msgstr[0]])) };
  }
  const data = require(name);
  return { default: name.endsWith('compact.json') ? data.map(withBareSkins) : data };
}

/** Returns a module that stands for the asset, since Metro's dev server can `import()` only code. */
function storeAsAsset(name) {
  const stem = name.replace(/\W+/g, '_');
  store(`${stem}.data`, JSON.stringify(exportsOf(name)));
  return store(`${stem}.js`, `module.exports = require('./${stem}.data');`);
}

// As bytecode, each phone would carry every language at twice its size. See `readData`.
const DATA_OF = {
  web: {
    names: /emojibase-data\/\w+\/compact\.json/g,
    write: (name) => store(name, JSON.stringify(exportsOf(name).default)),
  },
  phone: {
    names: /emojibase-data\/\w+\/\w+\.json|@muster\/domain\/locales\/\w+\.po/g,
    write: storeAsAsset,
  },
};

/** Returns `{ web, phone }`, each with the trimmed file of every library by its name. */
module.exports = function trimLibraries() {
  const files = sourceFiles();
  const filesFor = ([platform, isPart]) => {
    const code = files
      .filter(isPart)
      .map((file) => readFileSync(file, 'utf8'))
      .join('\n');
    const libraries = LIBRARIES_OF[platform].flatMap((entries) => {
      const file = trimCode(entries, platform, code);
      return entries.map((name) => [name, file]);
    });
    const { names, write } = DATA_OF[platform];
    const data = code.match(names).map((name) => [name, write(name)]);
    return [platform, new Map([...libraries, ...data])];
  };
  return Object.fromEntries(Object.entries(IS_PART_OF).map(filesFor));
};
