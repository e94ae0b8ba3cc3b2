import * as z from 'zod';
import { db, FieldValue } from '../core/admin.js';
import { requireRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';

export const closeThread = {
  schema: z.object({ threadId: recordId }),
  run: ({ input: { threadId } }) =>
    db.runTransaction(async (transaction) => {
      await requireRecord(`threads/${threadId}`, 'request', transaction);
      transaction.update(db.doc(`threads/${threadId}`), { status: 'closed', updatedAt: FieldValue.serverTimestamp() });
    }),
};
