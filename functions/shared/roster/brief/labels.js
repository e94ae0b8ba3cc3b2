import { CM_PER_INCH } from '../../measurements/units.js';
import { areAlike, joinAmounts } from './amounts.js';
import { fieldNamedBy, isLooseDash, isSomeone, pairUp } from './clauses.js';
import { BRIEF_SCALES, isMeasure } from './scales.js';
import { gather, joinTokens, skip } from './tokens.js';

export const GIRTH_FILTERS = ['chestCm', 'waistCm', 'hipsCm'];
const WORN = ['shoeSize', 'suitSize', 'braSize', 'garment'];

/** Two labels that name one thing: "shoe size", "39 numara ayakkabı", "waist size", "50 beden takım". */
function readDoubleLabel(clause, start, { isTurkish }) {
  const place = skip(clause, start + 1, 1, (token) => token.colon || token.text === 'in' || token.text === 'are');
  const [first, second] = [clause[start], clause[place]].map(fieldNamedBy);
  const hasOwnAmount = clause[skip(clause, place + 1, 1, ({ colon }) => colon)]?.amount;
  const isSame = first === second && isMeasure(first);
  const trailsOwnAmount = isTurkish && clause[start - 1]?.amount && clause[place]?.text === 'beden';
  const isSizeOfFirst = second === 'size' && [...WORN, ...GIRTH_FILTERS].includes(first) && !trailsOwnAmount;
  const isSizeOfSecond = first === 'size' && ['suitSize', 'garment'].includes(second) && !hasOwnAmount;
  return (
    (isSame || isSizeOfFirst || isSizeOfSecond) && { length: place - start + 1, label: isSizeOfSecond ? second : first }
  );
}

const joinsLabel = (token) =>
  token.filler || token.colon || token.between || token.before || token.wish || token.ablative;

/** How likely it is that a label names an amount; 0 if it cannot. */
function weighPair(clause, labelPlace, place, { isTurkish }) {
  const [label, { amount }] = [clause[labelPlace], clause[place]];
  const field = fieldNamedBy(label);
  const { takes } = BRIEF_SCALES[field];
  const leads = labelPlace < place;
  const gap = clause.slice(Math.min(labelPlace, place) + 1, Math.max(labelPlace, place));
  const hasColon = Boolean(clause[skip(clause, labelPlace + 1, 1, (token) => token.filler || token.between)]?.colon);
  const isOnItsSide = leads
    ? label.label || label.labelBefore || hasColon
    : !hasColon && (label.label || label.labelAfter);
  if (!isOnItsSide || !takes(amount) || (amount.isGirths && field !== 'other')) return 0;

  const isTrailingLink = (token) => token.after || token.between || token.ablative || token.link || token.text === 'in';
  if (!leads && (!gap.every(isTrailingLink) || gap.some(isLooseDash) || gap.at(-1)?.link?.match(/and|or|slash/)))
    return 0;
  const strangers = gap.filter((token) => leads && token.isWord && !joinsLabel(token) && !token.not && !token.unit);
  const mostStrangers = amount.unit
    ? (isMeasure(field) || amount.unit === 'years') * 4
    : label.labelBefore === 'other'
      ? 2
      : 0;
  const reachesOverSomeone = !isMeasure(field) && gap.some(isSomeone);
  if (
    gap.some(({ isComma, day, isOpaque }) => isComma || day || isOpaque) ||
    strangers.length > mostStrangers ||
    reachesOverSomeone
  )
    return 0;

  // Turkish puts labels on either side, but a writer keeps to one. English puts them first, except in "size 40 shoes".
  const opener = clause.find((token) => token.amount || isMeasure(fieldNamedBy(token)));
  const isUsualSide = isTurkish
    ? leads === !opener.amount
    : leads !== (WORN.includes(field) && clause[place - 1]?.label === 'size');
  const endsList = clause[place - 1]?.isComma && clause[place - 2]?.amount && clause[labelPlace + 1]?.amount;
  if (
    endsList &&
    !leads &&
    !isUsualSide &&
    areAlike(clause[place - 2].amount, amount, 2) &&
    takes(clause[labelPlace + 1].amount)
  )
    return 0;
  const isTouching = gap.length === 0 && clause[Math.max(labelPlace, place)].isJoined;
  const isVague = !isTurkish && field === 'size';
  const marks = [hasColon && 6, isTouching && 4, amount.isRange && 2, !label.label && !leads && 2, isUsualSide && 1];
  return marks.reduce((sum, mark) => sum + (mark || 0), 10) - strangers.length - gap.length / 4 - isVague / 2;
}

