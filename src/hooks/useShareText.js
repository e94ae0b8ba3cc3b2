import { useToast } from '../../contexts/ToastContext';
import { shareText } from '../device/share';

/** Gives `share(text)`. Where there is no share sheet it copies, and says so. */
export function useShareText() {
  const showToast = useToast();
  return (text) =>
    shareText(text).then(
      (outcome) => outcome === 'copied' && showToast('Copied, ready to paste'),
      () => showToast('This could not be shared. Try again.', { tone: 'danger' }),
    );
}
