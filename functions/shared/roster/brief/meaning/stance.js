import { endsPhrase, isSomeone, isValue, phraseFrom } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { isComparison, isExact } from '../values/scales.js';
import { isTold } from './narration.js';

/** The stance that each kind of word gives to what follows it, and to what precedes it. */
const CUES_BEFORE = { waives: 'waived', wish: 'wished', allows: 'allowed', not: 'refused', doubt: 'doubted' };
const CUES_AFTER = {
  indifferent: 'waived',
  wishAfter: 'wished',
  allowsAfter: 'allowed',
  notAfter: 'refused',
  doubtAfter: 'doubted',
};
const STRONGEST_FIRST = ['unclear', 'waived', 'refused', 'doubted', 'wished', 'allowed'];

const isItem = (token) => isValue(token) || token.feature || token.part || (token.label && !token.gender);
const isTransparent = (token) =>
  token.filler || token.colon || token.between || token.count || token.link === 'dash' || isSomeone(token);

/** Nobody turns down "at least 175", "20-25" or "women" from afar, so only a word beside them counts. */
const isSturdy = (token) =>
  token.amount ? !isExact(token) && !isComparison(token) : Boolean(token.gender ?? token.genderRole ?? token.pronoun);

/** Clients name the short, the young, the old and the large as often to turn them down as to ask for them. */
export const isOftenRefused = (token) =>
  isComparison(token) && (token.field === 'age' || token.bound === (token.field === 'heightCm' ? 'under' : 'over'));

/** "168'den kısa, 180'den uzun olmasın" makes sense only if the one refusal is of both ends. */
function areOuterEnds(one, other) {
  if (!one.amount || !other.amount || one.field !== other.field) return false;
  const [low, high] = one.amount.numbers[0] < other.amount.numbers[0] ? [one, other] : [other, one];
  return low.bound === 'under' && high.bound === 'over';
}

function cueAt(clause, place, step) {
  const [token, next] = [clause[place], clause[place + 1]];
  // "Olmasın: kızıl" and "blondes: no" put the negation on the other side.
  if (step < 0 && token.notAfter && next?.colon) return 'refused';
  if (step > 0 && token.not && next?.asksAfter) return 'waived';
  if (step > 0 && token.not && (!next || endsPhrase(next))) return 'doubted';
  if (step > 0 && token.not && phraseFrom(clause, place, 1).some(isItem)) return undefined;
  return Object.entries(step < 0 ? CUES_BEFORE : CUES_AFTER).find(([kind]) => token[kind])?.[1];
}

/** "175 olsun", "US 4 and can't be altered" and "42 çok yakışıklı olmasın" say no more of the value. */
const closesRemark = (token, next) =>
  token.asksAfter
    ? !next?.notAfter && !next?.indifferent
    : (token.link === 'and' && next?.not) || (token.looks && next?.notAfter);

/** Whether a negation beyond `other` is of `own` too: surely in "nobody under 176 or over 30", and maybe with "and". */
function sharingOf(own, joiner, other) {
  const isOneList = joiner === 'or' || (joiner === 'and' && isExact(own) && own.field === other.field);
  if ((isOneList && !isSturdy(own)) || areOuterEnds(own, other)) return 'surely';
  if (joiner === 'and') return (own.choices || isOftenRefused(own)) && 'maybe';
  return joiner && isOftenRefused(own) && isComparison(other) && 'maybe';
}

/** Walks to the nearest cue on one side. It `isBeside` if nothing of weight lies between, and `isShared` by a list. */
function findCue(clause, start, step) {
  let [isBeside, isShared, isAsked, joiner] = [true, false, false, null];
  for (let place = start + step; clause[place]; place += step) {
    const [token, beyond] = [clause[place], clause[place + step]];
    if (cueAt(clause, place, step)) return { place, isBeside, isShared };
    if (step > 0 && closesRemark(token, beyond)) return null;
    const isJoiner = token.isComma || (token.link && token.link !== 'dash');
    if (isItem(token)) {
      const sharing = sharingOf(clause[start], joiner, token);
      if (!sharing) return null;
      [isBeside, isShared, joiner] = [isBeside && sharing === 'surely', true, null];
    } else if (isJoiner && beyond && (isItem(beyond) || (token.link && beyond.isComma))) {
      joiner ??= token.link === 'slash' && token.isJoined ? 'or' : (token.link ?? 'comma');
    } else if (endsPhrase(token)) {
      // "Blonde (preferred)" and "175+, if possible".
      const isTag = step > 0 && beyond && cueAt(clause, place + 1, 1) && endsPhrase(clause[place + 2] ?? token);
      if (!isTag) return null;
    } else if (!isTransparent(token)) {
      if (isAsked) return null;
      isBeside = false;
    }
    isAsked ||= step < 0 && token.asks;
  }
  return null;
}

function stanceFromSide(clause, start, step) {
  const { place, isBeside, isShared } = findCue(clause, start, step) ?? {};
  const [own, cue] = [clause[start], clause[place]];
  const stance = cue && cueAt(clause, place, step);
  if (!cue || (isShared && stance !== 'refused') || (!isBeside && isSturdy(own) && !cue.wish)) return null;
  // "Yeşil gözlü olmayanları yollamayın".
  const further = phraseFrom(clause, place, step).find((token) => !isTransparent(token));
  if (step > 0 ? further?.notAfter || further?.doubtAfter : further?.not) return { stance: 'unclear' };
  // Whatever speaks against "under 170" turns it down.
  const isRefusal = stance === 'refused' || (stance === 'doubted' && isOftenRefused(own) && own.field !== 'age');
  return { stance: isRefusal ? (isBeside ? 'refused' : 'doubted') : stance, cue };
}

/** The cue of "Avoid: blondes, redheads" may be meant for the whole list. */
function stanceFromHeading(clause, place) {
  const colon = clause.slice(0, place).findLastIndex((token) => token.colon);
  const cue = skip(clause, colon - 1, -1, ({ filler }) => filler);
  const stance = cue >= 0 && (cueAt(clause, cue, -1) ?? cueAt(clause, cue, 1));
  return { stance: stance === 'refused' ? 'doubted' : stance };
}

/**
 * What the words around a token make of it, as `{ stance, cue }`. It is wanted, allowed ("38 is fine too"), wished,
 * waived ("need not be"), refused, doubted (a negation that may be its own), told (of someone else) or unclear.
 */
export function stanceOn(clause, place) {
  if (isTold(clause, place)) return { stance: 'told' };
  const { words = [] } = clause[place];
  const inside = words.map((_, at) => !words[at + 1]?.feature && { stance: cueAt(words, at, -1) });
  const [before, after] = [-1, 1].map((step) => stanceFromSide(clause, place, step));
  const found = [before ?? stanceFromHeading(clause, place), after, ...inside];
  const givers = (stance) => found.filter((one) => one?.stance === stance);
  if (givers('refused').length > 1) return { stance: 'unclear' };
  return STRONGEST_FIRST.flatMap(givers)[0] ?? { stance: 'wanted' };
}
