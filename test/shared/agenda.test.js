import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildAgenda, extendRange, itemsOn, shiftMonth, weeksOf } from '../../functions/shared/agenda.js';
import { HOUR_MS, shiftDay, weekdayOf } from '../../functions/shared/days.js';
import { listDays } from '../../functions/shared/shoots/daysOff.js';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { listFollowUps } from '../../functions/shared/shoots/today.js';

function bookingOf(id, { date, callTime = '09:00', ...changes }, fields) {
  const startsAt = Date.parse(`${date}T${callTime}+03:00`);
  const shoot = { status: 'confirmed', date, callTime, startsAt, schedule: [], ...changes };
  return { id, memberId: 'ipek', shoot, seen: callTermsOf(shoot), closesAt: startsAt + 15 * HOUR_MS, ...fields };
}

test('a month has each of its days once, under its weekday', () => {
  const isLaidOut = (count) => {
    const month = shiftMonth('2027-01', count);
    const cells = weeksOf(month).flat();
    assert.deepEqual(cells.filter(Boolean), listDays(`${month}-01`, shiftDay(`${shiftMonth(month, 1)}-01`, -1)));
    assert.ok(cells.every((day, place) => !day || weekdayOf(day) === (place % 7) + 1));
    assert.ok(weeksOf(month).every((week) => week.some(Boolean)));
  };
  fc.assert(fc.property(fc.integer({ min: -120, max: 120 }), isLaidOut), { seed: 1 });
  assert.deepEqual([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1)], ['2026-12', '2028-01']);
});

test('a night marks both days, the last day off counts, and what is off or unknown marks none', () => {
  const event = {
    status: 'scheduled',
    date: '2027-03-06',
    startTime: '20:00',
    endDate: '2027-03-07',
    endTime: '00:00',
  };
  const agenda = buildAgenda({
    bookings: [
      bookingOf('unseen', { date: '2027-03-08', status: 'released' }, { isWaiting: true }),
      bookingOf('seen', { date: '2027-03-08', status: 'cancelled' }),
      bookingOf('newer', { date: '2027-03-09', status: 'pencilled' }),
      bookingOf('night', { date: '2027-03-01', callTime: '18:00', endTime: '02:00' }),
      bookingOf('held', { date: '2027-03-03', status: 'option' }),
    ],
    invitations: ['confirmed', 'withdrawn'].map((rsvp) => ({ eventId: rsvp, rsvp, event })),
    daysOff: [{ id: 'exams', firstDay: '2027-03-03', lastDay: '2027-03-05' }],
  });
  const marksOn = (day) =>
    itemsOn(agenda, day)
      .flatMap(({ mark }) => mark ?? [])
      .join();
  assert.deepEqual(listDays('2027-03-01', '2027-03-09').map(marksOn), [
    ...['confirmed', 'confirmed', 'dayOff,option', 'dayOff', 'dayOff'],
    ...['event', '', '', ''],
  ]);
  assert.deepEqual(
    agenda.map(({ id }) => id),
    ['night', 'exams', 'held', 'confirmed', 'unseen', 'newer'],
  );
});

test('a second tap ends a range, and an earlier or third one starts anew', () => {
  const tap = (...days) => Object.values(days.reduce(extendRange, {}));
  assert.deepEqual(tap('2027-03-30', '2027-04-02'), ['2027-03-30', '2027-04-02']);
  assert.deepEqual(tap('2027-03-30', '2027-03-28'), ['2027-03-28', '']);
  assert.deepEqual(tap('2027-03-30', '2027-04-02', '2027-04-05'), ['2027-04-05', '']);
});

test('Today lists a missing answer from 48 hours before the call, or before the one that was agreed', () => {
  const waiting = { isWaiting: true };
  const agreed = bookingOf('', { date: '2027-03-02' }).seen;
  const bookings = [
    bookingOf('at the limit', { date: '2027-03-03' }, waiting),
    bookingOf('past the limit', { date: '2027-03-03', callTime: '09:01' }, waiting),
    bookingOf('postponed', { date: '2027-03-20' }, { ...waiting, seen: agreed }),
    bookingOf('over', { date: '2027-02-27' }, waiting),
    bookingOf('said no', { date: '2027-03-25' }, { ...waiting, answer: 'no' }),
    bookingOf('late', { date: '2027-03-01' }, { answer: 'yes', lateMinutes: 20 }),
  ];
  const lists = listFollowUps({ bookings, dueOptions: [], withoutPhotos: [] }, Date.parse('2027-03-01T09:00+03:00'));
  assert.deepEqual(
    lists.unanswered.map(({ id }) => id),
    ['postponed', 'at the limit'],
  );
  assert.deepEqual(
    lists.absences.map(({ id }) => id),
    ['late', 'said no'],
  );
});
