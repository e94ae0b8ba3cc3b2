import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordOf, requireMember, requireRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { awaitsAgency } from '../shared/offers.js';
import { Refusal } from '../shared/refusal.js';
import { requireUnanswered } from './guards.js';
import { notifyOfOffer } from './notices.js';

/** Deletes the offer: one sent by mistake may hold terms meant for someone else. */
export const takeBackOffer = {
  schema: z.object({ id: recordId }),
  run: ({ input, now }) =>
    db.runTransaction(async (transaction) => {
      const ref = db.doc(`offers/${input.id}`);
      const offer = recordOf(await transaction.get(ref));
      if (!offer) return;
      requireUnanswered(offer);
      await requireMember(offer.memberId, transaction);
      transaction.delete(ref);
      notifyOfOffer(transaction, offer, { type: 'offerTakenBack', now });
    }),
};

/** For an accepted offer that has not taken effect. It stays, as the record of the member's answer. */
export const withdrawOffer = {
  schema: z.object({ id: recordId }),
  run: ({ input: { id }, now }) =>
    db.runTransaction(async (transaction) => {
      const offer = await requireRecord(`offers/${id}`, 'offer', transaction);
      if (offer.voidedAt) return;
      if (!awaitsAgency(offer)) throw new Refusal(t('contracts.refusal.notToWithdraw'));
      await requireMember(offer.memberId, transaction);
      transaction.update(db.doc(`offers/${id}`), { voidedAt: now });
      notifyOfOffer(transaction, offer, { type: 'offerWithdrawn', now });
    }),
};
