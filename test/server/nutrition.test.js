import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MAX_RECOMMENDATIONS } from '../../functions/shared/nutrition.js';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { resetAgency } from '../support/stack.js';

let staff, member, other, leaving;
const save = (fields) =>
  actAs(staff, 'saveRecommendation', { memberId: member.id, category: 'lunch', text: 'Lentil soup', ...fields });

beforeEach(async () => {
  await resetAgency();
  [staff, member, other, leaving] = await addMembers([{ role: 'staff' }, {}, {}, { erasing: true }]);
});

test('a recommendation cannot move to another card, or be added for someone being erased', async () => {
  const { id } = await save();
  await assert.rejects(save({ id, memberId: other.id }), /no longer exists/);
  await assert.rejects(save({ memberId: leaving.id }), /erased/);
  assert.deepEqual(
    (await readAll('nutrition')).map(({ memberId }) => memberId),
    [member.id],
  );
});

test("of two staff who edit one text, the second does not erase the first one's", async () => {
  const opened = await save();
  const { revision } = await save({ ...opened, text: 'Lentil soup. Allergic to walnuts.' });
  await assert.rejects(save({ ...opened, text: 'Lentil soup and bread' }), /someone else has changed/);
  assert.match((await readRecord(`nutrition/${opened.id}`)).text, /Allergic/);
  await assert.doesNotReject(save({ ...opened, revision, text: 'Soup and bread. Allergic to walnuts.' }));
});

test('a full card refuses another recommendation, and can still be edited', async () => {
  const batch = db.batch();
  for (let place = 1; place < MAX_RECOMMENDATIONS; place++)
    batch.set(db.doc(`nutrition/${place}`), { memberId: member.id });
  await batch.commit();
  const { id } = await save();
  await assert.rejects(save(), /at most 60/);
  await save({ id, revision: 1, text: 'Bulgur' });
  assert.equal((await readRecord(`nutrition/${id}`)).text, 'Bulgur');
});
