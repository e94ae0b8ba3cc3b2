import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tellFollowers } from '../../functions/areas.js';
import { Timestamp } from '../../functions/core/admin.js';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addMembers, addStaff } from '../support/people.js';
import { bornYearsAgo } from '../support/sizes.js';
import { eventually } from '../support/stack.js';

const logOf = (member) => readAll(`members/${member.id}/measurementLog`);

const deliver = (member, id, time, before, after) =>
  tellFollowers({
    id,
    params: { memberId: member.id },
    data: { before: { data: () => before }, after: { data: () => after, updateTime: Timestamp.fromMillis(time) } },
  });

test('a save is logged with what changed, when and by whom', async () => {
  const [member] = await addMembers([{ waistCm: 60, hipsCm: 89, marks: 'Scar' }]);
  const changes = { waistCm: 61, hipsCm: 89, size: '36', marks: null };
  await actAs(await addStaff(), 'editMember', { memberId: member.id, changes });

  await eventually(async () => assert.equal((await logOf(member)).length, 1));
  const [{ id, ...entry }] = await logOf(member);
  assert.deepEqual(entry, {
    memberId: member.id,
    at: (await db.doc(`members/${member.id}`).get()).updateTime,
    by: 'staff',
    changes: { waistCm: { from: 60, to: 61 }, size: { from: null, to: '36' }, marks: { from: 'Scar', to: null } },
    changesSizes: true,
  });
});

test('a repeated or late event adds no second entry, and keeps its own time', async () => {
  const [member] = await addMembers([{}]);
  const first = () => deliver(member, 'a', 1000, { waistCm: 60 }, { waistCm: 61, measuredBy: 'member' });
  await deliver(member, 'b', 2000, {}, { hairColor: 'red', measuredBy: 'staff' });
  await first();
  await first();
  assert.deepEqual(
    (await logOf(member)).map(({ at, by, changesSizes }) => [at.toMillis(), by, changesSizes]),
    [
      [1000, 'member', true],
      [2000, 'staff', false],
    ],
  );
});

test('nothing is logged without a real change, or for a member who is being erased or is gone', async () => {
  const [member, erasing] = await addMembers([{}, { erasing: true }]);
  const gone = { id: 'gone' };
  await deliver(member, 'a', 1000, { waistCm: 60 }, { waistCm: 60, hipsCm: null, measuredAt: Timestamp.now() });
  for (const other of [erasing, gone]) await deliver(other, 'a', 1000, {}, { waistCm: 60, measuredBy: 'member' });
  assert.deepEqual(await Promise.all([member, erasing, gone].map(logOf)), [[], [], []]);
});

test('logging a change writes nothing back to the member', async () => {
  const measuredAt = Timestamp.fromMillis(500);
  const [member] = await addMembers([{ measuredAt }]);
  const before = await readRecord(`members/${member.id}`);
  await deliver(
    member,
    'a',
    1000,
    { measuredAt, measuredBy: 'staff' },
    { measuredAt, measuredBy: 'member', headCm: 55 },
  );
  assert.equal((await logOf(member)).length, 1);
  assert.deepEqual(await readRecord(`members/${member.id}`), before);
});

test("a minor's bra size leaves no entry when it goes", async () => {
  const [member] = await addMembers([{}]);
  await deliver(member, 'a', 1000, { braSize: '70A' }, { braSize: null, birthDate: bornYearsAgo(15) });
  assert.deepEqual(await logOf(member), []);
});
