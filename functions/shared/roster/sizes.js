const LETTERS = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', 'XXXL', 'XXXXL'];
const NUMBERS = Array.from({ length: 100 }, (_, number) => String(number));

const spellOut = (size) => size.replace(/^([2-4])X(?=[SL]$)/, (_, count) => 'X'.repeat(count));

/** Every size that a stated one covers: 34/38 is also 36, S/L is also M, and 75B/C is 75B and 75C. */
export function sizesCoveredBy(stated) {
  const sizes = stated
    .toUpperCase()
    .replace(/^(\d{2,3})([A-H]+)\/(?=[A-H]+$)/, '$1$2/$1')
    .replace(/(\d)Y$/, '$1')
    .split(/[/ ]/)
    .map(spellOut);
  const ladder = sizes.length === 2 && [LETTERS, NUMBERS].find((steps) => sizes.every((size) => steps.includes(size)));
  if (!ladder) return sizes;
  const places = sizes.map((size) => ladder.indexOf(size));
  return ladder.slice(Math.min(...places), Math.max(...places) + 1);
}
