import { isSomeone, isValue, phraseAround, phraseFrom } from '../text/clauses.js';
import { canBeOf } from './colors.js';
import { BRIEF_SCALES, isHeight, isMeasure, isSizeField } from './scales.js';

const describesSomeone = (token) =>
  isSomeone(token) ||
  isMeasure(token.field) ||
  token.amount?.isGirths ||
  token.looks ||
  token.choices ||
  token.part ||
  token.everyone ||
  token.role;

/** Whether a word beside a bare number could be what it counts or names: "Room 180", "150 ürün". */
function claims(token, amount, side) {
  if (!token || describesSomeone(token)) return false;
  const field = token.label ?? token[side];
  if (field) return isMeasure(field) ? token.thing : BRIEF_SCALES[field].takes(amount);
  return Boolean(token.isUnknown || token.job || token.travel || token.month);
}

/** What the words around a bare number say of it. */
function lookAround(clause, place, { isAboutSomeone, hasChild }) {
  const { amount, bound } = clause[place];
  const [before, after] = [-1, 1].map((step) => phraseFrom(clause, place, step));
  const isSlight = (token) => token.between || token.colon || token.wish || (token.not && !token.everyone && bound);
  const previous = before.find((token) => token.asks || token.preposition || !(token.filler || isSlight(token)));
  const isBeforeDay = after.slice(0, 3).some(({ day }) => day) && !after[0].isUnknown && !isSomeone(after[0]);
  const next = isBeforeDay ? undefined : after.find(({ between }) => !between);
  const opening = clause.slice(0, place);
  const topic = opening.findLast((token) => token.amount || token.month || token.labelBefore || isSomeone(token));
  const lastWord = opening.findLast((token) => token.amount || (token.isWord && !token.filler));
  const isOtherTopic = topic?.month || (topic?.labelBefore === 'other' && !topic.labelAfter);
  const isOfSomeone = clause.some(describesSomeone);
  // A word that opens the phrase has no number of its own before it: "frames 165-190".
  const side = before.length === 1 && previous?.labelAfter ? 'labelAfter' : 'labelBefore';
  const isFreeBefore = !claims(previous, amount, side) && !isOtherTopic;
  const isFreeAfter = !claims(next, amount, 'labelAfter');
  const isGoverned = (previous?.preposition && !after[0]?.between) || (previous?.not && !previous.everyone);
  // "185+, 20-27" is a description, whatever else the sentence says.
  const listed = clause[place - 1]?.isComma && clause[place - 2];
  const followsHeight = listed?.bound && !listed.field && isHeight(listed.amount);
  const isAsked = previous?.asks || next?.asksAfter;
  return {
    ...{ isAsked, isOfSomeone, isFreeBefore, isFreeAfter, hasChild, isAboutSomeone },
    isFree: isFreeBefore && isFreeAfter && !isGoverned,
    isDescription: isOfSomeone || isAsked || followsHeight || !clause.some((token) => claims(token, amount)),
    subject: isSomeone(lastWord) && lastWord,
    followsSize: isSizeField(previous?.label),
    isBetween: before[0]?.between,
    isHeadCount: isSomeone(next) && !next.pronoun,
    isDuration: previous?.purpose || previous?.tells || next?.preposition || next?.text === 'of',
    isWorn: [...before.slice(0, 4), next].some((token) => token?.wears),
  };
}

function looksLikeHeight({ numbers, unit, isUnitGuessed }, bound, around) {
  const { isFree, isFreeBefore, isFreeAfter, isOfSomeone, isAboutSomeone, isDescription, hasChild } = around;
  const [min, max] = [Math.min(...numbers), Math.max(...numbers)];
  const isLimit = min < max || (bound && bound !== 'about');
  if (unit === 'ft') return isFreeAfter || (isOfSomeone && min % 12 !== 0);
  if (unit === 'cm' && min < 145) return hasChild && !isUnitGuessed && isFree;
  if ((unit && unit !== 'cm') || min < (unit ? 145 : 150) || min > 205 || max - min > 30) return false;
  if (isFree) return isDescription || (isAboutSomeone && isLimit);
  if (around.subject && isLimit && min >= 160 && max - min < 10) return true;
  return isAboutSomeone && isLimit && (unit ? isFreeBefore || isFreeAfter : bound && isFreeAfter);
}

