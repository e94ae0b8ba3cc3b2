import { lowerAscii, tidyLine } from '../text.js';
import { MEASUREMENTS } from './catalogue.js';
import { splitQuantity } from './quantity.js';
import { showMeasurement } from './show.js';
import { tidySizeLabel } from './sizeLabel.js';
import { CM_PER_INCH, KG_PER_POUND, otherSystemOf, roundToParts } from './units.js';

const LENGTHS = { cm: 1, mm: 0.1, m: 100, in: CM_PER_INCH, ft: 12 * CM_PER_INCH };
const WEIGHTS = { kg: 1, lb: KG_PER_POUND, st: 14 * KG_PER_POUND };
const UNIT_NAMES = { cm: 'centimetres', m: 'metres', in: 'inches', kg: 'kilograms', lb: 'pounds' };
const IMPERIAL_UNITS = ['in', 'ft', 'lb', 'st'];
const LONGEST_TEXT = 40;
const FOREIGN_SIZE = /^(uk|usa?|fr|it) ?\d|\d ?(uk|usa?|fr|it)$/;

/** Per kind: its units, the one each system assumes, the stored precision (1/`parts`) and an example. */
const SCALES = {
  height: { factors: LENGTHS, metric: 'cm', imperial: 'in', parts: 1, example: `178 cm or 5'10"` },
  length: { factors: LENGTHS, metric: 'cm', imperial: 'in', parts: 10, example: '60.5 cm or 24 in' },
  weight: { factors: WEIGHTS, metric: 'kg', imperial: 'lb', parts: 10, example: '68.5 kg or 151 lb' },
  shoe: { factors: { eu: 1 }, metric: 'eu', imperial: 'eu', parts: 2, example: 'EU 39 or 38.5' },
};

/** The smaller unit that may follow a larger one, and how many of it make the larger. */
const SUBUNITS = { ft: ['in', 12], m: ['cm', 100], st: ['lb', 14] };

function unitOf(kind, [{ amount, unit }, second], units) {
  // "1,78 cm" is a common way to write a height, and can mean only one thing.
  if (kind === 'height' && unit === 'cm' && amount < 3 && !Number.isInteger(amount)) return 'm';
  if (unit) return unit;
  if (kind === 'height' && amount < 3) return 'm';
  if (kind === 'height' && amount < 8 && (second || units === 'imperial')) return 'ft';
  return SCALES[kind][units];
}

function addUp([first, second], unit, factors) {
  if (!factors[unit]) return null;
  if (!second) return first.amount * factors[unit];
  const [subunit, perUnit] = SUBUNITS[unit] ?? [];
  const fits = subunit && (second.unit ?? subunit) === subunit && second.amount < perUnit;
  // "1 m 8" could be 108 or 180.
  const isAmbiguous = unit === 'm' && !second.unit && second.amount < 10;
  if (!fits || isAmbiguous || !Number.isInteger(first.amount)) return null;
  return first.amount * factors[unit] + second.amount * factors[subunit];
}

function describeLimits(field, unit) {
  const { label, womensLabel, kind, min, max } = MEASUREMENTS[field];
  const [least, most] = [min, max].map((limit) => showMeasurement(field, limit, 'imperial'));
  const range = `${kind === 'shoe' ? 'EU ' : ''}${min}–${showMeasurement(field, max, 'metric')}`;
  const subject = womensLabel ? `${womensLabel} or ${label.toLowerCase()}` : label;
  return `${subject} must be ${range}${IMPERIAL_UNITS.includes(unit) ? ` (about ${least} to ${most})` : ''}.`;
}

const isWithinLimits = (field, value) => value >= MEASUREMENTS[field].min && value <= MEASUREMENTS[field].max;

/** `{ question, suggestion }` if an `amount` typed in `units` could have been meant in the other system, else null. */
export function suggestOtherSystem(field, amount, units) {
  const { kind } = MEASUREMENTS[field];
  const { factors, parts } = SCALES[kind];
  const unit = unitOf(kind, [{ amount }], otherSystemOf(units));
  const suggestion = roundToParts(amount * factors[unit], parts);
  if (!UNIT_NAMES[unit] || !isWithinLimits(field, suggestion)) return null;
  return { question: `Did you mean ${amount} ${UNIT_NAMES[unit]}?`, suggestion };
}

function readQuantity(field, text, units) {
  const { kind } = MEASUREMENTS[field];
  const { factors, parts, example } = SCALES[kind];
  const unreadable = { error: `Enter one number, such as ${example}.` };
  const terms = text.length <= LONGEST_TEXT && splitQuantity(text);
  if (!terms) return unreadable;

  const [{ amount }] = terms;
  const unit = unitOf(kind, terms, units);
  const mixUp =
    terms.length === 1 && suggestOtherSystem(field, amount, IMPERIAL_UNITS.includes(unit) ? 'imperial' : 'metric');
  if (kind === 'height' && unit === 'ft' && !Number.isInteger(amount)) {
    return { error: `Feet with a decimal can be read two ways. Give feet and inches, such as 5'10".`, ...mixUp };
  }
  if (unit === 'ft' && terms[1]?.amount >= 12) return { error: 'After feet, the inches must be under 12.' };
  const exact = addUp(terms, unit, factors);
  if (exact === null) return unreadable;
  const value = roundToParts(exact, parts);
  if (!isWithinLimits(field, value)) return { error: describeLimits(field, unit), ...mixUp };
  return kind === 'shoe' && value !== exact ? { error: 'Shoe sizes go in halves, such as 38 or 38.5.' } : { value };
}

function readSize({ maxLength, example }, text) {
  const value = text.length <= LONGEST_TEXT && tidySizeLabel(text);
  const isSize = value && value.length <= maxLength;
  return isSize ? { value } : { error: `Enter the size as it is on the label, such as ${example}.` };
}

function readOption({ options }, text) {
  const value = lowerAscii(text);
  return Object.hasOwn(options, value) ? { value } : { error: 'Choose one from the list.' };
}

function readFreeText({ maxLength }, value) {
  return value.length <= maxLength
    ? { value }
    : { error: `Use at most ${maxLength} characters. This has ${value.length}.` };
}

const TEXT_READERS = { size: readSize, choice: readOption, text: readFreeText };

/**
 * Gives the stored value, or null for empty. `units` applies when the text names none.
 * An error may come with a `question` and the `suggestion` that it asks about.
 */
export function readMeasurement(field, text, units) {
  const typed = tidyLine(text);
  if (!typed) return { value: null };
  const { kind } = MEASUREMENTS[field];
  if (['size', 'shoe'].includes(kind) && FOREIGN_SIZE.test(lowerAscii(typed))) {
    return { error: 'Give the Turkish/EU size. Sizes from other countries vary by brand.' };
  }
  const readText = TEXT_READERS[kind];
  if (readText) return readText(MEASUREMENTS[field], typed);
  return readQuantity(field, typed, units === 'imperial' ? 'imperial' : 'metric');
}
