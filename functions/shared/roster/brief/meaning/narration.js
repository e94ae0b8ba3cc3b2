import { isLooseDash, isSomeone, isValue, phraseAround, phraseFrom } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { isComparison, isOneAgeOrHeight, isSizeField } from '../values/scales.js';

/** The Turkish "was" on a number: "1.70'ti". */
const PAST = /^y?[dt][iu]$/;

const WHOLE_RUNS = { size: 12, suitSize: 12, shoeSize: 7 };

/** The place of the word that a bracket around `place` belongs to, else -1. */
function hostOf(clause, place) {
  const opening = skip(clause, place - 1, -1, ({ bracket }) => !bracket);
  return clause[opening]?.bracket === 'open' ? opening - 1 : -1;
}

/** "The bed is", "shampoo for" and "our girl" state a fact of something that the client already has. */
function opensStatement(clause, place) {
  const { tells, predicate, our, purpose } = clause[place];
  if (purpose) return clause[place - 1]?.thing && !clause[place].purposeAfter;
  if (tells || !(our || predicate)) return tells;
  const before = phraseFrom(clause, place, -1);
  if (our)
    return !before.some(({ asks, purpose }) => asks || purpose) && clause.slice(place + 1, place + 3).some(isSomeone);
  const [{ isUnknown, bystander, thing, feature, skill } = {}] = before;
  return (isUnknown || bystander || thing || feature || skill) && !before.some(({ asks, role }) => asks || role);
}

const endsStatement = (token) =>
  token.pause || token.asks || token.asksAfter || token.tellsAfter || token.notAfter || token.correction || token.wears;

/** A statement runs on past a comma only as a list of values. */
function isInStatement(clause, place) {
  let start = place - 1;
  while (clause[start] && !opensStatement(clause, start) && !endsStatement(clause[start])) start -= 1;
  if (!clause[start] || !opensStatement(clause, start)) return false;
  if (clause.slice(start + (clause[start].predicate ? 0 : 2), place).some(({ colon }) => colon)) return false;
  const rest = phraseFrom(clause, start, 1);
  return start + rest.length >= place || rest.some(isValue);
}

/** "Solistimiz 1.78", "abiyelerin boyu 155", "she's 172". */
function hasOtherOwner(clause, place) {
  const before = phraseFrom(clause, place, -1);
  const subject = before.find(({ filler, asks, asksAfter }) => !filler || asks || asksAfter);
  const isOwned = clause[place].words?.[0].owned && (subject?.thing || isSizeField(subject?.label));
  const isStated =
    isOneAgeOrHeight(clause[place]) &&
    (before[0]?.predicate || before[0]?.pronoun || subject?.bystander) &&
    !before.some(({ asks }) => asks);
  return (subject?.owner && !subject.asks) || isOwned || isStated;
}

/** "Under 16s need a chaperone" sets a rule for some, and asks for nobody. */
const isRuleForMinors = (clause, place) =>
  clause[place].field === 'age' && isComparison(clause[place]) && clause.some(({ guardian }) => guardian);

/** "Elif (178)", "size 44-50 brand" and "38 beden pardon" are not what the sentence asks for. */
function isSideNote(clause, place) {
  const [previous, value, next] = [-1, 0, 1].map((step) => clause[place + step]);
  if (isOneAgeOrHeight(value) && previous?.bracket && next?.bracket) return true;
  return isValue(value) && (next?.correction || (next?.bystander && !next.person));
}

/** The first word after a description that says something of it: "the dad (60, grey) is cast". */
function findVerbAfter(clause, place) {
  const describes = (token) =>
    token.bracket || token.filler || token.between || token.count || token.link || isSomeone(token) || isValue(token);
  const isVerb = (token) =>
    token.asksAfter || token.tellsAfter || token.preposition || isLooseDash(token) || !describes(token);
  return clause.find((token, at) => at > place && isVerb(token) && hostOf(clause, at) < place);
}

/** "Sizes 34-52" are a collection's: no one model is wanted in any of them. */
const isWholeRun = ({ field, amount }) => amount && amount.numbers.at(-1) - amount.numbers[0] >= WHOLE_RUNS[field];

/** A bracket describes the word before it: "our founder (62, grey hair)". "Cabin crew (female)" is whom they want. */
function isOfToldHost(clause, place) {
  const hostPlace = hostOf(clause, place);
  const host = clause[hostPlace];
  if (!host?.isWord) return false;
  const isDemand = (clause[place].gender && clause[place + 1]?.bracket) || isSizeField(clause[place].field);
  return ((host.bystander || host.thing) && !isDemand) || (hostOf(clause, hostPlace) < 0 && isTold(clause, hostPlace));
}

/** Whether the token at `place` is told of someone or something else, or of another time, rather than asked for. */
export function isTold(clause, place) {
  const { ending, words = [], day, city, isSetAside, tells } = clause[place];
  if (tells || isSetAside || PAST.test(ending) || words.some((word) => word.tells)) return true;
  if (isWholeRun(clause[place]) || isRuleForMinors(clause, place) || isSideNote(clause, place)) return true;
  if (day || city) return phraseFrom(clause, place, -1).some((token) => token.tells);

  const verb = findVerbAfter(clause, place);
  if (verb?.tellsAfter || verb?.asksAfter || verb?.notAfter) return Boolean(verb.tellsAfter);
  return Boolean(isOfToldHost(clause, place) || hasOtherOwner(clause, place) || isInStatement(clause, place));
}

/**
 * How firmly a token stands in its clause: `asked` for in so many words, `listed` among known words, or mentioned in
 * `passing`, in a sentence that asks for nothing and says things that are not known.
 */
export function footingOf(clause, place) {
  const [start, end] = [-1, 1].map((step) => skip(clause, place + step, step, ({ pause }) => !pause));
  const words = [...clause.slice(start + 1, place), ...(clause[place].words ?? [])];
  if (words.some(({ asks }) => asks) || clause.slice(place, end).some(({ asksAfter }) => asksAfter)) return 'asked';
  const host = hostOf(clause, place);
  const phrase = [...phraseAround(clause, place), ...(host < 0 ? [] : phraseAround(clause, host))];
  const isAdded = phrase.some(({ adds }) => adds) || clause[place + 1]?.addsAfter;
  return phrase.some(({ isUnknown }) => isUnknown) && !isAdded ? 'passing' : 'listed';
}
