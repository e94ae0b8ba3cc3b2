import { db, FieldValue } from '../core/admin.js';
import { drain } from '../core/drain.js';

/** For erasure: takes the member out of every shoot and project, and drops their acks. Safe to repeat. */
export async function removeFromCasts(memberId) {
  const including = (collection) => db.collection(collection).where('memberIds', 'array-contains', memberId);
  const without = FieldValue.arrayRemove(memberId);

  await drain(including('shoots'), (transaction, shoot) =>
    transaction.update(shoot.ref, {
      memberIds: without,
      ownCalls: shoot.get('ownCalls').filter((call) => call.memberId !== memberId),
      revision: FieldValue.increment(1),
    }),
  );
  await drain(including('projects'), (transaction, { ref }) =>
    transaction.update(ref, { memberIds: without, listedIds: without, revision: FieldValue.increment(1) }),
  );
  await drain(db.collection('shootAcks').where('memberId', '==', memberId));
}
