import { isSomeone, isValue, phraseAround } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { canBeOf } from './colors.js';
import { BRIEF_SCALES, isComparison, isMeasure, isSingle } from './scales.js';

/** How far from a single value its other end may lie, and how far from a range a number that extends it. */
const REACH = { shoeSize: [2, 1], size: [6, 2], suitSize: [6, 2], other: [30, 5] };
const SIDES = { least: 1, over: 1, most: -1, under: -1 };

/** The side that a value leaves open: 1 for "175+" and "not under 175", -1 for "up to 175", 0 if it is no limit. */
export const openSideOf = ({ bound, stance }) => (SIDES[bound] ?? 0) * (stance === 'refused' ? -1 : 1);

/** Whether `other` lies on the side that `limit` leaves open. */
export const closes = (other, limit) => (other.amount?.numbers[0] - limit.amount?.numbers[0]) * openSideOf(limit) > 0;

/** Whether `other` could be the other end of `value`, one more of its choices, or take its place. */
export function couldChange(value, other) {
  if (value.choices || other.choices) return Boolean(value.choices && other.choices) && canBeOf(value.field, other);
  if (!isMeasure(value.field) || !BRIEF_SCALES[value.field].takes(other.amount)) return false;
  const [own, others] = [value.amount.numbers, other.amount.numbers];
  const gap = Math.max(Math.min(...own) - Math.max(...others), Math.min(...others) - Math.max(...own));
  const [wide, narrow] = REACH[value.field] ?? REACH.other;
  const isPair = isSingle(value.amount) && isSingle(other.amount);
  if (isPair || other.isCorrection) return gap <= Math.min(wide, own[0], others[0]);
  return gap <= narrow && (gap > 0 || !isSingle(other.amount));
}

/** "30 hostesses", "190 koltuk" and "a black suit" belong to the noun beside them, unless a limit waits to be closed. */
function isClaimed(clause, place, rival) {
  const [previous, value, next] = [-1, 0, 1].map((step) => clause[place + step]);
  if (value.choices) return previous?.isUnknown || next?.isUnknown || next?.label || next?.labelAfter || next?.thing;
  if (value.amount.unit || value.bound || value.ending) return false;
  const isAwaited = clause.includes(rival) && (isComparison(rival) || closes(value, rival));
  return (
    previous?.role ||
    next?.thing ||
    next?.ordinal ||
    (isSomeone(next) && !next.pronoun) ||
    (next?.isUnknown && !isAwaited)
  );
}

/** A guess gives way to the labelled value that it touches and closes: "en az 40 en çok 44 beden", "shoe 39, max 40". */
function reconsider(clause, place) {
  const value = clause[place];
  const isOtherEnd = (other) => other?.amount && !other.isGuessed && isSingle(other.amount) && closes(other, value);
  const touching = [-1, 1].map(
    (step) => clause[skip(clause, place + step, step, ({ isComma, link }) => isComma || link)],
  );
  return touching.find((other) => isOtherEnd(other) && couldChange(other, value))?.field ?? value.field;
}

/** `opening` is all that comes before the value, from the start of the clause above. */
function nameRival(clause, place, opening) {
  const lastWord = opening.findLast((token) => token.correction || token.isUnknown || token.gender || token.adds);
  const value = { ...clause[place], isCorrection: lastWord?.correction };
  if (value.field) return value.isGuessed ? { ...value, field: reconsider(clause, place) } : value;

  const around = value.bound ? clause.slice(place + 1, place + 2) : phraseAround(clause, place);
  const isStray = clause[place - 1]?.preposition || around.some(({ isUnknown }) => isUnknown);
  const [earlier, later] = [opening.filter(isValue).reverse(), clause.slice(place + 1).find(isValue)];
  const neighbours = value.isCorrection ? earlier : [earlier[0], (!isStray || later?.bound) && later];
  const rival = neighbours.find((other) => other?.field && couldChange(other, value));
  return rival && !isClaimed(clause, place, rival) ? { ...value, field: rival.field, isStray } : value;
}

/**
 * Gives a value that nothing names the field of a neighbour that it could change: "en az 20, en fazla 30 yaşında",
 * "blue eyes, green is fine too". Among unknown words it `isStray`, and can only cast doubt on that neighbour.
 */
export function nameRivals(clauses) {
  const named = [];
  for (const clause of clauses) {
    const [above, own] = [named.at(-1) ?? [], []];
    clause.forEach((token, place) => own.push(isValue(token) ? nameRival(clause, place, [...above, ...own]) : token));
    named.push(own);
  }
  return named;
}
