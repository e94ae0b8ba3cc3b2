import { fieldNamedBy, isSomeone, phraseAround, stanceOn } from './clauses.js';
import { isMeasure } from './scales.js';
import { skip } from './tokens.js';

const isAmongAlternatives = (clause, place) =>
  [clause[place - 1], clause[place + 1]].some((token) => token?.link === 'or' || token?.link === 'slash');

/** A city is where people must live if the brief says so, or lists it among their traits. Most are where the job is. */
function isHome(clause, place, { paysTravel }) {
  const phrase = phraseAround(clause, place);
  if (phrase.some(({ bystander, sender, travel }) => bystander || sender || travel)) return false;
  const isAboutSomeone = clause.some((token) => isSomeone(token) || isMeasure(fieldNamedBy(token)));
  const saysFrom = clause[place].isAblative || phrase.some(({ text }) => text === 'from');
  if (saysFrom ? isAboutSomeone : phrase.some(({ residence }) => residence)) return true;

  const isOfTheJob = paysTravel || clause[place].resort || clause.some(({ job }) => job);
  const saysMore = phrase.some(({ isUnknown, purpose, day }) => isUnknown || purpose || day);
  const opening = clause.slice(0, place);
  const endsTitle = opening.some(({ isUnknown }) => isUnknown) && !opening.some(isSomeone);
  return isAboutSomeone && !isOfTheJob && !saysMore && !endsTitle;
}

/** Each filter that single words ask for, with the choice that the token at `place` makes, if any. */
const TRAITS = {
  city: (clause, place, style) => clause[place].city && isHome(clause, place, style) && clause[place].city,
  talents: (clause, place) => clause[place].talent,
  // These two filters ask for all their choices, so "English or German" cannot be one.
  skills: (clause, place) => !isAmongAlternatives(clause, place) && clause[place].skill,
  spokenLanguages(clause, place) {
    const { language, nationalLanguage } = clause[place];
    const isSpoken = nationalLanguage && phraseAround(clause, place).some(({ speaking }) => speaking);
    return !isAmongAlternatives(clause, place) && (language ?? (isSpoken && nationalLanguage));
  },
};

/** The demands for a city, a kind of work, a skill or a language. */
export function readTraits(clause, style) {
  return clause.flatMap(({ start, end }, place) =>
    Object.entries(TRAITS).flatMap(([name, choose]) => {
      const choice = choose(clause, place, style);
      const stance = choice && stanceOn(clause, place, place);
      if (stance !== 'wanted' && stance !== 'wished') return [];
      return [{ name, choices: [choice], isWish: stance === 'wished', start, end }];
    }),
  );
}

function labelsHeight(clause, place) {
  const beside = [place - 1, skip(clause, place + 1, 1, ({ colon, before }) => colon || before)];
  return clause[place].label && beside.some((other) => clause[other]?.amount?.numbers[0] >= 100);
}

/** The genders that a clause names, or only hints at, as "womenswear" does. */
export function readGenders(clause) {
  return clause.flatMap(({ gender, genderHint, pronoun, start, end }, place) => {
    const said = gender ?? genderHint ?? pronoun;
    if (!said || (gender && clause[place + 1]?.bystander) || labelsHeight(clause, place)) return [];
    const stance = stanceOn(clause, place, place);
    if (stance === 'refused') return [];
    const isDoubted = stance === 'unclear' || stance === 'doubted';
    return [
      { name: 'gender', choices: said.split(' '), isHint: !gender, isPronoun: Boolean(pronoun), isDoubted, start, end },
    ];
  });
}
