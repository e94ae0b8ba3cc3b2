import * as z from 'zod';
import { auth, db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { recordId } from '../shared/fields.js';
import { endSessions, unlessNoSignIn } from './credentials.js';
import { requireAnotherStaff } from './guards.js';

const schema = z.object({ memberId: recordId });

export const deactivateAccount = {
  schema,
  async run({ input: { memberId } }) {
    await db.runTransaction(async (transaction) => {
      await requireAnotherStaff(await requireMember(memberId, transaction), transaction);
      updateMember(transaction, memberId, { status: 'inactive', pushToken: null });
    });
    await auth.updateUser(memberId, { disabled: true }).catch(unlessNoSignIn);
    await endSessions(memberId);
  },
};

export const reactivateAccount = {
  schema,
  async run({ input: { memberId } }) {
    const openRequests = db
      .collection('deletionRequests')
      .where('memberId', '==', memberId)
      .where('status', '==', 'pending');
    await requireMember(memberId);
    // Auth first: if this stops halfway, the account still shows as inactive and can be reactivated again.
    await auth.updateUser(memberId, { disabled: false }).catch(unlessNoSignIn);
    await db.runTransaction(async (transaction) => {
      await requireMember(memberId, transaction);
      const { empty } = await transaction.get(openRequests);
      updateMember(transaction, memberId, { status: empty ? 'active' : 'deletion_pending' });
    });
  },
};
