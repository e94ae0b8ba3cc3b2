export const CM_PER_INCH = 2.54;
export const KG_PER_POUND = 0.45359237;

export const UNIT_SYSTEMS = { metric: 'Metric', imperial: 'Imperial' };

export const otherSystemOf = (units) => (units === 'imperial' ? 'metric' : 'imperial');

/** Rounds to the nearest 1/`parts`. The nudge keeps 1.765 × 100, which is 176.4999…, from rounding down. */
export const roundToParts = (number, parts) => Math.round(number * parts + 1e-9) / parts;
