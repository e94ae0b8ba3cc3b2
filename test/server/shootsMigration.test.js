import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { answerStateOf } from '../../functions/shared/shoots/bookings.js';
import { callTermsOf, findTermChanges } from '../../functions/shared/shoots/terms.js';
import steps from '../../scripts/migration/shoots.js';
import { db, readAll, readRecord } from '../support/database.js';
import { loadFirstRelease } from '../support/firstRelease.js';
import { answer, bookingOf, changeShoot } from '../support/shoots.js';
import { resetAgency } from '../support/stack.js';
import { withoutTriggers } from '../support/triggers.js';

const readStored = () => Promise.all(['shoots', 'bookings', 'shootAcks', 'notifications'].map(readAll));

async function migrateShoots() {
  for (const step of steps) await step(new Date());
}

describe('shoots stored by the first release', () => {
  let agency;
  const ownBooking = (id) => bookingOf(agency.member, { id });

  before(async () => {
    await resetAgency();
    agency = await withoutTriggers(loadFirstRelease);
    const removal = agency.documents[`shootAcks/${agency.lostShootId}_${agency.member.id}`];
    await db.doc(`shootAcks/deleted_${agency.member.id}`).set({ ...removal, shootId: 'deleted' });
    await migrateShoots();
  });

  test('keep every acknowledgement, and what was still unanswered', async () => {
    const acks = Object.entries(agency.documents).filter(([path]) => path.startsWith('shootAcks/'));
    assert.equal(acks.length, 11);
    for (const [path, { isWaiting, seen, acknowledgedAt }] of acks) {
      const booking = await readRecord(path.replace('shootAcks', 'bookings'));
      assert.deepEqual(
        [booking.isWaiting, booking.seen, booking.answeredAt?.toDate() ?? null],
        [isWaiting, { ...seen, endTime: null }, acknowledgedAt],
      );
    }
    const { seen, shoot, memberId } = await ownBooking(agency.shootId);
    assert.deepEqual(findTermChanges(seen, callTermsOf(shoot, memberId)), [
      { field: 'callTime', from: '09:00', to: '06:30' },
    ]);
    assert.equal(answerStateOf(await ownBooking(agency.optionShootId)), 'holding');
    assert.deepEqual(await readAll('shootAcks'), []);
  });

  test('leave each member their projects', async () => {
    const projects = await readAll('projects');
    assert.ok(projects.some(({ memberIds }) => memberIds.includes(agency.member.id)));
    for (const { id, title, client, role, startDate, endDate, memberIds } of projects) {
      for (const memberId of memberIds) {
        const copy = await readRecord(`members/${memberId}/ownProjects/${id}`);
        assert.deepEqual(copy, { id, title, client, role, startDate, endDate });
      }
    }
  });

  test('are left alone by a second run, and by a save that changes nothing', async () => {
    const [shoots, ...rest] = await readStored();
    await migrateShoots();
    assert.deepEqual(await readStored(), [shoots, ...rest]);
    for (const shoot of shoots) await changeShoot(agency.staff, shoot, {});
    assert.deepEqual((await readStored()).slice(1), rest);
  });

  test('keep a removal for its answer, also from a shoot that was deleted', async () => {
    for (const id of [agency.lostShootId, 'deleted']) {
      const { shoot } = await ownBooking(id);
      assert.deepEqual([shoot.status, shoot.callTime, shoot.prepNotes], ['removed', '06:45', '']);
      await answer(agency.member, shoot, 'seen');
      assert.equal((await ownBooking(id)).isWaiting, false);
    }
  });
});
