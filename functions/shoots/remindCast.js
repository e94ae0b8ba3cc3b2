import * as z from 'zod';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { reminderNotice, removalNotice, tellCast } from './notices.js';
import { ackRef, keepWritable, readAcks, requireShoot } from './records.js';

/** Nudges everyone who has not acknowledged the shoot as it now stands, or being taken off it. */
export const remindCast = {
  schema: z.object({ id: recordId, requestId }),
  run: ({ caller, input, now }) =>
    runOnce({ caller, input, now }, async (transaction) => {
      const shoot = await requireShoot(input.id, transaction);
      const acks = await readAcks(shoot.id, transaction);
      const waiting = acks.filter(({ isWaiting, closesAt }) => isWaiting && closesAt.toDate() > now);
      const removals = new Map(waiting.map(({ memberId, removal }) => [memberId, removal]));
      const memberIds = await keepWritable([...removals.keys()], transaction);
      if (memberIds.length === 0) {
        throw new Refusal(shoot.closesAt > now ? 'Everyone has acknowledged this shoot.' : 'This shoot is over.');
      }

      const noticeOf = (terms, id) => (removals.get(id) ? removalNotice(removals.get(id)) : reminderNotice(terms));
      memberIds.forEach((memberId) => transaction.update(ackRef(shoot.id, memberId), { remindedAt: now }));
      tellCast(transaction, { occasion: input.requestId, shoot, memberIds, now }, noticeOf);
      return { count: memberIds.length };
    }),
};
