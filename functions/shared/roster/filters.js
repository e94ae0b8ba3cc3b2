import * as z from 'zod';
import { ageOn } from '../days.js';
import { optionalInput, optionalLine } from '../fields.js';
import { FRESHNESS_STATES, freshnessOf } from '../freshness.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from '../measurements/catalogue.js';
import { readMeasurement } from '../measurements/read.js';
import { showMeasurement } from '../measurements/show.js';
import { ACCOUNT_STATUSES, GENDERS } from '../member.js';
import { foldName } from '../names.js';
import { tidyLine } from '../text.js';
import { isInRange, readAgeRange, readMeasurementRange, showRange } from './ranges.js';
import { sizesCoveredBy } from './sizes.js';

const { active, ...CLOSED_STATUSES } = ACCOUNT_STATUSES;
const ACCOUNT_KINDS = { staff: 'Staff', invited: 'Invited', ...CLOSED_STATUSES };

function accountKindOf({ status, mustChangePassword, role }) {
  if (status !== 'active') return status;
  return mustChangePassword ? 'invited' : role;
}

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
    if (!verdicts.has(text)) verdicts.set(text, Boolean(text) && judge(text));
    return verdicts.get(text);
  };
}

const choiceFilter = (label, options, valueOf, prefix) => ({
  label,
  prefix,
  options,
  read: (text) =>
    readAlternatives(text, (key) =>
      Object.hasOwn(options, key) ? { value: key } : { error: 'Choose from the list.' },
    ),
  write: (keys) => keys.join(','),
  show: (keys) => keys.map((key) => options[key]).join(' or '),
  test: (keys, clock) => (member) => keys.includes(valueOf(member, clock)),
});

function measurementFilter(field) {
  const { label, shortLabel: prefix = label, kind, options } = MEASUREMENTS[field];
  if (options) return choiceFilter(label, options, (member) => member[field], prefix);
  if (kind === 'size') {
    return {
      label,
      prefix,
      read: (text) => readAlternatives(text, (size) => readMeasurement(field, size)),
      write: (sizes) => sizes.join(' or '),
      test(sizes) {
        const wanted = sizes.flatMap(sizesCoveredBy);
        const fits = oncePerText((stated) => sizesCoveredBy(stated).some((size) => wanted.includes(size)));
        return (member) => fits(member[field]);
      },
    };
  }
  return {
    label,
    prefix,
    read: (text, units) => readMeasurementRange(field, text, units),
    write: (range) => showRange(range, (end) => showMeasurement(field, end, range.units)),
    test: (range) => (member) => isInRange(range, member[field]),
  };
}

const ageFilter = {
  label: 'Age',
  prefix: 'Age',
  read: readAgeRange,
  write: (range) => showRange(range),
  test: (range, clock) => (member) =>
    Boolean(member.birthDate) && isInRange(range, ageOn(member.birthDate, clock.today)),
};

// From the start of a word, or Muş would find Gümüşhane.
const asWords = (place) => ` ${foldName(place).replace(/[ /,.()-]+/g, ' ')}`;

const cityFilter = {
  label: 'City',
  read: (text) => readAlternatives(text, (value) => ({ value })),
  write: (cities) => cities.join(' or '),
  test(cities) {
    const isWanted = oncePerText((city) => cities.some((wanted) => asWords(city).includes(asWords(wanted).trimEnd())));
    return (member) => isWanted(member.address.city);
  },
};

const isFilterable = (field) => !MEASUREMENTS[field].isDiscreet && MEASUREMENTS[field].kind !== 'text';

/**
 * Each filter can `read(text, units)` a value, `write(value)` it as text that reads back the same in any units,
 * and make a `test(value, { now, today })` for members. One with `options` holds any number of their keys.
 */
export const ROSTER_FILTERS = {
  gender: choiceFilter('Gender', GENDERS, ({ gender }) => gender),
  age: ageFilter,
  ...Object.fromEntries(MEASUREMENT_FIELDS.filter(isFilterable).map((field) => [field, measurementFilter(field)])),
  city: cityFilter,
  freshness: choiceFilter('Sizes', FRESHNESS_STATES, (member, { now }) => freshnessOf(member, now)),
  account: choiceFilter('Only these accounts', ACCOUNT_KINDS, accountKindOf),
};

const forEachFilter = (make) =>
  Object.fromEntries(Object.entries(ROSTER_FILTERS).map(([name, filter]) => [name, make(filter, name)]));
const inputOf = ({ read }, units) => optionalLine().pipe(optionalInput((text) => read(text, units)));

/** Gives every filter's value, null for one that is not set. */
export const rosterFilterSchema = (units) => z.object(forEachFilter((filter) => inputOf(filter, units)));

/** The same for a link or a half-typed form: what cannot be read is not set. */
export const readRosterFilters = (typed, units) =>
  forEachFilter((filter, name) => (typed?.[name] && inputOf(filter, units).safeParse(typed[name]).data) || null);

export const writeRosterFilters = (filters) =>
  forEachFilter(({ write }, name) => (filters[name] ? write(filters[name]) : undefined));

/** The filters that are set, as `{ name, words }`. */
export function describeRosterFilters(filters) {
  return Object.entries(ROSTER_FILTERS)
    .filter(([name]) => filters[name])
    .map(([name, { prefix, write, show = write }]) => ({
      name,
      words: prefix ? `${prefix} ${show(filters[name])}` : show(filters[name]),
    }));
}
