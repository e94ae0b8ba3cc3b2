import * as z from 'zod';
import { db } from '../core/admin.js';

const BATCH_SIZE = 400;

export const markAllNotificationsRead = {
  schema: z.object({}),
  async run({ caller }) {
    const unread = db.collection('notifications').where('memberId', '==', caller.id).where('read', '==', false);
    let page;
    do {
      page = await unread.select().limit(BATCH_SIZE).get();
      const batch = db.batch();
      page.forEach(({ ref }) => batch.update(ref, { read: true }));
      await batch.commit();
    } while (page.size === BATCH_SIZE);
  },
};
