import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../functions/shared/days.js';
import { freshnessOf, isSizeRequestOpen, mayAskToMeasure } from '../../functions/shared/freshness.js';

const measuredAt = Date.parse('2027-01-01T09:00:00Z');
const after = (days, birthDate) => freshnessOf({ measuredAt, birthDate }, measuredAt + days * DAY_MS);

test('sizes go stale after 90 days, or 30 under the age of 18', () => {
  assert.deepEqual([after(89.99, '2000-01-01'), after(90, '2000-01-01')], ['fresh', 'stale']);
  assert.deepEqual([after(29.99, '2012-01-01'), after(30, '2012-01-01')], ['fresh', 'stale']);
  assert.deepEqual([after(89.99, null), after(90, null)], ['fresh', 'stale']);
  assert.equal(freshnessOf({}, measuredAt), 'missing');
});

test('an 18th birthday lengthens a running term, and does not revive one that ran out', () => {
  assert.equal(after(60, '2009-01-20'), 'fresh');
  assert.equal(after(60, '2009-02-10'), 'stale');
});

test('a request is open until the sizes are saved again', () => {
  assert.equal(isSizeRequestOpen({ measuredAt }, { measuredAt }), true);
  assert.equal(isSizeRequestOpen({ measuredAt }, { measuredAt: measuredAt + 1 }), false);
  assert.equal(isSizeRequestOpen({ measuredAt: null }, {}), true);
  assert.equal(isSizeRequestOpen({ measuredAt: null }, { measuredAt }), false);
  assert.equal(isSizeRequestOpen(null, {}), false);
});

test('staff may follow up a reminder at once, and their own request after a day', () => {
  const mayAsk = (askedBy, days) =>
    mayAskToMeasure({ measuredAt, askedBy, askedAt: measuredAt }, { measuredAt }, measuredAt + days * DAY_MS);
  assert.deepEqual([mayAsk('schedule', 0), mayAsk('staff', 0.99), mayAsk('staff', 1)], [true, false, true]);
});
