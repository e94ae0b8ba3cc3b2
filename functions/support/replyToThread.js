import * as z from 'zod';
import { db, FieldValue } from '../core/admin.js';
import { requireMember, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { requireFile } from '../media/files.js';
import { notify } from '../notifications/notify.js';
import { recordId, requestId } from '../shared/fields.js';
import { messageSchema } from '../shared/support.js';

export const replyToThread = {
  schema: messageSchema.extend({ threadId: recordId, imageKey: z.string().nullable().default(null), requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { threadId, text, imageKey, requestId: id } = request.input;
      const { memberId, subject } = await requireRecord(`threads/${threadId}`, 'request', transaction);
      await requireMember(memberId, transaction);
      if (imageKey !== null) await requireFile(imageKey, { memberId, folder: 'support' }, transaction);

      // The database's clock, which also dates the member's messages.
      const sentAt = FieldValue.serverTimestamp();
      const message = { memberId, threadId, senderRole: 'staff', text, imageKey, sentAt };
      transaction.create(db.doc(`threads/${threadId}/messages/${id}`), message);
      transaction.update(db.doc(`threads/${threadId}`), { status: 'answered', updatedAt: sentAt });
      notify(transaction, {
        id: `support-${threadId}`,
        memberIds: [memberId],
        kind: 'other',
        title: 'The agency replied to your request',
        body: subject,
        target: { screen: 'SupportThread', id: threadId },
        mail: true,
        now: request.now,
      });
    }),
};
