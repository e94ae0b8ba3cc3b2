import { plainSymbols } from './quantity.js';

// In this order. A filter finds a size only if member and booker end up with the same spelling.
const RESPELLINGS = [
  [/^(?:(?:eur?|tr|size|beden)[ :]*)+| ?(?:eur?|beden|numara)$/g, ''],
  [/e(?:x|ks)tra/g, 'x'],
  [/small|medium|large/g, (word) => word[0]],
  [/x[ -](?=[xsl])/g, 'x'],
  [/(\d) ?(?:yas|years?)$/, '$1y'],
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
