import { isBookable } from '../freshness.js';
import { sortKeyOf } from '../names.js';
import { ROSTER_FILTERS } from './filters.js';

const TWINS = ['cç', 'gğ', 'ıi', 'oö', 'sş', 'uü'].map(sortKeyOf);

function patternOf(word) {
  const choices = [...sortKeyOf(word)].map((letter) => TWINS.find((twins) => twins.includes(letter)) ?? letter);
  return new RegExp(choices.map((letters) => `[${letters.replace(/[\\\]^]/g, '\\$&')}]`).join(''), 'u');
}

/** Looks in the stored sort key, since folding thousands of names would take longer than a keystroke may. */
function nameTest(name) {
  const patterns = name.split(/[\s.-]/).map(patternOf);
  // A bank statement's line often names a member by nothing but this code, broken wherever the bank likes.
  const line = name.replace(/[^a-z\d]/gi, '').toUpperCase();
  return ({ sortKey, referenceCode }) =>
    line.includes(referenceCode) || patterns.every((pattern) => pattern.test(sortKey));
}

/**
 * The accounts that fit, in the order given. A name or reference code finds any account, but filters find only
 * members who can be booked, unless they ask for other accounts. `clock` is `{ now, today }`.
 */
export function searchRoster(accounts, { name = '', filters }, clock) {
  const tests = Object.entries(filters)
    .filter(([, value]) => value)
    .map(([filter, value]) => ROSTER_FILTERS[filter].test(value, clock));
  if (tests.length > 0 && !filters.account) tests.push(isBookable);
  if (name) tests.push(nameTest(name));
  return accounts.filter((member) => tests.every((test) => test(member)));
}
