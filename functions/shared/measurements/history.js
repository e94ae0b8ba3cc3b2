import { t } from '../language.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from './catalogue.js';
import { showMeasurement } from './show.js';

const TREND_LENGTH = 12;

/** The log entries that concern any of `fields`, with no other change in them. */
export function narrowLog(entries, fields) {
  const pick = (changes) => Object.fromEntries(Object.entries(changes).filter(([field]) => fields.includes(field)));
  return entries
    .map((entry) => ({ ...entry, changes: pick(entry.changes) }))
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
  return before ? `${before} → ${after || t('measurements.history.removed')}` : after;
}
