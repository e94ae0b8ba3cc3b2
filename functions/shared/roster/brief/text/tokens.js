import { plainSymbols } from '../../../measurements/quantity.js';
import { FILLER_KINDS, openVocabulary } from '../vocabulary/index.js';

const anyOf = (...patterns) => patterns.map(({ source }) => source).join('|');

/** A chat's stamp and sender, floor areas, addresses, phone numbers and times of day. None may be read one part at a time. */
const OPAQUE = anyOf(
  /\[[\d ,./]{0,12}\d:\d\d[\d\s,./:apm]{0,16}\] [^:\n]{1,40}:/,
  /\d\d?[./]\d\d?[./]\d{2,4},? \d\d?:\d\d(?:\s[ap]m)? - [^:\n]{1,40}:/,
  /\d{1,4} ?(?:m[2²]|sqm)(?!\d)/,
  /[\w.-]{1,64}@[\w.-]+|https?:\/\/\S+|www\.\S+|[@#][a-z]\w*|\bq\d\d?\b/,
  /(?:\+\d{1,3}[ (]{0,2}0?|\(?0[ (]{0,2}|\(?(?=[2-5]))\d{3}[ ).-]{0,2}\d{3}[ .-]?\d\d[ .-]?\d\d(?!\d)/,
  /(?:\(\d{3}\) ?|[2-9]\d\d[ .-])\d{3}[ .-]\d{4}|\+\d\d?(?: \d{1,6}){2,5}(?![\d-])|0\d{3,}(?: \d{3,}){0,2}/,
  /(?:[0-2]?\d:[0-5]\d|(?:[01]\d|2[0-3]|[3-9])\.[0-5][05])(?!\.?\d)/,
);
const DATE = anyOf(
  /20\d\d-[01]\d-[0-3]\d|[0-3]?\d[./-][0-3]?\d[./-](?:19|20)\d\d/,
  /[0-3]?\d[./](?:0\d|1[0-2])[./][2-4]\d(?!\d)|(?:[0-3]\d\.|[0-3]?\d\/(?=0)|(?:1[3-9]|[23]\d)\/)(?:0[1-9]|1[0-2])(?!\d)/,
);
const FRACTION = anyOf(/[13]\/[24](?![\d/])/);
const THOUSANDS = anyOf(/\d{1,3}(?:[.,]\d{3})+(?!\d)/);
// Any other comma between digits parts a list: 34,36,38.
const NUMBER = anyOf(/[12],\d\d?(?!\d)|\d+,5(?![\d'’])|\d+\.\d\d?(?!\d)|\d+/);
const WORD = anyOf(/[a-z\u00c0-\u00d6\u00d8-\u024f\u0300-\u036f]+/);
// Emoji are left out as spaces are, but they part a message as bullets do.
const SYMBOL = anyOf(
  /\+\/?-(?= ?\d(?!\d))|''|’’|\/\/|\.{2,}(?: ?:)?|[☐☑☒❌✖⛔]|🚫|👟|👠|👞|🎂/,
  /[\t\n!-)+-/:-?[\]`|~£±´·¼-¾\u2010-\u2026′″€₺→↑↓−≈≤≥]/,
);
const BULLET = anyOf(/[‼\u25a0-\u27bf\ud83c-\ud83e]|^\*(?= )/);
const PIECE = new RegExp(
  `(?:(${OPAQUE})|(${DATE})|${FRACTION}|(${THOUSANDS})|(${NUMBER})|(${WORD}))(?:['’\`´](${WORD}))?|${SYMBOL}|(${BULLET})`,
  'gim',
);

function textOf(raw, bullet) {
  if (raw === '\n') return raw;
  if (raw === '\t' || bullet) return bullet ? '•' : '|';
  return plainSymbols(raw).replace(/^\.{2,} ?(:)?$/, (_, colon) => colon ?? '…');
}

function splitPieces(text) {
  let lastEnd;
  return [...text.matchAll(PIECE)].map((match) => {
    const [whole, opaque, date, thousands, number, word, ending = '', bullet] = match;
    const raw = ending ? whole.slice(0, -ending.length - 1) : whole;
    const piece = {
      text: opaque ? '' : textOf(raw, bullet),
      ending: plainSymbols(ending),
      start: match.index,
      end: match.index + whole.length,
      isJoined: match.index === lastEnd,
      isWord: Boolean(word),
      hasCapital: raw !== raw.toLowerCase(),
      isOpaque: Boolean(opaque),
      writtenDate: date,
      number: (thousands || number) && Number(thousands?.replace(/\D/g, '') ?? number.replace(',', '.')),
    };
    lastEnd = piece.end;
    return piece;
  });
}

/** One token for a run of them, at the same place in the text. */
export function joinTokens(run, meanings) {
  const { ending, end, isAblative, isSetAside } = run.at(-1);
  const start = Math.min(...run.map((token) => token.start));
  return { start, isJoined: run[0].isJoined, ending, end, isAblative, isSetAside, ...meanings };
}

/** Replaces each run that `read(tokens, start)` knows. It gives the run's `length` and what the new token means. */
export function gather(tokens, read) {
  const gathered = [];
  for (let start = 0; start < tokens.length;) {
    const { length, ...meanings } = read(tokens, start) || {};
    gathered.push(length ? joinTokens(tokens.slice(start, start + length), meanings) : tokens[start]);
    start += length ?? 1;
  }
  return gathered;
}

/** The place of the first token from `start`, going by `step`, that is not `skipped`. It may lie outside the list. */
export function skip(tokens, start, step, skipped) {
  let place = start;
  while (tokens[place] && skipped(tokens[place])) place += step;
  return place;
}

/** The Turkish ending that means "than" or "from". "Beden" only looks as if it had it. */
const ABLATIVE = /^(?!beden$).*[dt][ae]n$/;

const onlyLanguageOf = ({ entries }) =>
  entries.every(({ language }) => language === entries[0].language) && entries[0]?.language;

/**
 * The text as `{ tokens, isTurkish }`. A token has its `start` and `end` in the text, and a property for each kind of
 * word that it is in the vocabulary. A word that is in none `isUnknown`.
 */
export function readTokens(text, cities) {
  const lookUp = openVocabulary(cities);
  const phrases = gather(splitPieces(text), (pieces, start) => {
    const { entries, length } = lookUp(pieces, start);
    const { end, ending, text: lastWord } = pieces[start + length - 1];
    return { ...pieces[start], end, ending, isAblative: ABLATIVE.test(lastWord + ending), entries, length };
  });
  const countIn = (language) => phrases.filter((phrase) => onlyLanguageOf(phrase) === language).length;
  const isTurkish = countIn('tr') + (text.match(/[ğışĞŞ]/g)?.length ?? 0) >= countIn('en');
  const [own, other] = isTurkish ? ['tr', 'en'] : ['en', 'tr'];

  const tokens = phrases.map(({ entries, ...token }) => {
    // A word of both languages is the brief's own: in Turkish "not" is a note, and in English "bay" is no man.
    const isOwnWord = entries.some(({ language }) => language === own);
    const lacksCapital = !token.hasCapital && entries.some(({ kind }) => kind === 'needsCapital');
    const meant = lacksCapital ? [] : entries.filter(({ language }) => !isOwnWord || language !== other);
    const meanings = Object.fromEntries(meant.map(({ kind, meaning }) => [kind, meaning]));
    const filler = FILLER_KINDS.some((kind) => meanings[kind]);
    return {
      ...token,
      ...meanings,
      filler,
      isComma: token.text === ',',
      isUnknown: token.isWord && meant.length === 0,
    };
  });
  return { tokens, isTurkish };
}
