import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordOf, requireMember } from '../core/records.js';
import { recordId } from '../shared/fields.js';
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
      notifyOfOffer(transaction, offer, {
        title: `The agency took back a ${offer.kind} offer`,
        body: 'You do not need to answer it.',
        target: { screen: 'Contracts', id: offer.id },
        now,
      });
    }),
};
