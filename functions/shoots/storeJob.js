// A job is the days that were booked together or added to one another. Every change to a shoot goes through here.
import { isDeepStrictEqual } from 'node:util';
import { db } from '../core/admin.js';
import { keepWritable } from '../core/records.js';
import { t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { isCalledOff } from '../shared/shoots/terms.js';
import { announce } from './announce.js';
import { withFlags } from './cast.js';
import { readBookings, writeBooking } from './records.js';
import { copyFor, reviseBooking } from './reviseBooking.js';
import { prepareRecast } from './storeProject.js';

/** All the copies of a job's call sheets must fit in one commit, which takes 10 MiB. */
const MOST_JOB_BYTES = 7 * 1024 * 1024;

function requireRoom(days) {
  const sumOf = (measure) => days.reduce((sum, day) => sum + day.memberIds.length * measure(day), 0);
  if (days.length > LIMITS.jobDays || sumOf(() => 1) > LIMITS.jobPlaces) {
    throw new Refusal(t('shoots.refusal.jobTooLong', { days: LIMITS.jobDays, places: LIMITS.jobPlaces }));
  }
  if (sumOf((day) => Buffer.byteLength(JSON.stringify(copyFor(day)))) > MOST_JOB_BYTES) {
    throw new Refusal(t('shoots.refusal.jobTooWordy'));
  }
}

/** "Day 2 of 3" counts the job's dates of one kind that are still on. */
function numberDays(days) {
  return days.map((day) => {
    const peers = days.filter((other) => other.kind === day.kind && !isCalledOff(other));
    const dates = [...new Set(peers.map(({ date }) => date))].sort();
    if (isCalledOff(day) || dates.length < 2) return { ...day, dayNumber: null, dayCount: null };
    return { ...day, dayNumber: dates.indexOf(day.date) + 1, dayCount: dates.length };
  });
}

function prepareProjects(transaction, { before, days, newProject }) {
  const outlineOf = (job) => job.map(({ id, projectId, date, memberIds }) => [id, projectId, date, memberIds]).sort();
  if (isDeepStrictEqual(outlineOf(before), outlineOf(days))) return [];
  const all = [...before, ...days];
  return [...new Set(all.map(({ projectId }) => projectId))].map((projectId) =>
    prepareRecast(transaction, {
      projectId,
      jobId: all[0].jobId,
      days: days.filter((day) => day.projectId === projectId),
      unsaved: newProject?.id === projectId ? newProject : null,
    }),
  );
}

async function reviseBookings(transaction, shootId, shoot, now) {
  const stored = new Map((await readBookings(shootId, transaction)).map((booking) => [booking.memberId, booking]));
  return [...new Set([...stored.keys(), ...(shoot?.memberIds ?? [])])]
    .map((memberId) => {
      const old = stored.get(memberId) ?? null;
      return { memberId, old, booking: reviseBooking(old, shoot, memberId, now) };
    })
    .filter(({ old, booking }) => !isDeepStrictEqual(old, booking));
}

/**
 * Replaces a job's stored days, `before`, with `after`; brings their bookings and projects into step; and tells the
 * members. It reads before it writes, so the transaction must not have written yet.
 */
export async function storeJob(transaction, { before, after, newProject }, { input, now }) {
  const days = numberDays(after).map(withFlags);
  requireRoom(days);
  const dayIn = (job, id) => job.find((day) => day.id === id) ?? null;
  const changedIds = [...new Set([...before, ...days].map(({ id }) => id))].filter(
    (id) => !isDeepStrictEqual(dayIn(before, id), dayIn(days, id)),
  );
  const [projectWrites, ...revised] = await Promise.all([
    Promise.all(prepareProjects(transaction, { before, days, newProject })),
    ...changedIds.map((id) => reviseBookings(transaction, id, dayIn(days, id), now)),
  ]);
  const concerned = [...new Set(revised.flat().map(({ memberId }) => memberId))];
  const writable = new Set(await keepWritable(concerned, transaction));
  const revisions = revised.flat().filter(({ memberId }) => writable.has(memberId));

  projectWrites.forEach((write) => write());
  for (const shootId of changedIds) {
    const { id, ...shoot } = dayIn(days, shootId) ?? {};
    if (id) transaction.set(db.doc(`shoots/${id}`), shoot);
    else transaction.delete(db.doc(`shoots/${shootId}`));
  }
  for (const { old, booking } of revisions) {
    if (booking) writeBooking(transaction, booking);
    else transaction.delete(db.doc(`bookings/${old.id}`));
  }
  const kept = revisions.filter(({ booking }) => booking);
  announce(transaction, kept, { occasion: input.requestId, now });
}
