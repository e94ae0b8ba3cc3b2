import * as z from 'zod';
import { requireAnotherStaff } from '../accounts/guards.js';
import { db } from '../core/admin.js';
import { requireMember, requireRecord } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { recordId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { runErasure } from './erasure.js';

async function requireNoPendingPayment(memberId, transaction) {
  const pending = db.collection('ledger').where('memberId', '==', memberId).where('status', '==', 'pending').limit(1);
  if ((await transaction.get(pending)).empty) return;
  throw new Refusal('A card payment of theirs is still with the bank. Complete this once it has settled.', {
    reason: 'payment-pending',
  });
}

/** The point of no return: from here the member is locked out and nothing new is written about them. */
function markForErasure(id) {
  return db.runTransaction(async (transaction) => {
    const request = await requireRecord(`deletionRequests/${id}`, 'request', transaction);
    if (request.status === 'rejected') throw new Refusal('This request was rejected.', { reason: 'decided' });
    if (request.status === 'done' || request.erasing) return request;
    await requireAnotherStaff(await requireMember(request.memberId, transaction), transaction);
    await requireNoPendingPayment(request.memberId, transaction);

    updateMember(transaction, request.memberId, { status: 'inactive', erasing: true, pushToken: null });
    transaction.update(db.doc(`deletionRequests/${id}`), { erasing: true, remindAt: null });
    return request;
  });
}

export const completeDeletion = {
  schema: z.object({ id: recordId }),
  needsRecentSignIn: () => true,
  async run({ input, now }) {
    const request = await markForErasure(input.id);
    if (request.status === 'pending') await runErasure(request, now);
  },
};
