import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../functions/shared/language.js';

export { openSettings as openBannerSettings } from 'expo-linking';

const CHANNEL = 'agency';
const WHILE_OPEN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };

export async function askToShowBanners() {
  // Android 13 asks the user only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('notifications.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const mayShowBanners = async () => (await Notifications.getPermissionsAsync()).granted;

export function showBanner({ id, title, body, target, aboutMemberId }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS keeps the data in a property list, which has no null.
    content: {
      title,
      body,
      data: { id, screen: target.screen, targetId: target.id ?? '', aboutMemberId: aboutMemberId ?? '' },
    },
    trigger: { channelId: CHANNEL },
  });
}

/** Lets banners show over the open app, and reports each one tapped, including the one that started the app. */
export function watchBanners(onTap) {
  function report({ notification }) {
    Notifications.clearLastNotificationResponse();
    const { id, screen, targetId, aboutMemberId } = notification.request.content.data;
    onTap({ id, target: { screen, id: targetId }, aboutMemberId });
  }
  Notifications.setNotificationHandler({ handleNotification: async () => WHILE_OPEN });
  const opener = Notifications.getLastNotificationResponse();
  if (opener) report(opener);
  const taps = Notifications.addNotificationResponseReceivedListener(report);
  return () => {
    taps.remove();
    Notifications.setNotificationHandler(null);
  };
}

export const clearBanners = () => Notifications.dismissAllNotificationsAsync();
