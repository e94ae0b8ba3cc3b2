import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { withMillis } from '../../functions/freshness/sendRequests.js';
import { isRequestOpen } from '../../functions/shared/freshness.js';
import { MEASUREMENT_FIELDS } from '../../functions/shared/measurements/catalogue.js';
import steps from '../../scripts/migration/measurements.js';
import { db, readAll, readRecord } from '../support/database.js';
import { loadFirstRelease } from '../support/firstRelease.js';
import { addMembers } from '../support/people.js';
import { bornYearsAgo, daysAgo, KEY_SIZES } from '../support/sizes.js';
import { resetAgency } from '../support/stack.js';

const [earlier, measuredAt] = [200, 100].map(daysAgo);
const SAVED = { ...KEY_SIZES, measuredAt, measuredBy: 'member' };

async function migrateTwice() {
  const readEverything = () => Promise.all(['members', 'freshnessRequests'].map((path) => readAll(path)));
  for (const step of steps) await step(new Date());
  const once = await readEverything();
  for (const step of steps) await step(new Date());
  assert.deepEqual(await readEverything(), once);
}

beforeEach(resetAgency);

test('the first release keeps every measurement, its date and its requests', async () => {
  const { members, documents } = await loadFirstRelease();
  await migrateTwice();
  const sizesOf = (member) => MEASUREMENT_FIELDS.map((field) => member[field]);
  for (const before of members) {
    const after = await readRecord(`members/${before.id}`);
    assert.deepEqual([sizesOf(after), after.measuredAt.toDate()], [sizesOf(before), before.measuredAt]);
    assert.match(after.confirmedBy, /member|staff/);
  }
  const asked = Object.keys(documents).filter((path) => path.startsWith('sizeRequests/'));
  assert.ok(asked.length > 0);
  assert.deepEqual(
    (await readAll('freshnessRequests')).map(({ id }) => `sizeRequests/${id}`),
    asked.sort(),
  );
});

test('whoever confirmed the sizes in format 1 is stored as their confirmer', async () => {
  await addMembers([
    { id: 'a', ...SAVED },
    { id: 'b', ...SAVED, confirmation: { measuredAt, by: 'staff' } },
    { id: 'c', ...SAVED, confirmation: { measuredAt: earlier, by: 'staff' } },
    { id: 'd', hairColor: 'red', measuredBy: 'member' },
  ]);
  await migrateTwice();
  const members = await readAll('members');
  assert.deepEqual(
    members.map(({ confirmedBy }) => confirmedBy),
    ['member', 'staff', 'member', undefined],
  );
  assert.ok(members.every((member) => !('confirmation' in member)));
});

test('a request for sizes stays open or answered', async () => {
  const doubted = { open: measuredAt, answered: earlier, first: null };
  for (const [id, time] of Object.entries(doubted)) {
    await addMembers([{ id, ...SAVED }]);
    await db.doc(`sizeRequests/${id}`).set({ memberId: id, askedBy: 'staff', askedAt: new Date(), measuredAt: time });
  }
  await db.doc('sweeps/freshness').set({ day: '2027-01-01', resumeAfter: [measuredAt, 'open'] });
  await migrateTwice();
  for (const id of Object.keys(doubted)) {
    const [requests, member] = (await db.getAll(db.doc(`freshnessRequests/${id}`), db.doc(`members/${id}`))).map(
      withMillis,
    );
    assert.equal(isRequestOpen(requests, member, 'sizes'), id === 'open');
  }
  assert.deepEqual([await readAll('sizeRequests'), await readRecord('sweeps/freshness')], [[], null]);
});

test("a minor's bra size leaves the profile and its history, and an adult's stays", async () => {
  const move = { from: null, to: '70A' };
  const people = await addMembers(
    [16, 18].map((age) => ({ id: `aged-${age}`, birthDate: bornYearsAgo(age), braSize: '70A' })),
  );
  for (const { id } of people) {
    await db.doc(`members/${id}/measurementLog/a`).set({ changes: { braSize: move } });
    await db.doc(`members/${id}/measurementLog/b`).set({ changes: { braSize: move, size: move } });
  }
  await migrateTwice();
  const loggedOf = async (id) =>
    (await readAll(`members/${id}/measurementLog`)).map(({ changes }) => Object.keys(changes).sort());
  assert.deepEqual(
    (await readAll('members')).map(({ braSize }) => braSize),
    [null, '70A'],
  );
  assert.deepEqual(await loggedOf('aged-16'), [['size']]);
  assert.deepEqual(await loggedOf('aged-18'), [['braSize'], ['braSize', 'size']]);
});
