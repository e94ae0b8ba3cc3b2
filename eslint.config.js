const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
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

const MEMBER_SCREENS = readdirSync(`${__dirname}/screens`)
  .filter((area) => area !== 'staff')
  .map((area) => `screens/${area}`);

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
  { target: MEMBER_SCREENS, from: 'screens/staff', message: "A member's screen never imports a staff one." },
  {
    target: ['screens/shoots', 'screens/events'],
    from: 'screens/calendar',
    message: 'The calendar shows shoots and events, and neither knows it.',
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
const SERVER_ONLY_FILTER = {
  regex: '^firebase/firestore$',
  importNames: ['where'],
  message: 'Take it from ./sources, so that saved lists apply it too.',
};
const CATALOGUES = 'functions/shared/words/*.js';
/** Words that people type, which a reader looks up. Nobody is shown them. */
const VOCABULARIES = ['**/vocabulary/*.js', '**/vocabulary.js'];

const WORDED_NAME =
  '/^(aria-label|.*[lL]abel|.*[tT]itle|.*[mM]essage|heading|hint|placeholder|caption|body|subject|success|error|alt|text)$/';
const LETTERS = '/^(?!#).*[A-Za-z]{3}/';
// Two words in a row, unless markup or a style rule surrounds them.
const PROSE = '/^[^<>{};=]*[A-Za-zçğıöşü]{2},? [a-zçğıöşü]{2}[^<>{};=]*$/';
const FOR_ENGINEERS =
  'NewExpression[callee.name=/Error$|^RegExp$/] *, CallExpression[callee.object.name=/^(console|logger)$/] *, Property[key.name="schedule"] *';
const WORDED_PLACES = [
  `JSXAttribute[name.name=${WORDED_NAME}]`,
  `JSXAttribute[name.name=${WORDED_NAME}] > JSXExpressionContainer`,
  `Property[key.name=${WORDED_NAME}]`,
  `AssignmentPattern[left.name=${WORDED_NAME}]`,
  'JSXElement > JSXExpressionContainer',
].flatMap((place) => [place, `${place} > :matches(ConditionalExpression, LogicalExpression)`]);

const LITERAL_WORDS = {
  selector: `:matches(${[
    `Literal[value=${PROSE}]`,
    `TemplateElement[value.raw=${PROSE}]`,
    'Property[key.name!=/^(screen|route|name)$/] > Literal.value[value=/^[A-Z][a-z]+$/]',
    ...WORDED_PLACES.map((place) => `${place} > Literal[value=${LETTERS}]`),
    ...WORDED_PLACES.map(
      (place) => `${place} > TemplateLiteral > TemplateElement[value.raw=/^[^<>]*[A-Za-z]{3}[^<>]*$/]`,
    ),
  ].join(', ')}):not(${FOR_ENGINEERS}, [value="Kulis"], [regex])`,
  message: 'What a person reads comes from functions/shared/words, through t().',
};
const WORDS_AT_IMPORT = {
  selector: 'CallExpression[callee.name="t"]:not(:function *)',
  message: 'The language is not known at import. Use saying(), labelsOf() or a function.',
};

/** Node and Chromium have these, so no test would notice that the phone's engine does not. */
const NOT_IN_HERMES = {
  selector: [
    'MemberExpression[property.name="toSorted"]',
    'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    'MemberExpression[object.name="Array"][property.name="fromAsync"]',
    'MemberExpression[object.name="Iterator"]',
    'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat|Locale|Segmenter|DisplayNames)$/]',
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  ].join(', '),
  message: 'Hermes lacks this.',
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
  { files: filesIn(['src/firebase']), rules: forbid(ADAPTER, WHOLE_LIBRARY, SERVER_ONLY_FILTER) },
  {
    files: filesIn(['functions/shared']),
    rules: forbid({ regex: '^(@?firebase|react|expo|node:)', message: 'Shared rules load anywhere.' }, WHOLE_LIBRARY),
  },
  {
    files: filesIn(['functions']),
    ignores: [CATALOGUES, ...VOCABULARIES],
    rules: { 'no-restricted-syntax': ['error', LITERAL_WORDS, WORDS_AT_IMPORT] },
  },
  {
    files: [...START_UP, ...filesIn(LAYERS)],
    ignores: [CATALOGUES, ...VOCABULARIES],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { words: { exclude: [/^\P{L}*$/u, 'Kulis'] } }],
      'no-restricted-syntax': ['error', LITERAL_WORDS, WORDS_AT_IMPORT, NOT_IN_HERMES],
    },
  },
  {
    files: ['*.config.js', ...filesIn(['functions', 'dev', 'test', 'scripts'])],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  { files: filesIn(['test/native']), languageOptions: { globals: globals.jest } },
]);
