import { foldName } from '../../../names.js';
import { ENGLISH } from './english.js';
import { CITIES_THAT_NEED_A_CAPITAL, CITY_NAMES, RESORTS } from './places.js';
import { TURKISH } from './turkish.js';

/*
 * A table gives each kind of word its spellings: `person: 'model, models'` sets `token.person`, and
 * `unit: { cm: 'cm, cms' }` sets `token.unit` to 'cm'. A word can be of several kinds, and the longest phrase wins.
 * `beden+` also takes Turkish noun endings, `yüzebil*` any ending, `*masın` any beginning, and `height~` a slip.
 *
 * What a value is
 *   label, labelBefore, labelAfter   what a number beside it measures; weight, garment, other… keep it from the filters
 *   before, after, than              what leaves a range open: "min 175", "175 üstü", "175'ten uzun"
 *   limit, everyday                  those of them that cannot go with a range, and those that mostly compare nothing
 *   color, part, hair                a colour needs its part ("yeşil göz"), unless it can only be hair ("sarışın")
 *   numeral, genderInitial, ofAge    count only where their neighbours agree: "five foot", "F, 35-45", "older than 28"
 *   spans, tolerance, measuredAt     join the parts of a value: "80 ile 88", "74 ± 2", "42 in around the chest"
 *   wears, topic                     make a bare number a size, and a size a shoe's: "wears a 38", "foot model"
 * Who is meant
 *   gender, genderRole, pronoun, genderHint   signs of a gender, the surest first
 *   bystander, thing, greeting       take the gender beside them: "male photographer", "hi guys"
 *   asks, asksAfter                  mark a request: "we need", "lazım"
 *   tells, tellsAfter                mark what is only told: "last time", "already cast"
 *   our, owner, owned, predicate     mark a fact of something else: "our girl", "solistimiz", "ürün boyu", "the bed is"
 *   speaker, answer, applicant       mark the writer's own words: "we", "Blonde? No.", "join your agency"
 *   replacement                      says that the one who is told of is to be replaced: "dropped out"
 * How it is meant (a kind that ends in After follows what it acts on)
 *   not, notAfter                    turn the value beside them round; further off they cast doubt on it
 *   doubt, doubtAfter                speak against it without turning it round: "tired of", "too short"
 *   waives, indifferent              say that it need not be: "not necessarily", "fark etmez"
 *   wish, wishAfter, allows, allowsAfter   make it a preference, or one more choice
 *   correction, adds                 let it replace an earlier value, or keep it from that: "sorry", "also"
 *   dye                              leaves a colour unread: "blonde wig"
 *   feature                          takes a negation for itself: "no tattoos"
 * Days and places
 *   job, deadline, residence, travel tell the day of the job from other dates, and a home from a location
 *   sender, resort                   a city beside the one, or that is the other, is rarely a home
 * Known to change nothing
 *   filler, particle, preposition    may stand between the parts of a demand
 *   person, looks                    describe whoever is wanted
 *   nothing                          harmless words, and phrases that only look like a demand: "red carpet"
 */
const SYMBOLS = {
  label: { other: '€, $, £, ₺, %' },
  labelBefore: { shoeSize: '👟, 👠, 👞', age: '🎂' },
  genderInitial: { female: 'f, w, k', male: 'm, e' },
  unit: { ft: "'", in: '"' },
  fraction: { 0.25: '1/4', 0.5: '1/2', 0.75: '3/4' },
  before: { least: '≥, > =', most: '≤, < =', over: '>', under: '<', about: '~, ≈' },
  after: { least: '+, ↑', most: '↓', vague: '±, +/-, +-' },
  everyday: '+',
  tolerance: '±, +/-, +-',
  link: { dash: '-, ~, …', slash: '/', and: '&' },
  not: '❌, ✖, ⛔, 🚫',
  colon: ':, =, →',
  bracket: { open: '(, [', close: '), ]' },
  box: { empty: '( ), [ ], ☐', ticked: '( x ), [ x ], ( • ), [ • ], ☑, ☒' },
  stop: '., ;, !, ?, •, ·, |, //, : ), : - )',
  cellEnd: '|',
};

/** A word of any of these kinds is a `filler` too. */
export const FILLER_KINDS = ['filler', 'particle', 'preposition', 'predicate', 'asks', 'asksAfter', 'wears'];

const NOUN_ENDINGS =
  /^(?:l[ae]r|l[iu]k?|n?[dt][ae]n?|[nsy]?[iu]n?|[ny]?[ae]|[iu]?[mn][iu]z|y?l[ae]|[dt][iu]r|ki|s[ae]n){0,4}$/;

