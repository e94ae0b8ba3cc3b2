import { closes, couldChange, openSideOf } from '../values/rivals.js';
import { isExact, isOneAgeOrHeight, isSingle } from '../values/scales.js';
import { isOftenRefused } from './stance.js';

/** A value gives way to its correction. One that is only mentioned in passing also gives way to a request after it. */
function replaces(later, value) {
  const isAlike = later.field === value.field && openSideOf(later) * openSideOf(value) >= 0;
  if (!isAlike || later.start <= value.start || later.stance !== 'wanted' || value.isCorrection) return false;
  if (later.isCorrection) return value.stance === 'wanted';
  const isWeak = value.footing === 'passing' && !value.hasHead && value.stance !== 'refused';
  // "The boots are a 40, so shoe 39-40 please".
  const isTakenIn = isExact(value) && !isSingle(later.amount) && later.amount.numbers.includes(value.amount.numbers[0]);
  return (isWeak || (isTakenIn && !value.hasHead)) && later.footing === 'asked' && !closes(value, later);
}

/** Beside a range elsewhere, one age or height opens a description of somebody else: "öteki oyuncu 1.70, kumral". */
function describesAnother(value, values) {
  const isStated =
    ['wanted', 'told'].includes(value.stance) && value.footing !== 'asked' && value.start > value.statement.start;
  const isDemand = (other) =>
    other.field === value.field && !isExact(other) && (other.stance === 'told' || !value.hasHead);
  const elsewhere = values.filter(({ statement }) => statement !== value.statement);
  return isOneAgeOrHeight(value) && isStated && !value.isCorrection && elsewhere.some(isDemand);
}

/** A colour that is probably turned down leaves a list of what is wanted whole, but not another refusal. */
function doubtsColor(other, value) {
  const differs = other.choices.some((choice) => !value.choices.includes(choice));
  if (other.stance === 'unclear') return differs;
  return value.stance === 'refused' ? differs && other.stance === 'doubted' : other.stance === 'waived';
}

/** A number that is turned down leaves a range whole, but may be the other end of a limit. */
function doubtsAmount(other, value) {
  const repeats = other.isStray && !other.bound && String(other.amount.numbers) === String(value.amount.numbers);
  if (other.stance === 'unclear') return !repeats && couldChange(value, other);
  if (other.stance === 'doubted' && isOftenRefused(value)) return couldChange(value, other);
  if (isExact(other)) return ['doubted', 'refused'].includes(other.stance) && closes(other, value);
  return other.stance === 'doubted' && isSingle(value.amount) && isSingle(other.amount);
}

/** Drops the values that others replace, and every field on which one casts doubt: half a demand is a wrong one. */
export function dropDoubtful(all) {
  const asides = all.filter((value) => describesAnother(value, all)).map(({ statement }) => statement);
  const isAside = ({ statement, footing }) => footing !== 'asked' && asides.includes(statement);
  const values = all.filter((value) => !isAside(value) && !all.some((one) => replaces(one, value)));
  const isDoubted = (value) =>
    ['wanted', 'refused'].includes(value.stance) &&
    values.some((other) => other.field === value.field && (value.choices ? doubtsColor : doubtsAmount)(other, value));
  const doubtfulFields = values.filter(isDoubted).map(({ field }) => field);
  return values.filter(({ field }) => !doubtfulFields.includes(field));
}
