import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { copyText } from '../device/clipboard';

/** Gives `copy(text, what)`, whose toast says "`what` copied". */
export function useCopy() {
  const showToast = useToast();
  return (text, what) =>
    copyText(text).then(
      () => showToast(t('kit.handOver.copied', { what })),
      () => showToast(t('kit.handOver.notCopied'), { tone: 'danger' }),
    );
}
