import { isSomeone, phraseAround } from '../text/clauses.js';
import { isMeasure } from '../values/scales.js';
import { stanceOn } from './stance.js';

const ASKED_FOR = ['wanted', 'allowed', 'wished'];

const isAmongAlternatives = (clause, place) =>
  [clause[place - 1], clause[place + 1]].some((token) => token?.link === 'or' || token?.link === 'slash');

/** A city is where people must live if the brief says so, or lists it among their traits. Most are where the job is. */
function isHome(clause, place, { paysTravel }) {
  const phrase = phraseAround(clause, place);
  if (phrase.some(({ bystander, sender, travel }) => bystander || sender || travel)) return false;
  const isAboutSomeone = clause.some((token) => isSomeone(token) || isMeasure(token.field));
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
      const stance = choice && stanceOn(clause, place).stance;
      if (!ASKED_FOR.includes(stance)) return [];
      return [{ name, choices: [choice], isWish: stance !== 'wanted', start, end }];
    }),
  );
}

/** The days that could be the job's. A date that is called the shoot's ranks above a bare one, and that above "Tuesday". */
export function readJobDays(clause, { today }) {
  return clause.flatMap(({ day, start, end }, place) => {
    if (!day || !ASKED_FOR.includes(stanceOn(clause, place).stance)) return [];
    const phrase = phraseAround(clause, place);
    // Today's date is when the mail or message was sent.
    if (day.from < today || day.to === today || phrase.some(({ deadline }) => deadline)) return [];
    const rank = (day.isRelative ? 0 : 2) + (phrase.some(({ job }) => job) ? 1 : 0);
    const valueFor = () => (day.from && day.to ? { from: day.from, to: day.to } : null);
    return [{ name: 'freeOn', valueFor, rank, start, end }];
  });
}
