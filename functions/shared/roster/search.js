import { isBookable } from '../freshness.js';
import { foldName, matchName } from '../names.js';
import { ROSTER_FILTERS } from './filters.js';

// A live list keeps the records that did not change, so a name is folded once.
const foldedNames = new WeakMap();

function foldedNameOf(member) {
  if (!foldedNames.has(member)) foldedNames.set(member, foldName(member.fullName));
  return foldedNames.get(member);
}

/**
 * The accounts that fit, in the order given. A name finds any account, but filters find only members who can be
 * booked, unless they ask for other accounts. `clock` is `{ now, today }`.
 */
export function searchRoster(accounts, { name = '', filters }, clock) {
  const tests = Object.entries(filters)
    .filter(([, value]) => value)
    .map(([filter, value]) => ROSTER_FILTERS[filter].test(value, clock));
  if (tests.length > 0 && !filters.account) tests.push(isBookable);
  if (name) {
    const matches = matchName(name);
    tests.push((member) => matches(foldedNameOf(member)));
  }
  return accounts.filter((member) => tests.every((test) => test(member)));
}
