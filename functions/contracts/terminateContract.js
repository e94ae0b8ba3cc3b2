import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordsOf, requireMember, requireRecord } from '../core/records.js';
import { dayAt } from '../core/time.js';
import { recordId } from '../shared/fields.js';
import { awaitsAgency } from '../shared/offers.js';
import { notifyOfContract } from './notices.js';

function closeRenewal(transaction, offer, now) {
  const ref = db.doc(`offers/${offer.id}`);
  if (offer.status === 'pending') transaction.update(ref, { status: 'expired', expiresAt: now, answerBy: dayAt(now) });
  if (awaitsAgency(offer)) transaction.update(ref, { voidedAt: now });
}

export const terminateContract = {
  schema: z.object({ id: recordId }),
  run: ({ input: { id }, now }) =>
    db.runTransaction(async (transaction) => {
      const contract = await requireRecord(`contracts/${id}`, 'contract', transaction);
      if (contract.status === 'terminated') return;
      await requireMember(contract.memberId, transaction);
      const renewals = await transaction.get(db.collection('offers').where('contractId', '==', id));
      for (const renewal of recordsOf(renewals)) closeRenewal(transaction, renewal, now);
      transaction.update(db.doc(`contracts/${id}`), { status: 'terminated', terminatedOn: dayAt(now) });
      notifyOfContract(transaction, contract, { occasion: 'terminated', variant: 'terminated', now });
    }),
};
