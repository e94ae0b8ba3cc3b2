import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { copyText } from '../device/clipboard';
import { openInApp, openWebPage } from '../device/links';
import { shareText } from '../device/share';

/** Gives `copy(text, what)`, whose toast says "`what` copied". */
export function useCopy() {
  const showToast = useToast();
  return (text, what) =>
    copyText(text).then(
      () => showToast(t('kit.handOver.copied', { what })),
      () => showToast(t('kit.handOver.notCopied'), { tone: 'danger' }),
    );
}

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

/** Gives `share(text)`. Where there is no share sheet it copies, and says so. */
export function useShareText() {
  const showToast = useToast();
  return (text) =>
    shareText(text).then(
      (outcome) => showToast(outcome === 'copied' && t('kit.handOver.readyToPaste')),
      () => showToast(t('kit.handOver.notShared'), { tone: 'danger' }),
    );
}
