import { plainSymbols } from './quantity.js';

// In this order. A filter finds a size only if member and booker end up with the same spelling.
const RESPELLINGS = [
  [/^(?:(?:eur?|tr|size|beden)[ :]*)+| ?(?:eur?|beden|numara)$/g, ''],
  [/e(?:x|ks)tra/g, 'x'],
  [/small|medium|large|regular|short|long/g, (word) => word[0]],
  [/x[ -](?=[xsl])/g, 'x'],
  [/(\d) ?(?:yas|years?)$/, '$1y'],
  [/^(aa|[a-i]) ?(\d\d\d?)$/, '$2$1'],
  [/ ?\((\w+)\)$/, '/$1'],
  [/ ?[-/] ?| (?:or|veya) /g, '/'],
  [/(\d\d)(?:, ?| )(?=\d\d)/g, '$1/'],
  [/(\d)(?: (?=[a-z])|\/(?=[a-h]))/g, '$1'],
];

/** "beden 36 - 38" gives "36/38", "x-large" "XL", "75-b" "75B" and "8-9 yaş" "8/9Y". Null if it is no size. */
export function tidySizeLabel(text) {
  const label = RESPELLINGS.reduce((typed, [other, usual]) => typed.replace(other, usual), plainSymbols(text));
  return /^[a-z\d]+([/ ][a-z\d]+)*$/.test(label) ? label.toUpperCase() : null;
}

const COUNTRY_SPELLINGS = {
  UK: 'u\\.?k\\.?|ingiliz|british',
  US: 'usa|u\\.?s\\.?|abd|ameri[ck]an',
  FR: 'fransiz|french|fr',
  IT: 'ital[iy]an|it',
};
const FOREIGN_SIZES = Object.entries(COUNTRY_SPELLINGS).map(([country, name]) => [
  country,
  new RegExp(`^(?:${name})(?![a-z])[ .:-]*(.+)$|^(.*[^a-z])(?:${name})\\)?$`),
]);

/** "US 9" and "9 (us)" give `{ country: 'US', size: '9' }`. Null if no other country is named. */
export function splitForeignSize(text) {
  const plain = plainSymbols(text).replace(/ (bedeni?|numara(si)?|size)$/, '');
  for (const [country, pattern] of FOREIGN_SIZES) {
    const match = pattern.exec(plain);
    if (match) return { country, size: (match[1] ?? match[2]).replace(/[ (]+$/, '') };
  }
  return null;
}

export const isAgeSize = (label) => /^\d\d?(\/\d\d?)?Y$/.test(label);
export const isLetterSize = (size) => /^(M|(X{0,4}|[2-6]X)[SL])$/.test(size);

/** The number that a jeans label gives after `letter` (W or L), from "26", "W26" or "W26 L32". Null if unclear. */
export function pickJeansNumber(text, letter) {
  const plain = plainSymbols(text).replace(/ ?(beden|boy|inc|inch(es)?|in|")$/, '');
  const pair = /^w ?(\d\d)[ /x-]*l ?(\d\d)$/.exec(plain) ?? /^(\d\d) ?w[ /x-]*(\d\d) ?l$/.exec(plain);
  if (pair) return Number(pair[letter === 'w' ? 1 : 2]);
  const single = new RegExp(`^${letter}? ?(\\d{1,3}) ?${letter}?$`).exec(plain);
  return single && Number(single[1]);
}
