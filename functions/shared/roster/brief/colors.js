import { MEASUREMENTS } from '../../measurements/catalogue.js';
import { isLooseDash, pairUp, phraseAround, spanOfDemand, stanceOn } from './clauses.js';
import { hasLooseRemark } from './leftovers.js';
import { gather } from './tokens.js';

const colorsOf = (part) => Object.keys(MEASUREMENTS[part].options);
const canBe = (part, { choices }) => part === 'other' || choices.every((color) => colorsOf(part).includes(color));
const isColor = (token) => token?.color || token?.hair;
const isChoiceLink = (token) => token?.link && !isLooseDash(token);

/** A shade only narrows the colour after it: "dark blonde" is blonde, while "dark" is black or brown. */
function readColor(tokens, start) {
  let place = start;
  while (tokens[place].shade && (isColor(tokens[place + 1]) || tokens[place + 1]?.shade)) place += 1;
  const { color, hair, text } = tokens[place];
  return (
    (color || hair) && {
      length: place - start + 1,
      choices: (color ?? hair).split(' '),
      isHair: Boolean(hair),
      lastWord: text,
    }
  );
}

function readColorList(tokens, start) {
  if (!tokens[start].choices) return null;
  let [list, last] = [tokens[start], start];
  for (;;) {
    const place = isChoiceLink(tokens[last + 1]) ? last + 2 : last + 1;
    const next = tokens[place];
    const joined = next?.choices && { choices: [...list.choices, ...next.choices], isHair: list.isHair || next.isHair };
    // "Kumral kahverengi gözlü" and "brunette and brown eyes" are two demands.
    const isOwnDemand =
      list.isHair && !next?.isHair && tokens[place + 1]?.part && tokens[place + 1].part !== 'hairColor';
    if (!joined || isOwnDemand || !(canBe('hairColor', joined) || canBe('eyeColor', joined))) break;
    [list, last] = [joined, place];
  }
  const isClosed = last > start && tokens[last - 1].link === 'or';
  return {
    length: last - start + 1,
    choices: list.choices,
    isHair: list.isHair,
    isClosed,
    lastWord: tokens[last].lastWord,
  };
}

/** Makes one token, with its `choices`, of "blonde or light brown". */
export const gatherColors = (clause) => [readColor, readColorList].reduce(gather, clause);

function weighPair({ label: { part, text }, value, leads, gap, hasColon }) {
  const mayFollowPart = (token) =>
    token.filler || token.colon || token.wish || token.not || token.link || (hasColon && token.isComma);
  const joins = (token) => token.hairStyle || token.shade || (leads ? mayFollowPart(token) : isChoiceLink(token));
  // "Saçlı" and "eyed" only ever follow their colour.
  const isOnItsSide = leads
    ? !/(l[iu]|ed)$/.test(text)
    : !hasColon && !['and', 'or', 'slash'].includes(gap.at(-1)?.link);
  const isPossible = isOnItsSide && gap.every(joins) && canBe(part, value) && !(part === 'eyeColor' && value.isHair);
  return isPossible ? 10 + (hasColon ? 5 : 0) - gap.length + (leads ? 0 : 0.5) : 0;
}

/** Lists that only commas part, as in "blue, green or hazel eyes", each `{ part, choices, first, last, hasComma }`. */
function joinAcrossCommas(clause, lists) {
  return lists.reduce((joined, list) => {
    const previous = joined.at(-1);
    const gap = previous && clause.slice(previous.last + 1, list.first);
    const part = previous?.part ?? list.part;
    const choices = [...(previous?.choices ?? []), ...list.choices];
    const isHair = previous?.isHair || list.isHair;
    const agree =
      (list.part ?? part) === part &&
      canBe(part ?? 'hairColor', { choices }) &&
      !(isHair && part && part !== 'hairColor');
    // A list ends with its "or": in "esmer veya kumral, sarışın olmasın" the comma starts another.
    const hasComma = gap?.some(({ isComma }) => isComma);
    const isLinked = gap?.length > 0 && gap.every((token) => token.isComma || isChoiceLink(token));
    if (!isLinked || !agree || (hasComma && previous.isClosed)) return [...joined, list];
    const whole = { ...list, part, choices, isHair, first: previous.first, hasComma: hasComma || previous.hasComma };
    return [...joined.slice(0, -1), whole];
  }, []);
}

