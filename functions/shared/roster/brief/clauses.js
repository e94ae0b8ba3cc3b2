import { skip } from './tokens.js';

export const fieldNamedBy = (token) => token?.label ?? token?.labelBefore ?? token?.labelAfter;

export const isSomeone = (token) => token.person || token.gender || token.genderHint || token.child || token.talent;

/** A dash with space around it parts two demands as often as it joins two numbers. */
export const isLooseDash = (token) => token.link === 'dash' && !token.isJoined;

const endsPhrase = (token) => token.isComma || token.bracket || token.pause || isLooseDash(token);

/** A line that only names what the next one gives: "Boy:" above "175-180". */
function isHeading(clause) {
  if (clause.at(-1)?.colon || (clause.length === 1 && (clause[0].label || clause[0].part))) return true;
  const isOtherField = (token) => token.labelBefore === 'other' || /^(weight|kilos|otherLength)$/.test(token.label);
  const hasValue = ({ number, isOpaque, colon, gender, person }) => number || isOpaque || colon || gender || person;
  return clause.filter(({ isWord }) => isWord).length <= 3 && clause.some(isOtherField) && !clause.some(hasValue);
}

/** "Murat Esmer": a surname can be a hair colour. */
const isSignature = (clause) =>
  clause.length <= 3 && clause[0].isUnknown && clause.at(-1).hair && clause.every(({ hasCapital }) => hasCapital);

/** Lines and sentences, each a list of tokens. Nothing is read across two of them. */
export function splitClauses(tokens) {
  const clauses = [[]];
  let isUnderRefusal = false;
  tokens.forEach((token, place) => {
    const [clause, previous, next] = [clauses.at(-1), tokens[place - 1], tokens[place + 1]];
    const isLineEnd = token.text === '\n';
    // What is listed under "We don't want:" is left unread, down to the next gap or heading.
    if (isLineEnd && previous?.colon) isUnderRefusal = clause.some(({ not, notAfter }) => not || notAfter);
    else if (token.colon || (isLineEnd && previous?.text === '\n')) isUnderRefusal = false;

    // "165. bölüm".
    const isOrdinal = previous?.number && next?.labelAfter === 'other';
    if (token.text === '.' && (previous?.abbreviation || isOrdinal) && !next?.hasCapital) return;
    if (!isLineEnd && !token.stop) clause.push(isUnderRefusal ? { ...token, aside: true } : token);
    else if (!isHeading(clause) || fieldNamedBy(next) || next?.part) clauses.push([]);
  });
  return clauses.filter((clause) => clause.length > 0 && !isSignature(clause));
}

/** The tokens between the commas or brackets on either side of a place. */
export function phraseAround(clause, place) {
  const [before, after] = [-1, 1].map((step) => skip(clause, place + step, step, (token) => !endsPhrase(token)));
  return clause.slice(before + 1, after);
}

function describePair(clause, labelPlace, place) {
  const afterLabel = clause[skip(clause, labelPlace + 1, 1, ({ filler, between }) => filler || between)];
  return {
    ...{ label: clause[labelPlace], value: clause[place], place, leads: labelPlace < place },
    gap: clause.slice(Math.min(labelPlace, place) + 1, Math.max(labelPlace, place)),
    hasColon: Boolean(afterLabel?.colon),
  };
}

/**
 * Gives values their labels, as a Map of places. Each can pair only with a neighbour, and the pairs that `weigh` most
 * in all are taken, so "beden 36 ayakkabı 39" and "36 beden 39 numara" both come out right.
 */
export function pairUp(clause, { isLabel, isValue, weigh }) {
  const places = [...clause.keys()].filter((place) => isLabel(clause[place], place) || isValue(clause[place]));
  const none = { total: 0, pairs: [] };
  let [beforeLast, last] = [none, none];
  places.slice(1).forEach((place, index) => {
    const [label, value] = isValue(clause[place]) ? [places[index], place] : [place, places[index]];
    const weight = isValue(clause[value]) && !isValue(clause[label]) ? weigh(describePair(clause, label, value)) : 0;
    const paired = { total: beforeLast.total + weight, pairs: [...beforeLast.pairs, [value, label]] };
    [beforeLast, last] = [last, weight > 0 && paired.total > last.total ? paired : last];
  });
  return new Map(last.pairs);
}

const isOtherSubject = (token) => token.feature || token.amount || token.choices || token.part || token.label;
const isTransparent = (token) => token.filler || token.colon || token.between || token.count || isSomeone(token);

function stanceOnSide(clause, start, step) {
  const [negation, wish, doubt] = step < 0 ? ['not', 'wish', 'doubt'] : ['notAfter', 'wishAfter', 'doubtAfter'];
  let [isBeside, isListed] = [true, false];
  for (let place = start; clause[place]; place += step) {
    const [token, beyond] = [clause[place], clause[place + step]];
    if (token.indifferent) return step > 0 ? 'unclear' : null;
    if (token[wish]) return 'wished';
    // "Olmasın: kızıl" puts a Turkish negation first.
    if (token[negation] || (token.notAfter && clause[place + 1]?.colon)) return isBeside ? 'refused' : 'doubted';
    if (token[doubt]) return 'doubted';
    if (endsPhrase(token) && !(step > 0 && (beyond?.wishAfter || (!token.isComma && beyond?.indifferent)))) break;
    // "No tattoos or red hair" refuses both; "no tattoos and red hair" may not.
    if (token.link && token.link !== 'dash' && beyond?.feature) {
      isBeside &&= token.link !== 'and';
      place += step;
    } else if (isOtherSubject(token)) {
      // One "no" can serve a whole list: "nobody under 176 or over 30", "170 altı ve 30 yaş üstü başvurmasın".
      const isRefusing = (other) => other[negation] && (other.start - token.start) * step > 0;
      return isListed && phraseAround(clause, place).some(isRefusing) ? 'doubted' : null;
    } else {
      isBeside &&= Boolean(isTransparent(token) || token.link === 'dash');
      isListed ||= token.link === 'or' || token.link === 'and';
    }
  }
  return null;
}

/** Where a demand lies in the text. A refusal takes in its "no", or the marked words would say the opposite. */
export function spanOfDemand(clause, { first, last, stance }) {
  const nearest = (start, step) =>
    clause[skip(clause, start, step, (token) => !token.not && !token.notAfter && !endsPhrase(token))];
  const reach = (place, step) =>
    (stance === 'refused' && stanceOnSide(clause, place + step, step) === 'refused' && nearest(place + step, step)) ||
    clause[place];
  return { start: reach(first, -1).start, end: reach(last, 1).end };
}

/** What the words around the tokens from `first` to `last` make of them: wanted, wished, refused, doubted or unclear. */
export function stanceOn(clause, first, last) {
  if (phraseAround(clause, first).some(({ aside }) => aside)) return 'unclear';
  // A bracket goes on with the aside before it: "like the reference photo (178, blonde)".
  const opening = skip(clause, first, -1, ({ bracket }) => !bracket);
  if (clause[opening]?.bracket === 'open' && clause[opening - 1]?.aside) return 'unclear';
  const inside = clause.slice(first + 1, last);
  const stances = [
    stanceOnSide(clause, first - 1, -1),
    stanceOnSide(clause, last + 1, 1),
    inside.some((token, place) => token.not && !inside[place + 1]?.feature) && 'refused',
    inside.some(({ wish }) => wish) && 'wished',
  ];
  if (stances.filter((stance) => stance === 'refused').length > 1) return 'unclear';
  return ['unclear', 'refused', 'doubted', 'wished'].find((stance) => stances.includes(stance)) ?? 'wanted';
}
