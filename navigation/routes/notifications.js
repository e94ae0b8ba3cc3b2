import { ContractsScreen } from '../../screens/contracts/ContractsScreen';
import { NoticeBoardScreen } from '../../screens/notifications/NoticeBoardScreen';
import { PaymentsScreen } from '../../screens/payments/PaymentsScreen';

export default {
  member: {
    Notifications: { path: 'notifications', screen: () => NoticeBoardScreen },
    // From a screen above the tabs, a tab's name opens it as a page, so that Back returns to that screen.
    Contracts: { path: 'notifications/contracts', screen: () => ContractsScreen },
    Payments: { path: 'notifications/payments', screen: () => PaymentsScreen },
  },
};
