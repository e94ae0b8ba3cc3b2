import { ContractsScreen } from '../../screens/contracts/ContractsScreen';
import { NoticeBoardScreen } from '../../screens/notifications/NotificationList';
import { PaymentsScreen } from '../../screens/payments/PaymentsScreen';
import { MailStatusScreen } from '../../screens/staff/agency/MailStatusScreen';

export default {
  member: {
    Notifications: { path: 'notifications', screen: () => NoticeBoardScreen },
    // From a screen above the tabs, a tab's name opens it as a page, so that Back returns to that screen.
    Contracts: { path: 'notifications/contracts', screen: () => ContractsScreen },
    Payments: { path: 'notifications/payments', screen: () => PaymentsScreen },
  },
  staff: { MailStatus: { path: 'mail', screen: () => MailStatusScreen } },
};
