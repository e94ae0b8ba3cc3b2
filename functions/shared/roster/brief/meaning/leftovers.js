import { endsPhrase, isSomeone, isValue, phraseAround, phraseFrom } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { isComparison, isExact, isSingle } from '../values/scales.js';
import { isOftenRefused } from './stance.js';

/*
 * A value has taken in every word that explains it. A joiner, comparison, negation or remark that is still left beside
 * it may change its meaning in a way that the vocabulary does not know. Each check takes `(clause, place, context)` and
 * says whether it has found such a leftover.
 */

const isOneAgeOrHeight = (value) => isExact(value) && (value.field === 'age' || value.field === 'heightCm');
const canBeTurned = (value) => value.choices || isExact(value) || isComparison(value);

/** "Yaş sınırı 25" and "min 175-180" do not say which end they mean. */
function hasUnclearBound(clause, place) {
  const { amount, bound, words } = clause[place];
  return bound === 'vague' || (amount && !isSingle(amount) && words.some((word) => word.limit));
}

/** "Honey or brown hair", "185 and such", "30 to maybe 45" and "175-" are each part of something longer. */
function hasLooseJoiner(clause, place) {
  const value = clause[place];
  return [-1, 1].some((step) => {
    const [joiner, other, beyond] = [1, 2, 3].map((far) => clause[place + far * step]);
    const isUnread = other?.isUnknown || other?.shade;
    if (value.choices) return isUnread && (joiner.link === 'or' || (joiner.link === 'slash' && joiner.isJoined));
    if (step < 0 || !joiner?.link || !isExact(value)) return false;
    if (joiner.link === 'range') return Boolean(beyond?.amount);
    return joiner.isWord ? isUnread && (!beyond || endsPhrase(beyond) || beyond.filler) : joiner.isJoined && !other;
  });
}

/** An ending as in "30'u", "175'ten", "25 yaşını" and "sarışından" waits for a word that was not understood. */
function hasLooseEnding(clause, place) {
  const { ending, isAblative, words, choices } = clause[place];
  if (choices) return isAblative && clause[place + 1]?.isUnknown;
  const isInflected = isAblative || clause[place + 1]?.ablative || /^[ny]?[iu]n?$/.test(ending);
  return isExact(clause[place]) && (isInflected || words.at(-1).awaitsBound);
}

/** "175'in biraz üzeri", "height 175, taller is fine" and "175. Or taller." */
function hasLooseComparison(clause, place, { clauseBelow }) {
  if (!isExact(clause[place])) return false;
  const isOtherTopic = (token) => isValue(token) || token.label || token.part || token.feature;
  const start = skip(clause, place - 1, -1, (token) => !isOtherTopic(token) && !endsPhrase(token));
  const run = [
    ...clause,
    ...(clauseBelow.some(isOtherTopic) || clauseBelow[0]?.isUnknown ? [] : clauseBelow.slice(0, 3)),
  ];
  const end = skip(run, place + 1, 1, (token) => !isOtherTopic(token));
  return run.slice(0, end).some(({ before, after, than, hairStyle, looks, everyday }, at) => {
    // "Uzun" and "genç" mostly describe.
    const compares = at > place && than && (run[at - 1].text === 'daha' || (!hairStyle && !looks));
    const bound = before ?? after ?? compares;
    return at > start && bound && bound !== 'about' && !everyday;
  });
}

/** "Don't send, as you did, anyone under 175" and "Blondes? No.": a negation with nothing of its own to refuse. */
function hasLooseNegation(clause, place, { stance, clauseBelow }) {
  const isBare = (token) => token.not || token.notAfter || token.filler;
  const isLoose = (run) => (token, at) => (token.not || token.notAfter) && phraseAround(run, at).every(isBare);
  const isAnswer = clauseBelow.every(isBare) && clauseBelow.some(isLoose(clauseBelow));
  return stance !== 'refused' && canBeTurned(clause[place]) && (isAnswer || clause.some(isLoose(clause)));
}

/** "185 is the floor", "170 altını boşuna yorma" and "blondes bore us" say of a value something that is not known. */
function hasLooseRemark(clause, place, { stance }) {
  const value = clause[place];
  if (!canBeTurned(value) || stance !== 'wanted') return false;
  const [before, after] = [-1, 1].map((step) => phraseFrom(clause, place, step));
  const next = after.find((token) => token.asksAfter || token.preposition || !(token.filler || isSomeone(token)));
  if (isOneAgeOrHeight(value))
    return after[0]?.predicate || [next, ...value.words].some((token) => token?.isUnknown || token?.our);

  const goesOnDescribing = (token) => token.asksAfter || token.gender || isValue(token) || token.feature || token.looks;
  if (before.some(({ asks }) => asks) || after.some(goesOnDescribing)) return false;
  if (after[0]?.predicate) return Boolean(next);
  if (isOftenRefused(value))
    return next?.isUnknown || before.find(({ filler, person }) => !filler && !person)?.isUnknown;
  const fewest = value.words.at(-1).isPlural ? 1 : 2;
  return !isExact(value) && next?.isUnknown && after.filter(({ isUnknown }) => isUnknown).length >= fewest;
}

/** In "sarışın, kızıl olmasın" the comma may end what is wanted. A colour beside a dye or a wig may be nobody's. */
function hasUnclearColor(clause, place, { stance }) {
  const { choices, hasComma, isClosed } = clause[place];
  if (hasComma && !isClosed && stance === 'refused') return true;
  return choices && phraseAround(clause, place).some(({ dye }) => dye);
}

const CHECKS = [
  hasUnclearBound,
  hasUnclearColor,
  hasLooseJoiner,
  hasLooseEnding,
  hasLooseComparison,
  hasLooseNegation,
  hasLooseRemark,
];

/** Whether something beside the value at `place` could change what it asks for. `context` is `{ stance, clauseBelow }`. */
export const hasLeftover = (clause, place, context) => CHECKS.some((check) => check(clause, place, context));
