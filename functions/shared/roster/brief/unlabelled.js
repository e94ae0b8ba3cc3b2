import { fieldNamedBy, isSomeone, phraseAround } from './clauses.js';
import { BRIEF_SCALES, isHeight, isMeasure } from './scales.js';
import { skip } from './tokens.js';

const describesSomeone = (token) =>
  isSomeone(token) || token.looks || token.choices || token.part || token.feature || token.hairStyle || token.city;

/** Whether a word beside a bare number leaves it to be about a person. "Room 180" and "150 ürün" do not. */
function isHarmless(clause, place, usedLabels) {
  const token = clause[place];
  if (!token?.isWord || describesSomeone(token)) return !token?.label || usedLabels.has(place);
  const field = fieldNamedBy(token);
  if (field) return field === 'heightCm' || usedLabels.has(place);
  return !token.isUnknown && !token.job && !token.travel && !token.month && token.text !== 'no';
}

function guessHeight({ numbers, unit, isUnitGuessed }, bound, { hasChild, isCalmBefore, isCalmAfter, hasSomeone }) {
  const [min, max] = [Math.min(...numbers), Math.max(...numbers)];
  if (unit === 'ft') return isCalmAfter || (hasSomeone && min % 12 !== 0);
  if (unit === 'cm' && min < 145) return hasChild && !isUnitGuessed && isCalmBefore && isCalmAfter;
  if (unit === 'cm') return max <= 215 && (hasSomeone ? isCalmBefore || isCalmAfter : isCalmBefore && isCalmAfter);
  const isUsual = min === max && !bound ? min >= 155 && min < 200 : min >= 150 && min < 200 && max - min <= 30;
  return !unit && isUsual && isCalmAfter && (isCalmBefore || (hasSomeone && (Boolean(bound) || min < max)));
}

function guessAge({ numbers, unit, isRange }, bound, context) {
  const { isCalmBefore, isCalmAfter, subject, isBeforeSomeone, standsAlone, runsOn } = context;
  const [min, max] = [numbers[0], numbers.at(-1)];
  if (!isCalmAfter) return false;
  if (unit === 'decade') return (subject || context.isDecadeOfSomeone || standsAlone) && max <= 60;
  // "20 years on the ward" and "a baker for 40 years" are no ages.
  if (unit === 'years' && !subject && (context.isDuration || (min === max && (runsOn || !(bound || standsAlone)))))
    return false;
  if (unit === 'years')
    return min >= 16
      ? isCalmBefore
      : (subject?.child || (standsAlone && context.hasChild && isRange && min > 3)) && !bound;
  if (unit) return false;
  if (min === max && /^(least|over|under)$/.test(bound) && (min === 18 || min === 21)) return isCalmBefore;
  // Otherwise it could be a head count, a clothing size, a shoe or a weight.
  const isUsual = min >= 18 && min <= 40 && (min === max || max - min >= (min < 35 ? 5 : 10));
  if (!(subject || (standsAlone && isUsual)) || isBeforeSomeone || max > 80) return false;
  if (min < 17) return isRange && subject.child && (subject.gender !== 'female' || (min % 2) + (max % 2) > 0);
  if (min === max) return /^(least|over|most|under)$/.test(bound) && (min <= 30 || min % 5 === 0);
  return isRange && (min < 32 ? max - min >= 3 : min % 5 === 0 && max % 5 === 0);
}

/** Only the sample sizes go without saying: "38-40" is a shoe as often. */
const guessSize = ({ numbers, unit }, { hasSomeone, standsAlone, isCalmBefore, isCalmAfter, isBeforeSomeone }) =>
  !unit &&
  /^(32,)?(34,36|36,38|34,36,38)$/.test(numbers) &&
  (hasSomeone || standsAlone) &&
  isCalmBefore &&
  isCalmAfter &&
  !isBeforeSomeone;

const isHarmlessAfter = (clause, last, usedLabels) => {
  const after = skip(clause, last + 1, 1, ({ between }) => between);
  return (
    isHarmless(clause, after, usedLabels) ||
    clause[after].not ||
    Boolean(clause[after].labelBefore && clause[after + 1]?.amount)
  );
};

/** Whether an amount has a phrase to itself in a list that describes someone: "women, 175+, 20-28", or a line for each. */
function isAmongTraits(clause, first, last, { clauseAbove, isAboutSomeone }) {
  const isTrait = (token) => isSomeone(token) || token.isHair || token.part || isHeight(token.amount);
  const isDescription = clause.some(isSomeone) || (isAboutSomeone && [...clauseAbove, ...clause].some(isTrait));
  if (!isDescription || clause.some((token) => token.month || fieldNamedBy(token) === 'other')) return false;
  const own = clause.slice(first, last + 1);
  const saysSomething = (token) => token.isWord || token.amount || token.day || fieldNamedBy(token);
  return phraseAround(clause, first).every((token) => own.includes(token) || !saysSomething(token));
}

