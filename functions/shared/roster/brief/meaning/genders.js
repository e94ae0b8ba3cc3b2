import { ROSTER_FILTERS } from '../../filters.js';
import { isSomeone, isValue, phraseFrom } from '../text/clauses.js';
import { footingOf } from './narration.js';
import { stanceOn } from './stance.js';

/** The kinds of word that give a gender away, the surest first: "women", "mother", "she", "womenswear". */
const SIGNS = ['gender', 'genderRole', 'pronoun', 'genderHint'];
/** The girl who dropped out says as little of the next one as the clothes do. */
const REPLACED = SIGNS.indexOf('genderHint');

/** "Male photographer", "kadın parfümü için" and "Kızlar günaydın" describe nobody who is wanted. */
function isOfSomethingElse(clause, place) {
  const after = phraseFrom(clause, place, 1);
  const [next] = after;
  if (next?.bystander || next?.thing || next?.owner || (place === 0 && next?.greeting)) return true;
  if (clause[place - 1]?.greeting && !next && !isValue(clause[place + 2])) return true;
  const end = after.find((token) => !token.isUnknown && !token.bystander && !token.job);
  return Boolean(next?.isUnknown && end?.purposeAfter && !isSomeone(clause[place - 1]) && !isValue(clause[place - 1]));
}

/** The genders that a clause names or hints at, each with the `doubt` of its sign: 0 for one that is named outright. */
export function readGenders(clause, { seeksReplacement }) {
  return clause.flatMap((token, place) => {
    const sign = SIGNS.findIndex((kind) => token[kind]);
    if (sign < 0 || (!token.pronoun && !token.genderHint && isOfSomethingElse(clause, place))) return [];
    const { stance } = stanceOn(clause, place);
    const isReplaced = stance === 'told' && seeksReplacement;
    if ((token.pronoun ? ['told'] : ['told', 'refused', 'doubted', 'unclear']).includes(stance) && !isReplaced)
      return [];
    const { start, end } = token;
    const choices = token[SIGNS[sign]].split(' ');
    const isDescribed =
      clause[place + 1]?.person || clause.some((other) => isValue(other) && other.field in ROSTER_FILTERS);
    const isPassing = stance === 'wanted' && !isDescribed && footingOf(clause, place) === 'passing';
    const isWish = stance === 'wished' || stance === 'waived';
    return [{ name: 'gender', choices, doubt: isReplaced ? REPLACED : sign + Number(isPassing), isWish, start, end }];
  });
}

export const gendersOf = (demands) =>
  [...new Set(demands.flatMap(({ name, choices }) => (name === 'gender' ? choices : [])))].sort().join();

/** Whether a sign of gender is a person, who can head a role. */
export const isNoun = ({ doubt }) => doubt <= SIGNS.indexOf('genderRole');

/** The surest of a brief's signs of gender. Unless it is named outright, the next surest must agree. */
export function chooseGenders(signs) {
  const least = Math.min(...signs.map(({ doubt }) => doubt));
  const surest = signs.filter(({ doubt }) => doubt === least);
  const doubters = signs.filter(({ doubt }) => doubt <= least + 1);
  return least === 0 || gendersOf(doubters) === gendersOf(surest) ? surest : [];
}
