import { ROSTER_FILTERS } from '../../filters.js';
import { isSomeone, isValue, phraseFrom } from '../text/clauses.js';
import { skip } from '../text/tokens.js';
import { footingOf } from './narration.js';
import { stanceOn } from './stance.js';

/** The kinds of word that give a gender away, the surest first: "women", "mother", "she", "womenswear". */
const SIGNS = ['gender', 'genderRole', 'pronoun', 'genderHint'];
/** The girl who dropped out says as little of the next one as the clothes do. */
const REPLACED = SIGNS.indexOf('genderHint');

/** The Turkish ending that makes one thing of two nouns: "erkek kesimi". */
const COMPOUND_ENDING = /[^lc][iu]$/;

/** "Male photographer", "the groom's sister", "kadın parfümü için" and "Guys, we need" describe nobody who is wanted. */
function isOfSomethingElse(clause, place) {
  const [previous, { pronoun, genderHint, ending }] = [clause[place - 1], clause[place]];
  const after = phraseFrom(clause, place, 1);
  const [next] = after;
  if (genderHint) return false;
  if (next?.bystander || next?.thing || next?.owner) return true;
  // "He wants someone", "she knows the brief".
  if (pronoun) return (next?.asks && after.slice(1, 3).some(isSomeone)) || (next?.isUnknown && !after.some(isValue));
  const following = clause[skip(clause, place + 1, 1, ({ isComma }) => isComma)];
  const isAddressed = previous
    ? previous.greeting && !next && !isValue(following)
    : following?.greeting || following?.speaker;
  const end = after.find((token) => !token.isUnknown && !token.bystander && !token.job);
  return (
    ending === 's' ||
    isAddressed ||
    (next?.isUnknown && end?.purposeAfter && !isSomeone(previous) && !isValue(previous) && !previous?.asksAfter)
  );
}

/** "Mum" is surer where she is asked for, and "woman" less sure in a sentence that describes nobody. */
function doubtOf(clause, place, sign) {
  const [token, next] = [clause[place], clause[place + 1]];
  const footing = footingOf(clause, place);
  if (next?.isUnknown && COMPOUND_ENDING.test(next.text)) return sign + 1;
  if (footing === 'asked') return token.genderRole && next?.asksAfter ? 0 : sign;
  const describes = (other) => other.field in ROSTER_FILTERS || other.adds || (other.gender && other !== token);
  const isDescribed = next?.person || next?.addsAfter || clause.some(describes);
  return (
    sign + Number(!isDescribed && (footing === 'passing' || clause.filter(({ isUnknown }) => isUnknown).length > 2))
  );
}

/** The genders that a clause names or hints at, each with its `doubt`: 0 for one that is named outright. */
export function readGenders(clause, { seeksReplacement }) {
  return clause.flatMap(({ start, end, ...token }, place) => {
    const sign = SIGNS.findIndex((kind) => token[kind]);
    if (sign < 0 || isOfSomethingElse(clause, place)) return [];
    const { stance } = stanceOn(clause, place);
    const isDenied = !token.pronoun && ['refused', 'doubted', 'unclear'].includes(stance);
    if (isDenied || (stance === 'told' && !seeksReplacement)) return [];

    // "Kız erkek" stand or fall together, and so do "lads and" and an unknown word.
    const sides = [-1, 1].map((step) => phraseFrom(clause, place, step));
    const partners = sides.map((side) => token.gender && side.find(({ link }) => !link)?.gender);
    const goesOn = ([joiner, other, beyond]) =>
      other?.isUnknown && (joiner.link === 'or' || (joiner.link === 'and' && !beyond));
    const isHalf = sides.some(goesOn) || sides[1][0]?.addsAfter;
    const choices = [token[SIGNS[sign]], ...partners].filter(Boolean).flatMap((said) => said.split(' '));
    const doubt = stance === 'told' ? REPLACED : stance === 'wanted' ? doubtOf(clause, place, sign) : sign;
    return { name: 'gender', choices, doubt, isWish: isHalf || stance === 'wished' || stance === 'waived', start, end };
  });
}

export const gendersOf = (demands) =>
  [...new Set(demands.flatMap(({ name, choices }) => (name === 'gender' ? choices : [])))].sort().join();

/** Whether a sign of gender is a person, who can head a role. */
export const isNoun = ({ doubt }) => doubt <= SIGNS.indexOf('genderRole');

/** The surest of a brief's signs of gender. Unless it is named outright, the next surest must not all speak against it. */
export function chooseGenders(signs) {
  const least = Math.min(...signs.map(({ doubt }) => doubt));
  const surest = signs.filter(({ doubt }) => doubt === least);
  const nextSurest = signs.filter(({ doubt }) => doubt === least + 1);
  const isBacked = nextSurest.length === 0 || nextSurest.some((sign) => gendersOf([sign]) === gendersOf(surest));
  return least === 0 || isBacked ? surest : [];
}
