import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { answerStateOf, leadingBookingOf } from '../../functions/shared/shoots/bookings.js';
import { findClashes, findCommitments, isBusy } from '../../functions/shared/shoots/clashes.js';
import { bookingsDuring, daysOffSchema, listDays } from '../../functions/shared/shoots/daysOff.js';
import { spanOf } from '../../functions/shared/shoots/schedule.js';
import { nameShootDay } from '../../functions/shared/shoots/terms.js';
import { instantsOf } from '../../functions/shoots/instants.js';

const [EVE, DAY, NEXT] = listDays('2027-03-14', '2027-03-16');
const at = (clock, day = DAY) => Date.parse(`${day}T${clock}+03:00`);
const lines = (labels) => Object.entries(labels).map(([time, label]) => ({ time, label }));

function shootWith(fields) {
  const usual = { id: 'knitwear', status: 'confirmed', date: DAY, callTime: '09:00', timeZone: 'Europe/Istanbul' };
  const shoot = { ...usual, endTime: null, memberIds: ['ipek', 'can'], ownCalls: [], schedule: [], ...fields };
  return { ...shoot, ...instantsOf(shoot) };
}
const bookingWith = (fields, answer = null) => ({ memberId: 'ipek', shoot: shootWith(fields), answer });
const diaryWith = (parts) => ({ shoots: [], invitations: [], daysOff: [], ...parts });

describe('who is busy', () => {
  const busyDays = (diary) =>
    listDays('2027-03-13', '2027-03-17').filter((day) => isBusy(findCommitments(diaryWith(diary), [day]).get('ipek')));
  const event = { date: DAY, endsAt: at('01:00', NEXT), utcOffset: 180, status: 'scheduled' };
  const guest = (fields) => ({ invitations: [{ memberId: 'ipek', rsvp: 'confirmed', event, ...fields }] });
  const shoot = (fields) => ({ shoots: [shootWith(fields)] });

  for (const [name, diary, expected] of [
    ['the last day of a range', { daysOff: [{ memberId: 'ipek', firstDay: EVE, lastDay: NEXT }] }, [EVE, DAY, NEXT]],
    ['a night shoot', shoot({ callTime: '18:00', endTime: '02:00' }), [DAY, NEXT]],
    [
      'a night known only from its schedule',
      shoot({ callTime: '23:00', schedule: lines({ '00:30': 'Boat' }) }),
      [DAY, NEXT],
    ],
    ['a pickup on the eve', shoot({ callTime: '01:00', schedule: lines({ '23:30': 'Pickup' }) }), [EVE, DAY]],
    ['a shoot that ends at midnight', shoot({ callTime: '18:00', endTime: '00:00' }), [DAY]],
    ['a call at midnight', shoot({ callTime: '00:00' }), [DAY]],
    ['a late call with no end', shoot({ callTime: '22:00' }), [DAY]],
    ['a time to be confirmed', shoot({ callTime: null }), [DAY]],
    ['an option beside someone confirmed', shoot({ optionIds: ['ipek'] }), []],
    ['a cancelled shoot', shoot({ status: 'cancelled' }), []],
    ['an event that runs past midnight', guest(), [DAY, NEXT]],
    ['an unanswered invitation', guest({ rsvp: 'pending' }), []],
    ['a cancelled event', guest({ event: { ...event, status: 'cancelled' } }), []],
  ]) {
    test(name, () => assert.deepEqual(busyDays(diary), expected));
  }

  test('the firmest commitment comes first', () => {
    const diary = diaryWith({ shoots: [shootWith({ status: 'option' }), shootWith({ date: NEXT })] });
    const found = findCommitments(diary, [DAY, NEXT]).get('can');
    assert.deepEqual(
      found.map(({ type, day }) => `${type} ${day}`),
      [`shoot ${NEXT}`, `option ${DAY}`],
    );
  });
});

