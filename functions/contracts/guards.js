import { requireOwnRecord } from '../core/records.js';
import { Refusal } from '../shared/refusal.js';

/** An expired contract can still be corrected or renewed; a terminated one is final. */
export async function requireChangeableContract(member, id, transaction) {
  const contract = await requireOwnRecord(member, `contracts/${id}`, 'contract', transaction);
  if (contract.status === 'terminated') throw new Refusal('This contract has been terminated.');
  return contract;
}

export function requireUnanswered(offer) {
  if (offer.respondedAt) throw new Refusal(`This offer has already been ${offer.status}.`, { reason: 'answered' });
}
