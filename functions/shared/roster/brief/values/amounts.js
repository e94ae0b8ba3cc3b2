import { ADULT_AGE } from '../../../days.js';
import { fieldNamedBy, isLooseDash } from '../text/clauses.js';
import { gather, skip } from '../text/tokens.js';
import { isHeight, isMeasure, isSingle, isSizeField } from './scales.js';

const isNumber = (token) => token?.number !== undefined;
const isTightDash = (token) => token?.link === 'dash' && token.isJoined;

/** A time or phone number takes its label with it, so that in "20-25 saat 18:00" the hours are not 20-25. */
function readOpaque(tokens, start) {
  const place = skip(tokens, start + 1, 1, ({ filler, colon }) => filler || colon);
  return (
    fieldNamedBy(tokens[start]) === 'other' && tokens[place]?.isOpaque && { length: place - start + 1, isOpaque: true }
  );
}

/** 5'9", 5 feet, 10 inches, 6-foot-1 and the mistyped 5"7, in inches. */
function readFeet(tokens, start) {
  let place = start + 1;
  const take = (test) => tokens[place] && test(tokens[place]) && tokens[place++];
  const feet = tokens[start].number;
  take(isTightDash);
  const mark = take(({ unit, isWord }) => unit === 'ft' || (unit === 'in' && !isWord && tokens[place + 1]?.isJoined));
  if (
    !mark ||
    (mark.label && tokens[start - 1]?.label === 'anySize') ||
    !Number.isInteger(feet) ||
    feet < 3 ||
    feet > 7
  )
    return null;
  const wholeFeet = mark.unit === 'ft' && { length: place - start, amount: { numbers: [feet * 12], unit: 'ft' } };

  const gap = take((token) => token.isComma || token.link === 'and' || isTightDash(token));
  const inches = take(({ number }) => number < 12);
  const fraction = take((token) => token.fraction);
  const unit = take((token) => token.unit === 'in' || (token.unit === 'ft' && token.isJoined));
  const startsNextAmount = gap && (unit?.unit === 'ft' || (!unit && !isTightDash(gap)) || tokens[place]?.unit === 'ft');
  if (!inches || startsNextAmount) return wholeFeet;
  const total = feet * 12 + inches.number + Number(fraction?.fraction ?? 0);
  return { length: place - start, amount: { numbers: [total], unit: 'ft' } };
}

/** Most units are other words too: "36 in Paris", "37 in shoes", "size 38 M", "36 long hair". */
function isUnitOf(number, { unit, text, isJoined } = {}, next, beyond) {
  const isWornIn = text === 'in' && isSizeField(next?.label) && !isNumber(beyond) && !beyond?.colon && !beyond?.label;
  if (unit === 'm') return number < 3;
  if (unit === 'decade') return isJoined || (number % 10 === 0 && text !== 's');
  if (unit === 'fit' || text === 'in')
    return isJoined || !next?.isWord || Boolean(next.link || (next.label && !isWornIn));
  return Boolean(unit) && unit !== 'ft';
}

function readOne(tokens, start) {
  const [token, second, third] = tokens.slice(start, start + 3);
  if (token.letter && !(token.isJoined && isNumber(tokens[start - 1])) && !second?.color && !second?.hair) {
    const { text, hasCapital, genderInitial } = token;
    return { length: 1, text, hasCapital, genderInitial, amount: { numbers: [], labels: [token.letter] } };
  }
  if (token.ofLegalAge) return { length: 1, bound: 'least', amount: { numbers: [ADULT_AGE], unit: 'years' } };
  if (token.decade) return { length: 1, amount: { numbers: [Number(token.decade)], unit: 'decade' } };
  if (!isNumber(token)) return null;
  if (second?.isJoined && /^([a-g])\1?$/.test(second.text) && token.number >= 28 && token.number <= 120) {
    return { length: 2, amount: { numbers: [], labels: [token.number + second.text.toUpperCase()], unit: 'cup' } };
  }
  if (token.number === 1 && ['m', 'ft'].includes(second?.unit) && third?.isJoined && third.number >= 40) {
    const length = /^c?m$/.test(tokens[start + 3]?.unit) ? 4 : 3;
    return { length, amount: { numbers: [100 + third.number], unit: 'cm' } };
  }
  const feet = readFeet(tokens, start);
  if (feet) return feet;

  const number = token.number + Number(second?.fraction ?? 0);
  const place = start + (second?.fraction ? 2 : 1);
  const written = isUnitOf(number, ...tokens.slice(place, place + 3)) ? tokens[place].unit : undefined;
  const length = place - start + (written ? 1 : 0);
  // "1.75" and even "1,75 cm" are metres.
  const isMetres = number > 1 && number < 2.3 && /[.,]/.test(token.text) && written !== 'years';
  if (isMetres) return { length, amount: { numbers: [Math.round(number * 100)], unit: 'cm', isUnitGuessed: !written } };
  // "Under 18s" and "wears 43s" are plurals too.
  const isPlural = written === 'decade' || /^(s|l[iu]|l[ae]r[iu]n\w*)$/.test(token.ending);
  return {
    length,
    amount: { numbers: [number], unit: isPlural ? (number % 10 === 0 ? 'decade' : undefined) : written },
  };
}

