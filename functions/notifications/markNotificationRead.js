import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireOwnRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';

export const markNotificationRead = {
  schema: z.object({ id: recordId }),
  async run({ caller, input: { id } }) {
    const path = `notifications/${id}`;
    await requireOwnRecord(caller, path, 'notification');
    await db.doc(path).update({ read: true });
  },
};
