import * as z from 'zod';
import { readAmount, showAmount, showLira } from './amount.js';
import {
  optionalDay,
  optionalLine,
  recordId,
  requiredChoice,
  requiredDay,
  requiredInput,
  requiredLine,
} from './fields.js';
import { readIban } from './iban.js';
import { labelOf, labelsOf, saying, t } from './language.js';
import { LIMITS } from './limits.js';
import { tidyLine } from './text.js';

export const LEDGER_TYPES = labelsOf('payments.type', ['charge', 'payment', 'adjustment']);
/** Staff record these. Only the gateway can confirm a card payment. */
export const RECORDED_METHODS = labelsOf('payments.method', ['transfer', 'other']);
const METHODS = labelsOf('payments.method', ['card', 'transfer', 'other']);

export const CURRENCY = 'TRY';
export const MIN_CARD_KURUS = 100;
/** Where the bank's page leads back to. No caller can name another address. */
export const PAYMENTS_LINK = 'kulis://payments';

/** What staff typed, or else Kulis's own words for the entry. */
export function describeEntry({ description, type, method, offerId }) {
  if (description) return description;
  return offerId ? t('contracts.kind.scholarship') : (METHODS[method] ?? labelOf(LEDGER_TYPES, type));
}

/** Why staff must look a card payment up at the gateway, or '' if they need not. */
export function describeDoubt({ id, failure, amount, charged, providerRef }) {
  const reference = providerRef ?? id;
  if (failure === 'unconfirmed') return t('payments.doubt.unconfirmed', { reference });
  if (failure !== 'mismatch') return '';
  const taken = charged.currency === CURRENCY ? showLira(charged.amount) : t('payments.doubt.foreignAmount', charged);
  return t('payments.doubt.mismatch', { taken, asked: showLira(amount), reference });
}

/** The limit that an amount in kuruş breaks, or null. */
export function findAmountFault(kurus, { least = 1, owed = Infinity }) {
  if (kurus < least) return t('payments.fault.tooLittle', { amount: showAmount(least) });
  if (kurus <= owed) return null;
  return owed > 0 ? t('payments.fault.overBalance', { amount: showAmount(owed) }) : t('payments.fault.nothingOwed');
}

function amountWithin(limits = {}) {
  return requiredInput((text) => {
    const { value, error = findAmountFault(value, limits) } = readAmount(text);
    return { value, error };
  }, saying('payments.fault.noAmount'));
}

function readCount(text) {
  const count = /^\d+$/.test(tidyLine(text)) ? Number(tidyLine(text)) : 0;
  const isWithin = count >= 1 && count <= LIMITS.installments;
  return isWithin ? { value: count } : { error: t('payments.fault.count', { most: LIMITS.installments }) };
}

const optionalId = recordId.or(z.literal('')).nullish();
/** `replaces` names the reversed entry that this one corrects, and is '' if staff say that it corrects none. */
const entrySchema = z.object({ amount: amountWithin(), replaces: optionalId });

export const LEDGER_SCHEMAS = {
  charge: entrySchema.extend({ description: requiredLine(), dueDate: optionalDay }),
  payment: entrySchema.extend({ method: requiredChoice(RECORDED_METHODS), description: optionalLine() }),
  // `offerId` names the scholarship that it applies, which is description enough.
  adjustment: entrySchema
    .extend({ description: optionalLine(), offerId: optionalId })
    .refine(({ description, offerId }) => description || offerId, {
      when: () => true,
      path: ['description'],
      error: saying('input.needed'),
    }),
};

// A form passes what it knows is `owed`. The server checks that inside its transaction instead.
export const cardPaymentSchema = (owed) => z.object({ amount: amountWithin({ least: MIN_CARD_KURUS, owed }) });

export const installmentPlanSchema = (owed) =>
  z
    .object({ total: amountWithin({ owed }), count: requiredInput(readCount), firstDueDate: requiredDay })
    .refine(({ total, count }) => total >= count * MIN_CARD_KURUS, {
      path: ['count'],
      error: () => t('payments.fault.smallInstallments', { amount: showAmount(MIN_CARD_KURUS) }),
    });

export const reversalSchema = z.object({ reason: optionalLine() });

export const bankDetailsSchema = z.object({
  bankName: requiredLine(),
  holder: requiredLine(),
  iban: requiredInput(readIban, saying('payments.iban.needed')),
});
