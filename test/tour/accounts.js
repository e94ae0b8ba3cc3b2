import { t } from '../../functions/shared/language.js';

export default ({ member }) => [
  { name: 'settings', role: 'member', path: 'settings', sees: t('accounts.change.title') },
  { name: 'change-password', role: 'member', path: 'settings/password', sees: t('accounts.change.submit') },
  { name: 'agency', role: 'staff', path: 'agency', sees: t('accounts.settings.title') },
  { name: 'new-account', role: 'staff', path: 'new-account', sees: t('accounts.create.submit') },
  { name: 'import', role: 'staff', path: 'import', sees: t('importing.start.choose') },
  { name: 'invitations', role: 'staff', path: 'invitations', sees: t('accounts.invite.group.again', { count: 0 }) },
  { name: 'account', role: 'staff', path: `members/${member.id}/account`, sees: member.referenceCode },
  { name: 'sign-in-email', role: 'staff', path: `members/${member.id}/sign-in-email`, sees: t('common.save') },
  { name: 'role', role: 'staff', path: `members/${member.id}/role`, sees: t('common.save') },
];
