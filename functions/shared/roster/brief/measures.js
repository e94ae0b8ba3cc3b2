import { findExtent, hasUnreadBound } from './bounds.js';
import { fieldNamedBy, spanOfDemand, stanceOn } from './clauses.js';
import { pairAmounts } from './labels.js';
import { BRIEF_SCALES, GIRTH_FILTERS, isMeasure } from './scales.js';
import { guessField, inheritField } from './unlabelled.js';

const OPPOSITES = { over: 'most', under: 'least' };

function demandOf(clause, { name, amount, bound: written, stance, first, last }, style) {
  const isSingle = (amount.labels ?? amount.numbers).length === 1;
  const stated = isSingle || written === 'vague' ? written : undefined;
  const bound = stance === 'refused' ? OPPOSITES[stated] : stated;
  const isAboutGuardians = name === 'age' && bound === 'under' && clause.some(({ guardian }) => guardian);
  const isUnclear = stance === 'unclear' || (stance === 'doubted' && isSingle) || (stance === 'refused' && !bound);
  if (isUnclear || bound === 'vague' || isAboutGuardians || !BRIEF_SCALES[name].takes(amount)) return [];
  const valueFor = (reading) => BRIEF_SCALES[name].toValue(amount, bound, { ...style, ...reading });
  const isWish = stance === 'wished' || (name === 'size' && clause[first - 1]?.link === 'or');
  return [{ name, valueFor, isWish, ...spanOfDemand(clause, { first, last, stance }) }];
}

function girthDemandsOf(clause, measure, style) {
  const { numbers, unit } = measure.amount;
  const girths = GIRTH_FILTERS.flatMap((name, place) =>
    demandOf(clause, { ...measure, name, amount: { numbers: [numbers[place]], unit } }, style),
  );
  return girths.length === GIRTH_FILTERS.length ? girths : [];
}

/** The demands for an age, a length or a size. */
export function readMeasures(clause, style) {
  const pairs = pairAmounts(clause, style);
  const context = { ...style, usedLabels: new Set(pairs.values()) };
  const taken = new Set();
  // From the right, so that in "over 175 and under 25 years" the age has "under" before the height can ask for it.
  const measures = clause.reduceRight((later, { amount }, place) => {
    if (!amount) return later;
    const extent = findExtent(clause, place, pairs.get(place) ?? place, taken);
    const measure = { ...extent, amount, stance: stanceOn(clause, extent.first, extent.last) };
    const name = fieldNamedBy(clause[pairs.get(place)]) ?? guessField(clause, measure, context);
    return [{ ...measure, name }, ...later];
  }, []);

  return measures.flatMap((measure, place) => {
    const name = measure.name ?? inheritField(clause, measure, [measures[place - 1], measures[place + 1]], context);
    if (name === 'girths') return girthDemandsOf(clause, measure, style);
    const isLone = !measure.bound && measure.amount.numbers.length === 1;
    if (isLone && hasUnreadBound(clause, measure, taken)) return [];
    return isMeasure(name) ? demandOf(clause, { ...measure, name }, style) : [];
  });
}
