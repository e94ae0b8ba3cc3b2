import * as z from 'zod';
import { readAmount } from './amount.js';
import {
  optionalDay,
  optionalInput,
  optionalNote,
  recordId,
  requiredChoice,
  requiredDay,
  requiredNote,
} from './fields.js';
import { saying, t } from './language.js';
import { LIMITS } from './limits.js';
import { OFFER_KINDS } from './offers.js';
import { tidyLine } from './text.js';

function readPercent(text) {
  // Turkish puts the sign first: %15.
  const digits = tidyLine(text)
    .replace(/^% ?| ?%$/, '')
    .replace(',', '.');
  const isPercent = /^\d{1,3}(\.\d{0,2})?$/.test(digits) && Number(digits) <= 100;
  return isPercent ? { value: Number(digits) } : { error: t('contracts.fault.percent') };
}

/** An offer of `kind` needs one of `fields`. Checked even while others are wrong, so a form shows every error at once. */
const neededFor = (kind, fields, error) =>
  z.refine((offer) => fields.some((field) => offer[field]), {
    when: ({ value }) => value?.kind === kind,
    path: [fields[0]],
    error,
  });

/** `amount` comes out in kuruş. Only a renewal uses `contractId` and `newEndDate`. */
export const offerSchema = z
  .object({
    kind: requiredChoice(OFFER_KINDS),
    contractId: recordId.or(z.literal('')).nullish(),
    newEndDate: optionalDay,
    terms: requiredNote(),
    amount: optionalInput(readAmount),
    discountPct: optionalInput(readPercent),
    answerBy: requiredDay,
  })
  .check(
    neededFor('renewal', ['contractId'], saying('contracts.fault.noContract')),
    neededFor('renewal', ['newEndDate'], saying('input.chooseDay')),
    neededFor('scholarship', ['amount', 'discountPct'], saying('contracts.fault.noFigure')),
  );

export const declineSchema = z.object({ declineReason: optionalNote(LIMITS.messageLength) });
