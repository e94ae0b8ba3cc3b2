import { t } from '../../functions/shared/language.js';

export default () => [
  { name: 'notifications', role: 'member', path: 'notifications', sees: t('notifications.kind.other') },
  { name: 'staff-notifications', role: 'staff', path: 'inbox?part=notifications', sees: t('notifications.kind.other') },
  { name: 'mail-status', role: 'staff', path: 'mail', sees: t('mail.test.send') },
];
