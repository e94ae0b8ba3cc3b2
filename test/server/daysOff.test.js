import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { LIMITS } from '../../functions/shared/limits.js';
import { db, readAll } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { addDaysOff, dayFromToday } from '../support/shoots.js';
import { resetAgency } from '../support/stack.js';

let staff, ipek, can;

describe('days off', () => {
  beforeEach(async () => {
    await resetAgency();
    [staff, ipek, can] = await addMembers([{ role: 'staff' }, {}, {}]);
  });

  test('one day is a range of one, and a corrected retry replaces it', async () => {
    const request = { firstDay: '2098-03-15', requestId: randomUUID() };
    const first = await addDaysOff(ipek, request);
    assert.deepEqual([first.lastDay, first.addedBy], ['2098-03-15', 'member']);
    await addDaysOff(ipek, { ...request, reason: 'Exam' });
    assert.deepEqual(await readAll('daysOff'), [{ ...first, reason: 'Exam' }]);
  });

  test('staff can mark them for a member, and no other member can touch them', async () => {
    const marked = await addDaysOff(staff, { memberId: ipek.id });
    assert.deepEqual([marked.memberId, marked.addedBy], [ipek.id, 'staff']);
    await assert.rejects(addDaysOff(can, { id: marked.id, memberId: ipek.id }), /no longer exists/);
    await actAs(can, 'removeDaysOff', { id: marked.id, memberId: ipek.id });
    assert.deepEqual(await readAll('daysOff'), [marked]);
    await actAs(ipek, 'removeDaysOff', { id: marked.id });
    assert.deepEqual(await readAll('daysOff'), []);
  });

  test('past days and too many periods are refused', async () => {
    await assert.rejects(addDaysOff(ipek, { firstDay: dayFromToday(-2) }), /today or a later day/);
    const { id, ...range } = await addDaysOff(ipek);
    const batch = db.batch();
    for (let count = 1; count < LIMITS.daysOffRanges; count += 1) batch.set(db.collection('daysOff').doc(), range);
    await batch.commit();
    await assert.rejects(addDaysOff(ipek), /At most 100 coming periods/);
    assert.equal((await addDaysOff(ipek, { id, reason: 'Exam' })).reason, 'Exam');
  });
});
