import { useUnread, useUnreadCount } from '../../../src/hooks/useUnreadCount';

/** The Inbox tab's badge. It leads to Support if that lists all that it counts, and otherwise to Notifications. */
export function useInboxBadge() {
  const count = useUnreadCount();
  const isAllSupport = useUnread().data?.every(({ target }) => target?.screen === 'SupportThread');
  return count && { count, params: { part: isAllSupport ? 'support' : 'notifications' } };
}
