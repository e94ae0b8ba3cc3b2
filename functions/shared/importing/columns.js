// The fields that a column can fill, and which of them a heading means.
import { inLanguage, labelsOf, LANGUAGE_CODES } from '../language.js';
import { MEASUREMENTS, perMeasurement } from '../measurements/catalogue.js';
import { foldName } from '../names.js';
import { PLATFORM_NAMES } from '../socials.js';
import { AFTER_PLATFORM, FILLERS, HEADING_UNITS, HEADINGS, NOT_THEIRS, VAGUE_HEADINGS } from './vocabulary.js';

const LONGEST_HEADING = 120;

/** Columns whose one cell holds several fields, as in 84-60-89. */
export const JOINT_COLUMNS = {
  girths: ['chestCm', 'waistCm', 'hipsCm'],
  heightAndWeight: ['heightCm', 'weightKg'],
  jeans: ['jeansWaist', 'jeansLength'],
  hairAndEyes: ['hairColor', 'eyeColor'],
  cityAndDistrict: ['city', 'district'],
};

const labelled = (...fields) => labelsOf('importing.field', fields);

/** `{ field: label }`, in the order that a select shows them. */
export const nameFields = () => ({
  ...labelled('fullName', 'middleName', 'lastName', 'email', 'signInEmail', 'phone', 'birthDate', 'gender'),
  ...labelled('city', 'district', 'line', 'postcode'),
  ...perMeasurement((field) => MEASUREMENTS[field].label),
  ...labelled(...Object.keys(JOINT_COLUMNS), 'talents', 'spokenLanguages', 'skills', 'showreelUrl'),
  ...PLATFORM_NAMES,
  ...labelled('guardianName', 'guardianPhone', 'guardianEmail'),
});

export const spellingsOf = (list = '') => list.split(/,\s+/).filter(Boolean);
export const wordsOf = (text) => foldName(text).match(/[a-z]+|\d+/g) ?? [];
export const inEachLanguage = (compose) => LANGUAGE_CODES.flatMap((code) => inLanguage(code, compose));

// Not grammar, only the same cut on both sides: adresiniz, adresi and adres all give "adre".
const stemOf = (word) => word.replace(/n[iu][nz]$/, '').replace(/[ius]+$/, '');
const keyOf = (words) => words.map(stemOf).join('');
const unitOfWord = (word) => Object.keys(HEADING_UNITS).find((unit) => HEADING_UNITS[unit].includes(word));

export const isUnit = (text) => wordsOf(text).every(unitOfWord);

function listHeadings() {
  const spelled = (lists) =>
    Object.entries(lists).flatMap(([field, list]) => spellingsOf(list).map((text) => [field, text]));
  const byKey = (pairs) => new Map(pairs.map(([field, text]) => [keyOf(wordsOf(text)), field]));
  const social = Object.keys(PLATFORM_NAMES).flatMap((platform) =>
    spellingsOf(AFTER_PLATFORM).map((ending) => [platform, `${platform} ${ending}`]),
  );
  const own = inEachLanguage(() => [
    ...Object.entries(perMeasurement((field) => MEASUREMENTS[field].shortLabel)),
    ...Object.entries(nameFields()),
  ]);
  return {
    fields: byKey([...spelled(HEADINGS), ...social, ...own]),
    vague: byKey(spelled(VAGUE_HEADINGS)),
    fillers: new Set(wordsOf(FILLERS).map(stemOf)),
  };
}

let headings;
const knownHeadings = () => (headings ??= listHeadings());

/** The field that a heading names plainly, if any. */
export function lookUp(text) {
  const { fields, fillers } = knownHeadings();
  const words = wordsOf(text);
  const withoutUnits = words.filter((word) => !unitOfWord(word) && !/\d/.test(word));
  const bare = withoutUnits.filter((word) => !fillers.has(stemOf(word)));
  return [words, withoutUnits, bare].map((some) => fields.get(keyOf(some))).find(Boolean);
}

const withoutAside = (heading) => heading.replace(/[([][^)\]]*[)\]]/g, ' ');

function jointOf(text) {
  const parts = wordsOf(text)
    .map(lookUp)
    .filter((field) => !(field in JOINT_COLUMNS));
  const hasParts = (fields) => fields.length === parts.length && fields.every((field) => parts.includes(field));
  return { joint: Object.keys(JOINT_COLUMNS).find((joint) => hasParts(JOINT_COLUMNS[joint])), parts };
}

/** The `joint` column whose `parts` a heading names, in whichever order: "Kilo/Boy". */
export const findJoint = (heading) => [heading, withoutAside(heading)].map(jointOf).find(({ joint }) => joint) ?? {};

function guessLoosely(heading) {
  const apart = heading.replace(/([a-zçğıöşü])(?=[A-ZÇĞİÖŞÜ])/g, '$1 ');
  // "Boy / Height" says one thing twice.
  const [first, ...others] = withoutAside(heading)
    .split(/[/|]| - /)
    .map(lookUp);
  if (first && others.every((field) => field === first)) return first;
  return lookUp(withoutAside(heading)) ?? lookUp(apart) ?? findJoint(heading).joint;
}

/** The field that a heading names, or null. */
export function fieldOfHeading(heading) {
  if (!heading || heading.length > LONGEST_HEADING || /\S@\S/.test(heading) || NOT_THEIRS.test(foldName(heading)))
    return null;
  return lookUp(heading) ?? knownHeadings().vague.get(keyOf(wordsOf(heading))) ?? guessLoosely(heading) ?? null;
}

export function unitOfHeading(heading) {
  const units = wordsOf(heading).map(unitOfWord);
  // In "Weight in kg", "in" is no unit.
  const unit = units.find((found) => found && found !== 'in') ?? units.find(Boolean);
  return unit && unit !== 'usual' ? unit : null;
}

/** The same columns with the one at `place` filling `field`, which any other gives up. */
export const assignColumn = (columns, place, field) =>
  columns.map((column, order) => {
    if (order === place) return { ...column, field };
    return column.field === field ? { ...column, field: null } : column;
  });
