import * as z from 'zod';
import { readAmount, showAmount } from './amount.js';
import { optionalDay, optionalLine, requiredChoice, requiredDay, requiredInput, requiredLine } from './fields.js';
import { readIban } from './iban.js';
import { LIMITS } from './limits.js';
import { tidyLine } from './text.js';

export const LEDGER_TYPES = { charge: 'Charge', payment: 'Payment', adjustment: 'Adjustment' };
/** Staff record these. Only the gateway can confirm a card payment. */
export const RECORDED_METHODS = { transfer: 'Bank transfer', other: 'Cash or other' };

export const MIN_CARD_KURUS = 100;
export const CARD_BLOCKED_BY_DELETION = 'Card payments are off while your deletion request is pending.';
/** Where the bank's page leads back to. No caller can name another address. */
export const PAYMENTS_LINK = 'kulis://payments';

/** The limit that an amount in kuruş breaks, or null. */
export function findAmountFault(kurus, { least = 1, owed = Infinity }) {
  if (kurus < least) return `Enter at least ${showAmount(least)}.`;
  if (kurus <= owed) return null;
  return owed > 0 ? `The amount cannot be more than the balance of ${showAmount(owed)}.` : 'Nothing is owed.';
}

function amountWithin(limits = {}) {
  return requiredInput((text) => {
    const { value, error = findAmountFault(value, limits) } = readAmount(text);
    return { value, error };
  }, 'Enter an amount.');
}

function readCount(text) {
  const count = /^\d+$/.test(tidyLine(text)) ? Number(tidyLine(text)) : 0;
  const isWithin = count >= 1 && count <= LIMITS.installments;
  return isWithin ? { value: count } : { error: `Enter a whole number from 1 to ${LIMITS.installments}.` };
}

export const LEDGER_SCHEMAS = {
  charge: z.object({ amount: amountWithin(), description: requiredLine(), dueDate: optionalDay }),
  payment: z.object({ amount: amountWithin(), method: requiredChoice(RECORDED_METHODS), description: optionalLine() }),
  adjustment: z.object({ amount: amountWithin(), description: requiredLine() }),
};

// A form passes what it knows is `owed`. The server checks that inside its transaction instead.
export const cardPaymentSchema = (owed) => z.object({ amount: amountWithin({ least: MIN_CARD_KURUS, owed }) });

export const installmentPlanSchema = (owed) =>
  z
    .object({ total: amountWithin({ owed }), count: requiredInput(readCount), firstDueDate: requiredDay })
    .refine(({ total, count }) => total >= count * MIN_CARD_KURUS, {
      path: ['count'],
      error: `Each installment must be at least ${showAmount(MIN_CARD_KURUS)}.`,
    });

export const reversalSchema = z.object({ reason: optionalLine() });

export const bankDetailsSchema = z.object({
  bankName: requiredLine(),
  holder: requiredLine(),
  iban: requiredInput(readIban, 'Enter the IBAN.'),
});
