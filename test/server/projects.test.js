import assert from 'node:assert/strict';
import { before, beforeEach, describe, test } from 'node:test';
import { collection, deleteDoc, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { removeFromCasts } from '../../functions/shoots/removeFromCasts.js';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { addProject, addShoot, changeShoot, dayFromToday } from '../support/shoots.js';
import { resetAgency } from '../support/stack.js';

let staff, ipek, can, outsider, project, shoot;
const membersOf = async ({ id }) => (await readRecord(`projects/${id}`)).memberIds;

describe('projects and their casts', () => {
  before(resetAgency);
  beforeEach(async () => {
    [staff, ipek, can, outsider] = await addMembers([{ role: 'staff' }, {}, {}, {}]);
    project = await addProject(staff, { memberIds: [ipek.id] });
    shoot = await addShoot(staff, {
      projectId: project.id,
      date: dayFromToday(-2),
      memberIds: [ipek.id, can.id],
      ownCalls: [{ memberId: ipek.id, time: '10:00' }],
    });
  });

  test('the cast and staff can read, someone outside it sees nothing, and nobody can write', async () => {
    const paths = [`shoots/${shoot.id}`, `projects/${project.id}`, `shootAcks/${shoot.id}_${can.id}`];
    const [asCast, asStaff, asOutsider] = [can, staff, outsider].map((person) => firestoreOf(person));
    for (const path of paths) {
      await assertFails(getDoc(doc(asOutsider, path)));
      for (const client of [asCast, asStaff]) {
        await assertSucceeds(getDoc(doc(client, path)));
        await assertFails(updateDoc(doc(client, path), { isWaiting: false }));
        await assertFails(deleteDoc(doc(client, path)));
      }
    }
    await assertFails(getDoc(doc(asCast, `shootAcks/${shoot.id}_${ipek.id}`)));
    const shootsOf = ({ id }) =>
      getDocs(query(collection(asOutsider, 'shoots'), where('memberIds', 'array-contains', id)));
    assert.equal((await shootsOf(outsider)).size, 0);
    await assertFails(shootsOf(can));
  });

  test('a project is open to those listed on it and to its casts, for as long as they are cast', async () => {
    await addProject(staff, { id: project.id, revision: 1, memberIds: [outsider.id] });
    assert.deepEqual(await membersOf(project), [outsider.id, ipek.id, can.id]);
    await changeShoot(staff, shoot, { memberIds: [can.id] });
    assert.deepEqual(await membersOf(project), [outsider.id, can.id]);

    const other = await addProject(staff, { title: 'Denim' });
    const moved = await changeShoot(staff, shoot, { projectId: other.id });
    assert.deepEqual([await membersOf(project), await membersOf(other)], [[outsider.id], [can.id]]);
    assert.equal(moved.projectTitle, 'Denim');
  });

  test('a new title reaches the shoots and makes an open editor of the project stale, but not theirs', async () => {
    await addProject(staff, { id: project.id, revision: 1, title: 'Autumn knitwear' });
    const { projectTitle, revision } = await readRecord(`shoots/${shoot.id}`);
    assert.deepEqual([projectTitle, revision], ['Autumn knitwear', shoot.revision]);
    await assert.rejects(addProject(staff, { id: project.id, revision: 1 }), /someone else has changed this project/);
  });

  test('a project cannot end before it starts', () =>
    assert.rejects(addProject(staff, { endDate: dayFromToday(-1) }), /last day cannot be before the first/));

  test('a mistaken shoot is deleted and its cast told, and only then can the project go', async () => {
    await changeShoot(staff, shoot, { date: dayFromToday(2) });
    await assert.rejects(actAs(staff, 'deleteProject', { id: project.id }), /still has shoots/);
    await actAs(staff, 'deleteShoot', { id: shoot.id });
    assert.deepEqual(await membersOf(project), [ipek.id]);
    assert.equal((await readRecord(`shootAcks/${shoot.id}_${can.id}`)).removal.callTime, '09:00');
    const told = (await readAll('notifications')).filter(({ title }) => /no longer booked/.test(title));
    assert.deepEqual(told.map(({ memberId }) => memberId).sort(), [ipek.id, can.id].sort());
    await actAs(staff, 'deleteProject', { id: project.id });
    assert.equal(await readRecord(`projects/${project.id}`), null);
  });

  test('a cast of 200 is saved, and a project refuses its 201st person', async () => {
    const crowd = (await addMembers(Array.from({ length: 199 }, () => ({})))).map(({ id }) => id);
    await changeShoot(staff, shoot, { memberIds: [ipek.id, ...crowd] });
    assert.equal((await membersOf(project)).length, 200);
    await assert.rejects(addShoot(staff, { projectId: project.id, memberIds: [can.id] }), /would make 201/);
  });

  test('someone being erased cannot be cast, and erasure leaves no trace of them', async () => {
    await db.doc(`members/${ipek.id}`).update({ erasing: true });
    await assert.rejects(addShoot(staff, { memberIds: [ipek.id] }), /no longer has an account/);
    await removeFromCasts(ipek.id);
    await removeFromCasts(ipek.id);
    const left = JSON.stringify(await Promise.all(['projects', 'shoots', 'shootAcks'].map(readAll)));
    assert.deepEqual([left.includes(ipek.id), left.includes(can.id)], [false, true]);
  });
});
