import { ClosedThreadsScreen } from '../../screens/staff/support/ClosedThreadsScreen';
import { StaffThreadScreen } from '../../screens/staff/support/StaffThreadScreen';
import { NewThreadScreen } from '../../screens/support/NewThreadScreen';
import { OwnThreadScreen } from '../../screens/support/OwnThreadScreen';
import { OwnThreadsScreen } from '../../screens/support/OwnThreadsScreen';
import { SupportImageScreen } from '../../screens/support/SupportImageScreen';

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
