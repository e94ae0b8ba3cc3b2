import * as z from 'zod';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { reminderNotice, tellCast } from './notices.js';
import { ackRef, keepWritable, readAcks, requireShoot } from './records.js';

/** Nudges everyone who has not acknowledged the shoot as it now stands. */
export const remindCast = {
  schema: z.object({ id: recordId, requestId }),
  run: ({ caller, input, now }) =>
    runOnce({ caller, input, now }, async (transaction) => {
      const shoot = await requireShoot(input.id, transaction);
      if (shoot.closesAt <= now) throw new Refusal('This shoot is over.');
      const waitingIds = (await readAcks(shoot.id, transaction))
        .filter(({ isWaiting }) => isWaiting)
        .map(({ memberId }) => memberId);
      const memberIds = await keepWritable(waitingIds, transaction);
      if (memberIds.length === 0) throw new Refusal('Everyone has acknowledged this shoot.');

      memberIds.forEach((memberId) => transaction.update(ackRef(shoot.id, memberId), { remindedAt: now }));
      tellCast(transaction, { occasion: input.requestId, shoot, memberIds, now }, (id) => reminderNotice(shoot, id));
      return { count: memberIds.length };
    }),
};
