import * as z from 'zod';
import { auth, db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { recordId } from '../shared/fields.js';
import { endSessions } from './credentials.js';
import { requireAnotherStaff } from './guards.js';

export const deactivateAccount = {
  schema: z.object({ memberId: recordId }),
  async run({ input: { memberId } }) {
    await db.runTransaction(async (transaction) => {
      await requireAnotherStaff(await requireMember(memberId, transaction), transaction);
      updateMember(transaction, memberId, { status: 'inactive', pushToken: null });
    });
    await auth.updateUser(memberId, { disabled: true });
    await endSessions(memberId);
  },
};
