import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { reserveBankPage } from '../../src/device/bankPage';
import { checkCardPayment } from '../../src/firebase/payments';

/** Longer than the server waits for the gateway. */
export const BANK_PATIENCE_MS = 20 * 1000;

/** In case the webhook is late. If this fails too, the server asks again by itself. */
export const recheckQuietly = (id) => checkCardPayment(id).catch(() => {});

/** Gives `goToBank(request)`, which opens the 3D Secure page that the promise `request` names, and passes its answer on. */
export function useBankPage() {
  const showToast = useToast();
  const warn = (message) => showToast(message, { tone: 'danger' });

  return async (request) => {
    const page = reserveBankPage();
    const payment = await request.catch((error) => {
      page.release();
      throw error;
    });
    if (!payment.isAnswered) warn(t('payments.card.bankSilent'));
    if (payment.url) {
      // How the page closed proves nothing: Android reports "dismiss" after a success.
      page.open(payment.url).then(
        () => recheckQuietly(payment.id),
        () => warn(t('payments.card.pageDidNotOpen')),
      );
    } else {
      page.release();
    }
    return payment;
  };
}
