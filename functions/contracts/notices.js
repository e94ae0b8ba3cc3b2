import { db, FieldPath } from '../core/admin.js';
import { listStaffIds, notify } from '../notifications/notify.js';
import { offerTitleOf } from '../shared/offers.js';

const NEXT_STEPS = {
  renewal: 'Confirm it to extend the contract.',
  scholarship: 'The balance stays the same until you record an adjustment.',
};

/** `occasion` tells this change apart from the contract's others. */
export function notifyOfContract(transaction, contract, { occasion, ...notice }) {
  notify(transaction, {
    id: `contract_${contract.id}_${occasion}`,
    memberIds: [contract.memberId],
    kind: 'contract',
    body: contract.title,
    target: { screen: 'Contract', id: contract.id },
    mail: true,
    ...notice,
  });
}

/** A member has one notification for each offer, with its latest news. */
export function notifyOfOffer(transaction, offer, notice) {
  notify(transaction, {
    id: `offer_${offer.id}`,
    memberIds: [offer.memberId],
    kind: 'contract',
    target: { screen: 'Offer', id: offer.id },
    mail: true,
    ...notice,
  });
}

/** `status` is how the offer closed: accepted, declined or expired. */
export async function notifyStaffOfOutcome(transaction, offer, { status, now }) {
  notify(transaction, {
    id: `offerOutcome_${offer.id}`,
    memberIds: await listStaffIds(),
    kind: 'contract',
    title: `${offerTitleOf(offer)} ${status}`,
    body: status === 'accepted' ? NEXT_STEPS[offer.kind] : '',
    target: { screen: 'Offer', id: offer.id },
    aboutMemberId: offer.memberId,
    now,
  });
}

/** Everyone's notifications about a contract and its renewals, found by how the ids above begin. */
export async function listNoticesOf(transaction, contract, renewals) {
  const prefixes = [
    `contract_${contract.id}_`,
    ...renewals.flatMap(({ id }) => [`offer_${id}_`, `offerOutcome_${id}_`]),
  ];
  const byId = db.collection('notifications').orderBy(FieldPath.documentId());
  const found = await Promise.all(prefixes.map((prefix) => transaction.get(byId.startAt(prefix).endAt(`${prefix}~`))));
  return found.flatMap(({ docs }) => docs);
}
