import { fieldNamedBy } from '../text/clauses.js';
import { gather } from '../text/tokens.js';
import { isSizeField } from './scales.js';

/** "Thirty", "twenty-five" or "yirmi beş". A small number is mostly a head count, so it needs a unit: "five foot nine". */
function readSpelled(tokens, start) {
  const [previous, token, next] = [-1, 0, 1].map((step) => tokens[start + step]);
  const number = Number(token.numeral);
  if (!number) return null;
  const place = next?.link === 'dash' && next.isJoined ? start + 2 : start + 1;
  const [ones, beyond] = tokens.slice(place, place + 2);
  // In "bir yetmiş bir yetmiş beş", the second "bir" starts another height.
  const startsHeight = Number(ones?.numeral) === 1 && beyond?.numeral >= 50;
  if (number % 10 === 0 && ones?.numeral < 10 && !startsHeight) {
    // "Otuz altı" is 36, and also "under thirty".
    const goesOn = fieldNamedBy(beyond) || beyond?.link || beyond?.between || beyond?.after || beyond?.numeral;
    const isClear = !ones.after || goesOn || isSizeField(previous?.label);
    return { length: place - start + 1, ...(isClear ? { number: number + Number(ones.numeral) } : { isOpaque: true }) };
  }
  const hasUnit = next?.unit === 'ft' || previous?.unit === 'ft' || previous?.country || previous?.label === 'anySize';
  return (number > 12 || hasUnit) && { length: 1, number };
}

/** A height as it is spoken: "bir yetmiş beş boyunda", "yüz seksen", "one seventy", "1 70 üstü". */
function readSpokenHeight(tokens, start) {
  const [previous, metre, rest, next] = [-1, 0, 1, 2].map((step) => tokens[start + step]);
  const isMetre = metre.hundred || Number(metre.number ?? metre.numeral) === 1;
  if (!isMetre || !(rest?.number >= 50 && rest.number < 100)) return null;
  const isLabelled = next?.number === 1 || [previous, next].some((token) => fieldNamedBy(token) === 'heightCm');
  const isBounded = !previous?.role && !previous?.person && next?.after && next.isWord;
  const isSpoken =
    (metre.number ? metre.hundred : !rest.text) &&
    (next?.unit ?? 'cm') === 'cm' &&
    !next?.labelAfter &&
    next?.label !== 'age';
  return (isLabelled || isBounded || isSpoken) && { length: 2, number: 100 + rest.number };
}

/** Makes one token, with its `number`, of each number that is written in words. */
export const gatherNumerals = (clause) => [readSpelled, readSpokenHeight].reduce(gather, clause);
