// A diary is `{ shoots, invitations, daysOff }`: what the agency has on some days.
import { daysBetween, MINUTE_MS } from '../days.js';
import { t } from '../language.js';
import { isWithin } from './daysOff.js';
import { callOf, daysOf, workingHoursOf } from './schedule.js';
import { isCalledOff, statusOf } from './terms.js';

const REST_HOURS = 8;

const FIRMEST_FIRST = ['shoot', 'dayOff', 'event', 'option'];

function* commitmentsIn({ shoots, invitations, daysOff }) {
  for (const shoot of shoots.filter((each) => !isCalledOff(each))) {
    for (const memberId of shoot.memberIds) {
      const days = daysOf(shoot, memberId);
      const type = statusOf(shoot, memberId) === 'option' ? 'option' : 'shoot';
      yield [{ firstDay: days[0], lastDay: days.at(-1) }, aboutShoot(type, shoot, memberId)];
    }
  }
  for (const { eventId, memberId, rsvp, event } of invitations) {
    if (rsvp !== 'confirmed' || event.status === 'cancelled') continue;
    const dayAt = (instant) => new Date(instant + event.utcOffset * MINUTE_MS).toISOString().slice(0, 10);
    const range = { firstDay: event.date, lastDay: dayAt(event.endsAt - 1) };
    yield [range, { type: 'event', id: eventId, memberId, title: event.title, time: event.startTime }];
  }
  for (const range of daysOff) {
    yield [range, { type: 'dayOff', id: range.id, memberId: range.memberId, title: range.reason, time: null }];
  }
}

function aboutShoot(type, shoot, memberId) {
  return { type, id: shoot.id, memberId, title: shoot.projectTitle, time: callOf(shoot, memberId).time };
}

/** Member id → `[{ type, id, memberId, day, title, time }]`, firmest first. `day` is the first of `days` that it takes. */
export function findCommitments(diary, days) {
  const found = [...commitmentsIn(diary)]
    .map(([range, commitment]) => ({ ...commitment, day: days.find(isWithin(range)) }))
    .filter(({ day }) => day)
    .sort((a, b) => FIRMEST_FIRST.indexOf(a.type) - FIRMEST_FIRST.indexOf(b.type));
  const byMember = new Map(found.map(({ memberId }) => [memberId, []]));
  found.forEach((commitment) => byMember.get(commitment.memberId).push(commitment));
  return byMember;
}

/** Someone who is only on option can still be offered. */
export const isBusy = (commitments = []) => commitments.some(({ type }) => type !== 'option');

/** "Booked: Night film, 21:00". */
export function describeCommitment({ type, title, time }) {
  const details = [title, time].filter(Boolean).join(', ');
  return [t(`shoots.commitment.${type}`, { hours: REST_HOURS }), details].filter(Boolean).join(': ');
}

/** Only between an end and a start that staff have given. It compares clock times, as if both were in one zone. */
function leavesNoRest(shoot, other, memberId) {
  const [earlier, later] = shoot.date < other.date ? [shoot, other] : [other, shoot];
  const [{ to }, { from }] = [workingHoursOf(earlier, memberId), workingHoursOf(later, memberId)];
  return to !== null && from !== null && from + 24 * daysBetween(earlier.date, later.date) - to < REST_HOURS;
}

/** The commitments that `shoot` would run into for its cast, and, as the type `rest`, shoots too close before or after. */
export function findClashes(shoot, diary) {
  if (isCalledOff(shoot)) return [];
  const commitments = [...commitmentsIn(diary)];
  return shoot.memberIds.flatMap((memberId) => {
    const days = daysOf(shoot, memberId);
    return commitments.flatMap(([range, commitment]) => {
      if (commitment.memberId !== memberId) return [];
      const day = days.find(isWithin(range));
      const other = diary.shoots.find(({ id }) => id === commitment.id);
      // Two nights in a row of one job share a day by design.
      const isOwnJob = Boolean(shoot.jobId) && other?.jobId === shoot.jobId && other.date !== shoot.date;
      if (day && !isOwnJob) return { ...commitment, day };
      return other && leavesNoRest(shoot, other, memberId) ? { ...commitment, type: 'rest', day: other.date } : [];
    });
  });
}
