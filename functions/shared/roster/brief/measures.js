import { findExtent } from './bounds.js';
import { fieldNamedBy, isSomeone, spanOfDemand, stanceOn } from './clauses.js';
import { pairAmounts } from './labels.js';
import { isAccountedFor } from './leftovers.js';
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

/** "168'den kısa, 180'den uzun olmasın" makes sense only if the one refusal is of both ends. */
function isOtherEndOfRefusal(measure, other) {
  if (other?.stance !== 'refused' || other.name !== measure.name || measure.stance === 'unclear') return false;
  const [low, high] = measure.amount.numbers[0] < other.amount.numbers[0] ? [measure, other] : [other, measure];
  return low.bound === 'under' && high.bound === 'over';
}

/** In "nobody under 176, over 30" and "170 altı, 30 yaş üstü başvurmasın", the one refusal may be meant for both. */
function mayShareRefusal(clause, { bound, stance, first, last }, measures) {
  const isRefusedFromOutside = (other) =>
    other?.stance === 'refused' && !clause.slice(other.first, other.last).some(({ not }) => not);
  const isCommaAway = (other) =>
    (other.last === first - 2 && clause[first - 1].isComma) || (other.first === last + 2 && clause[last + 1].isComma);
  const isListedWith = (other) => isCommaAway(other) || (other.last < first && clause[first - 1].link === 'or');
  return stance === 'wanted' && bound in OPPOSITES && measures.filter(isRefusedFromOutside).some(isListedWith);
}

/** "30 hostesses" and "190 koltuk". */
const isCount = (clause, { amount, bound, last }) =>
  !amount.unit && !bound && !clause[last].ending && (clause[last + 1]?.isUnknown || isSomeone(clause[last + 1] ?? {}));

/** The demands for an age, a length or a size, each with its `measure`. A number that makes none `isUnread`. */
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

  const neighboursAt = (place) => [measures[place - 1], measures[place + 1]];
  const named = measures
    .map((measure, place) => ({
      ...measure,
      name: measure.name ?? inheritField(clause, measure, neighboursAt(place), context),
    }))
    .map((measure, place, all) => {
      const isRefused = [all[place - 1], all[place + 1]].some((other) => isOtherEndOfRefusal(measure, other));
      return isRefused ? { ...measure, stance: 'refused' } : measure;
    });

  return named.flatMap((measure) => {
    if (measure.name === 'girths') return girthDemandsOf(clause, measure, style);
    const isClear =
      isMeasure(measure.name) &&
      !mayShareRefusal(clause, measure, named) &&
      isAccountedFor(clause, measure, named, style.clauseBelow);
    const [demand] = isClear ? demandOf(clause, measure, style) : [];
    return { measure, ...(demand ?? { isUnread: true, isCount: isCount(clause, measure) }) };
  });
}
