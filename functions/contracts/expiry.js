import { db } from '../core/admin.js';
import { expireDue } from '../core/expireDue.js';
import { isWritable, recordOf } from '../core/records.js';
import { endOfDay } from '../core/time.js';
import { notifyOfContract, notifyStaffOfOutcome } from './notices.js';

/** The fields of a contract that runs to the end of `endDate`, in the agency's zone. */
export function runningUntil(endDate, now) {
  const expiresAt = endOfDay(endDate);
  return { endDate, expiresAt, status: expiresAt > now ? 'active' : 'expired' };
}

const mayNotifyAbout = async ({ memberId }, transaction) =>
  isWritable(recordOf(await transaction.get(db.doc(`members/${memberId}`))));

export async function expireOffer(transaction, offer, now) {
  if (await mayNotifyAbout(offer, transaction)) {
    await notifyStaffOfOutcome(transaction, offer, { status: 'expired', now });
  }
  transaction.update(db.doc(`offers/${offer.id}`), { status: 'expired' });
}

async function expireContract(transaction, contract, now) {
  if (await mayNotifyAbout(contract, transaction)) {
    notifyOfContract(transaction, contract, { occasion: contract.endDate, variant: 'ended', now });
  }
  transaction.update(db.doc(`contracts/${contract.id}`), { status: 'expired' });
}

export const expireOffers = expireDue('offers', 'pending', expireOffer);
export const expireContracts = expireDue('contracts', 'active', expireContract);
