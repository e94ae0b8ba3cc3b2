import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireOwnRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { callTermsSchema } from '../shared/shoots/schemas.js';
import { callTermsOf, findTermChanges } from '../shared/shoots/terms.js';
import { ackRef, requireShoot } from './records.js';

/** `seen` is what the member's screen showed. It counts only while that is still how things stand for them. */
export const acknowledgeShoot = {
  schema: z.object({ id: recordId, seen: callTermsSchema }),
  run: ({ caller, input: { id, seen }, now }) =>
    db.runTransaction(async (transaction) => {
      const ref = ackRef(id, caller.id);
      const terms = callTermsOf(await requireShoot(id, transaction), caller.id);
      const ack = await requireOwnRecord(caller, ref.path, 'shoot', transaction);
      if (ack.removal) throw new Refusal('You are no longer booked for this shoot.', { reason: 'gone' });
      if (findTermChanges(seen, terms).length > 0) {
        throw new Refusal('This shoot has just changed again. Check the new details first.', { reason: 'stale' });
      }
      if (ack.isWaiting) transaction.update(ref, { seen: terms, isWaiting: false, acknowledgedAt: now });
    }),
};
