import { skip } from './tokens.js';

/** "25 and under" takes in 25. */
const INCLUSIVE = { over: 'least', under: 'most' };
/** A bounding word this far off is about something else. */
const REACH = 5;

/** The word after a demand that leaves it open: "175+", "18 or older", "175 cm'den uzun", "boy 175 en az". */
function findBoundAfter(clause, last) {
  const place = skip(
    clause,
    last + 1,
    1,
    ({ link, ablative, text }) => ablative || /^(and|or)$/.test(link) || /^(daha|n?in|y?[aei])$/.test(text),
  );
  const [previous, token, next] = [clause[place - 1], clause[place], clause[place + 1]];
  if (!token) return null;
  const isCompared = clause.slice(last, place).some(({ isAblative }) => isAblative);
  const isSum = token.text === '+' && !token.isJoined && (next?.amount || next?.isUnknown || next?.choices);
  const canTrail = previous.link || (/^(least|most)$/.test(token.before) && token.text !== 'from');
  const bound =
    (!isSum && token.after) || ((isCompared || previous.text === 'daha') && token.than) || (canTrail && token.before);
  if (!bound || (next?.count && token.before)) return null;
  if (!previous.link && token.before && next?.isUnknown) return { place, bound: 'vague' };
  return { place, bound: (clause[last + 1].link && INCLUSIVE[bound]) || bound };
}

function findBoundBefore(clause, first) {
  const place = skip(
    clause,
    first - 1,
    -1,
    (token) => !token.before && (token.filler || token.colon || (token.isJoined && token.link)),
  );
  const token = clause[place];
  const isPlus = token?.text === '+' && clause[first].isJoined && !token.isJoined;
  return (isPlus || token?.before) && { place, bound: isPlus ? 'least' : token.before };
}

/** Widens a demand over its bounding words. They go into `taken`, so that none serves two demands. */
export function findExtent(clause, place, labelPlace, taken) {
  const [first, last] = [Math.min(place, labelPlace), Math.max(place, labelPlace)];
  const found = [
    findBoundBefore(clause, place),
    findBoundAfter(clause, place),
    findBoundAfter(clause, last),
    findBoundBefore(clause, first),
  ].filter((candidate) => candidate && !taken.has(candidate.place));
  const isUpward = ({ bound }) => bound === 'least' || bound === 'over';
  const isFirm = ({ bound }) => bound !== 'about';
  // In "175 min 180 max", the word before 180 belongs to 175.
  const leading = found.find((other) => other.place > place && isFirm(other)) ?? found.find(isFirm) ?? found[0];
  const own = found.filter((other) => !isFirm(other) || isUpward(other) === isUpward(leading));
  const places = own.map((other) => other.place);
  places.forEach((other) => taken.add(other));
  const bound = found.some((other) => other.bound === 'vague') ? 'vague' : leading?.bound;
  return { bound, first: Math.min(first, ...places), last: Math.max(last, ...places) };
}

/** Whether the words after a number carry it on in a way that is not known: "185 and such", "30 to maybe 45". */
function runsOn([link, next, beyond]) {
  if (link?.link === 'range') return Boolean(beyond?.amount);
  const endsUnknown = (token, after) => token?.isUnknown && (!after || after.isComma || after.filler);
  if (/^(and|or)$/.test(link?.link)) return endsUnknown(next, beyond);
  return link?.ablative || (endsUnknown(link, next) && !next?.filler && !link.hasCapital);
}

/** Whether a lone number has a bound that was not understood, as in "175'in biraz üzeri", and so is not exact. */
export function hasUnreadBound(clause, { first, last }, taken) {
  const isOver = (token) => token.amount || token.isComma || token.label || token.part || token.feature;
  const [start, end] = [
    skip(clause, first - 1, -1, (token) => !isOver(token)),
    skip(clause, last + 1, 1, (token) => !isOver(token)),
  ];
  const isUnread = (token, place) => {
    if (taken.has(place) || place <= Math.max(start, first - REACH) || place >= Math.min(end, last + REACH))
      return false;
    const bound = token.before ?? token.after ?? (place > last && !token.hairStyle && !token.looks && token.than);
    return Boolean(bound) && bound !== 'about' && token.text !== 'from' && token.text !== '+';
  };
  const isDangling = clause[last + 1]?.link === 'dash' && clause[last + 1].isJoined && !clause[last + 2];
  // The endings of "30'u", "175'in" and "25 yaşını" wait for a word such as "geçmesin".
  const isInflected = clause[last].amount ? /^[ny]?[iu]n?$/.test(clause[last].ending) : clause[last].awaitsBound;
  return (
    isDangling || isInflected || runsOn(clause.slice(last + 1)) || clause[last].isAblative || clause.some(isUnread)
  );
}
