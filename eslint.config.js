const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports point down this list. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'src/hooks',
  'contexts',
  'adapters',
  'src/firebase',
  'src/device',
  'src/storage',
  'utils',
  'functions/shared',
];
const START_UP = ['App.js', 'index.js'];
const APP = [...START_UP, ...LAYERS.slice(0, -1)];

const zones = [
  ...LAYERS.map((layer, place) => ({
    target: layer,
    from: [...START_UP, ...LAYERS.slice(0, place)],
    message: 'Imports point down the list in eslint.config.js.',
  })),
  {
    target: LAYERS.slice(0, LAYERS.indexOf('adapters')),
    from: 'adapters',
    message: 'Only start-up imports an adapter.',
  },
  {
    target: APP,
    from: 'functions',
    except: ['./shared'],
    message: 'The app shares only functions/shared with the server.',
  },
  {
    target: 'functions/shared',
    from: 'functions',
    except: ['./shared', './node_modules'],
    message: 'Shared rules know no server.',
  },
  { target: 'functions', from: APP, message: 'functions/ is deployed alone.' },
  {
    target: [...APP, 'functions', 'scripts'],
    from: ['dev', 'test'],
    message: 'Released code never imports dev/ or test/.',
  },
];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const FIREBASE = { regex: '^@?firebase', message: 'Only src/firebase imports Firebase.' };
const ADAPTER = { regex: '^@adapter/', message: 'Only start-up imports an adapter.' };
const WHOLE_LIBRARY = {
  regex: '^(date-fns|@expo/vector-icons|libphonenumber-js)$',
  message: 'Import the one part you need: Metro bundles the rest too.',
};
const filesIn = (places) => places.map((place) => `${place}/**/*.js`);

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'dev/.state', 'test/.output'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // The resolver does not read package.json "exports", which these packages rely on.
      'import/no-unresolved': ['error', { ignore: ['^@adapter/', '^firebase-(admin|functions)/', '^file-type$'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
    },
  },
  { files: START_UP, rules: forbid(FIREBASE, WHOLE_LIBRARY) },
  { files: filesIn(LAYERS), rules: forbid(FIREBASE, ADAPTER, WHOLE_LIBRARY) },
  { files: filesIn(['src/firebase']), rules: forbid(ADAPTER, WHOLE_LIBRARY) },
  {
    files: filesIn(['functions/shared']),
    rules: forbid({ regex: '^(@?firebase|react|expo|node:)', message: 'Shared rules load anywhere.' }, WHOLE_LIBRARY),
  },
  {
    files: ['*.config.js', ...filesIn(['functions', 'dev', 'test', 'scripts'])],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  { files: filesIn(['test/native']), languageOptions: { globals: globals.jest } },
]);
