import { t } from '../language.js';
import { hasBrokenCharacter, lowerAscii, tidyLine } from '../text.js';
import { MEASUREMENTS } from './catalogue.js';
import { CHARTED_FIELDS } from './charts.js';
import { splitQuantity } from './quantity.js';
import { hasUnits, showMeasurement } from './show.js';
import { offerEuSize } from './sizeDoubts.js';
import { pickJeansNumber, splitForeignSize, tidySizeLabel } from './sizeLabel.js';
import { IMPERIAL_UNITS, otherSystemOf, roundToParts, SCALES, SUBUNITS } from './units.js';

const NAMED_UNITS = ['cm', 'm', 'in', 'kg', 'lb'];
const LONGEST_TEXT = 40;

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
  const { label, kind, min, max } = MEASUREMENTS[field];
  const [least, most] = [min, max].map((limit) => showMeasurement(field, limit, 'imperial'));
  const metric = `${kind === 'shoe' ? 'EU ' : ''}${min}–${showMeasurement(field, max, 'metric')}`;
  const range = IMPERIAL_UNITS.includes(unit) ? t('measurements.error.bothRanges', { metric, least, most }) : metric;
  // A small child is under the least height and weight.
  const mayNotApply = ['height', 'weight'].includes(kind);
  return t(mayNotApply ? 'measurements.error.limitsOrEmpty' : 'measurements.error.limits', { label, range });
}

const isWithinLimits = (field, value) => value >= MEASUREMENTS[field].min && value <= MEASUREMENTS[field].max;

/** `{ question, suggestion }` if an `amount` typed in `units` could have been meant in the other system, else null. */
export function suggestOtherSystem(field, amount, units) {
  const { kind } = MEASUREMENTS[field];
  if (!hasUnits(field)) return null;
  const { factors, parts } = SCALES[kind];
  const unit = unitOf(kind, [{ amount }], otherSystemOf(units));
  const suggestion = roundToParts(amount * factors[unit], parts);
  if (!NAMED_UNITS.includes(unit) || !isWithinLimits(field, suggestion)) return null;
  const meant = t(`measurements.amountIn.${unit}`, { amount });
  return { question: t('measurements.doubt.didYouMean', { meant }), suggestion };
}

function readQuantity(field, text, units) {
  const { kind } = MEASUREMENTS[field];
  const { factors, parts } = SCALES[kind];
  const unreadable = () => ({
    error: t('measurements.error.oneNumber', { example: t(`measurements.example.${kind}`) }),
  });
  const terms = text.length <= LONGEST_TEXT && splitQuantity(text);
  if (!terms) return unreadable();

  const [{ amount }] = terms;
  const unit = unitOf(kind, terms, units);
  const mixUp = () =>
    terms.length === 1 && suggestOtherSystem(field, amount, IMPERIAL_UNITS.includes(unit) ? 'imperial' : 'metric');
  if (kind === 'height' && unit === 'ft' && !Number.isInteger(amount)) {
    return { error: t('measurements.error.decimalFeet'), ...mixUp() };
  }
  if (unit === 'ft' && terms[1]?.amount >= 12) return { error: t('measurements.error.inchesOver12') };
  const exact = addUp(terms, unit, factors);
  if (exact === null) return unreadable();
  const value = roundToParts(exact, parts);
  if (!isWithinLimits(field, value)) return { error: describeLimits(field, unit), ...mixUp() };
  return kind === 'shoe' && value !== exact ? { error: t('measurements.error.shoeHalves') } : { value };
}

function readSize(field, text) {
  const value = text.length <= LONGEST_TEXT && tidySizeLabel(text);
  if (value && value.length <= MEASUREMENTS[field].maxLength) return { value };
  return { error: t('measurements.error.label', { example: MEASUREMENTS[field].example }) };
}

function readJeans(field, text) {
  const value = text.length <= LONGEST_TEXT && pickJeansNumber(text, field === 'jeansWaist' ? 'w' : 'l');
  if (!value) return { error: t('measurements.error.oneNumber', { example: MEASUREMENTS[field].example }) };
  return isWithinLimits(field, value) ? { value } : { error: describeLimits(field) };
}

function readOption(field, text) {
  const value = lowerAscii(text);
  return Object.hasOwn(MEASUREMENTS[field].options, value) ? { value } : { error: t('input.choose') };
}

function readFreeText(field, value) {
  const max = MEASUREMENTS[field].maxLength;
  if (hasBrokenCharacter(value)) return { error: t('input.brokenCharacter') };
  return value.length <= max ? { value } : { error: t('input.tooLong', { max, length: value.length }) };
}

const TEXT_READERS = { size: readSize, jeans: readJeans, choice: readOption, text: readFreeText };

/**
 * Gives the stored value, or null for empty. `units` applies when the text names none, and `member` picks the chart
 * for another country's size. An error may come with a `question`, and the `suggestion` or `choices` that it asks about.
 */
export function readMeasurement(field, text, units, member = {}) {
  const typed = tidyLine(text);
  if (!typed) return { value: null };
  const read = TEXT_READERS[MEASUREMENTS[field].kind] ?? readQuantity;
  const reading = read(field, typed, units === 'imperial' ? 'imperial' : 'metric');
  if (!CHARTED_FIELDS.includes(field) || typed.length > LONGEST_TEXT) return reading;
  const error = splitForeignSize(typed) ? t('measurements.error.foreign') : reading.error;
  return error ? { error, ...offerEuSize(field, typed, member) } : reading;
}
