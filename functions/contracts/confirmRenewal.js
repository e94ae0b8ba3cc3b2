import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireMember, requireRecord } from '../core/records.js';
import { dayAt } from '../core/time.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { runningUntil } from './expiry.js';
import { requireChangeableContract } from './guards.js';
import { notifyOfContract } from './notices.js';

export const confirmRenewal = {
  schema: z.object({ id: recordId }),
  run: ({ input: { id }, now }) =>
    db.runTransaction(async (transaction) => {
      const offer = await requireRecord(`offers/${id}`, 'offer', transaction);
      if (offer.kind !== 'renewal' || offer.status !== 'accepted')
        throw new Refusal(t('contracts.refusal.notToConfirm'));
      if (offer.confirmedAt) return;
      const member = await requireMember(offer.memberId, transaction);
      const contract = await requireChangeableContract(member, offer.contractId, transaction);
      if (offer.voidedAt) throw new Refusal(t('contracts.offer.news.withdrawn'));
      if (offer.newEndDate < dayAt(now)) throw new Refusal(t('contracts.refusal.renewalOver'));
      // An edit or another renewal may have taken the contract further since the offer was sent.
      if (offer.newEndDate > contract.endDate) {
        transaction.update(db.doc(`contracts/${contract.id}`), {
          ...runningUntil(offer.newEndDate, now),
          revision: contract.revision + 1,
        });
      }
      transaction.update(db.doc(`offers/${id}`), { confirmedAt: now });
      notifyOfContract(transaction, contract, { occasion: id, variant: 'renewed', now });
    }),
};
