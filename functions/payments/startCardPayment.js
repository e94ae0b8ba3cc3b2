import * as z from 'zod';
import { spendAllowance } from '../core/allowance.js';
import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { toLira } from '../shared/amount.js';
import { requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { cardPaymentSchema, findAmountFault } from '../shared/payments.js';
import { Refusal } from '../shared/refusal.js';
import { balanceRef, BLANK_ENTRY, entryRef, readBalance } from './books.js';
import { followPayment, requireMayPay } from './followCardPayment.js';
import { hasGateway, requireGateway } from './gateway.js';
import { RECHECK_AFTER_MS } from './recheckPayments.js';

async function writePendingEntry(transaction, { caller, input: { requestId: id, amount }, now }) {
  requireMayPay(await requireMember(caller.id, transaction));
  const balance = await readBalance(transaction, caller.id);
  if (balance.pendingPaymentId) throw new Refusal(t('payments.obstacle.pending'), { reason: 'pending' });
  const fault = findAmountFault(amount, balance);
  if (fault) throw new Refusal(fault, { field: 'amount' });
  await spendAllowance(transaction, caller.id, 'cardStarts');

  transaction.create(entryRef(id), {
    ...BLANK_ENTRY,
    memberId: caller.id,
    type: 'payment',
    amount: toLira(amount),
    method: 'card',
    status: 'pending',
    recheckAt: new Date(now.getTime() + RECHECK_AFTER_MS),
    createdAt: now,
  });
  transaction.update(balanceRef(caller.id), { pendingPaymentId: id, updatedAt: now });
}

export const offersCardPayment = { schema: z.object({}), run: hasGateway };

export const startCardPayment = {
  schema: cardPaymentSchema().extend({ requestId }),
  async run(request) {
    await requireGateway();
    // First, so that no card is ever charged for a payment that the ledger does not know.
    await runOnce(request, (transaction) => writePendingEntry(transaction, request));
    return followPayment('start', { ...request, input: { id: request.input.requestId } });
  },
};
