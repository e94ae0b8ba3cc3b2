import { isBookable } from '../freshness.js';
import { t } from '../language.js';
import { LIMITS } from '../limits.js';
import { MEASUREMENTS } from '../measurements/catalogue.js';
import { sortKeyOf } from '../names.js';
import { ROSTER_FILTERS } from './filters.js';

const TWINS = ['cç', 'gğ', 'ıi', 'oö', 'sş', 'uü'].map(sortKeyOf);
/** Someone who is a little out in more ways than this is not near. */
const MOST_NEAR_MISSES = 2;
const MOST_GAPS_NAMED = 2;

function patternOf(word) {
  const choices = [...sortKeyOf(word)].map((letter) => TWINS.find((twins) => twins.includes(letter)) ?? letter);
  return new RegExp(choices.map((letters) => `[${letters.replace(/[\\\]^]/g, '\\$&')}]`).join(''), 'u');
}

/** Looks in the stored sort key, since folding thousands of names would take longer than a keystroke may. */
function nameTest(name) {
  const patterns = name
    .slice(0, LIMITS.nameLength)
    .split(/[\s.,-]/)
    .map(patternOf);
  // A bank statement's line often names a member by nothing but this code, broken wherever the bank likes.
  const line = name
    .slice(0, LIMITS.messageLength)
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase();
  return ({ sortKey, referenceCode }) =>
    line.includes(referenceCode) || patterns.every((pattern) => pattern.test(sortKey));
}

/**
 * Sorts accounts into `{ exact, near, busy }`, leaving out the rest. The near are a little out or lack a detail, and
 * come nearest first; the busy would fit if they were free. A name or reference code finds any account, but filters
 * find only members who can be booked, unless they ask for other accounts.
 */
export function searchRoster(accounts, { name = '', filters = {} }, clock) {
  const judges = Object.entries(filters)
    .filter(([, value]) => value)
    .map(([filter, value]) => ROSTER_FILTERS[filter].judge(value, clock));
  const needsBookable = judges.length > 0 && !filters.account;
  const isNamed = name ? nameTest(name) : () => true;
  const [exact, busy, nearByRank] = [[], [], []];

  function listFor(member) {
    const count = { near: 0, missing: 0, busy: 0 };
    for (const judge of judges) {
      const verdict = judge(member);
      if (verdict === 'far') return null;
      if (verdict !== 'fits') count[verdict] += 1;
    }
    const rank = count.near + count.missing * (MOST_NEAR_MISSES + 1);
    if (rank === 0) return count.busy ? busy : exact;
    return count.busy || count.near > MOST_NEAR_MISSES ? null : (nearByRank[rank] ??= []);
  }
  for (const member of accounts) {
    if ((!needsBookable || isBookable(member)) && isNamed(member)) listFor(member)?.push(member);
  }
  return { exact, near: nearByRank.flat(), busy };
}

/** Why a member is only near: "Height 174 cm", "Size not given". */
export function explainNearMatch(member, filters, clock) {
  const namesJudged = (verdict) =>
    Object.keys(filters).filter(
      (name) => filters[name] && ROSTER_FILTERS[name].judge(filters[name], clock)(member) === verdict,
    );
  const gaps = namesJudged('missing').map((name) =>
    t('roster.near.notGiven', { label: MEASUREMENTS[name]?.shortLabel ?? ROSTER_FILTERS[name].label() }),
  );
  return [
    ...namesJudged('near').map((name) => ROSTER_FILTERS[name].showOwn(member, filters[name], clock)),
    ...(gaps.length > MOST_GAPS_NAMED ? [t('roster.near.manyGaps', { count: gaps.length })] : gaps),
  ];
}