/** The place of each amount's label, by the amount's place. */
export const pairAmounts = (clause, style) =>
  pairUp(clause, {
    // In "height without heels of 1.77", the heels are not what is measured.
    isLabel: (token) => fieldNamedBy(token) && !(token.feature && clause[clause.indexOf(token) - 1]?.not),
    isValue: ({ amount }) => amount,
    weigh: (label, value) => weighPair(clause, label, value, style),
  });

const isImperial = ({ unit }) => unit === 'in' || unit === 'ft';
const isForeign = (amount) => Boolean(isImperial(amount) || amount.labels || (amount.country ?? 'EU') !== 'EU');

/** "173 cm (68 inch)", "UK 8 / EU 36" and "36 (S)" each say one thing twice. */
function isRestated(first, second) {
  const [foreign, own] = isForeign(first) ? [first, second] : [second, first];
  if (isImperial(foreign)) return Math.abs(foreign.numbers[0] * CM_PER_INCH - own.numbers[0]) < 4;
  const isSize = (amount) => (!amount.unit || amount.unit === 'fit') && (isForeign(amount) || amount.numbers[0] >= 32);
  const differ = first.country !== second.country || Boolean(first.labels) !== Boolean(second.labels);
  return differ && isSize(first) && isSize(second) && !(own.numbers[0] > 66);
}

function mergeTwo(first, link, second) {
  if (first.isGirths || second.isGirths) return null;
  if (link && !link.isComma && isRestated(first, second)) {
    return (isForeign(first) || first.unit === 'fit') && !isForeign(second) ? second : first;
  }
  const isList = link?.isComma || link?.link === 'and' || link?.link === 'or';
  const mostApart = isList ? 2 : link?.link === 'dash' ? 50 : 20;
  // Only one more step of the same length carries a list on: "34-36, 38".
  const stepOf = ({ numbers }) => numbers[1] - numbers[0];
  const endsRange =
    (first.numbers.length > 1 || second.numbers.length > 1) &&
    second.numbers[0] - first.numbers.at(-1) !== stepOf(first.numbers.length > 1 ? first : second);
  return !link?.bracket && !endsRange && !(first.isRange && link?.link === 'dash') && areAlike(first, second, mostApart)
    ? joinAmounts(first, second, !isList)
    : null;
}

/** Joins "34, 36, 38", "175 - 180" and "20 25", unless each has a label of its own: "beden 36, 38 numara". */
function mergeNeighbours(clause, style, { needsLink }) {
  const pairs = pairAmounts(clause, style);
  const merged = [];
  clause.forEach((token, place) => {
    const hasLink = merged.at(-1)?.isComma || merged.at(-1)?.link || merged.at(-1)?.bracket === 'open';
    const [first, link] = merged.slice(hasLink ? -2 : -1);
    const isLabelled = pairs.has(place);
    const isFree = (link || !needsLink) && token.amount && first?.amount && !(isLabelled && first.isLabelled);
    const amount = isFree && mergeTwo(first.amount, link, token.amount);
    if (amount) {
      const meanings = { amount, isLabelled: isLabelled || first.isLabelled, isInBracket: link?.bracket };
      merged.splice(hasLink ? -2 : -1, 2, joinTokens([first, token], meanings));
    } else if (token.bracket === 'close' && merged.at(-1)?.isInBracket) merged.at(-1).end = token.end;
    else merged.push({ ...token, isLabelled });
  });
  return merged;
}

/** Gives each amount in a clause its whole extent, so that one token is one demand. */
export function settleAmounts(tokens, style) {
  const clause = gather(tokens, (all, start) => readDoubleLabel(all, start, style));
  // A dash binds tighter than a space: "beden 36 48 - 55 kilo".
  return mergeNeighbours(mergeNeighbours(clause, style, { needsLink: true }), style, { needsLink: false });
}
