import { MEASUREMENT_FIELDS, MEASUREMENTS } from './catalogue.js';
import { showMeasurement } from './show.js';

const TREND_LENGTH = 12;

export function withoutWeight(entries) {
  return entries
    .map(({ changes: { weightKg, ...changes }, ...entry }) => ({ ...entry, changes }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
}

/** From log entries, newest first: the latest values of each number that has moved, oldest first. */
export function trendsOf(entries) {
  return MEASUREMENT_FIELDS.filter((field) => MEASUREMENTS[field].max)
    .map((field) => {
      const moves = entries.flatMap(({ changes }) => changes[field] ?? []).reverse();
      return { field, values: [moves[0]?.from, ...moves.map(({ to }) => to)].filter(Boolean).slice(-TREND_LENGTH) };
    })
    .filter(({ values }) => values.length > 1);
}

export function showMeasurementChange(field, { from, to }, units) {
  const [before, after] = [from, to].map((value) => showMeasurement(field, value, units));
  // A move of a few millimetres can vanish in inches.
  if (before === after && units === 'imperial') return showMeasurementChange(field, { from, to }, 'metric');
  return before ? `${before} → ${after || 'removed'}` : after;
}
