import { isValue } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { BRIEF_SCALES, GIRTH_FILTERS, isMeasure, isSingle } from '../values/scales.js';
import { dropDoubtful } from './doubts.js';
import { hasLeftover } from './leftovers.js';
import { footingOf } from './narration.js';
import { isOftenRefused, stanceOn } from './stance.js';

const OPPOSITES = { over: 'most', under: 'least' };
const COUNTED = ['wanted', 'allowed', 'wished', 'refused'];

const isFilter = ({ field, choices }) =>
  choices ? field && field !== 'other' : isMeasure(field) || field === 'girths';

/** A value with its `stance` and `footing`, and the first tokens of the `statement` and the `list` that it is in. */
function judge(clause, place, clauseBelow) {
  const value = clause[place];
  const { stance, cue = value } = stanceOn(clause, place);
  const startOf = (belongs) => clause[skip(clause, place, -1, belongs) + 1];
  const judged = {
    ...value,
    stance,
    footing: footingOf(clause, place),
    statement: startOf(({ pause }) => !pause),
    list: startOf(({ choices, link, isComma, filler }) => choices || link || isComma || filler),
    hasHead: clause.some(({ gender, genderRole }) => gender || genderRole),
  };
  if (COUNTED.includes(stance) && (value.isStray || hasLeftover(clause, place, { ...judged, clauseBelow })))
    return stance === 'wished' ? [] : { ...judged, stance: 'unclear' };
  if (stance !== 'refused') return judged;
  // A refusal takes in its "no", or the marked words would say the opposite.
  return { ...judged, start: Math.min(value.start, cue.start), end: Math.max(value.end, cue.end) };
}

function demandsOf(value, style) {
  const { field: name, amount, choices, stance, start, end } = value;
  const isWish = stance === 'wished' || (stance === 'allowed' && (!value.bound || isOftenRefused(value)));
  if (choices) return [{ name, choices, isRefusal: stance === 'refused', isWish, list: value.list, start, end }];
  if (name === 'girths') {
    const girths = GIRTH_FILTERS.flatMap((field, place) =>
      demandsOf({ ...value, field, amount: { numbers: [amount.numbers[place]], unit: amount.unit } }, style),
    );
    return girths.length === GIRTH_FILTERS.length ? girths : [];
  }
  const stated = isSingle(amount) ? value.bound : undefined;
  const bound = stance === 'refused' ? OPPOSITES[stated] : stated;
  if ((stance === 'refused' && !bound) || !BRIEF_SCALES[name].takes(amount)) return [];
  const valueFor = (reading) => BRIEF_SCALES[name].toValue(amount, bound, { ...style, ...reading });
  // "170-175 olabilir" is all that is asked if nothing firmer is said.
  return [{ name, valueFor, isWish, onlyWidens: stance === 'wished' || (isWish && isSingle(amount)), start, end }];
}

/** The labels that have no value and are said not to matter: "boy şartı yok", "forget the hair colour". */
const findWaivers = (clause) =>
  clause.filter(({ label, part }, place) => (label || part) && stanceOn(clause, place).stance === 'waived');

/** The demands for an age, a length, a size or a colour. */
export function readValues(clauses, style) {
  const values = clauses.flatMap((clause, line) =>
    clause.flatMap((token, place) =>
      isValue(token) && isFilter(token) ? judge(clause, place, clauses[line + 1] ?? []) : [],
    ),
  );
  const waivers = clauses.flatMap(findWaivers);
  // "Any hair colour but red" is no contradiction.
  const isTakenBack = ({ field, start, stance, choices }) =>
    !(choices && stance === 'refused') &&
    waivers.some((word) => word.start > start && (word.part ?? word.label) === field);
  return dropDoubtful(values)
    .filter((value) => COUNTED.includes(value.stance) && !isTakenBack(value))
    .flatMap((value) => demandsOf(value, style));
}
