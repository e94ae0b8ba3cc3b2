import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { toLira } from '../shared/amount.js';
import { requestId } from '../shared/fields.js';
import { cardPaymentSchema, findAmountFault } from '../shared/payments.js';
import { Refusal } from '../shared/refusal.js';
import { BLANK_ENTRY, entryRef, readBooks, writeBooks } from './books.js';
import { followPayment, requireMayPay } from './followCardPayment.js';
import { requireGateway } from './gateway.js';
import { RECHECK_AFTER_MS } from './recheckPayments.js';

async function writePendingEntry(transaction, { caller, input: { requestId: id, amount }, now }) {
  requireMayPay(await requireMember(caller.id, transaction));
  const books = await readBooks(transaction, caller.id);
  if (books.pendingPaymentId) {
    throw new Refusal('Another card payment is still pending. Finish or cancel it first.', { reason: 'pending' });
  }
  const fault = findAmountFault(amount, books);
  if (fault) throw new Refusal(fault, { field: 'amount' });

  transaction.create(entryRef(id), {
    ...BLANK_ENTRY,
    memberId: caller.id,
    type: 'payment',
    amount: toLira(amount),
    description: 'Card payment',
    method: 'card',
    status: 'pending',
    recheckAt: new Date(now.getTime() + RECHECK_AFTER_MS),
    createdAt: now,
  });
  writeBooks(transaction, { ...books, pendingPaymentId: id }, now);
}

export const startCardPayment = {
  schema: cardPaymentSchema().extend({ requestId }),
  async run(request) {
    await requireGateway();
    // First, so that no card is ever charged for a payment that the ledger does not know.
    await runOnce(request, (transaction) => writePendingEntry(transaction, request));
    return followPayment('start', { ...request, input: { id: request.input.requestId } });
  },
};
