import { useSession } from '../../contexts/SessionContext';
import { MOST_UNREAD_COUNTED, unreadNotificationsSource } from '../firebase/notifications';
import { useLive } from './useLive';

/** The unread notifications as a badge shows them: "3", "9+", or undefined for none. */
export function useUnreadCount() {
  const count = useLive(unreadNotificationsSource(useSession().uid)).data?.length;
  if (!count) return undefined;
  return count > MOST_UNREAD_COUNTED ? `${MOST_UNREAD_COUNTED}+` : String(count);
}
