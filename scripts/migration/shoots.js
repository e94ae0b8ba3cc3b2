import { db } from '../../functions/core/admin.js';
import { recordOf } from '../../functions/core/records.js';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';
import { withCast, withFlags } from '../../functions/shoots/cast.js';
import { instantsOf } from '../../functions/shoots/instants.js';
import { bookingRef, withDates, writeBooking } from '../../functions/shoots/records.js';
import { completeBooking, copyFor, firstBooking, WITHHELD } from '../../functions/shoots/reviseBooking.js';
import { outlineOf, ownProjectRef } from '../../functions/shoots/storeProject.js';
import { rewrite } from './rewrite.js';

/** A format-1 shoot is a job of one day, whose whole cast has its status. */
function asOneDayJob(stored) {
  const shoot = { ...stored, jobId: stored.id, kind: 'shoot', endTime: null, dayNumber: null, dayCount: null };
  return withFlags({ ...withCast(shoot, shoot.memberIds, () => shoot.status === 'option'), ...instantsOf(shoot) });
}

function giveShootsTheirJobs() {
  return rewrite('shoots', (stored) => {
    if (stored.jobId) return undefined;
    const { id, ...fields } = asOneDayJob(stored);
    return fields;
  });
}

/** All that is known of a shoot that someone was taken off, which may since have changed or been deleted. */
function lostSheetOf({ shootId, memberId, seen, removal, closesAt }, shoot) {
  const outline = { ...seen, ...removal, ...WITHHELD, id: shootId, projectId: shoot?.projectId ?? null };
  const copy = copyFor(asOneDayJob({ ...outline, memberIds: [], ownCalls: [] }), memberId);
  return { ...copy, closesAt, status: seen.status === 'option' ? 'released' : 'removed' };
}

function bookingOf(ack, shoot, now) {
  const { memberId, removal, isWaiting, acknowledgedAt, changedAt, remindedAt } = ack;
  const booking = {
    ...firstBooking(removal ? lostSheetOf(ack, shoot) : copyFor(shoot, memberId), memberId, now),
    seen: { ...ack.seen, endTime: null },
    isCast: !removal,
    isWaiting,
    answer: acknowledgedAt && !isCalledOff(ack.seen) ? 'yes' : null,
    answeredAt: acknowledgedAt,
    changedAt,
    remindedAt,
  };
  return { ...completeBooking(booking, now), ...(!shoot && { needsAttention: false }) };
}

function turnAcksIntoBookings(now) {
  return rewrite('shootAcks', async (stored, transaction, ref) => {
    const refs = [db.doc(`shoots/${stored.shootId}`), bookingRef(stored.shootId, stored.memberId)];
    const [shoot, booking] = withDates((await transaction.getAll(...refs)).map(recordOf));
    // A save made since the deploy has written the booking already.
    if (!booking && (shoot || stored.removal)) writeBooking(transaction, bookingOf(withDates(stored), shoot, now));
    transaction.delete(ref);
  });
}

function copyProjectsToMembers() {
  return rewrite('projects', (project, transaction) => {
    for (const memberId of project.memberIds) transaction.set(ownProjectRef(memberId, project.id), outlineOf(project));
  });
}

export default [giveShootsTheirJobs, turnAcksIntoBookings, copyProjectsToMembers];
