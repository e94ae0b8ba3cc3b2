import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { runSweep } from '../../functions/areas.js';
import { refreshRosterIndex } from '../../functions/roster/rosterIndex.js';
import { addPhotos, unpackEntries } from '../../functions/shared/roster/entries.js';
import { crowd } from '../support/crowd.js';
import { db, readAll } from '../support/database.js';
import { askForDeletion } from '../support/deletion.js';
import { findTraces, readEverything } from '../support/everything.js';
import { actAs, addMembers, addPerson, addStaff } from '../support/people.js';
import { resetAgency } from '../support/stack.js';

beforeEach(resetAgency);

const readHead = () => db.doc('rosterIndex/head').get();
const readIndex = async () =>
  (await db.collection('rosterParts').get()).docs.flatMap((part) => unpackEntries(part.get('bytes')));

async function assertPhotosOf(members) {
  const [head, parts, photoParts] = await Promise.all([readHead(), readAll('rosterParts'), readAll('rosterPhotos')]);
  assert.equal(photoParts.length, parts.length);
  for (const { since } of [...parts, ...photoParts]) assert.deepEqual(since, head.get('since'));
  const photosById = (people) => new Map(people.map(({ id, photoKey }) => [id, photoKey ?? null]));
  const packed = photoParts.map(({ photos }) => photos);
  assert.deepEqual(photosById(addPhotos(await readIndex(), packed)), photosById(members));
}

test('the sweep packs everyone in order, writes nothing while nobody changes, and drops an emptied part', async () => {
  const [removed, ...others] = await addMembers(
    crowd(0, 1001).map((fields) => ({ ...fields, measuredAt: new Date() })),
  );
  await runSweep(new Date());
  const [head, entries] = [await readHead(), await readIndex()];
  const sortKeys = entries.map(({ sortKey }) => sortKey);
  assert.equal(entries.length, 1001);
  assert.deepEqual(sortKeys, sortKeys.toSorted());
  assert.deepEqual(unpackEntries(head.get('bytes')), entries.slice(0, 25));

  await refreshRosterIndex();
  assert.deepEqual((await readHead()).updateTime, head.updateTime);

  await db.doc(`members/${removed.id}`).delete();
  await refreshRosterIndex();
  await assertPhotosOf(others);
});

test('an edit and a new account go in without making open lists start again', async () => {
  const [member] = await addMembers(crowd(0, 3));
  await refreshRosterIndex();
  const edition = (await readHead()).get('edition');
  await actAs(await addStaff(), 'editMember', { memberId: member.id, changes: { fullName: 'Abay Acar' } });
  await refreshRosterIndex();
  const entries = await readIndex();
  assert.deepEqual([entries.length, entries[0].fullName], [4, 'Abay Acar']);
  assert.equal((await readHead()).get('edition'), edition);
});

test('each photo stays with its member as others come and are erased', async () => {
  const [leaving, ...staying] = await addMembers(crowd(0, 3).with(0, { ...crowd(0, 1)[0], fullName: 'Aba Giden' }));
  await refreshRosterIndex();
  const [staff, newcomer] = await Promise.all([addStaff(), addPerson({ fullName: 'Aba Gelen' })]);
  await refreshRosterIndex();
  await assertPhotosOf([leaving, ...staying, staff, newcomer]);
  await actAs(staff, 'completeDeletion', { id: await askForDeletion(leaving) });
  await assertPhotosOf([...staying, staff, newcomer]);
});

test('members written with an old stamp are found by their count', async () => {
  await addMembers(crowd(0, 3));
  await refreshRosterIndex();
  await addMembers(crowd(3, 5));
  await refreshRosterIndex();
  assert.equal((await readIndex()).length, 5);
});

test('erasure leaves no trace in it, also while the sweep is refreshing it', async () => {
  const [staff, leaving] = await Promise.all([addStaff(), addPerson()]);
  await refreshRosterIndex();
  const edition = (await readHead()).get('edition');
  const traces = findTraces(await readEverything(), leaving);
  assert.ok(traces.includes('rosterIndex/head') && traces.includes('rosterParts/0'));

  const id = await askForDeletion(leaving);
  await Promise.all([refreshRosterIndex(), actAs(staff, 'completeDeletion', { id })]);
  assert.deepEqual(findTraces(await readEverything(), leaving), []);
  assert.notEqual((await readHead()).get('edition'), edition);
});
