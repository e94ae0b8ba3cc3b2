import { useToast } from '../../contexts/ToastContext';
import { copyText } from '../device/clipboard';

/** Gives `copy(text, what)`, whose toast says "`what` copied". */
export function useCopy() {
  const showToast = useToast();
  return (text, what) =>
    copyText(text).then(
      () => showToast(`${what} copied`),
      () => showToast('This could not be copied. Try again.', { tone: 'danger' }),
    );
}
