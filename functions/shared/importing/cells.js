// From a row's cells to one text for each field, and from such a text to what the forms' parsers take.
import { t } from '../language.js';
import { MEASUREMENTS } from '../measurements/catalogue.js';
import { GENDERS } from '../member.js';
import { foldName } from '../names.js';
import { PLATFORM_NAMES } from '../socials.js';
import { WORK_LISTS } from '../talents.js';
import { looksLikeDate } from './birthDates.js';
import { inEachLanguage, JOINT_COLUMNS, spellingsOf, wordsOf } from './columns.js';
import { ANSWERED_NO, ANSWERED_YES, CHOICES, NOTHING, QUALIFIERS } from './vocabulary.js';

const WORDED_FIELDS = ['fullName', 'guardianName', 'line', 'district', 'city'];
const ROUNDED_NUMBER = /^\+?\d([.,]\d+)?e\+\d+$/i;
/** What 9,05010E+11 becomes when the sheet is saved again. */
const ROUNDED_PHONE = /^90\d{4}0{6}$/;
/** Also "IÅŸÄ±k", which is what Excel makes of a UTF-8 file that it opens as Windows text. */
const GARBLED = /\ufffd|Ã[§¶¼‡–œ]|Ä[±°Ÿž]|Å[Ÿž]/;
const FORMULA_ERROR = /^#(#+|[\p{L}/\d]+[!?]|N\/A|YOK)$/u;
/** Tried in turn, since a comma may also be a decimal one. */
const JOINT_BREAKS = [/\s*[-–—/\\|*×·;]\s*|\s*x\s*(?=\d)/i, /,? (?=[\dL])/, /[,.]/];

export const isNothing = (text) => !text || (text.length < 20 && NOTHING.test(foldName(text)));

function isOnlyAnAnswer(field, text) {
  if (field in PLATFORM_NAMES) return [ANSWERED_NO, ANSWERED_YES].some((answer) => answer.test(foldName(text)));
  return field === 'marks' && ANSWERED_NO.test(foldName(text));
}

/** An Excel set to a Western language saves ş, ğ and ı in a CSV as question marks. */
const hasLostLetters = (field, text) => GARBLED.test(text) || (WORDED_FIELDS.includes(field) && text.includes('?'));

/** What a spreadsheet program did to this cell, as a sentence, or null. */
export function findDamage(field, text) {
  if (FORMULA_ERROR.test(text)) return t('importing.problem.formulaError');
  if (ROUNDED_NUMBER.test(text) || ROUNDED_PHONE.test(text)) return t('importing.problem.rounded');
  if (hasLostLetters(field, text)) return t('importing.problem.lostLetters');
  const isSize = field in JOINT_COLUMNS || (field in MEASUREMENTS && MEASUREMENTS[field].kind !== 'text');
  return isSize && looksLikeDate(text) ? t('importing.problem.becameDate') : null;
}

/** `{ field: text }` for the parts of a joint cell. Any other cell, and one that cannot be parted, stays whole. */
export function splitJointCell(column, text, fields = JOINT_COLUMNS[column]) {
  if (!fields || findDamage(column, text)) return { [column]: text };
  const parts = JOINT_BREAKS.map((mark) => text.split(mark)).find(({ length }) => length === fields.length);
  if (parts) return Object.fromEntries(fields.map((field, place) => [field, parts[place]]));
  // A city or a waist makes sense alone. One or two girths of three could be any of them.
  return { [fields.length === 2 ? JOINT_COLUMNS[column][0] : column]: text };
}

/** The unit in a column's heading goes beside each bare number, so that the text is whole wherever it is shown. */
function withUnit(field, text, unit) {
  const isBare = /^[A-Z]/.test(unit) ? /^\d[\d.,/½ -]*[a-z]{0,3}$/i : /^[\d.,/½¼¾ ]+$/;
  return unit && field in MEASUREMENTS && isBare.test(text) ? `${text} ${unit}` : text;
}

/** The first column may hold the other names already. */
function joinNames(first, middle, last = '') {
  const name = last && !foldName(first).endsWith(` ${foldName(last)}`) ? `${first} ${last}` : first;
  const given = name.split(' ');
  const family = given.splice(Math.max(1, given.length - last.split(' ').length));
  const hasMiddle = !middle || ` ${foldName(last ? given.join(' ') : name)} `.includes(` ${foldName(middle)} `);
  return hasMiddle ? name : [...given, middle, ...family].join(' ');
}

/** `{ field: text }` for the cells that say something. */
export function textsOfRow(cells, columns) {
  const entries = columns.flatMap(({ field, unit, orders }, place) => {
    if (!field || isNothing(cells[place]) || isOnlyAnAnswer(field, cells[place])) return [];
    return Object.entries(splitJointCell(field, cells[place], orders[field])).map(([part, text]) => [
      part,
      withUnit(part, text, unit),
    ]);
  });
  const { middleName, lastName, ...texts } = Object.fromEntries(entries);
  texts.fullName &&= joinNames(texts.fullName, middleName, lastName);
  // A child seldom has an address of their own.
  if (texts.guardianEmail) texts.email ??= texts.guardianEmail;
  return texts;
}

/** `{ key: label }` if the field holds keys from a list. */
export const optionsOf = (field) =>
  field === 'gender' ? GENDERS : (WORK_LISTS[field] ?? MEASUREMENTS[field]?.options);

const spell = (text) => wordsOf(text).join('');
const spellingsByField = {};

function listSpellings(field) {
  const options = optionsOf(field);
  const everyday = Object.entries(CHOICES[field] ?? {}).flatMap(([key, list]) =>
    spellingsOf(list).map((text) => [key, text]),
  );
  const own = [...Object.keys(options).map((key) => [key, key]), ...inEachLanguage(() => Object.entries(options))];
  return new Map([...everyday, ...own].map(([key, text]) => [spell(text), key]));
}

/** The key that `text` names in either language, if any. */
export function findOption(field, text) {
  const spellings = (spellingsByField[field] ??= listSpellings(field));
  return spellings.get(spell(text)) ?? spellings.get(spell(foldName(text).replace(/\(.*/, '').replace(QUALIFIERS, '')));
}
