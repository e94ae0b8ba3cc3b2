import { NoticeBoardScreen } from '../../screens/notifications/NoticeBoardScreen';

export default {
  both: { Notifications: { path: 'notifications', screen: () => NoticeBoardScreen } },
};
