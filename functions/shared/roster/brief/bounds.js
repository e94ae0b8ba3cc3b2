import { skip } from './tokens.js';

/** "25 and under" takes in 25. */
const INCLUSIVE = { over: 'least', under: 'most' };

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
  // In "188 or taller with a 100 chest", the word closes the demand before it.
  const closesAnother =
    /^(and|or)$/.test(clause[place - 1]?.link) && place < first - 1 && clause[place + 1].text !== 'than';
  if (closesAnother && token.before in INCLUSIVE) return null;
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
