import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { readBooks, tellPayer, writeBooks } from './books.js';

export const endInstallmentPlan = {
  schema: z.object({ memberId: recordId }),
  run: ({ input: { memberId }, now }) =>
    db.runTransaction(async (transaction) => {
      await requireMember(memberId, transaction);
      const books = await readBooks(transaction, memberId);
      if (!books.plan) return;
      writeBooks(transaction, { ...books, plan: null }, now);
      tellPayer(transaction, memberId, {
        id: `plan_${books.plan.planId}_ended`,
        title: 'Your installment plan has ended',
        body: 'Your balance is unchanged.',
        now,
      });
    }),
};
