import { t } from '../../functions/shared/language.js';

export default () => [
  { name: 'notifications', role: 'member', path: 'notifications', sees: t('notifications.markAll') },
  { name: 'staff-notifications', role: 'staff', path: 'inbox?part=notifications', sees: t('notifications.markAll') },
  { name: 'mail-status', role: 'staff', path: 'mail', sees: t('mail.test.send') },
];
