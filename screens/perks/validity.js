import { showDay } from '../../utils/dates';
import { statusAt } from '../../utils/expiry';

export function describeValidity(perk, now) {
  if (!perk.validUntil) return 'No end date';
  return `${statusAt(perk, now) === 'expired' ? 'Ended' : 'Valid until'} ${showDay(perk.validUntil)}`;
}
