import { endsPhrase, isSomeone, isValue, phraseAround, phraseFrom } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { isComparison, isExact, isMeasure, isOneAgeOrHeight, isSingle } from '../values/scales.js';
import { isOftenRefused } from './stance.js';

/*
 * A value has taken in every word that explains it. A joiner, comparison, negation or remark that is still left beside
 * it may change its meaning in a way that the vocabulary does not know. Each check takes `(clause, place, context)` and
 * says whether it has found such a leftover.
 */

const canBeTurned = (value) => value.choices || isExact(value) || isComparison(value);

/** "Yaş sınırı 25", "min 175-180" and "inseam minimaal 88 cm" do not say which end they mean. */
function hasUnclearBound(clause, place) {
  const { amount, bound, words } = clause[place];
  if (!amount) return false;
  if (!isSingle(amount) && amount.unit !== 'decade') return words.some(({ limit, tolerance }) => limit || tolerance);
  if (bound === 'vague') return true;
  return !bound && words.some(({ isUnknown, before }) => (isUnknown && !amount.country) || before);
}

/** "Honey or brown hair", "185 and such", "30 to maybe 45" and "175-" are each part of something longer. */
function hasLooseJoiner(clause, place) {
  const value = clause[place];
  return [-1, 1].some((step) => {
    const side = step > 0 ? clause.slice(place + 1) : clause.slice(0, place).reverse();
    const [joiner, other, beyond] = side.filter(({ particle }) => !particle);
    const isUnread = other?.isUnknown || other?.shade;
    if (value.choices) return isUnread && (joiner.link === 'or' || (joiner.link === 'slash' && joiner.isJoined));
    const beside = joiner?.link === 'or' ? other : isOneAgeOrHeight(value) && joiner;
    if (beside?.amount && !beside.field && beside.amount.numbers[0] > 9) return true;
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
  const phraseEnd = place + phraseFrom(clause, place, 1).length + 1;
  const end = Math.min(
    skip(run, place + 1, 1, (token) => !isOtherTopic(token)),
    skip(run, phraseEnd + 2, 1, (token) => !endsPhrase(token)),
  );
  return run.slice(0, end).some(({ before, after, than, hairStyle, looks, everyday }, at) => {
    // "Uzun" and "genç" mostly describe.
    const compares = at > place && than && (run[at - 1].text === 'daha' || (!hairStyle && !looks));
    const bound = before ?? after ?? compares;
    return at > start && bound && bound !== 'about' && !everyday;
  });
}

/** "Don't send, as you did, anyone under 175" : a negation with nothing of its own to refuse. */
function hasLooseNegation(clause, place, { stance }) {
  const denies = (token) => token.not || token.notAfter || token.indifferent;
  const isBare = (token) => denies(token) || token.filler || token.bystander;
  const isLoose = (token, at) => denies(token) && phraseAround(clause, at).every(isBare);
  return stance !== 'refused' && canBeTurned(clause[place]) && clause.some(isLoose);
}

/** "185 is the baseline", "170 altını boşuna yorma" and "blondes bore us" say of a value something that is not known. */
function hasLooseRemark(clause, place, { stance }) {
  const value = clause[place];
  if (!canBeTurned(value) || stance !== 'wanted') return false;
  const [before, after] = [-1, 1].map((step) => phraseFrom(clause, place, step));
  const next = after.find((token) => token.asksAfter || token.preposition || !(token.filler || isSomeone(token)));
  if (isOneAgeOrHeight(value)) return after[0]?.predicate || next?.isUnknown || next?.our;

  const goesOnDescribing = (token) =>
    token.gender || token.person || token.choices || isMeasure(token.field) || token.feature || token.looks;
  // "Go easy on the blondes": an unknown verb has the value for its object.
  const verb = before.findIndex(({ isUnknown }) => isUnknown);
  const isGoverned =
    verb > 0 &&
    !before.some(({ pronoun }) => pronoun) &&
    (before[verb - 1].preposition || before[verb - 1].link === 'range');
  if (isGoverned && !isExact(value) && ![...before, ...after].some(goesOnDescribing)) return true;
  if (before.some(({ asks }) => asks) || !next || next.asksAfter) return false;
  if (after[0].predicate) return !goesOnDescribing(next);
  const reach = isOftenRefused(value) && value.field !== 'age' ? 1 : 4;
  if (after.slice(after.indexOf(next)).slice(0, reach).some(goesOnDescribing)) return false;
  if (isOftenRefused(value))
    return next?.isUnknown || next?.adds || before.find(({ filler, person }) => !filler && !person)?.isUnknown;
  const fewest = value.words.at(-1).isPlural ? 1 : 2;
  return !isExact(value) && next?.isUnknown && after.filter(({ isUnknown }) => isUnknown).length >= fewest;
}

/** In "sarışın, kızıl olmasın" the comma may end what is wanted. A colour beside a dye or a wig may be nobody's. */
function hasUnclearColor(clause, place, { stance }) {
  const { choices, hasComma, isClosed } = clause[place];
  if (hasComma && !isClosed && stance === 'refused') return true;
  return choices && phraseAround(clause, place).some(({ dye }) => dye);
}

/** "36 beden iki elbise stüdyoda kalmış": a sentence that asks for nothing, and describes nobody, may be about anything. */
function isUnanchored(clause, place, { stance, footing }) {
  const isFrail = isOneAgeOrHeight(clause[place]) || isOftenRefused(clause[place]);
  if (footing === 'asked' || stance !== 'wanted') return false;
  const isAnchor = (token, at) =>
    at !== place && (token.wears || isMeasure(token.field) || token.choices || (isSomeone(token) && !token.pronoun));
  const strangers = (isFrail ? clause : phraseAround(clause, place)).filter(
    ({ isUnknown, speaker }) => isUnknown || speaker,
  );
  return strangers.length > 1 && !clause.some(isAnchor) && !clause[place].words.some(({ colon }) => colon);
}

const CHECKS = [
  isUnanchored,
  hasUnclearBound,
  hasUnclearColor,
  hasLooseJoiner,
  hasLooseEnding,
  hasLooseComparison,
  hasLooseNegation,
  hasLooseRemark,
];

/** Whether something beside the value at `place` could change what it asks for. `context` is `{ stance, footing, clauseBelow }`. */
export const hasLeftover = (clause, place, context) => CHECKS.some((check) => check(clause, place, context));
