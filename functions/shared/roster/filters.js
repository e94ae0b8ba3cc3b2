import * as z from 'zod';
import { optionalInput, optionalLine } from '../fields.js';
import { FRESHNESS_STATES, freshnessOf } from '../freshness.js';
import { labelsOf, saying } from '../language.js';
import { LISTED_FIELDS } from '../measurements/catalogue.js';
import { ACCOUNT_KINDS, accountKindOf, GENDERS } from '../member.js';
import { SKILLS, SPOKEN_LANGUAGES, TALENTS } from '../talents.js';
import { ageFilter, choiceFilter, cityFilter, freeFilter, listFilter, measurementFilter } from './filterKinds.js';

const SHOWREEL = labelsOf('roster.showreel', ['given']);

const FILTERS = {
  gender: choiceFilter(saying('roster.filter.gender'), GENDERS, ({ gender }) => gender),
  talents: listFilter('talents', TALENTS, { needsAll: false }),
  age: ageFilter,
  ...Object.fromEntries(LISTED_FIELDS.map((field) => [field, measurementFilter(field)])),
  spokenLanguages: listFilter('spokenLanguages', SPOKEN_LANGUAGES, { needsAll: true }),
  skills: listFilter('skills', SKILLS, { needsAll: true }),
  showreel: choiceFilter(saying('profile.showreel'), SHOWREEL, ({ showreelUrl }) => showreelUrl && 'given'),
  city: cityFilter,
  freeOn: freeFilter,
  freshness: choiceFilter(saying('roster.filter.freshness'), FRESHNESS_STATES, (member, { now }) =>
    freshnessOf(member, now),
  ),
  account: choiceFilter(saying('roster.filter.account'), ACCOUNT_KINDS, accountKindOf),
};

const forEachFilter = (make) =>
  Object.fromEntries(Object.entries(FILTERS).map(([name, filter]) => [name, make(filter, name)]));

/**
 * Each filter has a `label()`, and can `read(text, units)` a value, `write(value)` it as text that reads back the same
 * in any units, and `show(value)` it in words. `judge(value, clock)` gives a function that says of a member: fits,
 * near, missing, busy or far; and `test(value, clock)` one that says only whether they fit. Where a member can be near,
 * `showOwn(member, value, clock)` words what they have. `clock` is `{ now, today, commitments }`.
 */
export const ROSTER_FILTERS = forEachFilter((filter) => ({
  ...filter,
  test(value, clock) {
    const judge = filter.judge(value, clock);
    return (member) => judge(member) === 'fits';
  },
}));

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
  return Object.entries(FILTERS)
    .filter(([name]) => filters[name])
    .map(([name, { show }]) => ({ name, words: show(filters[name]) }));
}
