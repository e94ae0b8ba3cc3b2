import { useEffect, useEffectEvent } from 'react';
import { wordNotice } from '../../functions/shared/notices/index.js';
import { clearBanners, mayShowBanners, showBanner, watchBanners } from '../../src/device/banners';
import { useOpenNotification } from './useOpenNotification';
import { holdsPushToken, usePush } from './usePush';

/** Lets the first screen draw before the notification modules load. */
const START_DELAY_MS = 500;

const warn = (error) => console.warn('Push notifications', error);

export function PushListener() {
  const { pushService, isOn, setOwnToken } = usePush();
  const openTapped = useEffectEvent(useOpenNotification());

  useEffect(() => {
    if (!isOn) return undefined;
    let stops = [];
    const timer = setTimeout(() => {
      stops = [
        watchBanners((notification) => openTapped(notification)),
        pushService.onMessage((notification) =>
          showBanner({ ...notification, ...wordNotice(notification) }).catch(warn),
        ),
      ];
      // The permission may have been taken back in the phone's settings.
      mayShowBanners().then((isAllowed) => isAllowed || setOwnToken(undefined), warn);
    }, START_DELAY_MS);

    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      // Closing the app must not end delivery, but signing out must.
      if (!holdsPushToken()) Promise.all([pushService.setEnabled(false), clearBanners()]).catch(warn);
    };
  }, [isOn, pushService, setOwnToken]);

  return null;
}
