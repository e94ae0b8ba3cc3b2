import { createInstance } from 'i18next';
import * as catalogues from './words/index.js';

export const LANGUAGE_CODES = ['tr', 'en'];
/** For an account that nobody has chosen a language for. */
export const AGENCY_LANGUAGE = 'tr';

const NUMBER_MARKS = { en: { thousands: ',', decimal: '.' }, tr: { thousands: '.', decimal: ',' } };

let askLanguage = () => undefined;
let borrowedLanguage;
let reportMissing = (problem) => console.error(problem);

/** The app answers with the phone's choice, and the server with its caller's. */
export function takeLanguageFrom(ask) {
  askLanguage = ask;
}

export function onMissingWords(report) {
  reportMissing = report;
}

/** What `compose` words, or `fallback` if it throws or lacks a key or value. `compose` must not be async. */
export function wordOr(fallback, compose) {
  const outer = reportMissing;
  reportMissing = (problem) => {
    throw problem;
  };
  try {
    return compose();
  } catch {
    return fallback;
  } finally {
    reportMissing = outer;
  }
}

export function currentLanguage() {
  const language = borrowedLanguage ?? askLanguage();
  return LANGUAGE_CODES.includes(language) ? language : 'en';
}

/** Words something for another reader. `compose` must not be async. */
export function inLanguage(language, compose) {
  const outer = borrowedLanguage;
  borrowedLanguage = language ?? AGENCY_LANGUAGE;
  try {
    return compose();
  } finally {
    borrowedLanguage = outer;
  }
}

/** "1,500.5" or "1.500,5". Text keeps its trailing zeros. */
export function showNumber(number, { grouped = true } = {}) {
  const marks = NUMBER_MARKS[currentLanguage()];
  const [whole, ...fraction] = String(number).split('.');
  return [grouped ? whole.replace(/\B(?=(\d{3})+$)/g, marks.thousands) : whole, ...fraction].join(marks.decimal);
}

function missing(problem) {
  reportMissing(problem);
  return '—';
}

const i18n = createInstance().use({
  type: 'formatter',
  init() {},
  format: (value) => (typeof value === 'number' ? showNumber(value) : value),
});
i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false, alwaysFormat: true },
  parseMissingKeyHandler: (key) => missing(new Error(`No words for ${key}`)),
  missingInterpolationHandler: (text, [placeholder]) => missing(new Error(`No value for ${placeholder} in "${text}"`)),
});

/** A catalogue's entries in one language, as i18next names them: `[['perks.title', 'Perks'], ['kit.days_one', …]]`. */
export function listWords(node, language, key) {
  if (!LANGUAGE_CODES.every((code) => code in node)) {
    return Object.entries(node).flatMap(([name, inner]) => listWords(inner, language, `${key}.${name}`));
  }
  const words = node[language];
  if (typeof words === 'string') return [[key, words]];
  return Object.entries(words).map(([form, text]) => [`${key}_${form}`, text]);
}

function loadCatalogue(language, name) {
  if (!i18n.getDataByLanguage(language)?.[name]) {
    const catalogue = Reflect.get(catalogues, name) ?? {};
    i18n.addResourceBundle(language, name, Object.fromEntries(listWords(catalogue, language, name)));
  }
  return i18n.getDataByLanguage(language)[name];
}

/** Numbers among `values` take the language's marks, and `count` chooses the plural. */
export function t(key, values = {}) {
  const [lng, [ns]] = [currentLanguage(), key.split('.', 1)];
  const words = loadCatalogue(lng, ns)[key];
  // Most words have nothing to fill in, and i18next would spend a fifth of a redraw on them.
  return words?.includes('{{') === false ? words : i18n.t(key, { lng, ns, count: values.count, replace: values });
}

/** Words that are chosen when they are needed, for zod's `error` and other tables built at import. */
export const saying = (key, values) => () => t(key, values);

/** `{ key: label }`, where each label is read from under `prefix` when it is used. */
export function labelsOf(prefix, keys) {
  const describe = (key) => [key, { enumerable: true, get: saying(`${prefix}.${key}`) }];
  return Object.defineProperties({}, Object.fromEntries(keys.map(describe)));
}

/** A later release may store a value that this one has no label for. */
export const labelOf = (labels, key) => (Object.hasOwn(labels, key) ? labels[key] : t('common.unknown'));

/** "a, b and c". */
export function showList(items) {
  if (items.length < 2) return items.join('');
  return t('common.listEnd', { others: items.slice(0, -1).join(', '), last: items.at(-1) });
}
