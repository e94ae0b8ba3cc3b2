import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, describe, test } from 'node:test';
import { runSweep } from '../../functions/areas.js';
import { recordsOf } from '../../functions/core/records.js';
import { MINUTE_MS } from '../../functions/shared/days.js';
import { callTermsOf, findTermChanges } from '../../functions/shared/shoots/terms.js';
import { db, readAll, readRecord } from '../support/database.js';
import { mailTo, setMailOutage } from '../support/mailbox.js';
import { actAs, addMembers } from '../support/people.js';
import { acknowledge, addShoot, changeShoot, dayFromToday } from '../support/shoots.js';
import { eventually, resetAgency } from '../support/stack.js';

const BOOKED = 'You are booked for a shoot on 15 March at 09:00';

let staff, ipek, can, shoot;
const ackOf = (member, { id } = shoot) => readRecord(`shootAcks/${id}_${member.id}`);
const whoIsWaiting = async (of) =>
  (await Promise.all([ipek, can].map(async (member) => (await ackOf(member, of))?.isWaiting && member))).filter(
    Boolean,
  );
const acknowledgeAll = (seen = shoot) => Promise.all([ipek, can].map((member) => acknowledge(member, seen)));
const change = (changes) => changeShoot(staff, shoot, changes);

async function noticesOf({ id }) {
  return recordsOf(await db.collection('notifications').where('memberId', '==', id).orderBy('createdAt').get());
}
/** The titles that came after the first booking. */
const newsOf = async (member) => (await noticesOf(member)).slice(1).map(({ title }) => title);

