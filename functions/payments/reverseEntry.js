import { requireMember, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { showLira } from '../shared/amount.js';
import { applyEntry } from '../shared/dues.js';
import { recordId, requestId } from '../shared/fields.js';
import { LEDGER_TYPES, reversalSchema } from '../shared/payments.js';
import { Refusal } from '../shared/refusal.js';
import { BLANK_ENTRY, entryRef, readBooks, tellPayer, writeBooks } from './books.js';

export const reverseEntry = {
  schema: reversalSchema.extend({ id: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { input, now } = request;
      const entry = await requireRecord(`ledger/${input.id}`, 'entry', transaction);
      const { id, memberId, type, amount, description, method, planId } = entry;
      if (entry.status !== 'succeeded') throw new Refusal('This payment was not credited, so it cannot be reversed.');
      if (entry.reverses) throw new Refusal('A reversal cannot be reversed. Record the entry again instead.');
      const reversalRef = entryRef(`${id}_reversal`);
      if ((await transaction.get(reversalRef)).exists) throw new Refusal('This entry has already been reversed.');
      await requireMember(memberId, transaction);
      const books = await readBooks(transaction, memberId);

      const reversal = {
        ...BLANK_ENTRY,
        ...{ memberId, type, description, method, planId },
        amount: -amount,
        status: 'succeeded',
        reverses: id,
        reason: input.reason,
        createdAt: now,
      };
      transaction.create(reversalRef, reversal);
      writeBooks(transaction, applyEntry(books, reversal), now);
      tellPayer(transaction, memberId, {
        id: `ledger_${reversalRef.id}`,
        title: `${LEDGER_TYPES[type]} reversed`,
        body: `${showLira(amount)} · ${description}`,
        mail: true,
        now,
      });
    }),
};
