import { t } from '../../functions/shared/language.js';

export default ({ deletionRequestId: id, leaver }) => [
  { name: 'download-data', role: 'member', path: 'download-data', sees: t('deletion.data.ownIntro') },
  { name: 'delete-account', role: 'member', path: 'settings/delete-account', sees: t('deletion.request') },
  { name: 'deletion-queue', role: 'staff', path: 'inbox?part=deletions', sees: t('deletion.daysLeft', { count: 30 }) },
  { name: 'deletion-request', role: 'staff', path: `deletions/${id}`, sees: leaver.signInEmail },
  { name: 'complete-deletion', role: 'staff', path: `deletions/${id}/complete`, sees: leaver.signInEmail },
  { name: 'reject-deletion', role: 'staff', path: `deletions/${id}/reject`, sees: leaver.signInEmail },
  { name: 'erase-account', role: 'staff', path: `members/${leaver.id}/erase`, sees: leaver.signInEmail },
  { name: 'member-data', role: 'staff', path: `download-data?memberId=${leaver.id}`, sees: leaver.fullName },
];