/** Whether two amounts could be the ends of one range or neighbours in one list. */
export function areAlike(first, second, mostApart) {
  if (first.labels || second.labels) return Boolean(first.labels && second.labels);
  const agreeOn = (key) => !first[key] || !second[key] || first[key] === second[key];
  const [from, to] = [first.numbers.at(-1), second.numbers[0]];
  return agreeOn('unit') && agreeOn('country') && to > from && to - from <= mostApart && to <= from * 4;
}

export const joinAmounts = (first, second, isRange) => ({
  numbers: [...first.numbers, ...second.numbers],
  labels: first.labels && [...first.labels, ...second.labels],
  unit: first.unit ?? second.unit,
  isUnitGuessed: first.isUnitGuessed && second.isUnitGuessed,
  country: first.country ?? second.country,
  isRange: Boolean(isRange || first.isRange || second.isRange),
});

/** Bust, waist and hips in one breath: 90-60-90. */
function readGirths(tokens, start) {
  const step = tokens[start + 1]?.amount ? 1 : 2;
  const run = tokens.slice(start, start + 2 * step + 1);
  const isLink = ({ link, text }) => link === 'dash' || link === 'slash' || text === 'x';
  const spell = ({ text, isJoined }) => `${isJoined ? '' : ' '}${text}`;
  if (isTightDash(tokens[start + run.length]) && !run[1]?.isJoined) return null;
  if (step === 2 && !(run.length === 5 && isLink(run[1]) && spell(run[1]) === spell(run[3]))) return null;
  const numbers = [0, step, 2 * step].map((place) => run[place]?.amount?.numbers[0]);
  const [chest, waist, hips] = numbers;
  const isFigure = waist < chest && waist < hips && waist > hips / 2 && Math.abs(chest - hips) < hips / 4;
  if (!isFigure || isHeight(run[0].amount)) return null;
  return { length: run.length, amount: { numbers, unit: run.at(-1).amount.unit, isGirths: true } };
}

/** Drops the inner label of "size 36 to size 40" and "20 yaş ile 30 yaş arası", so that the two ends meet. */
function readRepeatedLabel(tokens, start) {
  const at = (step) => tokens[start + step] ?? {};
  const [first, link, second, ...labels] = (at(0).amount ? [0, 2, 3, 1, 4] : [-2, -1, 1, -3, 0]).map(at);
  const [field, repeated] = labels.map(fieldNamedBy);
  const isLinked = link.link === 'and' ? tokens.some(({ between }) => between) : link.link && link.link !== 'slash';
  if (!isLinked || !first.amount || !second.amount || !isMeasure(field) || field !== repeated) return null;
  return areAlike(first.amount, second.amount, 30) && { length: 2, amount: at(0).amount ?? second.amount };
}

/** The links that cannot mean anything else: "175-180", "20 to 25", "38 or 39", "between 20 and 25", "20'den 30'a". */
function readLinked(tokens, start) {
  let { amount } = tokens[start];
  if (!amount || amount.isGirths) return null;
  const saysBetween = (place, step) =>
    tokens[skip(tokens, place, step, (token) => !token.between && (token.filler || fieldNamedBy(token)))]?.between;
  let last = start;
  for (;;) {
    const link = tokens[last + 1];
    const place = skip(
      tokens,
      link?.amount ? last + 1 : last + 2,
      1,
      ({ country, particle }) => (country && link.link === 'range') || (particle && link.link),
    );
    const next = tokens[place]?.amount;
    if (!next || next.isGirths || Boolean(next.labels) !== Boolean(amount.labels)) break;
    const isTight = link.isJoined && tokens[place].isJoined;
    const saysRange =
      link.link === 'range' ||
      link.spans ||
      (link.amount ? tokens[last].isAblative : link.ablative || (link.isAblative && fieldNamedBy(link))) ||
      (link.link === 'and' && (amount.unit === 'decade' || saysBetween(start - 1, -1) || saysBetween(place + 1, 1)));
    const isRange =
      (link.link === 'dash' && isTight) || (saysRange && !amount.isRange && areAlike(amount, next, Infinity));
    const isChoice = (link.link === 'or' || (link.link === 'slash' && isTight)) && !isTightDash(tokens[place + 1]);
    if (!isRange && !(isChoice && (areAlike(amount, next, 15) || areAlike(next, amount, 2)))) break;
    amount = joinAmounts(amount, next, isRange || link.link === 'slash');
    last = place;
  }
  return last > start && { length: last - start + 1, amount };
}

