import { fieldNamedBy } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { pairAmounts } from './labels.js';
import { foldRuns } from './pairs.js';
import { isMeasure, isSingle } from './scales.js';

/** "25 and under" takes in 25. */
const INCLUSIVE = { over: 'least', under: 'most' };

const isAndOr = (token) => token?.link === 'and' || token?.link === 'or';

/** The word after a value that leaves it open: "175+", "18 or older", "175 cm'den uzun", "boy 175 olsun en az". */
function findBoundAfter(clause, last) {
  const isPassed = (token) => !token.after && (token.ablative || token.particle || token.asksAfter || isAndOr(token));
  const place = skip(clause, last + 1, 1, isPassed);
  const [previous, token, next] = [clause[place - 1], clause[place], clause[place + 1]];
  if (!token) return null;
  const isCompared = clause.slice(last, place).some(({ isAblative, text }) => isAblative || text === 'daha');
  const isSum = token.text === '+' && !token.isJoined && (next?.amount || next?.isUnknown || next?.choices);
  const canTrail = previous.link || (/^(least|most)$/.test(token.before) && token.text !== 'from');
  const bound = (!isSum && token.after) || (isCompared && token.than) || (canTrail && token.before);
  if (!bound || (token.before && (next?.count || next?.particle))) return null;
  if (token.before && next?.isUnknown && !previous.link) return { place, bound: 'vague' };
  return { place, bound: (clause[last + 1].link && INCLUSIVE[bound]) || bound };
}

function findBoundBefore(clause, first, isClosed) {
  const isPassed = ({ particle, predicate, colon, bracket, isJoined, link }) =>
    particle || predicate || colon || bracket === 'close' || (isJoined && link);
  const place = skip(clause, first - 1, -1, (token) => !token.before && isPassed(token));
  const token = clause[place];
  // A range needs no bound, so in "177 or over 40-41 shoe" the word closes the number before it.
  if (isClosed && clause[skip(clause, place - 1, -1, isAndOr)]?.amount && !token.everyday) return null;
  const isPlus = token?.text === '+' && clause[first].isJoined && !token.isJoined;
  return (isPlus || token?.before) && { place, bound: isPlus ? 'least' : token.before };
}

/** Widens a value over its label and bounding words. Those go into `taken`, so that none serves two values. */
function findExtent(clause, place, labelPlace, taken) {
  const [first, last] = [Math.min(place, labelPlace), Math.max(place, labelPlace)];
  const field = fieldNamedBy(clause[labelPlace]);
  const isClosed = !isSingle(clause[place].amount) && (!field || isMeasure(field));
  const found = [
    findBoundBefore(clause, place, isClosed),
    findBoundAfter(clause, place),
    findBoundAfter(clause, last),
    findBoundBefore(clause, first, isClosed),
  ].filter((candidate) => candidate && !taken.has(candidate.place));
  const isUpward = ({ bound }) => bound === 'least' || bound === 'over';
  const isFirm = ({ bound }) => bound !== 'about';
  // In "175 min 180 max", the word before 180 belongs to 175.
  const leading = found.find((other) => other.place > place && isFirm(other)) ?? found.find(isFirm) ?? found[0];
  const own = found.filter((other) => !isFirm(other) || isUpward(other) === isUpward(leading));
  const places = own.map((other) => other.place);
  places.forEach((other) => taken.add(other));
  const bound = found.some((other) => other.bound === 'vague') ? 'vague' : leading?.bound;
  return { bound, first: Math.min(first, ...places), last: Math.max(last, ...places) };
}

/** Makes one token of each `amount` with its `bound`, and with the `field` that its label names. */
export function gatherMeasures(clause, style) {
  const pairs = pairAmounts(clause, style);
  const taken = new Set();
  // From the right, so that in "over 175 and under 25 years" the age has "under" before the height can ask for it.
  const runs = clause.reduceRight((later, { amount, bound }, place) => {
    if (!amount) return later;
    const extent = findExtent(clause, place, pairs.get(place) ?? place, taken);
    return [
      { ...extent, bound: bound ?? extent.bound, amount, field: fieldNamedBy(clause[pairs.get(place)]) },
      ...later,
    ];
  }, []);
  return foldRuns(clause, runs);
}
