export default ({ member, chargeId, cardPaymentId, latePayerId }) => {
  const books = `members/${member.id}/payments`;
  return [
    { name: 'payments', role: 'member', path: 'payments', sees: 'Card payment' },
    { name: 'pay-by-card', role: 'member', path: 'payments/card', sees: 'Pay ₺500.00' },
    { name: 'card-payment', role: 'member', path: `payments/card/${cardPaymentId}`, sees: 'Payment received' },
    { name: 'bank-transfer', role: 'member', path: 'payments/transfer', sees: member.referenceCode },
    { name: 'member-payments', role: 'staff', path: `members/${latePayerId}/payments`, sees: '₺600.00 overdue' },
    { name: 'new-charge', role: 'staff', path: `${books}/new/charge`, sees: member.fullName },
    { name: 'received-payment', role: 'staff', path: `${books}/new/payment`, sees: 'Received payment' },
    { name: 'new-adjustment', role: 'staff', path: `${books}/new/adjustment`, sees: 'New adjustment' },
    { name: 'reverse-entry', role: 'staff', path: `${books}/reverse/${chargeId}`, sees: 'Reverse entry' },
    { name: 'installment-plan', role: 'staff', path: `${books}/plan`, sees: 'Replace plan' },
    { name: 'bank-details', role: 'staff', path: 'bank-details', sees: 'To confirm that it is you.' },
  ];
};
