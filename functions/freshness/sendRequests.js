import { randomUUID } from 'node:crypto';
import { db } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { notify } from '../notifications/notify.js';
import { canBeAsked, doubtedUpTo } from '../shared/freshness.js';

export const MEMBERS_PER_TRANSACTION = 150;

export function toMillis(value) {
  if (value?.constructor !== Object) return value?.toMillis?.() ?? value;
  return Object.fromEntries(Object.entries(value).map(([field, inner]) => [field, toMillis(inner)]));
}

/** A member, or their requests, as the shared rules take them. */
export const withMillis = (snapshot) => toMillis(recordOf(snapshot));

/** Asks for a fresh `topic` those of `memberIds` for whom `isDue(member, requests)` holds, and gives how many that was. */
export async function sendRequests(memberIds, { topic, askedBy, isDue, now }) {
  if (memberIds.length === 0) return 0;
  return db.runTransaction(async (transaction) => {
    const readAll = async (path) =>
      (await transaction.getAll(...memberIds.map((id) => db.doc(`${path}/${id}`)))).map(withMillis);
    const members = await readAll('members');
    const requests = await readAll('freshnessRequests');
    const due = members.filter(
      (member, place) => isWritable(member) && canBeAsked(member) && isDue(member, requests[place]),
    );
    if (due.length === 0) return 0;

    for (const member of due) {
      const request = { askedBy, askedAt: now, doubtedUpTo: doubtedUpTo(member, now.getTime(), topic, askedBy) };
      transaction.set(
        db.doc(`freshnessRequests/${member.id}`),
        { memberId: member.id, [topic]: request },
        { merge: true },
      );
    }
    notify(transaction, {
      // The stored request is what prevents a repeat, so the id need not.
      id: `${topic}-${randomUUID()}`,
      memberIds: due.map(({ id }) => id),
      type: `${topic}${askedBy === 'staff' ? 'Asked' : 'Due'}`,
      now,
    });
    return due.length;
  });
}
