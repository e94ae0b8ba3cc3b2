import { MEASUREMENTS } from './catalogue.js';
import { CM_PER_INCH, KG_PER_POUND, roundToParts } from './units.js';

const QUARTERS = ['', '¼', '½', '¾'];

const withFraction = (number) => `${Math.floor(number)}${QUARTERS[(number % 1) * 4]}`;

export function toFeetAndInches(cm) {
  const inches = roundToParts(cm / CM_PER_INCH, 2);
  return { feet: Math.floor(inches / 12), inches: inches % 12 };
}

function showImperial(kind, value) {
  if (kind === 'weight') return `${roundToParts(value / KG_PER_POUND, 2)} lb`;
  if (kind === 'length') return `${withFraction(roundToParts(value / CM_PER_INCH, 4))}"`;
  const { feet, inches } = toFeetAndInches(value);
  return `${feet}'${withFraction(inches)}"`;
}

export const hasUnits = (field) => ['height', 'length', 'weight'].includes(MEASUREMENTS[field].kind);

export function showMeasurement(field, value, units) {
  if (value == null || value === '') return '';
  const { kind, options } = MEASUREMENTS[field];
  if (!hasUnits(field)) return options?.[value] ?? String(value);
  return units === 'imperial' ? showImperial(kind, value) : `${value} ${kind === 'weight' ? 'kg' : 'cm'}`;
}

/** The trade's shorthand, "178 · 84-60-89". A missing girth is "?", so the others keep their places. */
export function summariseSizes(member, units) {
  const show = (field) => showMeasurement(field, member[field], units).replace(' cm', '');
  const girths = ['chestCm', 'waistCm', 'hipsCm'].map((field) => show(field).replace('"', ''));
  const joined = girths.some(Boolean) && girths.map((girth) => girth || '?').join('-');
  return [show('heightCm'), joined].filter(Boolean).join(' · ');
}
