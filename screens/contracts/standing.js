import { showLira } from '../../functions/shared/amount.js';
import { t } from '../../functions/shared/language.js';
import { awaitsAgency, OFFER_KINDS } from '../../functions/shared/offers.js';
import { showDay, showMoment } from '../../utils/dates';
import { statusAt } from '../../utils/expiry';

const TONES = {
  active: 'success',
  terminated: 'raised',
  pending: 'accent',
  accepted: 'success',
  declined: 'raised',
  expired: 'raised',
  withdrawn: 'raised',
};

/** For a contract or an offer. */
export function badgeAt(record, now) {
  const status = record.voidedAt ? 'withdrawn' : statusAt(record, now);
  return status in TONES ? { label: t(`contracts.status.${status}`), tone: TONES[status] } : {};
}

export const offerTitleOf = ({ kind }) =>
  kind in OFFER_KINDS ? t(`contracts.offer.titleOf.${kind}`) : t('contracts.offer.title');

/** Never true of a kind or status from a later release, which this one could not word or answer rightly. */
export const isUnanswered = ({ kind, status }) => kind in OFFER_KINDS && ['pending', 'expired'].includes(status);

export function describeProgress(offer, now) {
  const { kind, confirmedAt, appliedAmount, respondedAt, answerBy } = offer;
  if (appliedAmount) {
    return t('contracts.offer.progress.applied', { amount: showLira(appliedAmount), moment: showMoment(confirmedAt) });
  }
  if (confirmedAt) return t('contracts.offer.progress.confirmed', { moment: showMoment(confirmedAt) });
  if (kind === 'renewal' && awaitsAgency(offer)) return t('contracts.offer.progress.toConfirm');
  if (respondedAt) return t('contracts.offer.progress.answered', { moment: showMoment(respondedAt) });
  return isUnanswered(offer) ? t(`contracts.offer.progress.${statusAt(offer, now)}`, { day: showDay(answerBy) }) : '';
}

/** The figures that an offer states, as `{ label, value }`. */
export const figuresOf = ({ amount, discountPct, newEndDate }) =>
  [
    amount > 0 && { label: t('contracts.field.amount'), value: showLira(amount) },
    discountPct > 0 && { label: t('contracts.field.discountPct'), value: t('common.percent', { value: discountPct }) },
    newEndDate && { label: t('contracts.field.newEndDate'), value: showDay(newEndDate, { year: true }) },
  ].filter(Boolean);
