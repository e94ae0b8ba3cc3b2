import { ROSTER_FILTERS } from '../../filters.js';

/*
 * A demand is one thing that a brief asks for: the filter's `name`, its `start` and `end` in the text, and either the
 * `choices` that it names or `valueFor({ chart })`, since "US 9" is one shoe for a woman and another for a man.
 */

const CHARTS = { female: 'women', male: 'men' };
/** Ends this close are one demand said twice, in two units. */
const ROUNDING_CM = 2;
const LEGAL_AGES = [18, 21];

function settleChoices(name, demands) {
  const chosenBy = (some) => [...new Set(some.flatMap(({ choices }) => choices))];
  const refused = chosenBy(demands.filter(({ isRefusal }) => isRefusal));
  const asking = demands.filter(({ isRefusal }) => !isRefusal);
  // A wish widens a list of alternatives, but never makes a filter or adds to what everyone must have.
  const firm = asking.filter(({ isWish }) => !isWish);
  const isFirm = firm.length > 0;
  const used = demands.filter(({ isWish }) => !isWish || (isFirm && !ROSTER_FILTERS[name].needsAll));
  const asked = isFirm
    ? chosenBy(used.filter(({ isRefusal }) => !isRefusal))
    : Object.keys(ROSTER_FILTERS[name].options ?? {});
  const value = asked.filter((choice) => !refused.includes(choice));
  // Colours that are not listed together must say the same.
  if (firm.some(({ list }) => chosenBy(firm.filter((other) => other.list === list)).length < chosenBy(firm).length))
    return null;
  // Clients call anyone a model, so the word asks for no kind of work.
  return used.length > 0 && value.length > 0 && !value.includes('model') && { value, used };
}

/** One value for two statements, as in "min 175" and "max 180"; null if they disagree. */
function combine(first, second) {
  if (!first || !second) return null;
  if (JSON.stringify(first) === JSON.stringify(second)) return first;
  const [one, other] = [first, second].map((value) => (Array.isArray(value) ? value[0] : value));
  const isNear = (end) =>
    (one[end] === null) === (other[end] === null) && Math.abs(one[end] - other[end]) <= ROUNDING_CM;
  if (one.units !== other.units && isNear('min') && isNear('max')) return first;
  const [lower, upper] = one.max === null ? [one, other] : [other, one];
  // "25-30, must be over 18".
  if (!lower.units && lower.max === null && LEGAL_AGES.includes(lower.min) && upper.min >= lower.min) return upper;
  if (lower.max !== null || upper.min !== null || lower.min > upper.max) return null;
  return Array.isArray(first) ? [`${lower.min}/${upper.max}`] : { ...lower, max: upper.max };
}

/** "36, but 38 will do" takes in both. "At least 175, ideally 178+" stays as it is. */
function widen(value, wish) {
  if (!value || !wish) return value;
  if (Array.isArray(value)) return [...new Set([...value, ...wish.filter((size) => typeof size === 'string')])];
  if (wish.min === null || wish.max === null) return value;
  return { ...value, min: value.min && Math.min(value.min, wish.min), max: value.max && Math.max(value.max, wish.max) };
}

function settleValues(demands, chart) {
  if (demands.every(({ onlyWidens }) => onlyWidens)) return null;
  const rankOf = ({ rank, isWish }) => rank ?? (isWish ? 0 : 1);
  const highest = Math.max(...demands.map(rankOf));
  const used = demands.filter((demand) => rankOf(demand) === highest);
  const wishes = demands.filter((demand) => demand.isWish && !used.includes(demand));
  const firm = used.map(({ valueFor }) => valueFor({ chart, isExact: wishes.length > 0 })).reduce(combine);
  const value = wishes.map(({ valueFor }) => valueFor({ chart, isExact: true })).reduce(widen, firm);
  return value && { value, used: [...used, ...wishes] };
}

/** Whether two sets of demands give different numbers for the same thing. */
export const contradict = (some, others) =>
  some.some((one) =>
    others.some((other) => {
      const values = [one, other].map((demand) => !demand.isWish && demand.valueFor?.());
      return one.name === other.name && values.every(Boolean) && !combine(...values);
    }),
  );

function joinOverlaps(spans) {
  return [...spans]
    .sort((a, b) => a.start - b.start)
    .reduce((joined, { start, end }) => {
      const last = joined.at(-1);
      if (last?.end >= start) last.end = Math.max(last.end, end);
      else joined.push({ start, end });
      return joined;
    }, []);
}

/** Then one of the two is about somebody else. */
const isChildOfAdultHeight = ({ age, heightCm }) => (age?.max ?? Infinity) <= 10 && heightCm?.min >= 155;

/** One person's demands as `{ filters, marks }`. Where they disagree, that filter is left out. */
export function settleDemands(demands) {
  const filters = {};
  const marks = [];
  for (const [name, { read, write }] of Object.entries(ROSTER_FILTERS)) {
    const own = demands.filter((demand) => demand.name === name);
    if (own.length === 0) continue;
    const settled = own[0].choices ? settleChoices(name, own) : settleValues(own, CHARTS[filters.gender]);
    // Read back as the form would, so that a brief can set nothing that a booker could not.
    const value = settled && read(write(settled.value), 'metric').value;
    if (!value) continue;
    filters[name] = value;
    marks.push(...settled.used);
  }
  if (isChildOfAdultHeight(filters))
    return settleDemands(demands.filter(({ name }) => name !== 'age' && name !== 'heightCm'));
  return { filters, marks: joinOverlaps(marks) };
}
