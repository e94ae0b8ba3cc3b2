import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { remindStale } from '../../functions/freshness/remindStale.js';
import { MEMBERS_PER_TRANSACTION } from '../../functions/freshness/sendRequests.js';
import { DAY_MS, MINUTE_MS } from '../../functions/shared/days.js';
import { db, readAll } from '../support/database.js';
import { mailTo } from '../support/mailbox.js';
import { actAs, addMembers } from '../support/people.js';
import { confirmedSizes, daysAgo } from '../support/sizes.js';
import { eventually, resetAgency } from '../support/stack.js';

const NOON = Date.parse('2026-03-14T12:00:00+03:00');
const day = (count, minutes = 0) => new Date(NOON + count * DAY_MS + minutes * MINUTE_MS);
const notified = async () => (await readAll('notifications')).map(({ memberId }) => memberId).sort();
const allMailSent = () => eventually(async () => assert.deepEqual(await readAll('outbox'), []));
const ask = (staff, topic, memberIds, options) => actAs(staff, 'askForFresh', { topic, memberIds, ...options });
const photographed = (takenAt) => ({
  polaroids: Object.fromEntries(['face', 'half', 'full'].map((slot) => [slot, { key: slot, takenAt }])),
});

beforeEach(resetAgency);

test('the sweep reminds those whose sizes are stale, and nobody who cannot be booked', async () => {
  await addMembers([
    { id: 'adult', ...confirmedSizes(day(-91)) },
    { id: 'minor', ...confirmedSizes(day(-31)), birthDate: '2012-01-01' },
    { id: 'fresh', ...confirmedSizes(day(-89)), birthDate: '2000-01-01' },
    { id: 'unmeasured' },
    { id: 'inactive', ...confirmedSizes(day(-91)), status: 'inactive' },
    { id: 'erasing', ...confirmedSizes(day(-91)), erasing: true },
    { id: 'staff', ...confirmedSizes(day(-91)), role: 'staff' },
  ]);
  await remindStale(day(0));
  assert.deepEqual(await notified(), ['adult', 'minor']);

  await db.doc('members/inactive').update({ status: 'active' });
  await remindStale(day(1));
  assert.deepEqual(await notified(), ['adult', 'fresh', 'inactive', 'minor']);
});

test('each staleness brings one notification and one e-mail', async () => {
  const [member] = await addMembers([confirmedSizes(day(-91))]);
  for (const now of [day(0), day(0, 5), day(1), day(40)]) await remindStale(now);
  assert.equal((await notified()).length, 1);
  await allMailSent();

  await db.doc(`members/${member.id}`).update({ measuredAt: day(41) });
  for (const now of [day(130), day(131), day(132)]) await remindStale(now);
  assert.equal((await notified()).length, 2);

  await allMailSent();
  const subjects = (await mailTo(member.email)).map(({ subject }) => subject);
  assert.deepEqual(subjects, ['Time to check your sizes', 'Time to check your sizes']);
});

test('a round goes on where the last sweep stopped, and then reads no member until 10:00 next day', async (t) => {
  const crowd = Array.from({ length: MEMBERS_PER_TRANSACTION }, (_, place) => ({ id: `adult-${place}` }));
  await addMembers(
    [...crowd, { id: 'minor', birthDate: '2012-01-01' }].map((one) => ({ ...one, ...confirmedSizes(day(-40)) })),
  );
  await remindStale(day(0));
  assert.deepEqual(await notified(), []);
  await remindStale(day(0, 5));
  assert.deepEqual(await notified(), ['minor']);

  const queries = t.mock.method(db, 'collection').mock;
  await remindStale(day(0, 10));
  await remindStale(day(1, -121));
  assert.equal(queries.callCount(), 0);
  await remindStale(day(1, -120));
  assert.equal(queries.callCount(), 1);
});

test('staff can ask a member whose sizes are fresh, once however often they tap', async () => {
  const [staff, member, inactive, uninvited] = await addMembers([
    { role: 'staff' },
    confirmedSizes(new Date()),
    { status: 'inactive' },
    { mustChangePassword: true, invitation: 'none' },
  ]);
  assert.deepEqual(await ask(staff, 'sizes', [member.id]), { asked: 1 });
  assert.deepEqual(await ask(staff, 'sizes', [member.id]), { asked: 0 });
  assert.deepEqual(await ask(staff, 'sizes', [inactive.id, uninvited.id]), { asked: 0 });
  await assert.rejects(ask(member, 'sizes', [member.id]), /Only agency staff/);
  assert.deepEqual(await notified(), [member.id]);
});

test('asking all the stale skips the fresh and the gone, and the sweep then adds no reminder', async () => {
  const [staff] = await addMembers([
    { role: 'staff' },
    { id: 'stale', ...confirmedSizes(daysAgo(91)) },
    { id: 'unmeasured' },
    { id: 'fresh', ...confirmedSizes(new Date()) },
  ]);
  const gone = Array.from({ length: MEMBERS_PER_TRANSACTION }, (_, place) => `gone-${place}`);
  const memberIds = ['stale', 'stale', 'fresh', ...gone, 'unmeasured'];
  assert.deepEqual(await ask(staff, 'sizes', memberIds, { skipsFresh: true }), { asked: 2 });
  assert.deepEqual(await ask(staff, 'sizes', memberIds, { skipsFresh: true }), { asked: 0 });
  await remindStale(new Date());
  assert.deepEqual(await notified(), ['stale', 'unmeasured']);
});

test('polaroids are reminded of once, apart from the sizes', async () => {
  await addMembers([
    { id: 'both', ...confirmedSizes(day(-91)), ...photographed(day(-181)) },
    { id: 'child', birthDate: '2018-01-01', ...photographed(day(-91)) },
    { id: 'fresh', ...photographed(day(-170)) },
    { id: 'none' },
  ]);
  for (const now of [day(0), day(1)]) await remindStale(now);
  const sent = (await readAll('notifications')).map(({ memberId, type }) => `${memberId} ${type}`);
  assert.deepEqual(sent.sort(), ['both polaroidsDue', 'both sizesDue', 'child polaroidsDue']);
});

test('two bookers who ask for polaroids at once send one request each, and leave the one for sizes', async () => {
  const [one, other, ...members] = await addMembers([
    { role: 'staff' },
    { role: 'staff' },
    photographed(daysAgo(1)),
    {},
  ]);
  const ids = members.map(({ id }) => id);
  await ask(one, 'sizes', [ids[0]]);
  const answers = await Promise.all([one, other].map((staff) => ask(staff, 'polaroids', ids)));
  assert.deepEqual(answers.map(({ asked }) => asked).sort(), [0, 2]);
  assert.deepEqual(await ask(one, 'sizes', [ids[0]]), { asked: 0 });

  await eventually(async () => {
    const subjects = (await mailTo(members[0].email)).map(({ subject }) => subject);
    assert.deepEqual(subjects.sort(), ['The agency asks for new polaroids', 'The agency asks you to check your sizes']);
  });
});
