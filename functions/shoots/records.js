import { db } from '../core/admin.js';
import { isWritable, recordOf, recordsOf, requireRecord } from '../core/records.js';
import { Refusal } from '../shared/refusal.js';

export const ackRef = (shootId, memberId) => db.doc(`shootAcks/${shootId}_${memberId}`);

export const shootsOfProject = (projectId) => db.collection('shoots').where('projectId', '==', projectId);

/** The stored shoot, with `closesAt` as a Date like that of one about to be saved. */
export async function requireShoot(id, transaction) {
  const shoot = await requireRecord(`shoots/${id}`, 'shoot', transaction);
  return { ...shoot, closesAt: shoot.closesAt.toDate() };
}

/** The revision that a save makes of `before` (null for a new record). Refuses an editor that began from an older one. */
export function nextRevision(before, startedFrom, noun) {
  if (!before) return 1;
  if (before.revision === startedFrom) return startedFrom + 1;
  throw new Refusal(`Not saved yet: someone else has changed this ${noun}. Check their changes, then save again.`, {
    reason: 'stale',
  });
}

export async function readAcks(shootId, transaction) {
  return recordsOf(await transaction.get(db.collection('shootAcks').where('shootId', '==', shootId)));
}

/** Those of `memberIds` who are not being erased, and so may still be notified. */
export async function keepWritable(memberIds, transaction) {
  if (memberIds.length === 0) return [];
  const refs = memberIds.map((id) => db.doc(`members/${id}`));
  const found = (await transaction.getAll(...refs, { fieldMask: ['erasing'] })).map(recordOf);
  return found.filter(isWritable).map(({ id }) => id);
}
