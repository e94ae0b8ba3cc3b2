import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, describe, test } from 'node:test';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { tallyAnswers } from '../../functions/shared/shoots/bookings.js';
import { listDays } from '../../functions/shared/shoots/daysOff.js';
import { nameShootDay } from '../../functions/shared/shoots/terms.js';
import { db, readAll } from '../support/database.js';
import { mailTo, setMailOutage } from '../support/mailbox.js';
import { actAs, addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { sendAllMail } from '../support/shootHistories.js';
import {
  addShoot,
  answer,
  bookingOf,
  callIn,
  changeShoot,
  daysOfJob,
  noticesOf,
  setStatus,
} from '../support/shoots.js';
import { resetAgency } from '../support/stack.js';

let staff, ipek, can, nil, days;
const datesFrom = (first, last) => listDays(first, last).map((date) => ({ date }));
const titlesOf = async (person) => (await noticesOf(person)).map(({ title }) => title.replaceAll(' 2098', ''));
const statusesOf = (member) => Promise.all(days.map(async (day) => (await bookingOf(member, day))?.shoot.status));
const namesOf = (member) => Promise.all(days.map(async (day) => nameShootDay((await bookingOf(member, day)).shoot)));

describe('a job of three days', () => {
  before(resetAgency);
  beforeEach(async () => {
    [staff, ipek, can, nil] = await addMembers([{ role: 'staff' }, {}, {}, {}]);
    const first = await addShoot(staff, {
      status: 'option',
      date: '2098-03-12',
      moreDays: datesFrom('2098-03-13', '2098-03-14'),
      memberIds: [ipek.id, can.id, nil.id],
      prepNotes: 'Door code 4711',
    });
    days = await daysOfJob(first);
  });

  test('is one notice and one answer, and one more to confirm', async () => {
    await answer(ipek, days);
    assert.deepEqual(await Promise.all(days.map(async (day) => (await bookingOf(ipek, day)).isWaiting)), [
      false,
      false,
      false,
    ]);
    await setStatus(staff, days[1], [ipek], 'confirmed', { wholeJob: true });
    assert.deepEqual(await titlesOf(ipek), [
      'You are on option for a shoot on 12 March – 14 March (3 days)',
      'Your shoot on 12 March – 14 March (3 days) is confirmed',
    ]);
    assert.deepEqual(await statusesOf(ipek), ['confirmed', 'confirmed', 'confirmed']);
    assert.deepEqual([await statusesOf(can), (await titlesOf(can)).length], [['option', 'option', 'option'], 1]);
  });

  test('is cancelled in one notice, but a day that had moved is named with the one that was agreed', async () => {
    await answer(can, await changeShoot(staff, days[2], { date: '2098-03-20' }));
    await actAs(staff, 'cancelShoot', { id: days[0].id, wholeJob: true });
    assert.deepEqual((await titlesOf(can)).slice(2), ['Your shoot on 12 March – 20 March (3 days) is cancelled']);
    assert.deepEqual((await titlesOf(ipek)).slice(2).sort(), [
      'Your shoot on 12 March – 13 March (2 days) is cancelled',
      'Your shoot on 14 March (moved to 20 March) is cancelled',
    ]);
  });

  test('numbers its shoot days, without a fitting or a cancelled day', async () => {
    const { id: besideId, projectId, memberIds } = days[0];
    days.unshift(await addShoot(staff, { besideId, projectId, memberIds, kind: 'fitting', date: '2098-03-10' }));
    assert.deepEqual(await namesOf(can), ['Fitting', 'Shoot · Day 1 of 3', 'Shoot · Day 2 of 3', 'Shoot · Day 3 of 3']);
    await changeShoot(staff, days[1], { status: 'cancelled' });
    assert.deepEqual(await namesOf(can), ['Fitting', 'Shoot', 'Shoot · Day 1 of 2', 'Shoot · Day 2 of 2']);
  });

  test('a repeated or corrected save makes no day twice', async () => {
    const request = { projectId: days[0].projectId, date: '2098-04-01', requestId: randomUUID() };
    const moreDays = datesFrom('2098-04-01', '2098-04-02');
    await addShoot(staff, { ...request, moreDays });
    const shoot = await addShoot(staff, { ...request, moreDays });
    await changeShoot(staff, shoot, { moreDays, location: 'Studio 9' });
    assert.deepEqual(
      (await daysOfJob(shoot)).map(({ date, location }) => `${date} ${location}`),
      ['2098-04-01 Studio 9', '2098-04-02 Studio 9'],
    );
  });

  test('someone released reads so, leaves the counts and loses the notes; someone confirmed is taken off', async () => {
    await setStatus(staff, days[0], [can], 'confirmed');
    await setStatus(staff, days[0], [nil], 'released', { wholeJob: true });
    const shoot = await setStatus(staff, days[0], [can], 'released');
    assert.equal((await titlesOf(nil)).at(-1), 'Option released: the shoot on 12 March – 14 March (3 days)');
    assert.equal((await titlesOf(can)).at(-1), 'You are no longer booked for the shoot on 12 March');
    assert.deepEqual(await statusesOf(can), ['removed', 'option', 'option']);
    assert.deepEqual([shoot.memberIds, shoot.status], [[ipek.id], 'option']);
    assert.equal(tallyAnswers(shoot, await readAll('bookings')).waiting, 1);
    assert.doesNotMatch(JSON.stringify(await bookingOf(nil, shoot)), /4711/);
    await setStatus(staff, shoot, [nil], 'option', { wholeJob: true });
    assert.deepEqual(await statusesOf(nil), ['option', 'option', 'option']);
  });

  test('the editor keeps each status, also through a cancellation and on an added day', async () => {
    const [ada] = await addMembers([{}]);
    const mixed = await setStatus(staff, days[0], [ipek], 'confirmed');
    await changeShoot(staff, mixed, { status: 'cancelled' });
    await assert.rejects(setStatus(staff, mixed, [can], 'confirmed'), /is cancelled/);
    const memberIds = [...mixed.memberIds, ada.id];
    const back = await changeShoot(staff, mixed, { status: 'confirmed', memberIds, joinAs: 'option' });
    const added = await addShoot(staff, { besideId: back.id, projectId: back.projectId, memberIds });
    assert.deepEqual([back.optionIds, added.optionIds], Array(2).fill([can.id, nil.id, ada.id]));
    assert.deepEqual((await changeShoot(staff, days[1], { status: 'confirmed' })).optionIds, []);
  });

  test('a confirmed fitting confirms nobody for a day that is added to their option', async () => {
    const { id: besideId, projectId, memberIds } = await setStatus(staff, days[2], [ipek], 'confirmed');
    const fitting = await addShoot(staff, { besideId, projectId, memberIds, kind: 'fitting', date: '2098-03-10' });
    await setStatus(staff, fitting, [can, nil], 'confirmed');
    const added = await addShoot(staff, { besideId, projectId, memberIds, date: '2098-03-15' });
    assert.deepEqual(added.optionIds, [can.id, nil.id]);
  });

  test('taking back a no for one day leaves staff the news of the others', async () => {
    await answer(can, days, 'no');
    await answer(can, days[0]);
    assert.deepEqual(await titlesOf(staff), [
      "Someone can't make the shoot on 12 March – 14 March (3 days)",
      'Someone can make the shoot on 12 March after all',
    ]);
  });

  test('a no reaches staff, by mail without its reason, and leaves the booking standing', async () => {
    await answer(can, days, 'no', 'Exams that week');
    await answer(can, days, 'no', 'Exams that week');
    const [notice, ...others] = await noticesOf(staff);
    assert.deepEqual([notice.aboutMemberId, others], [can.id, []]);
    assert.match(notice.body, /“Exams that week”/);
    await sendAllMail();
    const mails = await mailTo(staff.email);
    assert.match(mails.map(({ subject }) => subject).join(), /^Someone can't make the shoot on 12 March[^,]+$/);
    assert.doesNotMatch(JSON.stringify(mails), /Exams/);
    assert.deepEqual(await statusesOf(can), ['option', 'option', 'option']);
    await answer(can, days);
    assert.match((await titlesOf(staff)).join(), /^Someone can make the shoot .+ after all$/);
  });

  test('a no holds through a new time, but not for another day', async () => {
    await answer(can, days[0], 'no', 'Exams');
    const moved = await changeShoot(staff, days[0], { callTime: '14:00' });
    assert.equal((await bookingOf(can, days[0])).answer, 'no');
    await answer(can, moved, 'no', 'Exams');
    assert.equal((await noticesOf(staff)).at(-1).values.time, '14:00');
    await changeShoot(staff, days[0], { date: '2098-03-20' });
    const { answer: word, reason, isWaiting } = await bookingOf(can, days[0]);
    assert.deepEqual([word, reason, isWaiting], [null, '', true]);
  });

  test('running late is for the day itself, reaches staff, and has an hourly limit', async () => {
    const late = (minutes) => actAs(ipek, 'reportLate', { id: days[0].id, minutes });
    await assert.rejects(late(20), /around the time of a confirmed call/);
    await changeShoot(staff, days[0], { status: 'confirmed', ...callIn(60) });
    await assert.rejects(late(45));
    await late(20);
    assert.match((await noticesOf(staff))[0].body, /20 minutes late$/);
    await changeShoot(staff, days[0], callIn(120));
    assert.equal((await bookingOf(ipek, days[0])).lateMinutes, null);
    await db.doc(`allowances/answers_${ipek.id}`).update({ count: 30 });
    await assert.rejects(late(10), /30 times in an hour/);
  });

  test("no member can read another's status, answer or reason", async () => {
    await answer(can, days[0], 'no', 'Exams');
    const client = firestoreOf(ipek);
    const bookingPath = (member, shootId = days[0].id) => doc(client, `bookings/${shootId}_${member.id}`);
    const bookingsBy = (field, id) => getDocs(query(collection(client, 'bookings'), where(field, '==', id)));
    const own = await assertSucceeds(bookingsBy('memberId', ipek.id));
    assert.doesNotMatch(JSON.stringify(own.docs.map((found) => found.data())), new RegExp(`${can.id}|${nil.id}`));
    await assertSucceeds(getDoc(bookingPath(ipek, 'not-yet')));
    await assertFails(getDoc(bookingPath(can, 'not-yet')));
    await assertFails(getDoc(bookingPath(can)));
    await assertFails(bookingsBy('memberId', can.id));
    await assertFails(bookingsBy('shootId', days[0].id));
    await assertFails(getDoc(doc(client, `shoots/${days[0].id}`)));
    await assertFails(updateDoc(bookingPath(ipek), { answer: 'yes' }));

    const untouched = await bookingOf(ipek, days[0]);
    await setStatus(staff, days[0], [nil], 'confirmed');
    assert.deepEqual(await bookingOf(ipek, days[0]), untouched);
  });

  test('after a mail outage, one mail gives the latest news and every day as it stands', async () => {
    await sendAllMail();
    await setMailOutage(true);
    await changeShoot(staff, days[0], { callTime: '11:00' });
    await changeShoot(staff, days[1], { prepNotes: '- Passport' });
    await changeShoot(staff, days[1], { status: 'cancelled' });
    await changeShoot(staff, days[0], { callTime: '07:00' });
    await sendAllMail();
    const [, mail, ...later] = await mailTo(ipek.email);
    assert.deepEqual([mail.subject, later], ['Your call on 12 March 2098 is now 07:00', []]);
    assert.deepEqual(mail.text.split('\n\n')[1].split('\n'), [
      'As things stand:',
      '12 March 2098 at 07:00 · Shoot · Option',
      '13 March 2098 at 09:00 · Shoot · Cancelled',
      '14 March 2098 at 09:00 · Shoot · Option',
    ]);
    assert.doesNotMatch(mail.text, /Maslak|knitwear|Passport/);
  });

  test('a job refuses its 32nd day', () =>
    assert.rejects(
      changeShoot(staff, days[0], { moreDays: datesFrom('2098-04-01', '2098-04-29') }),
      /at most 31 days/,
    ));
});
