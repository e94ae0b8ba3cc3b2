const shown = [];
let reportTap = null;

/** A page cannot open the browser's settings. */
export const openBannerSettings = null;

export const askToShowBanners = async () => (await Notification.requestPermission()) === 'granted';

export const mayShowBanners = async () => Notification.permission === 'granted';

export async function showBanner(notification) {
  const banner = new Notification(notification.title, { body: notification.body, tag: notification.id });
  banner.onclick = () => {
    window.focus();
    banner.close();
    reportTap?.(notification);
  };
  shown.push(banner);
}

export function watchBanners(onTap) {
  reportTap = onTap;
  return () => {
    reportTap = null;
  };
}

export const clearBanners = async () => shown.splice(0).forEach((banner) => banner.close());
