import { t } from '../language.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from './catalogue.js';
import { findUnlikelySets } from './proportions.js';
import { readMeasurement, suggestOtherSystem } from './read.js';
import { amountsOf, showMeasurement } from './show.js';
import { doubtSizeLabel } from './sizeDoubts.js';
import { KG_PER_POUND, UNIT_SYSTEMS } from './units.js';

/** How far each value may move between two measurings without a question. Weight is last: it is judged by the rest. */
const DRIFTS = {
  heightCm: 4,
  chestCm: 8,
  waistCm: 8,
  hipsCm: 8,
  inseamCm: 6,
  outseamCm: 7,
  neckCm: 4,
  shoulderCm: 5,
  sleeveCm: 6,
  headCm: 3,
  shoeSize: 2,
  jeansWaist: 3,
  jeansLength: 2,
  weightKg: 8,
};
const STILL_GROWING_BELOW_CM = 160;

const isLikely = (body, field, value) =>
  !findUnlikelySets({ ...body, [field]: value }).some((fields) => fields.includes(field));

function isNear(field, value, last, drifts = 1) {
  const isGrowth = field === 'heightCm' && value > last && last < STILL_GROWING_BELOW_CM;
  return Boolean(last) && Math.abs(value - last) <= DRIFTS[field] * drifts * (isGrowth ? 2 : 1);
}

function undoMixUp({ field, value, last, units }, body) {
  return (units ? [units] : Object.keys(UNIT_SYSTEMS))
    .map((system) => suggestOtherSystem(field, amountsOf(field, value, system)[0], system))
    .find((fix) => fix && (last ? isNear(field, fix.suggestion, last, 2) : isLikely(body, field, fix.suggestion)));
}

function undoSwap({ field, value, last, units }) {
  const typed = String(amountsOf(field, value, units)[0]);
  const suggestion = [...typed.slice(1)]
    .map((digit, place) => `${typed.slice(0, place)}${digit}${typed[place]}${typed.slice(place + 2)}`)
    .map((swapped) => readMeasurement(field, swapped, units).value)
    .find((swapped) => isNear(field, swapped, last, 0.5));
  return suggestion && { question: t('measurements.doubt.swapped'), suggestion };
}

function findFix(change, body) {
  const { field, value, last, units } = change;
  // A 60-inch waist exists, but where 60 cm would fit as well, it is far likelier.
  const mayBeCentimetres = units === 'imperial' && field !== 'weightKg';
  // A girth is not to blame for a clash that a weight in pounds would explain.
  const readings = [body, { ...body, weightKg: body.weightKg * KG_PER_POUND }];
  if (!last && !mayBeCentimetres && readings.some((reading) => isLikely(reading, field, value))) return null;
  const distance = ({ suggestion }) => Math.abs(suggestion - last);
  const fixes = [undoMixUp(change, body), undoSwap(change)].filter(Boolean);
  return fixes.sort((one, other) => distance(one) - distance(other))[0];
}

function describeDoubt({ field, value, last, units }) {
  const [now, before] = [value, last].map((amount) => showMeasurement(field, amount, units));
  return last ? t('measurements.doubt.jump', { before, now }) : t('measurements.doubt.unusual', { now });
}

function findNumberSlips(next, previous, typedIn) {
  const body = { ...previous, ...next };
  const changes = Object.keys(DRIFTS)
    .filter((field) => next[field] && !isNear(field, next[field], previous[field]))
    .map((field) => {
      // Putting an old slip right is a jump too, but not one to question.
      const isCorrection = !isLikely(previous, field, previous[field]) && isLikely(previous, field, next[field]);
      return { field, value: next[field], last: isCorrection ? null : previous[field], units: typedIn[field] };
    });

  // Each fix is assumed from here on, so that one slip raises one question.
  const fixes = {};
  for (const change of changes) {
    fixes[change.field] = findFix(change, body);
    body[change.field] = fixes[change.field]?.suggestion ?? change.value;
  }
  const culprits = findUnlikelySets(body).map((fields) => fields.find((field) => field in fixes));

  return changes.flatMap((change) => {
    const { field, last } = change;
    if (fixes[field]) return { field, message: fixes[field].question, suggestion: fixes[field].suggestion };
    return last || culprits.includes(field) ? { field, message: describeDoubt(change) } : [];
  });
}

function findLabelSlips(next, previous) {
  const isNewLabel = (field) => MEASUREMENTS[field].kind === 'size' && next[field] && next[field] !== previous[field];
  return MEASUREMENT_FIELDS.filter(isNewLabel).flatMap((field) => {
    const { question, ...fix } = doubtSizeLabel(field, next[field], { ...previous, ...next }) ?? {};
    return question ? { field, message: question, ...fix } : [];
  });
}

/**
 * Values in `next` that are within limits but look mistyped, as `[{ field, message, suggestion?, choices? }]`.
 * One at or near its `previous` value is never questioned. `typedIn` names the units that a field was typed in.
 */
export function findSlips(next, previous = {}, typedIn = {}) {
  return [...findNumberSlips(next, previous, typedIn), ...findLabelSlips(next, previous)];
}
