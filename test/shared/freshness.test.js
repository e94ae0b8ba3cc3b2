import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../functions/shared/days.js';
import {
  doubtedUpTo,
  findAwaitedParts,
  findDueSlots,
  freshnessOf,
  isRequestOpen,
  mayAskAgain,
} from '../../functions/shared/freshness.js';

const measuredAt = Date.parse('2027-01-01T09:00:00Z');
const day = (count) => measuredAt + count * DAY_MS;
const MEASURED = { heightCm: 178, measuredAt };
const after = (days, birthDate) => freshnessOf({ ...MEASURED, birthDate }, day(days));

const photographed = (days) => ({
  polaroids: Object.fromEntries(
    Object.entries(days).map(([slot, count]) => [slot, { key: slot, takenAt: day(count) }]),
  ),
});
const ask = (member, topic, askedBy, askedAt) => ({
  [topic]: { askedBy, askedAt, doubtedUpTo: doubtedUpTo(member, askedAt, topic, askedBy) },
});

test('sizes go stale after 90 days, or 30 under the age of 18', () => {
  assert.deepEqual([after(89.99, '2000-01-01'), after(90, '2000-01-01')], ['fresh', 'stale']);
  assert.deepEqual([after(29.99, '2012-01-01'), after(30, '2012-01-01')], ['fresh', 'stale']);
  assert.deepEqual([after(89.99, null), after(90, null)], ['fresh', 'stale']);
});

test('sizes that were never confirmed, or have all been cleared, are not fresh', () => {
  assert.deepEqual(
    [freshnessOf({ heightCm: 178 }, day(0)), freshnessOf({ measuredAt }, day(0))],
    ['missing', 'missing'],
  );
});

test('an 18th birthday lengthens a running term, and does not revive one that ran out', () => {
  assert.equal(after(60, '2009-01-20'), 'fresh');
  assert.equal(after(60, '2009-02-10'), 'stale');
});

test('a request is open until the sizes are confirmed again', () => {
  const isOpen = (asked, now) => isRequestOpen(ask(asked, 'sizes', 'staff', day(1)), now, 'sizes');
  assert.equal(isOpen(MEASURED, { ...MEASURED, measuredAt: measuredAt + 0.5 }), true);
  assert.equal(isOpen(MEASURED, { ...MEASURED, measuredAt: day(2) }), false);
  assert.deepEqual([isOpen({}, { heightCm: 178 }), isOpen({}, MEASURED)], [true, false]);
  assert.equal(isRequestOpen(ask({}, 'polaroids', 'staff', day(1)), {}, 'sizes'), false);
});

test('staff may follow up a reminder at once, and their own request after a day', () => {
  const mayAsk = (askedBy, days) =>
    mayAskAgain(ask(MEASURED, 'sizes', askedBy, day(90)), MEASURED, day(90 + days), 'sizes');
  assert.deepEqual([mayAsk('schedule', 0), mayAsk('staff', 0.99), mayAsk('staff', 1)], [true, false, true]);
});

test('polaroids are as old as the oldest, and count once face, half and full length are there', () => {
  const stateOn = (count, days, birthDate) =>
    freshnessOf({ ...photographed(days), birthDate }, day(count), 'polaroids');
  const set = { face: 80, half: 80, full: 80, side: 0 };
  assert.deepEqual([stateOn(179, set), stateOn(180, set)], ['fresh', 'stale']);
  assert.deepEqual([stateOn(89, set, '2018-01-01'), stateOn(90, set, '2018-01-01')], ['fresh', 'stale']);
  assert.equal(stateOn(1, { face: 0, half: 0, side: 0 }), 'missing');
});

test('staff wait for every polaroid to be new, and a reminder only for those that ran out', () => {
  const before = { face: 0, half: 1, full: 150 };
  const awaited = (askedBy, retaken) =>
    findAwaitedParts(
      ask(photographed(before), 'polaroids', askedBy, day(200)),
      photographed({ ...before, ...retaken }),
      'polaroids',
    );
  assert.deepEqual(awaited('staff', { face: 201 }), ['half', 'full']);
  assert.deepEqual(awaited('schedule', { face: 201 }), ['half']);
  assert.deepEqual(awaited('staff', { face: 201, half: 201, full: 201 }), []);
});

test('the slots to take are the empty, the out of date and those that staff asked for, in order', () => {
  const member = photographed({ face: 0, half: 150, full: 150, side: 150 });
  assert.deepEqual(findDueSlots(null, member, day(160)), ['hairUp']);
  assert.deepEqual(findDueSlots(null, member, day(200)), ['face', 'hairUp']);
  const retaken = photographed({ face: 161, half: 150, full: 150, side: 150 });
  const requests = ask(member, 'polaroids', 'staff', day(160));
  assert.deepEqual(findDueSlots(requests, retaken, day(161)), ['half', 'full', 'hairUp', 'side']);
});
