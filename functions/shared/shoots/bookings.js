// A booking is one member's place on one day, with their answer and, as `shoot`, their own copy of the call sheet.
import { HOUR_MS } from '../days.js';
import { callInstantOf, callOf, SHORTEST_SHOOT_HOURS, spanOf } from './schedule.js';
import { isCalledOff, isExpected, isOn, statusOf } from './terms.js';

export const LATE_MINUTES = [10, 20, 30];
const LATE_FROM_MS = 12 * HOUR_MS;
const LATE_UNTIL_MS = 2 * HOUR_MS;

/** A change to one of these is told and marked, but asks for no new answer. */
export const NOTE_FIELDS = ['directions', 'prepNotes', 'costumeNotes', 'embargoDate'];

export const bookingIdOf = (shootId, memberId) => `${shootId}_${memberId}`;

/** A call that is to be confirmed comes after the known ones of its day. */
const callAt = ({ shoot, memberId }) =>
  Number(callOf(shoot, memberId).time ? callInstantOf(shoot, memberId) : shoot.closesAt);

export const byCall = (a, b) => callAt(a) - callAt(b);

const settledAs = (status) =>
  isCalledOff({ status }) ? 'seen' : ({ option: 'holding', confirmed: 'coming' }[status] ?? null);

/** Where a booking stands. A no holds through later changes to the same day, until the member takes it back. */
export function answerStateOf({ shoot, answer, isWaiting, lateMinutes }) {
  if (isOn(shoot) && answer === 'no') return 'declined';
  if (isOn(shoot) && lateMinutes) return 'late';
  if (isWaiting) return 'waiting';
  return isCalledOff(shoot) || answer === 'yes' ? settledAs(shoot.status) : null;
}

/**
 * How many of a shoot's cast stand where, and how many who have left it are still `unaware` of that.
 * Of its bookings, only those that need attention have to be given.
 */
export function tallyAnswers(shoot, bookings) {
  const states = new Map(shoot.memberIds.map((id) => [id, settledAs(statusOf(shoot, id))]));
  for (const booking of bookings.filter(({ shootId, needsAttention }) => shootId === shoot.id && needsAttention)) {
    states.set(booking.memberId, booking.isCast ? answerStateOf(booking) : 'unaware');
  }
  const tally = { coming: 0, late: 0, declined: 0, waiting: 0, holding: 0, seen: 0, unaware: 0 };
  states.forEach((state) => state && (tally[state] += 1));
  return tally;
}

/**
 * The booking that Home leads with. One that has wrapped gives way to the next, and an option to a confirmed call that
 * is still to come on its day. One that was declined still stands.
 */
export function leadingBookingOf(bookings, now) {
  const firmDays = bookings
    .filter((booking) => booking.shoot.status === 'confirmed' && callAt(booking) > now)
    .map(({ shoot }) => shoot.date);
  const expected = bookings
    .filter(({ shoot }) => isExpected(shoot, now) && !(shoot.status === 'option' && firmDays.includes(shoot.date)))
    .sort(byCall);
  return expected.find((booking, place) => {
    const { endsAt, endTime, closesAt } = booking.shoot;
    const next = expected[place + 1];
    const mayBeOver = (endsAt ?? callAt(booking) + SHORTEST_SHOOT_HOURS * HOUR_MS) <= now;
    // With no end time it may still be running, so only another call on the same day takes its place.
    return !(next && mayBeOver && (endTime || callAt(next) < closesAt));
  });
}

/** The days that an answer to `booking` covers: those of its job that wait with the same status. */
export function answeredTogether(booking, upcoming) {
  const waitsWithIt = (other) =>
    other.id !== booking.id &&
    other.jobId === booking.jobId &&
    other.isWaiting &&
    other.answer !== 'no' &&
    other.shoot.status === booking.shoot.status;
  return [booking, ...(booking.isWaiting ? upcoming.filter(waitsWithIt) : [])].sort(byCall);
}

export function canRunLate(booking, now) {
  const { shoot, memberId, answer } = booking;
  if (shoot.status !== 'confirmed' || answer === 'no' || !callOf(shoot, memberId).time) return false;
  return now > spanOf(shoot, memberId).startsAt - LATE_FROM_MS && now < callAt(booking) + LATE_UNTIL_MS;
}
