import { saying, t } from '../language.js';

const FOR_STAFF = { kind: 'other', screen: 'DeletionRequest', mailTopic: 'deletion' };

export default {
  deletionRequested: { ...FOR_STAFF, title: saying('deletion.notice.requested') },
  deletionDue: {
    ...FOR_STAFF,
    title: ({ count }) => (count > 0 ? t('deletion.notice.due', { count }) : t('deletion.notice.overdue')),
  },
  deletionRejected: {
    kind: 'other',
    screen: 'DeleteAccount',
    mailTopic: 'deletion',
    title: saying('deletion.notice.rejected'),
    body: saying('deletion.notice.rejectedBody'),
  },
};
