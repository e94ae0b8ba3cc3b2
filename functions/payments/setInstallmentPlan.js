import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { showAmount, toLira } from '../shared/amount.js';
import { splitInstallments } from '../shared/dues.js';
import { recordId, requestId } from '../shared/fields.js';
import { findAmountFault, installmentPlanSchema } from '../shared/payments.js';
import { Refusal } from '../shared/refusal.js';
import { countOf } from '../shared/text.js';
import { readBooks, tellPayer, writeBooks } from './books.js';
import { remindersOf } from './remindOfInstallments.js';

/** Replaces any earlier plan. Only what is credited from now on counts toward the new one. */
export const setInstallmentPlan = {
  schema: installmentPlanSchema().safeExtend({ memberId: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { input, now } = request;
      const { requestId: planId, memberId, total, count } = input;
      await requireMember(memberId, transaction);
      const books = await readBooks(transaction, memberId);
      const fault = findAmountFault(total, books);
      if (fault) throw new Refusal(fault, { field: 'total' });

      const items = splitInstallments(input);
      const [{ at: remindAt }] = remindersOf(items);
      const plan = { planId, memberId, total: toLira(total), credited: 0, items, remindAt, createdAt: now };
      writeBooks(transaction, { ...books, plan }, now);
      tellPayer(transaction, memberId, {
        id: `plan_${planId}`,
        title: 'You have a new installment plan',
        body: `${showAmount(total)} in ${countOf(count, 'installment')}`,
        mail: true,
        now,
      });
    }),
};
