import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { endOfDay } from '../../functions/core/time.js';
import { expirePerks } from '../../functions/perks/index.js';
import { readAll, readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { resetAgency } from '../support/stack.js';

let staff;
const save = (fields) =>
  actAs(staff, 'savePerk', { group: 'partner', title: 'Pilates', description: 'A free month', ...fields });
const statusOf = async ({ id }) => (await readRecord(`perks/${id}`)).status;

beforeEach(async () => {
  await resetAgency();
  [staff] = await addMembers([{ role: 'staff' }]);
});

test('a retry makes one perk, and an edit does not bring back a removed one', async () => {
  const requestId = randomUUID();
  const { id } = await save({ requestId });
  await save({ requestId });
  assert.equal((await readAll('perks')).length, 1);
  await actAs(staff, 'removePerk', { id });
  await assert.rejects(save({ id }), /no longer exists/);
});

test("a save that began before a colleague's is refused", async () => {
  const opened = await save();
  await save({ ...opened, code: 'MODA' });
  await assert.rejects(save({ ...opened, title: 'Yoga' }), /someone else has changed/);
});

test('a perk expires after its last day, unless it has none or gets a later one', async () => {
  const [dated, lasting] = await Promise.all([save({ validUntil: '2090-05-31' }), save({ validUntil: '' })]);
  await expirePerks(endOfDay('2090-05-30'));
  assert.equal(await statusOf(dated), 'active');
  await expirePerks(endOfDay('2090-05-31'));
  assert.deepEqual([await statusOf(dated), await statusOf(lasting)], ['expired', 'active']);
  assert.equal(await statusOf(await save({ ...dated, validUntil: '2091-05-31' })), 'active');
});
