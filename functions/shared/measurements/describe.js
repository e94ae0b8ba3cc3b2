import { measurementLabel } from './catalogue.js';
import { sizeEquivalents } from './equivalents.js';
import { hasUnits, showMeasurement } from './show.js';
import { otherSystemOf } from './units.js';

/** One measurement in words: its `label`, its value as `shown` in `units`, and `beside` it the other system or sizes. */
export function describeMeasurement(field, member, units, { short = false } = {}) {
  const abroad = sizeEquivalents(field, member)
    .slice(0, short ? 2 : undefined)
    .join(' · ');
  return {
    field,
    label: measurementLabel(field, member, { short }),
    shown: showMeasurement(field, member[field], units),
    beside: hasUnits(field) ? showMeasurement(field, member[field], otherSystemOf(units)) : abroad && `≈ ${abroad}`,
  };
}

/** 'member' or 'staff'. `measuredBy` also moves for a new hair colour, and then the server notes who had confirmed. */
export function sizesConfirmedBy({ measuredAt, measuredBy, confirmation }) {
  return confirmation && confirmation.measuredAt === measuredAt ? confirmation.by : measuredBy;
}
