import { db } from '../core/admin.js';

/** Marks as read the member's notifications, made by the time `upTo`, that lead to `screen`, or to its record `id`. */
export async function markRead(memberId, { screen, id, upTo }) {
  const unread = unreadOf(memberId).where('target.screen', '==', screen);
  const { docs } = await (id ? unread.where('target.id', '==', id) : unread).get();
  const seen = docs.filter((notification) => notification.get('createdAt').toMillis() <= upTo);
  // One that later news has just replaced refuses the update, and stays unread.
  await Promise.allSettled(
    seen.map(({ ref, updateTime }) => ref.update({ read: true }, { lastUpdateTime: updateTime })),
  );
}

export const unreadOf = (memberId) =>
  db.collection('notifications').where('memberId', '==', memberId).where('read', '==', false);
