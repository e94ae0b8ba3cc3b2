import * as z from 'zod';
import { db } from '../core/admin.js';
import { isPastExpiry } from '../core/expireDue.js';
import { requireMember, requireOwnRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { declineSchema } from '../shared/offerSchemas.js';
import { Refusal } from '../shared/refusal.js';
import { expireOffer } from './expiry.js';
import { requireUnanswered } from './guards.js';
import { notifyStaffOfOutcome } from './notices.js';

export const answerOffer = {
  schema: declineSchema.extend({ id: recordId, revision: z.int(), status: z.enum(['accepted', 'declined']) }),
  async run({ caller, input: { id, revision, status, declineReason }, now }) {
    const outcome = await db.runTransaction(async (transaction) => {
      await requireMember(caller.id, transaction);
      const offer = await requireOwnRecord(caller, `offers/${id}`, 'offer', transaction);
      if (offer.revision !== revision) throw new Refusal(t('contracts.refusal.revised'), { reason: 'revised' });
      if (offer.status === status || offer.status === 'expired') return offer.status;
      requireUnanswered(offer);
      // Marked at once, so that a phone with a slow clock stops showing it as open.
      if (isPastExpiry(offer, now)) {
        await expireOffer(transaction, offer, now);
        return 'expired';
      }
      transaction.update(db.doc(`offers/${id}`), {
        status,
        respondedAt: now,
        ...(status === 'declined' && { declineReason }),
      });
      await notifyStaffOfOutcome(transaction, offer, { status, now });
      return status;
    });
    if (outcome === 'expired') throw new Refusal(t('contracts.refusal.expired'), { reason: 'too-late' });
  },
};
