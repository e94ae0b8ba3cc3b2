import { showAmount } from '../../functions/shared/amount.js';
import { CARD_BLOCKED_BY_DELETION, MIN_CARD_KURUS } from '../../functions/shared/payments.js';

/** Why a new card payment cannot start, as `{ message, action }`, or null. One that `isEvident` shows in the balance. */
export function findCardObstacle(member, { owed, pendingPaymentId: id }, navigation) {
  const action = id && { label: 'Open payment', onPress: () => navigation.navigate('CardPayment', { id }) };
  if (member.status === 'deletion_pending') return { message: CARD_BLOCKED_BY_DELETION, action };
  if (id) return { message: 'A card payment is pending. Finish or cancel it before you start another.', action };
  if (owed <= 0) return { message: 'You owe nothing.', isEvident: true };
  if (owed < MIN_CARD_KURUS) return { message: `A card payment must be at least ${showAmount(MIN_CARD_KURUS)}.` };
  return null;
}