describe('clashes', () => {
  const night = { date: EVE, callTime: '14:00', endTime: '23:30' };
  const ownNight = { jobId: 'film', callTime: '18:00', endTime: '04:00' };
  const early = { callTime: '06:00' };
  for (const [name, shoot, other, expected] of [
    ['the same day, before a time is known', { callTime: null }, { memberIds: ['can', 'nil'] }, ['can shoot']],
    ['a night that runs into the morning', {}, { ...night, endTime: '04:00' }, ['ipek shoot', 'can shoot']],
    ['a short night after a known end', early, night, ['ipek rest', 'can rest']],
    ['the same, from the earlier shoot', night, early, ['ipek rest', 'can rest']],
    ['a late call of their own', { ...early, ownCalls: [{ memberId: 'can', time: '14:00' }] }, night, ['ipek rest']],
    ['no end time, which is not guessed', early, { date: EVE, callTime: '20:00' }, []],
    [
      'a last line that is no wrap',
      early,
      { date: EVE, callTime: '22:00', schedule: lines({ '22:30': 'On set' }) },
      [],
    ],
    ['two nights in a row of one job', ownNight, { ...ownNight, date: EVE }, []],
    ['two ordinary days in a row', {}, { date: EVE, endTime: '17:00' }, []],
    ['a shoot that is being cancelled', { status: 'cancelled' }, {}, []],
  ]) {
    test(name, () => {
      const found = findClashes(shootWith(shoot), diaryWith({ shoots: [shootWith(other)] }));
      assert.deepEqual(
        found.map(({ memberId, type }) => `${memberId} ${type}`),
        expected,
      );
    });
  }
});

describe("Home's leading booking", () => {
  const leadAt = (clock, ...bookings) => bookings.indexOf(leadingBookingOf(bookings, at(clock)));
  const morning = bookingWith({ callTime: '07:00', schedule: lines({ '10:00': 'Wrap' }) });
  const [evening, tomorrow] = [bookingWith({ callTime: '19:00' }), bookingWith({ date: NEXT })];

  test('a shoot that wrapped at 10:00 gives way to one at 19:00', () => {
    assert.deepEqual([leadAt('09:30', evening, morning), leadAt('10:30', evening, morning)], [1, 0]);
  });

  test("one with no end time is not hidden by tomorrow's, and one that has ended is", () => {
    assert.equal(leadAt('15:00', bookingWith({}), tomorrow), 0);
    assert.equal(leadAt('15:00', bookingWith({ endTime: '14:00' }), tomorrow), 1);
  });

  test('neither an unknown time nor an option hides a confirmed call on its day', () => {
    const firm = bookingWith({ date: NEXT, callTime: '10:00' });
    assert.equal(leadAt('20:00', bookingWith({ date: NEXT, callTime: null }), firm), 1);
    assert.equal(leadAt('20:00', bookingWith({ date: NEXT, status: 'option' }), firm), 1);
    assert.equal(leadAt('08:00', bookingWith({ status: 'option' }), firm), 0);
    assert.equal(leadAt('15:00', bookingWith({ callTime: null }), firm), 0);
  });

  test('what is off never leads, and a no does not take a booking off', () => {
    assert.equal(leadAt('08:00', bookingWith({ status: 'released' })), -1);
    assert.equal(leadAt('08:00', bookingWith({}, 'no'), tomorrow), 0);
  });
});

test('a calendar entry runs from the pickup to the end, and "On set" is no end', () => {
  const schedule = lines({ '06:00': 'Pickup', '09:30': 'On set' });
  const shoot = shootWith({ schedule, endTime: '15:00', ownCalls: [{ memberId: 'can', time: '11:00' }] });
  assert.deepEqual(spanOf(shoot, 'ipek'), { startsAt: at('06:00'), endsAt: at('15:00') });
  assert.deepEqual(spanOf(shoot, 'can'), { startsAt: at('11:00'), endsAt: at('15:00') });
  assert.deepEqual(spanOf(shootWith({ schedule }), 'ipek'), { startsAt: at('06:00'), endsAt: at('17:00') });
});

test('days off find the bookings that they cover, and refuse a range that cannot be meant', () => {
  const night = bookingWith({ date: EVE, callTime: '20:00', endTime: '03:00' });
  const bookings = [night, bookingWith({}, 'no'), bookingWith({ status: 'released' }), bookingWith({ date: NEXT })];
  assert.deepEqual(bookingsDuring({ firstDay: DAY, lastDay: '' }, bookings), [night]);
  const refusalOf = (lastDay) => daysOffSchema.safeParse({ firstDay: DAY, lastDay }).error?.issues[0].message;
  assert.equal(refusalOf(''), undefined);
  assert.match(refusalOf(EVE), /cannot be before the first/);
  assert.match(refusalOf('2072-03-15'), /at most 366 days/);
});

test('a status or kind from a later release claims nothing', () => {
  const booking = bookingWith({ status: 'postponed', kind: 'dubbing' }, 'yes');
  assert.deepEqual([answerStateOf(booking), nameShootDay(booking.shoot)], [null, 'Job']);
});
