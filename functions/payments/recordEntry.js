import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { showAmount, toLira } from '../shared/amount.js';
import { applyEntry } from '../shared/dues.js';
import { recordId, requestId } from '../shared/fields.js';
import { LEDGER_SCHEMAS, RECORDED_METHODS } from '../shared/payments.js';
import { BLANK_ENTRY, entryRef, readBooks, tellPayer, writeBooks } from './books.js';

const recordEntry = (type, title) => ({
  schema: LEDGER_SCHEMAS[type].extend({ memberId: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { input, now } = request;
      const { requestId: id, memberId, amount, ...details } = input;
      await requireMember(memberId, transaction);
      const books = await readBooks(transaction, memberId);
      const entry = {
        ...BLANK_ENTRY,
        ...details,
        memberId,
        type,
        amount: toLira(amount),
        description: details.description || RECORDED_METHODS[details.method],
        status: 'succeeded',
        planId: books.plan?.planId ?? null,
        createdAt: now,
      };
      transaction.create(entryRef(id), entry);
      writeBooks(transaction, applyEntry(books, entry), now);
      const body = `${showAmount(amount)} · ${entry.description}`;
      tellPayer(transaction, memberId, { id: `ledger_${id}`, title, body, mail: true, now });
      return { id };
    }),
});

export const recordCharge = recordEntry('charge', 'A charge was added to your balance');
export const recordPayment = recordEntry('payment', 'Your payment was received');
export const recordAdjustment = recordEntry('adjustment', 'Your balance was reduced');
