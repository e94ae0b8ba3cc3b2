import { fieldNamedBy } from '../text/clauses.js';
import { gather, skip } from '../text/tokens.js';
import { GIRTH_FILTERS, isHeight, isSizeField } from './scales.js';

/** Bust or chest, waist and hips; göğüs, bel and kalça or basen. */
const GIRTH_INITIALS = /[bc]wh|gb[kb]/;

const isSeparator = (token) => token.isComma || token.colon || token.bracket || (token.link && !token.isWord);
const placeBeside = (clause, place, step) => skip(clause, place + step, step, isSeparator);

/** Narrower ranges are sizes: "M 38-40", "W 24-26". */
function isAge(clause, place) {
  const { numbers = [], unit, isRange } = clause[place]?.amount ?? {};
  const isSaid = unit === 'years' || unit === 'decade' || fieldNamedBy(clause[place + 1]) === 'age';
  return numbers[0] <= 70 && (isSaid || (!unit && isRange && numbers.at(-1) - numbers[0] >= 5));
}

/** The letters of "B 84 W 60 H 88" explain each other, also across lines and beside a whole word. */
export function labelGirthInitials(tokens) {
  const isPassed = (token) => isSeparator(token) || token.before || token.stop;
  const isInitial = ({ text, label }, place) =>
    (/^[a-z]$/.test(text) || GIRTH_FILTERS.includes(label)) && tokens[skip(tokens, place + 1, 1, isPassed)]?.number;
  const initials = tokens.filter(isInitial);
  const first = initials
    .map(({ text }) => text[0])
    .join('')
    .search(GIRTH_INITIALS);
  const girths = first < 0 ? [] : initials.slice(first, first + 3);
  return tokens.map((token) => {
    const { start, end, isJoined } = token;
    return girths.includes(token) && !token.label
      ? { start, end, isJoined, isWord: true, label: GIRTH_FILTERS[girths.indexOf(token)] }
      : token;
  });
}

/** A capital that opens a description or follows its age: "F, 35-45", "25-35 K". */
function genderAt(clause, place) {
  const { genderInitial, hasCapital, text } = clause[place];
  if (!genderInitial) return null;
  const [before, after] = [-1, 1].map((step) => placeBeside(clause, place, step));
  if (clause[before]?.genderLabel) return genderInitial;
  // An "M" may be a size or a metre, but an "F" is nothing else.
  if (clause.length === 1 || (!hasCapital && text !== 'f')) return text === 'f' && genderInitial;
  const [previous, next] = [clause[place - 1], clause[place + 1]];
  const isSize = isSizeField(clause[before]?.label) || [before, after].some((at) => clause[at]?.amount?.labels);
  const isWaist = text === 'w' && !(clause[after]?.amount?.numbers[0] < 50);
  if (isSize || isWaist || (previous?.isWord && !previous.person && previous.text !== 'x')) return null;
  const isFirst = !clause.slice(0, place).some(({ amount }, at) => amount?.numbers[0] > 12 && !isAge(clause, at));
  const opens = isAge(clause, after) || isHeight(clause[after]?.amount) || clause[after]?.label === 'age';
  const isBare = clause
    .slice(0, Math.max(before, 0))
    .every((token) => isSeparator(token) || token.person || token.role);
  const closes = isBare && isAge(clause, before) && !clause[place].isJoined && !next?.isWord;
  return isFirst && (closes || (opens && !(previous?.amount?.numbers[0] > 9))) && genderInitial;
}

function readInitial(clause, place, { namesGender }) {
  const { text } = clause[place];
  if (text?.length !== 1) return null;
  const isOfHeight = text === 'h' && isHeight(clause[skip(clause, place + 1, 1, ({ colon }) => colon)]?.amount);
  const label = isOfHeight && !(clause[place - 1]?.amount?.numbers[0] <= 12) && 'heightCm';
  const isThousands =
    text === 'k' &&
    clause[place - 1]?.amount &&
    (!clause[place - 1].amount.isRange || clause.some((token) => fieldNamedBy(token) === 'other'));
  const gender = !namesGender && !isThousands && genderAt(clause, place);
  return (label || gender) && { length: 1, isWord: true, ...(label ? { label } : { gender }) };
}

/** Gives a single letter the meaning that its neighbours leave no doubt of. */
export const gatherInitials = (clause, style) => gather(clause, (tokens, place) => readInitial(tokens, place, style));
