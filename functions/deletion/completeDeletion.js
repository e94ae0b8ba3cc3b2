import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { requireAnotherStaff } from '../accounts/guards.js';
import { db } from '../core/admin.js';
import { recordsOf, requireMember, requireRecord } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { mayBeErasedUnasked } from '../shared/deletion.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { runErasure } from './erasure.js';

const pendingOf = (collection, memberId) =>
  db.collection(collection).where('memberId', '==', memberId).where('status', '==', 'pending').limit(1);

/** The point of no return: from here the member is locked out and nothing new is written about them. */
async function markForErasure(transaction, { id, ...request }) {
  const { memberId } = request;
  await requireAnotherStaff(await requireMember(memberId, transaction), transaction);
  if (!(await transaction.get(pendingOf('ledger', memberId))).empty) {
    throw new Refusal(t('deletion.refused.paymentPending'), { reason: 'payment-pending' });
  }
  updateMember(transaction, memberId, { status: 'inactive', erasing: true, pushToken: null });
  transaction.set(db.doc(`deletionRequests/${id}`), { ...request, erasing: true, remindAt: null });
}

/** An action that erases the member of the request that `findRequest` gives, if it is still open. */
const erasing = (schema, findRequest) => ({
  schema,
  needsRecentSignIn: () => true,
  async run(call) {
    const request = await db.runTransaction(async (transaction) => {
      const found = await findRequest(transaction, call);
      if (found?.status === 'pending' && !found.erasing) await markForErasure(transaction, found);
      return found;
    });
    if (request?.status === 'pending') await runErasure(request, call);
  },
});

export const completeDeletion = erasing(z.object({ id: recordId }), async (transaction, { input }) => {
  const request = await requireRecord(`deletionRequests/${input.id}`, 'request', transaction);
  if (request.status === 'rejected') throw new Refusal(t('deletion.refused.rejected'), { reason: 'decided' });
  return request;
});

/** For a former member or a mistaken account, who will never ask. */
export const eraseAccount = erasing(
  z.object({ memberId: recordId }),
  async (transaction, { input: { memberId }, now }) => {
    const [asked] = recordsOf(await transaction.get(pendingOf('deletionRequests', memberId)));
    const member = (await transaction.get(db.doc(`members/${memberId}`))).data();
    if (asked || !member) return asked;
    if (!mayBeErasedUnasked(member)) throw new Refusal(t('deletion.refused.inUse'), { reason: 'in-use' });
    return { id: randomUUID(), memberId, status: 'pending', requestedAt: now, isByStaff: true };
  },
);
