import { euSizeOf } from '../../../measurements/charts.js';
import { CM_PER_INCH } from '../../../measurements/units.js';

export const GIRTH_FILTERS = ['chestCm', 'waistCm', 'hipsCm'];

/** Nobody is exactly 90-60-90, so a single stated length takes in this much on either side. */
const LEEWAY_CM = 2;

const isWithin = (numbers, from, to) => numbers.length > 0 && numbers.every((number) => number >= from && number <= to);
const areEven = (numbers) => numbers.every((number) => number % 2 === 0);

/** `step` is how far below its number "under" ends: a year for an age, nothing for a length. */
function rangeOf(numbers, bound, step = 0) {
  const [min, max] = [Math.min(...numbers), Math.max(...numbers)];
  if (bound === 'least' || bound === 'over') return { min, max: null };
  if (bound === 'most' || bound === 'under') return { min: null, max: bound === 'under' ? max - step : max };
  return { min, max };
}

function lengthScale(from, to) {
  function unitOf({ numbers, unit, country }) {
    const isInches = isWithin(numbers, from / CM_PER_INCH, to / CM_PER_INCH);
    if (country) return null;
    if ((!unit || unit === 'cm') && isWithin(numbers, from, to)) return 'metric';
    return [undefined, 'in', 'ft'].includes(unit) && isInches ? 'imperial' : null;
  }
  return {
    takes: unitOf,
    toValue(amount, bound, { isExact }) {
      const units = unitOf(amount);
      const lengths = amount.numbers.map((number) => (units === 'imperial' ? number * CM_PER_INCH : number));
      const { min, max } = rangeOf(lengths, bound);
      if (min !== max || isExact) return { min, max, units };
      return { min: Math.round(min - LEEWAY_CM), max: Math.round(max + LEEWAY_CM), units: 'metric' };
    },
  };
}

const height = lengthScale(100, 230);

const age = {
  takes: ({ numbers, unit, country }) =>
    !country &&
    [undefined, 'years', 'decade'].includes(unit) &&
    isWithin(numbers, 0, 99) &&
    numbers.every(Number.isInteger),
  toValue({ numbers, unit, isRange }, bound) {
    const { min, max } = rangeOf(numbers, bound, 1);
    if (unit === 'decade') return min === null ? null : { min, max: max && max + 9 };
    // How far "about 30" reaches is the booker's to say, and "aged 8 and 12" are two children.
    const isUnclear = min === max ? bound === 'about' : !isRange && !bound && max - min >= numbers.length;
    return isUnclear ? null : { min, max };
  },
};

const toEu = (field, numbers, country = 'EU', chart) =>
  numbers.map((number) => (country === 'EU' ? number : Number(euSizeOf(field, number, country, chart) ?? NaN)));

const shoeSize = {
  takes: ({ numbers, unit, country }) => !unit && isWithin(numbers, country ? 1 : 20, 52),
  toValue({ numbers, country }, bound, { chart }) {
    const sizes = toEu('shoeSize', numbers, ['FR', 'IT'].includes(country) ? 'EU' : country, chart);
    return isWithin(sizes, 20, 52) ? { ...rangeOf(sizes, bound, 0.5), units: 'metric' } : null;
  },
};

function sizesOf(sizes, isRange, bound) {
  const { min, max } = rangeOf(sizes, bound, 2);
  if (min === null || max === null) return [{ min, max }];
  return isRange ? [`${min}/${max}`] : sizes.map(String);
}

const labelsOf = ({ labels, isRange }, bound) => {
  if (bound && bound !== 'about') return null;
  return isRange ? [`${labels[0]}/${labels.at(-1)}`] : labels;
};

const size = {
  takes: ({ numbers, labels, unit, country }) =>
    !unit && (labels || (areEven(numbers) && isWithin(numbers, country ? 0 : 30, 66))),
  toValue(amount, bound, { chart = 'women' }) {
    if (amount.labels) return labelsOf(amount, bound);
    const sizes = toEu('size', amount.numbers, amount.country, chart);
    // A man's "size 32" is his jeans, and "40" his collar or a British jacket.
    return isWithin(sizes, chart === 'men' ? 44 : 30, 66) ? sizesOf(sizes, amount.isRange, bound) : null;
  },
};

