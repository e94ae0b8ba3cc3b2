import { fieldNamedBy, isLooseDash, isSomeone } from '../text/clauses.js';
import { gather, skip } from '../text/tokens.js';
import { areAlike } from './amounts.js';
import { pairUp } from './pairs.js';
import { BRIEF_SCALES, GIRTH_FILTERS, isHeight, isMeasure } from './scales.js';

const WORN = ['shoeSize', 'suitSize', 'braSize', 'garment'];
const SIZES = ['size', 'anySize'];

/** What speaks for a label and an amount belonging together, or against it. */
const WEIGHTS = {
  possible: 10,
  colon: 6,
  touching: 4,
  range: 2,
  unit: 2,
  onlySide: 2,
  usualSide: 1,
  word: -0.25,
  stranger: -1,
  headCount: -6,
};

/** Makes one of two labels that name one thing: "shoe size", "39 numara ayakkabı", "50 beden takım". */
export const gatherLabels = (tokens, { isTurkish }) =>
  gather(tokens, (clause, start) => {
    const place = skip(clause, start + 1, 1, ({ colon, text }) => colon || text === 'in' || text === 'are');
    const [first, second] = [clause[start], clause[place]].map(fieldNamedBy);
    const joined = (label) => ({ length: place - start + 1, label, isWord: true });
    if (first === second && isMeasure(first)) return joined(first);
    if (SIZES.includes(second) && [...WORN, ...GIRTH_FILTERS, ...SIZES].includes(first)) {
      const hasOwnAmount = isTurkish && clause[start - 1]?.amount && clause[place].text === 'beden';
      return !hasOwnAmount && joined(first);
    }
    const hasOwnAmount = clause[skip(clause, place + 1, 1, ({ colon }) => colon)]?.amount;
    return SIZES.includes(first) && ['suitSize', 'garment'].includes(second) && !hasOwnAmount && joined(second);
  });

const isStranger = (token) =>
  token.isWord &&
  !['filler', 'between', 'before', 'wish', 'not', 'unit', 'country', 'tells', 'person'].some((kind) => token[kind]);

const partsLabel = (token) =>
  token.isComma || (token.pause && !token.filler) || token.day || token.isOpaque || token.choices;

/** "Height for women is at least 1.75". Only a unit or a country lets a measure's label reach over other words. */
function canLead({ label, value: { amount }, gap, hasColon }) {
  if (!label.label && !label.labelBefore && !hasColon) return false;
  if (gap.some(partsLabel)) return false;
  const strangers = gap.filter(isStranger).length;
  if (isMeasure(fieldNamedBy(label))) return strangers <= (amount.unit || amount.country ? 4 : 0);
  return !gap.some(isSomeone) && strangers <= (label.labelBefore ? 3 : 0);
}

/** "175 ve üzeri boy", "7-year-old", "180 cm in height". */
function canTrail({ label, value, gap, hasColon }) {
  if ((!label.label && !label.labelAfter) || hasColon) return false;
  const belongs = (token, place) =>
    token.link
      ? gap[place + 1]?.after || (token.link === 'dash' && !isLooseDash(token))
      : token.after || token.than || token.between || token.text === 'in' || (value.amount.unit && token.measuredAt);
  return gap.every(belongs);
}

/** Turkish puts labels on either side, but a writer keeps to one. English puts them first, except in "size 40 shoes". */
function usuallyLeads(clause, { label, place }, { isTurkish }) {
  if (isTurkish) return !clause.find((token) => token.amount || isMeasure(fieldNamedBy(token))).amount;
  return !(WORN.includes(fieldNamedBy(label)) && clause[place - 1]?.label === 'anySize');
}

/** Whether a label is of the number after it: "30 years $24", "beden 34, 36 kilo 53", "kilo 48 - 57 yaş 20-25". */
function hasOwnNumber(clause, { label, value, place, gap }, { takes, isUsualSide }) {
  const [next, beyond] = clause.slice(place + gap.length + 2);
  if (!takes(next?.amount)) return false;
  if (next.isJoined && !label.isJoined) return true;
  const [opener, first, link] = [-3, -2, -1].map((step) => clause[place + step]);
  if (!first?.amount || gap.length > 0) return false;
  if (isLooseDash(link)) return opener?.label && !isMeasure(opener.label) && areAlike(first.amount, value.amount, 30);
  const isNextFree = !isUsualSide || (!isMeasure(fieldNamedBy(label)) && !fieldNamedBy(beyond));
  return link.isComma && areAlike(first.amount, value.amount, 2) && isNextFree;
}

function weighPair(clause, pair, style) {
  const { label, value, place, leads, gap, hasColon } = pair;
  const field = fieldNamedBy(label);
  const takes = (amount) =>
    amount && BRIEF_SCALES[field].takes(amount) && (!amount.isGirths || (field === 'other' && label.isWord));
  if (!takes(value.amount) || !(leads ? canLead(pair) : canTrail(pair))) return 0;

  const isUsualSide = leads === usuallyLeads(clause, pair, style);
  if (!leads && hasOwnNumber(clause, pair, { takes, isUsualSide })) return 0;

  const signs = {
    possible: true,
    colon: hasColon,
    touching: gap.length === 0 && (leads ? value : label).isJoined,
    range: value.amount.isRange,
    unit: field === 'heightCm' && value.amount.unit === 'cm' && isHeight(value.amount),
    onlySide: !leads && (!label.label || (isUsualSide && !style.isTurkish)),
    usualSide: isUsualSide,
    word: gap.length,
    headCount: leads && value.amount.numbers.at(-1) <= 15 && isSomeone(clause[place + 1]),
    stranger: leads && gap.filter(isStranger).length,
  };
  return Object.entries(signs).reduce((sum, [sign, count]) => sum + WEIGHTS[sign] * (count || 0), 0);
}

/** The place of each amount's label, by the amount's place. */
export const pairAmounts = (clause, style) =>
  pairUp(clause, {
    // In "height without heels of 1.77", the heels are not what is measured.
    isLabel: (token, place) => fieldNamedBy(token) && !(token.feature && clause[place - 1]?.not),
    isValue: ({ amount }) => amount,
    weigh: (pair) => weighPair(clause, pair, style),
  });
