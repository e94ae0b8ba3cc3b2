import { skip } from './tokens.js';

export const fieldNamedBy = (token) => token?.label ?? token?.labelBefore ?? token?.labelAfter;

export const isSomeone = (token) =>
  Boolean(token && (token.person || token.gender || token.genderRole || token.child || token.talent || token.pronoun));

/** A number, a size or a colour. */
export const isValue = (token) => Boolean(token?.amount || token?.choices);

/** A dash with space around it parts two demands as often as it joins two numbers. */
export const isLooseDash = (token) => token.link === 'dash' && !token.isJoined;

export const endsPhrase = (token) => token.isComma || token.bracket || token.pause || isLooseDash(token);

/** The tokens from a place to the comma or bracket that ends its phrase, going by `step`, the nearest first. */
export function phraseFrom(clause, place, step) {
  const end = skip(clause, place + step, step, (token) => !endsPhrase(token));
  return step > 0 ? clause.slice(place + 1, end) : clause.slice(end + 1, place).reverse();
}

export const phraseAround = (clause, place) => [
  ...phraseFrom(clause, place, -1).reverse(),
  clause[place],
  ...phraseFrom(clause, place, 1),
];

/** A line that only names what the next one gives: "Boy:" or "Minimum height (cm)" above "175". */
function isHeading(clause) {
  const isName = (token) => (token.label && !token.gender) || token.part;
  const qualifies = (token) => token.before || token.bracket || token.unit || token.country || token.filler;
  if (clause.at(-1)?.colon || (clause.some(isName) && clause.every((token) => isName(token) || qualifies(token))))
    return true;
  const isOtherField = (token) => token.labelBefore === 'other' || /^(weight|kilos|otherLength)$/.test(token.label);
  const hasValue = ({ number, isOpaque, colon, gender, person }) => number || isOpaque || colon || gender || person;
  return clause.filter(({ isWord }) => isWord).length <= 3 && clause.some(isOtherField) && !clause.some(hasValue);
}

/** "Murat Esmer": a surname can be a hair colour. */
const isSignature = (clause) =>
  clause.length <= 3 && clause[0].isUnknown && clause.at(-1).hair && clause.every(({ hasCapital }) => hasCapital);

/** Whether what is listed under a heading is no demand: "We don't want:", "Nice to have:", "Garment spec:". */
const setsAside = (heading) =>
  phraseAround(heading, heading.length - 1).some(
    (token) => token.not || token.notAfter || token.wish || token.wishAfter || (token.tells && heading.length < 7),
  );

/** "Not wanted" and "İSTEDİKLERİMİZ" head a list even without a colon. */
const isTitle = (line) =>
  line.length > 0 &&
  line.every((token) => token.filler || token.not || token.notAfter || token.wish || token.wishAfter);

/** "Blue eyes only? No." and "Male or female? Male." ask for nothing themselves. */
function isOpenQuestion(question, following) {
  const [answer, beyond] = following.slice(following[0]?.text === '\n' ? 1 : 0);
  return answer?.gender ? question.filter(({ gender }) => gender).length > 1 : answer?.answer && !beyond?.isWord;
}

/** Lines and sentences, each a list of tokens. What a heading or an answer takes back `isSetAside`. */
export function splitClauses(tokens) {
  const clauses = [[]];
  const setAside = (token) => ({ ...token, isSetAside: true });
  let isSetAside = false;
  tokens.forEach((token, place) => {
    const [clause, previous, next] = [clauses.at(-1), tokens[place - 1], tokens[place + 1]];
    const isLineEnd = token.text === '\n';
    if (isLineEnd && (previous?.colon || isTitle(clause))) isSetAside = setsAside(clause);
    else if ((token.colon && isSomeone(previous)) || (isLineEnd && previous?.text === '\n')) isSetAside = false;
    if (token.text === '?' && isOpenQuestion(clause, tokens.slice(place + 1, place + 4)))
      clauses.push(clauses.pop().map(setAside));

    // "165. bölüm".
    const isOrdinal = previous?.number && next?.labelAfter === 'other';
    const goesOn = !next?.hasCapital || (previous?.before && !clause.slice(-4).some(({ number }) => number));
    if (token.text === '.' && (previous?.abbreviation || previous?.unit || isOrdinal) && goesOn) return;
    if (!isLineEnd && !token.stop) clause.push(isSetAside ? setAside(token) : token);
    else if (!isHeading(clause) || token.text === '.' || next?.label || next?.part) clauses.push([]);
  });
  return clauses.filter((clause) => clause.length > 0 && !isSignature(clause));
}
