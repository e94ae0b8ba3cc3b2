import { useSession } from '../../contexts/SessionContext';
import { MOST_UNREAD_COUNTED, unreadNotificationsSource } from '../firebase/notifications';
import { useLive } from './useLive';

/** A live read of the latest unread notifications, newest first. */
export const useUnread = () => useLive(unreadNotificationsSource(useSession().uid));

/** The unread notifications as a badge shows them: "3", "9+", or undefined for none. */
export function useUnreadCount() {
  const count = useUnread().data?.length;
  if (!count) return undefined;
  return count > MOST_UNREAD_COUNTED ? `${MOST_UNREAD_COUNTED}+` : String(count);
}
