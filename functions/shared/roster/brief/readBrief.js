import { LIMITS } from '../../limits.js';
import { gatherAmounts } from './amounts.js';
import { isSomeone, splitClauses } from './clauses.js';
import { gatherColors, readColors } from './colors.js';
import { gatherDays, readJobDays } from './dates.js';
import { settleDemands } from './demands.js';
import { gatherInitials } from './initials.js';
import { gatherLabels } from './labels.js';
import { undoLayout } from './layout.js';
import { readMeasures } from './measures.js';
import { gatherNeighbours } from './neighbours.js';
import { gatherNumerals } from './numerals.js';
import { dropRivalled } from './rivals.js';
import { splitRoles } from './roles.js';
import { readTokens } from './tokens.js';
import { readGenders, readTraits } from './traits.js';

const GATHERERS = [
  gatherDays,
  gatherNumerals,
  gatherAmounts,
  gatherInitials,
  gatherColors,
  gatherLabels,
  gatherNeighbours,
];
const READERS = [readGenders, readMeasures, readColors, readTraits, readJobDays];
/** More than these is a pasted table, which would take seconds to read. */
const MOST_NUMBERS = 200;
const MOST_DEMANDS = 100;
const NO_BRIEF = { filters: {}, marks: [], roles: [] };

/** "Can Erkek" and "Aydın Kumral" are people. "Kumral erkek" is a brief, since every word of it describes someone. */
function couldBeName(text, tokens, marks) {
  const mostWords = tokens.every(({ isWord, hasCapital }) => hasCapital || !isWord) ? 5 : 3;
  if (/[\d,:\n]/.test(text.trim()) || text.trim().split(/ +/).length > mostWords) return false;
  const isMarked = (token) => marks.some(({ start, end }) => token.start >= start && token.end <= end);
  const isAllRead = tokens.every(
    (token) => isMarked(token) || token.person || token.filler || token.looks || token.label,
  );
  return !isAllRead || !tokens.some((token) => isSomeone(token) || token.part || token.label);
}

/**
 * Turns a client's words, in Turkish or English, into `{ filters, marks, roles }`. `marks` are the `{ start, end }` of
 * what was understood. A brief for several people has a `{ filters, marks }` for each in `roles`, and `filters` holds
 * only what they share. `cities` are those that members live in. What could be meant two ways is left unread: the
 * booker sees a missing filter, but would trust a wrong one.
 */
export function readBrief(text, { cities, today }) {
  const { tokens, isTurkish } = readTokens(text.slice(0, LIMITS.noteLength), cities);
  if (tokens.filter(({ number }) => number !== undefined).length > MOST_NUMBERS) return NO_BRIEF;
  const style = {
    today,
    isTurkish,
    isImperial: tokens.some(({ unit }, place) => unit === 'ft' && tokens[place - 1]?.number),
    hasChild: tokens.some(({ child }) => child),
    namesGender: tokens.some(({ gender, label }) => gender && !label),
    paysTravel: tokens.some(({ travel }) => travel),
  };
  const clauses = splitClauses(undoLayout(tokens)).map((clause) =>
    GATHERERS.reduce((gathered, gatherMore) => gatherMore(gathered, style), clause),
  );
  const isAboutSomeone = clauses.flat().some(({ gender }) => gender);
  const readings = clauses.flatMap((clause, place) =>
    READERS.flatMap((read) =>
      read(clause, {
        ...style,
        isAboutSomeone,
        clauseAbove: clauses[place - 1] ?? [],
        clauseBelow: clauses[place + 1] ?? [],
      }),
    ).map((reading) => ({ ...reading, clausePlace: place })),
  );
  const demands = dropRivalled(readings);
  if (demands.length > MOST_DEMANDS) return NO_BRIEF;
  const { shared, roles } = splitRoles(
    demands.sort((a, b) => a.start - b.start),
    clauses,
  );
  const brief = { ...settleDemands(shared), roles: roles.map((own) => settleDemands([...shared, ...own])) };
  return roles.length === 0 && couldBeName(text, tokens, brief.marks) ? NO_BRIEF : brief;
}
