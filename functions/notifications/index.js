import * as z from 'zod';
import { db } from '../core/admin.js';
import { drain } from '../core/drain.js';
import { bookkeeping, ownedRecords } from '../core/memberData.js';
import { requireOwnRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { markRead, unreadOf } from './markRead.js';

const markNotificationRead = {
  schema: z.object({ id: recordId }),
  async run({ caller, input: { id } }) {
    const path = `notifications/${id}`;
    await requireOwnRecord(caller, path, 'notification');
    await db.doc(path).update({ read: true });
  },
};

const markScreenRead = {
  schema: z.object({ screen: recordId, id: recordId.nullish(), upTo: z.number() }),
  run: ({ caller, input }) => markRead(caller.id, input),
};

const markAllNotificationsRead = {
  schema: z.object({}),
  run: ({ caller }) => drain(unreadOf(caller.id), (transaction, { ref }) => transaction.update(ref, { read: true })),
};

export default {
  memberActions: { markNotificationRead, markScreenRead, markAllNotificationsRead },
  memberData: [ownedRecords('notifications'), bookkeeping(ownedRecords('notifications', { field: 'aboutMemberId' }))],
};
