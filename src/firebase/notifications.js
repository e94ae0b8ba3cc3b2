import { limit, orderBy } from 'firebase/firestore';
import { callAsMember } from './actions';
import { listSource, where } from './sources';

/** The unread count stops here, so Home costs the same however many pile up. */
export const MOST_UNREAD_COUNTED = 9;

const newestOf = (memberId, count) => [where('memberId', '==', memberId), orderBy('createdAt', 'desc'), limit(count)];

export const notificationsSource = (memberId, count) =>
  listSource('notifications', `member=${memberId}&first=${count}`, newestOf(memberId, count));

export const unreadNotificationsSource = (memberId) =>
  listSource('notifications', `member=${memberId}&unread`, [
    where('read', '==', false),
    ...newestOf(memberId, MOST_UNREAD_COUNTED + 1),
  ]);

export const markNotificationRead = (id) => callAsMember('markNotificationRead', { id });
export const markScreenRead = (shown) => callAsMember('markScreenRead', shown);
export const markAllNotificationsRead = () => callAsMember('markAllNotificationsRead');
