import { labelOf, showNumber, t } from '../language.js';
import { MEASUREMENTS } from './catalogue.js';
import { sizeEquivalents } from './charts.js';
import { isAgeSize } from './sizeLabel.js';
import { CM_PER_INCH, KG_PER_POUND, otherSystemOf, roundToParts } from './units.js';
import { measurementLabel } from './wearer.js';

const QUARTERS = ['', '¼', '½', '¾'];

const withFraction = (number) => `${Math.floor(number)}${QUARTERS[(number % 1) * 4]}`;

export const hasUnits = (field) => ['height', 'length', 'weight'].includes(MEASUREMENTS[field].kind);

/** A stored value as someone would type it in `units`: one amount, or feet and inches. */
export function amountsOf(field, value, units) {
  const { kind } = MEASUREMENTS[field];
  if (units !== 'imperial' || !hasUnits(field)) return [value];
  if (kind === 'weight') return [roundToParts(value / KG_PER_POUND, 2)];
  if (kind === 'length') return [roundToParts(value / CM_PER_INCH, 4)];
  const inches = roundToParts(value / CM_PER_INCH, 2);
  return [Math.floor(inches / 12), inches % 12];
}

function showImperial(kind, [amount, inches]) {
  if (kind === 'weight') return `${showNumber(amount)} lb`;
  return kind === 'length' ? `${withFraction(amount)}"` : `${amount}'${withFraction(inches)}"`;
}

export function showMeasurement(field, value, units) {
  if (value == null || value === '') return '';
  const { kind, options } = MEASUREMENTS[field];
  if (options) return labelOf(options, value);
  if (kind === 'size' && isAgeSize(value))
    return t('measurements.ageSize', { ages: value.slice(0, -1).replace('/', '–') });
  if (typeof value !== 'number') return String(value);
  if (!hasUnits(field)) return showNumber(value);
  if (units === 'imperial') return showImperial(kind, amountsOf(field, value, units));
  return `${showNumber(value)} ${kind === 'weight' ? 'kg' : 'cm'}`;
}

/** One measurement in words: its `label`, its value as `shown` in `units`, and `beside` it the other system or sizes. */
export function describeMeasurement(field, member, units, { short = false, today } = {}) {
  const abroad = sizeEquivalents(field, member, today)
    .slice(0, short ? 2 : undefined)
    .map(({ country, size }) => `${country} ${size.replace(/\d+\.\d/g, (half) => showNumber(half))}`)
    .join(' · ');
  return {
    field,
    label: measurementLabel(field, member, { short, today }),
    shown: showMeasurement(field, member[field], units),
    beside: hasUnits(field) ? showMeasurement(field, member[field], otherSystemOf(units)) : abroad && `≈ ${abroad}`,
  };
}

/** The trade's shorthand, "178 · 84-60-89". A missing girth is "?", so the others keep their places. */
export function summariseSizes(member, units) {
  const show = (field) => showMeasurement(field, member[field], units).replace(' cm', '');
  const girths = ['chestCm', 'waistCm', 'hipsCm'].map((field) => show(field).replace('"', ''));
  const joined = girths.some(Boolean) && girths.map((girth) => girth || '?').join('-');
  return [show('heightCm'), joined].filter(Boolean).join(' · ');
}

/** The six that every brief asks for: "178 · 84-60-89 · size 36 · shoe 39". */
export function showKeySizes(member, units) {
  const [size, shoe] = ['size', 'shoeSize'].map((field) => showMeasurement(field, member[field]));
  return [
    summariseSizes(member, units),
    size && t('measurements.summary.size', { size }),
    shoe && t('measurements.summary.shoe', { size: shoe }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Keeps a line from breaking between a country and its size, as in "IT 42". */
export const bindSizes = (text) => text.replace(/([A-Z]{2}) (?=\d)/g, '$1\u00a0');
