import { randomUUID } from 'node:crypto';
import { db } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { notify } from '../notifications/notify.js';
import { isBookable } from '../shared/freshness.js';

export const MEMBERS_PER_TRANSACTION = 200;

const WORDING = {
  staff: { title: 'The agency asks you to check your sizes', body: 'Confirm or update them from Home.' },
  schedule: { title: 'Time to check your sizes', body: 'If nothing has changed, it takes one tap on Home.' },
};

/** A member or a request as the shared rules take it. */
export function withMillis(snapshot) {
  const record = recordOf(snapshot);
  return record && { ...record, measuredAt: record.measuredAt?.toMillis(), askedAt: record.askedAt?.toMillis() };
}

/** Asks those of `memberIds` for whom `isDue(member, lastRequest)` holds, and gives how many that was. */
export async function requestSizes(memberIds, { askedBy, isDue, now }) {
  if (memberIds.length === 0) return 0;
  return db.runTransaction(async (transaction) => {
    const readAll = (path) => transaction.getAll(...memberIds.map((id) => db.doc(`${path}/${id}`)));
    const members = await readAll('members');
    const requests = await readAll('sizeRequests');
    const due = members.filter((snapshot, place) => {
      const member = withMillis(snapshot);
      return isWritable(member) && isBookable(member) && isDue(member, withMillis(requests[place]));
    });
    if (due.length === 0) return 0;

    for (const member of due) {
      const request = { memberId: member.id, askedBy, askedAt: now, measuredAt: member.get('measuredAt') ?? null };
      transaction.set(db.doc(`sizeRequests/${member.id}`), request);
    }
    notify(transaction, {
      // The stored request is what prevents a repeat. This id only keeps one batch's mail apart from the next.
      id: `sizes-${randomUUID()}`,
      memberIds: due.map(({ id }) => id),
      kind: 'other',
      ...WORDING[askedBy],
      target: { screen: 'Home', id: '' },
      mail: true,
      now,
    });
    return due.length;
  });
}
