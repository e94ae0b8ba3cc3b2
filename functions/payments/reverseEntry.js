import { reopenScholarship } from '../contracts/scholarships.js';
import { requireMember, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { reversalSchema } from '../shared/payments.js';
import { Refusal } from '../shared/refusal.js';
import { BLANK_ENTRY, postEntry, readBooks } from './books.js';

export const reverseEntry = {
  schema: reversalSchema.extend({ id: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { id, reason } = request.input;
      const entry = await requireRecord(`ledger/${id}`, 'entry', transaction);
      const { memberId, type, amount, description, method, planId, offerId } = entry;
      if (entry.status !== 'succeeded') throw new Refusal(t('payments.refusal.notCredited'));
      if (entry.reverses) throw new Refusal(t('payments.refusal.isReversal'));
      await requireMember(memberId, transaction);
      const books = await readBooks(transaction, memberId);
      if (books.entries.some(({ reverses }) => reverses === id)) throw new Refusal(t('payments.refusal.reversed'));

      if (offerId) reopenScholarship(transaction, offerId);
      const copied = { memberId, type, description, method, planId, offerId };
      const reversal = { ...BLANK_ENTRY, ...copied, id: `${id}_reversal`, amount: -amount, reverses: id, reason };
      postEntry(transaction, books, reversal, request.now);
    }),
};
