import { limit, orderBy, where } from 'firebase/firestore';
import { callAsMember, callAsStaff } from './actions';
import { listSource } from './sources';

const WAITING = where('isWaiting', '==', true);

/** Only what the member has yet to acknowledge, so neither answered nor past shoots cost a read. */
export function ownWaitingAcksSource(memberId, count) {
  const upcoming = [where('closesAt', '>', new Date()), orderBy('closesAt'), limit(count)];
  const constraints = [where('memberId', '==', memberId), WAITING, ...upcoming];
  return listSource('shootAcks', `waiting&of=${memberId}&first=${count}`, constraints, { pinned: true });
}

export const castAcksSource = (shootId) =>
  listSource('shootAcks', `shoot=${shootId}`, [where('shootId', '==', shootId)]);

export const castWaitingSource = (shootId) =>
  listSource('shootAcks', `waiting&shoot=${shootId}`, [where('shootId', '==', shootId), WAITING]);

export const acknowledgeShoot = (id, seen) => callAsMember('acknowledgeShoot', { id, seen });
export const remindCast = (id, requestId) => callAsStaff('remindCast', { id, requestId });
