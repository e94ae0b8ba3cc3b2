import { db } from '../core/admin.js';
import { requireMember, requireOwnRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { endOfDay } from '../core/time.js';
import { toLira } from '../shared/amount.js';
import { recordId, requestId } from '../shared/fields.js';
import { offerSchema } from '../shared/offers.js';
import { Refusal } from '../shared/refusal.js';
import { requireChangeableContract, requireUnanswered } from './guards.js';
import { notifyOfOffer } from './notices.js';

function storedTerms({ memberId, kind, terms, amount, discountPct, answerBy, contractId, newEndDate }) {
  const renewal = kind === 'renewal' ? { contractId, newEndDate } : { contractId: null, newEndDate: null };
  return { memberId, kind, terms, amount: toLira(amount ?? 0), discountPct: discountPct ?? 0, answerBy, ...renewal };
}

async function requireExtension(member, { contractId, newEndDate }, transaction) {
  const contract = await requireChangeableContract(member, contractId, transaction);
  if (newEndDate <= contract.endDate) {
    throw new Refusal("Choose a date after the contract's current end.", { field: 'newEndDate' });
  }
}

/** Each change raises `revision`, which an answer must name. A later last day reopens an expired offer. */
export const saveOffer = {
  schema: offerSchema.safeExtend({ id: recordId.nullish(), memberId: recordId, requestId }),
  run: ({ caller, input, now }) =>
    runOnce({ caller, input, now }, async (transaction) => {
      const id = input.id ?? input.requestId;
      const offer = storedTerms(input);
      const member = await requireMember(offer.memberId, transaction);
      const before = input.id && (await requireOwnRecord(member, `offers/${id}`, 'offer', transaction));
      if (before) requireUnanswered(before);
      if (offer.contractId) await requireExtension(member, offer, transaction);
      const expiresAt = endOfDay(offer.answerBy);
      if (expiresAt <= now) throw new Refusal('Choose today or a later day.', { field: 'answerBy' });
      if (before && Object.keys(offer).every((field) => before[field] === offer[field])) return { id };

      transaction.set(db.doc(`offers/${id}`), {
        ...offer,
        expiresAt,
        status: 'pending',
        revision: (before?.revision ?? 0) + 1,
        sentAt: now,
      });
      const title = before ? `Your ${offer.kind} offer has changed` : `You have a ${offer.kind} offer`;
      notifyOfOffer(transaction, { ...offer, id }, { title, body: 'Read the terms, then accept or decline.', now });
      return { id };
    }),
};
