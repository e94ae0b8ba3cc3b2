import { MEASUREMENTS } from '../../../measurements/catalogue.js';
import { isLooseDash } from '../text/clauses.js';
import { gather } from '../text/tokens.js';
import { foldRuns, pairUp } from './pairs.js';

const colorsOf = (part) => Object.keys(MEASUREMENTS[part].options);
export const canBeOf = (part, { choices }) =>
  part === 'other' || choices.every((color) => colorsOf(part).includes(color));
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
      isPlural: /(s|l[ae]r\w*)$/.test(text),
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
    if (!joined || isOwnDemand || !(canBeOf('hairColor', joined) || (!joined.isHair && canBeOf('eyeColor', joined))))
      break;
    [list, last] = [joined, place];
  }
  const isClosed = last > start && tokens[last - 1].link === 'or';
  return {
    length: last - start + 1,
    choices: list.choices,
    isHair: list.isHair,
    isClosed,
    isPlural: tokens[last].isPlural,
  };
}

function weighPair({ label: { part, text }, value, leads, gap, hasColon }) {
  const mayFollowPart = (token) =>
    token.filler || token.colon || token.wish || token.not || token.link || (hasColon && token.isComma);
  const joins = (token) => token.hairStyle || token.shade || (leads ? mayFollowPart(token) : isChoiceLink(token));
  // "Saçlı" and "eyed" only ever follow their colour.
  const isOnItsSide = leads
    ? !/(l[iu]|ed)$/.test(text)
    : !hasColon && !['and', 'or', 'slash'].includes(gap.at(-1)?.link);
  const isPossible = isOnItsSide && gap.every(joins) && canBeOf(part, value) && !(part === 'eyeColor' && value.isHair);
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
      canBeOf(part ?? 'hairColor', { choices }) &&
      !(isHair && part && part !== 'hairColor');
    // A list ends with its "or": in "esmer veya kumral, sarışın olmasın" the comma starts another.
    const hasComma = gap?.some(({ isComma }) => isComma);
    const isLinked = gap?.length > 0 && gap.every((token) => token.isComma || isChoiceLink(token));
    if (!isLinked || !agree || (hasComma && previous.isClosed)) return [...joined, list];
    const whole = { ...list, part, choices, isHair, first: previous.first, hasComma: hasComma || previous.hasComma };
    return [...joined.slice(0, -1), whole];
  }, []);
}

/** Makes one token, with its `choices` and the `field` that they are of, of "blonde or light brown hair". */
export function gatherColors(tokens) {
  const clause = [readColor, readColorList].reduce(gather, tokens);
  const pairs = pairUp(clause, { isLabel: ({ part }) => part, isValue: ({ choices }) => choices, weigh: weighPair });
  const lists = clause.flatMap(({ choices, isHair, isClosed }, place) => {
    const partPlace = pairs.get(place) ?? place;
    const [first, last] = [Math.min(place, partPlace), Math.max(place, partPlace)];
    return choices ? [{ part: clause[partPlace].part, choices, isHair, isClosed, first, last }] : [];
  });
  const named = ({ part, ...list }) => ({ ...list, field: part ?? (list.isHair ? 'hairColor' : undefined) });
  return foldRuns(clause, joinAcrossCommas(clause, lists).map(named));
}
