// A chart is a list of rows, each giving one size as `{ EU, UK, US, FR, IT }`. Brands disagree, so all are approximate.
import { sizeChartOf } from './wearer.js';

export const OTHER_COUNTRIES = ['UK', 'US', 'FR', 'IT'];

const steps = (from, to, step) => Array.from({ length: (to - from) / step + 1 }, (_, place) => from + place * step);

const SMALLEST_EU_SHOE = 34;
const UK_SHOES = [2, 3, 4, 4.5, 5.5, 6, 7, 7.5, 8.5, 9.5, 10, 11, 11.5, 12.5, 13];
const US_SHOE_OFFSETS = { women: 2, men: 1 };

function shoeRows(chart) {
  return steps(SMALLEST_EU_SHOE, SMALLEST_EU_SHOE + UK_SHOES.length - 1, 0.5).map((EU) => {
    const [below, above] = [Math.floor(EU), Math.ceil(EU)].map((whole) => UK_SHOES[whole - SMALLEST_EU_SHOE]);
    const british = above - below === 0.5 ? [below, above] : [(below + above) / 2];
    const US = chart && british.map((size) => size + US_SHOE_OFFSETS[chart]).join('/');
    return { EU, UK: british.join('/'), US, FR: EU, IT: EU };
  });
}

function clothingRows(chart) {
  if (chart === 'women')
    return steps(30, 60, 2).map((EU) => ({ EU, UK: EU - 28, US: EU < 32 ? '00' : EU - 32, FR: EU + 2, IT: EU + 6 }));
  return chart ? steps(44, 66, 2).map((EU) => ({ EU, UK: EU - 10, US: EU - 10, FR: EU, IT: EU })) : [];
}

const CUPS = {
  EU: ['AA', 'A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I'],
  UK: ['AA', 'A', 'B', 'C', 'D', 'DD', 'E', 'F', 'FF', 'G'],
  US: ['AA', 'A', 'B', 'C', 'D', 'DD', 'DDD', 'G', 'H', 'I'],
};

function braRows() {
  return steps(60, 120, 5).flatMap((band, place) =>
    CUPS.EU.map((cup, depth) => ({
      EU: `${band}${cup}`,
      UK: `${28 + 2 * place}${CUPS.UK[depth]}`,
      US: `${28 + 2 * place}${CUPS.US[depth]}`,
      FR: `${band + 15}${cup}`,
      IT: place > 0 ? `${place - 1}${cup}` : null,
    })),
  );
}

const ROWS = { size: clothingRows, suitSize: clothingRows, shoeSize: shoeRows, braSize: braRows };

export const CHARTED_FIELDS = Object.keys(ROWS);

/** "36/38" names two sizes, and so do "75B/C" and "75/80B". */
const splitSizes = (label) =>
  String(label)
    .replace(/^(\d+)([A-I]+)\/(?=[A-I]+$)/, '$1$2/$1')
    .replace(/^(\d+)(?=\/\d+([A-I]+)$)/, '$1$2')
    .split('/');

function convert(field, label, chart, from, to) {
  const rows = chart === 'children' ? [] : ROWS[field](chart);
  const sizes = splitSizes(label).map((size) => rows.find((row) => String(row[from]) === size)?.[to]);
  return sizes.every((size) => size != null) ? sizes.join('/') : null;
}

/** A `country`'s size as it is stored here, or null if the chart has no such size. A jacket's length letter is dropped. */
export function euSizeOf(field, size, country, chart) {
  const label = convert(field, String(size).replace(/(\d)[RSL]\b/g, '$1'), chart, country, 'EU');
  return field === 'shoeSize' ? Number(label) || null : label;
}

/** A member's EU size where it has another name, as `[{ country, size }]`. Empty where no chart has it. */
export function sizeEquivalents(field, member, today) {
  if (!member[field] || !ROWS[field]) return [];
  const chart = sizeChartOf(member, today);
  return OTHER_COUNTRIES.map((country) => ({
    country,
    size: convert(field, member[field], chart, 'EU', country),
  })).filter(({ size }) => size && size !== splitSizes(member[field]).join('/'));
}
