import { endsPhrase, isSomeone, isValue, phraseAround, phraseFrom } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { couldChange } from '../values/rivals.js';
import { isComparison, isExact, isMeasure, isOneAgeOrHeight, isSingle, isSizeField } from '../values/scales.js';
import { isOftenRefused } from './stance.js';

/*
 * A value has taken in every word that explains it. A joiner, comparison, negation or remark that is still left beside
 * it may change its meaning in a way that the vocabulary does not know. Each check takes the value's surroundings, with
 * the rest of its phrase `before` and `after` it, the nearest first, and says whether it has found such a leftover.
 */

const canBeTurned = (value) => value.choices || isExact(value) || isComparison(value);
const describes = (token) =>
  token.gender ||
  token.genderRole ||
  token.person ||
  token.choices ||
  isMeasure(token.field) ||
  token.feature ||
  token.looks;

/** "Yaş sınırı 25" and "min 175-180" do not say which end they mean, and "inseam minimaal 88 cm" may have one. */
function hasUnclearBound({ value }) {
  const { amount, bound, words } = value;
  if (!amount) return false;
  if (!isSingle(amount) && amount.unit !== 'decade') return words.some(({ limit, tolerance }) => limit || tolerance);
  return (
    bound === 'vague' ||
    words.some(({ isUnknown, before }) => (isUnknown && canBeTurned(value) && !amount.country) || (before && !bound))
  );
}

/** In "sarışın, kızıl olmasın" the comma may end what is wanted. A colour beside a dye or a wig may be nobody's. */
function hasUnclearColor({ value: { choices, hasComma, isClosed }, before, after, stance }) {
  return (hasComma && !isClosed && stance === 'refused') || (choices && [...before, ...after].some(({ dye }) => dye));
}

/** "Honey or brown hair", "23 bis 35 years", "185 and such" and "175-" are each part of something longer. */
function hasLooseJoiner({ value, before, after }) {
  return [before, after].some((side) => {
    const [joiner = {}, other, beyond] = side.filter(({ particle }) => !particle);
    const isLoose = (token) =>
      isValue(token) &&
      (token.field ?? value.field) === value.field &&
      (value.amount?.country || couldChange(value, token));
    if (joiner.isUnknown) return isLoose(other) && (value.choices || isSingle(value.amount));
    const isOr = joiner.link === 'or' || (joiner.link === 'slash' && joiner.isJoined);
    if (isOr && (isValue(other) ? !other.field : value.choices && (other?.isUnknown || other?.shade))) return true;
    if (isOneAgeOrHeight(value) && !joiner.field && joiner.amount?.numbers[0] > 9) return true;
    if (side === before || !joiner.link || !isExact(value)) return false;
    if (joiner.link === 'range') return Boolean(beyond?.amount);
    return joiner.isWord ? other?.isUnknown && (!beyond || !isSizeField(value.field)) : joiner.isJoined && !other;
  });
}

/** An ending as in "30'u", "175'ten", "25 yaşını" and "sarışından" waits for a word that was not understood. */
function hasLooseEnding({ value, after: [next] }) {
  if (value.choices) return value.isAblative && next?.isUnknown;
  const isInflected =
    value.words.some(({ isAblative }) => isAblative) || next?.ablative || /^[ny]?[iu]n?$/.test(value.ending);
  return isExact(value) && (isInflected || value.words.at(-1).awaitsBound);
}

/** "175'in biraz üzeri", "height 175, taller is fine" and "175. Or taller." */
function hasLooseComparison({ value, clause, place, before, after, clauseBelow }) {
  if (!isExact(value)) return false;

  const isOtherTopic = (token) => isValue(token) || token.label || token.part || token.feature;
  const sequel = phraseFrom(clauseBelow, -1, 1);
  const run = [...clause, ...(sequel.some(isOtherTopic) || sequel[0]?.isUnknown ? [] : sequel.slice(0, 3))];
  const start = Math.max(
    skip(run, place - 1, -1, (token) => !isOtherTopic(token)),
    place - before.length - 1,
  );
  const nextPhraseEnd = skip(run, place + after.length + 3, 1, (token) => !endsPhrase(token));
  const end = Math.min(
    skip(run, place + 1, 1, (token) => !isOtherTopic(token)),
    nextPhraseEnd,
  );
  return run.slice(0, end).some((token, at) => {
    // "Uzun" and "genç" mostly describe.
    const compares = at > place && token.than && (run[at - 1].text === 'daha' || (!token.hairStyle && !token.looks));
    const bound = token.before ?? token.after ?? compares;
    return at > start && bound && bound !== 'about' && !token.everyday;
  });
}

