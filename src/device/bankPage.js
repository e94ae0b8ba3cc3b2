import * as WebBrowser from 'expo-web-browser';
import { PAYMENTS_LINK } from '../../functions/shared/payments.js';

// iOS would otherwise ask whether Kulis may "sign in" with the bank's site.
const OPTIONS = { preferEphemeralSession: true };

/** Call it straight from a tap. `open(url)` resolves once the page has closed; `release()` is for when there is none. */
export function reserveBankPage() {
  return { open: (url) => WebBrowser.openAuthSessionAsync(url, PAYMENTS_LINK, OPTIONS), release() {} };
}
