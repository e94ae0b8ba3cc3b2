import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireMember, requireRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { runningUntil } from './expiry.js';
import { requireChangeableContract } from './guards.js';
import { notifyOfContract } from './notices.js';

export const confirmRenewal = {
  schema: z.object({ id: recordId }),
  run: ({ input: { id }, now }) =>
    db.runTransaction(async (transaction) => {
      const offer = await requireRecord(`offers/${id}`, 'offer', transaction);
      if (offer.confirmedAt) return;
      if (offer.kind !== 'renewal' || offer.status !== 'accepted') {
        throw new Refusal('Only a renewal that the member has accepted can be confirmed.');
      }
      const member = await requireMember(offer.memberId, transaction);
      const contract = await requireChangeableContract(member, offer.contractId, transaction);
      // An edit or another renewal may have taken the contract further since the offer was sent.
      if (offer.newEndDate > contract.endDate) {
        transaction.update(db.doc(`contracts/${contract.id}`), runningUntil(offer.newEndDate, now));
      }
      transaction.update(db.doc(`offers/${id}`), { confirmedAt: now });
      notifyOfContract(transaction, contract, { occasion: id, title: 'Your contract was renewed', now });
    }),
};
