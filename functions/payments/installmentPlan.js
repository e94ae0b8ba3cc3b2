import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { notify, withdrawMail } from '../notifications/notify.js';
import { toLira } from '../shared/amount.js';
import { splitInstallments } from '../shared/dues.js';
import { recordId, requestId } from '../shared/fields.js';
import { findAmountFault, installmentPlanSchema } from '../shared/payments.js';
import { Refusal } from '../shared/refusal.js';
import { readBooks, writeBooks } from './books.js';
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

      const agreed = splitInstallments(input);
      const [{ at: remindAt }] = remindersOf(agreed);
      writeBooks(transaction, { ...books, plan: { planId, memberId, agreed, remindAt, createdAt: now } }, now);
      const values = { amount: toLira(total), count };
      notify(transaction, { id: `plan_${planId}`, memberIds: [memberId], type: 'planStarted', values, now });
    }),
};

export const endInstallmentPlan = {
  schema: z.object({ memberId: recordId }),
  run: ({ input: { memberId }, now }) =>
    db.runTransaction(async (transaction) => {
      await requireMember(memberId, transaction);
      const books = await readBooks(transaction, memberId);
      if (!books.plan) return;
      writeBooks(transaction, { ...books, plan: null }, now);
      withdrawMail(transaction, { mailTopic: 'plan', memberIds: [memberId] });
      notify(transaction, { id: `plan_${books.plan.planId}_ended`, memberIds: [memberId], type: 'planEnded', now });
    }),
};
