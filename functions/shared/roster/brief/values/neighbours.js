import { CM_PER_INCH } from '../../../measurements/units.js';
import { fieldNamedBy } from '../text/clauses.js';
import { joinTokens } from '../text/tokens.js';
import { areAlike, joinAmounts } from './amounts.js';
import { pairAmounts } from './labels.js';
import { BRIEF_SCALES } from './scales.js';

/** How far apart two numbers may be to belong together, by what stands between them. */
const MOST_APART = { list: 2, dash: 50, space: 20 };

const isImperial = ({ unit }) => unit === 'in' || unit === 'ft';
const isForeign = (amount) => Boolean(isImperial(amount) || amount.labels || (amount.country ?? 'EU') !== 'EU');

/** "173 cm (68 inch)", "UK 8 / EU 36" and "36 (S)" each say one thing twice. */
function isRestated(first, second) {
  const [foreign, own] = isForeign(first) ? [first, second] : [second, first];
  if (isImperial(foreign)) return Math.abs(foreign.numbers[0] * CM_PER_INCH - own.numbers[0]) < 4;
  const isSize = (amount) => (!amount.unit || amount.unit === 'fit') && (isForeign(amount) || amount.numbers[0] >= 32);
  const differ = first.country !== second.country || Boolean(first.labels) !== Boolean(second.labels);
  return differ && isSize(first) && isSize(second) && !(own.numbers[0] > 66);
}

/** Only one more step of the same length carries a list on: "34-36, 38". */
function breaksStep(first, second) {
  const { numbers } = first.numbers.length > 1 ? first : second;
  return numbers.length > 1 && second.numbers[0] - first.numbers.at(-1) !== numbers[1] - numbers[0];
}

function joinTwo(first, link, second, hasColumns) {
  if (first.isGirths || second.isGirths) return null;
  if (link && !link.isComma && !areAlike(first, second, MOST_APART.list) && isRestated(first, second)) {
    return (isForeign(first) || first.unit === 'fit') && !isForeign(second) ? second : first;
  }
  const isList = link?.isComma || link?.link === 'and' || link?.link === 'or' || (link?.link === 'slash' && hasColumns);
  const gap = isList ? 'list' : link?.link === 'dash' ? 'dash' : 'space';
  if (
    link?.bracket ||
    (!link && second.country && !first.country) ||
    breaksStep(first, second) ||
    (first.isRange && gap === 'dash')
  )
    return null;
  return areAlike(first, second, MOST_APART[gap]) ? joinAmounts(first, second, !isList) : null;
}

/** A fee or weight takes in neither a length nor the limit of "€168 175+". */
function staysApart(field, pair, next) {
  if (!['other', 'weight', 'kilos'].includes(field)) return false;
  return (next?.after && next.isJoined) || !pair.every(({ amount }) => BRIEF_SCALES[field].takes(amount));
}

function joinInTurn(clause, style, { needsLink }) {
  const pairs = pairAmounts(clause, style);
  // In "kadın / 36 / 39 numara", the slashes part demands.
  const hasColumns = clause.some(
    (token, place) => token.link === 'slash' && !token.isJoined && !clause[place - 1]?.amount,
  );
  const joined = [];
  clause.forEach((token, place) => {
    const previous = joined.at(-1);
    const reach = previous?.isComma || previous?.link || previous?.bracket === 'open' ? 2 : 1;
    const [first, link] = joined.slice(-reach);
    const named = fieldNamedBy(clause[pairs.get(place)])?.replace('suitSize', 'size');
    const canJoin =
      (link || !needsLink) && token.amount && first?.amount && (!named || (first.named ?? named) === named);
    const isApart = canJoin && staysApart(first.named ?? named, [first, token], !link && clause[place + 1]);
    const amount = canJoin && !isApart && joinTwo(first.amount, link, token.amount, hasColumns);
    if (amount) {
      const meanings = { amount, named: named ?? first.named, isInBracket: link?.bracket };
      joined.splice(-reach, reach, joinTokens([first, token], meanings));
    } else if (token.bracket === 'close' && previous?.isInBracket) previous.end = token.end;
    else joined.push({ ...token, named });
  });
  return joined;
}

/** Joins "34, 36, 38", "175 - 180" and "20 25", unless each has a label of its own: "beden 36, 38 numara". */
export function gatherNeighbours(clause, style) {
  // A dash binds tighter than a space: "beden 36 48 - 55 kilo".
  return joinInTurn(joinInTurn(clause, style, { needsLink: true }), style, { needsLink: false });
}
