import { isSomeone, isValue, phraseAround } from '../text/clauses.js';
import { canBeOf } from '../values/colors.js';
import { BRIEF_SCALES, isExact, isMeasure, isSingle } from '../values/scales.js';

/** How far from a single value its other end may lie, and how far from a range a number that extends it. */
const REACH = { shoeSize: [2, 1], size: [6, 2], suitSize: [6, 2], other: [30, 5] };

/** Whether `other` could be the other end of `value`, one more of its choices, or take its place. */
export function couldChange(value, other) {
  if (value.choices || other.choices) return Boolean(value.choices && other.choices) && canBeOf(value.field, other);
  if (!isMeasure(value.field) || !BRIEF_SCALES[value.field].takes(other.amount)) return false;
  const [own, others] = [value.amount.numbers, other.amount.numbers];
  const gap = Math.max(Math.min(...own) - Math.max(...others), Math.min(...others) - Math.max(...own));
  const [wide, narrow] = REACH[value.field] ?? REACH.other;
  if ((isSingle(value.amount) && isSingle(other.amount)) || other.isCorrection) return gap <= wide;
  return gap <= narrow && (gap > 0 || !isSingle(other.amount));
}

/** "30 hostesses", "190 koltuk" and "a black suit" belong to the noun beside them. */
function isClaimed(clause, place) {
  const { amount, bound, ending } = clause[place];
  const [previous, next] = [clause[place - 1], clause[place + 1]];
  if (!amount) return previous?.isUnknown || next?.isUnknown || next?.label || next?.labelAfter || next?.thing;
  return !amount.unit && !bound && !ending && (previous?.role || next?.isUnknown || (isSomeone(next) && !next.pronoun));
}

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
      if (value.field || isClaimed(clause, place)) return;
      value.isStray = clause[place - 1]?.preposition || phraseAround(clause, place).some(({ isUnknown }) => isUnknown);
      const earlier = opening.filter(isValue).reverse();
      const later = !value.isStray && clause.slice(place + 1).find(isValue);
      const neighbours = value.isCorrection ? earlier : [earlier[0], later];
      value.field = neighbours.find((other) => other?.field && couldChange(other, value))?.field;
    });
  });
  return named;
}

const SIDES = { least: 1, over: 1, most: -1, under: -1 };

/** The side that a value leaves open: 1 for "175+" and "not under 175", -1 for "up to 175", 0 if it is no limit. */
const openSideOf = ({ bound, stance }) => (SIDES[bound] ?? 0) * (stance === 'refused' ? -1 : 1);

const replaces = (later, earlier) =>
  later.isCorrection &&
  later.start > earlier.start &&
  !earlier.isCorrection &&
  later.stance === 'wanted' &&
  earlier.stance === 'wanted' &&
  openSideOf(later) * openSideOf(earlier) >= 0;

/** A value that is probably turned down leaves a list of what is wanted whole, but not a limit or another refusal. */
function castsDoubt(other, value) {
  if (
    value.amount &&
    `${other.amount.numbers}${other.bound}` === `${value.amount.numbers}${value.bound}` &&
    other.isStray
  )
    return false;
  if (other.stance === 'unclear') return couldChange(value, other);
  if (other.stance === 'waived') return Boolean(value.choices) && value.stance !== 'refused';
  if (other.stance !== 'doubted') return false;
  if (value.choices) return value.stance === 'refused' && other.choices.some((one) => !value.choices.includes(one));
  return isSingle(value.amount) && !isExact(other) && isSingle(other.amount);
}

/** Keeps the values that no other one corrects or casts doubt on, so that half of a demand never stands for the whole. */
export const dropRivalled = (values) =>
  values.filter(
    (value) =>
      !values.some(
        (other) =>
          other !== value && other.field === value.field && (replaces(other, value) || castsDoubt(other, value)),
      ),
  );
