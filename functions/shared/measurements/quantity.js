import { lowerAscii } from '../text.js';

const FRACTIONS = { '¼': '1/4', '½': '1/2', '¾': '3/4', '⅛': '1/8', '⅜': '3/8', '⅝': '5/8', '⅞': '7/8' };

// Arabic, Persian and full-width: a number pad types the digits of the phone's language.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

const UNIT_SPELLINGS = {
  cm: /^(cms?|santim(etre)?|centimet(er|re)s?)$/,
  mm: /^mm$/,
  m: /^(m|mt|met(er|re)s?)$/,
  ft: /^('|ft|foot|feet|fit)$/,
  in: /^("|ins?|inch(es)?|in[cç])$/,
  kg: /^(kgs?|kilos?|kilograms?)$/,
  lb: /^(lbs?|pounds?|libre)$/,
  st: /^(st|stones?)$/,
  eu: /^(eur?|tr|no|numara)$/,
};

const TERM = /^ ?(\d+(?:[.,]\d*)?)(?:[ -]([1-7])\/([248]))? ?(['"]|[a-zç]+)?\.?(?:(?:-|, | and | ve )(?=\d))?/;

function standardise(text) {
  return lowerAscii(text)
    .replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/⁄/g, '/')
    .replace(/ ?([¼½¾⅛⅜⅝⅞])/g, (_, glyph) => ` ${FRACTIONS[glyph]}`)
    .replace(/('|ft) ?(\d\/\d)/, '$10 $2')
    .replace(/^(eur?|tr|no)[ .:]*(.+)$/, '$2 $1');
}

/** Splits `5' 9½"` into `[{ amount: 5, unit: 'ft' }, { amount: 9.5, unit: 'in' }]`; null if it is not a quantity. */
export function splitQuantity(text) {
  const terms = [];
  let rest = standardise(text);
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
