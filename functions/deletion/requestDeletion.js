import { requireAnotherStaff } from '../accounts/guards.js';
import { db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { updateMember } from '../core/updateMember.js';
import { listStaffIds } from '../notifications/notify.js';
import { deletionRequestSchema } from '../shared/deletion.js';
import { requestId } from '../shared/fields.js';
import { nextReminderAt, tellStaff } from './reminders.js';

export const requestDeletion = {
  schema: deletionRequestSchema.extend({ requestId }),
  needsRecentSignIn: () => true,
  async run({ caller, input, now }) {
    const staffIds = await listStaffIds();
    const [id, memberId] = [input.requestId, caller.id];
    await runOnce({ caller, input, now }, async (transaction) => {
      const member = await requireMember(memberId, transaction);
      // Asking again, say from a second phone, must not restart the 30 days.
      if (member.status !== 'active') return;
      await requireAnotherStaff(member, transaction);

      transaction.create(db.doc(`deletionRequests/${id}`), {
        memberId,
        status: 'pending',
        requestedAt: now,
        remindAt: nextReminderAt(now, now),
      });
      updateMember(transaction, memberId, { status: 'deletion_pending' });
      tellStaff(transaction, { id, memberId }, { staffIds, occasion: 'new', type: 'deletionRequested', now });
    });
  },
};
