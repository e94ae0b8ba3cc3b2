import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordOf } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { ackRef } from './records.js';

/** The member has seen that they are no longer on the shoot `id`, so nothing is left to keep. */
export const acknowledgeRemoval = {
  schema: z.object({ id: recordId }),
  run: ({ caller, input: { id } }) =>
    db.runTransaction(async (transaction) => {
      const ref = ackRef(id, caller.id);
      const ack = recordOf(await transaction.get(ref));
      if (ack && !ack.removal)
        throw new Refusal('You have just been booked for this shoot again.', { reason: 'stale' });
      transaction.delete(ref);
    }),
};