/** The fee or weight of "yaş 22 - 63 - 70 kg" and "39 numara / 48 - 62 TL". */
function readLooseRange(tokens, start) {
  const [{ amount }, dash, last, label] = tokens.slice(start, start + 4);
  const field = label?.label ?? label?.labelAfter;
  if (!field || isMeasure(field) || amount?.numbers.length !== 1 || !isLooseDash(dash) || !last.amount) return null;
  const place = skip(tokens, start - 1, -1, ({ before }) => before);
  const [cut, previous] = [tokens[place], tokens[place - 1]?.amount];
  const followsItem = cut?.link && !cut.isWord && !cut.isJoined && (previous || tokens[place - 2]?.amount);
  // In "yaş 25 - 45 - 55 kg", the age has the first claim.
  const endsPrevious = previous && isSingle(previous) && areAlike(previous, amount, 30);
  const isRange = !endsPrevious && areAlike(amount, last.amount, field === 'other' ? 30 : 15);
  return followsItem && isRange && { length: 3, amount: joinAmounts(amount, last.amount, true) };
}

/** "74 cm (+/- 2)" is 72 to 76. */
function readTolerance(tokens, start) {
  const { amount } = tokens[start];
  const place = skip(tokens, start + 1, 1, ({ bracket }) => bracket === 'open');
  const leeway = tokens[place]?.tolerance && tokens[place + 1]?.amount;
  if (!leeway || amount?.numbers.length !== 1 || (leeway.unit ?? amount.unit) !== (amount.unit ?? leeway.unit))
    return null;
  const numbers = [-1, 1].map((sign) => amount.numbers[0] + sign * leeway.numbers[0]);
  const length = place - start + (place > start + 1 && tokens[place + 2]?.bracket ? 3 : 2);
  return { length, amount: { ...amount, numbers, isRange: true } };
}

/** "UK 8", "US dress size 4", "8 (UK)" and "a size 6 in America". */
function addCountries(tokens) {
  const taken = new Set();
  const isSizeLabel = (token) => isSizeField(token?.label);
  const isBetween = (token) => !token.country && (token.particle || token.preposition || token.colon || token.bracket);
  const withCountries = tokens.map((token, place) => {
    if (!token.amount || ['cm', 'ft', 'years'].includes(token.amount.unit) || token.amount.numbers[0] > 70)
      return token;
    const before = tokens[skip(tokens, place - 1, -1, (other) => isBetween(other) || isSizeLabel(other))];
    const afterPlace = skip(tokens, place + 1, 1, isBetween);
    const [after, beyond] = tokens.slice(afterPlace, afterPlace + 2);
    const following = tokens[skip(tokens, afterPlace + 1, 1, ({ label }) => label === 'size' || label === 'anySize')];
    const isAboutNext =
      beyond?.isUnknown || beyond?.speaking || beyond?.residence || following?.amount?.numbers[0] <= 70;
    const named = [before, !isAboutNext && after].find((other) => other?.country && !taken.has(other));
    if (!named) return token;
    taken.add(named);
    const [start, end] = [Math.min(token.start, named.start), Math.max(token.end, named.end)];
    return { ...token, start, end, amount: { ...token.amount, country: named.country } };
  });
  return withCountries.filter((token) => !taken.has(token));
}

/**
 * Makes one token of each number with its unit, and of each range or list. Its `amount` is
 * `{ numbers, labels, unit, country, isRange }`: metres are given in cm, feet in inches, and S or 75B as `labels`.
 */
export const gatherAmounts = (clause) =>
  addCountries(
    [readOpaque, readOne, readTolerance, readGirths, readRepeatedLabel, readLinked, readLooseRange].reduce(
      gather,
      clause,
    ),
  );
