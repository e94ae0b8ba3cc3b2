import { listStaffIds, notify, readNotices } from '../notifications/notify.js';

/** `occasion` tells this change apart from the contract's others. */
export function notifyOfContract(transaction, { id, memberId, title }, { occasion, variant, ...notice }) {
  notify(transaction, {
    id: `contract_${id}_${occasion}`,
    memberIds: [memberId],
    type: 'contractNews',
    values: { variant, title },
    targetId: id,
    ...notice,
  });
}

/** A member has one notification for each offer, with its latest news. */
export function notifyOfOffer(transaction, { id, memberId, kind }, { type, now, ...values }) {
  notify(transaction, {
    id: `offer_${id}`,
    memberIds: [memberId],
    type,
    values: { kind, ...values },
    targetId: id,
    now,
  });
}

/** `status` is how the offer closed: accepted, declined or expired. */
export async function notifyStaffOfOutcome(transaction, { id, memberId, kind }, { status, now }) {
  notify(transaction, {
    id: `offerOutcome_${id}`,
    memberIds: await listStaffIds(),
    type: 'offerOutcome',
    values: { kind, status },
    targetId: id,
    aboutMemberId: memberId,
    now,
  });
}

/** Everyone's notifications about a contract and its renewals. */
export async function listNoticesOf(transaction, contract, renewals) {
  const occasions = [`contract_${contract.id}`, ...renewals.flatMap(({ id }) => [`offer_${id}`, `offerOutcome_${id}`])];
  return (await Promise.all(occasions.map((occasion) => readNotices(transaction, occasion)))).flat();
}
