import * as z from 'zod';
import { requireOwnRecord } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { balanceRef } from './books.js';
import { askGateway } from './gateway.js';
import { settlePayment } from './settlePayment.js';

export function requireMayPay({ status }) {
  if (status === 'deletion_pending') throw new Refusal(t('payments.obstacle.deletion'), { reason: 'deletion-pending' });
}

/** A transfer or a reversal may have been recorded since the payment began. */
async function requireStillOwed({ memberId, amount }) {
  const owed = (await balanceRef(memberId).get()).get('amount');
  if (amount > owed) throw new Refusal(t('payments.card.overtaken.message'), { reason: 'not-owed' });
}

/**
 * Calls the gateway's `method` about the caller's own pending payment, and settles it if it has ended.
 * `url` is the 3D Secure page, while there is still something to do there.
 */
export async function followPayment(method, { caller, input: { id }, now }) {
  const entry = await requireOwnRecord(caller, `ledger/${id}`, 'payment');
  if (entry.status !== 'pending') return { id, isAnswered: true, url: null };
  if (method === 'start') {
    requireMayPay(caller);
    await requireStillOwed(entry);
  }
  const report = await askGateway(method, entry);
  if (report) await settlePayment(report, now);
  return {
    id,
    isAnswered: Boolean(report),
    url: method === 'start' && report?.state === 'pending' ? report.url : null,
  };
}

const actionFor = (method) => ({
  schema: z.object({ id: recordId }),
  run: (request) => followPayment(method, request),
});

export const continueCardPayment = actionFor('start');
export const checkCardPayment = actionFor('status');
export const cancelCardPayment = actionFor('cancel');
