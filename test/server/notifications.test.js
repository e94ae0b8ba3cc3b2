import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { db, readAll } from '../support/database.js';
import { addNotifications } from '../support/notifications.js';
import { actAs, addMembers } from '../support/people.js';
import { addShoot, answer, bookingOf, changeShoot, dayFromToday } from '../support/shoots.js';
import { confirmedSizes, daysAgo } from '../support/sizes.js';
import { eventually, resetAgency } from '../support/stack.js';

const unreadOwners = async () =>
  (await readAll('notifications')).flatMap(({ read, memberId }) => (read ? [] : memberId));

const unreadTargets = async () =>
  (await readAll('notifications')).flatMap(({ read, target }) => (read ? [] : (target.id ?? target.screen)));

beforeEach(resetAgency);

test('only its recipient can mark a notification as read', async () => {
  const [member, staff] = await addMembers([{}, { role: 'staff' }]);
  await addNotifications(member, [{ id: 'first' }, { id: 'second' }]);
  const id = `first_${member.id}`;
  await assert.rejects(actAs(staff, 'markNotificationRead', { id }), /no longer exists/);
  assert.equal((await unreadOwners()).length, 2);
  await actAs(member, 'markNotificationRead', { id });
  assert.equal((await unreadOwners()).length, 1);
});

test("marking all as read goes past one batch, and leaves other people's alone", async () => {
  const [member, staff] = await addMembers([{}, { role: 'staff' }]);
  await addNotifications(staff, Array(401).fill({}));
  await addNotifications(member, [{}]);
  await actAs(staff, 'markAllNotificationsRead');
  assert.deepEqual(await unreadOwners(), [member.id]);
});

test("a screen reads only the caller's notifications of its record, and none newer than the phone had", async () => {
  const [member, other] = await addMembers([{}, {}]);
  const shown = { target: { screen: 'Shoot', id: 'knitwear' }, createdAt: new Date(1000) };
  await addNotifications(other, [shown]);
  await addNotifications(member, [
    { ...shown, id: 'shown' },
    { ...shown, createdAt: new Date(1001) },
    { ...shown, target: { screen: 'Shoot', id: 'denim' } },
    { ...shown, target: { screen: 'Event', id: 'knitwear' } },
  ]);
  await actAs(member, 'markScreenRead', { ...shown.target, upTo: 1000 });
  assert.deepEqual(
    (await readAll('notifications')).flatMap(({ id, read }) => (read ? id : [])),
    [`shown_${member.id}`],
  );
});

test('an answer reads the notifications of each day that it covers, unless it is refused', async () => {
  const [member, staff] = await addMembers([{}, { role: 'staff' }]);
  const days = [];
  for (const count of [3, 4, 5])
    days.push(await addShoot(staff, { date: dayFromToday(count), memberIds: [member.id] }));
  await changeShoot(staff, days[2], { callTime: '07:00' });
  await answer(member, days.slice(0, 2));
  await assert.rejects(answer(member, days[2]), /changed again/);
  assert.deepEqual(await unreadTargets(), [days[2].id, days[2].id]);
});

test('an answer that is stored is never reported as failed because its notifications could not be read', async (context) => {
  const [member, staff] = await addMembers([{}, { role: 'staff' }]);
  const shoot = await addShoot(staff, { memberIds: [member.id] });
  const everyQuery = Object.getPrototypeOf(db.collection('notifications').limit(1));
  const lookUp = context.mock.method(everyQuery, 'get', () => Promise.reject(new Error('unavailable')));
  await answer(member, shoot);
  lookUp.mock.restore();
  assert.deepEqual([(await bookingOf(member, shoot)).answer, await unreadTargets()], ['yes', [shoot.id]]);
});

test('confirming sizes reads the request for them, and leaves the one for polaroids', async () => {
  const [member, staff] = await addMembers([confirmedSizes(daysAgo(5)), { role: 'staff' }]);
  for (const topic of ['sizes', 'polaroids']) await actAs(staff, 'askForFresh', { topic, memberIds: [member.id] });
  await db.doc(`members/${member.id}`).update({ measuredAt: new Date() });
  await eventually(async () => assert.deepEqual(await unreadTargets(), ['Polaroids']));
});
