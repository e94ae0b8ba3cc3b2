import { readMeasurement } from '../measurements/read.js';
import { readOpenRange } from './ranges.js';

const LETTERS = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', 'XXXL', 'XXXXL'];
/** The number of XXS on Turkish labels. Each letter after it is two more. */
const SMALLEST_LETTER = { women: 32, men: 42 };
/** Smaller numbers are children's ages, which go up by one, and larger ones their heights. */
const ADULT_SIZES = { min: 30, max: 70 };

const spellOut = (size) => size.replace(/^([2-4])X(?=[SL]$)/, (_, count) => 'X'.repeat(count));

function numberOf(size, chart) {
  const place = LETTERS.indexOf(spellOut(size));
  return place < 0 ? Number(size) : SMALLEST_LETTER[chart] + 2 * place;
}

/** What a stated size covers: `{ min, max }` for 34/38 or S/L, else its labels, as for 75B/C. */
function spansOf(stated, chart) {
  if (typeof stated !== 'string') return [{ min: stated.min ?? ADULT_SIZES.min, max: stated.max ?? ADULT_SIZES.max }];
  const sizes = stated
    .toUpperCase()
    .replace(/^(\d{2,3})([A-H]+)\/(?=[A-H]+$)/, '$1$2/$1')
    .replace(/(\d)Y$/, '$1')
    .split(/[/ ]/);
  const numbers = sizes.map((size) => numberOf(size, chart));
  return numbers.some(Number.isNaN) ? sizes : [{ min: Math.min(...numbers), max: Math.max(...numbers) }];
}

function stepsBetween(one, other) {
  if (one === other) return 0;
  if (typeof one !== 'string' && typeof other !== 'string') {
    return Math.max(0, one.min - other.max, other.min - one.max) / (one.max < ADULT_SIZES.min ? 1 : 2);
  }
  const [bra, otherBra] = [one, other].map((size) => /^(\d+)([A-H])$/.exec(size));
  if (!bra || !otherBra) return Infinity;
  return Math.abs(bra[1] - otherBra[1]) / 5 + Math.abs(bra[2].charCodeAt(0) - otherBra[2].charCodeAt(0));
}

/** How many sizes a stated one is from the nearest of those `wanted`, on the women's or the men's `chart`. */
export function countSizesApart(wanted, stated, chart) {
  const own = spansOf(stated, chart);
  const asked = wanted.flatMap((size) => spansOf(size, chart));
  return Math.min(...asked.flatMap((span) => own.map((other) => stepsBetween(span, other))));
}

/** A size as a member would state it, or `{ min, max }` for "44+" and "max 38". */
export function readWantedSize(field, text) {
  const open = readOpenRange(text);
  return open ? { value: open } : readMeasurement(field, text);
}
