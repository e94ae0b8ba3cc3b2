import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { routeActions } from '../../functions/core/router.js';
import deletion from '../../functions/deletion/index.js';
import { remindOfDeletions } from '../../functions/deletion/reminders.js';
import { DAY_MS } from '../../functions/shared/days.js';
import { wordNotice } from '../../functions/shared/notices/index.js';
import { db, readAll, readRecord } from '../support/database.js';
import { askForDeletion } from '../support/deletion.js';
import { findTraces, readOnceQuiet } from '../support/everything.js';
import { mailTo } from '../support/mailbox.js';
import { addDebt } from '../support/payments.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { resetAgency } from '../support/stack.js';

let member, staff;

const statusOf = async ({ id }) => (await readRecord(`members/${id}`)).status;
const complete = (id, by = staff) => actAs(by, 'completeDeletion', { id });
const reject = (id, reason = 'Your contract runs until June.') => actAs(staff, 'rejectDeletion', { id, reason });
const remindAfter = (days) => remindOfDeletions(new Date(Date.now() + days * DAY_MS));

async function titlesTo({ id }) {
  const notices = await db.collection('notifications').where('memberId', '==', id).orderBy('createdAt').get();
  return notices.docs.map((notice) => wordNotice(notice.data()).title);
}

describe('deletion requests', () => {
  beforeEach(async () => {
    await resetAgency();
    [member, staff] = await Promise.all([addPerson(), addStaff()]);
  });

  test('a request marks the member and tells staff, and asking again makes no second one', async () => {
    const id = await askForDeletion(member);
    await askForDeletion(member);
    assert.equal(await statusOf(member), 'deletion_pending');
    assert.deepEqual(
      (await readAll('deletionRequests')).map((request) => [request.id, request.status]),
      [[id, 'pending']],
    );
    assert.deepEqual(await titlesTo(staff), ['New deletion request']);
  });

  test('asking needs the typed word, and asking, erasing and exporting a recent sign-in', async () => {
    const route = routeActions({ ...deletion.memberActions, ...deletion.staffActions }, { staffOnly: false });
    const afterSixMinutes = ({ id: uid, role }, action, input) =>
      route({ auth: { token: { uid, role, auth_time: Date.now() / 1000 - 360 } }, data: { action, input } });

    await assert.rejects(actAs(member, 'requestDeletion', { confirmation: 'yes' }), /Type the word DELETE/);
    const asked = afterSixMinutes(member, 'requestDeletion', { confirmation: 'DELETE', requestId: randomUUID() });
    await assert.rejects(asked, /password again/);
    const id = await askForDeletion(member);
    await assert.rejects(afterSixMinutes(staff, 'completeDeletion', { id }), /password again/);
    await assert.rejects(afterSixMinutes(member, 'exportOwnData'), /password again/);
    for (const action of ['eraseAccount', 'exportMemberData']) {
      await assert.rejects(afterSixMinutes(staff, action, { memberId: member.id }), /password again/);
    }
    await assert.rejects(complete(id, member), /Only agency staff/);
    assert.equal(await statusOf(member), 'deletion_pending');
  });

  test('no payment starts while deletion is pending, and completion waits for one under way', async () => {
    await addDebt(staff, member);
    const payment = await actAs(member, 'startCardPayment', { amount: '500' });
    const id = await askForDeletion(member);
    await assert.rejects(complete(id), /still with the bank/);
    assert.equal(await statusOf(member), 'deletion_pending');

    await actAs(member, 'cancelCardPayment', { id: payment.id });
    const another = actAs(member, 'startCardPayment', { amount: '500' });
    await assert.rejects(another, ({ details }) => details.reason === 'deletion-pending');
    await complete(id);
    assert.equal(await readRecord(`members/${member.id}`), null);
  });

  test('a rejection needs a reason, restores the member, tells them and is final', async () => {
    const id = await askForDeletion(member);
    await assert.rejects(reject(id, ' '), /cannot be empty/);
    await reject(id);
    assert.equal(await statusOf(member), 'active');
    assert.deepEqual(await titlesTo(member), ['Your deletion request was rejected']);

    await askForDeletion(member);
    await assert.rejects(complete(id), /was rejected/);
    await assert.rejects(reject(id), /already been decided/);
    assert.equal(await statusOf(member), 'deletion_pending');
  });

  test('a rejection does not let a deactivated member back in', async () => {
    const id = await askForDeletion(member);
    await actAs(staff, 'deactivateAccount', { memberId: member.id });
    await reject(id);
    assert.equal(await statusOf(member), 'inactive');
  });

  test('a staff account can be erased, unless it is the last active one', async () => {
    await assert.rejects(askForDeletion(staff), /last active staff/);
    const colleague = await addStaff({ fullName: 'Deniz Kaya' });
    await askForDeletion(member);
    const id = await askForDeletion(staff);
    await assert.rejects(askForDeletion(colleague), /last active staff/);

    await db.doc(`members/${colleague.id}`).update({ status: 'inactive' });
    await assert.rejects(complete(id), /last active staff/);
    await db.doc(`members/${colleague.id}`).update({ status: 'active' });
    await complete(id, colleague);
    assert.deepEqual(findTraces(await readOnceQuiet(), staff), []);
  });

  test('staff erase a former member unasked, but not one who is active, and no mail claims that they asked', async () => {
    const erase = (by = staff) => actAs(by, 'eraseAccount', { memberId: member.id });
    await addDebt(staff, member);
    await assert.rejects(erase(), /Deactivate it first/);
    await assert.rejects(erase(member), /Only agency staff/);
    await actAs(staff, 'deactivateAccount', { memberId: member.id });
    await Promise.all([erase(), erase()]);
    await erase();
    assert.deepEqual(findTraces(await readOnceQuiet(), member), []);
    assert.deepEqual(
      (await readAll('deletionRequests')).map(({ status }) => status),
      ['done'],
    );
    assert.ok((await mailTo(member.email)).every(({ subject }) => !subject.includes('deleted')));
  });

  test('staff cannot export the note about themselves', async () => {
    await Promise.all([staff, member].map(({ id }) => db.doc(`staffNotes/${id}`).set({ text: 'Often late' })));
    const notesOn = async ({ id }) => (await actAs(staff, 'exportMemberData', { memberId: id })).records.staffNotes;
    assert.deepEqual(
      [await notesOn(member), await notesOn(staff)],
      [[{ id: member.id, text: 'Often late' }], undefined],
    );
  });

  test('staff are reminded once each at seven days left, at one, and when it is overdue', async () => {
    await reject(await askForDeletion(member));
    await askForDeletion(member);
    for (const days of [22, 23, 23, 28, 29, 30, 45]) await remindAfter(days);
    assert.deepEqual((await titlesTo(staff)).slice(2), [
      'A deletion request is due within 7 days',
      'A deletion request is due within 1 day',
      'A deletion request is overdue',
    ]);
  });
});
