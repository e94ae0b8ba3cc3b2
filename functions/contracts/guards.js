import { requireOwnRecord } from '../core/records.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';

/** An expired contract can still be corrected or renewed; a terminated one is final. */
export async function requireChangeableContract(member, id, transaction) {
  const contract = await requireOwnRecord(member, `contracts/${id}`, 'contract', transaction);
  if (contract.status === 'terminated') throw new Refusal(t('contracts.refusal.terminated'));
  return contract;
}

export function requireUnanswered(offer) {
  if (offer.respondedAt) throw new Refusal(t(`contracts.refusal.already.${offer.status}`), { reason: 'answered' });
}

/** Such a save tells the member nothing. */
export const isUnchanged = (before, fields) =>
  before && Object.keys(fields).every((field) => before[field] === fields[field]);
