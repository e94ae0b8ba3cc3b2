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

test('the sweep packs everyone in order, and writes nothing while nobody changes', async () => {
  await addMembers(crowd(0, 1001).map((fields) => ({ ...fields, measuredAt: new Date() })));
  await runSweep(new Date());
  const [head, entries] = [await readHead(), await readIndex()];
  const sortKeys = entries.map(({ sortKey }) => sortKey);
  assert.equal(entries.length, 1001);
  assert.deepEqual(sortKeys, sortKeys.toSorted());
  assert.deepEqual(unpackEntries(head.get('bytes')), entries.slice(0, 25));

  await refreshRosterIndex();
  assert.deepEqual((await readHead()).updateTime, head.updateTime);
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

test('each photo stays with its member when a refresh moves them', async () => {
  const members = await addMembers(crowd(0, 3));
  await refreshRosterIndex();
  await addPerson({ fullName: 'Abay Acar' });
  await refreshRosterIndex();
  const packed = (await readAll('rosterPhotos')).map(({ photos }) => photos);
  const [first, ...others] = addPhotos(await readIndex(), packed).map(({ photoKey }) => photoKey);
  assert.deepEqual([first, others.sort()], [undefined, members.map(({ photoKey }) => photoKey).sort()]);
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
