// An entry is what was typed for one measurement: `{ texts, units, isKept }`, with one text a box.
// An untouched field has none, so that no change of units can reach its stored value.
import { showNumber } from '../language.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from './catalogue.js';
import { readMeasurement } from './read.js';
import { amountsOf, showMeasurement } from './show.js';
import { findSlips } from './slips.js';
import { mayHold } from './wearer.js';

function textsOf(field, value, units) {
  if (typeof value === 'number') return amountsOf(field, value, units).map((amount) => showNumber(amount));
  return [MEASUREMENTS[field].options ? value : showMeasurement(field, value)];
}

export function measurementEntry(field, value, units) {
  return { units, texts: value == null ? [] : textsOf(field, value, units) };
}

export function readMeasurementEntry(field, { texts: [first = '', inches = ''], units }, member) {
  const feet = /^\s*(\S?)\s*(?:[.,'’′]|f[a-z]*t\.?)?\s*$/i.exec(first);
  // A whole height typed or pasted into the first box stands alone.
  if (!feet || !inches.trim()) return readMeasurement(field, first, units, member);
  return readMeasurement(field, feet[1] ? `${feet[1]}'${inches}` : `${inches} in`, units);
}

/**
 * The `values` that the entries give, and by field the `problems` to settle before saving:
 * an `error`, or a `question` that may be waved away, and with either perhaps a `suggestion` or `choices`.
 */
export function reviewMeasurements(entries, member) {
  const [values, typedIn, problems] = [{}, {}, {}];
  for (const field of MEASUREMENT_FIELDS.filter((name) => entries[name] && mayHold(member, name))) {
    const reading = readMeasurementEntry(field, entries[field], member);
    typedIn[field] = entries[field].units;
    if (reading.error) problems[field] = reading;
    else values[field] = reading.value;
  }
  for (const { field, message, ...fix } of findSlips(values, member, typedIn)) {
    if (!entries[field].isKept) problems[field] = { question: message, ...fix };
  }
  return { values, problems };
}