const suitSize = {
  takes: ({ numbers, unit }) => [undefined, 'fit'].includes(unit) && areEven(numbers) && isWithin(numbers, 34, 66),
  toValue({ numbers, unit, country, isRange }, bound, { chart, isTurkish, isImperial }) {
    if (chart === 'women') return null;
    const isBritish = unit === 'fit' || (!isTurkish && chart && numbers[0] < (isImperial ? 48 : 44));
    const origin = ['FR', 'IT'].includes(country) ? 'EU' : (country ?? (isBritish ? 'UK' : 'EU'));
    const sizes = toEu('suitSize', numbers, origin, 'men');
    return isWithin(sizes, 44, 66) ? sizesOf(sizes, isRange, bound) : null;
  },
};

const braSize = {
  takes: ({ unit }) => unit === 'cup',
  toValue({ labels, country }, bound) {
    const sizes = labels.map((label) =>
      parseInt(label, 10) < 60 || country ? euSizeOf('braSize', label, country ?? 'UK', 'women') : label,
    );
    return !bound && sizes.every(Boolean) ? sizes : null;
  },
};

const hasLengthUnit = ({ unit }) => ['cm', 'm', 'in', 'ft'].includes(unit);

/**
 * For each thing that a label can name: whether it `takes(amount)`, and for a filter its
 * `toValue(amount, bound, { chart, isExact, isTurkish, isImperial })`, which is null where that would be a guess.
 */
export const BRIEF_SCALES = {
  heightCm: { ...height, takes: (amount) => height.takes(amount) && (amount.unit || amount.numbers[0] >= 100) },
  chestCm: lengthScale(58, 150),
  waistCm: lengthScale(48, 125),
  hipsCm: lengthScale(60, 155),
  inseamCm: lengthScale(55, 105),
  outseamCm: lengthScale(75, 130),
  age,
  shoeSize,
  size,
  suitSize,
  braSize,
  anySize: { ...size, takes: (amount) => size.takes(amount) || shoeSize.takes(amount) },
  garment: { takes: ({ numbers, labels, unit }) => labels || (unit !== 'years' && isWithin(numbers, 0, 70)) },
  weight: { takes: ({ numbers, unit }) => !unit && isWithin(numbers, 8, 400) },
  kilos: { takes: ({ numbers, unit }) => !unit && isWithin(numbers, 8, 149) },
  otherLength: { takes: ({ unit, numbers }) => unit !== 'years' && unit !== 'ft' && numbers.length > 0 },
  other: { takes: (amount) => !amount.labels && (!hasLengthUnit(amount) || amount.isUnitGuessed) },
};

export const isMeasure = (name) => Boolean(BRIEF_SCALES[name]?.toValue);

export const isSizeField = (name) => /ize$|garment/.test(name);

export const isSingle = ({ labels, numbers }) => (labels ?? numbers).length === 1;

/** Whether a token is one number with no open end: "175", "about 175". */
export const isExact = ({ amount, bound }) => amount?.numbers.length === 1 && (!bound || bound === 'about');

/** Few clients mean one exact age or height, so it is often a limit in unknown words, or somebody else's. */
export const isOneAgeOrHeight = (token) =>
  isExact(token) && token.amount.unit !== 'decade' && (token.field === 'age' || token.field === 'heightCm');

/** Whether a token is "over" or "under" a number, which a negation turns round. */
export const isComparison = ({ amount, bound }) => (bound === 'over' || bound === 'under') && isSingle(amount);

/** Whether an amount looks like an adult's height by itself. */
export const isHeight = (amount) => amount?.unit === 'ft' || (amount?.numbers[0] >= 150 && amount.numbers[0] < 200);
