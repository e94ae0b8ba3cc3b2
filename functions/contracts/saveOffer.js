import { db } from '../core/admin.js';
import { requireMember, requireOwnRecord } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { endOfDay } from '../core/time.js';
import { toLira } from '../shared/amount.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { offerSchema } from '../shared/offerSchemas.js';
import { Refusal } from '../shared/refusal.js';
import { isUnchanged, requireChangeableContract, requireUnanswered } from './guards.js';
import { notifyOfOffer } from './notices.js';

function storedTerms({ memberId, kind, terms, amount, discountPct, answerBy, contractId, newEndDate }) {
  const renewal = kind === 'renewal' ? { contractId, newEndDate } : { contractId: null, newEndDate: null };
  return { memberId, kind, terms, amount: toLira(amount ?? 0), discountPct: discountPct ?? 0, answerBy, ...renewal };
}

async function requireExtension(member, { contractId, newEndDate, answerBy }, transaction) {
  const contract = await requireChangeableContract(member, contractId, transaction);
  if (newEndDate <= contract.endDate) throw new Refusal(t('contracts.fault.noExtension'), { field: 'newEndDate' });
  if (newEndDate < answerBy) throw new Refusal(t('contracts.fault.endsBeforeAnswer'), { field: 'newEndDate' });
}

/** Each change raises `revision`, which an answer must name. A later last day reopens an expired offer. */
export const saveOffer = {
  schema: offerSchema.safeExtend({ ...SAVE_FIELDS, memberId: recordId }),
  run: ({ caller, input, now }) =>
    runOnce({ caller, input, now }, async (transaction) => {
      const id = input.id ?? input.requestId;
      const offer = storedTerms(input);
      const member = await requireMember(offer.memberId, transaction);
      const before = input.id && (await requireOwnRecord(member, `offers/${id}`, 'offer', transaction));
      if (before) requireUnanswered(before);
      if (offer.contractId) await requireExtension(member, offer, transaction);
      const expiresAt = endOfDay(offer.answerBy);
      if (expiresAt <= now) throw new Refusal(t('contracts.fault.pastDay'), { field: 'answerBy' });
      if (isUnchanged(before, offer)) return { id, revision: before.revision };

      const revision = nextRevision(before, input.revision);
      transaction.set(db.doc(`offers/${id}`), { ...offer, expiresAt, status: 'pending', revision, sentAt: now });
      notifyOfOffer(transaction, { ...offer, id }, { type: 'offerSent', variant: before ? 'changed' : 'new', now });
      return { id, revision };
    }),
};
