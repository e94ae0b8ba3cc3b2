import { db } from '../core/admin.js';
import { requireMember, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { updateMember } from '../core/updateMember.js';
import { notify } from '../notifications/notify.js';
import { deletionRejectionSchema } from '../shared/deletion.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';

export const rejectDeletion = {
  schema: deletionRejectionSchema.extend({ id: recordId, requestId }),
  run: ({ caller, input, now }) =>
    runOnce({ caller, input, now }, async (transaction) => {
      const { id, reason } = input;
      const { memberId, status } = await requireRecord(`deletionRequests/${id}`, 'request', transaction);
      if (status !== 'pending') throw new Refusal(t('deletion.refused.decided'), { reason: 'decided' });
      const member = await requireMember(memberId, transaction);

      transaction.update(db.doc(`deletionRequests/${id}`), {
        status: 'rejected',
        reason,
        closedAt: now,
        remindAt: null,
      });
      // Someone who was deactivated in the meantime stays so.
      if (member.status === 'deletion_pending') updateMember(transaction, memberId, { status: 'active' });
      notify(transaction, {
        id: `deletion-${id}-rejected`,
        memberIds: [memberId],
        type: 'deletionRejected',
        targetId: id,
        now,
      });
    }),
};
