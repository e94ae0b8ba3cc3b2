import { showAmount } from '../../functions/shared/amount.js';
import { t } from '../../functions/shared/language.js';
import { MIN_CARD_KURUS } from '../../functions/shared/payments.js';

/** Why a new card payment cannot start, as `{ message, action }`, or null. One that `isEvident` shows in the balance. */
export function findCardObstacle(member, { owed, pendingPaymentId: id }, navigation) {
  const action = id && {
    label: t('payments.obstacle.open'),
    onPress: () => navigation.navigate('CardPayment', { id }),
  };
  if (member.status === 'deletion_pending') return { message: t('payments.obstacle.deletion'), action };
  if (id) return { message: t('payments.obstacle.pending'), action };
  if (owed <= 0) return { message: t('payments.obstacle.nothingOwed'), isEvident: true };
  if (owed < MIN_CARD_KURUS)
    return { message: t('payments.obstacle.tooLittle', { amount: showAmount(MIN_CARD_KURUS) }) };
  return null;
}
