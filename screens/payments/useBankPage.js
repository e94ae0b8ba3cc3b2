import { useToast } from '../../contexts/ToastContext';
import { reserveBankPage } from '../../src/device/bankPage';
import { checkCardPayment } from '../../src/firebase/ledger';

export const BANK_SILENT = 'The bank could not be reached, so this payment is still pending. Try again in a moment.';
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
    if (!payment.isAnswered) warn(BANK_SILENT);
    if (payment.url) {
      // How the page closed proves nothing: Android reports "dismiss" after a success.
      page.open(payment.url).then(
        () => recheckQuietly(payment.id),
        () => warn("The bank's page did not open. Tap Continue to try again."),
      );
    } else {
      page.release();
    }
    return payment;
  };
}
