import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import { db } from '../core/admin.js';

const entryRef = (key, memberId) => db.doc(`outbox/${key}_${memberId}`);

/** Each commit rings once, however much it queues. */
const bells = new WeakMap();

/** Wakes the mail run. */
export function ringBell(writer) {
  if (!bells.has(writer)) bells.set(writer, db.collection('mailBells').doc());
  return writer.set(bells.get(writer), {});
}

/** Only if it is still there: the emulator reports deleting a missing document as creating it, which would ring for ever. */
export function silenceBell(ref) {
  return ref.delete({ exists: true }).catch((error) => {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  });
}

/**
 * Queues one of the areas' `letters` for each member, in place of whatever waits for them under the same `key`.
 * It is composed from `facts` only when it is sent. `isBulk` lets all other mail go first.
 */
export function queueMail(writer, { key, memberIds, letter, facts = {}, isBulk = false, now }) {
  for (const memberId of memberIds) {
    const entry = { memberId, letter, facts, isBulk, mailId: randomUUID(), queuedAt: now, dueAt: now, attempts: 0 };
    writer.set(entryRef(key, memberId), entry);
  }
  if (memberIds.length > 0) ringBell(writer);
}

export function dropMail(writer, { key, memberIds }) {
  for (const memberId of memberIds) writer.delete(entryRef(key, memberId));
}
