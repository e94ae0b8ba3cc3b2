import { fieldNamedBy, isSomeone, phraseAround } from './clauses.js';
import { BRIEF_SCALES, isMeasure } from './scales.js';
import { skip } from './tokens.js';

/*
 * A measure becomes a demand only once what surrounds it is accounted for. A number, comparison or negation that no
 * reading has claimed may change its meaning in a way that the vocabulary does not know. Each check takes
 * `(clause, measure, measures, clauseBelow)` and says whether it has found such a leftover.
 */

/** How far apart the two ends of one range are at most. */
const WIDEST_RANGE = { shoeSize: 2, size: 6, suitSize: 6, other: 30 };
/** The Turkish "our" and "her": "solistimiz", "annesi". */
const POSSESSIVE = /(m[iu]z|s[iu])$/;

export const isSingle = ({ amount }) => (amount.labels ?? amount.numbers).length === 1;
const covers = ({ first, last }, place) => place >= first && place <= last;

export const couldBeOtherEnd = ({ name, amount: { numbers, unit } }, amount) =>
  (amount.unit ?? unit) === unit &&
  BRIEF_SCALES[name].takes(amount) &&
  Math.abs(amount.numbers[0] - numbers[0]) <= (WIDEST_RANGE[name] ?? WIDEST_RANGE.other);

/** "Uzun" and "genç" compare only after a value, and there too they mostly describe. */
function comparesAt(clause, place, followsValue) {
  const { before, after, than, hairStyle, looks, text } = clause[place];
  const canCompare = followsValue && (clause[place - 1]?.text === 'daha' || (!hairStyle && !looks));
  const bound = before ?? after ?? (canCompare && than);
  return Boolean(bound) && bound !== 'about' && text !== 'from' && text !== '+';
}

/** "Waist 84 … 88" and "aged 5 and 8": a number that nothing names could be this one's other end. */
function hasLooseNumber(clause, measure, measures) {
  const isRival = ({ name, amount, stance }) => !name && stance !== 'refused' && couldBeOtherEnd(measure, amount);
  const isHeadCount = ({ amount, last }) => amount.numbers[0] <= 20 && isSomeone(clause[last + 1] ?? {});
  const place = measures.indexOf(measure);
  return [measures[place - 1], measures[place + 1]].some((other) => other && isRival(other) && !isHeadCount(other));
}

/** "FR 36, same as your Turkish 36": the writer has converted the size, perhaps by another chart. */
const hasLooseConversion = (clause, { amount }, measures) =>
  amount.country !== 'EU' && measures.some((other) => !other.name && other.amount.country === 'EU');

/** In "Çiçek Sokak 42 numara", the label before the number has as good a claim as the one after it. */
const hasLooseLabel = (clause, { name, first }) =>
  name === 'shoeSize' &&
  clause[first].amount &&
  clause[first - 1]?.labelBefore === 'other' &&
  clause[first - 2]?.isUnknown;

/** "175'in biraz üzeri" and "height 175, taller is fine". A range claims no comparison, since it has both its ends. */
function hasLooseComparison(clause, { first, last }, measures) {
  const isOtherTopic = (token) => token.amount || token.label || token.part || token.feature;
  const start = skip(clause, first - 1, -1, (token) => !isOtherTopic(token) && !token.isComma);
  const end = skip(clause, last + 1, 1, (token) => !isOtherTopic(token));
  return clause.some((token, place) => {
    if (place <= start || place >= end || !comparesAt(clause, place, place > last)) return false;
    return !measures.some((other) => (isSingle(other) || !isMeasure(other.name)) && covers(other, place));
  });
}

/** Whether the words after a number carry it on in a way that is not known: "185 and such", "30 to maybe 45". */
function runsOn([link, next, beyond]) {
  if (link?.link === 'range') return Boolean(beyond?.amount);
  const endsUnknown = (token, after) => token?.isUnknown && (!after || after.isComma || after.filler);
  if (/^(and|or)$/.test(link?.link)) return endsUnknown(next, beyond);
  return link?.ablative || (endsUnknown(link, next) && !next?.filler && !link.hasCapital);
}

/** "175-", or an ending as in "30'u", "175'ten" and "25 yaşını", waits for more. */
function isUnfinished(clause, { last }) {
  const isDangling = clause[last + 1]?.link === 'dash' && clause[last + 1].isJoined && !clause[last + 2];
  const isInflected = clause[last].amount ? /^[ny]?[iu]n?$/.test(clause[last].ending) : clause[last].awaitsBound;
  return isDangling || isInflected || clause[last].isAblative || runsOn(clause.slice(last + 1));
}

