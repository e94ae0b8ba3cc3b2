import { isSomeone, isValue, phraseAround, phraseFrom } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { isComparison, isExact } from '../values/scales.js';

/** The Turkish "was" on a number: "1.70'ti". */
const PAST = /^y?[dt][iu]$/;

/** "The bed is", "our customer is" and "our girl" state a fact of something that the client already has. */
function opensStatement(clause, place) {
  const { tells, predicate, our } = clause[place];
  if (our) return phraseFrom(clause, place, -1).length === 0 && clause.slice(place + 1, place + 3).some(isSomeone);
  const subject = clause[place - 1];
  return tells || (predicate && (subject?.isUnknown || subject?.bystander || subject?.thing));
}

const endsStatement = (token) =>
  token.pause || token.asks || token.asksAfter || token.tellsAfter || token.notAfter || token.correction || token.wears;

/** A statement runs on past a comma only as a list of values, and always into a bracket. */
function isInStatement(clause, place) {
  let start = place - 1;
  while (clause[start] && !opensStatement(clause, start) && !endsStatement(clause[start])) start -= 1;
  if (!clause[start] || !opensStatement(clause, start)) return false;
  if (clause[start].predicate && clause.slice(start, place).some(({ colon }) => colon)) return false;
  const rest = phraseFrom(clause, start, 1);
  const end = start + rest.length + 1;
  if (end > place) return true;
  const isClosed = clause.slice(end, place).some(({ bracket }) => bracket === 'close');
  return !isClosed && (clause[end].bracket === 'open' || rest.some(isValue));
}

/** "Solistimiz 1.78", "abiyelerin boyu 155", "she's 172". */
function hasOtherOwner(clause, place) {
  const { words, field } = clause[place];
  const before = phraseFrom(clause, place, -1);
  const subject = before.find(({ filler, asks }) => !filler || asks);
  const isOwned = words?.[0].owned && (subject?.thing || /ize$|garment/.test(subject?.label));
  const isOneAgeOrHeight = isExact(clause[place]) && (field === 'age' || field === 'heightCm');
  const isStated = isOneAgeOrHeight && before[0]?.predicate && !phraseAround(clause, place).some(({ asks }) => asks);
  return subject?.owner || isOwned || isStated;
}

/** "Under 16s need a chaperone" sets a rule for some, and asks for nobody. */
const isRuleForMinors = (clause, place) =>
  clause[place].field === 'age' && isComparison(clause[place]) && clause.some(({ guardian }) => guardian);

/** Whether the token at `place` is told of someone or something else, or of another time, rather than asked for. */
export function isTold(clause, place) {
  const { ending, words = [], day, city, isSetAside } = clause[place];
  if (isSetAside || PAST.test(ending) || words.some(({ tells }) => tells)) return true;
  if (isRuleForMinors(clause, place)) return true;
  if (day || city) return phraseFrom(clause, place, -1).some(({ tells }) => tells);

  const describes = (token) =>
    !token.asksAfter && !token.tellsAfter && !token.preposition && (token.filler || token.between || isSomeone(token));
  const verb = clause[skip(clause, place + 1, 1, (token) => describes(token) || isValue(token) || token.count)];
  if (verb?.tellsAfter) return true;
  if (verb?.asksAfter || verb?.notAfter) return false;
  return Boolean(hasOtherOwner(clause, place) || isInStatement(clause, place));
}
