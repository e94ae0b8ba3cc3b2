import { labelsOf, t } from '../language.js';

export const CM_PER_INCH = 2.54;
export const KG_PER_POUND = 0.45359237;

export const UNIT_SYSTEMS = labelsOf('measurements.system', ['metric', 'imperial']);
export const IMPERIAL_UNITS = ['in', 'ft', 'lb', 'st'];

const LENGTHS = { cm: 1, mm: 0.1, m: 100, in: CM_PER_INCH, ft: 12 * CM_PER_INCH };
const WEIGHTS = { kg: 1, lb: KG_PER_POUND, st: 14 * KG_PER_POUND };

/** Per kind: its units, the one that each system assumes, and the stored precision (1/`parts`). */
export const SCALES = {
  height: { factors: LENGTHS, metric: 'cm', imperial: 'in', parts: 1 },
  length: { factors: LENGTHS, metric: 'cm', imperial: 'in', parts: 10 },
  weight: { factors: WEIGHTS, metric: 'kg', imperial: 'lb', parts: 10 },
  shoe: { factors: { eu: 1 }, metric: 'eu', imperial: 'eu', parts: 2 },
};

/** The smaller unit that may follow a larger one, and how many of it make the larger. */
export const SUBUNITS = { ft: ['in', 12], m: ['cm', 100], st: ['lb', 14] };

export const showUnit = (unit) => (['ft', 'in'].includes(unit) ? t(`measurements.symbol.${unit}`) : unit);

export const otherSystemOf = (units) => (units === 'imperial' ? 'metric' : 'imperial');

/** Rounds to the nearest 1/`parts`. The nudge keeps 1.765 × 100, which is 176.4999…, from rounding down. */
export const roundToParts = (number, parts) => Math.round(number * parts + 1e-9) / parts;
