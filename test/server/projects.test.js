import assert from 'node:assert/strict';
import { before, beforeEach, describe, test } from 'node:test';
import { deleteDoc, doc, getDoc, updateDoc } from 'firebase/firestore';
import { memberData } from '../../functions/shoots/memberData.js';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { addDaysOff, addProject, addShoot, bookingOf, changeShoot, dayFromToday } from '../support/shoots.js';
import { resetAgency } from '../support/stack.js';

let staff, ipek, can, outsider, project, shoot;
const ownPath = (member, { id } = project) => `members/${member.id}/ownProjects/${id}`;

/** Also checks that they, and nobody else, hold a true copy of it. */
async function membersOf({ id }) {
  const { title, client, role, startDate, endDate, memberIds = [] } = (await readRecord(`projects/${id}`)) ?? {};
  const copies = (await db.collectionGroup('ownProjects').get()).docs.filter((copy) => copy.id === id);
  assert.deepEqual(
    Object.fromEntries(copies.map((copy) => [copy.ref.parent.parent.id, copy.data()])),
    Object.fromEntries(memberIds.map((memberId) => [memberId, { title, client, role, startDate, endDate }])),
  );
  return memberIds;
}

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

  test('the cast read a project without its members, someone outside it nothing, and nobody can write', async () => {
    const [asCast, asStaff] = [doc(firestoreOf(can), ownPath(can)), doc(firestoreOf(staff), `projects/${project.id}`)];
    await assertFails(getDoc(doc(firestoreOf(outsider), ownPath(can))));
    await assertFails(getDoc(doc(asCast.firestore, ownPath(ipek))));
    await assertFails(getDoc(doc(asCast.firestore, asStaff.path)));
    assert.deepEqual(await membersOf(project), [ipek.id, can.id]);
    for (const ref of [asCast, asStaff]) {
      await assertSucceeds(getDoc(ref));
      await assertFails(updateDoc(ref, { title: 'Mine' }));
      await assertFails(deleteDoc(ref));
    }
  });

  test('a project that the shoot editor made follows its days, until staff edit it', async () => {
    const days = { date: '2098-03-15', moreDays: [{ date: '2098-03-17' }] };
    const named = await addShoot(staff, { projectId: '', newTitle: 'Denim', ...days, memberIds: [can.id] });
    const outline = async () => {
      const { id, title, startDate, endDate } = await readRecord(`projects/${named.projectId}`);
      return [title, startDate, endDate, await membersOf({ id })];
    };
    const corrected = await changeShoot(staff, named, { projectId: '', newTitle: 'Denim', date: '2098-03-14' });
    assert.equal(corrected.projectId, named.projectId);
    assert.deepEqual(await outline(), ['Denim', '2098-03-14', '2098-03-17', [can.id]]);
    await addProject(staff, { id: named.projectId, revision: 1, title: 'Denim', startDate: '2098-03-01' });
    await changeShoot(staff, named, { date: '2098-03-20' });
    assert.deepEqual(await outline(), ['Denim', '2098-03-01', null, [can.id]]);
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
    assert.equal((await bookingOf(can, shoot)).shoot.projectTitle, 'Autumn knitwear');
    await assert.rejects(addProject(staff, { id: project.id, revision: 1 }), /someone else has changed/);
  });

  test('a project cannot end before it starts', () =>
    assert.rejects(addProject(staff, { endDate: dayFromToday(-1) }), /last day cannot be before the first/));

  test('a mistaken shoot is deleted and its cast told, and only then can the project go', async () => {
    await changeShoot(staff, shoot, { date: dayFromToday(2) });
    await assert.rejects(actAs(staff, 'deleteProject', { id: project.id }), /still has shoots/);
    await actAs(staff, 'deleteShoot', { id: shoot.id });
    assert.deepEqual(await membersOf(project), [ipek.id]);
    assert.equal((await bookingOf(can, shoot)).shoot.status, 'removed');
    const told = (await readAll('notifications')).filter(({ type }) => type === 'bookingRemoved');
    assert.deepEqual(told.map(({ memberId }) => memberId).sort(), [ipek.id, can.id].sort());
    await actAs(staff, 'deleteProject', { id: project.id });
    assert.deepEqual([await readRecord(`projects/${project.id}`), await membersOf(project)], [null, []]);
  });

  test('a cast of 200 is saved, and a project refuses its 201st person', async () => {
    const crowd = (await addMembers(Array.from({ length: 199 }, () => ({})))).map(({ id }) => id);
    await changeShoot(staff, shoot, { memberIds: [ipek.id, ...crowd] });
    assert.equal((await membersOf(project)).length, 200);
    await assert.rejects(addShoot(staff, { projectId: project.id, memberIds: [can.id] }), /would make 201/);
  });

  test("a member's export has their projects, bookings and days off, and names nobody else", async () => {
    await addDaysOff(can);
    const parts = await Promise.all(memberData.filter(({ read }) => read).map(({ read }) => read(can.id)));
    assert.deepEqual(
      parts.map(({ length }) => length),
      [1, 1, 1],
    );
    assert.equal(JSON.stringify(parts).includes(ipek.id), false);
  });

  test('someone being erased cannot be cast, and erasure leaves no trace of them', async () => {
    await addDaysOff(ipek);
    await db.doc(`members/${ipek.id}`).update({ erasing: true });
    await assert.rejects(addShoot(staff, { memberIds: [ipek.id] }), /no longer has an account/);
    for (const { erase } of [...memberData, ...memberData]) await erase(ipek.id);
    const left = JSON.stringify(await Promise.all(['projects', 'shoots', 'bookings', 'daysOff'].map(readAll)));
    assert.deepEqual([left.includes(ipek.id), left.includes(can.id)], [false, true]);
    assert.deepEqual(await membersOf(project), [can.id]);
  });
});
