import * as z from 'zod';
import { auth, db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { recordId } from '../shared/fields.js';

export const reactivateAccount = {
  schema: z.object({ memberId: recordId }),
  async run({ input: { memberId } }) {
    const openRequests = db
      .collection('deletionRequests')
      .where('memberId', '==', memberId)
      .where('status', '==', 'pending');
    await requireMember(memberId);
    // Auth first: if this stops halfway, the account still shows as inactive and can be reactivated again.
    await auth.updateUser(memberId, { disabled: false });
    await db.runTransaction(async (transaction) => {
      await requireMember(memberId, transaction);
      const { empty } = await transaction.get(openRequests);
      updateMember(transaction, memberId, { status: empty ? 'active' : 'deletion_pending' });
    });
  },
};
