import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { markNotificationRead } from '../../src/firebase/notifications';

/** Gives `open(notification)`. The screen that it opens says for itself when its record is gone. */
export function useOpenNotification() {
  const navigation = use(NavigationContainerRefContext);
  const isOffline = useIsOffline();
  const showToast = useToast();

  return ({ id, read, target: { screen, id: targetId }, aboutMemberId }) => {
    // If this fails, the notification still shows as unread, which is all there is to say.
    if (!read && !isOffline) markNotificationRead(id).catch(() => {});

    const params = { id: targetId || undefined, memberId: aboutMemberId || undefined };
    const { routeNames, routes } = navigation.getRootState();
    const [tabs] = routes;
    if (routeNames.includes(screen)) navigation.navigate(screen, params, { pop: true });
    else if (tabs.state.routeNames.includes(screen)) navigation.navigate(tabs.name, { screen, params }, { pop: true });
    else showToast(t('notifications.unavailable'), { tone: 'info' });
  };
}
