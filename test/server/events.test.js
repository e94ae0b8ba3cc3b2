import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, describe, test } from 'node:test';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { answerInvitation } from '../../functions/events/answerInvitation.js';
import { shiftDay } from '../../functions/shared/days.js';
import { inLanguage } from '../../functions/shared/language.js';
import { wordNotice } from '../../functions/shared/notices/index.js';
import migrationSteps from '../../scripts/migration/events.js';
import { db, readAll, readRecord } from '../support/database.js';
import { changeEvent } from '../support/events.js';
import { loadFirstRelease } from '../support/firstRelease.js';
import { mailTo } from '../support/mailbox.js';
import { actAs, addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { EVENT_DAY, sampleEvent } from '../support/sampleEvent.js';
import { eventually, resetAgency } from '../support/stack.js';

const INVITED = 'eventInvited';
const AGREED = { date: '2098-03-25' };
const PAST_DAY = shiftDay(EVENT_DAY, -20);

let staff, ipek, can, nil;

const save = async ({ id, ...changes }) =>
  (await (id ? changeEvent(staff, { id }, changes) : actAs(staff, 'saveEvent', sampleEvent(changes)))).id;
const answer = (member, eventId, rsvp = 'confirmed') => actAs(member, 'answerInvitation', { eventId, rsvp });

async function answersTo(id) {
  const invitations = (await readAll('invitations')).filter(({ eventId }) => eventId === id);
  return Object.fromEntries(invitations.map(({ memberId, rsvp }) => [memberId, rsvp]));
}

const noticesFor = async ({ id }) =>
  (await readAll('notifications')).filter(({ memberId }) => memberId === id).sort((a, b) => a.createdAt - b.createdAt);
const newsFor = async (member) => (await noticesFor(member)).map(({ type }) => type);
const lastWordsTo = async (member) => wordNotice((await noticesFor(member)).at(-1));

describe('events', () => {
  before(resetAgency);
  beforeEach(async () => {
    [staff, ipek, can, nil] = await addMembers([{ role: 'staff' }, {}, {}, {}]);
  });

  test("typed times become instants in the event's own zone, also across a clock change", async () => {
    const id = await save({
      timeZone: 'Europe/Rome',
      date: '2032-03-27',
      startTime: '9 pm',
      endDate: '2032-03-28',
      endTime: '4.00',
    });
    const { startTime, startsAt, endsAt } = await readRecord(`events/${id}`);
    assert.deepEqual(
      [startTime, startsAt.toDate(), endsAt.toDate()],
      ['21:00', new Date('2032-03-27T20:00Z'), new Date('2032-03-28T02:00Z')],
    );
  });

  test('bad input is refused beside its field', async () => {
    const refusals = [
      [{ endTime: '01:00' }, 'endTime', /past midnight/],
      [{ endDate: PAST_DAY }, 'endDate', /before the first/],
      [{ startTime: '25:00' }, 'startTime', /00 to 23/],
      [{ timeZone: 'Mars/Olympus' }, 'timeZone', /from the list/],
      [{ invite: ['nobody'] }, 'memberIds', /no longer has an account/],
      [{ date: PAST_DAY, invite: [ipek.id] }, 'memberIds', /in the past/],
      [{ invite: Array.from({ length: 1001 }, () => randomUUID()) }, 'invite', /at most 1,000/],
    ];
    for (const [changes, field, message] of refusals) {
      await assert.rejects(save(changes), (error) => error.details.field === field && message.test(error.message));
    }
  });

  test('the limit counts those who are invited already', async () => {
    const id = await save({ invite: [ipek.id] });
    await assert.rejects(save({ id, invite: Array.from({ length: 1000 }, () => randomUUID()) }), /at most 1,000/);
  });

  test('a repeated request makes one event, one notification and one mail', async () => {
    const request = { ...AGREED, requestId: randomUUID(), invite: [ipek.id, ipek.id] };
    assert.equal(await save(request), await save(request));
    assert.deepEqual(await newsFor(ipek), [INVITED]);
    await eventually(async () =>
      assert.deepEqual(
        (await mailTo(ipek.email)).map(({ subject }) => subject),
        ['You are invited to an event: Tuesday 25 March 2098, 14:00'],
      ),
    );
  });

  test("each guest's notice stores no term twice, since there may be a thousand", async () => {
    await save({ ...AGREED, invite: [ipek.id] });
    const [{ values }] = await noticesFor(ipek);
    assert.deepEqual(values, {
      title: 'Denim casting',
      day: AGREED.date,
      time: '14:00',
      place: 'Atölye Bomonti, İstanbul',
    });
  });

  test('only the invited can answer, and they can change their mind', async () => {
    const id = await save({ invite: [ipek.id] });
    await assert.rejects(answer(can, id), /not invited/);
    await answer(ipek, id);
    await answer(ipek, id, 'declined');
    assert.deepEqual(await answersTo(id), { [ipek.id]: 'declined' });
  });

  test('answers close at the very start', async () => {
    const eventId = await save({ invite: [ipek.id] });
    const answerAt = (clock, rsvp) =>
      answerInvitation.run({ caller: ipek, input: { eventId, rsvp }, now: new Date(`${EVENT_DAY}T${clock}+03:00`) });
    await answerAt('13:59:59.999', 'confirmed');
    await assert.rejects(answerAt('14:00:00', 'declined'), /closed when the event started/);
    assert.deepEqual(await answersTo(eventId), { [ipek.id]: 'confirmed' });
  });

  test('answers close when the start is moved into the past', async () => {
    const id = await save({ invite: [ipek.id] });
    await save({ id, date: PAST_DAY });
    await assert.rejects(answer(ipek, id), /closed when the event started/);
  });

  test('an edit keeps answers, and only a new time or place is news', async () => {
    const id = await save({ invite: [ipek.id, can.id] });
    await answer(ipek, id);
    await save({ id, title: 'Denim casting, round 2', invite: [ipek.id] });
    assert.deepEqual(await newsFor(ipek), [INVITED]);

    await save({ id, startTime: '15:00', invite: [nil.id], uninvite: [can.id] });
    assert.deepEqual(await answersTo(id), { [ipek.id]: 'confirmed', [nil.id]: 'pending', [can.id]: 'withdrawn' });
    assert.equal((await readRecord(`invitations/${id}_${ipek.id}`)).event.startTime, '15:00');
    assert.deepEqual(await newsFor(ipek), [INVITED, 'eventMoved']);
    assert.deepEqual(await newsFor(can), [INVITED, 'eventWithdrawn']);
    assert.deepEqual(await newsFor(nil), [INVITED]);
  });

  test('a move shows old beside new, and later news still names the day that each guest agreed to', async () => {
    const id = await save({ ...AGREED, invite: [ipek.id, can.id, nil.id] });
    await save({ id, date: '2098-03-28', venue: 'Hall B' });
    const moved = 'Friday 28 March 2098, 14:00 (was Tuesday 25 March 2098, 14:00)';
    assert.deepEqual(await lastWordsTo(ipek), {
      title: `An event has a new time or place: ${moved}`,
      body: 'Denim casting · Hall B, İstanbul (was Atölye Bomonti, İstanbul)',
    });

    await actAs(can, 'answerInvitation', { eventId: id, rsvp: 'confirmed', revision: 2 });
    // This answer was given before the move reached her screen.
    await actAs(ipek, 'answerInvitation', { eventId: id, rsvp: 'confirmed', revision: 1 });
    await save({ id, uninvite: [nil.id] });
    await actAs(staff, 'cancelEvent', { id });
    assert.equal((await lastWordsTo(nil)).title, `An invitation was withdrawn: ${moved}`);
    assert.equal((await lastWordsTo(ipek)).title, `An event was cancelled: ${moved}`);
    const notice = (await noticesFor(can)).at(-1);
    assert.equal(inLanguage('tr', () => wordNotice(notice)).title, 'Etkinlik iptal edildi: 28 Mart 2098 Cuma, 14:00');
  });

  test('a move that is undone, a new end and another zone each say what changed', async () => {
    const id = await save({ ...AGREED, invite: [ipek.id] });
    await save({ id, startTime: '15:00' });
    await save({ id, startTime: '14:00' });
    assert.match((await lastWordsTo(ipek)).title, /25 March 2098, 14:00 \(was 15:00\)$/);
    await save({ id, endTime: '19:00' });
    assert.match((await lastWordsTo(ipek)).body, /Ends .*19:00 \(was .*17:00\)$/);
    await save({ id, timeZone: 'Europe/Rome' });
    assert.match((await lastWordsTo(ipek)).title, /14:00 Milan time$/);
  });

  test('new notes reach the guests, and are not a move', async () => {
    const id = await save({ invite: [ipek.id] });
    await save({ id, notes: ' Bring your passport\r\n' });
    assert.equal((await readRecord(`invitations/${id}_${ipek.id}`)).event.notes, 'Bring your passport');
    assert.deepEqual(await newsFor(ipek), [INVITED, 'eventNotes']);
  });

  test('a withdrawn guest cannot answer and hears no more, until invited again', async () => {
    const id = await save({ invite: [ipek.id] });
    await answer(ipek, id);
    await save({ id, uninvite: [ipek.id] });
    await assert.rejects(answer(ipek, id), /not invited/);
    await save({ id, venue: 'Hall B', uninvite: [ipek.id] });
    await save({ id, invite: [ipek.id] });
    assert.deepEqual(await answersTo(id), { [ipek.id]: 'pending' });
    assert.deepEqual(await newsFor(ipek), [INVITED, 'eventWithdrawn', INVITED]);
  });

  test("a save that began before a colleague's is refused, and erases nothing", async () => {
    const id = await save({});
    await save({ id, revision: 1, notes: 'Side door' });
    await assert.rejects(save({ id, revision: 1, notes: 'Heels' }), ({ details }) => details.reason === 'stale');
    assert.equal((await readRecord(`events/${id}`)).notes, 'Side door');
  });

  test('answers sent during an edit are all kept', async () => {
    const guests = [ipek, can, nil];
    const id = await save({ invite: guests.map((guest) => guest.id) });
    await Promise.all([save({ id, venue: 'Hall B' }), ...guests.map((guest) => answer(guest, id))]);
    assert.deepEqual(Object.values(await answersTo(id)), ['confirmed', 'confirmed', 'confirmed']);
  });

  test('cancelling tells guests once, except one being erased, and closes the event', async () => {
    const id = await save({ invite: [ipek.id, can.id] });
    await db.doc(`members/${can.id}`).update({ erasing: true });
    await actAs(staff, 'cancelEvent', { id });
    await actAs(staff, 'cancelEvent', { id });
    assert.deepEqual(await newsFor(ipek), [INVITED, 'eventCancelled']);
    assert.deepEqual(await newsFor(can), [INVITED]);
    await assert.rejects(answer(ipek, id), /cancelled/);
    await assert.rejects(save({ id }), /cancelled/);
  });

  test('a member sees the event and their own invitation, and learns of nobody else', async () => {
    const id = await save({ invite: [ipek.id, can.id] });
    const store = firestoreOf(ipek);
    const invitationOf = (member, reader = store) => doc(reader, 'invitations', `${id}_${member.id}`);
    assert.doesNotMatch(JSON.stringify((await getDoc(doc(store, 'events', id))).data()), new RegExp(can.id));
    await assertSucceeds(getDoc(invitationOf(ipek)));
    await assertFails(getDoc(invitationOf(can)));
    await assertFails(getDoc(invitationOf(nil)));
    await assertFails(getDocs(query(collection(store, 'invitations'), where('eventId', '==', id))));
    await assertFails(updateDoc(invitationOf(ipek), { rsvp: 'confirmed' }));
    await assertSucceeds(getDoc(invitationOf(nil, firestoreOf(nil))));
  });
});

test("the first release's events can be edited, with their answers and withdrawals kept", async () => {
  await resetAgency();
  const { staff: booker, eventId: id } = await loadFirstRelease();
  const [dropped] = await addMembers([{}]);
  const withdrawal = { memberId: dropped.id, target: { screen: 'Event', id } };
  await db.doc(`notifications/event-withdrawn-${randomUUID()}_${dropped.id}`).set(withdrawal);
  const answers = { ...(await answersTo(id)), [dropped.id]: 'withdrawn' };

  for (const step of migrationSteps) await step(new Date());
  await changeEvent(booker, { id }, { startTime: '15:00', notes: 'Side door' });
  for (const step of migrationSteps) await step(new Date());

  assert.deepEqual(await answersTo(id), answers);
  for (const { event, seen } of (await readAll('invitations')).filter(({ eventId }) => eventId === id)) {
    assert.deepEqual(
      [seen.startTime, event.startTime, event.notes, event.revision],
      ['14:00', '15:00', 'Side door', 2],
    );
  }
});
