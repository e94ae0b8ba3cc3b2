import { db, FieldValue } from '../core/admin.js';
import { drain } from '../core/drain.js';

/** A collection that holds anything about a member belongs in one of these two lists. */
const KEYED_BY_MEMBER = ['balances', 'credentials', 'installmentPlans', 'sizeRequests'];
const WITH_MEMBER_ID = ['contracts', 'invitations', 'ledger', 'notifications', 'nutrition', 'offers', 'threads'];

const ownedBy = (memberId, collection) => db.collection(collection).where('memberId', '==', memberId);

/** Runs before `eraseRecords`: once a thread is gone, nothing leads to its messages. */
export async function eraseSubcollections(memberId) {
  const threads = await ownedBy(memberId, 'threads').select().get();
  for (const parent of [db.doc(`members/${memberId}`), ...threads.docs.map(({ ref }) => ref)]) {
    for (const subcollection of await parent.listCollections()) await drain(subcollection);
  }
}

export async function eraseRecords(memberId) {
  const queries = [
    ...WITH_MEMBER_ID.map((collection) => ownedBy(memberId, collection)),
    ownedBy(memberId, 'deletionRequests').where('status', '==', 'rejected'),
    db.collection('notifications').where('aboutMemberId', '==', memberId),
    // A sweep that paused at this member starts its round again.
    db.collection('sweeps').where('resumeAfter', 'array-contains', memberId),
  ];
  for (const query of queries) await drain(query);
  await Promise.all(KEYED_BY_MEMBER.map((collection) => db.doc(`${collection}/${memberId}`).delete()));
}

/** An entry may have other recipients, who still get their mail. */
export function removeFromOutbox(memberId) {
  return drain(db.collection('outbox').where('memberIds', 'array-contains', memberId), (transaction, entry) =>
    entry.get('memberIds').length > 1
      ? transaction.update(entry.ref, { memberIds: FieldValue.arrayRemove(memberId) })
      : transaction.delete(entry.ref),
  );
}
