import * as z from 'zod';
import { db } from '../core/admin.js';
import { drain } from '../core/drain.js';
import { bookkeeping, ownedRecords } from '../core/memberData.js';
import { requireOwnRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';

const markNotificationRead = {
  schema: z.object({ id: recordId }),
  async run({ caller, input: { id } }) {
    const path = `notifications/${id}`;
    await requireOwnRecord(caller, path, 'notification');
    await db.doc(path).update({ read: true });
  },
};

const markAllNotificationsRead = {
  schema: z.object({}),
  run({ caller }) {
    const unread = db.collection('notifications').where('memberId', '==', caller.id).where('read', '==', false);
    return drain(unread, (transaction, { ref }) => transaction.update(ref, { read: true }));
  },
};

export default {
  memberActions: { markNotificationRead, markAllNotificationsRead },
  memberData: [ownedRecords('notifications'), bookkeeping(ownedRecords('notifications', { field: 'aboutMemberId' }))],
};
