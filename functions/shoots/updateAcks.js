import { callTermsOf, findTermChanges, isCalledOff } from '../shared/shoots/terms.js';
import { isExpected } from './notices.js';
import { ackRef } from './records.js';

function firstAck(shoot, memberId, now) {
  return {
    shootId: shoot.id,
    memberId,
    seen: callTermsOf(shoot, memberId),
    isWaiting: isExpected(shoot, now),
    acknowledgedAt: null,
    changedAt: null,
    remindedAt: null,
    removal: null,
    closesAt: shoot.closesAt,
  };
}

/** The fields of an ack that a save changes, or null. `seen` stays, so a second edit never hides the first. */
function ackChanges(ack, before, shoot, now) {
  const { closesAt } = shoot;
  const terms = callTermsOf(shoot, ack.memberId);
  const isAffected = closesAt > now && findTermChanges(callTermsOf(before, ack.memberId), terms).length > 0;
  if (!isAffected) return closesAt.getTime() === before.closesAt.getTime() ? null : { closesAt };
  // Even when this undoes a change that they never answered: they may have read its mail and planned by it.
  return { closesAt, isWaiting: true, changedAt: now, remindedAt: null };
}

/**
 * For those who leave the cast of `shoot`. Anyone who may still turn up keeps their ack until they have answered it,
 * with the booking's outline as `removal`, since they can no longer read the shoot.
 */
export function releaseAcks(transaction, { shoot, acks, now }) {
  for (const { memberId, isWaiting } of acks.filter((ack) => !ack.removal)) {
    const ref = ackRef(shoot.id, memberId);
    const { date, callTime } = callTermsOf(shoot, memberId);
    const removal = { projectTitle: shoot.projectTitle, date, callTime };
    const mayTurnUp = shoot.closesAt > now && (!isCalledOff(shoot) || isWaiting);
    if (mayTurnUp) transaction.update(ref, { removal, isWaiting: true, changedAt: now, remindedAt: null });
    else transaction.delete(ref);
  }
}

/** `isWaiting` and `closesAt` are kept on each ack so that a phone can ask for only those that need an answer. */
export function updateAcks(transaction, { before, shoot, acks, now }) {
  const unclaimed = new Map(acks.map((ack) => [ack.memberId, ack]));
  for (const memberId of shoot.memberIds) {
    const ack = unclaimed.get(memberId);
    const fields = ack && !ack.removal ? ackChanges(ack, before, shoot, now) : firstAck(shoot, memberId, now);
    if (fields) transaction.set(ackRef(shoot.id, memberId), fields, { merge: true });
    unclaimed.delete(memberId);
  }
  releaseAcks(transaction, { shoot: before, acks: [...unclaimed.values()], now });
}
