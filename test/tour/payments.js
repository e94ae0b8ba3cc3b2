import { showLira } from '../../functions/shared/amount.js';
import { t } from '../../functions/shared/language.js';

export default ({ member, chargeId, cardPaymentId, latePayerId }) => {
  const books = `members/${member.id}/payments`;
  return [
    { name: 'payments', role: 'member', path: 'payments', sees: t('payments.method.card') },
    {
      name: 'pay-by-card',
      role: 'member',
      path: 'payments/card',
      sees: t('payments.pay.submitAmount', { amount: showLira(500) }),
    },
    {
      name: 'card-payment',
      role: 'member',
      path: `payments/card/${cardPaymentId}`,
      sees: t('payments.card.succeeded.title'),
    },
    { name: 'bank-transfer', role: 'member', path: 'payments/transfer', sees: member.referenceCode },
    {
      name: 'member-payments',
      role: 'staff',
      path: `members/${latePayerId}/payments`,
      sees: t('payments.balance.overdue', { amount: showLira(600) }),
    },
    { name: 'who-owes', role: 'staff', path: 'who-owes', sees: member.fullName },
    { name: 'new-charge', role: 'staff', path: `${books}/new/charge`, sees: member.fullName },
    { name: 'received-payment', role: 'staff', path: `${books}/new/payment`, sees: t('payments.record.payment.title') },
    { name: 'new-adjustment', role: 'staff', path: `${books}/new/adjustment`, sees: t('payments.staff.scholarship') },
    { name: 'reverse-entry', role: 'staff', path: `${books}/reverse/${chargeId}`, sees: t('payments.reverse.submit') },
    { name: 'installment-plan', role: 'staff', path: `${books}/plan`, sees: t('payments.plan.replace') },
    { name: 'bank-details', role: 'staff', path: 'bank-details', sees: t('payments.bank.seenByAll') },
  ];
};
