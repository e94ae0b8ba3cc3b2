import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { openInApp, openWebPage } from '../device/links';

/** The two ways to open a link, with a toast when the phone has nothing that can. */
export function useOpenLink() {
  const showToast = useToast();
  const guarded = (open) => (url) =>
    open(url).then(
      () => showToast(null),
      () => showToast(t('kit.handOver.noApp'), { tone: 'danger' }),
    );
  return { openInApp: guarded(openInApp), openWebPage: guarded(openWebPage) };
}
