import { LIMITS } from '../limits.js';
import { EYE_COLORS, HAIR_COLORS } from '../measurements/catalogue.js';
import { plainSymbols } from '../measurements/quantity.js';
import { foldName } from '../names.js';
import { ROSTER_FILTERS } from './filters.js';
import { OPEN_END_WORDS } from './ranges.js';

// Every pattern here meets the text after `plainSymbols`: lower case, with no Turkish letters.
const VALUE = String.raw`\d+(?:[.,]\d\d?(?!\d))?(?:' ?\d*)?(?: [13]/[24])?(?: ?(?:cm\b|m\b|inch(?:es)?\b|in(?= ?(?:[,;]|$))|"))?`;
// In "over 175 and under 25 years", "and under" belongs to what follows.
const OPEN_AFTER = String.raw`(?!(?:and|or) (?:over|above|under|below|up to) \d)(?:${OPEN_END_WORDS.after})`;
const RANGE = String.raw`(?:(?:${OPEN_END_WORDS.before}) ?)?\b${VALUE}(?: ?(?:[-/]|to|ile) ?${VALUE}| ?${OPEN_AFTER})?`;
const ONE_SIZE = String.raw`\b(?:\d\d|[2-4]?x{0,3}[sl]|m)\b`;
const SIZES = `${ONE_SIZE}(?: ?(?:[-/]|or|veya) ?${ONE_SIZE})*`;

const LABELLED = {
  shoeSize: ['shoes?(?: size)?|ayakkabi(?: no| numarasi)?|ayak|numara', RANGE],
  suitSize: ['suit(?: size)?|takim|ceket', SIZES],
  braSize: ['bra(?: size)?|sutyen', String.raw`\b\d{2,3}[a-h]{1,2}\b`],
  size: ['(?:dress |clothing )?sizes?|dress|beden', SIZES],
  age: ['age[ds]?|years?(?: old)?|y/?o|yas(?:inda|larinda)?', RANGE],
  chestCm: ['bust|chest|gogus', RANGE],
  waistCm: ['waist|bel', RANGE],
  hipsCm: ['hips?|basen|kalca', RANGE],
  inseamCm: ['inseam', RANGE],
  outseamCm: ['outseam', RANGE],
  heightCm: ['height|tall|boy(?:u|unda)?', RANGE],
};

const GENDER_WORDS = { female: 'wom[ae]n|females?|girls?|kadin(?:lar)?|kiz', male: 'm[ae]n|males?|boys|erkek(?:ler)?' };
const COLOR_WORDS = {
  black: 'siyah',
  brown: 'kahverengi|kahve|kumral',
  auburn: 'kestane',
  red: 'kizil',
  blonde: 'blond|sari',
  grey: 'gray|gri',
  white: 'beyaz',
  hazel: 'ela',
  green: 'yesil',
  blue: 'mavi',
};
const COLORED = { hairColor: ['hair(?:ed)?|sac(?:li)?', HAIR_COLORS], eyeColor: ['eye[sd]?|goz(?:lu)?', EYE_COLORS] };
const FILLER = /^([-•*|]|a|an|and|or|in|from|with|based|models?|ve|veya|arasi|manken|[dt][ae]n?)$/;

const word = (pattern) => String.raw`\b(?:${pattern})\b`;
const keysNamedIn = (text, words) => Object.keys(words).filter((key) => new RegExp(word(words[key])).test(text));

/** A label and its value in either order: "beden 36" and "36 beden". In English, "size" and "shoe" only come first. */
const phraseOf = (label, value) =>
  new RegExp(`${word(label)}:? ?(${value})|(${value})[ -]?(?!size|shoe)(?:${label})\\b`);

function colorPhrase([name, [label, options]]) {
  const words = Object.fromEntries(Object.keys(options).map((key) => [key, `${key}|${COLOR_WORDS[key] ?? key}`]));
  const color = word(Object.values(words).join('|'));
  const pattern = phraseOf(label, `${color}(?: ?(?:/|or|veya) ?${color})*`);
  return { name, pattern, translate: (text) => keysNamedIn(text, words).join() };
}

