import { LIMITS } from '../../limits.js';
import { settleDemands } from './meaning/demands.js';
import { readGenders } from './meaning/genders.js';
import { splitRoles } from './meaning/roles.js';
import { readJobDays, readTraits } from './meaning/traits.js';
import { readValues } from './meaning/values.js';
import { isSomeone, splitClauses } from './text/clauses.js';
import { undoLayout } from './text/layout.js';
import { readTokens } from './text/tokens.js';
import { gatherAmounts } from './values/amounts.js';
import { gatherColors } from './values/colors.js';
import { gatherDays } from './values/dates.js';
import { gatherInitials, labelGirthInitials } from './values/initials.js';
import { gatherLabels } from './values/labels.js';
import { gatherMeasures } from './values/measures.js';
import { gatherNeighbours } from './values/neighbours.js';
import { gatherNumerals } from './values/numerals.js';
import { nameRivals } from './values/rivals.js';
import { nameUnlabelled } from './values/unlabelled.js';

/** Each makes single tokens of runs of a clause, and sees those that the ones before it made. */
const GATHERERS = [
  gatherDays,
  gatherNumerals,
  gatherAmounts,
  gatherInitials,
  gatherColors,
  gatherLabels,
  gatherNeighbours,
  gatherMeasures,
];
/** More than these is a pasted table, which would take seconds to read. */
const MOST_WORDS = 200;
const MOST_DEMANDS = 100;
const LONGEST_CLAUSE = 400;
const DEMANDING_KINDS = ['gender', 'genderRole', 'pronoun', 'color', 'hair', 'talent', 'skill', 'city', 'weekday'];
const NO_BRIEF = { filters: {}, marks: [], roles: [] };

const mayDemand = (token) => token.number !== undefined || DEMANDING_KINDS.some((kind) => token[kind]);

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
  const { tokens: written, isTurkish } = readTokens(text.slice(0, LIMITS.noteLength), cities);
  if (written.filter(mayDemand).length > MOST_WORDS) return NO_BRIEF;
  if (written.some(({ applicant }) => applicant)) return NO_BRIEF;
  const tokens = labelGirthInitials(undoLayout(written));
  const style = {
    today,
    isTurkish,
    isImperial: tokens.some(({ unit }, place) => unit === 'ft' && tokens[place - 1]?.number),
    hasChild: tokens.some(({ child }) => child),
    namesGender: tokens.some(({ gender, label }) => gender && !label),
    paysTravel: tokens.some(({ travel }) => travel),
    seeksReplacement: tokens.some(({ replacement }) => replacement),
  };
  const sentences = splitClauses(tokens);
  if (sentences.some(({ length }) => length > LONGEST_CLAUSE)) return NO_BRIEF;
  const gathered = sentences.map((clause) =>
    GATHERERS.reduce((partly, gatherMore) => gatherMore(partly, style), clause),
  );
  const clauses = nameRivals(nameUnlabelled(gathered, style));
  const demands = [
    ...readValues(clauses, style),
    ...clauses.flatMap((clause) => [readGenders, readTraits, readJobDays].flatMap((read) => read(clause, style))),
  ];
  if (demands.length > MOST_DEMANDS) return NO_BRIEF;
  const { shared, roles } = splitRoles(
    demands.sort((a, b) => a.start - b.start),
    clauses,
  );
  const brief = { ...settleDemands(shared), roles: roles.map((own) => settleDemands([...shared, ...own])) };
  return roles.length === 0 && couldBeName(text, written, brief.marks) ? NO_BRIEF : brief;
}
