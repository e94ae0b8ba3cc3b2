import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { readAll } from '../support/database.js';
import { addNotifications } from '../support/notifications.js';
import { actAs, addMembers } from '../support/people.js';
import { resetAgency } from '../support/stack.js';

const unreadOwners = async () =>
  (await readAll('notifications')).flatMap(({ read, memberId }) => (read ? [] : memberId));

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
