import { db, FieldValue } from '../core/admin.js';

const PER_COMMIT = 100;

/** Applies `change`, which must take a document out of `query`, until none is left. */
async function drain(query, change) {
  for (let count = PER_COMMIT; count === PER_COMMIT;) {
    count = await db.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.limit(PER_COMMIT));
      docs.forEach((found) => change(transaction, found));
      return docs.length;
    });
  }
}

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
    transaction.update(ref, { memberIds: without, listedIds: without }),
  );
  await drain(db.collection('shootAcks').where('memberId', '==', memberId), (transaction, { ref }) =>
    transaction.delete(ref),
  );
}