describe('shoots', () => {
  before(resetAgency);
  beforeEach(async () => {
    [staff, ipek, can] = await addMembers([{ role: 'staff' }, {}, { fullName: 'Can Demir' }]);
    const ownCalls = [{ memberId: can.id, time: '11' }];
    shoot = await addShoot(staff, { date: '2098-03-15', memberIds: [ipek.id, can.id], ownCalls });
  });

  test('mail waits for a server that is down, goes once, and names no place', async () => {
    await eventually(async () => assert.deepEqual(await readAll('outbox'), []));
    await setMailOutage(true);
    await change({ callTime: '06:30' });
    await eventually(async () => assert.equal((await readAll('outbox'))[0].attempts, 1));
    const sweepAfter = (minutes) => runSweep(new Date(Date.now() + minutes * MINUTE_MS));
    await sweepAfter(7);
    assert.equal((await mailTo(ipek.email)).length, 1);
    assert.equal((await newsOf(ipek)).length, 1);

    await setMailOutage(false);
    await sweepAfter(20);
    await sweepAfter(60);
    const mails = await mailTo(ipek.email);
    assert.deepEqual(
      mails.map(({ subject }) => subject),
      [BOOKED, 'Your call on 15 March is now 06:30'],
    );
    assert.doesNotMatch(JSON.stringify(mails), /Maslak|knitwear/);
  });

  test('a first booking tells each their own call and asks for an answer', async () => {
    const [[{ title, target }], [his]] = await Promise.all([ipek, can].map(noticesOf));
    assert.deepEqual([title, target], [BOOKED, { screen: 'Shoot', id: shoot.id }]);
    assert.match(his.title, /at 11:00$/);
    assert.deepEqual(await whoIsWaiting(), [ipek, can]);
    await acknowledge(ipek, shoot);
    assert.deepEqual(await whoIsWaiting(), [can]);
  });

  test('a new general call does not trouble someone with their own, nor the other way round', async () => {
    await acknowledgeAll();
    const moved = await change({ callTime: '6.30' });
    assert.deepEqual(await whoIsWaiting(), [ipek]);
    assert.deepEqual(await newsOf(can), []);
    await acknowledge(ipek, moved);
    await change({ ownCalls: [] });
    assert.deepEqual(await whoIsWaiting(), [can]);
    assert.deepEqual(await newsOf(ipek), ['Your call on 15 March is now 06:30']);
  });

  for (const [changes, title] of [
    [{ date: '2098-03-16' }, 'Your shoot on 15 March has moved to 16 March at 09:00'],
    [{ timeZone: 'Europe/Rome' }, 'Your call on 15 March is now 09:00 Milan time'],
    [{ location: 'Studio 9' }, 'Your shoot on 15 March has a new place'],
    [{ status: 'option' }, 'Your shoot on 15 March is now an option'],
    [{ status: 'cancelled' }, 'Your shoot on 15 March is cancelled'],
    [{ schedule: [{ time: '08:15', label: 'Pickup' }] }, 'Your shoot on 15 March has a new schedule'],
  ]) {
    test(`asks again: ${title}`, async () => {
      await acknowledgeAll();
      await change(changes);
      assert.deepEqual(await whoIsWaiting(), [ipek, can]);
      assert.deepEqual(await newsOf(ipek), [title]);
    });
  }

  test('a corrected note asks and tells nobody, and does not spoil an answer on its way', async () => {
    await acknowledge(can, shoot);
    await change({ prepNotes: '- Dry hair' });
    await acknowledge(ipek, shoot);
    assert.deepEqual([await whoIsWaiting(), await newsOf(ipek)], [[], []]);
  });

  test('a place change does not hide the time change before it, and the older revision cannot be answered', async () => {
    await acknowledge(ipek, shoot);
    const older = await change({ callTime: '06:30' });
    const newer = await change({ location: 'Studio 9' });
    await assert.rejects(acknowledge(ipek, older), /just changed again/);
    const { seen, isWaiting } = await ackOf(ipek);
    assert.equal(isWaiting, true);
    assert.deepEqual(findTermChanges(seen, callTermsOf(newer, ipek.id)), [
      { field: 'callTime', from: '09:00', to: '06:30' },
      { field: 'location', from: 'Studio 4, Maslak', to: 'Studio 9' },
    ]);
  });

  test('undoing a cancellation asks again, and edits in between are silent', async () => {
    await acknowledgeAll();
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
    await acknowledgeAll();
    const recast = await change({ memberIds: [ipek.id], date: '2098-04-01' });
    await change({ location: 'Studio 9' });
    await actAs(staff, 'remindCast', { id: shoot.id });
    assert.deepEqual(await newsOf(can), Array(2).fill('You are no longer booked for the shoot on 15 March'));
    assert.deepEqual([recast.ownCalls, await whoIsWaiting()], [[], [ipek, can]]);
    const { removal } = await ackOf(can);
    assert.deepEqual(removal, { projectTitle: shoot.projectTitle, date: '2098-03-15', callTime: '11:00' });
    await assert.rejects(acknowledge(can, recast), /no longer booked/);
    await actAs(can, 'acknowledgeRemoval', { id: shoot.id });
    assert.equal(await ackOf(can), null);
  });

  test('someone put back is booked anew, and cannot answer the removal any more', async () => {
    await acknowledgeAll();
    await change({ memberIds: [ipek.id] });
    await change({ memberIds: [ipek.id, can.id] });
    await assert.rejects(actAs(can, 'acknowledgeRemoval', { id: shoot.id }), /booked for this shoot again/);
    assert.deepEqual(await whoIsWaiting(), [can]);
  });

  test('deleting a cancelled shoot still asks those who have not seen that it is off', async () => {
    await acknowledge(ipek, await change({ status: 'cancelled' }));
    await actAs(staff, 'deleteShoot', { id: shoot.id });
    assert.deepEqual([await ackOf(ipek), await whoIsWaiting()], [null, [can]]);
  });

  test('a reminder goes once, to those still waiting', async () => {
    await acknowledge(can, shoot);
    const request = { id: shoot.id, requestId: randomUUID() };
    await actAs(staff, 'remindCast', request);
    await actAs(staff, 'remindCast', request);
    assert.deepEqual(await newsOf(ipek), ['Please confirm you have seen your call on 15 March at 09:00']);
    assert.deepEqual(await newsOf(can), []);
    await acknowledge(ipek, shoot);
    await assert.rejects(actAs(staff, 'remindCast', { id: shoot.id }), /Everyone has acknowledged/);
  });

  test('a past shoot announces new photos only, and asks nothing', async () => {
    const past = await addShoot(staff, { date: dayFromToday(-3), memberIds: [ipek.id, can.id] });
    const link = { url: 'photos.example.com/set/7', label: 'Finals' };
    const edited = await changeShoot(staff, past, { callTime: '10:00', memberIds: [ipek.id], photoLinks: [link] });
    await changeShoot(staff, past, { photoLinks: [{ ...link, label: 'Retouched' }] });
    assert.equal(edited.photoUrl, 'https://photos.example.com/set/7');
    assert.match((await newsOf(ipek)).join(), /^New photos from your shoot on \d+ \w+$/);
    assert.deepEqual([await whoIsWaiting(past), await newsOf(can)], [[], []]);
  });

  test('a Milan night across the clock change keeps its local times', async () => {
    const instants = ({ startsAt, endsAt, closesAt, ownCalls }) =>
      [startsAt, ownCalls[0].startsAt, endsAt, closesAt].map((time) => time.toDate().toISOString().slice(5, 16));
    const night = await change({
      date: '2027-03-27',
      timeZone: 'Europe/Rome',
      callTime: '20:00',
      ownCalls: [{ memberId: can.id, time: '03:30' }],
      schedule: [{ time: '05:00', label: 'Wrap' }],
    });
    assert.deepEqual(instants(night), ['03-27T19:00', '03-28T01:30', '03-28T03:00', '03-28T06:00']);
    const next = await change({ date: '2027-03-28' });
    assert.equal(instants(next)[0], '03-28T18:00');
    assert.deepEqual([night.utcOffset, next.utcOffset], [60, 120]);
    await assert.rejects(change({ callTime: '02:30' }), /Clocks in Milan go forward that night, so there is no 02:30/);
    await assert.rejects(change({ timeZone: 'Europe/Milan' }), /Choose a time zone/);
  });

  test('a shoot stays upcoming until its own midnight', () => {
    assert.equal(shoot.closesAt.toDate().toISOString(), '2098-03-15T21:00:00.000Z');
  });
});
