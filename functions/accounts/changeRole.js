import * as z from 'zod';
import { auth, db } from '../core/admin.js';
import { drain } from '../core/drain.js';
import { requireMember } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { recordId, requiredChoice } from '../shared/fields.js';
import { ROLES } from '../shared/member.js';
import { endSessions, unlessNoSignIn } from './credentials.js';
import { requireAnotherStaff } from './guards.js';

export const changeRole = {
  schema: z.object({ memberId: recordId, role: requiredChoice(ROLES) }),
  needsRecentSignIn: () => true,
  async run({ input: { memberId, role } }) {
    await db.runTransaction(async (transaction) => {
      const member = await requireMember(memberId, transaction);
      if (role !== 'staff') await requireAnotherStaff(member, transaction);
      updateMember(transaction, memberId, { role });
    });
    const user = await auth.getUser(memberId).catch(unlessNoSignIn);
    if (user?.customClaims?.role === role) return;
    // They belong to the old role: a booker's are about other members.
    await drain(db.collection('notifications').where('memberId', '==', memberId));
    if (!user) return;
    await auth.setCustomUserClaims(memberId, { role });
    await endSessions(memberId);
  },
};
