import { db } from '../core/admin.js';
import { requireOwnRecord } from '../core/records.js';
import { t } from '../shared/language.js';
import { awaitsAgency } from '../shared/offers.js';
import { Refusal } from '../shared/refusal.js';

/** Marks the scholarship that an adjustment names, so that it shows as applied and cannot be applied twice. */
export async function applyScholarship(transaction, member, { offerId, amount }, now) {
  const offer = await requireOwnRecord(member, `offers/${offerId}`, 'offer', transaction);
  if (offer.kind !== 'scholarship' || !awaitsAgency(offer)) throw new Refusal(t('contracts.refusal.notToApply'));
  transaction.update(db.doc(`offers/${offerId}`), { confirmedAt: now, appliedAmount: amount });
}

export function reopenScholarship(transaction, offerId) {
  transaction.update(db.doc(`offers/${offerId}`), { confirmedAt: null, appliedAmount: null });
}
