import { readDay, shiftDay } from '../days.js';
import { t } from '../language.js';
import { foldName } from '../names.js';
import { wordsOf } from './columns.js';
import { MONTHS } from './vocabulary.js';

/** Excel counts days from here, and shows the count when a cell loses its date format. */
const EXCEL_DAY_ZERO = '1899-12-30';
const DAY_COUNT = /^\d{5}$/;
const TIME_OF_DAY = /[t, ]+\d\d?:\d\d.*$/;
const RUN_TOGETHER = /^(\d\d)(\d\d)((?:19|20)\d\d)$/;

const monthOf = (word) =>
  word.length < 3 ? 0 : 1 + MONTHS.findIndex((names) => wordsOf(names).some((name) => name.startsWith(word)));

/** The `numbers` of a typed date as text, and its `month` if that is a word. */
function splitDate(text) {
  const words = wordsOf(foldName(text).replace(TIME_OF_DAY, '').replace(RUN_TOGETHER, '$1 $2 $3'));
  const numbers = words.filter((word) => /\d/.test(word));
  return {
    numbers,
    month: words
      .filter((word) => !numbers.includes(word))
      .map(monthOf)
      .find(Boolean),
  };
}

/** "10.Ara", "2027-12-10" and 46731 are what Excel makes of the size 10/12. */
export function looksLikeDate(text) {
  if (DAY_COUNT.test(text)) return true;
  if (/^((19|20)\d\d([-./])\d\d?\3\d\d?|\d\d?([-./])\d\d?\4(19|20)\d\d)(?!\d)/.test(text)) return true;
  return /^(\d\d?[-. ]\p{L}{3}|\p{L}{3}[-. ]\d\d)$/u.test(text) && Boolean(splitDate(text).month);
}

/** Whether a column's dates put the month first. `isDoubtful` if some could be read both ways and the rest do not tell. */
export function findDateOrder(texts) {
  const pairs = texts
    .map(splitDate)
    .filter(({ numbers }) => numbers.length === 3 && numbers[0].length <= 2)
    .map(({ numbers }) => numbers.map(Number));
  const dayFirst = pairs.filter(([first, second]) => first > 12 && second <= 12).length;
  const monthFirst = pairs.filter(([first, second]) => second > 12 && first <= 12).length;
  const isOpen = pairs.some(([first, second]) => first <= 12 && second <= 12 && first !== second);
  return { isMonthFirst: monthFirst > dayFirst, isDoubtful: isOpen && dayFirst > 0 === monthFirst > 0 };
}

export const keyOfOrder = ({ isMonthFirst }) => (isMonthFirst ? 'monthFirst' : 'dayFirst');

/** A two-digit year is the last such year, since nobody is born in the future. */
function wholeYear(year) {
  if (year.length !== 2) return year;
  return (Number(`20${year}`) > new Date().getUTCFullYear() ? '19' : '20') + year;
}

/** `[year, month, day]`, or nothing when a part is missing. */
function orderParts({ numbers, month }, { isMonthFirst }) {
  const [first, second, third] = numbers;
  if (month) return numbers.length === 2 && (first.length === 4 ? [first, month, second] : [second, month, first]);
  if (numbers.length === 1) return /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(first)?.slice(1);
  if (numbers.length !== 3) return null;
  if (first.length === 4) return numbers;
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

/** A date however it was typed, as `{ value: 'YYYY-MM-DD' }` or `{ error }`. */
export function readTypedDay(text, order) {
  if (DAY_COUNT.test(text)) return { value: shiftDay(EXCEL_DAY_ZERO, Number(text)) };
  const parts = orderParts(splitDate(text), order);
  if (!parts) return { error: t('importing.problem.partialDate') };
  const [year, ...rest] = parts;
  const { value } = readDay([wholeYear(year), ...rest.map((part) => String(part).padStart(2, '0'))].join('-'));
  return value ? { value } : { error: t(`importing.problem.noSuchDay.${keyOfOrder(order)}`) };
}

export const describeDateOrder = (order) => t(`importing.dateOrder.assumed.${keyOfOrder(order)}`);