function looksLikeAge({ numbers, unit, isRange }, bound, around) {
  const { isFree, isFreeAfter, isOfSomeone, isAboutSomeone, subject, isHeadCount, hasChild } = around;
  const [min, max] = [numbers[0], numbers.at(-1)];
  const isLimit = min === max && /^(least|over|most|under)$/.test(bound);
  const isTrait = (isFree && isAboutSomeone && around.isDescription) || (subject && around.isBetween);
  if (unit === 'decade') return isTrait && !around.followsSize && (!isHeadCount || min <= 40);
  if (unit === 'years') {
    if (min < 16) return hasChild && isTrait && !bound && (subject || (isRange && min > 3));
    return min < max ? isFreeAfter : !around.isDuration && (isLimit ? isFreeAfter : isTrait && subject);
  }
  if (unit || min < 2 || max > 90) return false;
  if (isLimit && (min === 18 || min === 21) && bound !== 'most') return isFree;
  if (!isTrait || isHeadCount) return false;
  if (isLimit) return (isOfSomeone || around.isAsked) && min >= 16 && (min <= 30 || min % 5 === 0);
  // Girls "8-10" may be a British size.
  if (min < 16) return isRange && subject.child && (subject.gender !== 'female' || (min % 2) + (max % 2) > 0);
  // A narrower range could be a clothing size, a shoe or a weight.
  return isRange && max - min >= (min < 32 ? 3 : 5) && (min < 50 || isOfSomeone);
}

/** Only the sample sizes go without saying: "38-40" is a shoe as often. */
function looksLikeSize({ numbers, unit, country }, { isFree, isFreeAfter, isWorn, isHeadCount, isDescription }) {
  if (unit || country) return !unit;
  const isSample = /^(32,)?(34,36|36,38|34,36,38)$/.test(numbers);
  return isWorn ? isFreeAfter && numbers[0] >= 32 : isSample && isFree && isDescription && !isHeadCount;
}

/** A label that other words keep from its number: "age-wise we're thinking 25-30", "büyük beden manken (46-48)". */
function findDistantLabel(clause, place) {
  const { amount, bound } = clause[place];
  const isEnd = (token) => token.label || token.amount || token.isComma || token.indifferent;
  const field = clause.slice(0, place).findLast(isEnd)?.label;
  return isMeasure(field) && (amount.isRange || bound) && BRIEF_SCALES[field].takes(amount) && field;
}

function guessField(clause, place, style) {
  const { amount, bound, words } = clause[place];
  const around = lookAround(clause, place, style);
  if (amount.isGirths) return 'girths';
  if (amount.labels) return undefined;
  if (amount.unit === 'fit') return amount.numbers[0] >= 38 ? 'suitSize' : undefined;
  if (words.some(({ ofAge }) => ofAge) && amount.numbers[0] >= 16) return 'age';
  if (looksLikeHeight(amount, bound, around)) return 'heightCm';
  if (!amount.country && looksLikeAge(amount, bound, around)) return 'age';
  const distant = around.isFreeAfter && !around.isHeadCount && findDistantLabel(clause, place);
  return distant || (looksLikeSize(amount, around) ? 'anySize' : undefined);
}

/** "Size 38" and "EU 38" are of clothes, unless the job is about shoes or a suit is named beside them. */
function chooseSize(clause, place, { topics, shoeSizes }) {
  const { amount, field: label } = clause[place];
  // "Numuneler 38, yani ayağı 38".
  if (!label && !amount.country && shoeSizes.includes(amount.numbers[0])) return undefined;
  const fits = (field) => BRIEF_SCALES[field].takes(amount);
  const isNamed = (field) => fits(field) && phraseAround(clause, place).some(({ label }) => label === field);
  if (isNamed('suitSize') && amount.numbers[0] >= 46) return 'suitSize';
  const couldBeShoe = shoeSizes.length === 0 && fits('shoeSize') && (topics.length > 0 || isNamed('shoeSize'));
  if (!fits('size')) return couldBeShoe || (amount.country === 'EU' && fits('shoeSize')) ? 'shoeSize' : undefined;
  if (!couldBeShoe) return 'size';
  return topics.includes('feet') ? 'shoeSize' : undefined;
}

/** "Hair: any, except red". */
function findDistantPart(clause, place) {
  const { part } = clause.slice(0, place).findLast((token) => token.part || token.isUnknown || isValue(token)) ?? {};
  return part && canBeOf(part, clause[place]) && !clause[place + 1]?.isUnknown ? part : undefined;
}

/** Gives a `field` to each value that has no label but can only be one thing: "women 175-180", "18+", "UK 8-10". */
export function nameUnlabelled(clauses, style) {
  const tokens = clauses.flat();
  const brief = {
    ...style,
    isAboutSomeone: tokens.some((token) => isSomeone(token) || isMeasure(token.field) || token.isHair),
    shoeSizes: tokens.flatMap(({ field, amount }) => (field === 'shoeSize' ? amount.numbers : [])),
    topics: tokens.flatMap(({ topic }) => topic ?? []),
  };
  return clauses.map((clause) =>
    clause.map((token, place) => {
      if (token.choices) return { ...token, field: token.field ?? findDistantPart(clause, place) };
      if (!token.amount) return token;
      const field = token.field ?? guessField(clause, place, brief);
      return {
        ...token,
        isGuessed: !token.field,
        field: field === 'anySize' ? chooseSize(clause, place, brief) : field,
      };
    }),
  );
}
