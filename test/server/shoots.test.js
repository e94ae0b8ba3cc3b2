import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, describe, test } from 'node:test';
import { showDay } from '../../functions/shared/days.js';
import { callTermsOf, findTermChanges } from '../../functions/shared/shoots/terms.js';
import { remindOnTheEve } from '../../functions/shoots/reminders.js';
import { db, readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { addShoot, answer, bookingOf, changeShoot, dayFromToday, noticesOf } from '../support/shoots.js';
import { resetAgency } from '../support/stack.js';

let staff, ipek, can, shoot;
const whoIsWaiting = async (of = shoot) =>
  (await Promise.all([ipek, can].map(async (member) => (await bookingOf(member, of))?.isWaiting && member))).filter(
    Boolean,
  );
const answerAll = () => Promise.all([ipek, can].map((member) => answer(member, shoot)));
const change = (changes) => changeShoot(staff, shoot, changes);

/** The titles that came after the first booking. */
const newsOf = async (member) => (await noticesOf(member)).slice(1).map(({ title }) => title.replaceAll(' 2098', ''));
const remindersOf = async (member) => (await newsOf(member)).filter((title) => title.startsWith('Reminder'));

describe('shoots', () => {
  before(resetAgency);
  beforeEach(async () => {
    [staff, ipek, can] = await addMembers([{ role: 'staff' }, {}, { fullName: 'Can Demir' }]);
    const ownCalls = [{ memberId: can.id, time: '11' }];
    shoot = await addShoot(staff, { date: '2098-03-15', memberIds: [ipek.id, can.id], ownCalls });
  });

  test('a first booking tells each their own call and asks for an answer', async () => {
    const [[{ title, target }], [his]] = await Promise.all([ipek, can].map(noticesOf));
    assert.deepEqual(
      [title, target],
      ['You are booked for a shoot on 15 March 2098 at 09:00', { screen: 'Shoot', id: shoot.id }],
    );
    assert.match(his.title, /at 11:00$/);
    assert.deepEqual(await whoIsWaiting(), [ipek, can]);
    await answer(ipek, shoot);
    assert.deepEqual(await whoIsWaiting(), [can]);
  });

  test('a new general call does not trouble someone with their own, nor the other way round', async () => {
    await answerAll();
    const moved = await change({ callTime: '6.30' });
    assert.deepEqual(await whoIsWaiting(), [ipek]);
    assert.deepEqual(await newsOf(can), []);
    await answer(ipek, moved);
    await change({ ownCalls: [] });
    assert.deepEqual(await whoIsWaiting(), [can]);
    assert.deepEqual(await newsOf(ipek), ['Your call on 15 March is now 06:30']);
  });

  for (const [changes, title] of [
    [{ date: '2098-03-16' }, 'Your shoot on 15 March has moved to 16 March at 09:00'],
    [{ timeZone: 'Europe/Rome' }, 'Your call on 15 March is now 09:00 Milan time'],
    [{ location: 'Studio 9' }, 'Your shoot on 15 March has a new place'],
    [{ callTime: '', ownCalls: [] }, 'Your call on 15 March is now to be confirmed'],
    [{ endTime: '23' }, 'Your shoot on 15 March has a new schedule'],
    [{ status: 'option' }, 'Your shoot on 15 March is now an option'],
    [{ status: 'cancelled' }, 'Your shoot on 15 March is cancelled'],
    [{ schedule: [{ time: '08:15', label: 'Pickup' }] }, 'Your shoot on 15 March has a new schedule'],
  ]) {
    test(`asks again: ${title}`, async () => {
      await answerAll();
      await change(changes);
      assert.deepEqual(await whoIsWaiting(), [ipek, can]);
      assert.deepEqual(await newsOf(ipek), [title]);
    });
  }

  test('new notes are told and marked, ask nobody again, and do not spoil an answer on its way', async () => {
    await answer(can, shoot);
    await change({ prepNotes: '- Bring your passport', embargoDate: '2098-04-01' });
    await answer(ipek, shoot);
    assert.deepEqual([await whoIsWaiting(), await newsOf(ipek)], [[], ['Your shoot on 15 March has new notes']]);
    assert.deepEqual((await bookingOf(ipek, shoot)).news, ['prepNotes', 'embargoDate']);
  });

  test('marks are cleared once seen, but not by someone who saw an older sheet', async () => {
    const markSeen = ({ newsAt }) => actAs(ipek, 'markNewsSeen', { id: shoot.id, newsAt: newsAt.toMillis() });
    await change({ directions: 'Side door' });
    const older = await bookingOf(ipek, shoot);
    await change({ costumeNotes: '- Heels' });
    await markSeen(older);
    const newer = await bookingOf(ipek, shoot);
    assert.deepEqual(newer.news, ['directions', 'costumeNotes']);
    await markSeen(newer);
    assert.deepEqual((await bookingOf(ipek, shoot)).news, []);
  });

  test('a place change does not hide the time change before it, and the older revision cannot be answered', async () => {
    await answer(ipek, shoot);
    const older = await change({ callTime: '06:30' });
    const newer = await change({ location: 'Studio 9' });
    await assert.rejects(answer(ipek, older), /just changed again/);
    const { seen, isWaiting } = await bookingOf(ipek, shoot);
    assert.equal(isWaiting, true);
    assert.deepEqual(findTermChanges(seen, callTermsOf(newer, ipek.id)), [
      { field: 'callTime', from: '09:00', to: '06:30' },
      { field: 'location', from: 'Studio 4, Maslak', to: 'Studio 9' },
    ]);
  });

  test('undoing a cancellation asks again, and edits in between are silent', async () => {
    await answerAll();
    await change({ status: 'cancelled' });
    await change({ callTime: '10:00' });
    await change({ status: 'confirmed', callTime: '09:00' });
    assert.deepEqual(await whoIsWaiting(), [ipek, can]);
    assert.deepEqual((await newsOf(ipek)).slice(1), ['Your shoot is back on, for 15 March at 09:00']);
  });

  test('a repeated request saves and notifies once', async () => {
    const request = { callTime: '06:30', revision: 1, requestId: randomUUID() };
    await change(request);
    assert.equal((await change(request)).revision, 2);
    assert.equal((await newsOf(ipek)).length, 1);
  });

  test('a save from an older revision is refused and undoes nothing', async () => {
    await change({ callTime: '06:30' });
    await assert.rejects(change({ callTime: '09:00', revision: 1 }), /someone else has changed/);
    assert.equal((await readRecord(`shoots/${shoot.id}`)).callTime, '06:30');
  });

  test('someone removed is told of the day they had, and is chased until they answer', async () => {
    await answerAll();
    const recast = await change({ memberIds: [ipek.id], date: '2098-04-01' });
    await change({ location: 'Studio 9' });
    await actAs(staff, 'remindCast', { id: shoot.id });
    assert.deepEqual(await newsOf(can), Array(2).fill('You are no longer booked for the shoot on 15 March'));
    assert.deepEqual([recast.ownCalls, await whoIsWaiting()], [[], [ipek, can]]);
    await assert.rejects(answer(can, shoot), /no longer booked/);
    await answer(can, recast, 'seen');
    const { shoot: lost, isWaiting } = await bookingOf(can, shoot);
    assert.deepEqual(
      [lost.status, lost.date, lost.location, isWaiting],
      ['removed', shoot.date, shoot.location, false],
    );
  });

  test('a removal after an unanswered move names the day that was agreed, and stays until that day', async () => {
    await answerAll();
    await change({ date: '2098-03-12' });
    await change({ memberIds: [can.id] });
    assert.equal((await newsOf(ipek)).at(-1), 'You are no longer booked for the shoot on 15 March (moved to 12 March)');
    assert.deepEqual((await bookingOf(ipek, shoot)).closesAt, shoot.closesAt);
  });

  test('someone put back is booked anew, and cannot answer the removal any more', async () => {
    await answerAll();
    await change({ memberIds: [ipek.id] });
    const { shoot: lost } = await bookingOf(can, shoot);
    await change({ memberIds: [ipek.id, can.id] });
    await assert.rejects(answer(can, lost, 'seen'), /booked for this shoot again/);
    assert.deepEqual(await whoIsWaiting(), [can]);
    assert.equal((await newsOf(can)).at(-1), 'You are booked for a shoot on 15 March at 09:00');
  });

  test('deleting a cancelled shoot still asks those who have not seen that it is off', async () => {
    await answer(ipek, await change({ status: 'cancelled' }), 'seen');
    await actAs(staff, 'deleteShoot', { id: shoot.id });
    assert.deepEqual([await bookingOf(ipek, shoot), await whoIsWaiting()], [null, [can]]);
  });

  test('a reminder goes once, to those still waiting', async () => {
    await answer(can, shoot);
    const request = { id: shoot.id, requestId: randomUUID() };
    await actAs(staff, 'remindCast', request);
    await actAs(staff, 'remindCast', request);
    assert.deepEqual(await newsOf(ipek), ['Please answer: can you make the shoot on 15 March at 09:00?']);
    assert.deepEqual(await newsOf(can), []);
    await assert.rejects(actAs(staff, 'remindCast', { id: shoot.id }), /less than 10 minutes ago/);
    await db.doc(`bookings/${shoot.id}_${ipek.id}`).update({ remindedAt: null });
    await db.doc(`allowances/reminders_${staff.id}`).update({ count: 60 });
    await assert.rejects(actAs(staff, 'remindCast', { id: shoot.id }), /60/);
    await answer(ipek, shoot);
    await assert.rejects(actAs(staff, 'remindCast', { id: shoot.id }), /Everyone has answered/);
  });

  test('one reminder goes the evening before, with each first time, and none to someone who said no', async () => {
    const [nil] = await addMembers([{}]);
    const schedule = [{ time: '06:00', label: 'Pickup' }];
    await answer(nil, await change({ schedule, memberIds: [ipek.id, can.id, nil.id] }), 'no');
    await addShoot(staff, { date: shoot.date, callTime: '19:00', memberIds: [ipek.id] });
    await remindOnTheEve(new Date('2098-03-14T18:59+03:00'));
    assert.deepEqual(await remindersOf(ipek), []);
    await remindOnTheEve(new Date('2098-03-14T19:04+03:00'));
    await remindOnTheEve(new Date('2098-03-14T19:09+03:00'));
    assert.deepEqual(await Promise.all([ipek, can, nil].map(remindersOf)), [
      ['Reminder: your shoot day starts on 15 March at 06:00'],
      ['Reminder: your shoot day starts on 15 March at 11:00'],
      [],
    ]);
    assert.equal((await noticesOf(ipek)).at(-1).createdAt.toDate().toISOString(), '2098-03-14T16:04:00.000Z');
  });

  test('an option is reminded of as one, and neither it nor an unknown time hides a firm call', async () => {
    const [date, memberIds] = ['2098-02-10', [ipek.id]];
    await addShoot(staff, { date, status: 'option', callTime: '07:00', memberIds: [ipek.id, can.id] });
    await addShoot(staff, { date, callTime: '', memberIds });
    await addShoot(staff, { date, callTime: '10:00', memberIds });
    await remindOnTheEve(new Date('2098-02-09T19:04+03:00'));
    assert.deepEqual(await Promise.all([ipek, can].map(remindersOf)), [
      ['Reminder: your shoot day starts on 10 February at 10:00'],
      ['Reminder: the shoot on 10 February at 07:00 is still an option, not confirmed'],
    ]);
  });

  test('a notice gives the pickup, since no reminder may follow, and any notes that changed with the call', async () => {
    const schedule = [{ time: '06:00', label: 'Pickup' }];
    const booked = await addShoot(staff, { schedule, memberIds: [ipek.id] });
    await changeShoot(staff, booked, { callTime: '08:00', prepNotes: 'Bring your passport' });
    assert.deepEqual(
      (await noticesOf(ipek)).slice(1).map(({ body }) => body),
      [
        'Spring knitwear lookbook · Pickup 06:00',
        'Spring knitwear lookbook · Call time: 08:00 (was 09:00) · Pickup 06:00 · Updated: Preparation',
      ],
    );
  });

  test('the reminder moves with the day, and goes with a cancellation', async () => {
    const remindAt = async () => (await bookingOf(ipek, shoot)).remindAt?.toDate().toISOString();
    await change({ date: '2098-03-20', timeZone: 'Europe/London' });
    assert.equal(await remindAt(), '2098-03-19T19:00:00.000Z');
    await change({ status: 'cancelled' });
    assert.equal(await remindAt(), undefined);
  });

  test('photos are not announced for a shoot that is to come, was cancelled or stayed an option', async () => {
    const past = { date: dayFromToday(-3), memberIds: [ipek.id] };
    const others = await Promise.all(['cancelled', 'option'].map((status) => addShoot(staff, { ...past, status })));
    for (const { id } of [shoot, ...others]) await actAs(staff, 'addPhotoLink', { id, url: 'example.com/board' });
    assert.deepEqual(await newsOf(ipek), []);
    assert.equal((await bookingOf(ipek, shoot)).shoot.photoUrl, 'https://example.com/board');
  });

  test('a past shoot announces new photos only, and asks nothing', async () => {
    const past = await addShoot(staff, { date: dayFromToday(-3), memberIds: [ipek.id, can.id] });
    const link = { url: 'photos.example.com/set/7', label: 'Finals' };
    const edited = await changeShoot(staff, past, { callTime: '10:00', memberIds: [ipek.id], photoLinks: [link] });
    await changeShoot(staff, past, { photoLinks: [{ ...link, label: 'Retouched' }] });
    assert.equal(edited.photoUrl, 'https://photos.example.com/set/7');
    assert.deepEqual(await newsOf(ipek), [`New photos from your shoot on ${showDay(past.date)}`]);
    assert.deepEqual([await whoIsWaiting(past), await newsOf(can)], [[], []]);
  });

  test('a Milan night across the clock change keeps its local times', async () => {
    const instants = ({ startsAt, endsAt, closesAt, ownCalls }) =>
      [startsAt, ownCalls[0].startsAt, endsAt, closesAt].map((time) => time.toDate().toISOString().slice(5, 16));
    const night = await change({
      date: '2021-03-27',
      timeZone: 'Europe/Rome',
      callTime: '20:00',
      ownCalls: [{ memberId: can.id, time: '03:30' }],
      schedule: [{ time: '05:00', label: 'Wrap' }],
    });
    assert.deepEqual(instants(night), ['03-27T19:00', '03-28T01:30', '03-28T03:00', '03-28T06:00']);
    const next = await change({ date: '2021-03-28' });
    assert.equal(instants(next)[0], '03-28T18:00');
    assert.deepEqual([night.utcOffset, next.utcOffset], [60, 120]);
    await assert.rejects(change({ callTime: '02:30' }), /Clocks in Milan go forward that night, so there is no 02:30/);
    await assert.rejects(change({ timeZone: 'Europe/Milan' }), /Choose a time zone/);
  });

  test('a shoot stays upcoming until its own midnight', () => {
    assert.equal(shoot.closesAt.toDate().toISOString(), '2098-03-15T21:00:00.000Z');
  });
});
