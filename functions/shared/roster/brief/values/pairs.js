import { fieldNamedBy } from '../text/clauses.js';
import { joinTokens, skip } from '../text/tokens.js';

const STAYING_KINDS = ['gender', 'genderRole', 'genderHint', 'talent', 'skill', 'language', 'city'];

function describePair(clause, labelPlace, place) {
  const afterLabel = clause[skip(clause, labelPlace + 1, 1, ({ filler, between }) => filler || between)];
  return {
    ...{ label: clause[labelPlace], value: clause[place], place, leads: labelPlace < place },
    gap: clause.slice(Math.min(labelPlace, place) + 1, Math.max(labelPlace, place)),
    hasColon: Boolean(afterLabel?.colon),
  };
}

/**
 * Gives values their labels, as a Map of places. Each can pair only with a neighbour, and the pairs that `weigh` most
 * in all are taken, so "beden 36 ayakkabı 39" and "36 beden 39 numara" both come out right.
 */
export function pairUp(clause, { isLabel, isValue, weigh }) {
  const places = [...clause.keys()].filter((place) => isLabel(clause[place], place) || isValue(clause[place]));
  const none = { total: 0, pairs: [] };
  let [beforeLast, last] = [none, none];
  places.slice(1).forEach((place, index) => {
    const [label, value] = isValue(clause[place]) ? [places[index], place] : [place, places[index]];
    const weight = isValue(clause[value]) && !isValue(clause[label]) ? weigh(describePair(clause, label, value)) : 0;
    const paired = { total: beforeLast.total + weight, pairs: [...beforeLast.pairs, [value, label]] };
    [beforeLast, last] = [last, weight > 0 && paired.total > last.total ? paired : last];
  });
  return new Map(last.pairs);
}

/**
 * Makes one token of each run `{ first, last, ...meanings }`, with the `words` that it took in. Whatever stays in the
 * clause is thus unexplained. Demands of other kinds stay as well: "height for women 175".
 */
export function foldRuns(clause, runs) {
  return clause.flatMap((token, place) => {
    const run = runs.find(({ first, last }) => place >= first && place <= last);
    if (!run || (!fieldNamedBy(token) && STAYING_KINDS.some((kind) => token[kind]))) return [token];
    const { first, last, ...meanings } = run;
    const words = clause.slice(first, last + 1);
    return place === last ? [joinTokens(words, { ...meanings, words })] : [];
  });
}