/** In "190 minimum jacket 54", the word between the two may be either's. */
function sharesBound({ value, before, after }) {
  const [previous, next] = [before, after].map((side) => side.find(({ link, isWord }) => !link || !isWord));
  const isTorn = (first, second) =>
    first &&
    isExact(first) &&
    isMeasure(first.field) &&
    !isSizeField(first.field) &&
    second?.words?.[0].limit &&
    !second.words[1].amount;
  return isTorn(previous, value) || isTorn(value, next);
}

/** "Don't send, as you did, anyone under 175": a negation with nothing of its own to refuse. */
function hasLooseNegation({ value, clause, stance }) {
  const denies = (token) => token.not || token.notAfter || token.indifferent;
  const isBare = (token) => denies(token) || token.filler || token.bystander;
  const isLoose = (token, at) => denies(token) && phraseAround(clause, at).every(isBare);
  return stance !== 'refused' && canBeTurned(value) && clause.some(isLoose);
}

/** "Mindestens 175", "bin anyone under 170" and "go easy on the blondes": an unknown word leads up to the value. */
function hasLooseLead({ value, before, after, stance }) {
  const place = before.findIndex((token) => token.gender || !(token.filler || token.person || token.link === 'range'));
  if (stance !== 'wanted' || !before[place]?.isUnknown) return false;
  if (isExact(value)) return isOneAgeOrHeight(value) && place === 0;
  if (isComparison(value) && value.words.some((word) => word.before)) return !before[place + 1]?.gender;
  const isGoverned =
    place === 0 ? value.words.at(-1).isPlural : before[place - 1].preposition || before[place - 1].link;
  return value.choices && isGoverned && ![...before, ...after].some((token) => describes(token) || token.pronoun);
}

/** "185 is the baseline", "170 altını boşuna yorma" and "blondes bore us" say of a value something that is not known. */
function hasLooseRemark({ value, before, after, stance }) {
  const place = after.findIndex((token) => token.asksAfter || token.preposition || !(token.filler || isSomeone(token)));
  const next = after[place];
  if (!canBeTurned(value) || stance !== 'wanted' || !next || next.asksAfter) return false;
  if (isOneAgeOrHeight(value)) return after[0].predicate || next.isUnknown || next.our;
  if (isExact(value) && !isSizeField(value.field) && after.length === 1) return next.isUnknown;
  if (before.some(({ asks }) => asks)) return false;
  if (after[0].predicate) return !describes(next);
  const isAdjective = !(isOftenRefused(value) && value.field !== 'age') && after.slice(0, place + 4).some(describes);
  return next.isUnknown && !isAdjective && !isExact(value);
}

/** "36 beden iki elbise stüdyoda kalmış": a sentence that asks for nothing and describes nobody may be about anything. */
function isUnanchored({ value, clause, before, after, stance, footing }) {
  if (footing === 'asked' || stance !== 'wanted' || value.words.some(({ colon }) => colon)) return false;
  const isAnchor = (token) =>
    token !== value && (token.wears || isMeasure(token.field) || token.choices || (isSomeone(token) && !token.pronoun));
  const near = isOneAgeOrHeight(value) || isOftenRefused(value) ? clause : [...before, ...after];
  return near.filter(({ isUnknown, speaker }) => isUnknown || speaker).length > 1 && !clause.some(isAnchor);
}

const CHECKS = [
  hasUnclearBound,
  hasUnclearColor,
  hasLooseJoiner,
  hasLooseEnding,
  hasLooseComparison,
  sharesBound,
  hasLooseNegation,
  hasLooseLead,
  hasLooseRemark,
  isUnanchored,
];

/** Whether something beside the value at `place` could change what it asks for. */
export function hasLeftover(clause, place, { stance, footing, clauseBelow }) {
  const [before, after] = [-1, 1].map((step) => phraseFrom(clause, place, step));
  const surroundings = { value: clause[place], clause, place, before, after, stance, footing, clauseBelow };
  return CHECKS.some((check) => check(surroundings));
}
