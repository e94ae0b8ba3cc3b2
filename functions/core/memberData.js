// An area lists what it holds about a member as `memberData`. Export and erasure both follow that list.
// An entry is `{ name, read?(memberId), erase(memberId), isStaffOnly? }`; without `read` it is bookkeeping, and not exported.
import { db } from './admin.js';
import { drain } from './drain.js';
import { recordOf, recordsOf } from './records.js';

async function readWhole(snapshot, subcollections) {
  const record = recordOf(snapshot);
  for (const name of subcollections) record[name] = recordsOf(await snapshot.ref.collection(name).get());
  return record;
}

/** The documents of `collection` whose `field` is the member's id, with their `subcollections`. */
export function ownedRecords(collection, { field = 'memberId', subcollections = [], ...entry } = {}) {
  const owned = (memberId) => db.collection(collection).where(field, '==', memberId);
  return {
    name: collection,
    read: async (memberId) =>
      Promise.all((await owned(memberId).get()).docs.map((snapshot) => readWhole(snapshot, subcollections))),
    async erase(memberId) {
      // Children first: once a parent is gone, nothing leads to them.
      for (const name of subcollections) {
        for (const { ref } of (await owned(memberId).select().get()).docs) await drain(ref.collection(name));
      }
      await drain(owned(memberId));
    },
    ...entry,
  };
}

/** The one document of `collection` that has the member's id. */
export function keyedRecord(collection, entry) {
  const refOf = (memberId) => db.doc(`${collection}/${memberId}`);
  return {
    name: collection,
    read: async (memberId) => [recordOf(await refOf(memberId).get())].filter(Boolean),
    erase: (memberId) => refOf(memberId).delete(),
    ...entry,
  };
}

/** Erased with the member, but nothing that a person would want a copy of. */
export const bookkeeping = ({ read, ...entry }) => entry;