/** A bare number is a height only if its phrase is about someone, or says nothing that could be its subject instead. */
function hasSignOfHeight(clause, { amount, bound, first }, { isAboutSomeone }) {
  const isSign = (token) =>
    describesSomeone(token) || token.pronoun || token.everyone || isMeasure(fieldNamedBy(token));
  const phrase = phraseAround(clause, first);
  if (amount.unit === 'ft' || phrase.some(isSign)) return true;
  const isInDescription = isAboutSomeone || clause.some(isSign) || !clause.some(({ isUnknown }) => isUnknown);
  const isShapedLikeOne = (bound && bound !== 'about') || (amount.unit && amount.isRange);
  return isInDescription && (isShapedLikeOne || !phrase.some((token) => token.isUnknown || token.text === 'it'));
}

/** "Day rate (EUR): 160-190": the bracket keeps the number from a label that has no other. */
function followsOtherLabel(clause, first) {
  const opening = clause.slice(0, first);
  return (
    opening.some(({ labelBefore }) => labelBefore === 'other') &&
    !opening.some((token) => token.amount || token.isOpaque || describesSomeone(token))
  );
}

/** The filter that an amount with no label can only be for, if there is one: "women 175-180", "18+", "UK 8-10". */
export function guessField(clause, measure, style) {
  const { amount, bound, first, last } = measure;
  const { usedLabels, hasChild, isTurkish } = style;
  if (amount.isGirths) return 'girths';
  if (amount.labels || (!amount.unit && followsOtherLabel(clause, first))) return null;
  if (clause.slice(first, last + 1).some(({ ofAge }) => ofAge) && amount.numbers[0] >= 16) return 'age';
  const isPassed = (token) => !describesSomeone(token) && (token.filler || token.between || token.colon || token.wish);
  const before = skip(
    clause,
    first - 1,
    -1,
    (token) => isPassed(token) || (token.not && !token.everyone && Boolean(bound)),
  );
  const subject = clause[skip(clause, before, -1, (token) => isPassed(token) || (!token.isWord && token.text))];
  const context = {
    hasChild,
    hasSomeone: clause.some((token) => describesSomeone(token) || isMeasure(fieldNamedBy(token))),
    isCalmBefore: isHarmless(clause, before, usedLabels),
    isCalmAfter: isHarmlessAfter(clause, last, usedLabels),
    subject: subject && (isSomeone(subject) || subject.everyone) && subject,
    standsAlone: isAmongTraits(clause, first, last, style),
    // A "50s housewife" is of an era.
    isDecadeOfSomeone:
      (isTurkish || amount.numbers[0] <= 30) &&
      isSomeone(clause[skip(clause, last + 1, 1, ({ count }) => count)] ?? {}),
    isDuration: clause[before]?.purpose,
    runsOn: clause[last + 1]?.filler,
    isBeforeSomeone: clause[last + 1] && isSomeone(clause[skip(clause, last + 1, 1, ({ between }) => between)] ?? {}),
  };
  const couldBeShoe = clause.some(({ label }, place) => label === 'shoeSize' && !usedLabels.has(place));
  if (amount.country) return context.isCalmBefore && !couldBeShoe ? 'size' : null;
  if (amount.unit === 'fit') return context.isCalmBefore && amount.numbers[0] >= 38 ? 'suitSize' : null;
  if (guessHeight(amount, bound, context) && hasSignOfHeight(clause, measure, style)) return 'heightCm';
  if (!couldBeShoe && guessSize(amount, context)) return 'size';
  return guessAge(amount, bound, context) ? 'age' : null;
}

/** The filter of a neighbour that an amount adds to: "en az 20, en fazla 30 yaşında", "size 36 (38 is fine too)". */
export function inheritField(clause, measure, neighbours, { usedLabels }) {
  const { amount, bound, stance, first, last } = measure;
  const addsTo = (other) =>
    (bound && other.bound) ||
    stance === 'wished' ||
    other.stance !== 'wanted' ||
    clause[other.first < first ? first - 1 : last + 1].link === 'or';
  const isFollowed = (other) => isMeasure(other?.name) && BRIEF_SCALES[other.name].takes(amount) && addsTo(other);
  const hasOwnLabel = phraseAround(clause, first).some(
    (token) => token.label && !token.gender && !usedLabels.has(clause.indexOf(token)),
  );
  return !hasOwnLabel && isHarmlessAfter(clause, last, usedLabels) ? neighbours.find(isFollowed)?.name : null;
}
