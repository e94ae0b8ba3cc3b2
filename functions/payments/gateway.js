/**
 * The card gateway is the default export of the module that KULIS_CARD_ADAPTER names. Card numbers go only to its page.
 *
 *   start({ reference, kurus, currency, signal })  opens a 3D Secure payment, or finds the one with this reference
 *   status({ reference, signal })                  a reference that it has never seen is still `pending`
 *   cancel({ reference, signal })                  ends a pending or unseen payment, and leaves a finished one as it is
 *   verifyWebhook({ headers, rawBody })            gives null unless the gateway really sent this
 *
 * Each gives a report, `{ reference, state, kurus, currency, providerRef }`, and `start` adds the page's `url`.
 * `state` is pending, succeeded, declined or cancelled; `kurus` and `currency` are what the card was charged.
 * A call that gets no answer before `signal` aborts must throw.
 */
import { pathToFileURL } from 'node:url';
import * as logger from 'firebase-functions/logger';
import { toKurus } from '../shared/amount.js';
import { t } from '../shared/language.js';
import { CURRENCY } from '../shared/payments.js';
import { Refusal } from '../shared/refusal.js';

const PATIENCE_MS = 7000;

export const hasGateway = () => Boolean(process.env.KULIS_CARD_ADAPTER);

export async function requireGateway() {
  if (!hasGateway()) throw new Refusal(t('payments.obstacle.noGateway'), { reason: 'no-gateway' });
  return (await import(pathToFileURL(process.env.KULIS_CARD_ADAPTER))).default;
}

/** The report from calling `method` about a ledger entry, or null if none came. Silence is never a failed payment. */
export async function askGateway(method, { id, amount }) {
  try {
    const gateway = await requireGateway();
    const signal = AbortSignal.timeout(PATIENCE_MS);
    return await gateway[method]({ reference: id, kurus: toKurus(amount), currency: CURRENCY, signal });
  } catch (error) {
    logger.warn('The card gateway did not answer', { method, reference: id, cause: error.message });
    return null;
  }
}
