import { sizeChartOf } from './catalogue.js';

const SMALLEST_EU_SHOE = 35;
const UK_SHOES = [3, 4, 4.5, 5.5, 6, 7, 7.5, 8.5, 9.5, 10, 11, 11.5];
const US_SHOE_OFFSETS = { women: 2, men: 1 };

/** The even EU sizes that each chart covers, and what each country adds to them. */
const CLOTHING_CHARTS = {
  women: { from: 32, to: 60, offsets: { UK: -28, US: -32, FR: 2, IT: 6 } },
  men: { from: 44, to: 66, offsets: { UK: -10, US: -10 } },
};

const shift = (sizes, offsets) =>
  Object.entries(offsets).map(([country, offset]) => `${country} ${sizes.map((size) => size + offset).join('/')}`);

function convertShoe(size, chart) {
  const [below, above] = [Math.floor(size), Math.ceil(size)].map((whole) => UK_SHOES[whole - SMALLEST_EU_SHOE]);
  if (!below || !above) return [];
  const sizes = above - below === 0.5 ? [below, above] : [(below + above) / 2];
  return shift(sizes, { UK: 0, ...(chart && { US: US_SHOE_OFFSETS[chart] }) });
}

function convertClothing(label, { from, to, offsets }) {
  const sizes = label.split('/').map(Number);
  return sizes.every((size) => size >= from && size <= to && size % 2 === 0) ? shift(sizes, offsets) : [];
}

/** A member's EU size abroad, such as `['UK 8', 'US 4', 'FR 38', 'IT 42']`. Empty where no chart has it. */
export function sizeEquivalents(field, member) {
  const chart = sizeChartOf(member);
  if (!member[field]) return [];
  if (field === 'shoeSize') return convertShoe(member[field], chart);
  return chart && ['size', 'suitSize'].includes(field) ? convertClothing(member[field], CLOTHING_CHARTS[chart]) : [];
}
