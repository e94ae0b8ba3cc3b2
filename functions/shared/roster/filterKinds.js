import { ADULT_AGE, ageOn, daysBetween, readDay, showDay } from '../days.js';
import { showList, t } from '../language.js';
import { LIMITS } from '../limits.js';
import { MEASUREMENTS } from '../measurements/catalogue.js';
import { showMeasurement } from '../measurements/show.js';
import { sizeChartOf } from '../measurements/wearer.js';
import { foldName } from '../names.js';
import { isBusy } from '../shoots/clashes.js';
import { tidyLine } from '../text.js';
import { distanceFrom, readAgeRange, readMeasurementRange, showRange, writeRange } from './ranges.js';
import { countSizesApart, readWantedSize } from './sizes.js';

/** How far out someone may be and still be near, by the kind of measurement. */
const NEAR = { height: 2, length: 2, shoe: 1, jeans: 1, size: 1, age: 1 };

// The nudge keeps 62.1 − 60.1, which is 2.000…1, near.
const verdictAt = (distance, kind) => (distance === 0 ? 'fits' : distance <= NEAR[kind] + 1e-9 ? 'near' : 'far');

const showAlternatives = (words) => words.reduce((first, second) => t('roster.either', { first, second }));

function readAlternatives(text, readOne) {
  const parts = text.split(/[,;]| or | veya /i).map(tidyLine);
  const readings = parts.filter(Boolean).map(readOne);
  const values = readings.map(({ value }) => value);
  return readings.find(({ error }) => error) ?? { value: values.length > 0 ? values : null };
}

/** Thousands of members share a few dozen cities and sizes, so each spelling is judged once. */
function oncePerText(judge) {
  const verdicts = new Map();
  return (text) => {
    if (!verdicts.has(text)) verdicts.set(text, text ? judge(text) : 'missing');
    return verdicts.get(text);
  };
}

/** Holds any number of the keys of `options`, and finds those whose `valueOf(member, clock)` is one of them. */
export const choiceFilter = (label, options, valueOf) => ({
  label,
  options,
  read: (text) =>
    readAlternatives(text, (key) => (Object.hasOwn(options, key) ? { value: key } : { error: t('input.choose') })),
  write: (keys) => keys.join(','),
  show: (keys) => showAlternatives(keys.map((key) => options[key])),
  judge: (keys, clock) => (member) => {
    const value = valueOf(member, clock);
    return keys.includes(value) ? 'fits' : value ? 'far' : 'missing';
  },
});

/** For a member's list. An actor or a host will do, but a job in English and German `needsAll`. */
export const listFilter = (field, options, { needsAll }) => ({
  ...choiceFilter(() => t(`roster.filter.${field}`), options),
  needsAll,
  show: (keys) => (needsAll ? showList : showAlternatives)(keys.map((key) => options[key])),
  judge: (keys) => (member) => {
    if (!member[field]?.length) return 'missing';
    return keys[needsAll ? 'every' : 'some']((key) => member[field].includes(key)) ? 'fits' : 'far';
  },
});

const labelled = (field, value) =>
  field === 'size'
    ? t('roster.chip.size', { value })
    : t('roster.chip.measurement', { label: MEASUREMENTS[field].shortLabel, value });

function colorFilter(field) {
  const { options } = MEASUREMENTS[field];
  const filter = choiceFilter(null, options, (member) => member[field]);
  function show(keys) {
    const others = Object.keys(options).filter((key) => !keys.includes(key));
    const isRefusal = others.length > 0 && others.length < keys.length / 2;
    const value = isRefusal ? t('roster.chip.except', { value: filter.show(others) }) : filter.show(keys);
    return t('roster.chip.color', { label: MEASUREMENTS[field].shortLabel, value });
  }
  return { ...filter, show };
}

