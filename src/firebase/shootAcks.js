import { orderBy, where } from 'firebase/firestore';
import { callAsMember, callAsStaff } from './actions';
import { listSource } from './sources';

const WAITING = where('isWaiting', '==', true);

/** Only what the member has yet to acknowledge, so neither answered nor past shoots cost a read. */
export function ownWaitingAcksSource(memberId) {
  const upcoming = [where('closesAt', '>', new Date()), orderBy('closesAt')];
  const constraints = [where('memberId', '==', memberId), WAITING, ...upcoming];
  return listSource('shootAcks', `waiting&of=${memberId}`, constraints, { pinned: true });
}

export const castAcksSource = (shootId) =>
  listSource('shootAcks', `shoot=${shootId}`, [where('shootId', '==', shootId)]);

export const castWaitingSource = (shootId) =>
  listSource('shootAcks', `waiting&shoot=${shootId}`, [where('shootId', '==', shootId), WAITING]);

export const acknowledgeShoot = (id, seen) => callAsMember('acknowledgeShoot', { id, seen });
export const acknowledgeRemoval = (id) => callAsMember('acknowledgeRemoval', { id });
export const remindCast = (id, requestId) => callAsStaff('remindCast', { id, requestId });