function fits(spelling, word) {
  if (spelling === word || spelling.length === 1) return spelling === word;
  if (spelling.startsWith('*')) return word.endsWith(spelling.slice(1));
  const [stem, mark] = [spelling.slice(0, -1), spelling.at(-1)];
  return word.startsWith(stem) && (mark === '*' || (mark === '+' && NOUN_ENDINGS.test(word.slice(stem.length))));
}

/** `height~` is also "hieght" and "hight": two letters swapped, or a vowel left out. */
function withSlips(spelling) {
  if (!/.~$/.test(spelling)) return spelling;
  const word = foldName(spelling.slice(0, -1));
  return [...word].flatMap((letter, at) => {
    const swapped = word.slice(0, at) + word.slice(at + 1, at + 2) + letter + word.slice(at + 2);
    return at === 0 ? [] : /[aeiou]/.test(letter) ? [swapped, word.slice(0, at) + word.slice(at + 1)] : swapped;
  });
}

function entriesOf(table, language) {
  return Object.entries(table).flatMap(([kind, words]) =>
    (typeof words === 'string' ? [[true, words]] : Object.entries(words)).flatMap(([meaning, spellings]) =>
      spellings
        .split(/,\s+/)
        .flatMap(withSlips)
        .map((spelling) => ({
          kind,
          meaning,
          language,
          words: foldName(spelling).split(' '),
        })),
    ),
  );
}

const shelfOf = (word) => (word.startsWith('*') ? '*' : word.slice(0, 2));

function shelve(entries) {
  const shelves = new Map();
  for (const entry of entries) {
    const shelf = shelfOf(entry.words[0]);
    shelves.set(shelf, [...(shelves.get(shelf) ?? []), entry]);
  }
  return shelves;
}

function cityEntries(names) {
  const endings = ['', 'da', 'de', 'ta', 'te', 'dan', 'den', 'tan', 'ten', 'daki', 'deki'];
  const spell = (name) => endings.map((ending) => name + ending).join(', ');
  return entriesOf({ city: Object.fromEntries(names.map((name) => [name, spell(name)])) });
}

// Built at the first brief, so that it costs nothing at start-up.
let standardShelves;

/** How many pieces from `start` spell the entry, or 0. A hyphen or a wrap may stand for a space: "year-old". */
function lengthOfMatch({ words }, pieces, start) {
  let place = start;
  for (const word of words) {
    const { text, isJoined } = (place > start && pieces[place]) || {};
    if (
      (text === '-' && word !== '-' && isJoined) ||
      (text === '\n' && pieces[place + 1]?.isWord && !pieces[place + 1].hasCapital)
    )
      place += 1;
    const piece = pieces[place];
    // Most endings can be passed over, but "can't" is not "can".
    const keepsEnding = /\w'/.test(word) || piece?.ending === 't';
    if (!piece || !fits(word, keepsEnding ? `${piece.text}'${piece.ending}` : piece.text)) return 0;
    place += 1;
  }
  return place - start;
}

/** Gives `lookUp(pieces, start)`: the entries of the longest phrase there, and its `length`. */
export function openVocabulary(cities) {
  standardShelves ??= shelve([
    ...entriesOf({ ...SYMBOLS, needsCapital: CITIES_THAT_NEED_A_CAPITAL, resort: RESORTS }),
    ...cityEntries(CITY_NAMES),
    ...entriesOf(ENGLISH, 'en'),
    ...entriesOf(TURKISH, 'tr'),
  ]);
  const ownShelves = shelve(cityEntries(cities.filter((city) => /^[a-z][a-z ]{2,}$/.test(foldName(city)))));

  function longestIn(entries = [], pieces, start) {
    const matches = entries.map((entry) => ({ entry, length: lengthOfMatch(entry, pieces, start) }));
    // "Boyun" is a neck before it is "boy" with an ending, and "women's" is not "women".
    function rank({ entry: { words }, length }) {
      const isWhole = words.at(-1).replace(/\b[+*]$|\b'.+/, '') === pieces[start + length - 1]?.text;
      return length && length * 4 + isWhole + /\w'/.test(words[0]);
    }
    const best = Math.max(1, ...matches.map(rank));
    const found = matches.filter((match) => rank(match) === best);
    return found.length > 0 && { entries: found.map(({ entry }) => entry), length: found[0].length };
  }
  return (pieces, start) => {
    const shelf = shelfOf(pieces[start].text);
    return (
      longestIn(standardShelves.get(shelf), pieces, start) ||
      longestIn(ownShelves.get(shelf), pieces, start) ||
      longestIn(standardShelves.get('*'), pieces, start) || { entries: [], length: 1 }
    );
  };
}
