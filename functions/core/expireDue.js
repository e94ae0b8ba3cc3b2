import { db } from './admin.js';
import { attemptEach } from './attemptEach.js';
import { recordOf } from './records.js';

export const isPastExpiry = ({ expiresAt }, now) => Boolean(expiresAt) && expiresAt.toDate() <= now;

/** Makes a sweep step that calls `expire(transaction, record, now)` for what is still `openStatus` past its `expiresAt`. */
export const expireDue = (collection, openStatus, expire) => async (now) => {
  const open = db.collection(collection).where('status', '==', openStatus);
  const due = await open.where('expiresAt', '<=', now).limit(100).select().get();
  await attemptEach(due.docs, ({ ref }) =>
    db.runTransaction(async (transaction) => {
      // It may have been answered, extended or removed since the query.
      const record = recordOf(await transaction.get(ref));
      if (record?.status === openStatus && isPastExpiry(record, now)) await expire(transaction, record, now);
    }),
  );
};
