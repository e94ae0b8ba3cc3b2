import { t } from '../language.js';
import { MEASUREMENTS } from '../measurements/catalogue.js';
import { plainSymbols, splitQuantity } from '../measurements/quantity.js';
import { readMeasurement } from '../measurements/read.js';
import { hasUnits, showMeasurement } from '../measurements/show.js';
import { roundToParts } from '../measurements/units.js';

const FROM = />=?|≥|min(?:imum|[.])?|from|over|above|(?:tall|old)er than|at least|en az/.source;
const UP_TO = /<=?|≤|ma(?:x|ks)(?:imum|[.])?|up to|under|below|(?:short|young)er than|at most|en fazla|en cok/.source;
const AND_UP = /[+]|(?:and|or) (?:more|up|over|above|taller|older)|(?:ve )?(?:uzeri|ustu)/.source;
const AND_DOWN = /(?:and|or) (?:less|under|below|shorter|younger)|(?:ve )?alti/.source;

const AT_LEAST = new RegExp(`^(?:${FROM}) ?(.+)$|^(.+?) ?(?:${AND_UP})( \\D+)?$`);
const AT_MOST = new RegExp(`^(?:${UP_TO}) ?(.+)$|^(.+?) ?(?:${AND_DOWN})$`);
const YOUNGER_THAN = /^(?:<|under|below|younger than) ?([1-9]\d?)\b|^([1-9]\d?)(?: yas)? alti$/;
// A dash before a fraction (23-1/2) or a slash within one does not part two ends.
const BETWEEN = / ?(?:-(?!\d\/)|\.\.+|…| to | ile ) ?/;
const TRAILING_UNIT = /\D+$/;
const IMPERIAL = /['"]|ft|feet|foot|fit|in/;
const METRIC = /m|^[12][.,]\d\d?$/;

/** The two ends as text, '' for an open one. A unit written once, as in "24-26 in", holds for both. */
function splitRange(text) {
  const [least, most] = [AT_LEAST, AT_MOST].map((pattern) => pattern.exec(text)?.slice(1).join(''));
  if (least || most) return [least ?? '', most ?? ''];
  const ends = text.replace(/^(\d\d+) ?[/ ] ?(?=\d\d)/, '$1-').split(BETWEEN);
  if (ends.length !== 2 || ends.every((end) => !end)) return [text, text];
  const [from, to] = ends;
  return [from && !TRAILING_UNIT.test(from) ? from + (TRAILING_UNIT.exec(to) ?? '') : from, to];
}

function readRange(text, readEnd) {
  const typed = plainSymbols(text).replace(/ arasi$/, '');
  const ends = (readEnd(typed).error ? splitRange(typed) : [typed, typed]).map((end) =>
    end ? readEnd(end) : { value: null },
  );
  const refused = ends.find(({ error }) => error);
  if (refused) return { error: refused.error };
  const [min, max] = ends.map(({ value }) => value);
  return { value: max !== null && min > max ? { min: max, max: min } : { min, max } };
}

/** Several stored values show as 24", and a range that ends at 24" must hold them all. */
function lastShownAlike(field, value, step) {
  if (value === null) return null;
  const next = roundToParts(value + step, 10);
  const isAlike = showMeasurement(field, next, 'imperial') === showMeasurement(field, value, 'imperial');
  return isAlike ? lastShownAlike(field, next, step) : value;
}

/** Reads "175-180", "1,75+", `up to 5'11"` or one value as `{ min, max, units }`. Both ends count; an open one is null. */
export function readMeasurementRange(field, text, preferredUnits) {
  const { value: range, error } = readRange(text, (end) => readMeasurement(field, end, preferredUnits));
  const isQuantity = (end) => !end || splitQuantity(end);
  if (error) return { error: splitRange(plainSymbols(text)).every(isQuantity) ? error : t('roster.refusal.range') };
  const names = (pattern) => splitRange(plainSymbols(text)).some((end) => pattern.test(end));
  const isImperial = hasUnits(field) && (names(IMPERIAL) || (preferredUnits === 'imperial' && !names(METRIC)));
  if (!isImperial) return { value: { ...range, units: 'metric' } };
  const step = MEASUREMENTS[field].kind === 'height' ? 1 : 0.1;
  const [min, max] = [lastShownAlike(field, range.min, -step), lastShownAlike(field, range.max, step)];
  return { value: { min, max, units: 'imperial' } };
}

export function readAgeRange(text) {
  // Unlike a length, an age that must be "under 18" ends at 17.
  const inclusive = plainSymbols(text).replace(YOUNGER_THAN, (_, english, turkish) => `≤${(english ?? turkish) - 1}`);
  return readRange(inclusive, (end) => {
    const [, years] = /^(\d\d?) ?(?:years?(?: old)?|y\/?o|yas\w*)?$/.exec(end) ?? [];
    return years ? { value: Number(years) } : { error: t('roster.refusal.age') };
  });
}

/** "44+" or "max 38" as `{ min, max }`; null for anything else. */
export function readOpenRange(text) {
  const ends = splitRange(plainSymbols(text));
  if (!/^\d\d$/.test(ends.join('')) || !ends.includes('')) return null;
  const [min, max] = ends.map((end) => Number(end) || null);
  return (min ?? max) && { min, max };
}

function showBothEnds({ min, max }, showEnd) {
  const [from, to] = [showEnd(min), showEnd(max)];
  return from === to ? to : `${from.replace(' cm', '')}–${to}`;
}

/** As text that reads back as the same range, and is the same in every language. */
export function writeRange({ min, max }, showEnd = String) {
  if (max === null) return `${showEnd(min)}+`;
  return min === null ? `≤ ${showEnd(max)}` : showBothEnds({ min, max }, showEnd);
}

export function showRange({ min, max }, showEnd = String) {
  if (max === null) return t('roster.range.from', { value: showEnd(min) });
  return min === null ? t('roster.range.upTo', { value: showEnd(max) }) : showBothEnds({ min, max }, showEnd);
}

/** How far a value is outside a range: 0 inside it. */
export const distanceFrom = ({ min, max }, value) => Math.max(0, (min ?? value) - value, value - (max ?? value));
