import { BankTransferScreen } from '../../screens/payments/BankTransferScreen';
import { CardPaymentScreen } from '../../screens/payments/CardPaymentScreen';
import { PayByCardScreen } from '../../screens/payments/PayByCardScreen';
import { DebtorsScreen } from '../../screens/staff/payments/DebtorsScreen';
import { EditBankDetailsScreen } from '../../screens/staff/payments/EditBankDetailsScreen';
import { EditInstallmentPlanScreen } from '../../screens/staff/payments/EditInstallmentPlanScreen';
import { MemberPaymentsScreen } from '../../screens/staff/payments/MemberPaymentsScreen';
import { RecordEntryScreen } from '../../screens/staff/payments/RecordEntryScreen';
import { ReverseEntryScreen } from '../../screens/staff/payments/ReverseEntryScreen';

export default {
  member: {
    PayByCard: { path: 'payments/card', screen: () => PayByCardScreen },
    CardPayment: { path: 'payments/card/:id', screen: () => CardPaymentScreen },
    BankTransfer: { path: 'payments/transfer', screen: () => BankTransferScreen },
  },
  staff: {
    MemberPayments: { path: 'members/:memberId/payments', screen: () => MemberPaymentsScreen },
    RecordEntry: {
      path: 'members/:memberId/payments/new/:type(charge|payment|adjustment)',
      screen: () => RecordEntryScreen,
    },
    ReverseEntry: { path: 'members/:memberId/payments/reverse/:id', screen: () => ReverseEntryScreen },
    EditInstallmentPlan: { path: 'members/:memberId/payments/plan', screen: () => EditInstallmentPlanScreen },
    Debtors: { path: 'who-owes', screen: () => DebtorsScreen },
    EditBankDetails: { path: 'bank-details', screen: () => EditBankDetailsScreen },
  },
};
