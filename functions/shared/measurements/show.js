import { MEASUREMENTS } from './catalogue.js';
import { CM_PER_INCH, KG_PER_POUND, roundToParts } from './units.js';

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
  if (kind === 'weight') return `${amount} lb`;
  return kind === 'length' ? `${withFraction(amount)}"` : `${amount}'${withFraction(inches)}"`;
}

export function showMeasurement(field, value, units) {
  if (value == null || value === '') return '';
  const { kind, options } = MEASUREMENTS[field];
  if (!hasUnits(field)) return options?.[value] ?? String(value);
  if (units === 'imperial') return showImperial(kind, amountsOf(field, value, units));
  return `${value} ${kind === 'weight' ? 'kg' : 'cm'}`;
}

/** The trade's shorthand, "178 · 84-60-89". A missing girth is "?", so the others keep their places. */
export function summariseSizes(member, units) {
  const show = (field) => showMeasurement(field, member[field], units).replace(' cm', '');
  const girths = ['chestCm', 'waistCm', 'hipsCm'].map((field) => show(field).replace('"', ''));
  const joined = girths.some(Boolean) && girths.map((girth) => girth || '?').join('-');
  return [show('heightCm'), joined].filter(Boolean).join(' · ');
}
