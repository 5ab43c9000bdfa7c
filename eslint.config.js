import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import { AREA_BORDERS } from './scripts/areaBorders.js';

// Imports run from left to right, never back.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'services',
  'utils',
  'theme',
  'config',
];

const zones = [
  ...AREA_BORDERS,
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
  })),
  { target: ['src', 'functions', 'scripts', 'App.js'], from: ['dev', 'test', 'bench'] },
  { target: 'src', from: 'functions', except: ['domain'] },
  { target: 'functions', from: 'src' },
  { target: 'functions/domain', from: 'functions', except: ['domain'] },
];

const SERVICE_ONLY = {
  regex:
    '^(firebase|idb-keyval|@react-native-async-storage|@react-native-community/netinfo|expo-(clipboard|crypto|document-picker|file-system|haptics|image-|localization|location|notifications|sharing|task-manager))',
  message: 'Only src/services talks to Firebase, storage and the device.',
};

const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['AppState', 'BackHandler', 'Linking', 'Share', 'Vibration'],
  message: SERVICE_ONLY.message,
};

const BOUNDED_ONLY = {
  name: 'react-native',
  importNames: ['TextInput'],
  message: 'Use Input or BoundedTextInput, which refuse a paste that would freeze the app.',
};

const THEME_ONLY = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
    message: 'Colours belong in src/theme.',
  },
  {
    selector: 'Property[key.name=/^font(Size|Family|Weight)$/]',
    message: 'Type belongs in src/theme.',
  },
];

const SWALLOWED_ERROR = {
  selector: 'CallExpression[callee.property.name="catch"] > :function[body.body.length=0]',
  message: 'Handle the error, or log it.',
};

const WORDED =
  'CallExpression[callee.name=/^(t|msg|log(Failure|Warning))$/], CallExpression[callee.property.name="label"], NewExpression[callee.name=/Error$/]';
const SHOWN =
  '/^(aria-label|title|subtitle|label|message|hint|placeholder|question|success|\\w+Label)$/';
// Export headers, and answers to the gateway.
const FOR_PROGRAMS = 'VariableDeclarator[id.name=/COLUMNS$/] *, Property[key.name="error"] > *';
const SENTENCE = '/(^|[ .])[A-Z][a-z’]*,? [a-z]{2}|^ [a-z]{2,} [a-z]/';

const BARE_TEXT = [
  'JSXText[value=/[A-Za-z]{2}/]',
  `:matches(JSXAttribute[name.name=${SHOWN}], Property[key.name=${SHOWN}]) > Literal[value=/^(?!Muster$)[A-Z][a-z]+$/]:not(${FOR_PROGRAMS})`,
  `JSXAttribute[name.name=${SHOWN}] > * > :matches(ConditionalExpression, LogicalExpression) > Literal[value=/^[A-Z][a-z]+$/]`,
  `Literal[value=${SENTENCE}]:not(:matches(${WORDED}) > *, ${FOR_PROGRAMS})`,
  `TemplateElement[value.raw=${SENTENCE}]:not(:matches(${WORDED}) > * > *)`,
].map((selector) => ({ selector, message: 'Put what people read in t() or msg().' }));

export default [
  { ignores: ['.muster', '.expo', 'dist', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // The domain package is a link, which is followed so that its names and borders are checked too.
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { preserveSymlinks: false, extensions: ['.js', '.jsx'] } },
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-restricted-syntax': ['error', SWALLOWED_ERROR],
      'max-lines': ['error', 300],
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      // The resolver knows no `exports` maps. Knip checks the imports of packages.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/theme/**'],
    plugins: { 'react-native': reactNative },
    rules: {
      // Text outside <Text> passes in a browser, and crashes a phone.
      'react-native/no-raw-text': ['error', { skip: ['SvgText'] }],
      'no-restricted-syntax': ['error', SWALLOWED_ERROR, ...THEME_ONLY, ...BARE_TEXT],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'name',
        'status',
        'event',
        'open',
        'close',
        'location',
        'history',
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', 'src/components/common/BoundedTextInput.jsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [BOUNDED_ONLY, DEVICE_APIS], patterns: [SERVICE_ONLY] },
      ],
    },
  },
  {
    files: ['functions/**'],
    ignores: ['functions/platform/triggers.js'],
    rules: {
      'no-restricted-syntax': ['error', SWALLOWED_ERROR, ...BARE_TEXT],
      'no-restricted-imports': [
        'error',
        { name: 'firebase-functions/firestore', message: 'Use platform/triggers.js.' },
      ],
    },
  },
  {
    files: ['{functions,scripts,dev,test,bench}/**/*.{js,cjs}', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/{unit,native}/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
];
