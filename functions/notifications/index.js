import { markAllNotificationsRead } from './markAllNotificationsRead.js';
import { markNotificationRead } from './markNotificationRead.js';

export default { memberActions: { markNotificationRead, markAllNotificationsRead } };