const GIRTH_LABELS = ['chestCm', 'waistCm', 'hipsCm'].map((name) => LABELLED[name][0]).join('|');
const ADULT_HEIGHT = String.raw`(?:1[.,]?[4-9]\d|2[.,]?[01]\d|[4-7]')(?![\d-]* ?(?:kg|kilo|lbs?|pounds|tl)\b)`;
// A child's height needs its unit, and could also be an adult's girth.
const CHILD_HEIGHT = String.raw`1[.,]?[0-3]\d(?: ?- ?[\d.,]+)? ?c?m\b(?! (?:${GIRTH_LABELS}))`;

const PHRASES = [
  // Only a height goes without saying. It is first, so that in "175-180 waist 60" it is not taken for the waist.
  {
    name: 'heightCm',
    pattern: new RegExp(
      String.raw`(?=\D{0,13}\b(?:${ADULT_HEIGHT}|${CHILD_HEIGHT}))(${RANGE})(?: (?:${LABELLED.heightCm[0]})\b)?`,
    ),
  },
  ...Object.entries(LABELLED).map(([name, [label, value]]) => ({ name, pattern: phraseOf(label, value) })),
  ...Object.entries(COLORED).map(colorPhrase),
];

const AGE_THEN_OPEN_END = new RegExp(String.raw`(\d) ?(${LABELLED.age[0]}) (${OPEN_AFTER})`);

/** "between 20 and 25" becomes "20-25" and "18 yaş üstü" "18 üstü yaş". A loose dash beside a range parts two demands. */
function tidyRanges(text) {
  return text
    .replace(/between (\S+(?: c?m)?) and /g, '$1-')
    .replace(AGE_THEN_OPEN_END, '$1 $3 $2')
    .replace(/ [-/] (?=[\d.,]+-\d)|(\d-[\d.,]+) [-/] /g, '$1; ');
}

/** The leftmost goes first, so that in "beden 36 ayakkabı 39" the 36 is not taken for a shoe. */
function firstPhraseIn(text, filters) {
  const found = PHRASES.filter(({ name }) => !filters[name]).flatMap(({ name, pattern, translate = String }) => {
    const match = pattern.exec(text);
    return match ? [{ name, match, typed: translate(match[1] ?? match[2]) }] : [];
  });
  return found.sort((a, b) => a.match.index - b.match.index)[0];
}

/**
 * Turns a client's words, in English or Turkish, into `{ filters, unread }`. `cities` are those that members live in.
 * `unread` lists what was left over, so that the booker sees what the filters do not cover.
 */
export function readBrief(text, { cities, units }) {
  const filters = {};
  const refused = [];
  let rest = tidyRanges(plainSymbols(text.slice(0, LIMITS.messageLength)));

  for (let phrase = firstPhraseIn(rest, filters); phrase; phrase = firstPhraseIn(rest, filters)) {
    const { name, match, typed } = phrase;
    const { read } = ROSTER_FILTERS[name];
    const value = read(typed, units).value ?? read(typed, 'metric').value;
    if (value) filters[name] = value;
    else refused.push(match[0]);
    rest = `${rest.slice(0, match.index)};${rest.slice(match.index + match[0].length)}`;
  }

  const genders = keysNamedIn(rest, GENDER_WORDS);
  if (genders.length > 0) filters.gender = genders;
  rest = ` ${rest.replace(new RegExp(word(Object.values(GENDER_WORDS).join('|')), 'g'), '')} `.replace(
    /[ ,;:.!'’/()·]+/g,
    ' ',
  );

  for (const city of cities.filter(Boolean)) {
    const spelling = ` ${foldName(city)} `;
    if (!rest.includes(spelling)) continue;
    filters.city = [...(filters.city ?? []), city];
    rest = rest.replace(spelling, ' ');
  }
  return { filters, unread: [...refused, ...rest.split(' ').filter((left) => left && !FILLER.test(left))] };
}
