import { foldName } from '../names.js';
import { normalize } from '../text.js';

// Arabic and Persian: a number pad types the digits of the phone's language.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const UNIT_SPELLINGS = {
  cm: /^(cms?|santim(etre)?|centimet(er|re)s?)$/,
  mm: /^mm$/,
  m: /^(m|mt|met(er|re)s?)$/,
  ft: /^('|ft|foot|feet|fit)$/,
  in: /^("|ins?|inch(es)?|inc)$/,
  kg: /^(kgs?|kilos?|kilograms?)$/,
  lb: /^(lbs?|pounds?|libre)$/,
  st: /^(st|stones?)$/,
  eu: /^(eur?|tr|no|nr|num|numara|size)$/,
};

const TERM = /^ ?(\d+(?:[.,]\d*)?)(?:[ -](\d\d?)\/(16|[2348]))? ?(['"]|[a-z]+)?\.?(?:(?: ?- ?|, | and | ve )(?=\d))?/;

/** Other ways to write a quantity, each with the form that TERM reads. */
const RESPELLINGS = [
  [/^(eur?|tr|no|numara|size)[ .:]*(.+)$/, '$2 $1'],
  [/ ?bucuk/, ' 1/2'],
  // 58, 5
  [/^(\d\d+) ?[.,] ?(\d)(?![\d/])/, '$1.$2'],
  // 1m08, 1 78 m, 1'78
  [/^([12])(?: ?m ?| |'(?=[2-9]))(\d\d)(?: ?c?m)?$/, '$1.$2 m'],
  // 5"10, 5'10', 5'10 ft
  [/^([3-7])['"] ?(\d[\d.,/ ]*)(?:['"]|ft)?$/, `$1'$2"`],
  // 6'½"
  [/('|ft) ?(?=\d\/\d)/, "'0 "],
];

/** Folded text with one spelling for each digit, fraction, dash and quote that keyboards and mail apps produce. */
export function plainSymbols(text) {
  // NFKC alone would make 381/2 of 38½, and a space of ´.
  const prepared = text.replace(/[¼-¾⅐-⅞]|[¹²³⁴-⁹]+[⁄/]/g, ' $&').replace(/´/g, "'");
  return foldName(normalize(prepared, 'NFKC'))
    .replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/[‘’′ʼʹ`]/g, "'")
    .replace(/[“”ʺ]|''/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/⁄/g, '/');
}

/** Splits `5' 9½"` into `[{ amount: 5, unit: 'ft' }, { amount: 9.5, unit: 'in' }]`; null if it is not a quantity. */
export function splitQuantity(text) {
  const terms = [];
  let rest = RESPELLINGS.reduce((typed, [other, usual]) => typed.replace(other, usual), plainSymbols(text));
  while (rest && terms.length < 2) {
    const match = TERM.exec(rest);
    if (!match) return null;
    const [whole, number, over, under, word] = match;
    const unit = word && Object.keys(UNIT_SPELLINGS).find((name) => UNIT_SPELLINGS[name].test(word));
    if ((word && !unit) || Number(over) >= Number(under)) return null;
    terms.push({ amount: Number(number.replace(',', '.')) + (over ? over / under : 0), unit });
    rest = rest.slice(whole.length);
  }
  return rest ? null : terms;
}
