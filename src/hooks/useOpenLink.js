import { useToast } from '../../contexts/ToastContext';
import { openInApp, openWebPage } from '../device/links';

/** The two ways to open a link, with a toast when the phone has nothing that can. */
export function useOpenLink() {
  const showToast = useToast();
  const guarded = (open) => (url) =>
    open(url).catch(() => showToast('No app on this phone can open that.', { tone: 'danger' }));
  return { openInApp: guarded(openInApp), openWebPage: guarded(openWebPage) };
}
