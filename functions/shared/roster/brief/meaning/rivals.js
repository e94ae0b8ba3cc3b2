import { isSomeone, isValue, phraseAround, phraseFrom } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { canBeOf } from '../values/colors.js';
import { BRIEF_SCALES, isExact, isMeasure, isOneAgeOrHeight, isSingle } from '../values/scales.js';

/** How far from a single value its other end may lie, and how far from a range a number that extends it. */
const REACH = { shoeSize: [2, 1], size: [6, 2], suitSize: [6, 2], other: [30, 5] };

const SIDES = { least: 1, over: 1, most: -1, under: -1 };

/** Whether `other` could be the other end of `value`, one more of its choices, or take its place. */
export function couldChange(value, other) {
  if (value.choices || other.choices) return Boolean(value.choices && other.choices) && canBeOf(value.field, other);
  if (!isMeasure(value.field) || !BRIEF_SCALES[value.field].takes(other.amount)) return false;
  const [own, others] = [value.amount.numbers, other.amount.numbers];
  const gap = Math.max(Math.min(...own) - Math.max(...others), Math.min(...others) - Math.max(...own));
  const [wide, narrow] = REACH[value.field] ?? REACH.other;
  if ((isSingle(value.amount) && isSingle(other.amount)) || other.isCorrection)
    return gap <= wide && gap <= Math.min(own[0], others[0]);
  return gap <= narrow && (gap > 0 || !isSingle(other.amount));
}

/** "30 hostesses", "190 koltuk" and "a black suit" belong to the noun beside them. */
function isClaimed(clause, place) {
  const { amount, bound, ending } = clause[place];
  const [previous, next] = [clause[place - 1], clause[place + 1]];
  if (!amount) return previous?.isUnknown || next?.isUnknown || next?.label || next?.labelAfter || next?.thing;
  return (
    !amount.unit &&
    !bound &&
    !ending &&
    (previous?.role || next?.isUnknown || next?.thing || (isSomeone(next) && !next.pronoun))
  );
}

const closes = (limit, other) => (other.amount.numbers[0] - limit.amount.numbers[0]) * SIDES[limit.bound] > 0;

/** The labelled value that a bare limit touches and closes: "en az 40 en çok 44 beden", "shoe 39, max 40". */
const findOtherEnd = (clause, place) =>
  [-1, 1]
    .map((step) => clause[skip(clause, place + step, step, ({ isComma, link }) => isComma || link)])
    .find(
      (other) =>
        other?.amount &&
        !other.isGuessed &&
        isSingle(other.amount) &&
        couldChange(other, clause[place]) &&
        closes(clause[place], other),
    );

/** Whether only a word such as "sorry" or "pardon", and what it takes back, come before a value. */
const followsCorrection = (opening) =>
  Boolean(opening.findLast((token) => token.correction || token.isUnknown || token.gender || token.adds)?.correction);

/**
 * Gives a value that nothing names the field of a neighbour that it could change: "en az 20, en fazla 30 yaşında",
 * "blue eyes, green is fine too". Among unknown words it `isStray`, and can only cast doubt on that neighbour.
 */
export function nameRivals(clauses) {
  const named = clauses.map((clause) => clause.map((token) => (isValue(token) ? { ...token } : token)));
  named.forEach((clause, line) => {
    const above = named[line - 1] ?? [];
    clause.forEach((value, place) => {
      if (!isValue(value)) return;
      const opening = [...above, ...clause.slice(0, place)];
      value.isCorrection = followsCorrection(opening);
      if (value.isGuessed && value.bound) value.field = findOtherEnd(clause, place)?.field ?? value.field;
      if (value.field || isClaimed(clause, place)) return;
      const around = value.bound ? phraseFrom(clause, place, 1).slice(0, 1) : phraseAround(clause, place);
      value.isStray = clause[place - 1]?.preposition || around.some(({ isUnknown }) => isUnknown);
      const earlier = opening.filter(isValue).reverse();
      const later = (!value.isStray || value.bound) && clause.slice(place + 1).find(isValue);
      const neighbours = value.isCorrection ? earlier : [earlier[0], later];
      value.field = neighbours.find((other) => other?.field && couldChange(other, value))?.field;
    });
  });
  return named;
}

/** The side that a value leaves open: 1 for "175+" and "not under 175", -1 for "up to 175", 0 if it is no limit. */
const openSideOf = ({ bound, stance }) => (SIDES[bound] ?? 0) * (stance === 'refused' ? -1 : 1);

const compete = (one, other) => one !== other && one.field === other.field && openSideOf(one) * openSideOf(other) >= 0;

const corrects = (later, earlier) =>
  later.isCorrection && later.start > earlier.start && !earlier.isCorrection && earlier.stance === 'wanted';

/** What is mentioned in passing gives way to a request that follows it, and to a firmer value that is nothing like it. */
function outweighs(other, value) {
  const isAside = value.footing === 'passing' && !value.isCorrection && !value.hasHead && value.stance !== 'refused';
  if (!isAside || other.footing === 'passing' || value.stance === 'allowed') return false;
  return (other.footing === 'asked' && other.start > value.start) || (isExact(value) && !couldChange(other, value));
}

/** Beside a range elsewhere, one age or height opens a description of somebody else: "partneri 1.70, kumral". */
function describesAnother(value, all) {
  const isStated = value.stance === 'wanted' && value.footing !== 'asked' && !value.isCorrection;
  const isDemand = (other) =>
    other.field === value.field &&
    !isExact(other) &&
    other.statement !== value.statement &&
    (other.stance === 'told' || !value.hasHead);
  return isOneAgeOrHeight(value) && isStated && value.start > value.statement.start && all.some(isDemand);
}

function castsDoubt(other, value) {
  if (value.choices) {
    const differs = other.choices.some((choice) => !value.choices.includes(choice));
    // A colour that is probably turned down leaves a list of what is wanted whole, but not another refusal.
    if (value.stance === 'refused') return differs && (other.stance === 'doubted' || other.stance === 'unclear');
    if (other.stance === 'wanted')
      return (
        differs && value.stance === 'wanted' && other.statement !== value.statement && !(other.hasHead && value.hasHead)
      );
    return other.stance === 'waived' || (differs && other.stance === 'unclear');
  }
  if (other.stance === 'doubted') return isSingle(value.amount) && isSingle(other.amount) && !isExact(other);
  const repeats = other.isStray && String(other.amount.numbers) === String(value.amount.numbers) && !other.bound;
  return other.stance === 'unclear' && !repeats && couldChange(value, other);
}

/** Keeps the values that no other one replaces or casts doubt on, so that half of a demand never stands for the whole. */
export function dropRivalled(all) {
  const replaces = (other, value) =>
    compete(other, value) && other.stance === 'wanted' && (corrects(other, value) || outweighs(other, value));
  const asides = all.filter((value) => describesAnother(value, all)).map(({ statement }) => statement);
  const values = all.filter(
    (value) => !asides.includes(value.statement) && !all.some((other) => replaces(other, value)),
  );
  const isInDoubt = (value) =>
    values.some((other) => other !== value && other.field === value.field && castsDoubt(other, value));
  const doubtful = values.filter((value) => ['wanted', 'refused'].includes(value.stance) && isInDoubt(value));
  return values.filter((value) => !doubtful.some(({ field }) => field === value.field));
}
