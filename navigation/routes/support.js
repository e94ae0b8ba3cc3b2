import { StaffThreadScreen } from '../../screens/staff/support/StaffThreadScreen';
import { ClosedThreadsScreen } from '../../screens/staff/support/SupportInbox';
import { SupportImageScreen } from '../../screens/support/attachments';
import { NewThreadScreen } from '../../screens/support/NewThreadScreen';
import { OwnThreadScreen, OwnThreadsScreen } from '../../screens/support/OwnThreadScreens';

export default {
  both: {
    SupportImage: { path: 'support-images/:id', screen: () => SupportImageScreen },
  },
  member: {
    Support: { path: 'support', screen: () => OwnThreadsScreen },
    NewThread: { path: 'new-request', screen: () => NewThreadScreen },
    SupportThread: { path: 'support/:id', screen: () => OwnThreadScreen },
  },
  staff: {
    ClosedThreads: { path: 'closed-requests', screen: () => ClosedThreadsScreen },
    SupportThread: { path: 'support/:id', screen: () => StaffThreadScreen },
  },
};