/** In "hair: not blonde, not red" and "saç siyah olsun, kahve de olur", the second colour is of hair too. */
function inheritPart(clause, list, previous) {
  if (list.part || list.isHair || !previous || clause[list.last + 1]?.isUnknown || clause[list.last + 1]?.label)
    return list;
  const gap = clause.slice(previous.last + 1, list.first);
  const part = previous.part ?? (previous.isHair && 'hairColor');
  const carriesOn = part && canBe(part, list) && !gap.some((token) => token.isUnknown || token.amount);
  return carriesOn ? { ...list, part } : list;
}

/** "Honey or brown hair" with "honey" unknown would leave out people whom the client asked for. */
function hasUnreadChoice(clause, { first, last }) {
  const isOr = (token) => ['or', 'slash', 'range'].includes(token?.link);
  const isUnread = (token) =>
    token?.isUnknown || token?.shade || (token?.choices && !token.isHair && !clause[clause.indexOf(token) + 1]?.part);
  return (
    (isOr(clause[first - 1]) && isUnread(clause[first - 2])) ||
    (isOr(clause[last + 1]) && clause[last + 1].link !== 'range' && isUnread(clause[last + 2]))
  );
}

/** The demands for a colour of hair or eyes. One that `isRefusal` names the colours that will not do. */
export function readColors(clause) {
  const pairs = pairUp(clause, {
    isLabel: ({ part }) => part,
    isValue: ({ choices }) => choices,
    weigh: weighPair,
  });
  const lists = clause.flatMap(({ choices, isHair, isClosed }, place) => {
    const partPlace = pairs.get(place) ?? place;
    const [first, last] = [Math.min(place, partPlace), Math.max(place, partPlace)];
    return choices ? [{ part: clause[partPlace].part, choices, isHair, isClosed, first, last }] : [];
  });
  return joinAcrossCommas(clause, lists).flatMap((joined, place, all) => {
    const list = inheritPart(clause, joined, all[place - 1]);
    const { part = list.isHair ? 'hairColor' : 'other', choices, first, last, hasComma } = list;
    const stance = stanceOn(clause, first, last);
    const isRefusal = stance === 'refused';
    const isClear = isRefusal ? !hasComma : stance === 'wanted' || stance === 'wished';
    const isDyed = phraseAround(clause, first).some(({ dye }) => dye);
    // In "blondes bore us", the words that are not known may say anything of them.
    const isPlural = /(s|l[ae]r\w*)$/.test(clause[last].lastWord);
    const isJudged = !isRefusal && ((isPlural && clause[last + 1]?.isUnknown) || hasLooseRemark(clause, list));
    // "Sarışından ziyade", "grey hair product".
    const isOtherTopic = (clause[last].isAblative && clause[last + 1]?.isUnknown) || clause[last + 1]?.product;
    // "Sarışın da olur esmer de, saç rengi önemli değil".
    const isWaived = clause.some(
      (token, at) =>
        token.part === part &&
        (at < first || at > last) &&
        phraseAround(clause, at).some(({ indifferent }) => indifferent),
    );
    if (isWaived && !isRefusal) return [];
    if (part === 'other' || isOtherTopic || isJudged || isDyed || !isClear || hasUnreadChoice(clause, list)) return [];
    return [
      { name: part, choices, isRefusal, isWish: stance === 'wished', ...spanOfDemand(clause, { first, last, stance }) },
    ];
  });
}
