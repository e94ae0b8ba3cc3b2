import { db, FieldValue } from './admin.js';

/** Adds the change to a transaction or batch. Staff's member list learns of it by `updatedAt`. */
export function updateMember(writer, memberId, changes) {
  return writer.update(db.doc(`members/${memberId}`), { ...changes, updatedAt: FieldValue.serverTimestamp() });
}