function sizeFilter(field) {
  const chartOf = (member, today) => (sizeChartOf(member, today) === 'men' ? 'men' : 'women');
  // A man's clothing size is his jacket's.
  const statedBy = (member, chart) => member[field] || (field === 'suitSize' && chart === 'men' && member.size);
  const showOne = (size) => (typeof size === 'string' ? showMeasurement(field, size) : showRange(size));
  return {
    read: (text) => readAlternatives(text, (size) => readWantedSize(field, size)),
    write: (sizes) => sizes.map((size) => (typeof size === 'string' ? size : writeRange(size))).join(', '),
    show: (sizes) => labelled(field, showAlternatives(sizes.map(showOne))),
    showOwn: (member, _, { today }) => labelled(field, showOne(statedBy(member, chartOf(member, today)))),
    judge(sizes, { today }) {
      const judgeOn = (chart) => oncePerText((stated) => verdictAt(countSizesApart(sizes, stated, chart), 'size'));
      const judges = { women: judgeOn('women'), men: judgeOn('men') };
      return (member) => {
        const chart = chartOf(member, today);
        return judges[chart](statedBy(member, chart));
      };
    },
  };
}

function quantityFilter(field) {
  const showIn = (units) => (value) => showMeasurement(field, value, units);
  const { kind } = MEASUREMENTS[field];
  return {
    read: (text, units) => readMeasurementRange(field, text, units),
    write: (range) => writeRange(range, showIn(range.units)),
    show: (range) => labelled(field, showRange(range, showIn(range.units))),
    showOwn: (member, { units }) => labelled(field, showIn(units)(member[field])),
    judge: (range) => (member) => (member[field] ? verdictAt(distanceFrom(range, member[field]), kind) : 'missing'),
  };
}

export function measurementFilter(field) {
  const filterOf = { choice: colorFilter, size: sizeFilter }[MEASUREMENTS[field].kind] ?? quantityFilter;
  return { ...filterOf(field), label: () => MEASUREMENTS[field].label };
}

export const ageFilter = {
  label: () => t('roster.filter.age'),
  read: readAgeRange,
  write: (range) => writeRange(range),
  show: (range) => t('roster.chip.age', { value: showRange(range) }),
  showOwn: ({ birthDate }, _, { today }) => t('roster.chip.age', { value: ageOn(birthDate, today) }),
  judge:
    (range, { today }) =>
    ({ birthDate }) => {
      if (!birthDate) return 'missing';
      const age = ageOn(birthDate, today);
      // A child is never nearly old enough for an adult's job.
      return age < ADULT_AGE && range.min >= ADULT_AGE ? 'far' : verdictAt(distanceFrom(range, age), 'age');
    },
};

// From the start of a word, or Muş would find Gümüşhane.
const asWords = (place) => ` ${foldName(place).replace(/[ /,.()-]+/g, ' ')}`;

export const cityFilter = {
  label: () => t('roster.filter.city'),
  read: (text) => readAlternatives(text, (value) => ({ value })),
  write: (cities) => cities.join(', '),
  show: showAlternatives,
  judge(cities) {
    const isWanted = (city) => cities.some((wanted) => asWords(city).includes(asWords(wanted).trimEnd()));
    const judgeCity = oncePerText((city) => (isWanted(city) ? 'fits' : 'far'));
    return (member) => judgeCity(member.address?.city);
  },
};

/** Holds `{ from, to }`, written as one day or two with a slash. Its clock needs the `commitments` on those days. */
export const freeFilter = {
  label: () => t('roster.filter.freeOn'),
  read(text) {
    const readings = text.split('/', 2).filter(Boolean).sort().map(readDay);
    const [from, to] = [readings[0]?.value, readings.at(-1)?.value];
    if (!from || !to) return { error: t('input.unrealDay') };
    const max = LIMITS.freeOnDays;
    return daysBetween(from, to) < max ? { value: { from, to } } : { error: t('roster.refusal.tooManyDays', { max }) };
  },
  write: ({ from, to }) => (from === to ? from : `${from}/${to}`),
  show({ from, to }) {
    const first = from.slice(0, 7) === to.slice(0, 7) ? Number(from.slice(8)) : showDay(from);
    return t('roster.chip.freeOn', { days: from === to ? showDay(to) : `${first}–${showDay(to)}` });
  },
  judge:
    (_, { commitments }) =>
    ({ id }) =>
      isBusy(commitments?.get(id)) ? 'busy' : 'fits',
};