/** "Don't send, as you did, anyone under 175": a negation whose own phrase holds nothing for it to refuse. */
function hasLooseNegation(clause, { first, last, stance }) {
  const canBeRefused = (token) => token.feature || token.choices || token.amount || token.part || token.label;
  const isLoose = (token, place) =>
    (place < first ? token.not : place > last && token.notAfter) &&
    !(token.text === 'no' && clause[place + 1]?.isUnknown) &&
    !phraseAround(clause, place).some((other) => canBeRefused(other) && !clause.slice(first, last + 1).includes(other));
  return stance !== 'refused' && clause.some(isLoose);
}

/** "Under 175 is a waste of time". Clients name the short, the old and the large mostly to turn them down. */
function hasLooseVerdict(clause, { name, bound, first, last, stance }) {
  const isUsuallyAskedFor = name !== 'age' && bound === (name === 'heightCm' ? 'over' : 'under');
  if (stance === 'refused' || isUsuallyAskedFor) return false;
  if (name !== 'age') return phraseAround(clause, first).some(({ isUnknown }) => isUnknown);
  return clause[skip(clause, last + 1, 1, ({ filler, person }) => filler || person)]?.isUnknown;
}

/** "185 is the floor" and "kızıl saç markaya ters" open with the value, then say of it something that is not known. */
export function hasLooseRemark(clause, { first, last }) {
  const phrase = phraseAround(clause, last);
  const remark = phrase.slice(phrase.indexOf(clause[last]) + 1);
  const goesOnDescribing = (token) =>
    isSomeone(token) || token.amount || token.choices || token.feature || token.looks || token.skill || token.language;
  if (phraseAround(clause, first)[0] !== clause[first] || remark.some(goesOnDescribing)) return false;
  if (remark[0]?.predicate) return remark.some(({ isWord, filler, wishAfter }) => isWord && !filler && !wishAfter);
  return !remark[0]?.filler && remark.filter(({ isUnknown }) => isUnknown).length > 1;
}

/** "175. Or taller." and "38 beden. 40 da idare eder.": the next clause names nothing, so it adds to this one. */
function hasAfterthought(clause, measure, measures, clauseBelow) {
  if (measure !== measures.at(-1) || clauseBelow.some((token) => fieldNamedBy(token) || token.part)) return false;
  const amounts = clauseBelow.filter(({ amount }) => amount);
  if (amounts.length > 0) return amounts.some((other) => isSingle(other) && couldBeOtherEnd(measure, other.amount));
  return clauseBelow.slice(0, 3).some((token, place) => comparesAt(clauseBelow, place, true));
}

/** "Our chef is 55 years old" and "elbise boyu 150 cm" state a fact of someone or something else. */
function hasOtherSubject(clause, { first, last }) {
  const place = skip(clause, first - 1, -1, ({ filler }) => filler);
  const subject = clause[place];
  if (!subject || subject.bystander) return Boolean(subject);
  const isGarment = /ize$|garment/.test(subject.label) && clause[first].text === 'boyu' && !clause[place - 1]?.amount;
  const isStated = clause[place + 1].predicate || POSSESSIVE.test(subject.text);
  return isGarment || (subject.isUnknown && isStated && !isSomeone(clause[last + 1] ?? {}));
}

export const isExact = ({ bound, amount }) => !bound && amount.numbers.length === 1;
const isCompared = (measure) => isSingle(measure) && (measure.bound === 'over' || measure.bound === 'under');
const isOneAgeOrHeight = (measure) => isExact(measure) && ['age', 'heightCm'].includes(measure.name);
const isConverted = ({ amount }) => amount.country;

/** Each kind of measure, with the leftovers that put it in doubt. */
const CHECKS = [
  [
    isExact,
    [
      hasLooseNumber,
      hasLooseComparison,
      hasLooseNegation,
      hasLooseLabel,
      hasLooseRemark,
      hasAfterthought,
      isUnfinished,
    ],
  ],
  [isOneAgeOrHeight, [hasOtherSubject]],
  [isCompared, [hasLooseNegation, hasLooseVerdict]],
  [isConverted, [hasLooseConversion]],
];

/** Whether nothing is left over in the clause that could change what `measure`, one of its `measures`, asks for. */
export const isAccountedFor = (clause, measure, measures, clauseBelow) =>
  !CHECKS.some(
    ([applies, checks]) => applies(measure) && checks.some((check) => check(clause, measure, measures, clauseBelow)),
  );
