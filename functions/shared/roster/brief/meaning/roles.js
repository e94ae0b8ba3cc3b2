import { phraseAround } from '../text/clauses.js';
import { contradict } from './demands.js';
import { chooseGenders, gendersOf, isNoun } from './genders.js';

/** These are the job's, wherever in the brief they stand. */
const OF_THE_JOB = ['freeOn', 'city'];

const isInside = (span, { start, end }) => start >= span.start && end <= span.end;
const spanOf = (tokens) => ({ start: tokens[0].start, end: Math.max(...tokens.map(({ end }) => end)) });

/** "Rol 2" and "Character B". */
function findNumberedRoles(clauses) {
  const isNumbered = (next) => next?.amount?.numbers[0] < 10 || /^[a-d]$/.test(next?.text) || next?.colon;
  return clauses.flatMap((clause) => clause.filter(({ role }, place) => role && isNumbered(clause[place + 1])));
}

/** In "3 kadın ve 2 erkek, 20-30 yaş", the two are named together and share what follows. */
function joinNeighbours(genders, tokens) {
  return genders.reduce((heads, gender) => {
    const previous = heads.at(-1);
    const gap = previous && tokens.filter((token) => isInside({ start: previous.end, end: gender.start }, token));
    const isHeadCount = ({ amount }) => amount?.numbers.length === 1 && amount.numbers[0] < 100;
    const isNeighbour = gap?.every(
      (token) => token.link || token.isComma || token.particle || token.count || token.person || isHeadCount(token),
    );
    if (!isNeighbour) return [...heads, { ...gender, genders: [gender] }];
    return [...heads.slice(0, -1), { ...previous, end: gender.end, genders: [...previous.genders, gender] }];
  }, []);
}

/** Whom a demand is about. English names them first ("men 185+"); Turkish often last ("185 üstü erkek"). */
function findHead(demand, heads, demands, clauses) {
  const clause = clauses.find((tokens) => spanOf(tokens).end >= demand.end);
  const phrase = phraseAround(
    clause,
    clause.findIndex(({ end }) => end > demand.start),
  );
  for (const tokens of [phrase, clause]) {
    const [near, beside] = [heads, demands].map((all) => all.filter((other) => isInside(spanOf(tokens), other)));
    if (near.length === 0) continue;
    const [before, after] = [
      near.filter(({ start }) => start <= demand.start).at(-1),
      near.find(({ start }) => start > demand.start),
    ];
    if (!before || !after) return before ?? after;
    const hasAnd = (start, end) => tokens.some((token) => token.link === 'and' && isInside({ start, end }, token));
    const [isCutBefore, isCutAfter] = [hasAnd(before.end, demand.start), hasAnd(demand.end, after.start)];
    if (isCutBefore !== isCutAfter) return isCutBefore ? after : before;
    return beside[0]?.start < near[0].start ? after : before;
  }
  // What follows a sentence about two of them is about both.
  const [last, beforeLast] = heads.filter(({ start }) => start < demand.start).reverse();
  const isOneSentence = beforeLast && clauses.some((tokens) => isInside(spanOf(tokens), spanOf([beforeLast, last])));
  return isOneSentence ? null : last;
}

function splitByGender(genders, demands, clauses) {
  const tokens = clauses.flat();
  const heads = [
    ...joinNeighbours(genders, tokens),
    ...clauses.map(([first]) => first).filter(({ everyone }) => everyone),
  ].sort((a, b) => a.start - b.start);
  const headOf = new Map(demands.map((demand) => [demand, findHead(demand, heads, demands, clauses)]));
  const roles = [];
  for (const head of heads.filter((other) => other.genders)) {
    const own = [...head.genders, ...demands.filter((demand) => headOf.get(demand) === head)];
    const same = roles.find((role) => gendersOf(role) === gendersOf(own) && !contradict(role, own));
    if (same) same.push(...own);
    else roles.push(own);
  }
  // "Women and men aged 20-30" above a line for each says what both have in common.
  const isCommon = (role) => roles.every((other) => other === role || !contradict(role, other));
  return roles.filter((role) => !(gendersOf(role).includes(',') && roles.length > 2 && isCommon(role)));
}

/** Parts a brief's demands into `{ shared, roles }`. `roles` is empty unless it asks for different people. */
export function splitRoles(all, clauses) {
  const mentions = all.filter(({ name }) => name === 'gender');
  const others = all.filter(({ name }) => name !== 'gender');
  const personal = others.filter(({ name }) => !OF_THE_JOB.includes(name));
  const genders = chooseGenders(mentions);

  const numbered = findNumberedRoles(clauses).map(({ start }, place, marks) => {
    const isOwn = (demand) => isInside({ start, end: marks[place + 1]?.start ?? Infinity }, demand);
    return [...chooseGenders(mentions.filter(isOwn)), ...personal.filter(isOwn)];
  });
  const isDescribed = (role) => role.some(({ name }) => name !== 'gender' && name !== 'talents');
  // A mother or a groom heads a role only when the demands cannot all be one person's.
  const heads = contradict(personal, personal) ? mentions.filter(isNoun) : genders;
  const roles = [numbered, splitByGender(genders, personal, clauses), splitByGender(heads, personal, clauses)]
    .map((split) => split.filter(isDescribed))
    .reduce((best, split) => (split.length > best.length ? split : best));
  if (roles.length > 1)
    return { roles, shared: others.filter((demand) => !roles.some((role) => role.includes(demand))) };

  // Two genders that are not named together may be the model and someone else.
  const isOneGroup = joinNeighbours(genders, clauses.flat()).every(
    (head) => gendersOf(head.genders) === gendersOf(genders),
  );
  const isOnlyHinted = genders.some(({ doubt }) => doubt > 0) && gendersOf(genders).includes(',');
  return { roles: [], shared: isOneGroup && !isOnlyHinted ? [...genders, ...others] : others };
}
