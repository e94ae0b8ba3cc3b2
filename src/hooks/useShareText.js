import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { shareText } from '../device/share';

/** Gives `share(text)`. Where there is no share sheet it copies, and says so. */
export function useShareText() {
  const showToast = useToast();
  return (text) =>
    shareText(text).then(
      (outcome) => showToast(outcome === 'copied' && t('kit.handOver.readyToPaste')),
      () => showToast(t('kit.handOver.notShared'), { tone: 'danger' }),
    );
}
