import { showLira } from '../../functions/shared/amount.js';
import { awaitsConfirmation } from '../../functions/shared/offers.js';
import { showDay, showMoment } from '../../utils/dates';
import { statusAt } from '../../utils/expiry';

const BADGES = {
  active: { label: 'Active', tone: 'success' },
  terminated: { label: 'Terminated', tone: 'raised' },
  pending: { label: 'Pending', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'raised' },
  expired: { label: 'Expired', tone: 'raised' },
};

/** For a contract or an offer. */
export const badgeAt = (record, now) => BADGES[statusAt(record, now)];

export function describeProgress(offer, now) {
  if (offer.confirmedAt) return `Confirmed ${showMoment(offer.confirmedAt)}`;
  if (awaitsConfirmation(offer)) return 'Waiting for the agency to confirm';
  if (offer.respondedAt) return `Answered ${showMoment(offer.respondedAt)}`;
  return `${statusAt(offer, now) === 'expired' ? 'Was open until' : 'Answer by'} ${showDay(offer.answerBy)}`;
}

/** The figures that an offer states, as `{ label, value }`. */
export const figuresOf = ({ amount, discountPct, newEndDate }) =>
  [
    amount > 0 && { label: 'Amount', value: showLira(amount) },
    discountPct > 0 && { label: 'Discount', value: `${discountPct}%` },
    newEndDate && { label: 'New end date', value: showDay(newEndDate, { year: true }) },
  ].filter(Boolean);
